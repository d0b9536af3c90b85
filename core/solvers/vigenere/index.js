import { spacingsOf } from '../../english/spacing';
import { isConvincing } from '../../english/verdict';
import { END_OF_TURN } from '../turns';
import { beamKeys } from './beam';
import { createKeyJudge } from './key_judge';
import { climbLoosely } from './loose_climb';
import { likeliestOf, OPEN, plansFor } from './plans';

// More letters add time and no certainty.
const MOST_LETTERS = 1000;
// The cheapest English and the cheapest key, for each letter. A length that would lose even so is not tried.
const LEAST_MEAN = 4.5;
const SURE_ERROR = 0.01;
const RUNNERS_UP = 6;
// Known words that are longer than the key give all of it. These many such keys are judged whatever their columns say.
const GIVEN_KEYS = 12;
// For letters unlike English's, a multiple of the true length often ranks first. So its divisors are tried too.
const LOOSE_PLANS = 8;

/** Each round tries more plans, up to `lag` behind the likeliest, with more `work`: a beam's width times its letters. */
const ROUNDS = [
    { most: 2, lag: 30, work: 2500 },
    { most: 8, lag: 60, work: 8000 },
    { most: 40, lag: 100, work: 1500 },
    { most: 8, lag: 80, work: 24000 },
];

/** A key's halves, and its thirds: a multiple of the true length reads nearly as well as the length itself. */
const partsOf = (shifts) =>
    [2, 3]
        .filter((parts) => shifts.length % parts === 0)
        .map((parts) => shifts.length / parts)
        .map((size) =>
            Array.from({ length: shifts.length / size }, (_, i) => shifts.slice(i * size, (i + 1) * size)),
        );

/** The text's first letters under each of its spacings, with a judge of keys on them. */
function samplesOf({ letters: all, spacing, isNew }, model) {
    const letters = all.subarray(0, Math.min(MOST_LETTERS, isNew.lastIndexOf(1) + 1));
    return spacingsOf(spacing).map(({ isSpaced, marks, surcharge }) => {
        const sample = {
            letters,
            marks: marks.subarray(0, letters.length),
            tables: isSpaced ? model.spaced : model.unspaced,
            surcharge: (surcharge * letters.length) / all.length,
        };
        return { ...sample, ...createKeyJudge(sample, model) };
    });
}

const looseStarts = (plans) =>
    plans
        .filter((plan, i) => i < 2 || plans[0].length % plan.length === 0)
        .slice(0, LOOSE_PLANS)
        .map((plan) => [plan, likeliestOf(plan)]);

function* search(ciphertext, { model, hints, propose }) {
    const samples = samplesOf(ciphertext, model);
    const { letters } = samples[0];
    // Known words may stand past the sample, but a text that long needs no help.
    const crib = letters.length < MOST_LETTERS ? hints.crib : [];
    const plans = yield* plansFor(letters, crib);
    const given = plans.filter(({ fixed }) => !fixed.includes(OPEN)).slice(0, GIVEN_KEYS);
    let standing = yield* propose(given.map((plan) => samples[0].weigh(likeliestOf(plan))));
    let best = { total: Infinity };

    function* tryKeys(sample, keys, plan) {
        const found = yield* sample.bestOf(keys, plan.fixed, best.total);
        if (found[0].total < best.total) {
            best = { ...found[0], plan, sample };
            standing = yield* propose([best]);
        }
        return found;
    }

    function* tryLoosely(starts) {
        for (const [plan, start] of starts) {
            const { shifts, error } = yield* climbLoosely(letters, plan, start, model);
            standing = yield* propose([{ ...samples[0].weigh(shifts), error }]);
        }
    }

    // A long key can be bent to hold wrong words, and only the true key shows that up.
    if (crib.length > 0) yield* tryLoosely(looseStarts(yield* plansFor(letters, [])));

    for (const round of plans.length > 0 ? ROUNDS : []) {
        // Once a key convinces, one wider beam on its plan is the last try.
        const isLast = best.plan && isConvincing(standing);
        const chosen = isLast
            ? [best.plan]
            : plans.slice(0, round.most).filter(({ cost }) => cost <= plans[0].cost + round.lag);
        const found = [];
        for (const sample of samples) {
            if (best.plan && isConvincing(standing) && sample !== best.sample) continue;
            for (const plan of chosen) {
                if (LEAST_MEAN * (plan.length + letters.length) > best.total) continue;
                found.push(
                    ...(yield* tryKeys(sample, yield* beamKeys(sample, model, plan, round.work), plan)),
                );
                if (round !== ROUNDS[0]) yield END_OF_TURN;
            }
        }
        for (const keys of crib.length === 0 ? partsOf(best.shifts.subarray(0, best.key.keyword.length)) : [])
            yield* tryKeys(best.sample, keys, { length: keys[0].length, fixed: best.plan.fixed });
        standing = yield* propose(found.sort((a, b) => a.total - b.total).slice(0, RUNNERS_UP));
        if (round === ROUNDS[0] && (standing.isForeign || !isConvincing(standing))) {
            yield END_OF_TURN;
            yield* tryLoosely([[best.plan, best.shifts], ...looseStarts(plans)]);
        }
        if (isLast || (isConvincing(standing) && (standing.proposal.error ?? 0) < SURE_ERROR)) return;
        yield END_OF_TURN;
    }
}

/** The key that reads the same text from `skipped` letters further on. */
function keyFrom({ keyword }, skipped) {
    const turn = skipped % keyword.length;
    return { keyword: keyword.slice(turn) + keyword.slice(0, turn) };
}

export const vigenereSearch = { fewestLetters: 12, keyFrom, search };
