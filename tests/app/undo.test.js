import { fireEvent, screen } from '@testing-library/react-native';

import {
    changeSetting,
    chooseCipher,
    control,
    field,
    freshInstallForEachTest,
    launch,
    output,
    press,
    relaunch,
    saveAs,
    type,
    wait,
} from '../support/app_driver';

freshInstallForEachTest();
beforeEach(() => launch());

async function typeEach(label, texts) {
    for (const text of texts) await type(label, text);
}

async function expectUndoToShow(label, texts) {
    for (const text of texts) {
        await press('button', 'Undo');
        expect(field(label)).toHaveDisplayValue(text);
    }
}

test('a run of typing is one step, and deleting starts another', async () => {
    expect(control('button', 'Undo')).toBeDisabled();
    await typeEach('Input', ['o', 'ol', 'old', 'ol', 'o', '', 'n', 'ne', 'new']);
    await expectUndoToShow('Input', ['old', '']);
    expect(control('button', 'Undo')).toBeDisabled();
    await press('button', 'Redo');
    await press('button', 'Redo');
    expect(output()).toBe('qhz');
    expect(control('button', 'Redo')).toBeDisabled();
});

test.each([
    ['A pause', () => wait(1000)],
    ['Leaving the field', () => fireEvent(field('Input'), 'blur')],
])('%s ends a run of typing', async (_, rest) => {
    await typeEach('Input', ['a', 'a.']);
    await rest();
    await typeEach('Input', ['a.b', 'a.b.']);
    await expectUndoToShow('Input', ['a.', '']);
});

test('a change after Undo leaves the undone text within reach', async () => {
    await typeEach('Input', ['a', 'ab']);
    await press('button', 'Undo');
    await press('radio', 'Decrypt');
    await expectUndoToShow('Input', ['', 'ab']);
});

test('a paste is a step of its own', async () => {
    await typeEach('Input', ['a', 'ab', 'pasted over', 'pasted over!']);
    await expectUndoToShow('Input', ['pasted over', 'ab']);
});

test('typed text outlives two opened items, a Copy and typing in the key', async () => {
    for (const title of ['A', 'B']) {
        await type('Input', `item ${title}`);
        await saveAs(title);
        await press('tab', 'Cipher');
    }
    await type('Input', 'my own text');
    for (const title of [/^Open A/, /^Open B/]) {
        await press('tab', 'Saved');
        await press('button', title);
    }
    await press('button', 'Copy');
    await type('Shift', '7');
    await expectUndoToShow('Input', ['item B', 'item A', 'my own text']);
});

test.each(['Random key', 'Build alphabet'])('%s can be undone', async (action) => {
    const own = 'ZYXWVUTSRQPONMLKJIHGFEDCBA';
    await chooseCipher('Substitution');
    await type('Cipher alphabet', own);
    await type('Keyword', 'zebras');
    await press('button', action);
    expect(field('Cipher alphabet')).not.toHaveDisplayValue(own);
    await expectUndoToShow('Cipher alphabet', [own]);
});

describe('Substitution’s keyword', () => {
    beforeEach(async () => {
        await chooseCipher('Substitution');
        await type('Input', 'flee');
        await type('Keyword', 'zebras');
        await press('button', 'Build alphabet');
    });

    test.each([
        ['a random key', () => press('button', 'Random key')],
        ['a typed alphabet', () => type('Cipher alphabet', 'ZEBRA')],
    ])('goes with %s, and comes back with Undo', async (_, changeAlphabet) => {
        await changeAlphabet();
        expect(field('Keyword')).toHaveDisplayValue('');
        await expectUndoToShow('Keyword', ['zebras', 'zebras', '']);
    });

    test('outlives a restart, and is kept with a saved item only if it built the key', async () => {
        await saveAs('Built');
        await relaunch();
        expect(field('Keyword')).toHaveDisplayValue('zebras');
        await type('Keyword', 'lions');
        await saveAs('Unbuilt');
        await press('button', /^Open Unbuilt/);
        expect(field('Keyword')).toHaveDisplayValue('');
        await press('tab', 'Saved');
        await press('button', /^Open Built/);
        expect(field('Keyword')).toHaveDisplayValue('zebras');
    });
});

test('a Swap that strips the text can be undone', async () => {
    await changeSetting('radio', 'Remove');
    await type('Input', 'Meet me at 10 30.');
    await press('button', 'Swap');
    await expectUndoToShow('Input', ['Meet me at 10 30.']);
    expect(control('radio', 'Encrypt')).toBeChecked();
});

test('Undo takes back a later key change before Use as key, and Redo returns both', async () => {
    await press('tab', 'Tools');
    await press('button', 'Generate');
    await press('button', screen.getAllByRole('button', { name: /^Use as key/ })[0].props.accessibilityLabel);
    const keyword = field('Keyword').props.value;
    await chooseCipher('Caesar');
    await type('Shift', '9');
    await expectUndoToShow('Shift', ['3']);
    await expectUndoToShow('Keyword', [keyword]);
    await press('button', 'Redo');
    await press('button', 'Redo');
    expect(field('Shift')).toHaveDisplayValue('9');
});

test("Analysis's box has a history of its own", async () => {
    await type('Input', 'from cipher');
    await press('tab', 'Analysis');
    await type('Text to analyse', 'my notes');
    for (const action of ['Use cipher input', 'Use cipher output', 'Clear Text to analyse']) {
        await press('button', action);
    }
    await expectUndoToShow('Text to analyse', ['iurp flskhu', 'from cipher', 'my notes']);
    await press('tab', 'Cipher');
    expect(field('Input')).toHaveDisplayValue('from cipher');
});
