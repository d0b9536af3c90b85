import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { readKey } from '../core/ciphers';
import { tryStorage } from './database';
import { restoreMessage, useDraft } from './draft';
import { notify, notifyError } from './notices';
import { presentOutput } from './output';
import { readSavedRow, readSummaryRow } from './stored_rows';
import { showTab } from './tabs';

/** Summaries only, newest first; null until first read. The full texts stay in the database. */
export const useSavedItems = create(() => ({ items: null, error: null }));

export async function refreshSavedItems() {
    const { result, error = null } = await tryStorage((storage) => storage.list());
    useSavedItems.setState(error ? { error } : { error, items: result.map(readSummaryRow) });
}

/** Makes one change and shows it in the list. Gives the reason if it failed. */
async function change(call, failure) {
    const { error } = await tryStorage(call);
    if (error) return `${error} ${failure}`;
    await refreshSavedItems();
}

export async function saveDraftAs(title) {
    const { cipher, mode, keys, inputText } = useDraft.getState();
    const { output: outputText } = presentOutput();
    if (outputText === '') return 'There is no output to save.';
    const now = Date.now();
    const keyJson = JSON.stringify(readKey(cipher, keys[cipher]).key);
    const item = {
        id: randomUUID(),
        title,
        cipher,
        mode,
        inputText,
        outputText,
        keyJson,
        createdAt: now,
        updatedAt: now,
    };
    const error = await change(
        (storage) => storage.save(item),
        'Nothing was saved, and your text is still in Cipher.',
    );
    if (!error) showTab('saved');
    return error;
}

export const renameItem = (id, title) =>
    change((storage) => storage.rename(id, title, Date.now()), 'The item keeps its old title.');

async function deleteWith(call, success) {
    const error = await change(call, 'Nothing was deleted.');
    if (error) notifyError(error);
    else notify(success);
}

export const deleteItem = (id) => deleteWith((storage) => storage.remove(id), 'Deleted');

export const deleteAllItems = () => deleteWith((storage) => storage.clear(), 'All saved items deleted');

export async function restoreItem({ id, title }) {
    const { result: row } = await tryStorage((storage) => storage.load(id));
    if (!row) return notifyError(`“${title}” could not be read.`);
    const { value, isDamaged } = readSavedRow(row);
    restoreMessage(
        value,
        isDamaged ? `“${title}” is damaged. Check its cipher and key.` : `Opened “${title}”`,
    );
    showTab('cipher');
}
