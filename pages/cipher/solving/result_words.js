// What a result claims, and what it advises. Both are about the output on show, and end when that changes.
import upperFirst from 'lodash/upperFirst';

import { CIPHERS } from '../../../core/ciphers';
import { isClaimed } from '../../../core/english/verdict';
import { foundNoCipher } from '../../../state/solver_run';

const VERDICTS = {
    english: { tone: 'accent', text: 'Reads as English' },
    keyFound: { tone: 'accent', text: 'Key found' },
    doubtful: { tone: 'caution', text: 'May be partly right' },
    notEnglish: { tone: 'caution', text: 'Does not read as English' },
};

// From about this many letters nearly every text is read, so its length is no likely cause of a failure.
const AMPLE_LETTERS = 50;

const isShort = ({ letterCount }) => letterCount < AMPLE_LETTERS;

const hasFailed = ({ candidates: [best] }) => best.verdict === 'notEnglish';

/** The readings of a short text that only a person can choose between, or null if there is no such choice. */
export function closeReadingsOf(result) {
    const close = result.candidates.filter(({ verdict }) => verdict === 'doubtful');
    return isShort(result) && close[0] === result.candidates[0] && close.length > 1 ? close : null;
}

/** Whether the result still describes the screen: one of its keys is in use, or it changed nothing. */
const stands = (result) => Boolean(result.inUse) || (result.isUntouched && foundNoCipher(result));

/** The `Message` that heads a result. */
export function headlineOf(result) {
    if (result.isAlreadyEnglish) return { tone: 'muted', text: 'The input is already English' };
    if (result.isAllClear) return { tone: 'muted', text: 'The input does not look enciphered' };
    if (!stands(result)) return { tone: 'muted', text: 'This output was not judged' };
    if (result.isUntouched && foundNoCipher(result))
        return { tone: 'caution', text: 'No cipher here reads this text' };
    return VERDICTS[result.inUse.verdict];
}

/** A candidate's key in a line, by the name of its pattern if it has one. */
export const describeKeyOf = ({ cipher, key, pattern }) => pattern ?? CIPHERS[cipher].describeKey(key);

/** Where or why a candidate's text is not plain English, though its key may be right. */
export function describeFlaw({ verdict, flaw }) {
    if (flaw) return `Not English from letter ${flaw.letter}: “${flaw.excerpt}…”`;
    return verdict === 'keyFound' ? 'Not plain English: names, codes or another language.' : null;
}

/** The hints that may have misled the run. One wrong lock only misspells, so even a sure key may hide it. */
function suspectsOf(result) {
    const [{ verdict }] = result.candidates;
    const isUnexplained = hasFailed(result) || (verdict === 'doubtful' && !isShort(result));
    return [
        result.hasLocks && verdict !== 'english' && 'a locked letter',
        result.hasCrib && isUnexplained && 'a known word',
    ].filter(Boolean);
}

/** Whether Find the cipher is the next thing to try. */
export const suggestsOtherCipher = (result) =>
    !result.isAllClear &&
    stands(result) &&
    hasFailed(result) &&
    result.mayBeOtherCipher &&
    !result.advice &&
    !result.wasStopped &&
    suspectsOf(result).length === 0;

/** What else would help, when the best key is not a sure one. */
function remedyOf(result) {
    const { hasCrib, advice } = result;
    if (advice) return advice;
    if (suggestsOtherCipher(result)) return 'It may be in another cipher: try Find the cipher.';
    if (isShort(result)) return `More text${hasCrib ? '' : ' or a known word'} would help.`;
    const isUnexplained = hasFailed(result) && !result.wasStopped && suspectsOf(result).length === 0;
    return isUnexplained && 'It may be in another language, or in a cipher that is not here.';
}

/** What to make of the run as a whole, and what to try next. */
export function adviceOn(result) {
    if (!stands(result)) return '';
    const suspects = suspectsOf(result).join(' or ');
    return [
        result.wasStopped && 'Stopped early, with the best key so far.',
        result.ranOutOfTime && 'Time ran out before the search ended.',
        suspects && `${upperFirst(suspects)} may be wrong.`,
        !isClaimed(result.candidates[0].verdict) && remedyOf(result),
    ]
        .filter(Boolean)
        .join(' ');
}
