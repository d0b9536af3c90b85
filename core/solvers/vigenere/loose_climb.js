// The beam and its polish follow English words, which another language or X for a space leads astray.
import { looseCostAt } from '../../english/any_language';
import { chanceOfRival } from '../../english/verdict';
import { OPEN } from './plans';

// Each sweep sets every column once, and few keys still move after the second.
const MOST_SWEEPS = 5;
const LETTERS_REACHED = 3;

/** Sets the open columns of a plan, one at a time, to fit any language. Gives the `shifts` and their `error`. */
export function* climbLoosely(letters, { length, fixed }, start, model) {
    const shifts = start.slice();
    const plain = letters.map((letter, i) => (letter + 26 - shifts[i % length]) % 26);

    /** Sets a column's shift, and gives the cost of the letters that it reaches. */
    function tryShift(column, shift) {
        for (let i = column; i < plain.length; i += length) plain[i] = (letters[i] + 26 - shift) % 26;
        let cost = 0;
        for (let i = column; i < plain.length; i += length) {
            const end = Math.min(plain.length, i + Math.min(length, LETTERS_REACHED));
            for (let place = i; place < end; place++) cost += looseCostAt(model, plain, place);
        }
        return cost;
    }

    let [error, hasMoved] = [0, true];
    for (let sweep = 0; sweep < MOST_SWEEPS && hasMoved; sweep++) {
        [error, hasMoved] = [0, false];
        for (let column = 0; column < length; column++) {
            if (fixed[column] !== OPEN) continue;
            const costs = [];
            for (let shift = 0; shift < 26; shift++) {
                costs.push(tryShift(column, shift));
                yield;
            }
            const [lowest, second] = [...costs].sort((a, b) => a - b);
            hasMoved ||= costs[shifts[column]] > lowest;
            tryShift(column, (shifts[column] = costs.indexOf(lowest)));
            error += chanceOfRival(second - lowest) / length;
        }
    }
    return { shifts, error };
}
