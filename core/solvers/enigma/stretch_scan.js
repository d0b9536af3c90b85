// With the plugs known, the right offsets make a short stretch read at once, and most others fail within five letters.
import { SLOW_SIZE, wrap } from './machine';
import { steppingsWithin } from './stepping';
import { OPENING_ONE, OPENING_TWO, PARTS } from './trigrams';

// Of two such stretches in a row, one holds no turnover. Later ones get past names and double steps.
const STRETCH = 13;
const STARTS = [0, 13, 26, 7, 39, 20];
const FITTED_LETTERS = 52;
const LETTERS_PER_START = 6;
// A start is dropped once it costs more than a slack, less this for each letter read. English gains about 4 a letter.
const LEAST_GAIN = 1;
// The first pass's slack and leads, and how much more each later pass has. A few rigs can afford far more.
const MANY_RIGS = { slack: 8, moreSlack: 2, fits: 4, climbs: 2 };
const FEW_RIGS = { slack: 14, moreSlack: 8, fits: 100, climbs: 30 };
// Where there may be more plugs: the chance that there are none, or so few that a stretch still reads.
const READS_ANYWAY = 0.05;

/** Adds each row of the slow part under which the stretch stays within its limits. */
function readRows(costs, slow, entries, exits, limits, found) {
    const size = entries.length;
    for (let row = 0; row < SLOW_SIZE; row += 26) {
        let cost = 0;
        let two = OPENING_TWO;
        let one = OPENING_ONE;
        let i = 0;
        for (; i < size; i++) {
            const letter = exits[i * 26 + slow[row + entries[i]]];
            cost += costs[two + letter];
            if (cost > limits[i]) break;
            two = (one + letter) * 26;
            one = letter * 26;
        }
        if (i === size) found(row, cost);
    }
}

function* scan({ letters, known: { board }, trigrams }, rig, from, slack) {
    const size = Math.min(STRETCH, letters.length);
    const entries = new Uint8Array(size);
    const exits = new Uint8Array(26 * size);
    const exitsByOffset = rig.outward.map((letter) => board[letter]);
    const limits = Int16Array.from(entries, (_, i) => PARTS * (slack - LEAST_GAIN * i));
    // If a turnover cuts the stretch, the centre is in the part that read.
    const centre = size >> 1;
    const leads = [];
    for (let right = 0; right < 26; right++) {
        for (let i = 0; i < size; i++) {
            const offset = wrap(right + i - centre) * 26;
            entries[i] = rig.inward[offset + board[letters[from + i]]];
            exits.set(exitsByOffset.subarray(offset, offset + 26), 26 * i);
        }
        readRows(trigrams.fine, rig.slow, entries, exits, limits, (row, cost) =>
            leads.push({ rig, place: from + centre, row, right, board, cost }),
        );
        yield;
    }
    return leads;
}

/** Each pass reads another stretch, and lets worse ones through. */
export function stretchPasses(puzzle) {
    const { letters, known } = puzzle;
    const length = Math.min(letters.length, FITTED_LETTERS);
    const { slack, moreSlack, fits, climbs } = known.hasRotors ? FEW_RIGS : MANY_RIGS;
    return STARTS.map((start, round) => {
        const from = Math.max(0, Math.min(start, letters.length - STRETCH));
        return {
            chance: (known.spare > 0 ? READS_ANYWAY : 1) * 0.5 ** (round + 1),
            createScan: () => (rig) => scan(puzzle, rig, from, slack + moreSlack * round),
            scanWork: SLOW_SIZE * (LETTERS_PER_START + round),
            length,
            steppings: steppingsWithin(length),
            costOf: puzzle.fineCost,
            fits: fits * (round + 1),
            climbs,
            moves: 100,
        };
    });
}
