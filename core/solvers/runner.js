import { loadEnglish } from '../english/model';
import { verdictOn } from '../english/verdict';
import { createRandom, createSearchStream } from '../random';
import { runInSlices } from '../slices';
import { fitsLimit, joinMessage, TOO_LONG } from '../text/message';
import { readCiphertext } from './ciphertext';
import { createRanking } from './ranking';
import { SEARCHES } from './searches';
import { findTitle } from './title_line';
import { takeTurns } from './turns';

const TIME_LIMIT_MS = 10000;
// Judging the last keys also falls within the limit.
const CLOSING_MS = 500;
const MOST_CANDIDATES = 5;
const OPENING_LETTERS = 40;

const withoutResult = (state, error) => ({ state, error, candidates: [], title: null });

/** How a plaintext begins, in one line. */
const openingOf = ({ letters, ...parts }) =>
    joinMessage({ ...parts, letters: letters.subarray(0, OPENING_LETTERS) })
        .replace(/\s+/g, ' ')
        .trim();

/** The best readings, each with its own verdict. The text as it stands is a rival of them all. */
function* conclude(ranking, ciphertext, scorer) {
    const asTyped = yield* ranking.weigh(ciphertext, 0);
    const candidates = [];
    for (const reading of ranking.readings.slice(0, MOST_CANDIDATES)) {
        const { cipher, key, message, findDoubts } = reading;
        const { error = reading.error, ...doubts } = findDoubts ? yield* findDoubts() : {};
        const risk = ranking.riskOf(reading, asTyped);
        const verdict = verdictOn({ ...reading, error, risk });
        const fitness = scorer.scoreLetters(message.letters);
        candidates.push({ cipher, key, opening: openingOf(message), fitness, verdict, ...doubts });
        yield;
    }
    const isAlreadyEnglish = asTyped.total <= ranking.readings[0].total && verdictOn(asTyped) === 'english';
    return { candidates, isAlreadyEnglish };
}

function* run(ciphers, ciphertext, context, clock) {
    const ranking = createRanking(ciphertext, context.model);
    const searches = ciphers.map((cipher) => {
        const propose = (proposals) => ranking.add(cipher, proposals);
        return { cipher, steps: SEARCHES[cipher].search(ciphertext, { ...context, propose }) };
    });
    const ranOutOfTime = yield* takeTurns(searches, ranking.readings, clock);
    return { ranOutOfTime, ...(yield* conclude(ranking, ciphertext, context.scorer)) };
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
    isCancelled = () => false,
    onProgress,
    timeLimitMs = TIME_LIMIT_MS,
}) {
    const asked = Object.keys(SEARCHES).filter((id) => cipher === 'unknown' || id === cipher);
    if (asked.length === 0) return withoutResult('failed', 'This cipher cannot be solved without its key');
    if (!fitsLimit(text)) return withoutResult('failed', TOO_LONG);
    const whole = await runInSlices(readCiphertext(text));
    const fewest = Math.min(...asked.map((id) => SEARCHES[id].fewestLetters));
    if (whole.letters.length < fewest)
        return withoutResult('failed', `Need at least ${fewest} letters to solve`);

    const model = await loadEnglish(scorer);
    const { title = null, ciphertext = whole } = (await runInSlices(findTitle(whole, model, fewest))) ?? {};
    const refusal = SEARCHES[cipher]?.refusal?.(ciphertext, locked);
    if (refusal) return withoutResult('failed', refusal);

    const ciphers = asked.filter((id) => SEARCHES[id].fewestLetters <= ciphertext.letters.length);
    const draw = createSearchStream(createRandom(getRandomValues).integer(1, 2 ** 31 - 1));
    const context = { model, scorer, draw, locked: cipher === 'unknown' ? {} : locked };
    const clock = { cipher: ciphers[0], isOut: false };
    const result = await runInSlices(run(ciphers, ciphertext, context, clock), (workedMs) => {
        clock.isOut = workedMs >= timeLimitMs - CLOSING_MS;
        onProgress?.({ cipher: clock.cipher, share: Math.min(1, workedMs / timeLimitMs) });
        return isCancelled();
    });
    return isCancelled() ? withoutResult('cancelled') : { state: 'done', title, ...result };
}
