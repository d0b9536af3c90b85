import { readFileSync } from 'node:fs';

import { createMemoryStorage } from '../../storage/memory_storage';
import { openSqliteStorage } from '../../storage/sqlite_storage';
import RELEASE_1 from '../fixtures/release_1.json';
import RELEASE_1_1 from '../fixtures/release_1_1.json';
import { damagePageWith, disk, diskBytes, fillDisk, insertDisk, query } from '../support/sqlite_on_sql_js';

const item = (id, createdAt, changes) => ({
    id,
    title: `Item ${id}`,
    cipher: 'caesar',
    mode: 'encrypt',
    inputText: 'abc',
    outputText: 'def',
    keyJson: '{"shift":3}',
    createdAt,
    updatedAt: createdAt,
    ...changes,
});

beforeEach(() => insertDisk());

describe.each([
    ['SQLite', openSqliteStorage],
    ['memory', createMemoryStorage],
])('%s storage', (_, open) => {
    let storage;
    beforeEach(async () => (storage = await open()));
    const ids = async () => (await storage.list()).map(({ id }) => id);

    test('starts empty', async () => {
        expect(
            await Promise.all([
                storage.list(),
                storage.load('a'),
                storage.loadDraft(),
                storage.loadSettings(),
            ]),
        ).toEqual([[], null, null, null]);
    });

    test('lists newest first, also within one millisecond', async () => {
        for (const saved of [item('z', 2), item('b', 1), item('a', 2)]) await storage.save(saved);
        expect(await ids()).toEqual(['a', 'z', 'b']);
        expect(await storage.list(2)).toMatchObject([{ id: 'a' }, { id: 'z' }]);
    });

    test('keeps any text as it is, and lists only its opening', async () => {
        const saved = item('a', 1, {
            title: "'); DROP TABLE savedItems; --",
            inputText: '007\r\n"й"',
            outputText: '😀'.repeat(20000),
        });
        await storage.save(saved);
        expect(await storage.load('a')).toEqual(saved);
        expect(await storage.list()).toEqual([
            {
                id: 'a',
                title: saved.title,
                cipher: 'caesar',
                mode: 'encrypt',
                keyJson: saved.keyJson,
                createdAt: 1,
                preview: '😀'.repeat(120),
            },
        ]);
    });

    test('renames, removes and clears', async () => {
        for (const saved of [item('a', 1), item('b', 2)]) await storage.save(saved);
        await expect(storage.save(item('a', 3))).rejects.toThrow();
        await storage.rename('a', 'New', 9);
        await storage.remove('b');
        expect(await storage.load('a')).toEqual(item('a', 1, { title: 'New', updatedAt: 9 }));
        expect(await ids()).toEqual(['a']);
        await storage.clear(() => {});
        expect(await ids()).toEqual([]);
    });

    test('keeps one draft and one set of settings, which clear leaves alone', async () => {
        const { draft } = RELEASE_1;
        const settings = { ...RELEASE_1.settings, showsPicture: false };
        await storage.saveDraft({ ...draft, inputText: 'earlier' });
        await storage.saveDraft(draft);
        await storage.saveSettings({ ...settings, groupFive: false });
        await storage.saveSettings(settings);
        await storage.clear(() => {});
        expect([await storage.loadDraft(), await storage.loadSettings()]).toEqual([draft, settings]);
    });
});

describe('SQLite alone', () => {
    test.each([
        ['release_1', RELEASE_1],
        ['release_1_1', RELEASE_1_1],
    ])('opens the database of %s whole', async (name, written) => {
        await insertDisk(readFileSync(`tests/fixtures/${name}.db`));
        const storage = await openSqliteStorage();
        const items = await Promise.all((await storage.list()).map(({ id }) => storage.load(id)));
        expect({ items, draft: await storage.loadDraft(), settings: await storage.loadSettings() }).toEqual({
            ...written,
            settings: { ...written.settings, showsPicture: true },
        });
    });

    test('brings an old database up to date although its settings are damaged', async () => {
        await insertDisk(readFileSync('tests/fixtures/release_1.db'));
        await damagePageWith('darkremoveupper');
        expect(await (await openSqliteStorage()).list()).toHaveLength(RELEASE_1.items.length);
    });

    test('brings an old database up to date on a disk with no room for a journal', async () => {
        await insertDisk(readFileSync('tests/fixtures/release_1.db'));
        const exec = disk.database.exec.bind(disk.database);
        jest.spyOn(disk.database, 'exec').mockImplementation((sql, values) => {
            if (sql.startsWith('BEGIN') && exec('PRAGMA journal_mode')[0].values[0][0] !== 'memory')
                throw new Error('database or disk is full');
            return exec(sql, values);
        });
        expect(await (await openSqliteStorage()).loadSettings()).toMatchObject({ showsPicture: true });
    });

    test('makes calls take turns, so that a save behind Delete all is kept', async () => {
        const storage = await openSqliteStorage();
        await storage.save(item('old', 1));
        await Promise.all([storage.clear(() => {}), storage.save(item('new', 2))]);
        expect(await storage.list()).toMatchObject([{ id: 'new' }]);
    });

    test('keeps what follows a NUL', async () => {
        const storage = await openSqliteStorage();
        await storage.save(item('a', 1, { inputText: 'one\0two' }));
        expect((await storage.load('a')).inputText).toBe('one\ufffdtwo');
    });

    test('lists through the index that holds the previews', async () => {
        const storage = await openSqliteStorage();
        const exec = jest.spyOn(disk.database, 'exec');
        await storage.list();
        expect(query(`EXPLAIN QUERY PLAN ${exec.mock.calls[0][0]}`, [-1])[0].detail).toMatch(
            /INDEX savedItemsList/,
        );
    });

    test('rejects a save on a full disk and keeps what it had', async () => {
        const storage = await openSqliteStorage();
        await storage.save(item('a', 1));
        fillDisk();
        await expect(storage.save(item('b', 2, { inputText: 'x'.repeat(20000) }))).rejects.toThrow(
            'disk is full',
        );
        expect(await storage.list()).toHaveLength(1);
    });

    const longItem = (id) =>
        item(id, 1, { inputText: `secret ${id} `.repeat(2000), outputText: `hidden ${id}` });

    test.each([
        ['a new database', undefined],
        ['the database of release 1', readFileSync('tests/fixtures/release_1.db')],
    ])('in %s, deleted text does not linger, and Delete all gives its room back', async (_, bytes) => {
        await insertDisk(bytes);
        await openSqliteStorage();
        const emptySize = diskBytes().length;
        const storage = await openSqliteStorage();
        for (let id = 10; id < 40; id++) await storage.save(longItem(String(id)));
        await storage.remove('17');
        const found = new Set(
            diskBytes()
                .toString()
                .match(/(secret|hidden) 1[78]/g),
        );
        expect(found).toEqual(new Set(['secret 18', 'hidden 18']));

        const shares = [];
        await (await openSqliteStorage()).clear((share) => shares.push(share));
        expect(shares).toEqual([expect.closeTo(0.6, 0), 1]);
        expect(diskBytes().toString()).not.toMatch(/secret|hidden/);
        expect(diskBytes().length).toBeLessThanOrEqual(emptySize + 4096);
    });

    test('deleting one item gives its room back', async () => {
        const storage = await openSqliteStorage();
        const pages = () => query('PRAGMA page_count');
        const before = pages();
        await storage.save(longItem('a'));
        await storage.remove('a');
        expect(pages()).toEqual(before);
    });

    test('lists every item when the page of one is damaged', async () => {
        const storage = await openSqliteStorage();
        await storage.save(item('a', 1, { inputText: 'on a bad page' }));
        await damagePageWith('on a bad page');
        expect(await storage.list()).toMatchObject([{ title: 'Item a', keyJson: null }]);
    });

    test('keeps the keys of a draft whose text is damaged, and stores the next draft', async () => {
        const storage = await openSqliteStorage();
        const { inputText, ...rest } = RELEASE_1.draft;
        await storage.saveDraft({ ...rest, inputText: `${'a'.repeat(9000)}bad page${'a'.repeat(9000)}` });
        await damagePageWith('bad page');
        expect(await storage.loadDraft()).toEqual(rest);
        await storage.saveDraft(RELEASE_1.draft);
        expect(await storage.loadDraft()).toEqual({ ...rest, inputText });
    });

    test('leaves a database from a later release untouched', async () => {
        query('PRAGMA user_version = 99');
        await expect(openSqliteStorage()).rejects.toThrow('later release');
        expect(query('SELECT * FROM sqlite_master')).toEqual([]);
    });
});
