// Written in rows of the key's length, a text has one shift for each column. The beam goes along the key, and keeps
// the beginnings under which all the rows read best together.
import { beginParse, OUTLOOK, STATE_SIZE, WORD_END } from '../../english/parse_step';
import { BREAK, TRIGRAM_SLOTS } from '../../fitness/quadgram_index';
import { lowest } from '../lowest';
import { OPEN } from './plans';

// Beginnings that agree on this many last shifts have the same future, so only the best goes on.
const TAIL = 26 ** 6;
const WORK_PER_STEP = 200;
// A row may begin inside a word, where the word model is lost, so its first letters are scored as letters.
const COLD_LETTERS = 5;
// More rows than these add time and little certainty.
const MOST_ROWS = 8;
const FEWEST_LETTERS = 64;
const WIDTHS = { least: 16, most: 600 };
// A long key's beam runs on by this many columns.
const OVERLAP = 12;
const SHORTEST_OVERLAPPED = 11;
// As many keys are handed on as add up to this many letters to judge.
const JUDGED_LETTERS = 1500;

/**
 * The likeliest runs of `steps` shifts, best first. Past the key's length each row runs on into the next, and the
 * columns that began without context are chosen again.
 */
function* searchShifts({ letters, marks, tables }, { advance }, { length, fixed, steps, width }) {
    const rows = [];
    for (let start = steps > length ? -length : 0; start < letters.length; start += length)
        rows.push({ start, contextSize: 0, coldUntil: 0 });
    const rowCount = rows.length;
    const half = width * rowCount;
    // A path's rows have their states in one half, and its children get theirs in the other.
    const states = new Int32Array(2 * half * STATE_SIZE);
    const contexts = new Int32Array(2 * half);
    const guesses = new Int32Array(26 * width);
    let paths = [{ slot: 0, cost: 0, tail: 0, shift: 0, parent: null }];

    function* guessNextShifts(active) {
        for (let p = 0; p < paths.length; p++) {
            const { slot, cost } = paths[p];
            guesses.fill(cost, 26 * p, 26 * p + 26);
            for (let a = 0; a < active.length; a++) {
                const { row, letter, table } = active[a];
                const context = 27 * contexts[slot + row];
                for (let plain = 0, at = 26 * p + letter; plain < 26; plain++, at--) {
                    if (plain === letter + 1) at += 26;
                    guesses[at] += table[context + plain];
                }
            }
            if ((p * rowCount) % WORK_PER_STEP < rowCount) yield;
        }
    }

    function extend(parent, shift, slot, active) {
        let { cost } = parent;
        for (let a = 0; a < active.length; a++) {
            const { row, letter, mark, table, isCold } = active[a];
            const plain = letter < shift ? letter + 26 - shift : letter - shift;
            const from = (parent.slot + row) * STATE_SIZE;
            const rise =
                advance(states, from, (slot + row) * STATE_SIZE, plain, mark) - states[from + OUTLOOK];
            const quadgram = contexts[parent.slot + row] * 27 + plain;
            cost += isCold ? table[quadgram] : rise;
            const context = quadgram % TRIGRAM_SLOTS;
            contexts[slot + row] = mark === WORD_END ? (context * 27 + BREAK) % TRIGRAM_SLOTS : context;
        }
        return { slot, cost, tail: (parent.tail * 26 + shift) % TAIL, shift, parent };
    }

    for (let step = 0; step < steps; step++) {
        const active = [];
        rows.forEach((each, row) => {
            const place = each.start + step;
            if (place < 0 || place >= letters.length) return;
            if (step === 0 || place === 0) {
                const mayBeInside = place > 0 && marks[place - 1] !== WORD_END;
                each.coldUntil = mayBeInside ? place + COLD_LETTERS : 0;
                for (const { slot } of paths) {
                    beginParse(states, (slot + row) * STATE_SIZE, mayBeInside);
                    contexts[slot + row] = 0;
                }
            }
            active.push({
                row,
                isCold: place < each.coldUntil && marks[place] !== WORD_END,
                letter: letters[place],
                mark: marks[place],
                table: tables[each.contextSize],
            });
            if (marks[place] === WORD_END) each.coldUntil = 0;
            each.contextSize = Math.min(3, each.contextSize + (marks[place] === WORD_END ? 2 : 1));
        });

        const byTail = new Map();
        let slot = step % 2 === 0 ? half : 0;
        const shift = fixed[step % length];
        if (shift === OPEN) yield* guessNextShifts(active);
        const chosen =
            shift === OPEN ? lowest(guesses, 26 * paths.length, width) : paths.map((_, p) => 26 * p + shift);
        for (const index of chosen) {
            const path = extend(paths[Math.floor(index / 26)], index % 26, slot, active);
            if (!(byTail.get(path.tail)?.cost <= path.cost)) byTail.set(path.tail, path);
            slot += rowCount;
            if (slot % WORK_PER_STEP < rowCount) yield;
        }
        paths = [...byTail.values()];
    }
    return paths.sort((a, b) => a.cost - b.cost);
}

/** A path's shifts from step `first` on, each in its column of the key. */
function keyAlong(path, { length, steps }, first) {
    const shifts = new Uint8Array(length);
    for (let step = steps - 1; step >= first; step--, path = path.parent) shifts[step % length] = path.shift;
    return shifts;
}

/** The likeliest keys on one plan, as shifts, for about `work` letters read. */
export function* beamKeys({ letters, marks, tables }, model, { length, fixed }, work) {
    const used = letters.subarray(0, Math.max(FEWEST_LETTERS, MOST_ROWS * length));
    const width = Math.min(WIDTHS.most, Math.max(WIDTHS.least, Math.round(work / used.length)));
    const beam = { length, fixed, width, steps: length < SHORTEST_OVERLAPPED ? length : length + OVERLAP };
    const paths = yield* searchShifts({ letters: used, marks, tables }, model, beam);
    const firsts = beam.steps > length ? [OVERLAP / 2, OVERLAP] : [0];
    return paths
        .slice(0, Math.ceil(JUDGED_LETTERS / letters.length / firsts.length))
        .flatMap((path) => firsts.map((first) => keyAlong(path, beam, first)));
}
