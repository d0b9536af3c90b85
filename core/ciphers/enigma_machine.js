import { ALPHABET, invert, toLetters } from '../text/alphabet';

// Enigma I. A rotor carries its left neighbour along as it leaves its notch letter.
export const ROTORS = {
    I: { wiring: 'EKMFLGDQVZNTOWYHXUSPAIBRCJ', notch: 'Q' },
    II: { wiring: 'AJDKSIRUXBLHWTMCQGZNPYFVOE', notch: 'E' },
    III: { wiring: 'BDFHJLCPRTXVZNYEIWGAKMUSQO', notch: 'V' },
    IV: { wiring: 'ESOVPZJAYQUIRHXLNFTGKDCMWB', notch: 'J' },
    V: { wiring: 'VZBRGITYUPSDNHLXAWMJQOFECK', notch: 'Z' },
};

export const REFLECTORS = {
    B: 'YRUHQSLDPXNGOKMIEBFZCWVJAT',
    C: 'FVPJIAOYEDRZXWGCTKUQSBNMHL',
};

/** The wiring at each of the 26 positions, so that a pass through a rotor is one lookup. */
function atEveryPosition(wiring, ring) {
    return Array.from(ALPHABET, (_, position) => {
        const turn = (position - ring + 26) % 26;
        return wiring.map((_, contact) => (wiring[(contact + turn) % 26] - turn + 26) % 26);
    });
}

export function mountRotor(name, ring) {
    const wiring = toLetters(ROTORS[name].wiring);
    return {
        inward: atEveryPosition(wiring, ring),
        outward: atEveryPosition(invert(wiring), ring),
        notch: ALPHABET.indexOf(ROTORS[name].notch),
    };
}

export function wirePlugboard(plugs) {
    const board = toLetters(ALPHABET);
    for (const [a, b] of plugs.map(toLetters)) [board[a], board[b]] = [b, a];
    return board;
}

/** Turns the rotors as a key press does. `at` has the letter in each one's window. */
export function step(at, middleNotch, rightNotch) {
    // The pawl that moves the left rotor pushes the middle one too: the double step.
    const movesLeft = at.middle === middleNotch;
    if (movesLeft) at.left = (at.left + 1) % 26;
    if (movesLeft || at.right === rightNotch) at.middle = (at.middle + 1) % 26;
    at.right = (at.right + 1) % 26;
}

/** A machine set to a valid key. `press` turns the rotors, and gives the nine stages that a letter then passes. */
function createMachine({ rotors, reflector, rings, positions, plugs }) {
    const [left, middle, right] = rotors.map((name, slot) => mountRotor(name, toLetters(rings)[slot]));
    const board = wirePlugboard(plugs);
    const start = toLetters(positions);
    const at = { left: start[0], middle: start[1], right: start[2] };
    const stages = new Array(9).fill(board);
    stages[4] = toLetters(REFLECTORS[reflector]);

    function press() {
        step(at, middle.notch, right.notch);
        stages[1] = right.inward[at.right];
        stages[2] = middle.inward[at.middle];
        stages[3] = left.inward[at.left];
        stages[5] = left.outward[at.left];
        stages[6] = middle.outward[at.middle];
        stages[7] = right.outward[at.right];
        return stages;
    }

    return { press, windows: () => [at.left, at.middle, at.right] };
}

/** Types the letters into a machine set to a valid key. */
export function runMachine(letters, key) {
    const { press } = createMachine(key);
    return letters.map((letter) => {
        const stages = press();
        for (let stage = 0; stage < 9; stage++) letter = stages[stage][letter];
        return letter;
    });
}

/**
 * What happens when `letter` is typed at `place` in a text: the rotor windows before and after the step, and
 * the letter's `path`, from the key through each of the nine stages.
 */
export function traceLetter(letter, place, key) {
    const { press, windows } = createMachine(key);
    for (let typed = 0; typed < place; typed++) press();
    const before = windows();
    const path = [letter];
    for (const wiring of press()) path.push(wiring[path[path.length - 1]]);
    return { before, windows: windows(), path };
}
