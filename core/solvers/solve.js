import { loadEnglish } from '../english/model';
import { mayBeEnglish } from '../english/verdict';
import { createRandom, createSearchStream } from '../random';
import { runInSlices } from '../slices';
import { toLetters } from '../text/alphabet';
import { capitalsOf, fitsLimit, TOO_LONG } from '../text/message';
import { timeLimitOf } from './budget';
import { candidateOf, openingOf } from './candidate';
import { readCiphertext } from './ciphertext';
import { cribFailure, failure, lengthFailure, noKeyFits } from './refusals';
import { createRun } from './run';
import { SEARCHES } from './searches';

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
    timeLimitMs = timeLimitOf(cipher),
    isCancelled = () => false,
    isStopped = () => false,
    onProgress,
}) {
    const isNamed = cipher !== 'unknown';
    const ciphers = Object.keys(SEARCHES).filter((id) => !isNamed || id === cipher);
    if (ciphers.length === 0) return failure(`Unknown cipher: ${cipher}`);
    if (!fitsLimit(text)) return failure(TOO_LONG);
    const whole = await runInSlices(readCiphertext(text));
    const crib = toLetters(capitalsOf(knownWords));
    const hints = isNamed ? { locked, known, crib } : { locked: {}, known: {}, crib };
    const request = { whole, ciphers, isNamed, hints, timeLimitMs, isStopped, scorer };
    const badRequest = lengthFailure(request, tryAnyway) ?? cribFailure(request, knownWords);
    if (badRequest) return badRequest;

    const draw = createSearchStream(createRandom(getRandomValues).integer(1, 2 ** 31 - 1));
    const model = await loadEnglish(scorer);
    const { ask, readings, budget, search } = await runInSlices(createRun({ ...request, model, draw }));
    const refusal = isNamed && ask('refusal');
    if (refusal) return failure(refusal);

    function* conclude() {
        const { shown, ...result } = yield* search();
        const candidates = [];
        for (const reading of shown) {
            candidates.push(candidateOf(reading, scorer));
            yield;
        }
        return { ...result, candidates };
    }
    const result = await runInSlices(conclude(), (workedMs) => {
        budget.spend(workedMs);
        const opening = readings.length > 0 ? openingOf(readings[0]) : '';
        onProgress?.({ cipher: budget.cipher, opening, ...budget.progress() });
        return isCancelled();
    });
    if (isCancelled()) return { state: 'cancelled', candidates: [] };

    const { wasCutShort, candidates, asTyped, advice } = result;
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
        letterCount: whole.letters.length,
        advice,
    };
}
