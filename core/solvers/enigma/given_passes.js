// With the rings and the start known, a rig has one setting, and there is nothing to scan for.
import { placesOfCrib } from './menu';
import { givenSetting, leadOf } from './stepping';

// Ten plugs from 50 letters take about 50 restarts, but one text in ten needs over 500.
const MOST_RESTARTS = 2500;
const MOVES = 4000;
const MOST_LETTERS = 200;
// Known words may be too few to help, or stand too far into the text.
const WITHOUT_CRIB = { chance: 0.5 };

/** The plugs are sought again and again: by the letters alone, and with the known words at each of their places. */
export function givenPasses(puzzle) {
    const { known, letters, crib } = puzzle;
    const guesses = [WITHOUT_CRIB, ...placesOfCrib(puzzle)];
    const restarts = known.spare > 0 ? Math.ceil(MOST_RESTARTS / guesses.length) : 1;
    return guesses.flatMap(({ place, chance }) => {
        const length = Math.min(letters.length, Math.max(MOST_LETTERS, (place ?? 0) + crib.length));
        function* scan(rig) {
            return [{ ...leadOf(puzzle, givenSetting(known, rig), 0), cribPlace: place }];
        }
        return Array.from({ length: restarts }, (_, round) => ({
            chance: chance / (round + 1),
            createScan: () => scan,
            scanWork: length,
            length,
            costOf: puzzle.fineCost,
            fits: 1,
            climbs: 1,
            moves: MOVES,
        }));
    });
}
