import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { create } from 'zustand';

import { capitalsOf } from '../core/text/message';
import { copyText } from './clipboard';
import { tryStorage, useDatabase } from './database';
import { restoreMessage } from './draft';
import { notify, refuse } from './notices';
import { outputOf } from './output';
import { readSavedRow, readSummaryRow, toSavedRow } from './stored_rows';
import { showTab } from './tabs';

/**
 * `items` are summaries only, newest first, and null until first read: the full texts stay in the database.
 * `deletedShare` is how far Delete all has come, while it runs.
 */
export const useSavedItems = create(() => ({
    items: null,
    error: null,
    lastSavedId: null,
    deletedShare: null,
}));

async function readList(limit) {
    const { result, error = null } = await tryStorage((storage) => storage.list(limit));
    useSavedItems.setState(error ? { error } : { error, items: result.map(readSummaryRow) });
}

export const refreshSavedItems = () => readList();

// A long list takes a while, since each row's key is on a page of its own. These many are shown first.
const FIRST_ROWS = 30;

/** The store above, read from the database at first use, and again if that opens late. */
export function useSavedList() {
    const storage = useDatabase((database) => database.storage);
    useEffect(() => {
        if (!useSavedItems.getState().items) readList(FIRST_ROWS).then(refreshSavedItems);
    }, [storage]);
    return useSavedItems();
}

/** Makes one change and shows it in the list. Gives the reason if it failed. */
async function change(call) {
    const { error } = await tryStorage(call);
    await refreshSavedItems();
    return error;
}

/** What an item keeps of a draft. */
export const messageOf = (draft) => ({ ...toSavedRow(draft), outputText: outputOf(draft).output });

export function newItem(title, message) {
    const now = Date.now();
    return { ...message, id: randomUUID(), title, createdAt: now, updatedAt: now };
}

export async function saveMessage(title, message) {
    const item = newItem(title, message);
    const error = await change((storage) => storage.save(item));
    if (error) return `${error} Nothing was saved, and your text is still in Cipher.`;
    useSavedItems.setState({ lastSavedId: item.id });
    showTab('saved');
}

export async function renameItem(id, title) {
    const error = await change((storage) => storage.rename(id, title, Date.now()));
    return error && `${error} The item keeps its old title.`;
}

export async function deleteItem(id) {
    const error = await change((storage) => storage.remove(id));
    if (error) refuse(`${error} Nothing was deleted.`);
    else notify('Deleted');
}

export async function deleteAllItems() {
    const showShare = (deletedShare) => useSavedItems.setState({ deletedShare });
    showShare(0);
    const error = await change((storage) => storage.clear(showShare));
    const hasBegun = useSavedItems.getState().deletedShare > 0;
    showShare(null);
    if (error) refuse(`${error} ${hasBegun ? 'Only some items were' : 'Nothing was'} deleted.`);
    else notify('All saved items deleted');
}

/** Calls `handle` with an item's whole row, or says that it cannot be read. */
async function withRow({ id, title }, handle) {
    const { result: row, error } = await tryStorage((storage) => storage.load(id));
    if (row) handle(row);
    else refuse([error, `“${title}” could not be read.`].filter(Boolean).join(' '));
}

export const copyStoredOutput = (item) => withRow(item, ({ outputText }) => copyText(String(outputText)));

/** Settings may lay an output out anew, but never changes its letters. */
function compareOutputs(saved, present) {
    if (saved === present) return '';
    return capitalsOf(saved) === capitalsOf(present)
        ? '. Its output has the same letters, laid out as Settings now says.'
        : '. Its output is not the saved one, which Copy output in Saved still gives.';
}

export const restoreItem = (item) =>
    withRow(item, (row) => {
        const { value, isDamaged } = readSavedRow(row);
        const name = `“${item.title}”`;
        const { output } = outputOf({ ...value, keys: { [value.cipher]: value.key } });
        restoreMessage(
            value,
            isDamaged
                ? `${name} is damaged. Check its cipher and key.`
                : `Opened ${name}${compareOutputs(String(row.outputText), output)}`,
        );
    });
