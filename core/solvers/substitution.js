import { createRandom, createSearchStream } from '../random';
import { runInSlices } from '../slices';
import { countLetters, invert, toCapitals } from '../text/alphabet';
import { fitsLimit, TOO_LONG } from '../text/message';
import { readCiphertext } from './ciphertext';
import { FEWEST_LETTERS } from './climber';
import { loadEnglishModel } from './english_model';
import { frequencyOrderedKey, MOST_RESTARTS, searchKeys } from './key_search';
import { verdictOn } from './verdict';

const TIME_LIMIT_MS = 10000;
// The last slice and the scoring of the result also fall within the limit.
const CLOSING_MS = 100;

const NO_RESULT = { cipher: 'substitution', bestKey: null, bestScore: null, iterations: 0 };

/** Gives the letters that the text never uses their meanings in order, so that a text has one answer. */
function settleUnusedLetters(key, counts) {
    const unused = [...key.keys()].filter((letter) => counts[letter] === 0);
    const meanings = unused.map((letter) => key[letter]).sort((a, b) => a - b);
    const settled = key.slice();
    unused.forEach((letter, i) => (settled[letter] = meanings[i]));
    return { key: settled, guessedLetters: toCapitals(meanings) };
}

function describeResult({ letters }, progress, scorer) {
    const { key, guessedLetters } = settleUnusedLetters(progress.key, countLetters(letters));
    const fitness = scorer.scoreLetters(letters, key);
    return {
        cipher: 'substitution',
        state: 'done',
        bestKey: { alphabet: toCapitals(invert(key)) },
        bestScore: fitness.total,
        iterations: progress.iterations,
        restarts: progress.restarts,
        fitness,
        guessedLetters,
        verdict: verdictOn({
            costPerLetter: progress.costPerLetter,
            differentLetters: 26 - guessedLetters.length,
            label: fitness.label,
        }),
    };
}

/**
 * Finds the key of a simple substitution, in slices that leave the UI free. Resolves to a run whose `state` is
 * 'done', 'cancelled', or 'failed' with an `error`; rejects if the word data cannot be loaded.
 * `guessedLetters` are the plain letters that the text gives no evidence for.
 */
export async function solveSubstitution(text, options) {
    const {
        scorer,
        getRandomValues,
        isCancelled = () => false,
        onProgress,
        timeLimitMs = TIME_LIMIT_MS,
    } = options;
    const stopAt = Date.now() + timeLimitMs - CLOSING_MS;
    if (!fitsLimit(text)) return { ...NO_RESULT, state: 'failed', error: TOO_LONG };
    const ciphertext = await runInSlices(readCiphertext(text));
    if (ciphertext.letters.length < FEWEST_LETTERS) {
        return { ...NO_RESULT, state: 'failed', error: `Need at least ${FEWEST_LETTERS} letters to solve` };
    }

    const model = await loadEnglishModel(scorer);
    const draw = createSearchStream(createRandom(getRandomValues).integer(1, 2 ** 31 - 1));
    const progress = {
        key: frequencyOrderedKey(ciphertext.letters),
        costPerLetter: Infinity,
        restarts: 0,
        iterations: 0,
    };
    await runInSlices(searchKeys(ciphertext, { model, draw, progress }), () => {
        onProgress?.({
            restarts: progress.restarts,
            mostRestarts: MOST_RESTARTS,
            iterations: progress.iterations,
        });
        return isCancelled() || Date.now() >= stopAt;
    });

    if (isCancelled()) return { ...NO_RESULT, state: 'cancelled', iterations: progress.iterations };
    return describeResult(ciphertext, progress, scorer);
}
