import mapValues from 'lodash/mapValues';

import { JOURNAL_ON_DISK, openConnection } from './connection';
import { unlessDamaged } from './faults';
import { fileInUse, fileName, noteFileInUse } from './file_name';
import { migrate, PREVIEW, SHRINKABLE } from './schema';
import { singleRow } from './single_row';

// Few enough that their journal, under 1 MB for the longest English texts, fits a nearly full disk.
const DELETED_AT_ONCE = 20;

const NO_LIMIT = -1;

// Settings that SQLite holds as 0 or 1.
const SWITCHES = ['groupFive', 'showsPicture'];

const withSwitches = (row, convert) =>
    mapValues(row, (value, name) => (SWITCHES.includes(name) ? convert(value) : value));

function storageOn(connection) {
    const { exec, run, write, evenIfFull } = connection;
    const draft = singleRow(connection, 'draft', ['cipher', 'mode', 'keyJson', 'inputText']);
    const settings = singleRow(connection, 'settings', ['theme', 'nonLetters', 'outputCase', ...SWITCHES]);

    const listWith = (keyJson, limit) =>
        run(
            `SELECT id, title, cipher, mode, ${keyJson} AS keyJson, createdAt, ${PREVIEW} AS preview
             FROM savedItems ORDER BY createdAt DESC, rowid DESC LIMIT ?`,
            limit,
        );

    // The items are gone by then, and a file that cannot shrink still uses its free pages again.
    const shrinkWith = (script) => evenIfFull(() => exec(script)).catch(() => {});

    return {
        // The index holds all but the key, so a damaged item does not hide the others.
        list: (limit = NO_LIMIT) => unlessDamaged(listWith('keyJson', limit), () => listWith('NULL', limit)),

        load: async (id) => (await run('SELECT * FROM savedItems WHERE id = ?', id))[0] ?? null,

        save: ({ id, title, cipher, mode, keyJson, createdAt, updatedAt, inputText, outputText }) =>
            write(
                `INSERT INTO savedItems (id, title, cipher, mode, keyJson, createdAt, updatedAt, inputText, outputText)
                 VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
                ...[id, title, cipher, mode, keyJson, createdAt, updatedAt, inputText, outputText],
            ),

        rename: (id, title, updatedAt) =>
            write('UPDATE savedItems SET title = ?, updatedAt = ? WHERE id = ?', title, updatedAt, id),

        async remove(id) {
            await evenIfFull(() => run('DELETE FROM savedItems WHERE id = ?', id));
            await shrinkWith('PRAGMA incremental_vacuum');
        },

        async clear(onProgress) {
            const [{ total }] = await run('SELECT count(*) AS total FROM savedItems');
            for (let deleted = 0; deleted < total; deleted += DELETED_AT_ONCE) {
                await evenIfFull(() =>
                    run(
                        'DELETE FROM savedItems WHERE rowid IN (SELECT rowid FROM savedItems LIMIT ?)',
                        DELETED_AT_ONCE,
                    ),
                );
                onProgress(Math.min(1, (deleted + DELETED_AT_ONCE) / total));
            }
            await shrinkWith(`${SHRINKABLE}; VACUUM`);
        },

        loadDraft: draft.load,

        saveDraft: draft.save,

        async loadSettings() {
            const row = await settings.load();
            return row && withSwitches(row, (bit) => [false, true][bit]);
        },

        saveSettings: (row) => settings.save(withSwitches(row, Number)),
    };
}

/** Makes the calls take turns, since one may be several statements under a journal of its own. */
function oneAtATime(calls) {
    let last = Promise.resolve();
    return mapValues(calls, (call) => (...values) => {
        const result = last.then(() => call(...values));
        last = result.catch(() => {});
        return result;
    });
}

async function openFile(number) {
    const connection = await openConnection(fileName(number));
    try {
        await migrate(connection);
        // Deleted messages should not linger in the file.
        await connection.exec(`PRAGMA secure_delete = ON; ${JOURNAL_ON_DISK}`);
    } catch (error) {
        // Or the next try would get this connection again.
        await connection.close();
        throw error;
    }
    return oneAtATime(storageOn(connection));
}

/** Opens the app's database. Every call of the storage that it gives is async, and rejects if SQLite fails. */
export const openSqliteStorage = async () => openFile(fileInUse());

/** Goes on in a new file, with every item that the `damaged` storage, if it opened at all, can still give. */
export async function replaceSqliteStorage(damaged) {
    const number = fileInUse() + 1;
    const storage = await openFile(number);
    const summaries = damaged ? await unlessDamaged(damaged.list(), () => []) : [];
    for (const { id } of summaries.reverse()) {
        const item = await unlessDamaged(damaged.load(id), () => null);
        // An earlier try may have come part of the way.
        if (item && !(await storage.load(id))) await storage.save(item);
    }
    noteFileInUse(number);
    return storage;
}
