import LETTER_FREQUENCIES from '../../assets/english/letter_frequencies.json';
import { withBreaks } from '../fitness/quadgram_index';
import { countLetters, toLetters } from '../text/alphabet';
import { excerptOf } from './ciphertext';
import { createClimber, FEWEST_LETTERS } from './climber';
import { ENGLISH_COST } from './verdict';
import { judgeSpaced, judgeUnspaced } from './word_judge';

export const MOST_RESTARTS = 20;

// All figures were set by trial on texts that are neither in the reference data nor in the benchmark.
const WAVE = { swaps: 10000, hot: 21, cold: 13 };
const REFINEMENT = { swaps: 10000, hot: 11, cold: 8 };
// Word breaks make the landscape steeper.
const SPACED_HEAT = 1.3;

const SEARCH_LETTERS = 256;
const POLISH_LETTERS = 1500;
const POLISH_USES_PER_LETTER = 6;

// A result within this cost of the best so far may be a few wrong words from beating it.
const WORTH_REFINING = 80;
// A way of reading the breaks that trails by more than this for each letter is given up.
const HOPELESS_LAG = 1.5;

/** The commonest cipher letter stands for E, the next for T, and so on. */
export function frequencyOrderedKey(letters) {
    const counts = countLetters(letters);
    const english = toLetters(Object.keys(LETTER_FREQUENCIES).join(''));
    const key = new Uint8Array(26);
    [...counts.keys()]
        .sort((a, b) => counts[b] - counts[a] || a - b)
        .forEach((letter, rank) => (key[letter] = english[rank]));
    return key;
}

/** Whether a word cost is low enough to ease off. A short text needs less, since a key can bend it further. */
const isConvincing = (cost, letterCount) => cost < Math.min(9 * letterCount, 10.5 * letterCount - 200);

/** Longer texts lead to their key more surely, and each try costs more. */
const effortFor = (letterCount) => Math.sqrt(FEWEST_LETTERS / letterCount);

/** What the breaks cost if they fall by chance. A reading that ignores them has still to account for them. */
function costOfChanceBreaks({ letters, wordEnds }) {
    if (!wordEnds) return 0;
    const rate = wordEnds.length / (letters.length + 1);
    return -10 * letters.length * (rate * Math.log10(rate) + (1 - rate) * Math.log10(1 - rate));
}

function climberFor(text, trustsBreaks, { model, draw, progress }) {
    return createClimber({
        symbols: trustsBreaks ? withBreaks(text.letters, text.wordEnds) : text.letters,
        table: trustsBreaks ? model.spacedTable : model.unspacedTable,
        judge: (trustsBreaks ? judgeSpaced : judgeUnspaced)(text, model),
        draw,
        progress,
    });
}

/** The ways to read a text: with its breaks as word breaks, where they may be, and without them. */
function readingsOf(text) {
    const unspaced = { trustsBreaks: false, surcharge: costOfChanceBreaks(text), heat: 1, bestTotal: null };
    return text.wordEnds
        ? [{ trustsBreaks: true, surcharge: 0, heat: SPACED_HEAT, bestTotal: null }, unspaced]
        : [unspaced];
}

/** One restart: heats and cools up to `waves` times, and gives the key with the best words. */
function* climb({ climber, heat }, startKey, waves, letterCount) {
    climber.setKey(startKey);
    let best = { cost: Infinity };
    for (let wave = 0; wave < waves && !isConvincing(best.cost, letterCount); wave++) {
        yield* climber.anneal(WAVE.swaps, heat * WAVE.hot, heat * WAVE.cold);
        const polished = yield* climber.polish();
        if (polished.cost < best.cost) best = polished;
    }
    return best;
}

function* refine({ climber }, key, letterCount) {
    climber.setKey(key);
    yield* climber.refine(REFINEMENT.swaps * effortFor(letterCount), REFINEMENT.hot, REFINEMENT.cold);
    return yield* climber.polish();
}

/**
 * Searches for the key, and keeps `progress` up to date so that it can be stopped at any pause:
 * `key` (cipher letter to plain letter), its `costPerLetter`, `restarts` and `iterations`.
 */
export function* searchKeys(ciphertext, context) {
    const { progress } = context;
    const startKey = progress.key;
    const text = yield* excerptOf(ciphertext, SEARCH_LETTERS, 0);
    const letterCount = text.letters.length;
    const readings = readingsOf(text);
    let best = { cost: Infinity, total: Infinity };
    let agreeing = 0;
    const isSettled = () => isConvincing(best.cost, letterCount);
    // Restarts can agree on a wrong key, so agreement counts only for one that reads as English.
    const isAgreed = () =>
        isSettled() ? agreeing >= 3 : agreeing >= 5 && best.cost < ENGLISH_COST * letterCount;
    const isHopeful = ({ bestTotal }) => (bestTotal ?? 0) < best.total + HOPELESS_LAG * letterCount;

    while (progress.restarts < MOST_RESTARTS && !isAgreed()) {
        const hopeful = isSettled() ? [best.reading] : readings.filter(isHopeful);
        const reading = hopeful[progress.restarts % hopeful.length];
        reading.climber ??= yield* climberFor(text, reading.trustsBreaks, context);

        // Easy texts end early, so later restarts can afford to try harder.
        const waves = isSettled() ? 2 : 4 + 0.6 * progress.restarts;
        let found = yield* climb(reading, startKey, waves * effortFor(letterCount), letterCount);
        if (found.cost + reading.surcharge < best.total + WORTH_REFINING)
            found = yield* refine(reading, found.key, letterCount);

        const total = found.cost + reading.surcharge;
        reading.bestTotal = Math.min(total, reading.bestTotal ?? total);
        if (total === best.total) agreeing++;
        if (total < best.total) {
            best = { ...found, total, reading };
            agreeing = 1;
            Object.assign(progress, { key: best.key, costPerLetter: best.cost / letterCount });
        }
        progress.restarts++;
    }

    if (text === ciphertext) return;
    const widerText = yield* excerptOf(ciphertext, POLISH_LETTERS, POLISH_USES_PER_LETTER);
    const climber = yield* climberFor(widerText, best.reading.trustsBreaks, context);
    climber.setKey(best.key);
    progress.key = (yield* climber.polish()).key;
}
