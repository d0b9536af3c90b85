import { ALPHABET } from './alphabet';
import { dropInvisible, fold, foldUnlessClear } from './fold';

export const MAX_CHARACTERS = 20000;
export const TOO_LONG = 'Text can have at most 20,000 characters';

export const DEFAULT_FORMAT = { nonLetters: 'keep', outputCase: 'preserve', groupFive: false };

export const BLOCK_SIZE = 5;
const BY_CASE = [ALPHABET, ALPHABET.toLowerCase()];

/** Length in code points, so that an emoji counts once. */
export const countCharacters = (text) => text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, '_').length;

export const fitsLimit = (text) =>
    text.length <= MAX_CHARACTERS ||
    (text.length <= 2 * MAX_CHARACTERS && countCharacters(text) <= MAX_CHARACTERS);

/**
 * Takes a text apart: its letters (0–25), each letter's case (1 for lower), and the gaps.
 * `gaps[i]` is what stands before letter i, and the last gap is what follows the last letter.
 */
export function splitMessage(text, clear) {
    const folded = foldUnlessClear(text, clear);
    const letters = new Uint8Array(folded.length);
    const cases = new Uint8Array(folded.length);
    const gaps = [];
    let count = 0;
    let gapStart = 0;
    for (let i = 0; i < folded.length; i++) {
        const code = folded.charCodeAt(i);
        const letter = (code | 32) - 97;
        if (letter < 0 || letter > 25) continue;
        gaps.push(gapStart === i ? '' : folded.slice(gapStart, i));
        gapStart = i + 1;
        cases[count] = (code >> 5) & 1;
        letters[count++] = letter;
    }
    gaps.push(folded.slice(gapStart));
    return { letters: letters.subarray(0, count), cases: cases.subarray(0, count), gaps };
}

/** Puts the parts from `splitMessage` back together, in the given format. */
export function joinMessage({ letters, cases, gaps }, format) {
    const { nonLetters, outputCase, groupFive } = { ...DEFAULT_FORMAT, ...format };
    const keepsGaps = nonLetters === 'keep';
    const keepsCase = outputCase === 'preserve';
    const pieces = [];
    for (let i = 0; i <= letters.length; i++) {
        if (keepsGaps && gaps[i]) pieces.push(groupFive ? gaps[i].replace(/\s/g, '') : gaps[i]);
        if (i === letters.length) break;
        if (groupFive && i > 0 && i % BLOCK_SIZE === 0) pieces.push(' ');
        pieces.push(BY_CASE[keepsCase ? cases[i] : 0][letters[i]]);
    }
    return pieces.join('');
}

/** The text's letters alone, in capitals. */
export const capitalsOf = (text, clear) =>
    foldUnlessClear(text, clear)
        .replace(/[^A-Za-z]+/g, '')
        .toUpperCase();

const tidyWordMarks = (text) => dropInvisible(text).replace(/[‘’ʼ`´]/g, "'");

/** Whether a gap between two letters leaves them in one word, as `wordsOf` sees it. */
export const isInsideWord = (gap) => ['', "'"].includes(tidyWordMarks(gap));

/** The text's words in capitals, with inner apostrophes kept and made straight. */
export function wordsOf(text) {
    const plain = tidyWordMarks(fold(text)).replace(/[^A-Za-z']+/g, ' ');
    return plain.toUpperCase().match(/[A-Z]+(?:'[A-Z]+)*/g) ?? [];
}
