// Two ways to spell the keywords that fit a frame. Each hands `offer` those whose head `isWhole`.
import { topItems } from '../../../analysis/top_items';
import { beginParse, STATE_SIZE, UNMARKED } from '../../../english/parse_step';
import { UNKNOWN } from '../../../english/word_model';
import { withLetter } from './frames';

const WIDTH = 20;
// A phrase may go over this many of its earlier letters before it brings a new one.
const MOST_REPEATS = 4;
// A repeat adds cost and no head, so it may trail the beam by this much.
const REPEAT_LAG = 15;
// The paths of two places are alive at once. Their states take the slots in turn, and slot 0 is a spare.
const SLOTS = 2 * (1 + MOST_REPEATS) * WIDTH;

/** Every word of the vocabulary that fits. The letters in place leave little of the trie to visit. */
export function* wordsIn(first, { children, wordAt }, { isWhole }, offer) {
    const words = [];
    function visit(node, frame, keyword, place) {
        if (wordAt[node] !== UNKNOWN && isWhole(keyword)) words.push(keyword);
        for (let letter = 0; letter < 26; letter++) {
            const child = children[26 * node + letter];
            if (child === 0) continue;
            const isRepeat = keyword.includes(letter);
            const next = isRepeat ? frame : withLetter(frame, letter, place);
            if (next) visit(child, next, [...keyword, letter], isRepeat ? place : place + 1);
        }
    }
    visit(0, first, [], 0);
    yield;
    yield* offer(words);
}

/** Phrases and unknown words, by a beam that follows the letters that read best and cost under `limit()`. */
export function* phrasesIn(frame, { advance }, { limit, isWhole }, offer) {
    const states = new Int32Array((1 + SLOTS) * STATE_SIZE);
    let slot = 1;
    beginParse(states, STATE_SIZE, false);

    /** The best ways to go on by one letter: a new one at `place`, or without that a repeat. */
    function extend(paths, most, place) {
        const isRepeat = place === undefined;
        const options = [];
        for (const path of paths)
            for (let letter = 0; letter < 26; letter++) {
                if (Boolean((path.head >> letter) & 1) !== isRepeat) continue;
                const next = isRepeat ? path.frame : withLetter(path.frame, letter, place);
                const cost = next ? advance(states, path.state, 0, letter, UNMARKED) : Infinity;
                if (cost < most) options.push({ path, letter, next, cost });
            }
        return topItems(options, (a, b) => a.cost - b.cost, WIDTH).map(({ path, letter, next, cost }) => {
            slot = (slot % SLOTS) + 1;
            const state = slot * STATE_SIZE;
            advance(states, path.state, state, letter, UNMARKED);
            const keyword = [...path.keyword, letter];
            const canEnd = isRepeat ? path.canEnd : isWhole(keyword);
            return { frame: next, cost, state, keyword, head: path.head | (1 << letter), canEnd };
        });
    }

    let paths = [{ frame, state: STATE_SIZE, keyword: [], head: 0 }];
    for (let place = 0; place < 26 && paths.length > 0; place++) {
        paths = extend(paths, limit(), place);
        const most = Math.min(limit(), (paths[WIDTH - 1]?.cost ?? Infinity) + REPEAT_LAG);
        for (let repeats = 0, newest = paths; repeats <= MOST_REPEATS && newest.length > 0; repeats++) {
            if (repeats > 0) paths = [...paths, ...(newest = extend(newest, most))];
            yield* offer(newest.filter(({ canEnd }) => canEnd).map(({ keyword }) => keyword));
            yield;
        }
    }
}
