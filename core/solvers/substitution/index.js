import { costOf, LETTER_COSTS } from '../../english/costs';
import { spacingsOf } from '../../english/plaintext_cost';
import { chanceOfRival } from '../../english/verdict';
import { ALPHABET, countLetters, invert, toCapitals, toLetters } from '../../text/alphabet';
import { createClimber } from './climber';
import { excerptOf } from './excerpt';
import { searchKeys } from './restarts';

const FEWEST_LETTERS = 50;
const SEARCH_LETTERS = 256;
const POLISH_LETTERS = 1000;
const POLISH_USES_PER_LETTER = 6;
// A letter is doubtful if another meaning costs less than this much more.
const DOUBT_LAG = 25;

const ALL_LETTERS = [...toLetters(ALPHABET)];

/** Besides those locked, the commonest cipher letter stands for E, the next for T, and so on. */
export function frequencyOrderedKey(counts, locked = {}) {
    const key = new Uint8Array(26);
    const [lockedLetters, lockedMeanings] = [Object.keys, Object.values].map((part) =>
        toLetters(part(locked).join('')),
    );
    lockedLetters.forEach((letter, i) => (key[letter] = lockedMeanings[i]));
    const meanings = ALL_LETTERS.filter((letter) => !lockedMeanings.includes(letter));
    meanings.sort((a, b) => LETTER_COSTS[a] - LETTER_COSTS[b] || a - b);
    ALL_LETTERS.filter((letter) => !lockedLetters.includes(letter))
        .sort((a, b) => counts[b] - counts[a] || a - b)
        .forEach((letter, rank) => (key[letter] = meanings[rank]));
    return key;
}

const freeLettersOf = (locked) => ALL_LETTERS.filter((letter) => !locked[ALPHABET[letter]]);

/** Gives the letters that the text never uses their meanings in order, so that a text has one answer. */
function settle(key, unused) {
    const meanings = unused.map((letter) => key[letter]).sort((a, b) => a - b);
    const settled = key.slice();
    unused.forEach((letter, i) => (settled[letter] = meanings[i]));
    return settled;
}

const readingsOf = (excerpt) =>
    spacingsOf(excerpt).map((spacing) => ({ ...spacing, letters: excerpt.letters }));

function* search(ciphertext, { model, draw, locked }) {
    const counts = countLetters(ciphertext.letters);
    const freeLetters = freeLettersOf(locked);
    const used = freeLetters.filter((letter) => counts[letter] > 0);
    const unused = freeLetters.filter((letter) => counts[letter] === 0);
    const keyCost = used.reduce((sum, _, taken) => sum + costOf(1 / (freeLetters.length - taken)), 0);
    const context = { model, draw, freeLetters };

    const excerpt = yield* excerptOf(ciphertext, SEARCH_LETTERS, 0);
    const wider = yield* excerptOf(ciphertext, POLISH_LETTERS, POLISH_USES_PER_LETTER);
    const widerClimbers = [];

    function* proposalFor({ key: found, reading: { isSpaced, climber: searcher } }) {
        const isWhole = wider.letters.length === excerpt.letters.length;
        const climber = isWhole
            ? searcher
            : (widerClimbers[+isSpaced] ??= yield* createClimber(
                  readingsOf(wider).find((each) => each.isSpaced === isSpaced),
                  context,
              ));
        climber.setKey(found);
        const key = settle(isWhole ? found : (yield* climber.polish()).key, unused);
        function* findDoubts() {
            climber.setKey(key);
            const lags = yield* climber.rivalLags(DOUBT_LAG);
            const doubtful = used.filter((letter) => lags[letter] < DOUBT_LAG);
            const wrongLetters = doubtful.reduce(
                (sum, letter) => sum + counts[letter] * chanceOfRival(lags[letter]),
                0,
            );
            return { doubtfulLetters: toCapitals(doubtful), error: wrongLetters / ciphertext.letters.length };
        }
        return { key: { alphabet: toCapitals(invert(key)) }, keyCost, findDoubts };
    }

    for (const found of searchKeys(readingsOf(excerpt), frequencyOrderedKey(counts, locked), context))
        yield found && [yield* proposalFor(found)];
}

function refusal({ letters }, locked) {
    const counts = countLetters(letters);
    const isAnyLeft =
        freeLettersOf(locked).some((letter) => counts[letter] > 0) && freeLettersOf(locked).length > 1;
    return isAnyLeft ? null : 'Every letter is locked, so nothing is left to find';
}

export const substitutionSearch = { fewestLetters: FEWEST_LETTERS, search, refusal };
