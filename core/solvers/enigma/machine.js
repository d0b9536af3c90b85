// The machine as the searches run it: three lookups for each letter.
//
// A **rig** is an order of rotors with a reflector. A rotor's **offset** is its window less its ring, and decides its
// wiring. A **stepping** is where the middle and the right window start, counted from their notches, and decides
// when the rotors turn. A **setting** is `{ rig, left, middle, right, stepping, board }`, with the starting offsets.
import { mountRotor, REFLECTORS, step } from '../../ciphers/enigma_machine';
import { ALPHABET, toCapitals, toLetters } from '../../text/alphabet';

/** The slow part's table has a row of 26 for each offset of the left rotor, within each of the middle one. */
export const MIDDLE_STRIDE = 26 * 26;
export const SLOW_SIZE = 26 * MIDDLE_STRIDE;

export const EVERY_LETTER = [...ALPHABET].map((_, letter) => letter);

export const wrap = (value) => ((value % 26) + 26) % 26;
export const rowOf = (left, middle) => (middle % 26) * MIDDLE_STRIDE + (left % 26) * 26;
export const steppingOf = (middle, right) => wrap(middle) * 26 + wrap(right);

function flatten(rows) {
    const table = new Uint8Array(26 * 26);
    rows.forEach((row, offset) => table.set(row, offset * 26));
    return table;
}

/** The way through the two slow rotors, the reflector and back. It is there twice, so that an index may run over. */
function foldSlowPart(left, middle, reflection) {
    const table = new Uint8Array(2 * SLOW_SIZE);
    for (let l = 0; l < 26; l++) {
        const turn = left.inward[l].map((contact) => left.outward[l][reflection[contact]]);
        for (let m = 0; m < 26; m++) {
            const inward = middle.inward[m];
            const outward = middle.outward[m];
            for (let x = 0, row = rowOf(l, m); x < 26; x++) table[row + x] = outward[turn[inward[x]]];
        }
    }
    return table.copyWithin(SLOW_SIZE, 0, SLOW_SIZE);
}

const [mounted, slowParts, rigs] = [{}, {}, {}];
const mount = (name) => (mounted[name] ??= mountRotor(name, 0));

function buildRig(rotors, reflector) {
    const [left, middle, right] = rotors.map(mount);
    const slowName = [rotors[0], rotors[1], reflector];
    return {
        rotors,
        reflector,
        slow: (slowParts[slowName] ??= foldSlowPart(left, middle, toLetters(REFLECTORS[reflector]))),
        inward: flatten(right.inward),
        outward: flatten(right.outward),
        middleNotch: middle.notch,
        rightNotch: right.notch,
    };
}

/** Rigs are kept, and share their tables: 1.6 MB for all 120. */
export const rigOf = ({ rotors, reflector }) =>
    (rigs[[rotors, reflector]] ??= buildRig([...rotors], reflector));

/**
 * Gives `legsOf(stepping)`: the runs of letters in which only the right rotor turns. Each has its `end`, and how far
 * the `left` and the `middle` rotor have come by then.
 */
export function createLegs(length) {
    const known = [];
    function walk(stepping) {
        const first = Math.floor(stepping / 26);
        const at = { left: 0, middle: first, right: stepping % 26 };
        const legs = [];
        for (let place = 0, middle = -1, leg; place < length; place++) {
            step(at, 0, 0);
            if (at.middle !== middle) legs.push((leg = { left: at.left, middle: wrap(at.middle - first) }));
            middle = at.middle;
            leg.end = place + 1;
        }
        return legs;
    }
    return (stepping) => (known[stepping] ??= walk(stepping));
}

export function legAt(legs, place) {
    let i = 0;
    while (legs[i].end <= place) i++;
    return legs[i];
}

/** Writes the first `length` letters, as the setting deciphers them, into `plain`. */
export function decipher({ letters, legsOf, plain }, setting, length) {
    const { slow, inward, outward } = setting.rig;
    const { board } = setting;
    const legs = legsOf(setting.stepping);
    let right = setting.right * 26;
    for (let i = 0, next = 0; i < length; next++) {
        const leg = legs[next];
        const row = rowOf(setting.left + leg.left, setting.middle + leg.middle);
        for (const end = Math.min(length, leg.end); i < end; i++) {
            right = right === 650 ? 0 : right + 26;
            plain[i] = board[outward[right + slow[row + inward[right + board[letters[i]]]]]];
        }
    }
    return plain;
}

/** What the rotors alone make of each of the 26 letters, at each of the first `length` places. */
export function scramblersOf({ legsOf }, setting, length) {
    const { slow, inward, outward } = setting.rig;
    const legs = legsOf(setting.stepping);
    const table = new Uint8Array(26 * length);
    for (let place = 0, i = 0; place < length; place++) {
        const leg = legAt(legs, place);
        const row = rowOf(setting.left + leg.left, setting.middle + leg.middle);
        const right = ((setting.right + place + 1) % 26) * 26;
        for (let x = right; x < right + 26; x++) table[i++] = outward[right + slow[row + inward[x]]];
    }
    return table;
}

/** The windows that a stepping starts at, under a rig: the middle one and the right one. */
export const windowsOf = ({ rig, stepping }) => [
    wrap(Math.floor(stepping / 26) + rig.middleNotch),
    wrap(stepping + rig.rightNotch),
];

/** The key of a setting. The left ring changes nothing that the start cannot, so it is A unless either is known. */
export function keyOf(setting, known) {
    const { rig, left, middle, right, board } = setting;
    const leftWindow = known.positions?.[0] ?? wrap(left + (known.rings?.[0] ?? 0));
    const windows = [leftWindow, ...windowsOf(setting)];
    const found = [...board.keys()].filter((a) => a < board[a] && known.board[a] === a);
    return {
        rotors: rig.rotors,
        reflector: rig.reflector,
        rings: toCapitals([left, middle, right].map((offset, slot) => wrap(windows[slot] - offset))),
        positions: toCapitals(windows),
        plugs: [...known.plugs, ...found.map((a) => ALPHABET[a] + ALPHABET[board[a]])],
    };
}
