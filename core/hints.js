// Hints are what a person knows of one ciphertext: locked letters, known words, and the known parts of a key.
import { changeBetween } from './text/change';
import { capitalsOf } from './text/message';

export const NO_HINTS = {
    locks: {},
    crib: '',
    knownParts: { rotors: false, reflector: false, rings: false, positions: false, morePlugs: false },
};

export const hintsOf = ({ locks, crib, knownParts }) => ({ locks, crib, knownParts });

export const hasHints = ({ locks, crib, knownParts }) =>
    crib !== '' || Object.keys(locks).length > 0 || Object.values(knownParts).includes(true);

// Two puzzles seldom share a run of this many letters by chance.
const RUN = 4;

// More letters than a corrected word or two, and fewer than a puzzle has.
const MANY_LETTERS = 12;

// Enough of a text to find that many letters in it.
const SAMPLE_CHARACTERS = 1000;

/** How many of the capitals stand in no run that the `others` have too. */
function countMissing(capitals, others) {
    const runs = new Set();
    for (let i = 0; i + RUN <= others.length; i++) runs.add(others.slice(i, i + RUN));
    let missing = 0;
    for (let i = 0, sharedUpTo = 0; i < capitals.length; i++) {
        if (runs.has(capitals.slice(i, i + RUN))) sharedUpTo = i + RUN;
        if (i >= sharedUpTo) missing++;
    }
    return missing;
}

/**
 * Whether many letters gave way to others, or next to none are left. A text that was only corrected, cut,
 * lengthened or laid out anew is the same puzzle, and a heading in common does not make it so.
 */
export function isAnotherPuzzle(before, after) {
    const change = changeBetween(before, after);
    const [removed, added] = [capitalsOf(change.removed), capitalsOf(change.added)];
    const lost = countMissing(removed, added);
    if (lost === 0) return false;
    const untouched = before.slice(0, change.start) + before.slice(change.start + change.removed.length);
    const kept = capitalsOf(untouched.slice(0, SAMPLE_CHARACTERS)).length + removed.length - lost;
    return (
        kept < Math.min(lost, MANY_LETTERS) || Math.min(lost, countMissing(added, removed)) >= MANY_LETTERS
    );
}
