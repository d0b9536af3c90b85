// Which passes to make, and in what order. A **pass** goes through every rig. Its scan gives leads; the best `fits`
// of those are priced by `costOf` on `length` letters, under each of its `steppings`; and the best `climbs` of these
// get `moves` tries at their plugs. Its `chance` is a rough guess that it is the one to find the key.
import { countingPasses } from './counting_scan';
import { cribPasses } from './crib_passes';
import { readingPasses } from './reading_scan';
import { givenSetting, leadOf } from './stepping';

// Work is counted in letters deciphered. Node does about 100 million a second, and Hermes 10.
const MOST_WORK = 4e9;
const QUICK_WORK = 1e8;
const MOST_RESTARTS = 2500;
const GIVEN_LETTERS = 200;
const GIVEN_MOVES = 4000;

/** With the rings and the start known, a rig has one setting. Its plugs are sought again and again. */
function givenPasses(puzzle) {
    const { known, letters } = puzzle;
    const length = Math.min(letters.length, GIVEN_LETTERS);
    function* scan(rig) {
        return [leadOf(puzzle, givenSetting(known, rig), 0)];
    }
    return Array.from({ length: known.spare > 0 ? MOST_RESTARTS : 1 }, (_, round) => ({
        chance: 0.3 / (round + 1),
        createScan: () => scan,
        scanWork: length,
        length,
        costOf: puzzle.fineCost,
        fits: 1,
        climbs: 1,
        moves: GIVEN_MOVES,
    }));
}

function workOf(known, { scanWork, length, steppings, fits, climbs, moves }) {
    const settings = known.hasStepping ? 2 : steppings.length;
    return (
        known.orders.length * (scanWork + length * (fits * settings + (known.spare > 0 ? climbs * moves : 0)))
    );
}

/** The passes, each with its `work`: first those that give the best chance for it. */
export function* planPasses(puzzle, isNamed) {
    const { known, crib } = puzzle;
    const passes = crib.length > 0 ? yield* cribPasses(puzzle) : [];
    if (known.hasOffsets) passes.push(...givenPasses(puzzle));
    else passes.push(...readingPasses(puzzle), ...countingPasses(puzzle));
    for (const pass of passes) pass.work = workOf(known, pass);
    yield;
    let total = 0;
    return passes
        .sort((a, b) => b.chance / b.work - a.chance / a.work)
        .filter(({ work }) => (total += work) <= (isNamed ? MOST_WORK : QUICK_WORK));
}
