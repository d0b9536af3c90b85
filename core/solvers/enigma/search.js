import { isConvincing, verdictOn } from '../../english/verdict';
import { lowest } from '../lowest';
import { END_OF_TURN } from '../turns';
import { createProposer } from './finalists';
import { looksFlat } from './limits';
import { rigOf } from './machine';
import { planPasses } from './plan';
import { anneal } from './plugboard';
import { puzzleOf } from './puzzle';
import { rank, settingsOf } from './stepping';
import { WORST_LAG } from './trigrams';

// Chance gives a `margin` of 40 once in 10,000 searches. Where plugs are sought, a key that is partly right can give
// more, so the search asks for more, and then still does some `lastWork`.
const FIXED_PLUGS = { margin: 40, lastWork: 0 };
const OPEN_PLUGS = { margin: 60, lastWork: 3e7 };

// While the cipher is unknown, the others first have some turns to themselves. A short Vigenère needs up to five to
// show itself. A longer one needs fewer, and on a phone there is no time for more.
const turnsToWait = (length) => Math.min(5, Math.ceil(300 / length));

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

/** Makes the planned passes, and ends a turn after each. */
function* runPasses(puzzle, { isNamed, propose, report }) {
    const { orders, spare } = puzzle.known;
    const passes = yield* planPasses(puzzle, isNamed);
    const proposalsFrom = createProposer(puzzle, isNamed);
    let [done, total] = [0, passes.reduce((sum, { work }) => sum + work, 0)];
    const ending = spare > 0 ? OPEN_PLUGS : FIXED_PLUGS;
    let bestMargin = ending.margin;

    for (const pass of passes) {
        const scan = pass.createScan();
        for (const order of orders) {
            for (const setting of yield* settingsFrom(puzzle, pass, yield* scan(rigOf(order)))) {
                const standing = yield* propose(yield* proposalsFrom(setting, pass.length));
                if (isConvincing(standing)) return;
                // Known words may be all the language that a text has.
                const margin = Math.max(standing.margin, standing.cribMargin ?? -Infinity);
                if (margin > bestMargin) [bestMargin, total] = [margin, done + ending.lastWork];
            }
            done += pass.work / orders.length;
            if (done >= total) return;
            report(done / total);
        }
        yield END_OF_TURN;
    }
}

export function* search(ciphertext, context) {
    const { isNamed, leader } = context;
    if (isNamed) return yield* runPasses(yield* puzzleOf(ciphertext, context), context);

    const { letters } = ciphertext;
    const isOutdone = () => leader().cipher !== 'enigma' && verdictOn(leader()) !== 'notEnglish';
    if (!looksFlat(letters)) return;
    for (let turn = 0; turn < turnsToWait(letters.length); turn++) yield END_OF_TURN;
    if (isOutdone()) return;
    for (const pause of runPasses(yield* puzzleOf(ciphertext, context), context)) {
        yield pause;
        if (isOutdone()) return;
    }
}
