// One run, from a request that has passed its checks to the best readings with their verdicts.
import { isAllClear, verdictOn } from '../english/verdict';
import { createBudget, TIME_LIMIT_MS } from './budget';
import { fewestToTry, jobsFor, openView } from './jobs';
import { createRanking } from './ranking';
import { SEARCHES } from './searches';
import { takeTurns } from './turns';
import { viewsOf } from './views';

const MOST_SHOWN = 5;

/** The best reading and its alternates. A key that is shown under one view is not shown again under a worse one. */
function shownOf(readings) {
    const [best, ...others] = readings;
    if (best?.traits.alternatesByFitness && others.every(({ cipher }) => cipher === best.cipher)) {
        const alternates = others.filter(({ view }) => view === best.view);
        return [best, ...alternates.sort((a, b) => b.proposal.fitness - a.proposal.fitness)];
    }
    const keys = readings.map(({ cipher, proposal }) => cipher + JSON.stringify(proposal.key));
    return readings.filter((_, i) => keys.indexOf(keys[i]) === i);
}

/**
 * Finds the views of the `whole` text, and sets up the searches of `ciphers` on them. `ask(part)` gives what the
 * first of those that has an answer says of the likeliest view.
 */
export function* createRun({ whole, ciphers, hints, timeLimitMs, isStopped, ...context }) {
    const views = yield* viewsOf(whole, context.model, Math.min(...ciphers.map(fewestToTry)));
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

    /** Gives the readings to show, each with its `verdict` and its search's `doubts`. The text as typed rivals them all. */
    function* search() {
        const jobs = jobsFor(ciphers, views, { ...context, whole, ranking, budget, hints });
        const wasCutShort = yield* takeTurns(jobs, readings, budget);
        const unsplit = yield* openView(
            views.find(({ clear }) => !clear),
            whole,
            hints.crib,
        );
        const asTyped = yield* ranking.weigh(whole, unsplit, 0, {}, readings[0]?.mean);
        const shown = [];
        for (const reading of shownOf(readings).slice(0, MOST_SHOWN)) {
            const { proposal } = reading;
            const { error = proposal.error, ...doubts } = proposal.findDoubts
                ? yield* proposal.findDoubts()
                : {};
            const assessed = { ...reading, error, risk: ranking.riskOf(reading, asTyped) };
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
