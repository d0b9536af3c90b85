// Decides which of the settings that the passes find are polished and put before the words.
import { topItems } from '../../analysis/top_items';
import { doubtsOf } from './doubts';
import { keyOf } from './machine';
import { contendersFor, nameCostOf, polish } from './polish';
import { withPlainestRings } from './stepping';
import { PARTS } from './trigrams';

// A short text with names in it may cost this much more than chance.
const WORST_COST = 15 * PARTS;
// The best noise gains up to this on a sample. It is dear to polish and to judge on a text that goes on from there.
const WORST_SAMPLE_COST = -50 * PARTS;
// Plugs bend any short text until it beats chance, so fewer of those are polished.
const PLUGGED_RECORDS = 3;
// Noise is proposed only so that there is a best key to show, and to keep at a Stop. The words read this much of it.
const NOISE_LETTERS = 5000;

/** Gives `proposalsFrom(setting, length)`, for a setting that has its cost on so many letters. */
export function createProposer(puzzle, isNamed) {
    const records = {};
    let noiseLetters = isNamed ? NOISE_LETTERS : 0;

    /** A setting's place, from 0, among the best so far of those that were priced alike; or −1. */
    function placeOf({ cost, cribPlace }, length) {
        const kind = cribPlace === undefined ? length : 'crib';
        const costs = records[kind] ?? [];
        if (costs.includes(cost)) return -1;
        const kept = puzzle.known.spare > 0 ? PLUGGED_RECORDS : contendersFor(length);
        records[kind] = topItems([...costs, cost], (a, b) => a - b, kept);
        return records[kind].indexOf(cost);
    }

    function* finalistsFrom(setting, length) {
        const place = placeOf(setting, length);
        const worst = length < puzzle.letters.length ? WORST_SAMPLE_COST : WORST_COST;
        if (place >= 0 && setting.cost < worst) return yield* polish(puzzle, setting);
        if (place !== 0 || noiseLetters <= 0) return [];
        noiseLetters -= puzzle.textLength;
        return [setting];
    }

    return function* proposalsFrom(setting, length) {
        const finalists = yield* finalistsFrom(setting, length);
        // Among so many keys one always reads a little, and it must not crowd out another cipher's best guess.
        if (finalists.length === 0 || (!isNamed && finalists[0].cost > 0)) return [];
        const findDoubts = doubtsOf(puzzle, finalists[0]);
        return finalists.map((each) => ({
            key: keyOf(withPlainestRings(puzzle, each), puzzle.known),
            keyCost: nameCostOf(puzzle, each),
            findDoubts,
        }));
    };
}
