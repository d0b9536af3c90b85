import * as fc from 'fast-check';

import { applyCipher, CIPHERS } from '../../core/ciphers';
import { withOffsetInRange } from '../../core/ciphers/rail_fence';
import { alphabetFromKeyword, reassign } from '../../core/ciphers/substitution';
import { fold, hasOtherScript } from '../../core/text/fold';
import { decrypt, encrypt, seededRandom } from '../support/samples';

const enigma = (changes) => ({ ...CIPHERS.enigma.defaultKey, ...changes });
const seeds = fc.integer({ min: 1, max: 2 ** 30 });
const texts = fc.oneof(fc.string({ size: 'medium' }), fc.string({ unit: 'grapheme', size: 'medium' }));

test.each([
    ['caesar', { shift: 3 }, 'Hello, World', 'Khoor, Zruog'],
    ['vigenere', { keyword: 'LEMON' }, 'ATTACKATDAWN', 'LXFOPVEFRNHR'],
    ['vigenere', { keyword: ' lémon\u200b' }, 'at tack', 'lx fopv'],
    ['substitution', { alphabet: alphabetFromKeyword('Zebras') }, 'flee at once', 'siaa zq lkba'],
    ['railFence', { rails: 3, offset: 0 }, 'WEAREDISCOVERED', 'WECRERDSOEEAIVD'],
    ['railFence', { rails: '3', offset: '1' }, 'ABCDEFG', 'DACEGBF'],
    ['railFence', { rails: 4, offset: 3 }, 'ABCD', 'ABCD'],
    ['scytale', { diameter: 3 }, 'Ab, cdE fg', 'Ad, gbE cf'],
    ['railFence', { rails: 3, offset: 0, moves: 'all' }, 'We are 2 😀!\n', 'Wr eae2😀  !\n'],
    ['scytale', { diameter: 2, moves: 'all' }, '\ufeffab c\r\nd ', '\ufeffa db\r\nc '],
    ['scytale', { diameter: 2, moves: 'letters' }, 'ab cd', 'ac bd'],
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

    test('answers a missing key with a message', () => {
        expect(applyCipher({ cipher, mode: 'encrypt', text: 'abc' })).toEqual({
            output: '',
            error: expect.any(String),
        });
    });
});

describe.each(['railFence', 'scytale'])('%s moving every character', (cipher) => {
    const keyFrom = (seed) => ({ ...CIPHERS[cipher].randomKey(seededRandom(seed), 12), moves: 'all' });
    const awkward = fc.string({ unit: fc.constantFrom(...'aZ \r\n\u0306иß😀\u200d', '\ud83d', '\ude00') });

    test('round-trips any text', () => {
        fc.assert(
            fc.property(seeds, fc.oneof(texts, awkward), (seed, text) => {
                expect(decrypt(cipher, keyFrom(seed), encrypt(cipher, keyFrom(seed), text))).toBe(fold(text));
            }),
        );
    });

    test('takes the case setting, but neither Remove nor blocks', () => {
        const settings = { outputCase: 'upper', nonLetters: 'remove', groupFive: true };
        expect(encrypt(cipher, keyFrom(1), 'Meet at 10, by the gate', settings)).toBe(
            encrypt(cipher, keyFrom(1), 'MEET AT 10, BY THE GATE'),
        );
    });
});

test('a letter that folds to two counts once in a ciphertext whose characters all moved', () => {
    expect(decrypt('scytale', { diameter: 2, moves: 'all' }, 'Srßtae')).toBe('Strasse');
});

test.each([
    ['caesar', { shift: '' }, 'Shift must be a whole number from 0 to 25'],
    ['caesar', { shift: 26 }, 'Shift must be a whole number from 0 to 25'],
    ['railFence', { rails: '1', offset: 0 }, 'Rails must be a whole number from 2 to 50'],
    ['railFence', { rails: 3, offset: 4 }, 'Offset must be a whole number from 0 to 3'],
    ['scytale', { diameter: '2.5' }, 'Diameter must be a whole number from 2 to 50'],
    ['scytale', { diameter: 2, moves: 'words' }, 'Move letters or all characters'],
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

test('the offset can be pulled into the range of whole rails', () => {
    expect(withOffsetInRange({ rails: '3', offset: 12 })).toEqual({ rails: '3', offset: 3 });
    expect(withOffsetInRange({ rails: '1', offset: 12 })).toEqual({ rails: '1', offset: 12 });
});

test('a new meaning for a letter is a swap', () => {
    expect(reassign('QWERTYUIOPASDFGHJKLZXCVBNM', 'E', 'A')).toBe('EWQRTYUIOPASDFGHJKLZXCVBNM');
});

test.each([
    ['railFence', { rails: 4, offset: 1, moves: 'all' }, '4 rails, offset 1, every character'],
    ['scytale', { diameter: 5 }, 'Diameter 5'],
    ['enigma', enigma(), 'I-II-III, reflector B, rings AAA, start AAA, no plugs'],
])('%s describes %j in a line', (cipher, key, line) => expect(CIPHERS[cipher].describeKey(key)).toBe(line));

describe('text', () => {
    const unshifted = (text, settings) => encrypt('caesar', { shift: 0 }, text, settings);

    test.each([
        ['Straße Æon Œuf Øre Łódź Þor Đà ðı', 'Strasse AEon OEuf Ore Lodz THor Da di'],
        ['Cafe\u0301 ﬁn Ｗｉｄｅ 𝐁old ǽ', 'Cafe fin Wide Bold ae'],
        ['и\u0306 世界 👩‍🔬 ℹ️ ™ it’s', 'и\u0306 世界 👩‍🔬 ℹ️ ™ it’s'],
        ['Ⓝⓞⓞⓝ 🄰🅑🅲⒟ Ⓜ️ ʰᵉˡˡᵒ ᴬₐ ① ² ʼ 🇫🇷', 'Noon ABCd M hello Aa ① ² ʼ 🇫🇷'],
    ])('folds %j', (typed, folded) => expect(unshifted(typed)).toBe(folded));

    test.each([
        [{ outputCase: 'upper' }, 'ONE, TWO\nTHREE 4'],
        [{ nonLetters: 'remove' }, 'Onetwothree'],
        [{ groupFive: true }, 'One,tw othre e4'],
    ])('formats with %j', (settings, expected) =>
        expect(unshifted('One, two\nthree 4', settings)).toBe(expected),
    );

    test('tells other scripts from accents and emoji', () => {
        expect(['Привет', '🇭 🇮', 'Café ß 😀 ’ʼ 🇫🇷'].map(hasOtherScript)).toEqual([true, true, false]);
    });

    test('takes 20,000 characters, an emoji being one, and refuses more', () => {
        expect(unshifted('😀'.repeat(20000))).toHaveLength(40000);
        expect(unshifted('a'.repeat(20001))).toBe('');
    });
});
