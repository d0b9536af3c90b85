// With some plugs unknown, nothing reads. But unplugged letters still go in right, and the plugs on the way out only
// swap them about, so the right offsets give letter counts nearly as uneven as a language's.
import { lowest } from '../lowest';
import { costOfCounts, countCostsOf } from './count_costs';
import { MIDDLE_STRIDE, SLOW_SIZE, wrap } from './machine';
import { steppingsWithin } from './stepping';
import { WORST_LAG } from './trigrams';

// The text is taken in lines of 26, with the middle rotor one further on each. About half the columns often hold no
// turnover, which makes them as telling as all the columns with the turnover in a wrong place, for half the work.
const COLUMNS = 15;
const FIRST_COLUMNS = [0, 13, 6, 19];
// Each sample has a pass for each first column. A longer one shows more plugs, but more often holds a double step.
const SAMPLES = [260, 520, 260, 700];
// The first pass's leads for each rig. Known rings or a known start leave so few steppings that far more can be fitted.
const FREE = { fits: 60, climbs: 3 };
const BOUND = { fits: 800, climbs: 8 };
const MOVES = 700;
// The turnover and the double step are placed to within a few columns and lines.
const STRIDES = { middle: 3, right: 5 };
// Counting a letter is quicker than deciphering one.
const COUNT_WORK = 0.6;
const PLACES_PER_STEP = 32;

function countRows(counts, slow, entry, exits) {
    for (let row = 0; row < SLOW_SIZE; row += 26) counts[row + exits[slow[row + entry]]]++;
}

function* scan({ letters, known: { board } }, rig, { places, centre, costs }, fits) {
    const exitsByOffset = rig.outward.map((letter) => board[letter]);
    const counts = new Uint8Array(SLOW_SIZE);
    const startCosts = new Int32Array(SLOW_SIZE);
    for (let right = 0; right < 26; right++) {
        counts.fill(0);
        for (let i = 0; i < places.length; i++) {
            const place = places[i];
            const offset = wrap(right + place - centre) * 26;
            const lines = wrap(Math.round((place - centre) / 26));
            const entry = lines * MIDDLE_STRIDE + rig.inward[offset + board[letters[place]]];
            countRows(counts, rig.slow, entry, exitsByOffset.subarray(offset, offset + 26));
            if (i % PLACES_PER_STEP === 0) yield;
        }
        for (let row = 0; row < SLOW_SIZE; row += 26)
            startCosts[row + right] = costOfCounts(costs, counts, row);
        yield;
    }
    return lowest(startCosts, SLOW_SIZE, fits, WORST_LAG).map((start) => ({
        rig,
        place: centre,
        row: start - (start % 26),
        right: start % 26,
        board,
        cost: startCosts[start],
    }));
}

/** The `places` to count. If a turnover or a double step cuts them, their `centre` is in the larger part. */
function sampleOf(known, length, firstColumn) {
    const columnOf = (place) => wrap(place - firstColumn);
    const places = [...Array(length).keys()].filter((place) => columnOf(place) < COLUMNS);
    const centres = places.filter((place) => columnOf(place) === COLUMNS >> 1);
    return { places, centre: centres[centres.length >> 1] ?? 0, costs: countCostsOf(known, places.length) };
}

/** Each pass counts other columns, and follows up more of the starts. */
export function countingPasses(puzzle) {
    const { letters, known } = puzzle;
    const effort = known.hasStepping ? BOUND : FREE;
    const counts = new Uint8Array(26);
    const passes = SAMPLES.flatMap((most, cycle) => {
        const length = Math.min(letters.length, most);
        let costs;
        function costOf(plain) {
            counts.fill(0);
            for (let i = 0; i < length; i++) counts[plain[i]]++;
            return costOfCounts((costs ??= countCostsOf(known, length)), counts, 0);
        }
        return FIRST_COLUMNS.map((firstColumn, i) => {
            const round = cycle * FIRST_COLUMNS.length + i;
            const depth = 2 ** (known.hasRotors ? 0.75 * round : round / 2);
            const fits = Math.min(SLOW_SIZE, Math.round(depth * effort.fits));
            return {
                // Counts tell little under 200 letters.
                chance: 0.3 * Math.min(1, length / 200) ** 2 * 0.6 ** round,
                createScan() {
                    const sample = sampleOf(known, length, firstColumn);
                    return (rig) => scan(puzzle, rig, sample, fits);
                },
                scanWork: SLOW_SIZE * ((length * COLUMNS) / 26 + 26) * COUNT_WORK,
                length,
                steppings: steppingsWithin(length, STRIDES.middle, STRIDES.right),
                costOf,
                fits,
                climbs: Math.round(effort.climbs * depth),
                moves: MOVES,
            };
        });
    });
    // With the plugs known, counts are only the last resort for a text that hardly reads as English.
    return known.spare > 0 ? passes : passes.slice(0, 2);
}
