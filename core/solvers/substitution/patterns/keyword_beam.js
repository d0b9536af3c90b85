// Spells out the keywords that fit a frame, letter by letter, and follows those that read best as words.
import { topItems } from '../../../analysis/top_items';
import { beginParse, STATE_SIZE, UNMARKED } from '../../../english/parse_step';
import { withLetter } from './frames';

const WIDTH = 20;
// A phrase may go over this many of its earlier letters before it brings a new one.
const MOST_REPEATS = 4;
// A repeat adds cost and no head, so it may trail the beam by this much.
const REPEAT_LAG = 15;

const byCost = (a, b) => a.cost - b.cost;

/** Gives `spell(frame, limit, offer)`, which hands `offer` each keyword, or start of one, that costs under `limit()`. */
export function createKeywordBeam({ advance }) {
    // The first state is a spare, on which each next letter is tried.
    const states = new Int32Array((2 + 26 * (1 + MOST_REPEATS) * WIDTH) * STATE_SIZE);
    let lastState;

    /** The best ways to go on by one letter. `frameWith` gives the frame that has room for it, if any. */
    function extend(paths, limit, frameWith) {
        const options = [];
        for (const path of paths)
            for (let letter = 0; letter < 26; letter++) {
                const frame = frameWith(path.frame, (path.head >> letter) & 1, letter);
                const cost = frame ? advance(states, path.state, 0, letter, UNMARKED) : Infinity;
                if (cost < limit) options.push({ path, letter, frame, cost });
            }
        return topItems(options, byCost, WIDTH).map(({ path, letter, frame, cost }) => {
            const state = (lastState += STATE_SIZE);
            advance(states, path.state, state, letter, UNMARKED);
            return {
                frame,
                cost,
                state,
                keyword: [...path.keyword, letter],
                head: path.head | (1 << letter),
            };
        });
    }

    return function* spell(frame, limit, offer) {
        beginParse(states, (lastState = STATE_SIZE), false);
        let paths = [{ frame, state: lastState, keyword: [], head: 0 }];
        for (let place = 0; place < 26 && paths.length > 0; place++) {
            paths = extend(
                paths,
                limit(),
                (each, isInHead, letter) => !isInHead && withLetter(each, letter, place),
            );
            const repeatLimit = Math.min(limit(), (paths[WIDTH - 1]?.cost ?? Infinity) + REPEAT_LAG);
            for (let repeats = 0, newest = paths; repeats < MOST_REPEATS; repeats++) {
                yield;
                newest = extend(newest, repeatLimit, (each, isInHead) => isInHead && each);
                paths = [...paths, ...newest];
            }
            for (const { keyword } of paths) yield* offer(keyword);
        }
    };
}
