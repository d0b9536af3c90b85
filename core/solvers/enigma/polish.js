// Finishes a promising setting on all the letters that can matter, and names its closest rivals.
import { keyCostOf } from './known';
import { addedPlugs, neighboursOf } from './plugboard';
import { byCost, leadOf, rank, settingsOf, steppingCost, steppingsNear } from './stepping';
import { PARTS } from './trigrams';

const MOST_ROUNDS = 8;
// The words overrule the trigrams by up to about this much.
const RIVAL_LAG = 15 * PARTS;
const MOST_RIVALS = 8;

/** What a setting's key costs to name. */
export const nameCostOf = (puzzle, { stepping, board }) =>
    steppingCost(puzzle, stepping) + keyCostOf(puzzle.known, addedPlugs(puzzle.known, board));

/** The best setting near this one, and then those nearly as good. Their costs include naming them. */
export function* polish(puzzle, setting) {
    const { length } = puzzle.letters;
    // The offsets may be a step out at the lead's own place, so those half a turn away are tried too.
    const places = [setting.place, (setting.place + Math.min(13, length >> 1)) % length];
    const totalOf = (plain, _, each) =>
        puzzle.fineCost(plain, length, each) + PARTS * nameCostOf(puzzle, each);
    let rivals;
    for (let round = 0, before = Infinity; round < MOST_ROUNDS; round++, before = setting.cost) {
        const steppings = steppingsNear(setting.stepping, length);
        const restepped = places.flatMap((place) =>
            settingsOf(puzzle, leadOf(puzzle, setting, place), steppings),
        );
        const [stepped] = yield* rank(puzzle, restepped, length, totalOf);
        const replugged = [stepped, ...neighboursOf(puzzle, stepped)];
        [setting] = yield* rank(puzzle, replugged, length, totalOf);
        rivals = [...replugged, ...restepped];
        if (setting.cost >= before) break;
    }
    // Settings of the same cost read the same.
    return rivals
        .filter(({ cost }) => cost <= setting.cost + RIVAL_LAG)
        .sort(byCost)
        .filter(({ cost }, i, all) => cost !== all[i - 1]?.cost)
        .slice(0, MOST_RIVALS);
}
