import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { AppState } from 'react-native';

import { causeOf } from '../storage/faults';
import { guardAgainstReload, takeGuardedDraft } from '../storage/reload_guard';
import { useDatabase } from './database';
import { changeDraft, DEFAULT_DRAFT, draftHistory, useDraft } from './draft';
import { DEBOUNCE_MS } from './history';
import { notify, notifyError } from './notices';
import { DEFAULT_SETTINGS, useSettings } from './settings';
import { createWriter } from './store_writer';
import { readDraftRow, readSettingsRow, toDraftRow } from './stored_rows';

// Typing that never rests is still written this often.
const LONGEST_UNWRITTEN_MS = 1000;

// Nothing tells a page that another has closed.
const OTHER_TAB_CHECK_MS = 2000;

async function readStored(openStorage) {
    const storage = await openStorage();
    return { storage, draftRow: await storage.loadDraft(), settingsRow: await storage.loadSettings() };
}

/** Shows the stored draft. What was done before it could be read never replaces it, and is one Undo away. */
function bringBack(stored) {
    const meanwhile = useDraft.getState();
    if (isEqual(meanwhile, DEFAULT_DRAFT) || isEqual(meanwhile, stored))
        return draftHistory.startFrom(stored);
    changeDraft(stored);
    notify('Your stored draft is back. Undo on the Cipher screen brings back what you did meanwhile.');
}

function nameDamage(draft, settings) {
    const parts = [draft.isDamaged && 'last draft', settings.isDamaged && 'settings'].filter(Boolean);
    if (parts.length === 0) return;
    notifyError(`Part of your ${parts.join(' and ')} was damaged and has been reset. The rest was kept.`);
}

/** `isDraftNewer` says that the draft on show grew out of the stored one. */
function restore({ draftRow, settingsRow }, writers, isDraftNewer) {
    const draft = readDraftRow(isDraftNewer ? null : draftRow);
    if (draftRow && !isDraftNewer) {
        bringBack(draft.value);
        if (!draft.isDamaged) writers.draft.markWritten();
    }

    const settings = readSettingsRow(settingsRow);
    const chosenMeanwhile = pickBy(useSettings.getState(), (value, name) => value !== DEFAULT_SETTINGS[name]);
    useSettings.setState({ ...settings.value, ...chosenMeanwhile });
    if (!settings.isDamaged && isEqual(useSettings.getState(), settings.value))
        writers.settings.markWritten();
    nameDamage(draft, settings);
}

/**
 * Restores the draft and the settings, and keeps them written. If the database cannot be opened and read, the app
 * goes on without it, and tries again when the obstacle may have gone. Resolves to a function that stops all this.
 */
export async function startPersistence(openStorage) {
    const draft = createWriter(useDraft, {
        save: (storage, state) => storage.saveDraft(toDraftRow(state)),
        failure: 'Your text is still here, but will be gone if the app closes.',
    });
    const settings = createWriter(useSettings, {
        save: (storage, state) => storage.saveSettings(state),
        failure: 'This setting lasts only until the app closes.',
    });
    const writeAll = () => [draft, settings].forEach(({ write }) => write());
    const writeDraftSoon = debounce(draft.write, DEBOUNCE_MS, { maxWait: LONGEST_UNWRITTEN_MS });
    const isOpen = () => useDatabase.getState().status === 'open';

    let attempt = null;
    const reopen = () => isOpen() || (attempt ??= open(false).finally(() => (attempt = null)));
    // A tab in the background must not take the storage from one that is only reloading.
    const reopenSoon = debounce(() => AppState.currentState === 'active' && reopen(), OTHER_TAB_CHECK_MS);

    async function open(isDraftNewer) {
        const { storage, cause, ...rows } = await readStored(openStorage).catch((error) => ({
            cause: causeOf(error),
        }));
        if (storage) restore(rows, { draft, settings }, isDraftNewer);
        useDatabase.setState({ status: storage ? 'open' : 'closed', storage, cause, reopen });
        if (cause === 'otherTab') reopenSoon();
        writeAll();
    }

    // A browser that blocks site data refuses this too.
    const guarded = await takeGuardedDraft().catch(() => null);
    if (guarded) draftHistory.startFrom(readDraftRow(guarded).value);
    const stopGuard = guardAgainstReload(() =>
        draft.isWritten() ? null : { ...toDraftRow(useDraft.getState()), isNewer: isOpen() },
    );
    await open(guarded?.isNewer);

    // Timers may never fire in the background.
    const appState = AppState.addEventListener('change', (state) =>
        state === 'active' ? reopen() : writeAll(),
    );
    const stops = [
        useDraft.subscribe(writeDraftSoon),
        useSettings.subscribe(settings.write),
        stopGuard,
        writeDraftSoon.cancel,
        reopenSoon.cancel,
        () => appState.remove(),
    ];
    return () => stops.forEach((stop) => stop());
}
