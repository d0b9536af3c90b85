// Finds the layouts in which the meanings that are sure leave room for a sorted tail. Few shuffled alphabets have one.
import { EMPTY, firstFramesOf, withLetter } from './frames';
import { LAYOUTS } from './keywords';

// A keyword seldom holds more neighbours in the alphabet than R, S, T, U and V.
const LONGEST_SKIP = 5;
// The work on K3 doubles with each letter of its head.
const LONGEST_HEADS = { K1: 18, K2: 18, K3: 13 };
// Only K3 leaves a choice. If a layout has more frames than this, its tail is longer than was asked.
const MOST_FRAMES = 6;

/** Whether the letters in place from `headSize` on rise by at least one a place, with room for those between. */
function isSorted(row, headSize) {
    for (let place = 25, highest = 25; place >= headSize; place--, highest--) {
        const letter = row[place];
        if (letter === EMPTY) continue;
        if (letter > highest || letter < place - headSize) return false;
        highest = letter;
    }
    return true;
}

/** The ways to fill a frame's places from `headSize` on in order, up to one too many. It works back from the end. */
function tailsOf(first, headSize) {
    const frames = [];
    function descend(frame, place, above) {
        if (place < headSize) return frames.push(frame);
        const lowest = Math.max(place - headSize, above - 1 - LONGEST_SKIP);
        let hasFilled = frame.row[place] !== EMPTY;
        for (let letter = above - 1; letter >= lowest && frames.length <= MOST_FRAMES; letter--) {
            // A letter without a chain only fills a gap. The highest leaves the most room, and the frame omits it.
            const isFiller = frame.chains[letter].length === 1 && !((frame.placed >> letter) & 1);
            if (isFiller && hasFilled) continue;
            hasFilled ||= isFiller;
            const next = isFiller ? frame : withLetter(frame, letter, place);
            if (next === frame || (next && isSorted(next.row, headSize))) descend(next, place - 1, letter);
        }
    }
    if (isSorted(first.row, headSize)) descend(first, 25, 26);
    return frames;
}

/** The frames of a `form` that have the `sure` meanings, and a head of at most `headSize` letters. */
export function* findFrames(sure, form, headSize) {
    const found = [];
    for (const first of firstFramesOf(
        sure,
        LAYOUTS.filter(({ name }) => name === form),
    )) {
        let size = Math.min(headSize, LONGEST_HEADS[form]);
        let frames = tailsOf(first, size);
        while (frames.length > MOST_FRAMES) frames = tailsOf(first, --size);
        found.push(...frames);
        if (form === 'K3') yield;
    }
    return found;
}
