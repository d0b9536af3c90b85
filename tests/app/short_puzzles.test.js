import { fireEvent, screen } from '@testing-library/react-native';

import { alphabetFromKeyword } from '../../core/ciphers/substitution';
import {
    chooseCipher,
    expectText,
    field,
    freshInstallForEachTest,
    launch,
    output,
    press,
    relaunch,
    type,
} from '../support/app_driver';
import { AMBIGUOUS, ANSWER, FLAG, KEYED } from '../support/puzzles';
import { encrypt } from '../support/samples';

freshInstallForEachTest();
beforeEach(async () => {
    await launch();
    await press('radio', 'Decrypt');
});

async function tryAnyway(ciphertext) {
    await chooseCipher('Substitution');
    await type('Input', ciphertext);
    await press('button', 'Solve without key');
    expectText('Need at least 50 letters to solve');
    await press('button', 'Try anyway');
}

describe('a pattern in the alphabet', () => {
    test('Atbash is found and named', async () => {
        await type('Input', 'GSV LDO PMLDH GSV DZB');
        await press('button', 'Find the cipher');
        expect(output()).toBe('THE OWL KNOWS THE WAY');
        expectText('Substitution · Atbash');
    });

    test('a keyword is named, and gives the whole key', async () => {
        await tryAnyway(KEYED.ciphertext);
        expect(output()).toBe(KEYED.plain);
        expectText('Substitution · Keyword SWITCHBOARD, K2');
        expect(field('Cipher alphabet')).toHaveDisplayValue(alphabetFromKeyword('SWITCHBOARD'));
        expect(field('Keyword')).toHaveDisplayValue('SWITCHBOARD');
    });
});

describe('Try anyway', () => {
    test('shows several readings, and claims none', async () => {
        await tryAnyway(AMBIGUOUS.ciphertext);
        expectText('May be partly right');
        expectText('More text or a known word would help.');
        const [first, second] = screen.getAllByRole('radio', { name: /^[A-Z][a-z]{2} / });
        expect(first).toHaveAccessibleName(output());
        fireEvent.press(second);
        expect(second).toHaveAccessibleName(output());
        expect(second).toBeChecked();
    });

    test('keeps the locks', async () => {
        await tryAnyway(AMBIGUOUS.ciphertext);
        await press('button', 'Lock as S');
        await tryAnyway(AMBIGUOUS.ciphertext);
        expect(output()).toMatch(/^S/);
        expectText('Cipher C stands for S, locked');
    });

    test('is not offered for a text too short for any search', async () => {
        await chooseCipher('Substitution');
        await type('Input', 'abc');
        await press('button', 'Solve without key');
        expectText('Need at least 50 letters to solve');
        expect(screen.queryByRole('button', { name: 'Try anyway' })).toBeNull();
    });
});

describe('known words', () => {
    async function solveKnowing(words, ciphertext) {
        await type('Input', ciphertext);
        await press('button', 'Add known words');
        await type('Known words', words);
        await press('button', 'Solve without key');
    }

    test('give a flag whose body is no language', async () => {
        await chooseCipher('Vigenère');
        await solveKnowing('secretCTF', FLAG.ciphertext);
        expect(output()).toBe(FLAG.plain);
    });

    test('are folded away until wanted, but never while they steer a search', async () => {
        expect(screen.queryByLabelText('Known words')).toBeNull();
        await solveKnowing('George', encrypt('caesar', { shift: 11 }, ANSWER));
        await relaunch();
        expect(field('Known words')).toHaveDisplayValue('George');
        await press('button', 'Remove known words');
        expect(screen.queryByLabelText('Known words')).toBeNull();
        await press('button', 'Undo');
        expect(field('Known words')).toHaveDisplayValue('George');
    });

    test.each([
        ['123', /hold no letters/],
        ['far more letters than the text has', /the text has only 10/],
        ['zebra', /^No key gives the known words/],
    ])('%j gets a message, and the key is kept', async (words, message) => {
        await solveKnowing(words, 'Khoor zruog');
        expectText(message);
        expect(field('Shift')).toHaveDisplayValue('3');
    });

    test('are named as a possible cause of a failure, until they are changed', async () => {
        await chooseCipher('Vigenère');
        await solveKnowing('xylophone quiz', encrypt('vigenere', { keyword: 'SECRET' }, ANSWER));
        expectText(/A known word may be wrong/);
        await type('Known words', 'George');
        expect(screen.queryByText(/A known word may be wrong/)).toBeNull();
    });
});
