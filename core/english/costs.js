// A cost is −10 log10 of a probability, so costs add up and the lowest is best. English costs about 6 a letter.
import LETTER_FREQUENCIES from '../../assets/english/letter_frequencies.json';
import { ALPHABET } from '../text/alphabet';

export const costOf = (probability) => -10 * Math.log10(probability);

export const probabilityOf = (cost) => Math.exp((-cost * Math.LN10) / 10);

export const RANDOM_LETTER_COST = costOf(1 / 26);

/** What each letter costs in English, whatever stands around it. */
export const LETTER_COSTS = Float64Array.from(ALPHABET, (letter) => costOf(LETTER_FREQUENCIES[letter] / 100));

export const LETTERS_BY_FREQUENCY = [...LETTER_COSTS.keys()].sort(
    (a, b) => LETTER_COSTS[a] - LETTER_COSTS[b] || a - b,
);

// What trails by more than this is under a millionth of the best.
const NEGLIGIBLE_LAG = 60;

/** The cost that any one of several things happens. */
export function costOfAny(costs) {
    let lowest = Infinity;
    for (let i = 0; i < costs.length; i++) if (costs[i] < lowest) lowest = costs[i];
    let sum = 0;
    for (let i = 0; i < costs.length; i++)
        if (costs[i] < lowest + NEGLIGIBLE_LAG) sum += probabilityOf(costs[i] - lowest);
    return lowest + costOf(sum);
}
