import { toLetters } from '../text/alphabet';
import { capitalsOf } from '../text/message';
import { bestPeriod } from './best_period';

export const ENGLISH_IC = 0.066;
export const RANDOM_IC = 0.038;

const LONGEST_PERIOD = 20;

/** The index of coincidence of every `period`-th letter from `first` on; null under two letters. */
function columnIndex(letters, first, period) {
    const counts = new Int32Array(26);
    const length = letters.length;
    let matchingPairs = 0;
    for (let i = first; i < length; i += period) matchingPairs += counts[letters[i]]++;
    const size = Math.ceil((length - first) / period);
    return size < 2 ? null : (2 * matchingPairs) / (size * (size - 1));
}

function measurePeriod(letters, period) {
    const columns = Array.from({ length: period }, (_, first) => columnIndex(letters, first, period));
    const known = columns.filter((index) => index !== null);
    return { period, columns, mean: known.length > 0 ? known.reduce((a, b) => a + b) / known.length : null };
}

/** The overall index, the index of each column for periods 1 to 20, and the likeliest period. */
export function coincidence(text) {
    const letters = toLetters(capitalsOf(text));
    const periods = Array.from({ length: LONGEST_PERIOD }, (_, i) => measurePeriod(letters, i + 1));
    return { overall: periods[0].mean, periods, best: bestPeriod(letters, LONGEST_PERIOD) };
}
