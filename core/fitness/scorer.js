import { toLetters } from '../text/alphabet';
import { capitalsOf } from '../text/message';
import { QUADGRAM_SLOTS } from './quadgram_index';

/** The log10 probability given to a quadgram that the table has never seen. */
export const FLOOR = -11;

/** The lowest score per quadgram that is labelled English-like. docs/fitness.md has the calibration. */
export const ENGLISH_THRESHOLD = -5.3;

/** The lookup holds whole thousandths, so that sums are exact in any order. */
export const SCALE = 1000;

export const emptyLookup = () => new Int16Array(QUADGRAM_SLOTS).fill(FLOOR * SCALE);

/** Enters the given quadgrams of a `{ TION: -2.31, … }` table. */
export function addToLookup(lookup, table, quadgrams = Object.keys(table)) {
    for (const quadgram of quadgrams) {
        let index = 0;
        for (let i = 0; i < 4; i++) index = index * 27 + quadgram.charCodeAt(i) - 65;
        lookup[index] = Math.round(table[quadgram] * SCALE);
    }
    return lookup;
}

const AS_WRITTEN = Uint8Array.from({ length: 26 }, (_, letter) => letter);

function sumScores(lookup, letters, mapping) {
    const count = letters.length;
    // The indexes of the last one, two and three letters. Keeping them spares a remainder, which is slow on Hermes.
    let one = mapping[letters[2]];
    let two = mapping[letters[1]] * 27 + one;
    let three = mapping[letters[0]] * 27 * 27 + two;
    let sum = 0;
    for (let i = 3; i < count; i++) {
        const letter = mapping[letters[i]];
        sum += lookup[three * 27 + letter];
        three = two * 27 + letter;
        two = one * 27 + letter;
        one = letter;
    }
    return sum;
}

/** A scorer on a filled lookup. Under four letters there is no quadgram, so no average and no label. */
export function scorerOn(lookup) {
    /** Scores letters (0–25) as they read after `mapping`, which spares a solver a copy for each key. */
    function scoreLetters(letters, mapping = AS_WRITTEN) {
        const count = Math.max(0, letters.length - 3);
        if (count === 0) return { total: 0, count, perQuadgram: null, label: null };
        const sum = sumScores(lookup, letters, mapping);
        const perQuadgram = sum / count / SCALE;
        const label = perQuadgram >= ENGLISH_THRESHOLD ? 'English-like' : 'random-like';
        return { total: sum / SCALE, count, perQuadgram, label };
    }
    return { lookup, scoreLetters, score: (text) => scoreLetters(toLetters(capitalsOf(text))) };
}

/** A scorer on any table, however small. */
export const createScorer = (table) => scorerOn(addToLookup(emptyLookup(), table));
