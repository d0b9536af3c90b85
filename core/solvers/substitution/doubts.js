// How far a finding can be trusted: letter by letter, and in the pattern that it follows.
import { chanceOfRival } from '../../english/verdict';
import { UNKNOWN } from '../../english/word_model';
import { toCapitals } from '../../text/alphabet';
import { climbsOf } from './climbs';
import { freeLettersOf } from './givens';
import { ENOUGH_LETTERS } from './tracks';

// A letter is doubtful if another meaning costs less than this much more.
const DOUBT_LAG = 25;
// Names and codes are spelt as their makers like, so what the words say of their letters counts for this much.
const UNVOUCHED_WEIGHT = 1 / 3;
// What a keyword that no search can spell would cost, from what a shuffled alphabet asks for the same meanings.
const UNSEEN_KEYWORD = { share: 0.85, less: 45 };
const MOST_PATTERN_RISK = 0.15;
// What stands before a word and after it, with a bar for the word.
const IN_CODE = /[\d_{]\||\|[\d_{}]/;
const SENTENCE_END = /[.!?\n]/;

/** The cipher letters that stand in some ordinary word: a known one, and neither a name nor part of a code. */
function vouchedLetters({ key, track: { spacing } }, { cases, gaps }) {
    const vouched = new Set();
    for (const { start, end, id } of spacing.parseUnder(key).words()) {
        const [first, last] = [spacing.places[start], spacing.places[end - 1]];
        const isName = first > 0 && cases[first] < cases[last] && !SENTENCE_END.test(gaps[first]);
        if (id === UNKNOWN || isName || IN_CODE.test(`${gaps[first]}|${gaps[last + 1]}`)) continue;
        for (let i = start; i < end; i++) vouched.add(spacing.letters[i]);
    }
    return vouched;
}

/** For each cipher letter, how much dearer the words get if it has any other meaning. */
export function* lagsOf(finding, context) {
    const lags = [...(yield* (yield* climbsOf(finding.track, context)).rivalLags(finding.key))];
    const vouched = vouchedLetters(finding, context.ciphertext);
    for (const letter of freeLettersOf(finding.track.given))
        if (!vouched.has(letter)) lags[letter] *= UNVOUCHED_WEIGHT;
    return lags;
}

/**
 * A finding's `doubtfulLetters`, the share of the text that is expected to be wrong, and its `pattern` and `keyword`
 * if no other pattern, known or not, comes close.
 */
export function* findDoubts(finding, findings, context) {
    const { key, track, keyCost, total, pattern } = finding;
    const { counts, ciphertext } = context;
    const { shuffledCost, locksCost } = findings;
    const rivals = findings.within().filter(({ name }) => name !== finding.name);
    const unseenCost = UNSEEN_KEYWORD.share * (shuffledCost + locksCost) - UNSEEN_KEYWORD.less - locksCost;
    // To swap two meanings is also to leave the pattern.
    const saving = pattern ? Math.max(0, unseenCost - keyCost) : 0;
    const lags = (yield* lagsOf(finding, context)).map((lag) => lag + saving);
    for (const rival of rivals)
        for (let letter = 0; letter < 26; letter++)
            if (rival.key[letter] !== key[letter]) lags[letter] = Math.min(lags[letter], rival.total - total);

    const doubtful = freeLettersOf(track.given).filter(
        (letter) => counts[letter] > 0 && lags[letter] < DOUBT_LAG,
    );
    const wrong = doubtful.reduce((sum, letter) => sum + counts[letter] * chanceOfRival(lags[letter]), 0);
    const { length } = ciphertext.letters;
    // The shorter the text, the more of its rivals no climb has met, and the more one wrong word matters.
    const error = (wrong / length) * Math.max(1, ENOUGH_LETTERS / length) ** 2;

    const patternLags = [saving, ...rivals.map((rival) => rival.total - total)];
    const isSure = patternLags.reduce((risk, lag) => risk + chanceOfRival(lag), 0) <= MOST_PATTERN_RISK;
    return { doubtfulLetters: toCapitals(doubtful), error, ...(isSure && pattern?.names) };
}
