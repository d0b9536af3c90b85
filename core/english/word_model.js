import { createReader } from '../fitness/packing';
import { TRIGRAM_SLOTS } from '../fitness/quadgram_index';
import { costOf, probabilityOf } from './costs';
import { createPairTable } from './pair_table';

/** The id that stands for any word outside the vocabulary. */
export const UNKNOWN = 0;

/** The last id, which stands for what comes before a sentence. Ids fit 16 bits. */
export const START = 65535;

const MOST_TRIE_NODES = 170000;
const SPACE = 32;
const WORK_PER_STEP = 1000;

function* unpackPairs(packed) {
    const { slotOf, costs } = createPairTable();
    const wordCosts = new Uint8Array(START + 1);
    const unlistedCosts = new Uint8Array(START + 1);
    const { digit, number, isDone } = createReader(packed);
    let work = 0;
    for (let id = 0; !isDone(); id++) {
        wordCosts[id] = digit();
        unlistedCosts[id] = digit();
        if (++work % WORK_PER_STEP === 0) yield;
        for (let left = number(), next = 0; left > 0; left--) {
            next += number();
            costs[slotOf(id, next, true)] = digit();
            if (++work % WORK_PER_STEP === 0) yield;
        }
    }
    function costAfter(previous, word) {
        const slot = slotOf(previous, word, false);
        return slot === 0 ? unlistedCosts[previous] + wordCosts[word] : costs[slot];
    }
    return { wordCosts, costAfter };
}

/** From root 0, a letter leads to `children[26 * node + letter]`. A node's prefix cost is that of all words below it. */
function* buildTrie(vocabulary, wordCosts) {
    const children = new Int32Array(26 * MOST_TRIE_NODES);
    yield;
    const wordAt = new Uint16Array(MOST_TRIE_NODES);
    const wordLengths = new Uint8Array(START + 1);
    const shares = new Float32Array(MOST_TRIE_NODES);
    let size = 1;
    for (let id = 1, i = 0; i < vocabulary.length; id++, i++) {
        const share = probabilityOf(wordCosts[id]);
        const start = i;
        let node = 0;
        for (let code; (code = vocabulary.charCodeAt(i)) > SPACE; i++) {
            node = children[26 * node + code - 65] ||= size++;
            shares[node] += share;
        }
        wordAt[node] = id;
        wordLengths[id] = i - start;
        if (id % 200 === 0) yield;
    }
    const prefixCosts = new Uint8Array(size);
    for (let node = 1; node < size; node++) {
        prefixCosts[node] = costOf(shares[node]);
        if (node % WORK_PER_STEP === 0) yield;
    }
    return { children, wordAt, wordLengths, prefixCosts };
}

/**
 * Unpacks what `scripts/reference_data/word_tables.js` wrote. `costAfter(previous, word)` is the cost of a word
 * after another, and `spellingCosts` is that of a symbol after the two before it in an unknown word.
 */
export function* unpackWordModel({ vocabulary, pairs, spelling }) {
    const { wordCosts, costAfter } = yield* unpackPairs(pairs);
    const trie = yield* buildTrie(vocabulary, wordCosts);
    const spellingCosts = new Uint8Array(TRIGRAM_SLOTS).map(createReader(spelling).digit);
    return { ...trie, vocabulary, costAfter, spellingCosts };
}
