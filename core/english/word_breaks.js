import { runInSlices } from '../slices';
import { joinMessage, splitMessage } from '../text/message';
import { loadWords } from './model';
import { readSpacing } from './spacing';
import { createParse } from './parse';
import { JOINED, UNMARKED } from './parse_step';

const WORDS_PER_STEP = 1000;
const OPENS = /^[([“‘]+$/;
const JOINS = /^[-'’/]$/;

/** Only a space between two numbers says anything. */
const withoutBlockSpaces = (text) => text.replace(/(\d\s(?=\d))|\s/g, '$1');

function asWordBreak(gap, opensQuote) {
    if (/\d/.test(gap)) return gap.replace(/^([,.;:!?]*)(.*)$/, '$1 $2 ');
    if (JOINS.test(gap)) return gap;
    if (opensQuote) return gap.replace('"', ' "');
    return OPENS.test(gap) ? ` ${gap}` : `${gap} `;
}

function* breakIntoWords(text, words) {
    const joined = withoutBlockSpaces(text);
    yield;
    const { letters, cases, gaps } = splitMessage(joined);
    yield;
    // Punctuation still tells where some words end.
    const marks = readSpacing(gaps).marks.map((mark) => (mark === JOINED ? UNMARKED : mark));
    const parse = createParse(words, { marks });
    yield* parse.followInSteps(letters);
    let isInQuote = gaps[0].includes('"');
    for (const [count, { end }] of parse.words().slice(0, -1).entries()) {
        const hasQuote = gaps[end].includes('"');
        gaps[end] = asWordBreak(gaps[end], hasQuote && !isInQuote);
        if (hasQuote) isInQuote = !isInQuote;
        if (count % WORDS_PER_STEP === 0) yield;
    }
    yield;
    return joinMessage({ letters, cases, gaps });
}

/** The text without its block spaces, and with a space at each likely word break. */
export const splitWords = async (text) => runInSlices(breakIntoWords(text, await loadWords()));
