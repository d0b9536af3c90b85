import { createParser } from './cheapest_parse';
import { LETTER_COSTS, RANDOM_LETTER_COST } from './costs';

/**
 * Gives `judge(message, isEvidence, ceiling, step)`, which prices the letters that `isEvidence` flags:
 * - `cost`, with their share of the gaps', and the `mean` without it;
 * - `order`, how much less a letter costs than if letters and gaps stood in any order;
 * - `noise`, the stretch that costs most over random letters, as its `start` and that `excess`.
 * A text whose letters cost over `ceiling` is judged on its opening alone.
 */
export function createJudge(model) {
    const cheapestParse = createParser(model);

    return function* judge(message, isEvidence, ceiling, step) {
        const { letters } = message;
        const { parse, followed, spacing } = yield* cheapestParse(message, ceiling, step);
        const gapCost = parse.surcharge / letters.length;
        const chanceGapCost = spacing.chanceCost / letters.length;
        const noiseCost = RANDOM_LETTER_COST + Math.max(0, chanceGapCost - gapCost);
        const noise = { start: 0, excess: 0 };
        let [sum, shuffled, count, excess, start] = [0, 0, 0, 0, 0];
        for (let i = 0, before = 0; i < followed; i++) {
            const cost = parse.costTo(i + 1) - before;
            before += cost;
            if (isEvidence[i] === 0) continue;
            sum += cost;
            shuffled += LETTER_COSTS[letters[i]];
            count++;
            if (excess <= 0) [excess, start] = [0, i];
            excess += cost - noiseCost;
            if (excess > noise.excess) Object.assign(noise, { start, excess });
        }
        const mean = sum / (count || 1);
        const order = shuffled / (count || 1) + chanceGapCost - mean - gapCost;
        for (let i = followed; i < letters.length; i++) count += isEvidence[i];
        return { cost: (mean + gapCost) * count, mean, order, noise, count };
    };
}
