import { loadEnglish } from '../english/model';
import { verdictOn } from '../english/verdict';
import { createRandom, createSearchStream } from '../random';
import { runInSlices } from '../slices';
import { fitsLimit, TOO_LONG } from '../text/message';
import { readCiphertext } from './ciphertext';
import { createRanking } from './ranking';
import { SEARCHES } from './searches';
import { findTitle } from './title_line';
import { takeTurns } from './turns';

const TIME_LIMIT_MS = 10000;
// Judging the last keys also falls within the limit.
const CLOSING_MS = 600;
const MOST_CANDIDATES = 5;

const withoutResult = (state, error) => ({ state, error, candidates: [], title: null });

function* run(ciphers, ciphertext, context, clock) {
    const ranking = createRanking(ciphertext, context.model);
    const searches = ciphers.map((cipher) => {
        const propose = (proposals) => ranking.add(cipher, proposals);
        return { cipher, steps: SEARCHES[cipher].search(ciphertext, { ...context, propose }) };
    });
    const ranOutOfTime = yield* takeTurns(searches, ranking.readings, clock);

    const asTyped = yield* ranking.weigh(ciphertext, 0);
    const isAlreadyEnglish = asTyped.total <= ranking.readings[0].total && verdictOn(asTyped) === 'english';
    const candidates = [];
    for (const reading of ranking.readings.slice(0, MOST_CANDIDATES)) {
        const { error = reading.error, ...doubts } = reading.findDoubts ? yield* reading.findDoubts() : {};
        const risk = ranking.riskOf(reading, [...ranking.readings, asTyped]);
        const verdict = verdictOn({ ...reading, error: Math.max(error, risk / 2) });
        const fitness = context.scorer.scoreLetters(reading.message.letters);
        candidates.push({
            cipher: reading.cipher,
            key: reading.key,
            fitness,
            verdict,
            ...doubts,
            debug: { ...reading, error, risk },
        });
        yield;
    }
    return { state: 'done', candidates, ranOutOfTime, isAlreadyEnglish };
}

export async function solve(options) {
    const {
        cipher,
        text,
        scorer,
        getRandomValues,
        locked = {},
        isCancelled = () => false,
        onProgress,
        timeLimitMs = TIME_LIMIT_MS,
    } = options;
    const asked =
        cipher === 'unknown' ? Object.keys(SEARCHES) : Object.keys(SEARCHES).filter((id) => id === cipher);
    if (asked.length === 0) return withoutResult('failed', 'This cipher cannot be solved without its key');
    if (!fitsLimit(text)) return withoutResult('failed', TOO_LONG);
    const whole = await runInSlices(readCiphertext(text));
    const fewest = Math.min(...asked.map((id) => SEARCHES[id].fewestLetters));
    if (whole.letters.length < fewest)
        return withoutResult('failed', `Need at least ${fewest} letters to solve`);

    const model = await loadEnglish(scorer);
    const { title = null, ciphertext = whole } = (await runInSlices(findTitle(whole, model, fewest))) ?? {};
    const ciphers = asked.filter((id) => SEARCHES[id].fewestLetters <= ciphertext.letters.length);
    const refusal = SEARCHES[cipher]?.refusal?.(ciphertext, locked);
    if (refusal) return withoutResult('failed', refusal);

    const draw = createSearchStream(createRandom(getRandomValues).integer(1, 2 ** 31 - 1));
    const context = { model, scorer, draw, locked: cipher === 'unknown' ? {} : locked };
    const clock = { cipher: ciphers[0], isOut: false };
    const result = await runInSlices(run(ciphers, ciphertext, context, clock), (workedMs) => {
        clock.isOut = workedMs >= timeLimitMs - CLOSING_MS;
        onProgress?.({ cipher: clock.cipher, share: Math.min(1, workedMs / timeLimitMs) });
        return isCancelled();
    });
    return isCancelled() ? withoutResult('cancelled') : { ...result, title };
}
