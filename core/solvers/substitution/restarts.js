// When to climb, and when to stop. `npm run tune -- restarts` shows what the limits rest on.
import { climbsOf } from './climbs';

export const MOST_RESTARTS = 20;

export const LIMITS = {
    // A result within this cost of the best so far may be a few wrong words from beating it.
    mendingLag: 40,
    // Dearer letters than this are far from any English.
    mendingMean: 10.5,
    shakenShare: 0.4,
    // A track that trails by more than this for each letter is given up.
    hopelessLag: 1.5,
    sameReading: 0.85,
};

/** How many climbs must reach a reading. They can agree on a wrong key, so a poor one needs many, or never settles. */
export function agreementFor({ margin, mean }) {
    if (margin >= 400 || (margin >= 150 && mean <= 7)) return 2;
    if (margin >= 130 && mean <= 8) return 3;
    if (margin >= 90) return 5;
    return margin >= 40 ? 9 : Infinity;
}

// A crib has many places, so each restart first takes a glance at as many new tracks as hold this many letters.
const GLANCE = { letters: 1500, width: 100 };
// Word breaks leave a beam fewer paths worth keeping.
const BEAM_WIDTH = { spaced: 150, unspaced: 300, perRestart: 80 };

/** The climbs of one restart. Easy texts end early, so later restarts can afford to try harder. */
export function planOf(restart, { letters, isSpaced }) {
    const waves = Math.floor((restart / 3) * Math.sqrt(50 / letters.length));
    const width = (isSpaced ? BEAM_WIDTH.spaced : BEAM_WIDTH.unspaced) + BEAM_WIDTH.perRestart * restart;
    const anneal = (climbs) => climbs.byAnnealing();
    return [anneal, (climbs) => climbs.byBeam(width), ...new Array(waves).fill(anneal)];
}

/** The share of these letters to which two keys give the same meaning. */
export const shareAlike = (letters, a, b) =>
    letters.filter((letter) => a[letter] === b[letter]).length / letters.length;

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

    const agreesWithBest = ({ key }) => shareAlike(letters, key, best.key) >= LIMITS.sameReading;
    const isWorthMending = ({ cost }, { spacing }) =>
        cost < best.cost + LIMITS.mendingLag &&
        cost - spacing.surcharge < LIMITS.mendingMean * letters.length;

    /** Of the hopeful tracks, the one that has had the fewest restarts, and then the best. */
    function nextTrack() {
        const [[track, record]] = [...records]
            .filter(([, { cost = 0 }]) => cost < best.cost + LIMITS.hopelessLag * letters.length)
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
        for (const planned of planOf(restart, track.spacing)) {
            const found = yield* run(planned, track);
            if (isWorthMending(found, track) && !mendedCosts.has(found.cost)) {
                mendedCosts.add(found.cost);
                yield* run((climbs) => climbs.byMending(found.key, 0), track);
            }
            if (agreesWithBest(found) && ++agreeing >= needed) return true;
        }
        yield* run((climbs) => climbs.byMending(best.key, LIMITS.shakenShare), best.track);
        return false;
    };
}
