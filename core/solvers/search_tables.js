import LETTER_FREQUENCIES from '../../assets/english/letter_frequencies.json';
import { createReader } from '../fitness/packing';
import { QUADGRAM_SLOTS, SYMBOLS } from '../fitness/quadgram_index';
import { SCALE } from '../fitness/scorer';
import { ALPHABET } from '../text/alphabet';

const BREAK_PERCENT = 18;
const SYMBOL_COSTS = Float64Array.from(
    [...Array.from(ALPHABET, (letter) => LETTER_FREQUENCIES[letter]), BREAK_PERCENT],
    (percent) => -10 * Math.log10(percent / 100),
);

const UNSEEN_SURCHARGE = 24;
const HIGHEST_COST = 90;
const RARE_LETTER_REBATE = 0.33;
// More than any four letters cost, so that the rebate leaves every entry positive.
const REBATE_BASE = 125;

/**
 * Turns quadgram costs into a landscape that is easier to search. No quadgram costs much more than its letters
 * would by chance, so there is a slope where the scorer has a flat floor. And part of the letters' own cost is
 * handed back, or short texts would all drift to strings of E, T and S.
 */
function* smooth(values, costPerUnit) {
    const table = new Uint8Array(QUADGRAM_SLOTS);
    function smoothRow(start, prefixCost) {
        for (let last = 0; last < SYMBOLS; last++) {
            const byChance = prefixCost + SYMBOL_COSTS[last];
            let cost = values[start + last] * costPerUnit;
            if (cost > byChance + UNSEEN_SURCHARGE) cost = byChance + UNSEEN_SURCHARGE;
            if (cost > HIGHEST_COST) cost = HIGHEST_COST;
            table[start + last] = cost + RARE_LETTER_REBATE * (REBATE_BASE - byChance);
        }
    }
    let start = 0;
    for (const first of SYMBOL_COSTS) {
        for (const second of SYMBOL_COSTS) {
            for (let third = 0; third < SYMBOLS; third++, start += SYMBOLS) {
                smoothRow(start, first + second + SYMBOL_COSTS[third]);
            }
            yield;
        }
    }
    return table;
}

/** For text without word breaks, from the scorer's own lookup. */
export const unspacedSearchTable = (lookup) => smooth(lookup, -10 / SCALE);

/** For text with word breaks, from the packed quadgrams that include them. */
export function* spacedSearchTable(packed) {
    const costs = new Uint8Array(QUADGRAM_SLOTS).fill(HIGHEST_COST);
    const { digit, number, isDone } = createReader(packed);
    for (let index = 0, entry = 0; !isDone(); entry++) {
        index += number();
        costs[index] = digit();
        if (entry % 1000 === 0) yield;
    }
    return yield* smooth(costs, 1);
}
