// Reads letters one at a time as a run of words, known or not, and keeps the cheapest splits that are still open.
import { BREAK } from '../fitness/quadgram_index';
import { UNKNOWN } from './word_model';

/** What follows a letter: it is not known, the same word goes on, or the word ends. */
export const UNMARKED = 0;
export const JOINED = 1;
export const WORD_END = 2;

// A state is a run of integers in a shared array, since a search makes millions of them.
/** The best guess at the cost so far, with the open words priced by their beginnings. */
export const OUTLOOK = 0;
/** The cheapest split that ends a word here: its cost, its last word and that word's length. */
export const CLOSED = 1;
export const LAST_WORD = 2;
export const LAST_LENGTH = 3;
// The cheapest split that is inside an unknown word: its cost, its last two symbols and its length so far.
const SPELLED = 4;
const SPELLING = 5;
const SPELLED_LENGTH = 6;
// Then the splits that are inside a known word, each as its trie node, its cost before the word, and the word before.
const OPEN_END = 7;
const OPEN = 8;
export const STATE_SIZE = OPEN + 3 * 8;

const UNREACHED = 1e8;
const WORD_START = (BREAK * 27 + BREAK) * 27;
// A split that is dearer than the best by this much is dropped, allowing for what the next letter may cost.
const SLACK = 45;
const NEXT_LETTER = 15;

/** Sets the state at `at` to the start of a text, or to a place that may be inside a word. */
export function beginReading(states, at, mayBeInside) {
    states.fill(0, at, at + OPEN);
    states[at + SPELLED] = mayBeInside ? 0 : UNREACHED;
    // No word has two breaks before a letter but at its start, so this context also serves when none is known.
    states[at + SPELLING] = BREAK * 27 + BREAK;
    states[at + OPEN_END] = OPEN;
}

/** Gives `read(states, from, to, letter, mark)`, which writes the state after one more letter and gives its outlook. */
export function createWordReader({ children, wordAt, wordLengths, prefixCosts, costAfter, spellingCosts }) {
    return function read(states, from, to, letter, mark) {
        const limit = states[from + OUTLOOK] + SLACK;
        let spelling = states[from + SPELLING];
        let spelled = states[from + SPELLED] + spellingCosts[spelling * 27 + letter];
        let spelledLength = states[from + SPELLED_LENGTH] + 1;
        spelling = (spelling % 27) * 27 + letter;

        let openEnd = from + states[from + OPEN_END];
        const before = states[from + CLOSED];
        if (before <= limit) {
            const previous = states[from + LAST_WORD];
            const opening = before + costAfter(previous, UNKNOWN) + spellingCosts[WORD_START + letter];
            if (opening < spelled) {
                spelled = opening;
                spelling = BREAK * 27 + letter;
                spelledLength = 1;
            }
            states[openEnd++] = 0;
            states[openEnd++] = before;
            states[openEnd++] = previous;
        }

        let outlook = spelled;
        let closed = mark === JOINED ? UNREACHED : spelled + spellingCosts[spelling * 27 + BREAK];
        let lastWord = UNKNOWN;
        let kept = to + OPEN;
        for (let open = from + OPEN; open < openEnd; open += 3) {
            const node = children[26 * states[open] + letter];
            if (node === 0) continue;
            const base = states[open + 1];
            const previous = states[open + 2];
            const guess = base + prefixCosts[node];
            if (guess > limit + NEXT_LETTER) continue;
            if (guess < outlook) outlook = guess;
            const word = wordAt[node];
            if (word !== UNKNOWN && mark !== JOINED) {
                const cost = base + costAfter(previous, word);
                if (cost < closed) {
                    closed = cost;
                    lastWord = word;
                }
            }
            // One place stays free, for the word that the next letter opens.
            if (kept + 6 > to + STATE_SIZE) continue;
            states[kept++] = node;
            states[kept++] = base;
            states[kept++] = previous;
        }

        const hasEnded = mark === WORD_END;
        if (hasEnded || closed < outlook) outlook = closed;
        states[to + OUTLOOK] = outlook;
        states[to + CLOSED] = closed;
        states[to + LAST_WORD] = lastWord;
        states[to + LAST_LENGTH] = lastWord === UNKNOWN ? spelledLength : wordLengths[lastWord];
        states[to + SPELLED] = hasEnded ? UNREACHED : spelled;
        states[to + SPELLING] = spelling;
        states[to + SPELLED_LENGTH] = spelledLength;
        states[to + OPEN_END] = hasEnded ? OPEN : kept - to;
        return outlook;
    };
}
