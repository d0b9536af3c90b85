// When to climb, and when to stop. The figures were set by trial on the tuning texts in docs/fitness.md.
import { END_OF_TURN } from '../turns';
import { createClimbs } from './climbs';

export const MOST_RESTARTS = 20;

// A result within this cost of the best so far may be a few wrong words from beating it.
const WORTH_MENDING = 40;
// Dearer letters than this are far from any English.
const MOST_MEAN_TO_MEND = 10.5;
const SHAKEN_SHARE = 0.4;
// A way of reading the breaks that trails by more than this for each letter is given up.
const HOPELESS_LAG = 1.5;
const SAME_READING = 0.85;

/** How many climbs must reach a reading. They can agree on a wrong key, so a poor one needs many, or never settles. */
function agreementFor({ margin, mean }) {
    if (margin >= 400 || (margin >= 150 && mean <= 7)) return 2;
    if (margin >= 130 && mean <= 8) return 3;
    if (margin >= 90) return 5;
    return margin >= 40 ? 9 : Infinity;
}

/** The climbs of one restart. Easy texts end early, so later restarts can afford to try harder. */
function planOf(restart, letterCount) {
    const waves = Math.floor((restart / 3) * Math.sqrt(50 / letterCount));
    const anneal = (climbs) => climbs.byAnnealing();
    return [anneal, (climbs) => climbs.byBeam(300 + 80 * restart), ...new Array(waves).fill(anneal)];
}

/** Climbs again and again, and hands each better key to `offer`, which answers with the best reading's standing. */
export function* climbInRestarts(readings, context, offer) {
    const { letters } = readings[0];
    const mendedCosts = new Set();
    let best = { total: Infinity, key: [] };
    let [agreeing, needed] = [0, Infinity];

    const isHopeful = ({ bestTotal = 0 }) => bestTotal < best.total + HOPELESS_LAG * letters.length;
    const agreesWithBest = ({ key }) =>
        letters.filter((letter) => key[letter] === best.key[letter]).length >= SAME_READING * letters.length;
    const isWorthMending = ({ cost }, { surcharge }) =>
        cost + surcharge < best.total + WORTH_MENDING && cost < MOST_MEAN_TO_MEND * letters.length;

    function* keepIfBest(found, reading) {
        const total = found.cost + reading.surcharge;
        reading.bestTotal = Math.min(total, reading.bestTotal ?? total);
        if (total >= best.total) return;
        if (!agreesWithBest(found)) agreeing = 0;
        best = { ...found, total, reading };
        needed = agreementFor(yield* offer(best));
    }

    for (let restart = 0; restart < MOST_RESTARTS; restart++) {
        const hopeful = readings.filter(isHopeful);
        const reading = hopeful[restart % hopeful.length];
        const climbs = (reading.climbs ??= yield* createClimbs(reading, context));

        for (const climb of planOf(restart, letters.length)) {
            const found = yield* climb(climbs);
            yield* keepIfBest(found, reading);
            if (isWorthMending(found, reading) && !mendedCosts.has(found.cost)) {
                mendedCosts.add(found.cost);
                yield* keepIfBest(yield* climbs.byMending(found.key, 0), reading);
            }
            if (agreesWithBest(found) && ++agreeing >= needed) return;
        }
        yield* keepIfBest(yield* best.reading.climbs.byMending(best.key, SHAKEN_SHARE), best.reading);
        yield END_OF_TURN;
    }
}
