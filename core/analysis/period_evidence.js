import { costOfAny, LETTER_COSTS, RANDOM_LETTER_COST } from '../english/costs';

// Entry 26 + letter − shift is the cost of the plain letter, which spares a remainder.
const WRAPPED_COSTS = Float64Array.from([...LETTER_COSTS, ...LETTER_COSTS]);

/** What a column's letters cost as English under each of the 26 shifts. */
export function shiftCosts(letters, first, period) {
    const counts = new Int32Array(26);
    for (let i = first; i < letters.length; i += period) counts[letters[i]]++;
    const costs = new Float64Array(26);
    for (let letter = 0; letter < 26; letter++) {
        const count = counts[letter];
        if (count === 0) continue;
        for (let shift = 0; shift < 26; shift++) costs[shift] += count * WRAPPED_COSTS[26 + letter - shift];
    }
    return costs;
}

/** What the letters cost if each column of the period is English under a shift of its own. */
export function periodCost(letters, period) {
    let cost = 0;
    for (let first = 0; first < period; first++)
        cost += costOfAny(shiftCosts(letters, first, period)) + RANDOM_LETTER_COST;
    return cost;
}
