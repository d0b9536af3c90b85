// Reads on from some place in the text, tries every meaning for each new letter, and keeps the partial keys that
// read best: by words as far as it has read, and by letters elsewhere. Unlike annealing it needs only one stretch
// of ordinary English, so names and rare words in the rest do not stop it.
import { topItems } from '../../analysis/top_items';
import { beginParse, OUTLOOK, STATE_SIZE, WORD_END } from '../../english/parse_step';
import { BREAK, SYMBOLS } from '../../fitness/quadgram_index';
import { lowest } from '../lowest';
import { createPartialKeys } from './partial_keys';

const WORST_LAG = 42;
const PATHS_PER_STEP = 64;

/** The best `count` keys that a beam of `width` finds for the free letters of a `given`, over `span` letters from `start`. */
export function* beamKeys(spacing, { advance }, { given, start, span, width, count }) {
    const { letters, marks, symbols } = spacing;
    const partial = createPartialKeys(spacing, given, 2 * width);
    const letterPlaces = [...symbols.keys()].filter((i) => symbols[i] !== BREAK);
    const guesses = new Int32Array(26 * width);
    // Keys and states each have two halves: the paths' own, and the one that their children are written to.
    const states = new Int32Array(2 * width * STATE_SIZE);
    let [keyHalf, stateHalf] = [0, 0];
    let paths = [{ ...partial.root, state: 0 }];

    function* branchOn(letter) {
        const guess = partial.open(letter);
        for (let p = 0; p < paths.length; p++) {
            guess(paths[p], guesses, 26 * p);
            if (p % PATHS_PER_STEP === 0) yield;
        }
        keyHalf = width - keyHalf;
        const chosen = lowest(guesses, 26 * paths.length, width, WORST_LAG);
        yield;
        paths = chosen.map((index, i) => {
            const parent = paths[Math.floor(index / 26)];
            const taken = partial.extend(parent, letter, index % 26, keyHalf + i);
            return { slot: keyHalf + i, cost: guesses[index], taken, state: parent.state };
        });
    }

    /** What the words say of this letter replaces what the letter model said. */
    function* readAt(place) {
        const grams = partial.settle(letterPlaces[place], letterPlaces[place + 1] ?? symbols.length);
        const { keys, costOfGrams } = partial;
        stateHalf = width - stateHalf;
        let best = Infinity;
        for (let p = 0; p < paths.length; p++) {
            const path = paths[p];
            const { slot, state } = path;
            path.state = (stateHalf + p) * STATE_SIZE;
            const outlook = advance(
                states,
                state,
                path.state,
                keys[slot * SYMBOLS + letters[place]],
                marks[place],
            );
            path.cost += outlook - states[state + OUTLOOK] - costOfGrams(grams, slot);
            if (path.cost < best) best = path.cost;
            if (p % (4 * PATHS_PER_STEP) === 0) yield;
        }
        paths = paths.filter(({ cost }) => cost < best + WORST_LAG);
    }

    for (let step = 0; step < Math.min(span, letters.length); step++) {
        const place = (start + step) % letters.length;
        if (step === 0 || place === 0)
            for (const { state } of paths)
                beginParse(states, state, place > 0 && marks[place - 1] !== WORD_END);
        if (!partial.isKnown[letters[place]]) yield* branchOn(letters[place]);
        yield* readAt(place);
    }
    return topItems(paths, (a, b) => a.cost - b.cost, count).map(partial.complete);
}
