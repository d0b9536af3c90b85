import { BLOCK_SIZE, capitalsOf, countCharacters } from '../text/message';

const FEWEST_LETTERS = 8;
const SAMPLE_CHARACTERS = 1000;

// English words average under five letters.
const LONGEST_MEAN_WORD = 12;

// Three words of five letters are rare, and so is that size in any other use. Other sizes must repeat far longer.
const FEWEST_BLOCKS = { ofUsualSize: 2, ofOtherSize: 8 };

// A copyist may drop or double a letter in one block of this many.
const BLOCKS_PER_SLIP = 20;

/** Whether groups are of one size, with a last one no longer. Tools differ on whether digits count. */
function areBlocks(sizes) {
    const whole = sizes.slice(0, -1);
    const size = [...whole].sort((a, b) => a - b)[whole.length >> 1];
    return (
        whole.length >= FEWEST_BLOCKS[size === BLOCK_SIZE ? 'ofUsualSize' : 'ofOtherSize'] &&
        sizes[whole.length] <= size &&
        whole.filter((other) => other !== size).length <= whole.length / BLOCKS_PER_SLIP
    );
}

/** Whether a text is in long runs of letters, in blocks, or has X for its spaces, so that word breaks would help. */
export function lacksWordSpaces(text) {
    // A flag parts its words with underscores.
    const groups = text.slice(0, SAMPLE_CHARACTERS).match(/[^\s_]+/g) ?? [];
    const capitals = groups.map((group) => capitalsOf(group));
    const letters = capitals.join('');
    if (letters.length < FEWEST_LETTERS) return false;
    const runs = capitals.filter(Boolean).length;
    return (
        runs === 1 ||
        letters.length > LONGEST_MEAN_WORD * runs ||
        letters.split('X').length - 1 > runs ||
        areBlocks(capitals.map((group) => group.length)) ||
        areBlocks(groups.map(countCharacters))
    );
}
