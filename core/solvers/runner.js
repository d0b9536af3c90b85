import { loadEnglish } from '../english/model';
import { isClaimed, LIMITS, mayBeEnglish } from '../english/verdict';
import { createRandom, createSearchStream } from '../random';
import { runInSlices } from '../slices';
import { toLetters } from '../text/alphabet';
import { capitalsOf, fitsLimit, TOO_LONG } from '../text/message';
import { candidateOf, openingOf } from './candidate';
import { readCiphertext } from './ciphertext';
import { fewestToTry } from './jobs';
import { cribRefusal } from './known_words';
import { createRun } from './run';
import { SEARCHES } from './searches';

const WRONG_CRIB = 'Another key reads better without the known words. Check their spelling, or clear them.';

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
    const crib = toLetters(capitalsOf(knownWords));
    const hints = isNamed ? { locked, known, crib } : { locked: {}, known: {}, crib };
    const tooShort = lengthRefusal(cipher, ciphers, letterCount, tryAnyway);
    // A search may know that it needs more still.
    if (tooShort)
        return {
            ...tooShort,
            error: (letterCount > 0 && SEARCHES[cipher]?.refusal?.(whole, hints)) || tooShort.error,
        };
    const badCrib = cribRefusal(knownWords, crib, letterCount);
    if (badCrib) return failure(badCrib);

    const draw = createSearchStream(createRandom(getRandomValues).integer(1, 2 ** 31 - 1));
    const model = await loadEnglish(scorer);
    const request = { whole, ciphers, isNamed, hints, timeLimitMs, isStopped, model, scorer, draw };
    const { ask, readings, budget, search } = await runInSlices(createRun(request));
    const refusal = isNamed && ask('refusal');
    if (refusal) return failure(refusal);

    function* conclude() {
        const { shown, ...result } = yield* search();
        const candidates = [];
        for (const reading of shown) {
            candidates.push(candidateOf(reading, scorer));
            yield;
        }
        return { ...result, candidates, hasLead: shown[0]?.margin >= LIMITS.sureMargin };
    }
    const result = await runInSlices(conclude(), (workedMs) => {
        budget.spend(workedMs);
        const opening = readings.length > 0 ? openingOf(readings[0]) : '';
        onProgress?.({ cipher: budget.cipher, opening, ...budget.progress() });
        return isCancelled();
    });
    if (isCancelled()) return { state: 'cancelled', candidates: [] };

    const { wasCutShort, candidates, asTyped, doubtsCrib, hasLead } = result;
    const wasStopped = wasCutShort && isStopped();
    const ranOutOfTime = wasCutShort && !wasStopped;
    if (candidates.length === 0 && !wasStopped) return noKeyFits(hints, ranOutOfTime);
    return {
        state: 'done',
        candidates,
        isAllClear: asTyped !== null,
        isAlreadyEnglish: asTyped !== null && mayBeEnglish(asTyped),
        ranOutOfTime,
        wasStopped,
        letterCount,
        advice:
            (!asTyped &&
                !isClaimed(candidates[0]?.verdict) &&
                (doubtsCrib ? WRONG_CRIB : !hasLead && ask('advice'))) ||
            null,
    };
}
