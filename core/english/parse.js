// What letters cost as a run of English words. Slower than quadgrams, and much harder to fool.

import { LIMITS } from './verdict';
import { UNKNOWN } from './word_model';
import { beginParse, OUTLOOK, SPACER, STATE_SIZE, WORD_END, wordEndingAt } from './parse_step';

// A changed letter seldom moves the split further on than this.
const REACH = 8;
// Later changes seldom win back more than this.
const COMEBACK = 25;
// A few names at the start of a good text cost at most this much extra.
const BAD_OPENING = 120;
// No language costs this for each letter, and most searches go by no more letters than these.
const NOISE = { mean: 16, letters: 1000 };
// Most texts that are given up show it at once, so the first steps are short.
const STEP = { least: 24, most: 400 };

/** Marks for a text whose word breaks are unknown, but for its end. */
export const noBreaks = (length) => new Uint8Array(length).fill(WORD_END, length - 1);

/**
 * A parse of texts under one spacing: `marks`, one after each letter, and the `surcharge` for taking its gaps so.
 * It stands on the text that it last followed.
 */
export function createParse(model, spacing) {
    const { marks, surcharge = 0 } = spacing;
    const { advance } = model;
    const { length } = marks;
    const states = new Int32Array((length + 3) * STATE_SIZE);
    const spare = (length + 1) * STATE_SIZE;
    beginParse(states, 0, false);

    const costTo = (place) => states[place * STATE_SIZE + OUTLOOK];

    /** The words and the spacing together, so that parses under different spacings compare. */
    const cost = () => costTo(length) + surcharge;

    /** Follows a text, or one more stretch of it. */
    function follow(letters, from = 0, to = length) {
        for (let i = from, at = from * STATE_SIZE; i < to; i++, at += STATE_SIZE)
            advance(states, at, at + STATE_SIZE, letters[i], marks[i]);
    }

    /** The same with pauses. It gives up once letters cost well over `ceiling` each, and says how far it got. */
    function* followInSteps(letters, ceiling = Infinity) {
        // A key that opens with more noise than this is never claimed, even if all others are as bad.
        const patience = ceiling < Infinity ? Math.max(NOISE.letters, LIMITS.brokenShare * length) : length;
        const isNoise = (from, to) => costTo(to) - costTo(from) > NOISE.mean * (to - from);
        let done = 0;
        while (done < length && !(costTo(done) > ceiling * done + BAD_OPENING)) {
            if (done > patience && isNoise(0, done) && isNoise(Math.floor(patience), done)) break;
            const step = Math.min(STEP.most, Math.max(STEP.least, done));
            follow(letters, done, (done = Math.min(length, done + step)));
            yield;
        }
        return done;
    }

    /**
     * About how much dearer the text followed would be as `letters`, which differ from it at the sorted `places`.
     * It reads only near them, and stops once the rise is far past `limit`.
     */
    function riseOf(letters, places, limit) {
        let rise = 0;
        for (let next = 0; next < places.length;) {
            let i = places[next];
            let from = i * STATE_SIZE;
            let stretchRise = 0;
            for (let end = i + 1, to = spare; i < end && i < length; i++) {
                if (i === places[next]) {
                    if (rise + stretchRise > limit + COMEBACK) return rise + stretchRise;
                    end = i + REACH;
                    next++;
                }
                stretchRise =
                    advance(states, from, to, letters[i], marks[i]) - states[(i + 1) * STATE_SIZE + OUTLOOK];
                from = to;
                to = to === spare ? spare + STATE_SIZE : spare;
            }
            rise += stretchRise;
        }
        return rise;
    }

    /** The cheapest split of the text followed, as `{ start, end, id }` for each word. */
    function words() {
        const found = [];
        for (let end = length, next = UNKNOWN; end > 0;) {
            if (marks[end - 1] === SPACER) {
                end--;
                continue;
            }
            const { id, length: size } = wordEndingAt(model, states, end * STATE_SIZE, next);
            found.push({ start: end - size, end, id });
            [end, next] = [end - size, id];
        }
        return found.reverse();
    }

    return { spacing, follow, cost, costTo, followInSteps, riseOf, words };
}

/** What letters cost as words, wherever their breaks may be. */
export function costAsWords(model, letters) {
    const parse = createParse(model, { marks: noBreaks(letters.length) });
    parse.follow(letters);
    return parse.cost();
}
