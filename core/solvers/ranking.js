// Keeps the readings of every search in order, on the one scale.
import { chanceOfRival, LIMITS } from '../english/verdict';
import { createScale, decipher } from './reading';
import { SEARCHES } from './searches';

// Readings that differ in fewer of their letters than this are the same one, with a slip.
const CLEARLY_DIFFERENT = 0.1;
const COMPARED_LETTERS = 2000;

export const NO_READING = { margin: -Infinity, mean: Infinity };

/** In what share of the letters that `reading` deciphers the other one differs. */
function differingShare({ letters, view: { first, end } }, other) {
    const count = Math.min(end - first, COMPARED_LETTERS);
    let differing = 0;
    for (let i = first; i < first + count; i++) if (letters[i] !== other.letters[i]) differing++;
    return differing / count;
}

const areSame = (a, b) => a.every((item, i) => item === b[i]);

/** Whether two readings give the same letters, with the same gaps between them. */
export function areTwins(a, b) {
    const from = Math.min(a.view.first, b.view.first);
    const to = Math.max(a.view.end, b.view.end);
    const [gaps, others] = [a.message.gaps, b.message.gaps];
    return (
        areSame(a.letters.subarray(from, to), b.letters.subarray(from, to)) &&
        (gaps === others || gaps.length !== others.length || areSame(gaps.slice(1, -1), others.slice(1, -1)))
    );
}

export function createRanking(whole, model) {
    const weigh = createScale(whole, model);
    /** Cheapest first. */
    const readings = [];
    // The best reading that lacks the known words is never shown, but it is a rival.
    let outsider;
    const keyCosts = new Map();

    function* addOne({ cipher, view }, proposal) {
        const { key, keyCost } = proposal;
        const name = JSON.stringify([cipher, key, view.id]);
        if (keyCosts.get(name) <= keyCost) return;
        keyCosts.set(name, keyCost);
        const message = yield* decipher(cipher, key, view);
        yield;
        // To leave a part clear and the rest unchanged is only to leave the whole unchanged.
        if (view.clear && areSame(message.letters, view.folded.letters)) return;
        const traits = { ...SEARCHES[cipher], ...proposal.traits };
        const figures = yield* weigh(message, view, keyCost, traits, readings[0]?.mean);
        const reading = { ...figures, cipher, proposal };
        if (reading.lacksCrib) {
            if (!(outsider?.total <= reading.total)) outsider = reading;
            return;
        }
        yield;
        const twin = readings.findIndex((other) => areTwins(other, reading));
        if (readings[twin]?.total <= reading.total) return;
        if (twin >= 0) readings.splice(twin, 1);
        readings.push(reading);
        readings.sort((a, b) => a.total - b.total);
    }

    /** Judges the proposals of a `job`, which is a cipher and a view, and gives that job's best reading so far. */
    function* add(job, proposals) {
        for (const proposal of proposals) yield* addOne(job, proposal);
        return readings.find(({ cipher, view }) => cipher === job.cipher && view === job.view) ?? NO_READING;
    }

    /** The chance that the true reading is a better or a clearly different one: among those ranked, or `other`. */
    function riskOf(reading, other) {
        const isRival = (rival) =>
            rival &&
            ((rival.total < reading.total && !areTwins(rival, reading)) ||
                differingShare(reading, rival) > CLEARLY_DIFFERENT);
        const totals = [readings.find(isRival), ...[other, outsider].filter(isRival)].map(
            (rival) => rival?.total ?? Infinity,
        );
        return chanceOfRival(Math.min(...totals) - reading.total);
    }

    /** Whether the text reads well without the known words, and better than with them. */
    const doubtsCrib = () => outsider?.margin >= LIMITS.sureMargin && !(readings[0]?.total < outsider.total);

    return { readings, add, weigh, riskOf, doubtsCrib };
}
