import debounce from 'lodash/debounce';
import { AppState } from 'react-native';

import { guardAgainstReload, takeGuardedDraft } from '../storage/reload_guard';
import { tryStorage, useDatabase } from './database';
import { draftHistory, useDraft } from './draft';
import { DEBOUNCE_MS } from './history';
import { notifyError } from './notices';
import { useSettings } from './settings';
import { readDraftRow, readSettingsRow, toDraftRow } from './stored_rows';

// Typing that never rests is still written this often.
const LONGEST_UNWRITTEN_MS = 1000;

async function readStored(openStorage) {
    const storage = await openStorage();
    return { storage, draftRow: await storage.loadDraft(), settingsRow: await storage.loadSettings() };
}

/** Writes a store's states one after another. A failure is told once, and tried again at the next `write`. */
function createWriter(store, written, { save, failure }) {
    let queue = Promise.resolve();
    let isFailing = false;
    const isWritten = () => store.getState() === written;

    async function writeLatest() {
        if (isWritten() || !useDatabase.getState().storage) return;
        const state = store.getState();
        const { error } = await tryStorage((storage) => save(storage, state));
        if (error && !isFailing) notifyError(`${error} ${failure}`);
        if (!error) written = state;
        isFailing = Boolean(error);
    }

    return { isWritten, write: () => (queue = queue.then(writeLatest)) };
}

function keepWritten(writtenDraft) {
    const draft = createWriter(useDraft, writtenDraft, {
        save: (storage, state) => storage.saveDraft(toDraftRow(state)),
        failure: 'Your text is still here, but will be gone if the app closes.',
    });
    const settings = createWriter(useSettings, useSettings.getState(), {
        save: (storage, state) => storage.saveSettings(state),
        failure: 'This setting lasts only until the app closes.',
    });
    const writeDraftSoon = debounce(draft.write, DEBOUNCE_MS, { maxWait: LONGEST_UNWRITTEN_MS });
    draft.write();

    // Timers may never fire in the background.
    const appState = AppState.addEventListener('change', (state) => {
        if (state !== 'active') [draft, settings].forEach(({ write }) => write());
    });
    const stops = [
        useDraft.subscribe(writeDraftSoon),
        useSettings.subscribe(settings.write),
        guardAgainstReload(() => (draft.isWritten() ? null : toDraftRow(useDraft.getState()))),
        writeDraftSoon.cancel,
        () => appState.remove(),
    ];
    return () => stops.forEach((stop) => stop());
}

/**
 * Restores the draft and the settings, and keeps them written. If the database cannot be opened and read,
 * the app goes on without it. Resolves to a function that stops the writing.
 */
export async function startPersistence(openStorage) {
    const { storage = null, draftRow, settingsRow } = await readStored(openStorage).catch(() => ({}));
    // A browser that blocks site data refuses this too.
    const guardedRow = await takeGuardedDraft().catch(() => null);
    const draft = readDraftRow(guardedRow ?? draftRow);
    const settings = readSettingsRow(settingsRow);
    draftHistory.startFrom(draft.value);
    useSettings.setState(settings.value);
    useDatabase.setState({ storage, status: storage ? 'open' : 'closed' });

    const damaged = [draft.isDamaged && 'last draft', settings.isDamaged && 'settings'].filter(Boolean);
    if (damaged.length > 0) {
        notifyError(
            `Part of your ${damaged.join(' and ')} was damaged and has been reset. The rest was kept.`,
        );
    }
    return keepWritten(guardedRow ? null : useDraft.getState());
}
