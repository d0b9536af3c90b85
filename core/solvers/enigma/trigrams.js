// The letter model that steers the Enigma searches: the one for any language, in whole numbers and against chance.
import { costOf, LETTER_COSTS, probabilityOf, RANDOM_LETTER_COST } from '../../english/costs';
import { X } from '../../english/x_spacing';
import { SYMBOLS } from '../../fitness/quadgram_index';

// While most plugs are wrong, few right letters stand side by side. So the rough table counts single letters again,
// as if this share of them were right. That about halves the work of finding ten plugs from 50 letters.
const CLARITY = 0.75;
const LEAN = 1;

/** The context in which a text begins: as after a space. */
export const OPENING_ONE = X * 26;
export const OPENING_TWO = (X * 26 + X) * 26;

/** Costs are in these parts of a unit, so that they stay whole. */
export const PARTS = 4;
/** Nothing that trails the best of its kind by this much is followed up. */
export const WORST_LAG = 150 * PARTS;

const built = new WeakMap();

/** What a letter costs after two others, less what it costs by chance. So a language sums to less than 0. */
function* costsOf(loose, lean) {
    const leans = LETTER_COSTS.map((cost) => lean * costOf(CLARITY * 26 * probabilityOf(cost) + 1 - CLARITY));
    const costs = new Int16Array(26 ** 3);
    for (let a = 0, i = 0; a < 26; a++) {
        for (let b = 0; b < 26; b++)
            for (let c = 0, row = (a * SYMBOLS + b) * SYMBOLS; c < 26; c++)
                costs[i++] = Math.round(PARTS * (loose[row + c] - RANDOM_LETTER_COST + leans[c]));
        yield;
    }
    return costs;
}

/** The `rough` and the `fine` table of costs, each indexed by three letters in base 26. */
export function* trigramsOf({ loose }) {
    if (!built.has(loose))
        built.set(loose, { rough: yield* costsOf(loose, LEAN), fine: yield* costsOf(loose, 0) });
    return built.get(loose);
}

/** The cost of a text's first `length` letters by a table. It is read as if it followed a space. */
export function trigramCost(costs, plain, length) {
    let cost = 0;
    let two = OPENING_TWO;
    let one = OPENING_ONE;
    for (let i = 0; i < length; i++) {
        const letter = plain[i];
        cost += costs[two + letter];
        two = (one + letter) * 26;
        one = letter * 26;
    }
    return cost;
}
