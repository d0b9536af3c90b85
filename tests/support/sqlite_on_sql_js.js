// The calls of expo-sqlite that the app uses, on a real SQLite in memory.
import initSqlJs from 'sql.js/dist/sql-wasm-inline';

/** The `database` that the app has open or will open, among the `files` by name. They outlive a relaunch. */
export const disk = { database: null, files: new Map(), values: new Map() };

let Database;

/** Starts from a disk that holds only the app's first file, with these bytes. */
export async function insertDisk(bytes) {
    ({ Database } = await initSqlJs());
    disk.files.forEach((file) => file.close());
    disk.database = new Database(bytes);
    disk.files = new Map([['ciphers.db', disk.database]]);
    disk.values.clear();
}

export const localStorage = {
    getItem: (key) => disk.values.get(key) ?? null,
    setItem: (key, value) => disk.values.set(key, value),
};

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

export function query(sql, values, database = disk.database) {
    const [{ columns, values: rows } = { values: [] }] = database.exec(sql, values);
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

async function prepare(database, sql) {
    let hasFailed = false;
    return {
        async executeAsync(values) {
            hasFailed = true;
            const rows = query(sql, values, database);
            hasFailed = false;
            return { getAllAsync: async () => rows };
        },
        // As in the browser's driver.
        async finalizeAsync() {
            if (hasFailed) throw new Error('Error finalizing statement');
        },
    };
}

export async function openDatabaseAsync(name) {
    if (!disk.files.has(name)) disk.files.set(name, new Database());
    const file = () => disk.files.get(name);
    disk.database = file();
    return {
        execAsync: async (sql) => void file().exec(sql),
        prepareAsync: (sql) => prepare(file(), sql),
        closeAsync: async () => {},
    };
}
