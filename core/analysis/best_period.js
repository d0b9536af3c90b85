// Weighs the explanations of a text against each other: the index of coincidence alone is too noisy on a short one.
import { costOf, costOfAny, probabilityOf, RANDOM_LETTER_COST } from '../english/costs';
import { findNewLetters } from '../english/repetition';
import { runAtOnce } from '../slices';
import { periodCost } from './period_evidence';

// More letters add time and no certainty.
const MOST_LETTERS = 1500;
// Stricter than it looks: the odds take keys for random letters, and real ones repeat theirs, as SECRET does.
const CERTAIN = 0.998;
// How even the letters of an unknown alphabet are: as in English, and as under a key too long to be listed.
const EVENNESS = { oneAlphabet: 1.2, manyAlphabets: 15 };

/** What the letters cost when each is guessed from how often it has come so far, starting from `evenness` each. */
function adaptiveCost(letters, evenness) {
    const counts = new Float64Array(26).fill(evenness);
    return letters.reduce((cost, letter, i) => cost + costOf(counts[letter]++ / (26 * evenness + i)), 0);
}

/** The cost of each period from 1, under keys that do not repeat sooner: the key DD has period 1, and is no rival to it. */
function exactPeriodCosts(letters, longest) {
    const costs = [];
    for (let period = 1; period <= longest; period++) {
        const cost = periodCost(letters, period);
        const repeating = costs.map((shorter, i) =>
            period % (i + 1) === 0
                ? probabilityOf(shorter + (period - i - 1) * RANDOM_LETTER_COST - cost)
                : 0,
        );
        const rest = repeating.reduce((share, each) => share - each, 1);
        costs.push(cost + costOf(Math.max(rest, Number.EPSILON)));
    }
    return costs;
}

/** The likeliest period up to `longest`. It `isCertain` only at high odds against the others, and against none. */
export function bestPeriod(allLetters, longest) {
    const opening = allLetters.subarray(0, MOST_LETTERS);
    const letters = opening.subarray(0, runAtOnce(findNewLetters(opening)).lastIndexOf(1) + 1);
    const costs = exactPeriodCosts(letters, longest).map((cost) => cost + costOf(1 / longest));
    costs[0] = costOfAny([costs[0], adaptiveCost(letters, EVENNESS.oneAlphabet)]);
    const noPeriod = [RANDOM_LETTER_COST * letters.length, adaptiveCost(letters, EVENNESS.manyAlphabets)];
    const lowest = Math.min(...costs);
    const chance = probabilityOf(lowest - costOfAny([...costs, costOfAny(noPeriod) + costOf(1 / 4)]));
    return { period: costs.indexOf(lowest) + 1, isCertain: chance >= CERTAIN };
}
