import { fireEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';

import { CIPHERS } from '../../core/ciphers';
import {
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
    await press('button', 'Settings');
    await press('switch', 'Group into blocks of 5');
    await press('button', 'Back');
    await type('Input', 'aaaaaa');
    await press('button', 'Swap');
    expect(field('Input')).toHaveDisplayValue('ddddd d');
    await type('Input', 'd'.repeat(20000));
    await press('button', 'Swap');
    expect(field('Input')).toHaveDisplayValue('a'.repeat(20000));
});

test('Clear can be undone', async () => {
    await type('Input', 'Привет world');
    expectText(/Only A–Z is enciphered/);
    await press('button', 'Clear Input');
    await press('button', 'Undo');
    expect(output()).toBe('Привет zruog');
});

test('a relaunch restores the settings, the text and each key as typed', async () => {
    await press('button', 'Settings');
    await press('radio', 'Upper');
    await press('button', 'Back');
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
