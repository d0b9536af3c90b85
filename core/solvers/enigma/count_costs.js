// How well letter counts fit English that has passed some unknown plugs. The index of coincidence would ignore that
// most letters have no plug, and English frequencies alone would fail whenever E has one. This weighs both.
import { costOf, LETTER_COSTS, probabilityOf } from '../../english/costs';
import { PARTS } from './trigrams';

// The chance that a letter with no known plug has none, as with five or six plugs in all.
const UNPLUGGED = 0.58;
// A row has room for every count that a byte can hold.
const ROW = 256;

/** What it costs, against chance, that a letter comes out so many times among `size`: a row for each letter. */
export function countCostsOf({ loose }, size) {
    const clarity = 1 - ((1 - UNPLUGGED) * loose.length) / 26;
    const rates = LETTER_COSTS.map((cost) => clarity * 26 * probabilityOf(cost) + 1 - clarity);
    const costs = new Int16Array(26 * ROW);
    for (let count = 0; count <= Math.min(size, ROW - 1); count++) {
        // Poisson's odds for the count at each letter's rate, against the rate of 1 that noise has.
        const odds = rates.map((rate) => rate ** count * Math.exp((size / 26) * (1 - rate)));
        const swapped = loose.reduce((sum, letter) => sum + odds[letter] / loose.length, 0);
        for (let letter = 0; letter < 26; letter++) {
            const own = loose.includes(letter) ? UNPLUGGED : 1;
            const cost = costOf(own * odds[letter] + (1 - own) * swapped);
            costs[letter * ROW + count] = PARTS * cost;
        }
    }
    return costs;
}

/** The cost of the 26 counts that begin at `from`. */
export function costOfCounts(costs, counts, from) {
    let cost = 0;
    for (let i = from, end = from + 26, row = 0; i < end; i++, row += ROW) cost += costs[row + counts[i]];
    return cost;
}
