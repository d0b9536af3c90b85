import * as fc from 'fast-check';

import { applyCipher, CIPHERS, MODES } from '../../core/ciphers';
import { itemsOf, sceneOf } from '../../core/pictures';
import { ENGLISH, seededRandom } from '../support/samples';

function viewOf(job, text, place = 0, columns = 13) {
    const items = itemsOf(text, { mode: job.mode, movesAll: job.key.moves === 'all' });
    return { ...job, items, place: place % items.length, columns };
}

describe.each(Object.keys(CIPHERS))('the %s picture', (cipher) => {
    const views = fc
        .record({
            seed: fc.integer({ min: 1, max: 2 ** 30 }),
            mode: fc.constantFrom(...MODES),
            moves: fc.constantFrom(...(CIPHERS[cipher].layoutOf ? ['letters', 'all'] : [undefined])),
            length: fc.integer({ min: 1, max: 3 * ENGLISH.length }),
            place: fc.nat(),
            columns: fc.integer({ min: 13, max: 30 }),
        })
        .map(({ seed, mode, moves, length, place, columns }) => {
            const job = {
                cipher,
                mode,
                key: { ...CIPHERS[cipher].randomKey(seededRandom(seed), 60), moves },
            };
            const text = ENGLISH.repeat(3).slice(0, length);
            return { view: viewOf(job, text, place, columns), output: applyCipher({ ...job, text }).output };
        });

    test('shows the letters of the input and the output, and the chosen one on both sides', () => {
        fc.assert(
            fc.property(views, ({ view, output }) => {
                const sides = { input: view.items, output: viewOf(view, output).items };
                const cells = sceneOf(view).cells.filter(({ side }) => side);
                expect(cells.map(({ text }) => text.replace('␣', ' '))).toEqual(
                    cells.map(({ side, place }) => sides[side][place]),
                );
                const chosen = cells.filter(({ kind }) => kind === 'chosen');
                expect(chosen.map(({ side }) => side).sort()).toEqual(['input', 'output']);
                if (CIPHERS[cipher].layoutOf) expect(chosen[0].text).toBe(chosen[1].text);
            }),
        );
    });

    test('stays within its grid, however long the text', () => {
        fc.assert(
            fc.property(views, ({ view }) => {
                const { cells, rows } = sceneOf(view);
                const isOutside = ({ x, y }) => x < 0 || x > view.columns - 0.99 || y < 0 || y > rows - 0.99;
                expect(cells.filter(isOutside)).toEqual([]);
                expect(cells.length).toBeLessThan(8 * view.columns);
            }),
        );
    });
});

const ENIGMA = { ...CIPHERS.enigma.defaultKey, positions: 'ADU' };

test.each([
    ['caesar', 'encrypt', { shift: 3 }, 0, 'H moves 3 places on in the alphabet, to K.'],
    ['vigenere', 'decrypt', { keyword: 'AB' }, 3, 'Key letter B moves L 1 place back, to K.'],
    ['railFence', 'encrypt', { rails: 3, offset: 1 }, 1, /^E is written on rail 3, .* number 5 of/],
    [
        'scytale',
        'decrypt',
        { diameter: 2 },
        1,
        /^L is number 4 of the input, .* row 1, column 2, .* number 2\.$/,
    ],
    [
        'enigma',
        'encrypt',
        ENIGMA,
        1,
        /^The right and middle rotors step, so the windows show AEW, and E .* as B\.$/,
    ],
    ['enigma', 'encrypt', ENIGMA, 2, /^All three rotors step, so the windows show BFX, and L .* as X\.$/],
])('%s in %s mode with %j says what happens at place %d', (cipher, mode, key, place, sentence) => {
    expect(sceneOf(viewOf({ cipher, mode, key }, 'Hello', place)).sentence).toMatch(sentence);
});

test('the fence begins with a mark for each step of the offset', () => {
    const view = viewOf({ cipher: 'railFence', mode: 'encrypt', key: { rails: 3, offset: 2 } }, 'Hello');
    const zigzag = sceneOf(view).cells.filter(({ kind, side }) => kind === 'faint' || side === 'input');
    expect(zigzag.map(({ text }) => text).join('')).toBe('○○HELLO');
    expect(zigzag.map(({ y }) => Math.round(y / zigzag[1].y))).toEqual([0, 1, 2, 1, 0, 1, 2]);
});
