import { loadEnglish } from '../english/model';
import { isClaimed } from '../english/verdict';
import { createRandom, createSearchStream } from '../random';
import { runInSlices } from '../slices';
import { toLetters } from '../text/alphabet';
import { capitalsOf, fitsLimit, TOO_LONG } from '../text/message';
import { createBudget, TIME_LIMIT_MS } from './budget';
import { conclude, openingOf } from './candidates';
import { readCiphertext } from './ciphertext';
import { fewestToTry, jobsFor, openView } from './jobs';
import { cribRefusal } from './known_words';
import { createRanking } from './ranking';
import { SEARCHES } from './searches';
import { takeTurns } from './turns';
import { viewsOf } from './views';

const failure = (error, more) => ({ state: 'failed', error, canTryAnyway: false, candidates: [], ...more });

function lengthRefusal(cipher, ciphers, count, tryAnyway) {
    const fewestOfAll = Math.min(...ciphers.map(fewestToTry));
    const fewest = cipher === 'unknown' || tryAnyway ? fewestOfAll : SEARCHES[cipher].fewestLetters;
    if (count < fewest)
        return failure(`Need at least ${fewest} letters to solve`, { canTryAnyway: count >= fewestOfAll });
}

function noKeyFits({ locked, known }, ranOutOfTime) {
    if (ranOutOfTime) return failure('Time ran out before any key gave the known words');
    const knowsParts = Object.values(known).some((part) => part.length > 0);
    const besides =
        Object.keys(locked).length > 0 ? ' with these locks' : knowsParts ? ' with the known parts' : '';
    return failure(`No key${besides} gives the known words`);
}

/**
 * Finds a key for the `cipher`, or for any if that is 'unknown', in slices that leave the UI free. It rejects with
 * a `ReferenceDataError` if the English data cannot be loaded. docs/architecture.md lists what it takes and gives.
 */
export async function solve({
    cipher,
    text,
    scorer,
    getRandomValues,
    locked = {},
    crib: knownWords = '',
    known = {},
    tryAnyway = false,
    timeLimitMs,
    isCancelled = () => false,
    isStopped = () => false,
    onProgress,
}) {
    const isNamed = cipher !== 'unknown';
    const ciphers = Object.keys(SEARCHES).filter((id) => !isNamed || id === cipher);
    if (ciphers.length === 0) return failure(`Unknown cipher: ${cipher}`);
    if (!fitsLimit(text)) return failure(TOO_LONG);
    const whole = await runInSlices(readCiphertext(text));
    const letterCount = whole.letters.length;
    const tooShort = lengthRefusal(cipher, ciphers, letterCount, tryAnyway);
    if (tooShort) return tooShort;
    const crib = toLetters(capitalsOf(knownWords));
    const badCrib = cribRefusal(knownWords, crib, letterCount);
    if (badCrib) return failure(badCrib);

    const model = await loadEnglish(scorer);
    const hints = isNamed ? { locked, known, crib } : { locked: {}, known: {}, crib };
    const views = await runInSlices(viewsOf(whole, model, Math.min(...ciphers.map(fewestToTry))));
    const likeliest = await runInSlices(openView(views[0], whole, crib));
    /** What the named cipher's search says of the likeliest view. */
    const ask = (part) =>
        SEARCHES[cipher]?.[part]?.(likeliest.ciphertext, { ...hints, crib: likeliest.crib });
    const refusal = ask('refusal');
    if (refusal) return failure(refusal);

    const ranking = createRanking(whole, model);
    const { readings } = ranking;
    const budget = createBudget(timeLimitMs ?? ask('timeLimitMs') ?? TIME_LIMIT_MS, {
        isStopped,
        // Without known words a first key is never far off, and is worth the wait.
        canEnd: () => readings.length > 0 || crib.length > 0,
    });
    const draw = createSearchStream(createRandom(getRandomValues).integer(1, 2 ** 31 - 1));
    const jobs = jobsFor(ciphers, views, { whole, ranking, budget, hints, model, scorer, draw, isNamed });

    function* run() {
        const wasCutShort = yield* takeTurns(jobs, readings, budget);
        const unsplit = yield* openView(
            views.find(({ clear }) => !clear),
            whole,
            crib,
        );
        const asTyped = yield* ranking.weigh(whole, unsplit, 0, readings[0]?.mean);
        return { wasCutShort, ...(yield* conclude(ranking, asTyped, scorer)) };
    }
    const result = await runInSlices(run(), (workedMs) => {
        budget.spend(workedMs);
        const opening = readings.length > 0 ? openingOf(readings[0]) : '';
        onProgress?.({ cipher: budget.cipher, opening, ...budget.progress() });
        return isCancelled();
    });
    if (isCancelled()) return { state: 'cancelled', candidates: [] };

    const { wasCutShort, candidates, isAlreadyEnglish } = result;
    const wasStopped = wasCutShort && isStopped();
    const ranOutOfTime = wasCutShort && !wasStopped;
    if (candidates.length === 0 && !wasStopped) return noKeyFits(hints, ranOutOfTime);
    const adviceOf = (id) =>
        SEARCHES[id].advice?.(likeliest.ciphertext, { ...hints, crib: likeliest.crib }, isNamed);
    const needsAdvice = !isAlreadyEnglish && !isClaimed(candidates[0]?.verdict);
    const advice = (needsAdvice && ciphers.map(adviceOf).find(Boolean)) || null;
    return { state: 'done', candidates, isAlreadyEnglish, ranOutOfTime, wasStopped, letterCount, advice };
}
