import { readSpacing } from './spacing';
import { createParse, noBreaks } from './parse';

// A reading this much dearer for each letter than the best so far is judged on its opening alone.
const HOPELESS_LAG = 3;
const ODDITY_COST = 12;
// Inside a word; or closing marks, a space or a dash, and opening marks; or anything with a number.
const ORDINARY_GAP = /^(?:[-'’]|[.,;:!?)\]"'”’]*(?: ?\r?\n\s*| | ?[-–—]+ ?)[(["'“‘]*)$|\d/;

/** The ways to read a text: with its breaks as word breaks, where they may be, and without them. */
export function spacingsOf({ marks, mayBeWords, chanceCost }) {
    const unspaced = { isSpaced: false, marks: noBreaks(marks.length), surcharge: chanceCost };
    return mayBeWords ? [{ isSpaced: true, marks, surcharge: 0 }, unspaced] : [unspaced];
}

/** What stray capitals, spaces and punctuation cost. It tells apart readings that put the same words elsewhere. */
export function oddityCost({ cases, gaps }) {
    const last = cases.length;
    let oddities = Number(/[\s.,;:!?]$/.test(gaps[0])) + Number(/^ /.test(gaps[last]));
    if (cases[0] === 1 && cases.includes(0)) oddities++;
    for (let i = 1; i < last; i++) {
        const gap = gaps[i];
        if (gap === '' ? cases[i] < cases[i - 1] : gap !== ' ' && !ORDINARY_GAP.test(gap)) oddities++;
    }
    return ODDITY_COST * oddities;
}

/**
 * Gives `judge(letters, gaps, bestMean)`: the `cost` of a plaintext's new letters and breaks, and the `mean` cost
 * of a new letter. `isNew` says which letters count.
 */
export function createPlaintextJudge(words, isNew) {
    const newLetters = isNew.reduce((sum, flag) => sum + flag, 0);
    let known = {};

    function readersFor(gaps) {
        if (known.gaps !== gaps) {
            const spacings = spacingsOf(readSpacing(gaps));
            known = {
                gaps,
                readers: spacings.map((each) => ({ ...each, ...createParse(words, each) })),
            };
        }
        return known.readers;
    }

    function meanOfNew({ costTo }, end) {
        let [cost, count] = [0, 0];
        for (let from = isNew.indexOf(1), to; from >= 0 && from < end; from = isNew.indexOf(1, to)) {
            to = isNew.indexOf(0, from);
            if (to < 0 || to > end) to = end;
            cost += costTo(to) - costTo(from);
            count += to - from;
        }
        return cost / count;
    }

    return function* judge(letters, gaps, bestMean = Infinity) {
        let best = { cost: Infinity, mean: Infinity };
        const readers = readersFor(gaps);
        yield;
        for (const reader of readers) {
            const breakCost = reader.surcharge / letters.length;
            const ceiling = Math.min(bestMean + HOPELESS_LAG, best.mean - breakCost + 1);
            const mean = meanOfNew(reader, yield* reader.followInSteps(letters, ceiling));
            const cost = (mean + breakCost) * newLetters;
            if (cost < best.cost) best = { cost, mean };
        }
        return best;
    };
}
