// Each place where the known words can stand gives their letters' meanings, just as locks do.
import { topItems } from '../../analysis/top_items';
import { LETTER_COSTS } from '../../english/costs';
import { climbsOf } from './climbs';
import { FREE } from './givens';

// Only a long text has more, and there the guess puts the true one near the front.
const MOST_PLACINGS = 100;
const GUESS_WIDTH = 300;
// A meaning that the guess does not share costs this much, and more if the two letters differ in frequency.
const MISMATCH = 3;
const PLACES_PER_STEP = 200;

/** The given with the crib standing at `place`, or null if no key can put it there. */
function withCribAt(given, crib, letters, place) {
    const extended = given.slice();
    for (let i = 0; i < crib.length; i++) {
        const letter = letters[place + i];
        if (extended[letter] === crib[i]) continue;
        if (extended[letter] !== FREE || extended.includes(crib[i])) return null;
        extended[letter] = crib[i];
    }
    return extended;
}

/** The best key of one climb on each track. */
function* guessOn(tracks, context) {
    const found = [];
    for (const track of tracks) found.push(yield* (yield* climbsOf(track, context)).byBeam(GUESS_WIDTH));
    return found.sort((a, b) => a.cost - b.cost)[0].key;
}

/**
 * One given for each way to place the crib, on top of what the `tracks` are given: the start first, and then by how
 * well they suit a guess that is made without the crib.
 */
export function* placeCrib(crib, tracks, context) {
    const { letters } = context.ciphertext;
    const guess = yield* guessOn(tracks, context);
    const misfitOf = (letter, plain) =>
        guess[letter] === plain ? 0 : MISMATCH + Math.abs(LETTER_COSTS[guess[letter]] - LETTER_COSTS[plain]);
    const placings = new Map();
    for (let place = 0; place + crib.length <= letters.length; place++) {
        if (place % PLACES_PER_STEP === 0) yield;
        const given = withCribAt(tracks[0].given, crib, letters, place);
        if (!given) continue;
        const name = letters.subarray(place, place + crib.length).join();
        const misfit = crib.reduce((sum, plain, i) => sum + misfitOf(letters[place + i], plain), 0);
        if (!placings.has(name)) placings.set(name, { given, misfit: place === 0 ? -1 : misfit });
    }
    return topItems(placings.values(), (a, b) => a.misfit - b.misfit, MOST_PLACINGS).map(
        ({ given }) => given,
    );
}
