// Machines and older hand ciphers have no space, and their users write X for it.
import { ALPHABET } from '../text/alphabet';
import { noBreaks } from './parse';
import { SPACER, WORD_END } from './parse_step';

export const X = ALPHABET.indexOf('X');

// X is 0.2% of English, 4% of random letters, and 10 to 20% of a text that is spaced by it.
const LEAST_SHARE = 0.07;
const FEWEST = 2;
// Few messages are written so, and in those about half the word breaks have their X.
const HABIT_COST = 20;
export const SPACER_COST = 3;

/** Whether these places are enough of the letters to be their spaces, and leave some for words. */
export const areSpacers = (places, { length }) =>
    places.length >= Math.max(FEWEST, LEAST_SHARE * length) && places.length <= length / 2;

/** Where X stands, if it is too common to be only a letter. */
export function placesOfSpacers(letters) {
    const places = [];
    for (let i = letters.indexOf(X); i >= 0; i = letters.indexOf(X, i + 1)) places.push(i);
    return areSpacers(places, letters) ? places : [];
}

/** Marks the letters at `places` as spaces, each after a word's end. */
export function markSpacers(marks, places) {
    for (const place of places) if (place > 0) marks[place - 1] = WORD_END;
    for (const place of places) marks[place] = SPACER;
    return marks;
}

/** The spacing, if there is one, in which each X is a space and the text's own gaps are chance. */
export function xSpacingsOf(letters, { chanceCost }) {
    const places = placesOfSpacers(letters);
    if (places.length === 0) return [];
    const marks = markSpacers(noBreaks(letters.length), places);
    return [{ isSpacedByX: true, marks, surcharge: chanceCost + HABIT_COST + SPACER_COST * places.length }];
}
