// Known words, after Turing and Welchman: take one letter's plug, and follow what it implies until two plugs clash.
import { decipher, legAt, MIDDLE_STRIDE, rowOf, SLOW_SIZE, steppingOf, wrap } from './machine';
import { bitsOf } from './menu';
import { addedPlugs } from './plugboard';
import { settingOf } from './stepping';

/**
 * The ways in which the slow rotors may stand at each link, against where they stand at the first. Each has as bits
 * the `steppings` that put them so, which are counted from the letter before the known words.
 */
function turnsOf(legsOf, links, steppings) {
    const turns = [];
    const firstTurns = links.map(({ at }) => {
        const masks = new Map();
        steppings.forEach((stepping, bit) => {
            const [here, first] = [at, links[0].at].map((place) => legAt(legsOf(stepping), place));
            const shift = rowOf(wrap(here.left - first.left), wrap(here.middle - first.middle));
            masks.set(shift, masks.get(shift) | (1 << bit));
        });
        return turns.push(...masks) - masks.size;
    });
    return { firstTurns, shifts: turns.map(([shift]) => shift), masks: turns.map(([, mask]) => mask) };
}

/** Gives `scan(rig)`: the leads under which a menu's links agree, if the `settled` letters have their known plugs. */
export function createBombe(puzzle, { place, links, settled, steppings, length }) {
    const { known } = puzzle;
    const { firstTurns, shifts, masks } = turnsOf(puzzle.legsOf, links, steppings);
    const size = links.length;
    const froms = links.map(({ from }) => from);
    const tos = links.map(({ to }) => to);
    const board = known.board.slice();
    const given = bitsOf(settled);
    const anchor = place + links[0].at;
    const all = 2 ** steppings.length - 1;
    let slow, inward, outward, offsets, rows, middleRow, survivors;

    // `used` has the letters whose plugs are settled, and `alive` the steppings that agree so far.
    function follow(i, used, alive) {
        if (i === size) return survivors.push([board.slice(), used, alive, rows[0] + middleRow]);
        let from = froms[i];
        let to = tos[i];
        if ((used & (1 << from)) === 0) {
            if ((used & (1 << to)) === 0) return follow(i + 1, used, alive);
            from = to;
            to = froms[i];
        }
        const offset = offsets[i];
        const entry = middleRow + inward[offset + board[from]];
        const toBit = 1 << to;
        for (let turn = firstTurns[i], rest = alive; rest !== 0; turn++) {
            const agreeing = rest & masks[turn];
            if (agreeing === 0) continue;
            rest -= agreeing;
            const partner = outward[offset + slow[rows[turn] + entry]];
            const both = toBit | (1 << partner);
            if ((used & both) === 0) {
                board[to] = partner;
                board[partner] = to;
                follow(i + 1, used | both, agreeing);
            } else if (used & toBit && board[to] === partner) follow(i + 1, used, agreeing);
        }
    }

    function followEveryMiddle() {
        for (middleRow = 0; middleRow < SLOW_SIZE; middleRow += MIDDLE_STRIDE) follow(0, given, all);
    }

    /** A survivor as a lead. It is priced on the text around the words, as if the other letters had no plugs. */
    function leadFrom(rig, right, [partners, used, alive, row]) {
        const whole = partners.map((partner, letter) => ((used >> letter) & 1 ? partner : letter));
        const lead = { rig, place: anchor, row, right, board: whole, cribPlace: place };
        const stepping = steppingOf(1, steppings[31 - Math.clz32(alive)] - place);
        const plain = decipher(puzzle, settingOf(puzzle, lead, stepping), length);
        lead.cost = puzzle.roughCost(plain, length, lead);
        return lead;
    }

    const rowsByLeft = [];
    const rowsAt = (left) =>
        (rowsByLeft[left] ??= shifts.map(
            (shift) => shift - (shift % MIDDLE_STRIDE) + ((shift + left * 26) % MIDDLE_STRIDE),
        ));

    return function* scan(rig) {
        ({ slow, inward, outward } = rig);
        const leads = [];
        for (let right = 0; right < 26; right++) {
            offsets = links.map(({ at }) => wrap(right + at - links[0].at) * 26);
            for (let left = 0; left < 26; left++) {
                rows = rowsAt(left);
                survivors = [];
                followEveryMiddle();
                if (survivors.length === 0) continue;
                for (const survivor of survivors) leads.push(leadFrom(rig, right, survivor));
                yield;
            }
            yield;
        }
        return leads.filter(({ board: whole }) => addedPlugs(known, whole) <= known.spare);
    };
}
