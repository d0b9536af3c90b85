// One run, from a request that has passed its checks to the best readings with their verdicts.
import { isAllClear, isClaimed, LIMITS } from '../english/verdict';
import { createBudget } from './budget';
import { fewestToTry, jobsFor, openView } from './jobs';
import { areTwins, createRanking } from './ranking';
import { SEARCHES } from './searches';
import { shownOf } from './shown';
import { mayGainUnder, takeTurns } from './turns';
import { viewsOf } from './views';

const WRONG_CRIB = 'Another key reads better without the known words. Check their spelling, or clear them.';

// Noise this near an end may be a word or two that read well under any key, and then more clear ones.
const END_LETTERS = 20;

const garblesAnEnd = ({ margin, noise: { start, length, excess }, view }) =>
    margin >= LIMITS.leastMargin &&
    excess > LIMITS.noise / 2 &&
    Math.min(start, view.count - start - length) <= END_LETTERS;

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
    const budget = createBudget(timeLimitMs, {
        isStopped,
        // Without known words a first key is never far off, and is worth the wait.
        canEnd: () => readings.length > 0 || hints.crib.length > 0,
    });

    /** The best key may do better still under another view, whose own search did not find it. Its noise may be clear words. */
    function* carryOver(leader) {
        const { cipher, proposal, traits } = leader;
        const others = garblesAnEnd(leader) ? yield* viewsOf(whole, context.model, fewest, true) : views;
        for (const view of others.filter((each) => !each.repeatsLetters && mayGainUnder(each, leader))) {
            const key = traits.keyFrom?.(proposal.key, view.first - leader.view.first) ?? proposal.key;
            yield* ranking.add({ cipher, view: yield* openView(view, whole, hints.crib) }, [
                { ...proposal, key },
            ]);
        }
    }

    function adviceOn(best) {
        if (isClaimed(best?.verdict)) return null;
        if (ranking.doubtsCrib()) return WRONG_CRIB;
        // A partly right reading shows that the cipher is found, and that no other is worth a try.
        return !context.isNamed && best?.margin >= LIMITS.sureMargin ? null : (ask('advice') ?? null);
    }

    /** Gives the readings `shown`, the text `asTyped` if it needs no key, and `advice` if nothing was found. */
    function* search() {
        const jobs = jobsFor(ciphers, views, { ...context, whole, ranking, budget, hints });
        const wasCutShort = yield* takeTurns(jobs, readings, budget);
        if (readings.length > 0) yield* carryOver(readings[0]);
        const unsplit = yield* openView(
            views.find(({ clear }) => !clear),
            whole,
            hints.crib,
        );
        const asTyped = yield* ranking.weigh(whole, unsplit, 0, {}, readings[0]?.mean);
        const shown = yield* shownOf(ranking, asTyped, context.scorer);
        // A key that changes nothing is no answer, and would send the user's next message in the clear.
        const changesNothing = shown[0] && shown[0].verdict !== 'notEnglish' && areTwins(shown[0], asTyped);
        return changesNothing || isAllClear(asTyped, shown[0])
            ? { wasCutShort, shown, asTyped, advice: null }
            : { wasCutShort, shown, asTyped: null, advice: adviceOn(shown[0]) };
    }

    return { ask, readings, budget, search };
}
