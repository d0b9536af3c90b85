// The keys that a search has found, on one scale: the cost of the excerpt's words, plus that of naming the key.
import { costOf } from '../../english/costs';
import { toCapitals } from '../../text/alphabet';
import { climbsOf } from './climbs';
import { agreesWith, freeLettersOf } from './givens';

// A key that trails by more than this bears on no claim and no doubt.
const FORGOTTEN_LAG = 40;

/** What it costs to give `count` letters their meanings, when there are `choices` for the first. */
const costOfMeanings = (count, choices) =>
    count === 0 ? 0 : costOf(1 / choices) + costOfMeanings(count - 1, choices - 1);

/**
 * A finding has its `key`, the wide `track` that it was judged on, the `cost` of its words, its `keyCost`, their
 * `total`, and the `pattern` that it follows, if any.
 */
export function createFindings(tracks, byLocks, context) {
    const unlocked = freeLettersOf(byLocks);
    const unused = unlocked.filter((letter) => context.counts[letter] === 0);
    const shuffledCost = costOfMeanings(unlocked.length - unused.length, unlocked.length);
    // A pattern that fits the locks has explained them, which a shuffled alphabet is not asked to do.
    const locksCost = costOfMeanings(26 - unlocked.length, 26);
    const judged = new Map();
    let list = [];

    /** Those that trail the best by less than `lag`, cheapest first. */
    const within = (lag = FORGOTTEN_LAG) => list.filter(({ total }) => total < list[0].total + lag);

    /** Gives the letters that the text never uses their meanings in order, so that a reading has one key. */
    function settle(key) {
        const meanings = unused.map((letter) => key[letter]).sort((a, b) => a - b);
        const settled = key.slice();
        unused.forEach((letter, i) => (settled[letter] = meanings[i]));
        return settled;
    }

    function add(finding) {
        const name = finding.pattern?.identity ?? toCapitals(finding.key);
        const total = finding.cost + finding.keyCost;
        if (list.some((other) => other.name === name && other.total <= total)) return;
        list = [...list.filter((other) => other.name !== name), { ...finding, name, total }];
        list.sort((a, b) => a.total - b.total);
        list = within();
    }

    /** Takes a climb's result and its rivals. Of a long text, only the best so far is worth a wider look. */
    function* addClimbed(found, { wide: track, spacing }, isBest) {
        const isWide = spacing === track.spacing;
        if (!isWide && !isBest) return;
        const {
            key,
            cost,
            rivals = [],
        } = isWide ? found : yield* (yield* climbsOf(track, context)).polish(found.key);
        add({ key: settle(key), track, cost, keyCost: shuffledCost });
        for (const rival of rivals) {
            add({ key: settle(rival), track, cost: spacing.parseUnder(rival).cost(), keyCost: shuffledCost });
            yield;
        }
    }

    /** A key under its best spacing, or nothing if it goes against the hints. */
    function judge(key) {
        const { given } = tracks.find((track) => agreesWith(track.given, key)) ?? {};
        return tracks
            .filter((track) => track.given === given)
            .map(({ wide }) => ({ track: wide, cost: wide.spacing.parseUnder(key).cost() }))
            .sort((a, b) => a.cost - b.cost)[0];
    }

    /** Takes keys that follow a pattern, each `{ key, keyCost, pattern }`. Many differ in unused letters alone. */
    function* addPatterned(keys) {
        for (const { key, keyCost, pattern } of keys) {
            const reading = toCapitals(settle(key));
            if (!judged.has(reading)) judged.set(reading, judge(key));
            if (judged.get(reading))
                add({ ...judged.get(reading), key, keyCost: keyCost - locksCost, pattern });
            yield;
        }
    }

    return { shuffledCost, locksCost, best: () => list[0], within, addClimbed, addPatterned };
}
