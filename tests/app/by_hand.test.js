import { act, fireEvent, screen } from '@testing-library/react-native';

import { changeDraft } from '../../state/draft';
import {
    chooseCipher,
    control,
    expectText,
    field,
    freshInstallForEachTest,
    launch,
    output,
    press,
    type,
    wait,
} from '../support/app_driver';

freshInstallForEachTest();
beforeEach(async () => {
    await launch();
    await chooseCipher('Substitution');
    await press('radio', 'Decrypt');
    await type('Input', 'Itssg');
});

async function guess(letter, plain) {
    fireEvent.press(screen.getAllByTestId(`letter-${letter}`)[0]);
    await press('button', new RegExp(`^Lock as ${plain}`));
}

test('a guess swaps two letters of the key, is locked, and can be unlocked and undone', async () => {
    expectText('Cipher I stands for H, not chosen');
    await guess('S', 'R');
    expect(output()).toBe('Herro');
    expect(field('Cipher alphabet')).toHaveDisplayValue('QWERTYUIOPAKDFGHJSLZXCVBNM');
    expectText('Cipher S stands for R, locked');
    await press('button', 'Unlock S');
    expectText('Cipher S stands for R, not chosen');
    await press('button', 'Undo');
    expectText('Cipher S stands for R, locked');
    await press('button', 'Undo');
    expect(output()).toBe('Hello');
});

test('a plain letter given to another cipher letter releases its lock, and says so', async () => {
    await guess('S', 'R');
    await guess('I', 'R');
    expectText('I now stands for R, so S is unlocked');
    expect(output()).toBe('Rehho');
    expect(control('button', 'Lock as H')).toBeOnTheScreen();
});

test('the letters can be reached without tapping the text', async () => {
    expect(field('ITSSG reads as hello')).toBeOnTheScreen();
    await press('button', 'Next cipher letter');
    expectText('Cipher T stands for E, not chosen');
});

test('locks outlast a correction, and end with their text or with a key that contradicts them', async () => {
    const hasLocks = () => screen.queryByRole('button', { name: 'Unlock all' }) !== null;
    await guess('S', 'R');
    await type('Input', 'Itssg vgksr');
    expect(hasLocks()).toBe(true);
    await type('Input', 'Another puzzle');
    expect(hasLocks()).toBe(false);
    await press('button', 'Undo');
    expect(hasLocks()).toBe(true);
    await type('Cipher alphabet', 'ABCDEFGHIJKLMNOPQRSTUVWXYZ');
    expect(hasLocks()).toBe(false);
});

test('spaces between words are kept, and those between blocks are dropped', async () => {
    await type('Input', 'Zit eqz lqz gf zit dqz');
    expect(field('ZIT EQZ LQZ GF ZIT DQZ reads as the cat sat on the mat')).toBeOnTheScreen();
    await type('Input', 'ZITEQ ZLQZG FZITD QZ');
    expect(field('ZITEQZLQZGFZITDQZ reads as thecatsatonthemat')).toBeOnTheScreen();
});

test('clear parts are left out, and accented letters that are passed over stand for nothing', async () => {
    const clear = { before: 'Puzzle 3: ', after: ' — Anon', skipsAccents: true };
    act(() => changeDraft({ inputText: 'Puzzle 3: Eqyé gk ztq — Anon', clear }));
    await wait();
    expect(field('EQYé GK ZTQ reads as café or tea')).toBeOnTheScreen();
});

test('as few letters are drawn at 20,000 characters as at 1,000, and a new text starts at its first page', async () => {
    const drawn = () => screen.getAllByTestId(/^letter-/).length;
    await type('Input', 'a bc def '.repeat(100));
    const few = drawn();
    await press('button', 'Later text');
    expectText(/^Page 2 of/);
    await type('Input', 'u vw xyz '.repeat(2200));
    await wait();
    expect(drawn()).toBe(few);
    expectText(/^Page 1 of/);
});
