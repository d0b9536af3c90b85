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

/** Enters quadgrams, such as 'TION', that share one log10 probability. */
export function addToLookup(lookup, quadgrams, score) {
    const scaled = Math.round(score * SCALE);
    for (const quadgram of quadgrams) {
        let index = 0;
        for (let i = 0; i < 4; i++) index = index * 27 + quadgram.charCodeAt(i) - 65;
        lookup[index] = scaled;
    }
}

function sumScores(lookup, letters) {
    const count = letters.length;
    // The indexes of the last one, two and three letters. Keeping them spares a remainder, which is slow on Hermes.
    let one = letters[2];
    let two = letters[1] * 27 + one;
    let three = letters[0] * 27 * 27 + two;
    let sum = 0;
    for (let i = 3; i < count; i++) {
        const letter = letters[i];
        sum += lookup[three * 27 + letter];
        three = two * 27 + letter;
        two = one * 27 + letter;
        one = letter;
    }
    return sum;
}

/** A scorer on a filled lookup. Under four letters there is no quadgram, so no average and no label. */
export function scorerOn(lookup) {
    function scoreLetters(letters) {
        const count = Math.max(0, letters.length - 3);
        if (count === 0) return { total: 0, count, perQuadgram: null, label: null };
        const sum = sumScores(lookup, letters);
        const perQuadgram = sum / count / SCALE;
        const label = perQuadgram >= ENGLISH_THRESHOLD ? 'English-like' : 'random-like';
        return { total: sum / SCALE, count, perQuadgram, label };
    }
    return { lookup, scoreLetters, score: (text) => scoreLetters(toLetters(capitalsOf(text))) };
}

/** A scorer on any `{ TION: -2.31, … }` table, however small. */
export function createScorer(table) {
    const lookup = emptyLookup();
    for (const [quadgram, score] of Object.entries(table)) addToLookup(lookup, [quadgram], score);
    return scorerOn(lookup);
}
