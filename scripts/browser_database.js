// Puts a prepared database into a browser that has run the app once, for the browser tests and the benchmark.
const { expect } = require('@playwright/test');
const { readFileSync } = require('node:fs');
const initSqlJs = require('sql.js');

/** The bytes of release 1's database with `count` items, titled Item 0 and so on, each holding `text`. */
exports.databaseWithItems = async (count, text) => {
    const database = new (await initSqlJs()).Database(readFileSync('tests/fixtures/release_1.db'));
    database.run('DELETE FROM savedItems; DELETE FROM draft; DELETE FROM settings');
    for (let i = 0; i < count; i++) {
        database.run(
            `INSERT INTO savedItems VALUES (?1, 'Item ' || ?1, 'caesar', 'encrypt', '{"shift":0}', ?1, ?1, ?2, ?2)`,
            [i, text],
        );
    }
    return Buffer.from(database.export());
};

/** Leaves the app, and swaps its database for `bytes`. */
exports.replaceDatabase = async (page, bytes) => {
    await page.route('**/prepared.db', (route) => route.fulfill({ body: bytes }));
    await page.goto(new URL('/metadata.json', page.url()).href);
    // Tried until the app's worker, which outlives its page by a moment, has let go of the file.
    await expect(() =>
        page.evaluate(async () => {
            // expo-sqlite keeps each database in a pooled file, behind a header that holds its name.
            const HEADER_BYTES = 4096;
            const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
            for await (const handle of pool.values()) {
                if (!(await (await handle.getFile()).slice(0, 64).text()).includes('ciphers.db\0')) continue;
                const file = await handle.createWritable({ keepExistingData: true });
                await file.truncate(HEADER_BYTES);
                const data = await (await fetch('prepared.db')).blob();
                await file.write({ type: 'write', position: HEADER_BYTES, data });
                await file.close();
            }
        }),
    ).toPass({ timeout: 30000 });
};
