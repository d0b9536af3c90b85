// The crib: letters that the user knows the plaintext to hold.
import { costOf } from '../english/costs';

// Half of all known words open their text.
const AT_START = 1 / 2;

/** What it costs to say where in `count` letters the crib stands. */
export const placeCost = (place, count) => costOf(place === 0 ? AT_START : (1 - AT_START) / count);

// Known words are whole words, but for one time in thirty at either end.
const CUT_WORD_COST = 15;

/** What it costs that a crib of this `length` begins or ends inside a word of a text with these `gaps`. */
export const cutWordsCost = (gaps, place, length) =>
    CUT_WORD_COST *
    [place, place + length].filter((at) => at > 0 && at < gaps.length - 1 && gaps[at] === '').length;

/** Where `letters` first hold the crib, or −1. No crib stands at 0. */
export function placeOfCrib(letters, crib) {
    if (crib.length === 0) return 0;
    for (let at = letters.indexOf(crib[0]); at >= 0; at = letters.indexOf(crib[0], at + 1)) {
        let i = 1;
        while (i < crib.length && letters[at + i] === crib[i]) i++;
        if (i === crib.length) return at;
    }
    return -1;
}
