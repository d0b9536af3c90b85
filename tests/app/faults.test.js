import { screen } from '@testing-library/react-native';

import { findRepeats } from '../../core/analysis/repeats';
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
} from '../support/app_driver';
import { fillDiskFor, freeDisk, insertDisk, query } from '../support/sqlite_on_sql_js';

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
    expectText(/^Nothing is being saved/);
    await type('Input', 'abc');
    expect(output()).toBe('def');
    await saveAs('Test');
    expectText(/^Storage could not be opened\. Nothing was saved/);
    expect(() => query('SELECT * FROM sqlite_master')).toThrow('not a database');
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
