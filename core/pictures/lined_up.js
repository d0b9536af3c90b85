// The ciphers that leave each letter in its place, and change it.
import { CIPHERS } from '../ciphers';
import { ALPHABET, toCapitals, toLetters } from '../text/alphabet';
import { caption, strip } from './scene';

/** The text over its result, with any `between` row. */
function lineUp({ cipher, mode, key, items, place, columns }, between) {
    const result = CIPHERS[cipher].run(toLetters(items.slice(0, place + columns).join('')), key, mode);
    const rows = [
        { name: 'Input', side: 'input', textAt: (i) => items[i] },
        between,
        { name: 'Output', side: 'output', textAt: (i) => ALPHABET[result[i]] },
    ].filter(Boolean);
    return {
        cells: rows.flatMap((row, y) =>
            strip({ ...row, y: 1.1 * y, chosen: place, count: items.length, columns }),
        ),
        from: items[place],
        to: ALPHABET[result[place]],
    };
}

function alphabets(view, explain) {
    const { cipher, mode, key, items, columns } = view;
    const { cells, from, to } = items.length > 0 ? lineUp(view) : { cells: [] };
    const top = items.length > 0 ? 2.5 : 0;
    const chosen = mode === 'encrypt' ? from : to;
    const cipherAlphabet = toCapitals(CIPHERS[cipher].run(toLetters(ALPHABET), key, 'encrypt'));
    const perBand = columns >= 26 ? 26 : 13;
    const pairs = [...ALPHABET].flatMap((plain, i) => {
        const x = ((i % perBand) + 0.5) * (columns / perBand) - 0.5;
        const y = top + 1 + 2.4 * Math.floor(i / perBand);
        return [
            { x, y, text: plain, kind: plain === chosen ? 'chosen' : 'faint' },
            { x, y: y + 1, text: cipherAlphabet[i], kind: plain === chosen ? 'chosen' : 'key' },
        ];
    });
    return {
        rows: pairs[pairs.length - 1].y + 1,
        cells: [...cells, caption(top, 'Plain alphabet over cipher alphabet'), ...pairs],
        sentence: from ? explain(from, to) : `Plain A to Z become ${[...cipherAlphabet].join(' ')}.`,
    };
}

const moveOf = (mode, steps) =>
    `${steps} ${steps === 1 ? 'place' : 'places'} ${mode === 'encrypt' ? 'on' : 'back'}`;

export const caesarScene = (view) =>
    alphabets(
        view,
        (from, to) => `${from} moves ${moveOf(view.mode, view.key.shift)} in the alphabet, to ${to}.`,
    );

export const substitutionScene = (view) =>
    alphabets(view, (from, to) =>
        view.mode === 'encrypt'
            ? `Plain ${from} stands over ${to}, so every ${from} becomes ${to}.`
            : `Cipher ${from} stands under ${to}, so every ${from} becomes ${to}.`,
    );

export function vigenereScene(view) {
    const { mode, key, items, place, columns } = view;
    if (items.length === 0) return null;
    // A shifts by 0, so a run of A's comes out as the repeated key itself.
    const stream = CIPHERS.vigenere.run(new Uint8Array(place + columns), key, 'encrypt');
    const { cells, from, to } = lineUp(view, { name: 'Key', textAt: (i) => ALPHABET[stream[i]] });
    const shift = stream[place];
    return {
        rows: 3.2,
        cells: cells.map((cell) => (cell.kind === 'item' && !cell.side ? { ...cell, kind: 'key' } : cell)),
        sentence: `Key letter ${ALPHABET[shift]} moves ${from} ${moveOf(mode, shift)}, to ${to}.`,
    };
}
