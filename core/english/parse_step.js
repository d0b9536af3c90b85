// Parses letters one at a time as a run of words, known or not, and keeps the cheapest splits that are still open.
import { BREAK } from '../fitness/quadgram_index';
import { START, UNKNOWN } from './word_model';

/** What follows a letter: it is not known, the same word goes on, or the word ends. Or the letter is itself a space. */
export const UNMARKED = 0;
export const JOINED = 1;
export const WORD_END = 2;
export const SPACER = 3;

// A state is a run of integers in a shared array, since a search makes millions of them. It starts with the
// outlook: the best guess at the cost so far, with the open words priced by their beginnings.
export const OUTLOOK = 0;
// The two cheapest splits that end a word here, each as its cost and that word. The next word may suit either.
const ENDINGS = 1;
const SECOND_ENDING = 3;
// The cheapest split that is inside an unknown word: its cost, its last two symbols and its length so far.
const SPELLED = 5;
const SPELLING = 6;
const SPELLED_LENGTH = 7;
// Then the splits that are inside a known word, each as its trie node, its cost before the word, and the word before.
const OPEN_END = 8;
const OPEN = 9;
const MOST_OPEN = 9;
// There is room for the two that the next letter opens.
export const STATE_SIZE = OPEN + 3 * (MOST_OPEN + 2);

const UNREACHED = 1e8;
const WORD_START = BREAK * 27 + BREAK;
// A split that is dearer than the best by this much is dropped, allowing for what the next letter may cost.
const SLACK = 45;
const NEXT_LETTER = 15;
const SECOND_SLACK = 12;

/** Sets the state at `at` to the start of a text, or to a place that may be inside a word. */
export function beginParse(states, at, mayBeInside) {
    states.fill(0, at, at + OPEN);
    states[at + ENDINGS + 1] = mayBeInside ? UNKNOWN : START;
    states[at + SECOND_ENDING] = UNREACHED;
    states[at + SPELLED] = mayBeInside ? 0 : UNREACHED;
    states[at + SPELLING] = WORD_START;
    states[at + OPEN_END] = OPEN;
}

/** The `id` and `length` of the word that ends at this state, in the cheapest split that goes on to the word `next`. */
export function wordEndingAt({ costAfter, wordLengths }, states, at, next) {
    const costVia = (ending) => states[at + ending] + costAfter(states[at + ending + 1], next);
    const isSecond = next !== UNKNOWN && costVia(SECOND_ENDING) < costVia(ENDINGS);
    const id = states[at + (isSecond ? SECOND_ENDING : ENDINGS) + 1];
    return { id, length: id === UNKNOWN ? states[at + SPELLED_LENGTH] : wordLengths[id] };
}

/** Gives `advance(states, from, to, letter, mark)`, which writes the state after one more letter and gives its outlook. */
export function createParseStep({ children, wordAt, prefixCosts, costAfter, spellingCosts }) {
    // One function, since a call costs Hermes as much as several of these lines.
    return function advance(states, from, to, letter, mark) {
        if (mark === SPACER) return states.copyWithin(to, from, from + STATE_SIZE)[to + OUTLOOK];
        const limit = states[from + OUTLOOK] + SLACK;
        let spelling = states[from + SPELLING];
        let spelled = states[from + SPELLED] + spellingCosts[spelling * 27 + letter];
        let spelledLength = states[from + SPELLED_LENGTH] + 1;
        spelling = (spelling % 27) * 27 + letter;

        let openEnd = from + states[from + OPEN_END];
        const before = states[from + ENDINGS];
        if (before <= limit) {
            const opening =
                before +
                costAfter(states[from + ENDINGS + 1], UNKNOWN) +
                spellingCosts[WORD_START * 27 + letter];
            if (opening < spelled) {
                spelled = opening;
                spelling = BREAK * 27 + letter;
                spelledLength = 1;
            }
            const last = states[from + SECOND_ENDING] <= before + SECOND_SLACK ? SECOND_ENDING : ENDINGS;
            for (let ending = ENDINGS; ending <= last; ending += 2) {
                states[openEnd++] = 0;
                states[openEnd++] = states[from + ending];
                states[openEnd++] = states[from + ending + 1];
            }
        }

        let outlook = spelled;
        let best = mark === JOINED ? UNREACHED : spelled + spellingCosts[spelling * 27 + BREAK];
        let bestWord = UNKNOWN;
        let second = UNREACHED;
        let secondWord = UNKNOWN;
        let kept = to + OPEN;
        for (let open = from + OPEN; open < openEnd; open += 3) {
            const node = children[26 * states[open] + letter];
            if (node === 0) continue;
            const base = states[open + 1];
            const previous = states[open + 2];
            const guess = base + prefixCosts[node];
            if (guess > limit + NEXT_LETTER) continue;
            if (guess < outlook) outlook = guess;
            if (kept < to + OPEN + 3 * MOST_OPEN) {
                states[kept++] = node;
                states[kept++] = base;
                states[kept++] = previous;
            }

            const word = wordAt[node];
            if (word === UNKNOWN || mark === JOINED) continue;
            const cost = base + costAfter(previous, word);
            if (cost < best) {
                if (word !== bestWord) {
                    second = best;
                    secondWord = bestWord;
                }
                best = cost;
                bestWord = word;
            } else if (cost < second && word !== bestWord) {
                second = cost;
                secondWord = word;
            }
        }

        const hasEnded = mark === WORD_END;
        if (hasEnded || best < outlook) outlook = best;
        states[to + OUTLOOK] = outlook;
        states[to + ENDINGS] = best;
        states[to + ENDINGS + 1] = bestWord;
        states[to + SECOND_ENDING] = second;
        states[to + SECOND_ENDING + 1] = secondWord;
        states[to + SPELLED] = hasEnded ? UNREACHED : spelled;
        states[to + SPELLING] = spelling;
        states[to + SPELLED_LENGTH] = spelledLength;
        states[to + OPEN_END] = hasEnded ? OPEN : kept - to;
        return outlook;
    };
}
