// A plan is a key `length` worth trying, with the shifts that known words have `fixed` in it, and its `cost`: how
// English the letters of each column are under their shifts.
import { shiftCosts } from '../../analysis/period_evidence';
import { topItems } from '../../analysis/top_items';
import { MAX_KEYWORD_LENGTH } from '../../ciphers/vigenere';
import { costOf, costOfAny, RANDOM_LETTER_COST } from '../../english/costs';
import { placeCost } from '../known_words';

/** In `fixed`, a column that may take any shift. */
export const OPEN = -1;

const FEWEST_ROWS = 2.5;
const MOST_PLANS = 100;
const PLACES_PER_STEP = 200;

/** Short keys are the commoner ones. */
export const lengthCost = (length) => costOf(1 / (4 * (length + 2)));

const byCost = (a, b) => a.cost - b.cost;

/** The shifts that put the crib at `place`, or null if it would need two for one column. */
function fixedBy(crib, place, letters, length) {
    const fixed = new Int8Array(length).fill(OPEN);
    for (let i = 0; i < crib.length; i++) {
        const [column, shift] = [(place + i) % length, (letters[place + i] + 26 - crib[i]) % 26];
        if (fixed[column] !== OPEN && fixed[column] !== shift) return null;
        fixed[column] = shift;
    }
    return fixed;
}

function* plansOfLength(letters, length, crib) {
    const columns = Array.from({ length }, (_, first) => shiftCosts(letters, first, length));
    const openCosts = columns.map((costs) => costOfAny(costs));
    const cost = openCosts.reduce((sum, each) => sum + each + RANDOM_LETTER_COST, lengthCost(length));
    if (crib.length === 0) return [{ length, cost, columns, fixed: new Int8Array(length).fill(OPEN) }];

    const places = [];
    for (let place = 0; place + crib.length <= letters.length; place++) {
        let rise = placeCost(place, letters.length);
        for (let i = 0; i < Math.min(crib.length, length); i++) {
            const column = (place + i) % length;
            rise += columns[column][(letters[place + i] + 26 - crib[i]) % 26] - openCosts[column];
        }
        if (crib.length <= length || fixedBy(crib, place, letters, length))
            places.push({ place, cost: cost + rise });
        if (place % PLACES_PER_STEP === 0) yield;
    }
    return topItems(places, byCost).map((placed) => ({
        length,
        cost: placed.cost,
        columns,
        fixed: fixedBy(crib, placed.place, letters, length),
    }));
}

/** A plan's shifts by the letters of each column alone. */
export const likeliestOf = ({ columns, fixed }) =>
    Uint8Array.from(columns, (costs, i) =>
        fixed[i] === OPEN ? costs.indexOf(Math.min(...costs)) : fixed[i],
    );

/** The plans for a text, likeliest first. Each letter of the crib pays for a column. */
export function* plansFor(letters, crib) {
    const longest = Math.max(1, crib.length + (letters.length - crib.length) / FEWEST_ROWS);
    const plans = [];
    for (let length = 1; length <= Math.min(MAX_KEYWORD_LENGTH, longest); length++) {
        plans.push(...(yield* plansOfLength(letters, length, crib)));
        yield;
    }
    return topItems(plans, byCost, MOST_PLANS);
}
