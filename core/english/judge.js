import { createParser } from './cheapest_parse';
import { RANDOM_LETTER_COST } from './costs';

// An initial or an acronym costs much in one letter, and noise in many. This cap tells them apart best.
const DEAREST_LETTER = 35;

/**
 * Gives `judge(message, isEvidence, ceiling)`, which prices as English words the `count` letters that
 * `isEvidence` flags:
 * - their `cost` with their share of the gaps', their `mean` cost without it, and their `chance` cost as random letters;
 * - whether it `isSpaced` by its gaps, or `isSpacedByX`;
 * - `costsTo`, the cost up to each letter;
 * - the `noise`: the stretch that costs most over chance, as its `start`, its `length` and that `excess`.
 * A text whose letters cost over `ceiling` is judged on its opening alone.
 */
export function createJudge(model) {
    const cheapestParse = createParser(model);

    return function* judge(message, isEvidence, ceiling) {
        const { length } = message.letters;
        const { parse, followed, chanceCost } = yield* cheapestParse(message, ceiling);
        const { isSpaced, isSpacedByX, surcharge } = parse.spacing;
        const gapCost = surcharge / length;
        const chanceMean = RANDOM_LETTER_COST + chanceCost / length;
        const noiseMean = Math.max(RANDOM_LETTER_COST, chanceMean - gapCost);
        const costsTo = new Int32Array(followed + 1);
        let noise = { start: 0, length: 0, excess: 0 };
        let [sum, count, excess, start] = [0, 0, 0, 0];
        for (let i = 0; i < followed; i++) {
            const cost = (costsTo[i + 1] = parse.costTo(i + 1)) - costsTo[i];
            if (isEvidence[i] === 0) continue;
            sum += cost;
            count++;
            if (excess <= 0) {
                excess = 0;
                start = i;
            }
            excess += Math.min(cost, DEAREST_LETTER) - noiseMean;
            if (excess > noise.excess) noise = { start, length: i + 1 - start, excess };
        }
        const mean = sum / (count || 1);
        count += length - followed;
        for (let i = isEvidence.indexOf(0, followed); i >= 0; i = isEvidence.indexOf(0, i + 1)) count--;
        return {
            count,
            mean,
            isSpaced,
            isSpacedByX,
            cost: (mean + gapCost) * count,
            chance: chanceMean * count,
            noise,
            costsTo,
        };
    };
}
