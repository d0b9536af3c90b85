export const PREVIEW_LENGTH = 120;

/** The index below holds this very expression, so listing reads the index and never the long texts. */
export const PREVIEW = `substr(outputText, 1, ${PREVIEW_LENGTH})`;

export const SHRINKABLE = 'PRAGMA auto_vacuum = INCREMENTAL';

// Entry n takes a database from version n to n + 1. Released entries never change: add a new one.
const MIGRATIONS = [
    `CREATE TABLE savedItems (
        id TEXT PRIMARY KEY NOT NULL,
        title TEXT NOT NULL,
        cipher TEXT NOT NULL,
        mode TEXT NOT NULL,
        keyJson TEXT NOT NULL,
        createdAt INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        inputText TEXT NOT NULL,
        outputText TEXT NOT NULL
    );
    CREATE INDEX savedItemsList ON savedItems (createdAt, id, title, cipher, mode, substr(outputText, 1, 120));
    CREATE TABLE draft (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        cipher TEXT NOT NULL,
        mode TEXT NOT NULL,
        keyJson TEXT NOT NULL,
        inputText TEXT NOT NULL
    );
    CREATE TABLE settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        theme TEXT NOT NULL,
        nonLetters TEXT NOT NULL,
        outputCase TEXT NOT NULL,
        groupFive INTEGER NOT NULL
    );`,
    'ALTER TABLE settings ADD COLUMN showsPicture INTEGER NOT NULL DEFAULT 1;',
];

/** Brings the database up to date, a whole step at a time. One from a later release is left untouched. */
export async function migrate({ run, transact, evenIfFull }) {
    const [{ user_version: found }] = await run('PRAGMA user_version');
    if (found > MIGRATIONS.length) throw new Error(`The database has version ${found}, from a later release`);
    // So that deleting gives room back. This must come before the first table, or else takes a VACUUM.
    if (found === 0) await run(SHRINKABLE);
    for (let version = found; version < MIGRATIONS.length; version++) {
        // On a full disk too, or the items that fill it could not be deleted.
        await evenIfFull(() => transact(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}`));
    }
}
