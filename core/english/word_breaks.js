import { runInSlices } from '../slices';
import { joinMessage, splitMessage } from '../text/message';
import { loadWords } from './model';
import { readSpacing } from './spacing';
import { createWordJudge, noBreaks } from './word_judge';
import { JOINED, WORD_END } from './word_reader';

const FEWEST_LETTERS = 8;
// A space beside a digit is no block's, or we could not tell.
const withoutSpaces = (gap) => (gap === '' || /\d/.test(gap) ? gap : gap.replace(/\s/g, ''));
const SPACE_GOES_BEFORE = /^[([“‘]+$/;
const TAKES_NO_SPACE = /^[-'’/]$/;

/** Whether a text is one run of letters or is cut into blocks, so that word breaks would help to read it. */
export function lacksWordSpaces(text) {
    const { letters, gaps } = splitMessage(text.slice(0, 1000));
    const spaces = gaps.map((gap) => (/\s/.test(gap) ? ' ' : ''));
    return (
        letters.length >= FEWEST_LETTERS &&
        (!spaces.slice(1, -1).includes(' ') || !readSpacing(spaces).mayBeWords)
    );
}

function asWordBreak(gap) {
    if (/\d/.test(gap)) return gap.replace(/\s/g, '').replace(/^([,.;:!?]*)(.*)$/, '$1 $2 ');
    if (TAKES_NO_SPACE.test(gap)) return gap;
    return SPACE_GOES_BEFORE.test(gap) ? ` ${gap}` : `${gap} `;
}

function* breakIntoWords(text, words) {
    const message = splitMessage(text);
    const { letters } = message;
    if (letters.length === 0) return text;
    yield;
    const gaps = message.gaps.map(withoutSpaces);
    // Punctuation still tells where some words end.
    const marks = noBreaks(letters.length);
    readSpacing(gaps).marks.forEach((mark, i) => mark !== JOINED && (marks[i] = WORD_END));
    yield;
    const judge = createWordJudge(words, marks);
    yield* judge.readInSteps(letters);
    for (const { end } of judge.words().slice(0, -1)) gaps[end] = asWordBreak(gaps[end]);
    yield;
    return joinMessage({ ...message, gaps });
}

/** The text without its block spaces, and with a space at each likely word break. */
export const splitWords = async (text) => runInSlices(breakIntoWords(text, await loadWords()));
