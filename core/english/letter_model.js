// The cost of a symbol after the three before it, from quadgram probabilities. Searches steer by it.
import { createReader } from '../fitness/packing';
import { QUADGRAM_SLOTS, SYMBOLS } from '../fitness/quadgram_index';
import { FLOOR, SCALE } from '../fitness/scorer';
import { costOf, probabilityOf } from './costs';

// The weight that a context lends to the shorter one: that of a few dozen quadgrams in the corpora.
const LENT = 1e-6;
const ROWS_PER_STEP = 100;

/** The tables for 0 to 3 symbols of context, each indexed by the context and then the symbol, in base 27. */
function* condition(shares) {
    const rows = shares.length / SYMBOLS;
    const rowShares = new Float32Array(rows);
    for (let row = 0, i = 0; row < rows; row++) {
        let sum = 0;
        for (const end = i + SYMBOLS; i < end; i++) sum += shares[i];
        rowShares[row] = sum;
        if (row % ROWS_PER_STEP === 0) yield;
    }

    const tables = rows > 1 ? yield* condition(rowShares) : [];
    const shorter = tables[tables.length - 1] ?? new Uint8Array(SYMBOLS).fill(costOf(1 / SYMBOLS));
    const lentShares = Float32Array.from({ length: 256 }, (_, cost) => LENT * probabilityOf(cost));
    const table = new Uint8Array(shares.length);
    for (let row = 0, i = 0; row < rows; row++) {
        const total = rowShares[row] + LENT;
        const unseenCost = costOf(LENT / total) + 0.5;
        for (let j = i % shorter.length, end = i + SYMBOLS; i < end; i++, j++) {
            const share = shares[i];
            table[i] =
                share === 0
                    ? unseenCost + shorter[j]
                    : costOf((share + lentShares[shorter[j]]) / total) + 0.5;
        }
        if (row % ROWS_PER_STEP === 0) yield;
    }
    return [...tables, table];
}

/** For text without word breaks, from the scorer's own lookup. */
export function* unspacedLetterModel(lookup) {
    const shares = new Float32Array(QUADGRAM_SLOTS);
    for (let i = 0; i < QUADGRAM_SLOTS;) {
        for (const end = i + SYMBOLS ** 3 / 3; i < end; i++)
            if (lookup[i] > FLOOR * SCALE) shares[i] = 10 ** (lookup[i] / SCALE);
        yield;
    }
    return yield* condition(shares);
}

/** For text with word breaks, from the packed quadgrams that include them. */
export function* spacedLetterModel(packed) {
    const shares = new Float32Array(QUADGRAM_SLOTS);
    const { digit, number, isDone } = createReader(packed);
    for (let index = 0, entry = 0; !isDone(); entry++) {
        index += number();
        shares[index] = probabilityOf(digit());
        if (entry % 1000 === 0) yield;
    }
    return yield* condition(shares);
}
