import { QUADGRAM_SLOTS, SYMBOLS } from '../../fitness/quadgram_index';

const UNSEEN_SURCHARGE = 24;
const HIGHEST_COST = 90;
const RARE_LETTER_REBATE = 0.36;
// More than any four letters cost, so that the rebate leaves every entry positive.
const REBATE_BASE = 128;

/**
 * Turns a letter model into quadgram costs that are easy to anneal on. No quadgram costs much more than its letters
 * would by chance, so there is a slope where the scorer has a flat floor. And part of the letters' own cost is
 * handed back, or short texts would all drift to strings of E, T and S.
 */
function* smooth([singles, pairs, triples, quadgrams]) {
    const table = new Uint8Array(QUADGRAM_SLOTS);
    for (let triple = 0, i = 0; triple < triples.length; triple++) {
        const pair = Math.floor(triple / SYMBOLS);
        const first = singles[Math.floor(pair / SYMBOLS)];
        const tripleCost = first + pairs[pair] + triples[triple];
        const tripleByChance = first + singles[pair % SYMBOLS] + singles[triple % SYMBOLS];
        for (let last = 0; last < SYMBOLS; last++, i++) {
            const byChance = tripleByChance + singles[last];
            let cost = tripleCost + quadgrams[i];
            if (cost > byChance + UNSEEN_SURCHARGE) cost = byChance + UNSEEN_SURCHARGE;
            if (cost > HIGHEST_COST) cost = HIGHEST_COST;
            table[i] = cost + RARE_LETTER_REBATE * (REBATE_BASE - byChance);
        }
        if (triple % 100 === 0) yield;
    }
    return table;
}

const smoothed = new WeakMap();

export function* searchTableOf(tables) {
    if (!smoothed.has(tables)) smoothed.set(tables, yield* smooth(tables));
    return smoothed.get(tables);
}
