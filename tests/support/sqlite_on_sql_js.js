// The calls of expo-sqlite that the app uses, on a real SQLite in memory.
import initSqlJs from 'sql.js/dist/sql-wasm-inline';

/** The database that the app will open. It outlives a relaunch, as a file would. */
export const disk = { database: null };

export async function insertDisk(bytes) {
    disk.database?.close();
    disk.database = new (await initSqlJs()).Database(bytes);
}

/** Makes SQLite itself refuse to grow the file. */
export const fillDisk = () => disk.database.exec('PRAGMA max_page_count = 1');

/** Makes every write to a table need a new page, so that even a small one meets the full disk. */
export function fillDiskFor(table) {
    disk.database.exec('CREATE TABLE IF NOT EXISTS ballast (bytes)');
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
        disk.database.exec(`CREATE TRIGGER ${table}${event} BEFORE ${event} ON ${table}
            BEGIN INSERT INTO ballast VALUES (zeroblob(1000000)); END`);
    }
    fillDisk();
}

export const freeDisk = () => disk.database.exec('PRAGMA max_page_count = 1000000');

export function query(sql, values) {
    const [{ columns, values: rows } = { values: [] }] = disk.database.exec(sql, values);
    return rows.map((row) => Object.fromEntries(columns.map((column, i) => [column, row[i]])));
}

/** The file as it stands. Reading it starts a new connection, as a relaunch would. */
export const diskBytes = () => Buffer.from(disk.database.export());

/** Overwrites the page of the file that holds `text`. */
export async function damagePageWith(text) {
    const PAGE = 4096;
    const bytes = diskBytes();
    const start = PAGE * Math.floor(bytes.indexOf(text) / PAGE);
    await insertDisk(bytes.fill(0xff, start, start + PAGE));
}

async function prepareAsync(sql) {
    let hasFailed = false;
    return {
        async executeAsync(values) {
            hasFailed = true;
            const rows = query(sql, values);
            hasFailed = false;
            return { getAllAsync: async () => rows };
        },
        // As in the browser's driver.
        async finalizeAsync() {
            if (hasFailed) throw new Error('Error finalizing statement');
        },
    };
}

export const openDatabaseAsync = async () => ({
    execAsync: async (sql) => void disk.database.exec(sql),
    prepareAsync,
    closeAsync: async () => {},
});
