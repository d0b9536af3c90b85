// Which passes to make, and in what order. A **pass** goes through every rig. Its scan gives leads; the best `fits`
// of those are priced by `costOf` on `length` letters, under each of its `steppings`; and the best `climbs` of these
// get `moves` tries at their plugs. Its `chance` is a rough guess that it is the one to find the key.
import { countingPasses } from './counting_scan';
import { cribPasses } from './crib_passes';
import { givenPasses } from './given_passes';
import { stretchPasses } from './stretch_scan';

// Work is counted in letters deciphered. Node does about 100 million a second, and Hermes 10.
const MOST_WORK = 4e9;
// Enough for four passes without plugs.
const QUICK_WORK = 1e8;
// What trying a setting takes besides its letters, and what a fit under known rings or start takes in tries.
const TRY_WORK = 20;
const BOUND_FIT_TRIES = 3;

function workOf(known, { scanWork, length, steppings, fits, climbs, moves }) {
    const fitted = fits * (known.hasStepping ? BOUND_FIT_TRIES : steppings.length);
    const climbed = known.spare > 0 ? climbs * moves : 0;
    return known.orders.length * (scanWork + (length + TRY_WORK) * (fitted + climbed));
}

/** The passes, each with its `work`: first those that give the best chance for it. */
export function* planPasses(puzzle, isNamed) {
    const { known } = puzzle;
    const passes = known.hasOffsets
        ? givenPasses(puzzle)
        : [...(yield* cribPasses(puzzle)), ...stretchPasses(puzzle), ...countingPasses(puzzle)];
    for (const pass of passes) pass.work = workOf(known, pass);
    yield;
    let total = 0;
    return passes
        .sort((a, b) => b.chance / b.work - a.chance / a.work)
        .filter(({ work }) => (total += work) <= (isNamed ? MOST_WORK : QUICK_WORK));
}
