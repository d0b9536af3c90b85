import { costOf } from '../../english/costs';
import { spacingsOf } from '../../english/spacing';
import { chanceOfRival } from '../../english/verdict';
import { WORD_END } from '../../english/parse_step';
import { BREAK } from '../../fitness/quadgram_index';
import { ALPHABET, countLetters, invert, toCapitals, toLetters } from '../../text/alphabet';
import { createClimbs } from './climbs';
import { excerptOf } from './excerpt';
import { fillByFrequency } from './frequency_order';
import { climbInRestarts } from './restarts';

const FEWEST_LETTERS = 50;
const SEARCH_LETTERS = 256;
const POLISH_LETTERS = 1000;
const POLISH_USES_PER_LETTER = 6;
// A letter is doubtful if another meaning costs less than this much more.
const DOUBT_LAG = 25;

const ALL_LETTERS = [...toLetters(ALPHABET)];

const freeLettersOf = (locked) => ALL_LETTERS.filter((letter) => !locked[ALPHABET[letter]]);

/** Besides those locked, the commonest cipher letter stands for E, the next for T, and so on. */
export function frequencyOrderedKey(counts, locked = {}) {
    const key = new Uint8Array(26);
    const [lockedLetters, lockedMeanings] = [Object.keys, Object.values].map((part) =>
        toLetters(part(locked).join('')),
    );
    lockedLetters.forEach((letter, i) => (key[letter] = lockedMeanings[i]));
    return fillByFrequency(key, freeLettersOf(locked), counts, (plain) => lockedMeanings.includes(plain));
}

/** Gives the letters that the text never uses their meanings in order, so that a text has one answer. */
function settle(key, unused) {
    const meanings = unused.map((letter) => key[letter]).sort((a, b) => a - b);
    const settled = key.slice();
    unused.forEach((letter, i) => (settled[letter] = meanings[i]));
    return settled;
}

function withBreaks(letters, marks) {
    const symbols = [BREAK];
    letters.forEach((letter, i) => symbols.push(...(marks[i] === WORD_END ? [letter, BREAK] : [letter])));
    return Uint8Array.from(symbols);
}

/** The ways to read an excerpt, each with the `symbols` that its letter model scores. */
function readingsOf(excerpt, model) {
    const { letters } = excerpt;
    return spacingsOf(excerpt).map((spacing) => ({
        ...spacing,
        letters,
        symbols: spacing.isSpaced ? withBreaks(letters, spacing.marks) : letters,
        tables: spacing.isSpaced ? model.spaced : model.unspaced,
    }));
}

function* search(ciphertext, { model, draw, hints: { locked }, propose }) {
    const counts = countLetters(ciphertext.letters);
    const freeLetters = freeLettersOf(locked);
    const used = freeLetters.filter((letter) => counts[letter] > 0);
    const unused = freeLetters.filter((letter) => counts[letter] === 0);
    const keyCost = used.reduce((sum, _, taken) => sum + costOf(1 / (freeLetters.length - taken)), 0);
    const context = { model, draw, freeLetters, startKey: frequencyOrderedKey(counts, locked) };

    const readings = readingsOf(yield* excerptOf(ciphertext, SEARCH_LETTERS, 0), model);
    const isWhole = readings[0].letters.length >= ciphertext.newLetters;
    const widerReadings = isWhole
        ? readings
        : readingsOf(yield* excerptOf(ciphertext, POLISH_LETTERS, POLISH_USES_PER_LETTER), model);

    function* findDoubts(climbs, key) {
        const lags = yield* climbs.rivalLags(key, DOUBT_LAG);
        const doubtful = used.filter((letter) => lags[letter] < DOUBT_LAG);
        const wrong = doubtful.reduce((sum, letter) => sum + counts[letter] * chanceOfRival(lags[letter]), 0);
        return { doubtfulLetters: toCapitals(doubtful), error: wrong / ciphertext.letters.length };
    }

    yield* climbInRestarts(readings, context, function* offer(found) {
        const wider = widerReadings[readings.indexOf(found.reading)];
        const climbs = (wider.climbs ??= yield* createClimbs(wider, context));
        const key = settle((isWhole ? found : yield* climbs.polish(found.key)).key, unused);
        return yield* propose([
            {
                key: { alphabet: toCapitals(invert(key)) },
                keyCost,
                findDoubts: () => findDoubts(climbs, key),
            },
        ]);
    });
}

function refusal({ letters }, { locked }) {
    const counts = countLetters(letters);
    const freeLetters = freeLettersOf(locked);
    const isAnyLeft = freeLetters.length > 1 && freeLetters.some((letter) => counts[letter] > 0);
    return isAnyLeft ? null : 'Every letter is locked, so nothing is left to find';
}

export const substitutionSearch = { fewestLetters: FEWEST_LETTERS, bendsText: true, search, refusal };
