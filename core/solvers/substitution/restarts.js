// When to climb, and when to stop. `npm run tune -- restarts` shows what each figure rests on.
import { climbsOf } from './climbs';

export const MOST_RESTARTS = 20;

// A result within this cost of the best so far may be a few wrong words from beating it.
const WORTH_MENDING = 40;
// Dearer letters than this are far from any English.
const MOST_MEAN_TO_MEND = 10.5;
const SHAKEN_SHARE = 0.4;
// A track that trails by more than this for each letter is given up.
const HOPELESS_LAG = 1.5;
const SAME_READING = 0.85;
// A crib has many places, so each restart first takes a glance at as many tracks as hold this many letters.
const GLANCE = { letters: 1500, width: 100 };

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

/**
 * Gives `climb(restart)`, which makes one restart and says whether enough climbs now agree. Results go to the
 * `findings`. After each better one, `offer()` gives the search's standing.
 */
export function createRestarts(tracks, context, findings, offer) {
    const { letters } = tracks[0].spacing;
    const unseen = tracks.some(({ given }) => given !== tracks[0].given) ? [...tracks] : [];
    const records = new Map(unseen.length > 0 ? [] : tracks.map((track) => [track, { restarts: 0 }]));
    const mendedCosts = new Set();
    let best = { cost: Infinity, key: [] };
    let [agreeing, needed] = [0, Infinity];

    const agreesWithBest = ({ key }) =>
        letters.filter((letter) => key[letter] === best.key[letter]).length >= SAME_READING * letters.length;
    const isWorthMending = ({ cost }, { spacing }) =>
        cost < best.cost + WORTH_MENDING && cost - spacing.surcharge < MOST_MEAN_TO_MEND * letters.length;

    /** Of the hopeful tracks, the one that has had the fewest restarts, and then the best. */
    function nextTrack() {
        const [[track, record]] = [...records]
            .filter(([, { cost = 0 }]) => cost < best.cost + HOPELESS_LAG * letters.length)
            .sort(([, a], [, b]) => a.restarts - b.restarts || a.cost - b.cost);
        record.restarts++;
        return track;
    }

    function* run(climb, track) {
        const found = yield* climb(yield* climbsOf(track, context));
        const { restarts = 0, cost = Infinity } = records.get(track) ?? {};
        records.set(track, { restarts, cost: Math.min(cost, found.cost) });
        const isBest = found.cost < best.cost;
        yield* findings.addClimbed(found, track, isBest);
        if (isBest) {
            if (!agreesWithBest(found)) agreeing = 0;
            best = { ...found, track };
            needed = agreementFor(yield* offer());
        }
        return found;
    }

    return function* climb(restart) {
        for (const track of unseen.splice(0, GLANCE.letters / letters.length))
            yield* run((climbs) => climbs.byBeam(GLANCE.width), track);
        const track = nextTrack();
        for (const planned of planOf(restart, letters.length)) {
            const found = yield* run(planned, track);
            if (isWorthMending(found, track) && !mendedCosts.has(found.cost)) {
                mendedCosts.add(found.cost);
                yield* run((climbs) => climbs.byMending(found.key, 0), track);
            }
            if (agreesWithBest(found) && ++agreeing >= needed) return true;
        }
        yield* run((climbs) => climbs.byMending(best.key, SHAKEN_SHARE), best.track);
        return false;
    };
}
