import { openDatabaseAsync } from 'expo-sqlite';

import { causeOf } from './faults';
import { claimStorage } from './tab_lock';

// The driver ends a text at its first NUL, which would lose all that follows.
const withoutNul = (value) => (typeof value === 'string' ? value.replace(/\0/g, '\ufffd') : value);

// One file, emptied after each write. Chromium sets a megabyte aside for every file that is written.
export const JOURNAL_ON_DISK = 'PRAGMA journal_mode = TRUNCATE';

export async function openConnection(name) {
    await claimStorage();
    const database = await openDatabaseAsync(name);
    const exec = (script) => database.execAsync(script);

    /** Runs one statement, and gives its rows. */
    async function run(sql, ...values) {
        const statement = await database.prepareAsync(sql);
        try {
            return await (await statement.executeAsync(values.map(withoutNul))).getAllAsync();
        } finally {
            // This fails again after a failure, and in the driver's shorthands its error hides the cause.
            await statement.finalizeAsync().catch(() => {});
        }
    }

    async function transact(script) {
        try {
            await exec(`BEGIN; ${script}; COMMIT`);
        } catch (error) {
            // On a full disk SQLite may have rolled back by itself.
            await exec('ROLLBACK').catch(() => {});
            throw error;
        }
    }

    let hasFreedFullDisk = false;

    /** A journal in memory needs no room on the disk, but would not outlast a power cut in mid-write. */
    async function withJournalInMemory(task) {
        await exec('PRAGMA journal_mode = MEMORY');
        try {
            await task();
        } finally {
            await exec(JOURNAL_ON_DISK);
        }
    }

    /** For work that frees room. SQLite first copies every page that it changes, which a full disk refuses. */
    const evenIfFull = (task) =>
        task().catch(async (error) => {
            if (causeOf(error) === 'damaged') throw error;
            await withJournalInMemory(task);
            hasFreedFullDisk = true;
        });

    /** As `run`. Room freed on a full disk may lie inside the file, where a journal cannot use it. */
    const write = (...statement) =>
        hasFreedFullDisk ? evenIfFull(() => run(...statement)) : run(...statement);

    return { exec, run, write, transact, evenIfFull, close: () => database.closeAsync() };
}
