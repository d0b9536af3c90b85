// Finishes a promising setting on all the letters that can matter, and names its closest rivals.
import { keyCostOf } from './known';
import { addedPlugs, neighboursOf } from './plugboard';
import { byCost, leadOf, rank, settingsOf, steppingCost, steppingsNear } from './stepping';
import { PARTS } from './trigrams';

const MOST_ROUNDS = 8;
// The words overrule the trigrams by up to about this much.
const RIVAL_LAG = 15 * PARTS;
const JUDGED_LETTERS = 600;

/** How many settings are worth the words' opinion. The shorter the text, the more they tell, and the less they cost. */
export const contendersFor = (length) => Math.max(5, Math.round(JUDGED_LETTERS / length));

/** What a setting's key costs to name. */
export const nameCostOf = (puzzle, { stepping, board }) =>
    steppingCost(puzzle, stepping) + keyCostOf(puzzle.known, addedPlugs(puzzle.known, board));

/** Gives the cost of a plaintext together with that of naming its setting. */
export const totalCostOf = (puzzle) => (plain, length, setting) =>
    puzzle.fineCost(plain, length, setting) + PARTS * nameCostOf(puzzle, setting);

/** A lead's own place may be in a column or a line that is a step out. This one is in another of each. */
function placeFarFrom(place, length) {
    const distance = length < 26 ? length >> 1 : 13 + 26 * Math.floor((length - 26) / 52);
    return place >= distance ? place - distance : place + distance;
}

/** The best setting near this one, and then those nearly as good. Their costs include naming them. */
export function* polish(puzzle, setting) {
    const { length } = puzzle.letters;
    const places = [setting.place, placeFarFrom(setting.place, length)];
    const totalOf = totalCostOf(puzzle);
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
        .slice(0, contendersFor(length))
        .map((rival) => ({ ...rival, place: places[0] }));
}
