// One run, from a request that has passed its checks to the best readings with their verdicts.
import { isAllClear, LIMITS, verdictOn } from '../english/verdict';
import { createBudget, TIME_LIMIT_MS } from './budget';
import { fewestToTry, jobsFor, openView } from './jobs';
import { createRanking } from './ranking';
import { SEARCHES } from './searches';
import { mayGainUnder, takeTurns } from './turns';
import { viewsOf } from './views';

const MOST_SHOWN = 5;
// Odds of about 1 in 20.
const CLOSE_LAG = 20;

/** The best reading and its alternates. A key that is shown under one view is shown under another only if that is close. */
function shownOf(readings, scorer) {
    const [best, ...others] = readings;
    if (best?.traits.alternatesByFitness && others.every(({ cipher }) => cipher === best.cipher)) {
        const alternates = others.filter(({ view }) => view === best.view);
        const fitnessOf = (reading) =>
            (reading.fitness ??= scorer.scoreLetters(reading.message.letters)).total;
        return [best, ...alternates.sort((a, b) => fitnessOf(b) - fitnessOf(a))];
    }
    const keys = readings.map(({ cipher, proposal }) => cipher + JSON.stringify(proposal.key));
    return readings.filter(({ total }, i) => keys.indexOf(keys[i]) === i || total < best.total + CLOSE_LAG);
}

/**
 * Finds the views of the `whole` text, and sets up the searches of `ciphers` on them. `ask(part)` gives what the
 * first of those that has an answer says of the likeliest view.
 */
export function* createRun({ whole, ciphers, hints, timeLimitMs, isStopped, ...context }) {
    const fewest = Math.min(...ciphers.map(fewestToTry));
    const views = yield* viewsOf(whole, context.model, fewest);
    const { ciphertext, crib } = yield* openView(views[0], whole, hints.crib);
    const ask = (part) =>
        ciphers
            .map((id) => SEARCHES[id][part]?.(ciphertext, { ...hints, crib }, context.isNamed))
            .find(Boolean);

    const ranking = createRanking(whole, context.model);
    const { readings } = ranking;
    const budget = createBudget(timeLimitMs ?? ((context.isNamed && ask('timeLimitMs')) || TIME_LIMIT_MS), {
        isStopped,
        // Without known words a first key is never far off, and is worth the wait.
        canEnd: () => readings.length > 0 || hints.crib.length > 0,
    });

    /** The best key may do better still under another view, whose own search did not find it. Its noise may be clear words. */
    function* carryOver(leader) {
        const { cipher, proposal, traits } = leader;
        const hasGarbled = leader.margin >= LIMITS.leastMargin && leader.noise.excess > LIMITS.noise / 2;
        const others = hasGarbled ? yield* viewsOf(whole, context.model, fewest, true) : views;
        for (const view of others.filter((each) => !each.repeatsLetters && mayGainUnder(each, leader))) {
            const key = traits.keyFrom?.(proposal.key, view.first - leader.view.first) ?? proposal.key;
            yield* ranking.add({ cipher, view: yield* openView(view, whole, hints.crib) }, [
                { ...proposal, key },
            ]);
        }
    }

    function* unchangedUnder(view) {
        const { folded } = yield* openView(view, whole, hints.crib);
        return yield* ranking.weigh(folded, view, 0, {}, readings[0]?.mean);
    }

    /** Gives the readings to show, each with its `verdict` and its search's `doubts`. The text as typed rivals them all. */
    function* search() {
        const jobs = jobsFor(ciphers, views, { ...context, whole, ranking, budget, hints });
        const wasCutShort = yield* takeTurns(jobs, readings, budget);
        if (readings.length > 0) yield* carryOver(readings[0]);
        const asTyped = yield* unchangedUnder(views.find(({ clear }) => !clear));
        // Many clear lines, priced one by one, drift from the price of the whole.
        const rivals = [
            asTyped,
            ...(readings[0]?.view.clear ? [yield* unchangedUnder(readings[0].view)] : []),
        ];
        const shown = [];
        for (const reading of shownOf(readings, context.scorer).slice(0, MOST_SHOWN)) {
            const { proposal } = reading;
            const { error = proposal.error, ...doubts } = proposal.findDoubts
                ? yield* proposal.findDoubts()
                : {};
            const assessed = { ...reading, error, risk: ranking.riskOf(reading, rivals) };
            shown.push({ ...assessed, doubts, verdict: verdictOn(assessed) });
            yield;
        }
        return {
            wasCutShort,
            shown,
            asTyped: isAllClear(asTyped, shown[0]) ? asTyped : null,
            doubtsCrib: ranking.doubtsCrib(),
        };
    }

    return { ask, readings, budget, search };
}
