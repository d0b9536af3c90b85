import { BLOCK_SIZE } from './message';

const countLettersIn = (text) => text.replace(/[^A-Za-z]+/g, '').length;

/**
 * The text without its spaces if they only part blocks of five letters, and else as it is. In small letters such
 * groups may just as well be words, so they count only for a caller who `expectsBlocks`.
 */
export function withoutBlockSpaces(text, expectsBlocks) {
    const sizes = text.trim().split(/\s+/).map(countLettersIn);
    const areBlocks = sizes.pop() <= BLOCK_SIZE && sizes.every((size) => size === BLOCK_SIZE);
    return areBlocks && (expectsBlocks || !/[a-z]/.test(text)) ? text.replace(/ /g, '') : text;
}
