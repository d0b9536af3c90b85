import { toLetters } from '../text/alphabet';
import { capitalsOf } from '../text/message';

export const ENGLISH_IC = 0.066;
export const RANDOM_IC = 0.038;

const LONGEST_PERIOD = 20;
const ENGLISH_LIKE_IC = 0.06;
const NEARLY_ENGLISH_IC = 0.056;
const FEWEST_LETTERS_PER_COLUMN = 5;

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

/** Multiples of the key's length score as high as it does, so the smallest English-like period wins. */
function bestOf(periods, letterCount) {
    const trusted = periods.filter(({ period }) => letterCount >= FEWEST_LETTERS_PER_COLUMN * period);
    if (trusted.length === 0) return { period: 1, isCertain: false };
    const englishLike = trusted.find(({ mean }) => mean >= ENGLISH_LIKE_IC);
    const leader = englishLike ?? trusted.reduce((a, b) => (b.mean > a.mean ? b : a));

    // Some English falls just short of the mark, and then a multiple of its period can pass by luck alone.
    const luck = (3 * Math.sqrt(2 * ENGLISH_IC * leader.period)) / letterCount;
    const isAsGood = ({ period, mean }) =>
        leader.period % period === 0 && mean >= Math.max(NEARLY_ENGLISH_IC, leader.mean - luck);
    return { period: (trusted.find(isAsGood) ?? leader).period, isCertain: Boolean(englishLike) };
}

/** The overall index, the index of each column for periods 1 to 20, and the likeliest period. */
export function coincidence(text) {
    const letters = toLetters(capitalsOf(text));
    const periods = Array.from({ length: LONGEST_PERIOD }, (_, i) => measurePeriod(letters, i + 1));
    return { overall: periods[0].mean, periods, best: bestOf(periods, letters.length) };
}
