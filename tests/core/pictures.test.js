import * as fc from 'fast-check';
import { groupBy, sortBy } from 'lodash';

import { applyCipher, CIPHERS, MODES } from '../../core/ciphers';
import { itemsOf, sceneOf } from '../../core/pictures';
import { ALPHABET } from '../../core/text/alphabet';
import { ALPHABET_KEY, ENGLISH, seededRandom } from '../support/samples';

function viewOf(job, text, place = 0, columns = 13) {
    const items = itemsOf(text, { ...job, movesAll: job.key.moves === 'all' });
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

    test('marks each end of a row past which the text goes on, and no other', () => {
        fc.assert(
            fc.property(views, ({ view }) => {
                const { cells } = sceneOf(view);
                const names = cells.filter(({ text }) => ['Input', 'Key', 'Output'].includes(text));
                expect(names).not.toEqual([]);
                for (const name of names) {
                    const row = sortBy(
                        cells.filter((cell) => cell.y === name.y && cell !== name),
                        'x',
                    );
                    const places = row.map(({ place }) => place).filter(Number.isInteger);
                    expect([row[0], row.at(-1)].map(({ text }) => text === '…')).toEqual([
                        places[0] > 0,
                        places.at(-1) < view.items.length - 1,
                    ]);
                }
            }),
        );
    });

    test('follows the text between its clear parts, and passes over its accents', () => {
        const clear = { before: 'Title: ', after: ' (Ann)', skipsAccents: true };
        const job = { cipher, mode: 'decrypt', key: CIPHERS[cipher].defaultKey, clear };
        const text = 'Title: CAFÉ OPEN (Ann)';
        const { cells } = sceneOf(viewOf(job, text));
        const shown = (side) =>
            sortBy(
                cells.filter((cell) => cell.side === side),
                'place',
            )
                .map((cell) => cell.text)
                .join('');
        expect(shown('input')).toBe('CAFOPEN');
        expect(
            applyCipher({ ...job, text })
                .output.slice(7)
                .replace(/[É ]/g, ''),
        ).toMatch(new RegExp(`^${shown('output')}`));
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

/** The texts of a scene's cells of some kinds, as one line for each row. */
function linesOf({ cells }, kinds) {
    const rows = groupBy(
        cells.filter(({ kind }) => kinds.includes(kind)),
        'y',
    );
    return sortBy(Object.values(rows), '0.y').map((row) =>
        sortBy(row, 'x')
            .map(({ text }) => text)
            .join(''),
    );
}

describe.each([
    ['caesar', { shift: 3 }, 'DEFGHIJKLMNOPQRSTUVWXYZABC', { encrypt: ['H', 'K'], decrypt: ['E', 'H'] }],
    ['substitution', ALPHABET_KEY, ALPHABET_KEY.alphabet, { encrypt: ['H', 'E'], decrypt: ['B', 'H'] }],
])('the %s alphabets', (cipher, key, cipherAlphabet, pairs) => {
    test.each(MODES)('stand plain over cipher in %s mode, with the chosen pair lit', (mode) => {
        const scene = sceneOf(viewOf({ cipher, mode, key }, 'Hello', 0, 26));
        expect(linesOf(scene, ['faint', 'key', 'chosen']).slice(-2)).toEqual([ALPHABET, cipherAlphabet]);
        expect(linesOf(scene, ['chosen']).slice(-2)).toEqual(pairs[mode]);
    });
});

test('the rotor windows are those under which the chosen letter is enciphered', () => {
    const job = { cipher: 'enigma', mode: 'encrypt', key: ENIGMA };
    const windows = [0, 1, 2, 3].flatMap((place) =>
        linesOf(sceneOf(viewOf(job, 'Hello', place)), ['window']),
    );
    expect(windows).toEqual(['ADV', 'AEW', 'BFX', 'BFY']);
});

test('a transposition numbers the lit item of its ciphertext as the sentence does', () => {
    const view = viewOf({ cipher: 'scytale', mode: 'encrypt', key: { diameter: 3 } }, ENGLISH, 1);
    const { cells, sentence } = sceneOf(view);
    const lit = cells.find(({ kind, side }) => kind === 'chosen' && side === 'output');
    expect(sentence).toContain('number 141 ');
    expect(cells.filter(({ x, y }) => x === lit.x && y > lit.y)).toMatchObject([{ text: '141' }]);
});

test.each([
    ['railFence', { rails: 3, offset: 0 }, 'ABCDEFGHI', 0, 0],
    ['railFence', { rails: 3, offset: 0 }, 'ABCDEFGHIJ', 0, 1],
    ['railFence', { rails: 3, offset: 0 }, ALPHABET, 9, 2],
    ['scytale', { diameter: 2 }, 'ABCDEFGHIJ', 0, 0],
    ['scytale', { diameter: 2 }, ALPHABET, 0, 2],
    ['scytale', { diameter: 20 }, ALPHABET, 9, 2],
])(
    '%s with %j on %s at place %d has %d marks where its plaintext goes on',
    (cipher, key, text, place, count) => {
        const { cells } = sceneOf(viewOf({ cipher, mode: 'encrypt', key }, text, place));
        const strip = cells.find(({ side }) => side === 'output');
        expect(cells.filter(({ text, y }) => text === '…' && y < strip.y)).toHaveLength(count);
    },
);

test.each(MODES)('a picture of every character leaves out the clear parts in %s mode', (mode) => {
    const clear = { before: 'Title: ', after: '!', skipsAccents: false };
    expect(itemsOf('Title: a 1!', { mode, movesAll: true, clear })).toEqual(['a', ' ', '1']);
});
