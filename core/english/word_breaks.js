import { runInSlices } from '../slices';
import { toCapitals } from '../text/alphabet';
import { partsOf } from '../text/clear_parts';
import { joinMessage, splitMessage } from '../text/message';
import { createRespacer } from '../text/punctuation';
import { loadWords } from './model';
import { costAsWords, createParse } from './parse';
import { JOINED, UNMARKED } from './parse_step';
import { readSpacing } from './spacing';
import { areSpacers, markSpacers, placesOfSpacers, SPACER_COST, X } from './x_spacing';

const WORDS_PER_STEP = 1000;
const SAMPLE_CHARACTERS = 400;
// Blocks cut words apart, which costs far more than this for each letter. True spaces cost a little where a word is unknown.
const TRUE_SPACES_LAG = 1;
// An X is judged by this many letters on each side at most.
const X_REACH = 10;
// A space seldom stands beside another, or at an end.
const NO_WORD_COST = 12;
const AFTER_APOSTROPHE = /^(?:S|T|D|M|LL|RE|VE)$/;

/** Only a space between two numbers says anything. */
const withoutBlockSpaces = (text) => text.replace(/(\d\s(?=\d))|\s/g, '$1');

/** Whether a text's spaces already stand between its words, as in “hello world again”. */
function hasTrueSpaces(text, model) {
    const sample = text.slice(0, SAMPLE_CHARACTERS);
    const { letters, gaps } = splitMessage(sample);
    const parse = createParse(model, readSpacing(gaps));
    parse.follow(letters);
    return (
        /\S\s+\S/.test(sample) &&
        parse.cost() <= costAsWords(model, letters) + TRUE_SPACES_LAG * letters.length
    );
}

/** The places where X is a space, and not a letter of NEXT or SIX. */
function* spacersIn(letters, model) {
    const spacers = [];
    const costOf = (from, to) => (from < to ? costAsWords(model, letters.subarray(from, to)) : NO_WORD_COST);
    for (const place of placesOfSpacers(letters)) {
        const from = Math.max(place - X_REACH, (spacers[spacers.length - 1] ?? -1) + 1);
        const next = letters.indexOf(X, place + 1);
        const to = Math.min(place + 1 + X_REACH, next < 0 ? letters.length : next);
        if (costOf(from, place) + SPACER_COST + costOf(place + 1, to) < costOf(from, to)) spacers.push(place);
        yield;
    }
    return areSpacers(spacers, letters) ? spacers : [];
}

function* breakIntoWords(text, clear, model) {
    if (hasTrueSpaces(text, model)) return text;
    const joined = withoutBlockSpaces(text);
    yield;
    const { letters, cases, gaps } = splitMessage(joined, clear);
    if (letters.length === 0) return joined;
    yield;
    // Punctuation still tells where some words end.
    const marks = readSpacing(gaps).marks.map((mark) => (mark === JOINED ? UNMARKED : mark));
    const parse = createParse(model, { marks: markSpacers(marks, yield* spacersIn(letters, model)) });
    yield* parse.followInSteps(letters);

    const respace = createRespacer();
    const pieces = [];
    let last = 0;
    for (const { start, end } of parse.words()) {
        const gap = gaps.slice(last, start + 1).join('');
        const word = letters.subarray(start, end);
        const isContraction = /^['’]$/.test(gap) && AFTER_APOSTROPHE.test(toCapitals(word));
        const inner = ['', ...gaps.slice(start + 1, end), ''];
        const place = { isFirst: last === 0, isAfterS: toCapitals([letters[last - 1]]) === 'S' };
        pieces.push(
            isContraction ? gap : respace(gap, place),
            joinMessage({ letters: word, cases: cases.subarray(start, end), gaps: inner }),
        );
        last = end;
        if (pieces.length % WORDS_PER_STEP === 0) yield;
    }
    return pieces.join('') + respace(gaps.slice(last).join(''), { isLast: true });
}

/** Word breaks go in the hidden stretches alone, which keep the white space that sets them off. */
function* breakStretches(text, clear, model) {
    const { stretches, refill } = partsOf(text, clear);
    const spaced = [];
    for (const stretch of stretches) {
        const words = yield* breakIntoWords(stretch.trim(), clear, model);
        spaced.push(stretch.replace(stretch.trim(), () => words));
        yield;
    }
    return refill(spaced);
}

/** The text without its block spaces, and with a space at each likely word break. One that has them is left alone. */
export const splitWords = async (text, clear) => runInSlices(breakStretches(text, clear, await loadWords()));
