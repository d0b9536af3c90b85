import { topItems } from '../../analysis/top_items';
import { isConvincing, LIMITS } from '../../english/verdict';
import { lowest } from '../lowest';
import { END_OF_TURN } from '../turns';
import { doubtsOf } from './doubts';
import { looksFlat } from './limits';
import { keyOf, rigOf } from './machine';
import { planPasses } from './plan';
import { anneal } from './plugboard';
import { contendersFor, nameCostOf, polish } from './polish';
import { puzzleOf } from './puzzle';
import { rank, settingsOf, withPlainestRings } from './stepping';
import { PARTS, WORST_LAG } from './trigrams';

// A short text with names in it may cost this much more than chance.
const WORST_COST = 15 * PARTS;
// Chance gives a margin like this once in a million searches. Some plugs may still be wrong, so the search then goes
// on for a little more work, unless the words are convinced.
const SURE_MARGIN = 60;
const LAST_WORK = 5e7;

/** The `count` items of lowest cost, without sorting the thousands behind them. */
function cheapest(items, count) {
    if (items.length <= count) return items;
    const costs = items.map(({ cost }) => cost);
    return lowest(costs, costs.length, count, WORST_LAG).map((i) => items[i]);
}

/** The best settings that a pass finds for a rig, each with its `cost` by the fine trigrams. */
function* settingsFrom(puzzle, pass, leads) {
    const { length, moves } = pass;
    const fitted = [];
    for (const lead of cheapest(leads, pass.fits)) {
        const [best] = yield* rank(puzzle, settingsOf(puzzle, lead, pass.steppings), length, pass.costOf);
        if (best) fitted.push({ ...best, place: lead.place });
        yield;
    }
    const climbed = [];
    for (const setting of cheapest(fitted, pass.climbs))
        climbed.push(puzzle.known.spare > 0 ? yield* anneal(puzzle, setting, length, moves) : setting);
    return yield* rank(puzzle, climbed, length, puzzle.fineCost);
}

/** Gives `placeOf(setting, length)`: its place from 0 among the best of those priced alike, or −1. */
function createRecords() {
    const records = {};
    return ({ cost, cribPlace }, length) => {
        const kind = [length, cribPlace === undefined];
        const costs = records[kind] ?? [];
        if (costs.includes(cost)) return -1;
        records[kind] = topItems([...costs, cost], (a, b) => a - b, contendersFor(length));
        return records[kind].indexOf(cost);
    };
}

export function* search(ciphertext, context) {
    const { isNamed, propose, report, leader } = context;
    if (!isNamed) {
        if (!looksFlat(ciphertext.letters)) return;
        yield END_OF_TURN;
    }
    const isOutdone = () => !isNamed && leader().cipher !== 'enigma' && leader().margin >= LIMITS.leastMargin;
    if (isOutdone()) return;

    const puzzle = yield* puzzleOf(ciphertext, context);
    const { known } = puzzle;
    const passes = yield* planPasses(puzzle, isNamed);
    const placeOf = createRecords();
    let [done, total] = [0, passes.reduce((sum, { work }) => sum + work, 0)];
    let bestMargin = SURE_MARGIN;

    function* offer(setting, length) {
        const place = placeOf(setting, length);
        const isPromising = setting.cost < WORST_COST;
        // Noise is proposed only so that there is a best key to show, and to keep at a Stop.
        if (place < 0 || (!isPromising && (place > 0 || !isNamed))) return;
        const finalists = isPromising ? yield* polish(puzzle, setting) : [setting];
        const ownMargin = -finalists[0].cost / PARTS;
        if (!isNamed && ownMargin < 0) return;
        const findDoubts = doubtsOf(puzzle, finalists[0]);
        const standing = yield* propose(
            finalists.map((each) => ({
                key: keyOf(withPlainestRings(puzzle, each), known),
                keyCost: nameCostOf(puzzle, each),
                findDoubts,
            })),
        );
        const margin = Math.max(standing.margin, ownMargin);
        if (isConvincing(standing)) total = done;
        else if (margin > bestMargin)
            [bestMargin, total] = [margin, done + (known.spare > 0 ? LAST_WORK : 0)];
    }

    for (const pass of passes) {
        const scan = pass.createScan();
        for (const order of known.orders) {
            const leads = yield* scan(rigOf(order));
            for (const setting of yield* settingsFrom(puzzle, pass, leads)) {
                yield* offer(setting, pass.length);
                if (done >= total) return;
            }
            report(Math.min(1, (done += pass.work / known.orders.length) / total));
        }
        yield END_OF_TURN;
        if (isOutdone()) return;
    }
}
