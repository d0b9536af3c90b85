import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { findRepeats } from '../../core/analysis/repeats';
import { changeDraft, useDraft } from '../../state/draft';
import { openSqliteStorage } from '../../storage/sqlite_storage';
import {
    control,
    expectText,
    field,
    freshInstallForEachTest,
    goToBackground,
    launch,
    output,
    press,
    relaunch,
    saveAs,
    type,
    wait,
} from '../support/app_driver';
import { damagePageWith, fillDiskFor, freeDisk, insertDisk, query } from '../support/sqlite_on_sql_js';

jest.mock('../../core/analysis/repeats');

freshInstallForEachTest();
beforeEach(async () => {
    await launch();
    await type('Input', 'Hello');
});

describe('with storage full', () => {
    test('the draft stays, and is written once there is room', async () => {
        fillDiskFor('draft');
        await type('Input', 'Hello again');
        expectText(/^Storage is full\. Your text is still here/);
        freeDisk();
        await goToBackground();
        expect(screen.queryByText(/^Storage is full/)).toBeNull();
        await relaunch();
        expect(output()).toBe('Khoor djdlq');
    });

    test('a setting still applies', async () => {
        fillDiskFor('settings');
        await press('button', 'Settings');
        await press('radio', 'Upper');
        expectText(/^Storage is full\. This setting/);
        await press('button', 'Back');
        expect(output()).toBe('KHOOR');
    });

    test('a save keeps its title, and can be tried again', async () => {
        fillDiskFor('savedItems');
        await saveAs('Test');
        expectText(/^Storage is full\. Nothing was saved/);
        freeDisk();
        await press('button', 'Save');
        expect(control('button', /^Open Test/)).toBeOnTheScreen();
    });

    test.each([
        ['Rename', 'Storage is full. The item keeps its old title.'],
        ['Delete', 'Storage is full. Nothing was deleted.'],
    ])('%s loses nothing', async (action, notice) => {
        await saveAs('Test');
        fillDiskFor('savedItems');
        await press('button', 'More actions for Test');
        await press('menuitem', action);
        await press('button', action);
        expectText(notice);
        expect(query('SELECT title FROM savedItems')).toEqual([{ title: 'Test' }]);
    });

    test('Delete all loses nothing', async () => {
        await saveAs('Test');
        fillDiskFor('savedItems');
        await press('button', 'Settings');
        await press('button', 'Delete all saved items');
        await press('button', 'Delete all');
        expectText('Storage is full. Nothing was deleted.');
        expect(query('SELECT title FROM savedItems')).toEqual([{ title: 'Test' }]);
    });
});

test.each([
    ["UPDATE draft SET keyJson = '{broken'", /last draft was damaged/],
    ["UPDATE draft SET keyJson = 'null'", /last draft was damaged/],
    [`UPDATE draft SET keyJson = '{"caesar":{"shift":3},"enigma":{"rotors":7}}'`, /last draft was damaged/],
    [`UPDATE draft SET keyJson = '{"caesar":{"shift":3},"locks":{"A":7}}'`, /last draft was damaged/],
    ["UPDATE draft SET cipher = 'constructor', mode = 5", /last draft was damaged/],
    ["REPLACE INTO settings VALUES (1, 'pink', 'keep', 'preserve', 7)", /settings was damaged/],
])('after %s the text is kept and the damage named', async (damage, notice) => {
    query(damage);
    await relaunch();
    expectText(notice);
    expect(output()).toBe('Khoor');
});

test('one damaged item does not hide the others, and its text still opens', async () => {
    await saveAs('Whole');
    query(
        "INSERT INTO savedItems VALUES ('x', 'Broken', 'playfair', 'encrypt', '{', 1, 1, 'rescued', x'00ff')",
    );
    await relaunch();
    await press('tab', 'Saved');
    expectText('Whole');
    await press('button', 'Open Broken. Damaged item');
    expectText(/“Broken” is damaged/);
    expect(field('Input')).toHaveDisplayValue('rescued');
});

test('a file that is no database leaves the ciphers working, and is not overwritten', async () => {
    await screen.unmountAsync();
    await insertDisk(new Uint8Array(4096).fill(120));
    await launch();
    expectText(/^Nothing is being saved: the storage file is damaged/);
    await type('Input', 'abc');
    expect(output()).toBe('def');
    await saveAs('Test');
    expectText(/^Storage could not be opened\. Nothing was saved/);
    expect(() => query('SELECT * FROM sqlite_master')).toThrow('not a database');
});

test('a database from a later release is named as such', async () => {
    query('PRAGMA user_version = 99');
    await relaunch();
    expectText(/^Nothing is being saved: your data is from a later release/);
});

test('a damaged draft page leaves the saved items in reach, and the next draft is kept', async () => {
    await saveAs('Whole');
    await press('tab', 'Cipher');
    await type('Input', 'on a bad page');
    await damagePageWith('on a bad page');
    await relaunch();
    expectText(/last draft was damaged/);
    await press('tab', 'Saved');
    await press('button', /^Open Whole/);
    await relaunch();
    expect(output()).toBe('Khoor');
    expect(screen.queryByText(/damaged/)).toBeNull();
});

test('locks outlive a relaunch, outside the keys', async () => {
    const { keys } = useDraft.getState();
    act(() => changeDraft({ locks: { Q: 'A' } }));
    await wait();
    await relaunch();
    expect(useDraft.getState().locks).toEqual({ Q: 'A' });
    expect(useDraft.getState().keys).toEqual(keys);
    expect(screen.queryByText(/damaged/)).toBeNull();
});

describe('when storage opens late', () => {
    const storedText = () => query('SELECT inputText FROM draft')[0].inputText;
    const returnToApp = () =>
        act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    async function launchAgainst(obstacle) {
        await saveAs('Kept');
        await screen.unmountAsync();
        AppState.addEventListener.mockClear();
        await launch({ openStorage: jest.fn(openSqliteStorage).mockRejectedValueOnce(new Error(obstacle)) });
    }

    test.each([
        ['Try again', () => press('button', 'Try again')],
        ['a return to the app', returnToApp],
    ])('%s brings back the stored draft, and Undo what was typed meanwhile', async (_, retry) => {
        await launchAgainst('disk I/O error');
        await type('Input', 'meanwhile');
        await retry();
        await wait();
        expect(screen.queryByText(/^Nothing is being saved/)).toBeNull();
        expect([output(), storedText()]).toEqual(['Khoor', 'Hello']);
        await press('button', 'Undo');
        expect(storedText()).toBe('meanwhile');
    });

    test('the saved list appears, and a setting chosen meanwhile joins the stored ones', async () => {
        query("REPLACE INTO settings VALUES (1, 'dark', 'keep', 'preserve', 0)");
        await launchAgainst('database or disk is full');
        expectText(/^Nothing is being saved: storage is full/);
        await press('tab', 'Saved');
        await press('button', 'Settings');
        await press('radio', 'Upper');
        await press('button', 'Back');
        await press('button', 'Try again');
        expectText('Kept');
        expect(query('SELECT theme, outputCase FROM settings')).toEqual([
            { theme: 'dark', outputCase: 'upper' },
        ]);
    });
});

test('a drawing error shows a way back', async () => {
    const reported = jest.spyOn(console, 'error').mockImplementation(() => {});
    findRepeats.mockImplementation(() => {
        throw new Error('cannot draw');
    });
    await press('tab', 'Analysis');
    await press('button', 'Use cipher input');
    await press('radio', 'Repeats');
    expectText('This screen could not be drawn');
    await press('button', 'Back to Cipher');
    expect(output()).toBe('Khoor');
    reported.mockRestore();
});
