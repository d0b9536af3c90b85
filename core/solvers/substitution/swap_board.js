import { BREAK, quadgramAt, SYMBOLS } from '../../fitness/quadgram_index';
import { countLetters } from '../../text/alphabet';

// A term packs a weight above a quadgram's place, and a cell packs a table index above its cost:
// on Hermes a shift is much cheaper than a second array read.
// The place takes 12 bits and the cost 8.

/** For each letter, the quadgrams that hold it, and by how much their index moves when its meaning goes up by 1. */
function weighLetters(symbols, quadgramCount) {
    const weights = Array.from({ length: SYMBOLS }, () => new Int16Array(quadgramCount));
    const places = weights.map(() => []);
    for (let place = 0; place < quadgramCount; place++) {
        for (let offset = 3, weight = 1; offset >= 0; offset--, weight *= SYMBOLS) {
            const symbol = symbols[place + offset];
            if (weights[symbol][place] === 0) places[symbol].push(place);
            weights[symbol][place] += weight;
        }
    }
    return { weights, places };
}

function termsOfSwap(a, b, { weights, places }) {
    const terms = [];
    for (const place of places[a]) terms.push(((weights[a][place] - weights[b][place]) << 12) | place);
    for (const place of places[b])
        if (weights[a][place] === 0) terms.push((-weights[b][place] << 12) | place);
    return new Int32Array(terms);
}

/**
 * A key on a text of up to 4,096 symbols, set up so that trying a swap re-scores only the quadgrams that it touches.
 * `key` maps cipher letters to plain ones. `swaps` lists every swap of `freeLetters` that changes the text.
 */
export function* createSwapBoard(symbols, table, freeLetters) {
    const key = new Uint8Array(SYMBOLS).fill(BREAK);
    const cells = new Int32Array(Math.max(0, symbols.length - 3));
    const counts = countLetters(symbols);
    const letterWeights = weighLetters(symbols, cells.length);
    const swaps = [];
    for (const [rank, a] of freeLetters.entries()) {
        for (const b of freeLetters.slice(rank + 1))
            if (counts[a] + counts[b] > 0) swaps.push({ a, b, terms: termsOfSwap(a, b, letterWeights) });
        yield;
    }

    function setKey(newKey) {
        key.set(newKey);
        const plain = symbols.map((symbol) => key[symbol]);
        for (let place = 0; place < cells.length; place++) {
            const index = quadgramAt(plain, place);
            cells[place] = (index << 8) | table[index];
        }
    }

    /** By how much the swap would raise the quadgram cost. */
    function riseOf({ a, b, terms }) {
        const step = key[b] - key[a];
        const board = cells;
        const costs = table;
        let rise = 0;
        for (let i = terms.length - 1; i >= 0; i--) {
            const term = terms[i];
            const cell = board[term & 4095];
            rise += costs[(cell >> 8) + step * (term >> 12)] - (cell & 255);
        }
        return rise;
    }

    function makeSwap({ a, b, terms }) {
        const step = key[b] - key[a];
        for (let i = terms.length - 1; i >= 0; i--) {
            const place = terms[i] & 4095;
            const index = (cells[place] >> 8) + step * (terms[i] >> 12);
            cells[place] = (index << 8) | table[index];
        }
        key[a] += step;
        key[b] -= step;
    }

    return { key, counts, swaps, setKey, riseOf, makeSwap };
}
