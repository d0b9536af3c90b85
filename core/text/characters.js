// Line breaks, and marks that nobody would count as a character: accents, invisible ones and broken halves.
const HOLDS_ITS_PLACE = /[\n\r\u0085\u2028\u2029\p{M}\p{Cf}\p{Cs}]/u;

const holdsItsPlace = (character) => (character < ' ' || character > '~') && HOLDS_ITS_PLACE.test(character);

/** The characters that an every-character transposition moves. */
export const movingCharacters = (text) => [...text].filter((character) => !holdsItsPlace(character));

/** The text with its moving characters replaced by what `rearrange` makes of them. */
export function rearrangeCharacters(text, rearrange) {
    const moved = rearrange(movingCharacters(text));
    let next = 0;
    return [...text].map((character) => (holdsItsPlace(character) ? character : moved[next++])).join('');
}
