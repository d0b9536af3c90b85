import { isClaimed, isConvincing, LIMITS, verdictOn } from '../english/verdict';
import { WORST_LAG } from './views';

/** A search yields this where the others may have their turn. Any other `yield` is only a chance to pause. */
export const END_OF_TURN = 'endOfTurn';

// A view that is at most this much less likely than the first is searched in full. Any other has one turn to show more.
const FULL_SEARCH_LAG = 20;
// The commonest words cost this for each letter.
const LEAST_MEAN = 3;
// Another view may also mend the words beside its edges, and an oddity or two.
const UNSEEN_GAIN = 30;

/** Whether other searches can give up. Names and codes do not stop a key from being sure. */
const isSettled = (leader) =>
    isConvincing(leader) || (leader.margin >= LIMITS.convincingMargin && isClaimed(verdictOn(leader)));

/** Whether the leader's cipher could do better under another view, with the letters that both hide read as well. */
export function mayGainUnder({ first, count, cost, asides }, { view, costsTo }) {
    // Past an aside the two do not give a letter the same place, so its cost under one says nothing of the other.
    if (asides.length + view.asides.length > 0) return true;
    const costUpTo = (letter) => costsTo[Math.max(0, Math.min(costsTo.length - 1, letter - view.first))];
    const shared = Math.min(first + count, view.first + view.count) - Math.max(first, view.first);
    const saved = costUpTo(first) + costUpTo(Infinity) - costUpTo(first + count);
    return cost - view.cost + LEAST_MEAN * (count - Math.max(0, shared)) - saved < UNSEEN_GAIN;
}

/** Letters that read as English once moved were not also changed. */
const provesShuffle = (leader) => leader?.traits.shufflesText && !leader.isForeign && isConvincing(leader);

function deservesTurn({ cipher, view, shufflesText }, leader, isFirstTurn) {
    const [hasCipher, hasView] = [cipher === leader?.cipher, view === leader?.view];
    if (hasCipher && hasView) return true;
    if (!shufflesText && provesShuffle(leader)) return false;
    if (view.lag > WORST_LAG && leader?.margin >= LIMITS.sureMargin && !hasView) return false;
    if (leader && isSettled(leader))
        return isFirstTurn && (hasView || (hasCipher && mayGainUnder(view, leader)));
    return isFirstTurn || hasView || view.lag <= FULL_SEARCH_LAG;
}

/**
 * Gives each job `{ cipher, view, shufflesText, steps }` a turn in order, round after round, until all have ended or
 * the best reading makes them pointless. Gives whether the `budget` ended them first.
 */
export function* takeTurns(jobs, readings, budget) {
    for (let round = 0; jobs.length > 0; round++) {
        const going = [];
        for (const job of jobs) {
            if (!deservesTurn(job, readings[0], round === 0)) continue;
            budget.cipher = job.cipher;
            let step;
            while (!(step = job.steps.next()).done && step.value !== END_OF_TURN) {
                yield;
                if (budget.isSpent()) return true;
            }
            if (!step.done) going.push(job);
        }
        jobs = going;
    }
    return false;
}
