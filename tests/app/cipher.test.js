import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';

import { CIPHERS } from '../../core/ciphers';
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
    type,
    wait,
} from '../support/app_driver';

freshInstallForEachTest();
beforeEach(() => launch());

test('check 1: Caesar encrypts after the debounce', async () => {
    fireEvent.changeText(field('Input'), 'Hello, World');
    await wait(140);
    expect(output()).toBe('');
    await wait(20);
    expect(output()).toBe('Khoor, Zruog');
});

test('check 2: Vigenère round trip by Swap', async () => {
    await chooseCipher('Vigenère');
    await type('Keyword', 'LEMON');
    await type('Input', 'ATTACKATDAWN');
    expect(output()).toBe('LXFOPVEFRNHR');
    await press('button', 'Swap');
    expect(output()).toBe('ATTACKATDAWN');
    expect(control('radio', 'Decrypt')).toBeChecked();
});

test('check 3: Enigma known vector, and a rotor in use swaps', async () => {
    await chooseCipher('Enigma');
    await type('Input', 'AAAAA');
    expect(output()).toBe('BDZGO');
    await press('button', 'Left rotor: I');
    await press('radio', 'III');
    expect(control('button', 'Right rotor: I')).toBeOnTheScreen();
});

test('check 4: Rail Fence', async () => {
    await chooseCipher('Rail Fence');
    await type('Input', 'WEAREDISCOVERED');
    expect(output()).toBe('WECRERDSOEEAIVD');
});

test('check 5: a bad alphabet blanks the output, and the keyword helper mends it', async () => {
    await chooseCipher('Substitution');
    await type('Input', 'flee');
    await type('Cipher alphabet', 'ABCDEFGHIJKLMNOPQRSTUVWXYA');
    expectText('Key needs each letter once');
    expectText('Missing: Z. Doubled: A.');
    expect(output()).toBe('');
    for (const name of ['Copy', 'Swap', 'Save']) expect(control('button', name)).toBeDisabled();
    await type('Keyword', 'zebras');
    await press('button', 'Build alphabet');
    expect(output()).toBe('siaa');
});

test('the shift steps round from 25 to 0', async () => {
    await type('Shift', '25');
    await press('button', 'Increase shift');
    expect(field('Shift')).toHaveDisplayValue('0');
});

test('Copy takes the present text, not the output on show', async () => {
    await type('Input', 'a');
    fireEvent.changeText(field('Input'), 'abc');
    await press('button', 'Copy');
    expect(setStringAsync).toHaveBeenLastCalledWith('def');
});

test.each(Object.values(CIPHERS).map(({ name }) => name))(
    'a random %s key comes from expo-crypto',
    async (name) => {
        await chooseCipher(name);
        await type('Input', 'Meet me at noon');
        getRandomValues.mockClear();
        await press('button', 'Random key');
        expect(getRandomValues).toHaveBeenCalled();
        expect(output()).toMatch(/^\w{4} \w\w \w\w \w{4}$/);
        expect(output()).not.toBe('Meet me at noon');
    },
);

test('a 200,000-character paste is refused whole', async () => {
    await type('Input', 'keep me');
    await type('Input', 'x'.repeat(200000));
    expectText(/at most 20,000 characters/);
    expect(field('Input')).toHaveDisplayValue('keep me');
});

test('Swap drops block spaces only where they would pass the limit', async () => {
    await changeSetting('switch', 'Group into blocks of 5');
    await type('Input', 'aaaaaa');
    await press('button', 'Swap');
    expect(field('Input')).toHaveDisplayValue('ddddd d');
    await type('Input', 'd'.repeat(20000));
    await press('button', 'Swap');
    expect(field('Input')).toHaveDisplayValue('a'.repeat(20000));
});

describe('a paste in groups of five that only its spaces make too long', () => {
    const WORDS = 'hello world '.repeat(1800);

    test.each([
        ['words', WORDS, () => {}],
        ['any text under Every character', WORDS.toUpperCase(), moveEveryCharacter],
        ['groups of which one is no block', `NOT ${WORDS.toUpperCase()}`, () => {}],
    ])('is refused for %s', async (_, text, prepare) => {
        await prepare();
        await type('Input', text);
        expectText(/nothing was changed/);
        expect(field('Input')).toHaveDisplayValue('');
    });

    test.each([
        ['capitals', 'KHOOR ZRUOG '.repeat(1800), 'Encrypt'],
        ['a ciphertext', 'Khoor ,Zruog k!abcd\n'.repeat(1050), 'Decrypt'],
    ])('loses them for %s, and the app says so', async (_, text, mode) => {
        await press('radio', mode);
        await type('Input', text);
        expectText(/the spaces between its blocks were left out/);
        expect(field('Input').props.value).toBe(text.replaceAll(' ', ''));
    });

    async function moveEveryCharacter() {
        await chooseCipher('Scytale');
        await press('radio', 'Every character');
    }
});

describe('Words, left on', () => {
    beforeEach(async () => {
        await type('Shift', '0');
        await press('radio', 'Decrypt');
        await type('Input', 'MEETM EATNO ON');
        await press('switch', 'Words');
    });

    test.each([
        ['BRING THEMA PWITH YOU', 'BRING THE MAP WITH YOU'],
        ['The cat sat on the mat', 'The cat sat on the mat'],
        ['Never those other sides', 'Never those other sides'],
        ['MEETXMEXATXTHEXOLDXMILL. BRINGXTHEXMAP', 'MEET ME AT THE OLD MILL. BRING THE MAP'],
    ])('shows and copies %j as %j', async (text, shown) => {
        expect(output()).toBe('MEET ME AT NOON');
        await type('Input', text);
        await press('button', 'Copy');
        expect(output()).toBe(shown);
        expect(setStringAsync).toHaveBeenLastCalledWith(shown);
    });
});

test('Clear can be undone', async () => {
    await type('Input', 'Привет world');
    expectText(/Only A–Z is enciphered/);
    await press('button', 'Clear Input');
    await press('button', 'Undo');
    expect(output()).toBe('Привет zruog');
});

test('retyping Rails leaves Offset alone, and only the stepper pulls it into range', async () => {
    await chooseCipher('Rail Fence');
    await type('Rails', '20');
    await type('Offset', '15');
    await type('Rails', '2');
    await type('Rails', '25');
    expect(field('Offset')).toHaveDisplayValue('15');
    await type('Rails', '9');
    await press('button', 'Decrease rails');
    expect(field('Offset')).toHaveDisplayValue('13');
});

test.each([
    ['Rail Fence', 'adb ec'],
    ['Scytale', 'adbec '],
])('%s can move every character', async (name, moved) => {
    await chooseCipher(name);
    await type('Input', 'abc de');
    expect(control('radio', 'Letters only')).toBeChecked();
    await press('radio', 'Every character');
    expect(output()).toBe(moved);
    expectText(/Remove and blocks in Settings do not apply/);
});

test('a keystroke refused at the limit leaves the caret where it was', async () => {
    const full = 'a'.repeat(20000);
    await type('Input', full);
    fireEvent(field('Input'), 'change', { nativeEvent: { selection: { start: 6, end: 6 } } });
    fireEvent.changeText(field('Input'), `a${full}`);
    expect(field('Input')).toHaveProp('selection', { start: 5, end: 5 });
    await wait();
    expect(field('Input').props.selection).toBeUndefined();
});

test('a refusal ends at the next good paste', async () => {
    await type('Input', 'x'.repeat(20001));
    expectText(/nothing was changed/);
    await type('Input', 'short');
    expect(screen.queryByText(/nothing was changed/)).toBeNull();
});

test('no notice is drawn over the save sheet', async () => {
    await type('Input', 'Hello');
    await type('Input', 'x'.repeat(20001));
    await press('button', 'Save');
    expect(screen.queryByText(/nothing was changed/, { includeHiddenElements: true })).toBeNull();
});

test('a blank output gives its reason, in the dock and in Analysis', async () => {
    await type('Input', '10 30');
    await changeSetting('radio', 'Remove');
    expectText(/^No output\. The input has no letters/);
    await type('Shift', '99');
    expectText('No output. Shift must be a whole number from 0 to 25.');
    await press('tab', 'Analysis');
    await press('button', 'Use cipher output');
    expectText('No output. Shift must be a whole number from 0 to 25.');
});

test('the app takes its own copied output in blocks, past the limit', async () => {
    await changeSetting('switch', 'Group into blocks of 5');
    await type('Input', 'a'.repeat(20000));
    await press('button', 'Copy');
    const [copied] = setStringAsync.mock.lastCall;
    expect(copied).toHaveLength(23999);
    await type('Input', copied);
    expect(field('Input')).toHaveDisplayValue('d'.repeat(20000));
});

test('a copy that fails does not say Copied', async () => {
    await type('Input', 'Hello');
    setStringAsync.mockResolvedValueOnce(false);
    await press('button', 'Copy');
    expectText(/^Could not copy/);
    expect(screen.queryByText('Copied')).toBeNull();
});

test('no field is centred, and none lets iOS add spaces around a paste', async () => {
    await chooseCipher('Rail Fence');
    for (const label of ['Input', 'Rails', 'Offset']) {
        expect(field(label)).toHaveProp('smartInsertDelete', false);
        expect(field(label)).not.toHaveStyle({ textAlign: 'center' });
    }
});

test('a relaunch restores the settings, the text and each key as typed', async () => {
    await changeSetting('radio', 'Upper');
    await chooseCipher('Rail Fence');
    await type('Rails', '1');
    await chooseCipher('Caesar');
    fireEvent.changeText(field('Input'), 'typed just now');
    await goToBackground();
    await relaunch();
    expect(output()).toBe('WBSHG MXVW QRZ');
    await chooseCipher('Rail Fence');
    expect(field('Rails')).toHaveDisplayValue('1');
});
