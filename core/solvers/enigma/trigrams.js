// The letter model that steers the Enigma searches. Under a key that is only partly right, some letters are English
// and the rest noise, so the model is English blurred by noise. That also lets other languages through.
import { costOf, LETTER_COSTS, probabilityOf } from '../../english/costs';
import { BREAK } from '../../fitness/quadgram_index';

const TRIGRAMS = 26 ** 3;
const X = 23;
// Operators typed X for a space.
const X_SPACED_SHARE = 0.1;

// `clarity` is the share of letters that are not noise. `lean` counts single letters again: while most plugs are
// wrong, few right letters stand side by side. It about halved the work of finding ten plugs from 50 letters.
const ROUGH = { clarity: 0.75, lean: 1 };
const FINE = { clarity: 0.92, lean: 0 };

/** The context in which a text begins: as after a word that ends in E, and an X. */
export const OPENING_ONE = X * 26;
export const OPENING_TWO = (4 * 26 + X) * 26;

/** Costs are in these parts of a unit, so that they stay whole. */
export const PARTS = 4;
/** Nothing that trails the best of its kind by this much is followed up. */
export const WORST_LAG = 150 * PARTS;

/** The share of each trigram, in base 26, in English that is either run together or spaced with X. */
function* trigramShares({ unspaced, spaced }) {
    const chances = Float32Array.from({ length: 256 }, (_, cost) => probabilityOf(cost));
    const shareIn = ([first, second, third], a, b, c) =>
        chances[first[a]] * chances[second[a * 27 + b]] * chances[third[(a * 27 + b) * 27 + c]];
    const symbolOf = (letter) => (letter === X ? BREAK : letter);
    const shares = new Float32Array(TRIGRAMS);
    for (let a = 0, i = 0; a < 26; a++) {
        for (let b = 0; b < 26; b++)
            for (let c = 0; c < 26; c++)
                shares[i++] =
                    (1 - X_SPACED_SHARE) * shareIn(unspaced, a, b, c) +
                    X_SPACED_SHARE * shareIn(spaced, symbolOf(a), symbolOf(b), symbolOf(c));
        yield;
    }
    return shares;
}

/** Lets noise stand in for one letter of each trigram: the one whose digit is worth `stride`. */
function blur(shares, stride, clarity) {
    for (let block = 0; block < TRIGRAMS; block += 26 * stride)
        for (let first = block; first < block + stride; first++) {
            const end = first + 26 * stride;
            let sum = 0;
            for (let i = first; i < end; i += stride) sum += shares[i];
            for (let i = first; i < end; i += stride)
                shares[i] = clarity * shares[i] + ((1 - clarity) * sum) / 26;
        }
}

/** What a letter costs after two others, less what it costs by chance. So English sums to less than 0. */
function* costsOf(english, { clarity, lean }) {
    const shares = english.slice();
    for (const stride of [1, 26, 676]) {
        blur(shares, stride, clarity);
        yield;
    }
    const leans = LETTER_COSTS.map((cost) => lean * costOf(clarity * 26 * probabilityOf(cost) + 1 - clarity));
    const costs = new Int16Array(TRIGRAMS);
    for (let row = 0; row < TRIGRAMS; row += 26) {
        let sum = 0;
        for (let c = 0; c < 26; c++) sum += shares[row + c];
        for (let c = 0; c < 26; c++)
            costs[row + c] = Math.round(PARTS * (costOf((26 * shares[row + c]) / sum) + leans[c]));
        if (row % 676 === 0) yield;
    }
    return costs;
}

const built = new WeakMap();

/** The `rough` and the `fine` table of costs, each indexed by three letters in base 26. */
export function* trigramsOf({ unspaced, spaced }) {
    if (!built.has(unspaced)) {
        const english = yield* trigramShares({ unspaced, spaced });
        built.set(unspaced, { rough: yield* costsOf(english, ROUGH), fine: yield* costsOf(english, FINE) });
    }
    return built.get(unspaced);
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
