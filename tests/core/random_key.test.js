import * as fc from 'fast-check';

import { CIPHERS, readKey } from '../../core/ciphers';
import { randomKey } from '../../core/ciphers/random_key';
import { capitalsOf } from '../../core/text/message';
import { encrypt, seededRandom } from '../support/samples';

const SENTENCE = capitalsOf('The quick brown fox jumps over the lazy dog at dawn');

const forAnySeed = (check) =>
    fc.assert(fc.property(fc.integer({ min: 1, max: 2 ** 30 }), (seed) => check(seededRandom(seed))));

const stretchesOf = (text, length) =>
    Array.from({ length: text.length - length + 1 }, (_, i) => text.slice(i, i + length));

describe.each(Object.keys(CIPHERS))('a random %s key', (cipher) => {
    test('is valid, and changes even a short text', () =>
        forAnySeed((random) => {
            const key = randomKey(cipher, random, { text: 'Cats' });
            expect(readKey(cipher, key)).toEqual({ key });
            expect(encrypt(cipher, key, 'Cats')).not.toBe('Cats');
        }));

    test.each(['', SENTENCE])('is never the key in use, for "%s"', (text) =>
        forAnySeed((random) => {
            const keyInUse = randomKey(cipher, random, { text });
            expect(randomKey(cipher, random, { text, keyInUse })).not.toEqual(keyInUse);
        }),
    );

    test('leaves no five letters of a sentence readable, in either direction', () =>
        forAnySeed((random) => {
            const output = encrypt(cipher, randomKey(cipher, random, { text: SENTENCE }), SENTENCE);
            const bothWays = `${output} ${[...output].reverse().join('')}`;
            expect(stretchesOf(SENTENCE, 5).filter((stretch) => bothWays.includes(stretch))).toEqual([]);
        }));
});

test('a key in use counts as typed, and whatever it moves', () =>
    forAnySeed((random) => {
        const keyInUse = { diameter: '2', moves: 'all' };
        expect(randomKey('scytale', random, { text: 'ABCDEF', keyInUse })).not.toEqual({ diameter: 2 });
    }));

test('a key that moves every character scrambles a text without letters', () =>
    forAnySeed((random) => {
        const keyInUse = { diameter: 50, moves: 'all' };
        const key = { ...keyInUse, ...randomKey('scytale', random, { text: '123456', keyInUse }) };
        expect(encrypt('scytale', key, '123456')).toBe('135246');
    }));
