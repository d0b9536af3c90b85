import { createReader } from '../fitness/packing';
import { TRIGRAM_SLOTS } from '../fitness/quadgram_index';
import { createPairTable } from './pair_table';

/** The id that stands for any word outside the vocabulary, and for the start of the text. */
export const UNKNOWN = 0;

/** Ids fit 16 bits. */
export const MOST_WORDS = 65535;

const SPACE = 32;
const CHARACTERS_PER_STEP = 3000;
const PAIRS_PER_STEP = 1000;

/** A trie whose nodes are the table's slots, from root 0. A node's value is the word that ends there. */
function* buildTrie(vocabulary) {
    const trie = createPairTable(19, 5);
    let node = 0;
    let id = 1;
    for (let i = 0; i <= vocabulary.length; i++) {
        const code = i < vocabulary.length ? vocabulary.charCodeAt(i) : SPACE;
        if (code === SPACE) {
            trie.values[node] = id++;
            node = 0;
        } else node = trie.slotOf(node, code - 65, true);
        if (i % CHARACTERS_PER_STEP === 0) yield;
    }
    return trie;
}

function* unpackPairs(packed) {
    const { slotOf, values } = createPairTable(20, 16);
    const wordCosts = new Uint8Array(MOST_WORDS);
    const unlistedCosts = new Uint8Array(MOST_WORDS);
    const { digit, number, isDone } = createReader(packed);
    let work = 0;
    for (let id = 0; !isDone(); id++) {
        wordCosts[id] = digit();
        unlistedCosts[id] = digit();
        if (++work % PAIRS_PER_STEP === 0) yield;
        for (let left = number(), next = 0; left > 0; left--) {
            next += number();
            values[slotOf(id, next, true)] = digit();
            if (++work % PAIRS_PER_STEP === 0) yield;
        }
    }
    return (previous, word) => {
        const slot = slotOf(previous, word, false);
        return slot === 0 ? unlistedCosts[previous] + wordCosts[word] : values[slot];
    };
}

/**
 * Unpacks what `scripts/reference_data/word_tables.js` wrote. `costAfter(previous, word)` is the cost of a word
 * after another, and `spellingCosts` is that of a symbol after the two before it in an unknown word.
 */
export function* unpackWordModel({ vocabulary, pairs, spelling }) {
    const trie = yield* buildTrie(vocabulary);
    const costAfter = yield* unpackPairs(pairs);
    yield;
    const spellingCosts = new Uint8Array(TRIGRAM_SLOTS).map(createReader(spelling).digit);
    return { trie, costAfter, spellingCosts };
}
