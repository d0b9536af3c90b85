import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { AppState } from 'react-native';

import { causeOf } from '../storage/faults';
import { forgetLastKeys, guardPageEnd, readLastKeys, takeOwnDraft } from '../storage/page_guard';
import { replaceSqliteStorage } from '../storage/sqlite_storage';
import { describeFault, useDatabase } from './database';
import { draftHistory, useDraft } from './draft';
import { DEBOUNCE_MS } from './history';
import { notify, notifyUntilRead, refuse } from './notices';
import { refreshSavedItems, useSavedItems } from './saved_items';
import { DEFAULT_SETTINGS, useSettings } from './settings';
import { createWriter } from './store_writer';
import { keepAsItem, meetStoredDraft } from './stored_draft';
import { readDraftRow, readSettingsRow, toDraftRow } from './stored_rows';

// Typing that never rests is still written this often.
const LONGEST_UNWRITTEN_MS = 1000;

// Nothing tells a page that another has closed.
const OTHER_TAB_CHECK_MS = 2000;

async function readStored(openStorage) {
    const storage = await openStorage();
    return { storage, draftRow: await storage.loadDraft(), settingsRow: await storage.loadSettings() };
}

function nameDamage(draft, settings) {
    const parts = [draft.isDamaged && 'last draft', settings.isDamaged && 'settings'].filter(Boolean);
    if (parts.length === 0) return;
    notifyUntilRead(`Part of your ${parts.join(' and ')} was damaged and has been reset. The rest was kept.`);
}

/**
 * Restores the draft and the settings, and keeps them written. If the database cannot be opened and read, the app
 * goes on without it, and tries again when the obstacle may have gone. Resolves to a function that stops all this.
 */
export async function startPersistence(openStorage) {
    // A stored draft that met another on the screen. It is not overwritten before it has become a saved item.
    let displaced = null;
    const draft = createWriter(useDraft, 'draftError', async (storage, state) => {
        if (displaced) await keepAsItem(storage, displaced);
        displaced = null;
        await storage.saveDraft(toDraftRow(state));
        forgetLastKeys();
    });
    const settings = createWriter(useSettings, 'settingsError', (storage, state) =>
        storage.saveSettings(state),
    );
    const writeAll = () => [draft, settings].forEach(({ write }) => write());
    const writeDraftSoon = debounce(draft.write, DEBOUNCE_MS, { maxWait: LONGEST_UNWRITTEN_MS });
    const isOpen = () => useDatabase.getState().status === 'open';

    function adopt({ storage, draftRow, settingsRow }) {
        const lastKeys = readLastKeys();
        const stored = { draft: readDraftRow(lastKeys ?? draftRow), settings: readSettingsRow(settingsRow) };
        const chosen = pickBy(useSettings.getState(), (value, name) => value !== DEFAULT_SETTINGS[name]);
        useSettings.setState({ ...stored.settings.value, ...chosen });
        displaced ??= meetStoredDraft(stored.draft.value, useDatabase.getState().status === 'opening');

        const isHeld = (store, { value, isDamaged }) => !isDamaged && isEqual(store.getState(), value);
        draft.setWritten(!lastKeys && !displaced && isHeld(useDraft, stored.draft));
        settings.setWritten(isHeld(useSettings, stored.settings));
        nameDamage(stored.draft, stored.settings);
        useDatabase.setState({ status: 'open', storage, cause: null, draftError: null, settingsError: null });
        writeAll();
    }

    function goWithout(error) {
        useDatabase.setState({ status: 'closed', cause: causeOf(error) });
        if (causeOf(error) === 'otherTab') retrySoon();
    }

    let attempt = null;
    const onlyAttempt = (begin) => (attempt ??= begin().finally(() => (attempt = null)));
    const retry = () =>
        isOpen() ? writeAll() : onlyAttempt(() => readStored(openStorage).then(adopt, goWithout));
    // A tab in the background must not take the storage from one that is only reloading.
    const retrySoon = debounce(() => AppState.currentState === 'active' && retry(), OTHER_TAB_CHECK_MS);

    async function replaceFile() {
        try {
            adopt(await readStored(() => replaceSqliteStorage(useDatabase.getState().storage)));
            notify('The damaged file is set aside, and saving works again.');
            await refreshSavedItems();
        } catch (error) {
            refuse(`${describeFault(error)} No new file could be started.`);
        }
    }

    useDatabase.setState({ retry, startAnew: () => onlyAttempt(replaceFile) });
    const ownDraft = takeOwnDraft();
    if (ownDraft) draftHistory.startFrom(readDraftRow(ownDraft).value);
    const stopGuard = guardPageEnd(() => ({
        row: draft.isWritten() ? null : toDraftRow(useDraft.getState()),
        succeedsStored: isOpen() && !displaced,
    }));
    await retry();

    // Timers may never fire in the background.
    const appState = AppState.addEventListener('change', (state) =>
        state === 'active' ? retry() : writeAll(),
    );
    const stops = [
        useDraft.subscribe(writeDraftSoon),
        useSettings.subscribe(settings.write),
        // Deleting items may have made room.
        useSavedItems.subscribe(({ items }, before) => items?.length < before.items?.length && writeAll()),
        stopGuard,
        writeDraftSoon.cancel,
        retrySoon.cancel,
        () => appState.remove(),
    ];
    return () => stops.forEach((stop) => stop());
}
