import * as fc from 'fast-check';

import { applyCipher, CIPHERS, editKey, randomKey, readKey } from '../../core/ciphers';
import { placeRotor } from '../../core/ciphers/enigma';
import { alphabetFromKeyword } from '../../core/ciphers/substitution';
import { fold, hasOtherScript } from '../../core/text/fold';
import { decrypt, encrypt, seededRandom } from '../support/samples';

const enigma = (changes) => ({ ...CIPHERS.enigma.defaultKey, ...changes });
const seeds = fc.integer({ min: 1, max: 2 ** 30 });
const texts = fc.oneof(fc.string({ size: 'medium' }), fc.string({ unit: 'grapheme', size: 'medium' }));

// An Army message of 7 July 1941, as published by Geoff Sullivan and Frode Weierud.
const BARBAROSSA = {
    rotors: ['II', 'IV', 'V'],
    rings: 'BUL',
    positions: 'BLA',
    plugs: 'AV BS CG DL FU HZ IN KM OW RX',
};

test.each([
    ['caesar', { shift: 3 }, 'Hello, World', 'Khoor, Zruog'],
    ['vigenere', { keyword: 'LEMON' }, 'ATTACKATDAWN', 'LXFOPVEFRNHR'],
    ['vigenere', { keyword: ' lémon\u200b' }, 'at tack', 'lx fopv'],
    ['substitution', { alphabet: alphabetFromKeyword('Zebras') }, 'flee at once', 'siaa zq lkba'],
    ['railFence', { rails: 3, offset: 0 }, 'WEAREDISCOVERED', 'WECRERDSOEEAIVD'],
    ['railFence', { rails: '3', offset: '1' }, 'ABCDEFG', 'DACEGBF'],
    ['railFence', { rails: 4, offset: 3 }, 'ABCD', 'ABCD'],
    ['scytale', { diameter: 3 }, 'Ab, cdE fg', 'Ad, gbE cf'],
    ['enigma', enigma(), 'AAAAA', 'BDZGO'],
    ['enigma', enigma({ rings: 'BBB' }), 'AAAAA', 'EWTYX'],
    ['enigma', enigma({ positions: 'ADU' }), 'HELLO', 'IBXXX'],
    ['enigma', enigma(BARBAROSSA), 'AUFKLXABTEILUNGXVONXKURTINOWA', 'EDPUDNRGYSZRCXNUYTPOMRMBOFKTB'],
])('%s %j turns %j into %j and back', (cipher, key, plain, encrypted) => {
    expect(encrypt(cipher, key, plain)).toBe(encrypted);
    expect(decrypt(cipher, key, encrypted)).toBe(plain);
});

describe.each(Object.keys(CIPHERS))('%s', (cipher) => {
    test('round-trips any text under any key', () => {
        fc.assert(
            fc.property(seeds, texts, (seed, text) => {
                const key = CIPHERS[cipher].randomKey(seededRandom(seed), 100);
                expect(decrypt(cipher, key, encrypt(cipher, key, text))).toBe(fold(text));
            }),
        );
    });

    test('draws valid keys that change the text', () => {
        fc.assert(
            fc.property(seeds, (seed) => {
                const key = randomKey(cipher, seededRandom(seed), 'Cats');
                expect(readKey(cipher, key)).toEqual({ key });
                expect(encrypt(cipher, key, 'Cats')).not.toBe('Cats');
            }),
        );
    });

    test('answers a missing key with a message', () => {
        expect(applyCipher({ cipher, mode: 'encrypt', text: 'abc' })).toEqual({
            output: '',
            error: expect.any(String),
        });
    });
});

test('Enigma maps no letter to itself', () => {
    fc.assert(
        fc.property(seeds, fc.stringMatching(/^[A-Z]$/), (seed, letter) => {
            expect(
                encrypt('enigma', randomKey('enigma', seededRandom(seed)), letter.repeat(700)),
            ).not.toContain(letter);
        }),
    );
});

test.each([
    ['caesar', { shift: '' }, 'Shift must be a whole number from 0 to 25'],
    ['caesar', { shift: 26 }, 'Shift must be a whole number from 0 to 25'],
    ['railFence', { rails: '1', offset: 0 }, 'Rails must be a whole number from 2 to 50'],
    ['railFence', { rails: 3, offset: 4 }, 'Offset must be a whole number from 0 to 3'],
    ['scytale', { diameter: '2.5' }, 'Diameter must be a whole number from 2 to 50'],
    ['vigenere', { keyword: 'KEY1' }, 'Keyword must be letters only'],
    ['vigenere', { keyword: 'K'.repeat(101) }, 'Keyword can have at most 100 letters'],
    ['substitution', { alphabet: 'ABC' }, 'Key needs each letter once'],
    ['enigma', enigma({ plugs: 'AB CA' }), 'Letter already plugged'],
    ['enigma', enigma({ plugs: 'AA' }), 'Letter already plugged'],
    ['enigma', enigma({ plugs: 'AB C' }), 'Plug C needs a second letter'],
    ['enigma', enigma({ plugs: 'ABCDEFGHIJKLMNOPQRSTUV' }), 'The plugboard takes at most 10 pairs'],
    ['enigma', enigma({ rotors: ['I', 'I', 'II'] }), 'Choose three different rotors from I–V'],
])('%s refuses %j', (cipher, key, error) => {
    expect(applyCipher({ cipher, mode: 'encrypt', key, text: 'abc' })).toEqual({ output: '', error });
});

test.each(['ab cd', 'AB,CD', 'A-B C-D', 'ABCD', ' AB-CD '])('plugs may be typed %j', (plugs) => {
    expect(readKey('enigma', enigma({ plugs })).key.plugs).toEqual(['AB', 'CD']);
});

test('a rotor in use changes places', () => {
    expect(placeRotor(['I', 'II', 'III'], 0, 'III')).toEqual(['III', 'II', 'I']);
});

test('fewer rails pull the offset into range, and half-typed rails leave it', () => {
    expect(editKey('railFence', { rails: 9, offset: 12 }, { rails: '3' })).toEqual({ rails: '3', offset: 3 });
    expect(editKey('railFence', { rails: 9, offset: 12 }, { rails: '1' })).toEqual({
        rails: '1',
        offset: 12,
    });
});

describe('text', () => {
    const unshifted = (text, settings) => encrypt('caesar', { shift: 0 }, text, settings);

    test.each([
        ['Straße Æon Œuf Øre Łódź Þor Đà ðı', 'Strasse AEon OEuf Ore Lodz THor Da di'],
        ['Cafe\u0301 ﬁn Ｗｉｄｅ 𝐁old ǽ', 'Cafe fin Wide Bold ae'],
        ['и\u0306 世界 👩‍🔬 ℹ️ ™ it’s', 'и\u0306 世界 👩‍🔬 ℹ️ ™ it’s'],
    ])('folds %j', (typed, folded) => expect(unshifted(typed)).toBe(folded));

    test.each([
        [{ outputCase: 'upper' }, 'ONE, TWO\nTHREE 4'],
        [{ nonLetters: 'remove' }, 'Onetwothree'],
        [{ groupFive: true }, 'One,tw othre e4'],
    ])('formats with %j', (settings, expected) =>
        expect(unshifted('One, two\nthree 4', settings)).toBe(expected),
    );

    test('tells other scripts from accents and emoji', () => {
        expect(['Привет', 'Café ß 😀 ’'].map(hasOtherScript)).toEqual([true, false]);
    });

    test('takes 20,000 characters, an emoji being one, and refuses more', () => {
        expect(unshifted('😀'.repeat(20000))).toHaveLength(40000);
        expect(unshifted('a'.repeat(20001))).toBe('');
    });
});
