import { BLOCK_SIZE, isInsideWord } from '../text/message';
import { costOf } from './costs';
import { noBreaks } from './parse';
import { JOINED, WORD_END } from './parse_step';

const LONGEST_MEAN_WORD = 12;
// An accented letter that is left clear is a gap, but ends no word.
const PASSED_OVER = /^\p{L}+$/u;

// Five short words in a row may be of one length, as in “the cat sat on the mat”.
const FEWEST_BLOCKS = { ofUsualSize: 2, ofOtherSize: 6 };

/** Blocks, such as groups of five, nearly all have the same length. */
function areBlocks(gaps) {
    const counts = new Int32Array(gaps.length);
    let [groups, commonest] = [0, 0];
    for (let i = 1, start = 0; i < gaps.length - 1; i++) {
        if (gaps[i] === '' || (gaps[i] !== ' ' && !/\s/.test(gaps[i]))) continue;
        commonest = Math.max(commonest, ++counts[i - start]);
        groups++;
        start = i;
    }
    const fewest = FEWEST_BLOCKS[counts[BLOCK_SIZE] === commonest ? 'ofUsualSize' : 'ofOtherSize'];
    return groups >= fewest && commonest >= 0.8 * groups;
}

/**
 * What a text's gaps say about its words: a mark after each letter, whether those `mayBeWords`, and the
 * `chanceCost` of the breaks if they fell at random, which a spacing that ignores them has still to pay.
 */
export function readSpacing(gaps) {
    const length = gaps.length - 1;
    const marks = new Uint8Array(length).fill(JOINED);
    let words = 0;
    for (let i = 1; i <= length; i++) {
        const gap = gaps[i];
        if (i < length && (gap === '' || (gap !== ' ' && (isInsideWord(gap) || PASSED_OVER.test(gap)))))
            continue;
        marks[i - 1] = WORD_END;
        words++;
    }
    const rate = words / (length + 1);
    return {
        marks,
        mayBeWords: length <= LONGEST_MEAN_WORD * words && !areBlocks(gaps),
        chanceCost: words === 0 ? 0 : length * (rate * costOf(rate) + (1 - rate) * costOf(1 - rate)),
    };
}

/** The ways to take a text's gaps: as word breaks, where they may be, and as chance. */
export function spacingsOf({ marks, mayBeWords, chanceCost }) {
    const unspaced = { isSpaced: false, marks: noBreaks(marks.length), surcharge: chanceCost };
    return mayBeWords ? [{ isSpaced: true, marks, surcharge: 0 }, unspaced] : [unspaced];
}
