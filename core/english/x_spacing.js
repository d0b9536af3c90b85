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

/** Where X stands, if it is too common to be only a letter. */
export function placesOfSpacers(letters) {
    const places = [];
    for (let i = letters.indexOf(X); i >= 0; i = letters.indexOf(X, i + 1)) places.push(i);
    return places.length >= Math.max(FEWEST, LEAST_SHARE * letters.length) ? places : [];
}

/** The spacing, if there is one, in which each X is a space and the text's own gaps are chance. */
export function xSpacingsOf(letters, { chanceCost }) {
    const places = placesOfSpacers(letters);
    if (places.length === 0) return [];
    const marks = noBreaks(letters.length);
    for (const place of places) if (place > 0) marks[place - 1] = WORD_END;
    for (const place of places) marks[place] = SPACER;
    return [{ marks, surcharge: chanceCost + HABIT_COST + SPACER_COST * places.length }];
}
