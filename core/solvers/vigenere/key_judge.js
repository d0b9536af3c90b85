import { shiftCosts } from '../../analysis/period_evidence';
import { vigenere } from '../../ciphers/vigenere';
import { RANDOM_LETTER_COST } from '../../english/costs';
import { chanceOfRival } from '../../english/verdict';
import { costAsWords, createParse } from '../../english/parse';
import { toCapitals } from '../../text/alphabet';
import { lengthCost, OPEN } from './plans';

// A shift is tried if its column's letters, taken singly, cost at most this much more than under the best one.
const WORTH_TRYING = 28;
// A rival shift that costs this much more is out of the question.
const FAR_BEHIND = 30;
// A rise is an estimate that leaves out the key's own cost, so one below this is worked out in full.
const WORTH_WEIGHING = 8;
// A key whose letters cost more than this each, or that trails the best by more than this each, is past mending.
const PAST_MENDING = { mean: 11, lag: 1.5 };
const RIVALS = 4;

const shortestForm = (keyword) => keyword.slice(0, (keyword + keyword).indexOf(keyword, 1));

/** Judges and mends keys, given as shifts, on one sample of a text. */
export function createKeyJudge({ letters, marks, surcharge }, model) {
    const parse = createParse(model, { marks, surcharge });

    /** A key costs what random letters do, or what it costs as words if that is less. */
    function keyCostOf(shifts) {
        const asWords = costAsWords(model, shifts);
        return lengthCost(shifts.length) + Math.min(asWords, RANDOM_LETTER_COST * shifts.length);
    }

    function weigh(shifts) {
        const key = { keyword: shortestForm(toCapitals(shifts)) };
        const plain = vigenere.run(letters, key, 'decrypt');
        parse.follow(plain);
        const keyCost = keyCostOf(shifts.subarray(0, key.keyword.length));
        return {
            key,
            keyCost,
            shifts,
            plain,
            mean: parse.costTo(letters.length) / letters.length,
            total: parse.cost() + keyCost,
        };
    }

    function* weighAll(keys) {
        const weighed = [];
        for (const shifts of keys) {
            weighed.push(weigh(shifts));
            yield;
        }
        return weighed.sort((a, b) => a.total - b.total);
    }

    /** The best other shift for a column of the key last weighed, and about how much more it costs. */
    function* rivalIn({ shifts, plain }, column) {
        const places = [];
        for (let i = column; i < letters.length; i += shifts.length) places.push(i);
        const singly = shiftCosts(letters, column, shifts.length);
        const limit = Math.min(...singly) + WORTH_TRYING;
        const shiftTo = (shift) => places.forEach((i) => (plain[i] = (letters[i] + 26 - shift) % 26));
        let rival = { rise: FAR_BEHIND };
        for (let shift = 0; shift < 26; shift++) {
            if (shift === shifts[column] || singly[shift] > limit) continue;
            shiftTo(shift);
            const rise = parse.riseOf(plain, places, rival.rise);
            if (rise < rival.rise) rival = { rise, shifts: shifts.slice().fill(shift, column, column + 1) };
            yield;
        }
        shiftTo(shifts[column]);
        return rival;
    }

    /** Changes one open shift at a time while that helps. Gives the key, and then its closest rivals. */
    function* polish(start, fixed) {
        let best = weigh(start);
        const rivals = [];
        for (let column = 0, left = start.length; left > 0; left--, column = (column + 1) % start.length) {
            if (fixed[column] !== OPEN) continue;
            const rival = (rivals[column] = yield* rivalIn(best, column));
            if (rival.rise >= WORTH_WEIGHING) continue;
            const changed = weigh(rival.shifts);
            rival.rise = changed.total - best.total;
            if (rival.rise < 0) [best, left] = [changed, start.length + 1];
            else parse.follow(best.plain);
        }
        const error = rivals.reduce((sum, { rise }) => sum + chanceOfRival(rise), 0) / start.length;
        const closest = rivals.filter(({ shifts }) => shifts).sort((a, b) => a.rise - b.rise);
        const runnersUp = yield* weighAll(closest.slice(0, RIVALS).map(({ shifts }) => shifts));
        return [{ ...best, error }, ...runnersUp];
    }

    /** The best few of some keys of one length, the first polished if it may beat `totalToBeat`. */
    function* bestOf(keys, fixed, totalToBeat) {
        const [first, ...others] = (yield* weighAll(keys)).slice(0, RIVALS + 1);
        const isHopeful =
            first.total < totalToBeat + PAST_MENDING.lag * letters.length && first.mean < PAST_MENDING.mean;
        return [...(isHopeful ? yield* polish(first.shifts, fixed) : [first]), ...others];
    }

    return { weigh, bestOf };
}
