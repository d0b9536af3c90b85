import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { findRepeats } from '../../core/analysis/repeats';
import { typeInputText } from '../../state/draft';
import { openSqliteStorage } from '../../storage/sqlite_storage';
import {
    changeSetting,
    chooseCipher,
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
import {
    damagePageWith,
    disk,
    diskBytes,
    fillDiskFor,
    freeDisk,
    insertDisk,
    query,
} from '../support/sqlite_on_sql_js';

jest.mock('../../core/analysis/repeats');

freshInstallForEachTest();
beforeEach(async () => {
    await launch();
    await type('Input', 'Hello');
});

const storedText = () => query('SELECT inputText FROM draft')[0].inputText;
const savedTexts = () => query('SELECT title, inputText FROM savedItems ORDER BY rowid').map(Object.values);

test('typing that never rests is still written', async () => {
    for (let keys = 1; keys <= 15; keys++) {
        fireEvent.changeText(field('Input'), `Hello${'!'.repeat(keys)}`);
        await wait(100);
    }
    expect(storedText()).toMatch(/^Hello!{5,}$/);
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

    test('the warning outlasts a Copy and more typing, shows in Settings, and ends with a write', async () => {
        fillDiskFor('draft');
        await type('Input', 'Hello again');
        await press('button', 'Copy');
        await wait(10000);
        await type('Input', 'Hello again!');
        expectText(/will be gone if the app closes/);
        await press('button', 'Settings');
        expectText(/will be gone if the app closes/);
        freeDisk();
        await press('button', 'Try again');
        expect(screen.queryByText(/will be gone/)).toBeNull();
        expect(storedText()).toBe('Hello again!');
    });

    test('the draft is written once a deletion has made room', async () => {
        await saveAs('Test');
        await press('tab', 'Cipher');
        fillDiskFor('draft');
        await type('Input', 'Hello again');
        freeDisk();
        await press('button', 'Settings');
        await press('button', 'Delete all saved items');
        await press('button', 'Delete all');
        expect(storedText()).toBe('Hello again');
    });

    test('a setting still applies', async () => {
        fillDiskFor('settings');
        await press('button', 'Settings');
        await press('radio', 'Upper');
        expectText(/^Storage is full\. Your new settings/);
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
    ...['"crib":7', '"knownParts":null', '"clear":{"before":"Other","after":""}'].map((note) => [
        `UPDATE draft SET keyJson = '{"caesar":{"shift":3},${note}}'`,
        /last draft was damaged/,
    ]),
    ["UPDATE draft SET cipher = 'constructor', mode = 5", /last draft was damaged/],
    ["REPLACE INTO settings VALUES (1, 'pink', 'keep', 'preserve', 7, 1)", /settings was damaged/],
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

describe('a damaged file can be set aside', () => {
    async function startAnew() {
        await press('button', 'Start anew');
        await press('button', 'Start new file');
        expect(screen.queryByText('Start anew')).toBeNull();
    }

    test('if it does not open, with the text and settings on screen kept', async () => {
        await screen.unmountAsync();
        await insertDisk(new Uint8Array(4096).fill(120));
        await launch();
        await type('Input', 'abc');
        await changeSetting('radio', 'Upper');
        await startAnew();
        await saveAs('After');
        await relaunch();
        expect([output(), savedTexts()]).toEqual(['DEF', [['After', 'abc']]]);
    });

    test('if it opens but cannot be saved to, with the items that can be read', async () => {
        for (const title of ['First', 'Second', 'Last']) {
            await type('Input', `${title} text`.padEnd(1500, '.'));
            await saveAs(title);
            await press('tab', 'Cipher');
        }
        await type('Input', 'Hello');
        query('VACUUM');
        await damagePageWith('Last text');
        await relaunch();
        await saveAs('Refused');
        expectText(/^Storage is damaged\. Nothing was saved/);
        await press('button', 'Cancel');
        const damaged = diskBytes();
        await startAnew();
        expect(damaged.equals(disk.files.get('ciphers.db').export())).toBe(true);
        await relaunch();
        expect(output()).toBe('Khoor');
        expect(savedTexts().map(([title]) => title)).toEqual(['First', 'Second']);
    });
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

describe('when storage opens late', () => {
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
    ])('%s leaves the screen alone, and keeps the stored draft as an item', async (_, retry) => {
        await launchAgainst('disk I/O error');
        await type('Input', 'meanwhile');
        await retry();
        await type('Input', 'meanwhile!');
        expect(screen.queryByText(/^Nothing is being saved/)).toBeNull();
        expectText(/It is now in Saved, as “Earlier draft”/);
        expect(storedText()).toBe('meanwhile!');
        await press('tab', 'Saved');
        await press('button', /^Open Earlier draft/);
        expect(output()).toBe('Khoor');
    });

    test('an untouched screen shows the stored draft', async () => {
        await launchAgainst('disk I/O error');
        await press('button', 'Try again');
        expect([output(), savedTexts()]).toEqual(['Khoor', [['Kept', 'Hello']]]);
    });

    test('an empty stored draft makes no item, and gives its keys for the other ciphers', async () => {
        await launchAgainst('disk I/O error');
        query(
            `UPDATE draft SET inputText = '', keyJson = '{"caesar":{"shift":3},"vigenere":{"keyword":"B"}}'`,
        );
        await type('Input', 'abc');
        await press('button', 'Try again');
        await chooseCipher('Vigenère');
        expect([output(), savedTexts()]).toEqual(['bcd', [['Kept', 'Hello']]]);
    });

    test('a stored key with no text becomes an item, and leaves the key on show alone', async () => {
        await launchAgainst('disk I/O error');
        query(`UPDATE draft SET inputText = '', keyJson = '{"caesar":{"shift":9}}'`);
        await type('Input', 'abc');
        await press('button', 'Try again');
        expect(output()).toBe('def');
        await press('tab', 'Saved');
        expect(control('button', /^Open Earlier draft.*Shift 9$/)).toBeOnTheScreen();
    });

    test('a stored draft that the screen shows already makes no item', async () => {
        await launchAgainst('disk I/O error');
        await type('Input', 'Hello');
        await press('button', 'Try again');
        expect(savedTexts()).toEqual([['Kept', 'Hello']]);
    });

    test('the stored draft is not overwritten while there is no room for it as an item', async () => {
        await launchAgainst('disk I/O error');
        await type('Input', 'meanwhile');
        fillDiskFor('savedItems');
        await press('button', 'Try again');
        expectText(/will be gone if the app closes/);
        expect(storedText()).toBe('Hello');
        freeDisk();
        await press('button', 'Try again');
        expect([storedText(), savedTexts().slice(1)]).toEqual(['meanwhile', [['Earlier draft', 'Hello']]]);
    });

    test('a save that is tried again stores the message that the sheet was opened for', async () => {
        await launchAgainst('disk I/O error');
        await type('Input', 'mine');
        await saveAs('Mine');
        await returnToApp();
        act(() => typeInputText('changed under the sheet'));
        await press('button', 'Save');
        expect(savedTexts()).toContainEqual(['Mine', 'mine']);
    });

    test('the saved list appears, and a setting chosen meanwhile joins the stored ones', async () => {
        query("REPLACE INTO settings VALUES (1, 'dark', 'keep', 'preserve', 0, 1)");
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
