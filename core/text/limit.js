import { BLOCK_SIZE, fitsLimit } from './message';

const countLettersIn = (text) => text.replace(/[^A-Za-z]+/g, '').length;

/** The text, or the text less its block spaces if only they pass the limit. Null if it is too long either way. */
export function withinLimit(text) {
    if (fitsLimit(text)) return text;
    const joined = text.replace(/ /g, '');
    if (!fitsLimit(joined)) return null;
    const blocks = text.trim().split(' ').slice(0, -1);
    return blocks.every((block) => countLettersIn(block) === BLOCK_SIZE) ? joined : null;
}
