// What a key's plaintext costs as a run of English words. Slower than quadgrams, and much harder to fool.
import { BREAK, SYMBOLS } from '../fitness/quadgram_index';
import { UNKNOWN } from './word_model';

const WORD_START = BREAK * SYMBOLS + BREAK;
const UNREACHED = 1e8;
// A split that is behind another, and dearer by more than this, is not worth extending.
const SLACK = 25;

/** For a text whose words end at `wordEnds`. Gives a function from a key to its cost. */
export function judgeSpaced({ letters, wordEnds }, { trie, costAfter, spellingCosts }) {
    const { slotOf, values: wordAt } = trie;

    function spellingCost(key, start, end) {
        let cost = 0;
        let context = WORD_START;
        for (let i = start; i < end; i++) {
            const letter = key[letters[i]];
            cost += spellingCosts[context * 27 + letter];
            context = (context % 27) * 27 + letter;
        }
        return cost + spellingCosts[context * 27 + BREAK];
    }

    return (key) => {
        let cost = 0;
        let previous = UNKNOWN;
        for (let n = 0, start = 0; n < wordEnds.length; start = wordEnds[n++]) {
            const end = wordEnds[n];
            let node = slotOf(0, key[letters[start]], false);
            for (let i = start + 1; i < end && node !== 0; i++) node = slotOf(node, key[letters[i]], false);
            const word = node === 0 ? UNKNOWN : wordAt[node];
            cost += costAfter(previous, word);
            if (word === UNKNOWN) cost += spellingCost(key, start, end);
            previous = word;
        }
        return cost;
    };
}

/** For a text without breaks: the cost of its cheapest split into words, known or not. */
export function judgeUnspaced({ letters }, { trie, costAfter, spellingCosts }) {
    const { slotOf, values: wordAt } = trie;
    const length = letters.length;
    const plain = new Uint8Array(length);
    // For each place, the cheapest split of all before it, and the last word of that split.
    const costTo = new Int32Array(length + 1);
    const wordBefore = new Uint16Array(length + 1);

    return (key) => {
        for (let i = 0; i < length; i++) plain[i] = key[letters[i]];
        costTo.fill(UNREACHED, 1);
        // The cheapest split that is now inside an unknown word, and that word's last two symbols.
        let unknownCost = UNREACHED;
        let context = WORD_START;
        let furthest = 0;

        for (let start = 0; start < length; start++) {
            const letter = plain[start];
            const costSoFar = costTo[start];
            unknownCost += spellingCosts[context * 27 + letter];
            context = (context % 27) * 27 + letter;

            if (furthest <= start || costSoFar <= costTo[furthest] + SLACK) {
                const previous = wordBefore[start];
                const opening =
                    costSoFar + costAfter(previous, UNKNOWN) + spellingCosts[WORD_START * 27 + letter];
                if (opening < unknownCost) {
                    unknownCost = opening;
                    context = BREAK * 27 + letter;
                }
                for (let end = start, node = 0; end < length;) {
                    node = slotOf(node, plain[end++], false);
                    if (node === 0) break;
                    const word = wordAt[node];
                    if (word === UNKNOWN) continue;
                    const cost = costSoFar + costAfter(previous, word);
                    if (cost >= costTo[end]) continue;
                    costTo[end] = cost;
                    wordBefore[end] = word;
                    if (end > furthest) furthest = end;
                }
            }

            const closing = unknownCost + spellingCosts[context * 27 + BREAK];
            if (closing < costTo[start + 1]) {
                costTo[start + 1] = closing;
                wordBefore[start + 1] = UNKNOWN;
            }
        }
        return costTo[length];
    };
}
