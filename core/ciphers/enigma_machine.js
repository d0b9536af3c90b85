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

function mountRotor(name, ring) {
    const wiring = toLetters(ROTORS[name].wiring);
    return {
        inward: atEveryPosition(wiring, ring),
        outward: atEveryPosition(invert(wiring), ring),
        notch: ALPHABET.indexOf(ROTORS[name].notch),
    };
}

function wirePlugboard(plugs) {
    const board = toLetters(ALPHABET);
    for (const [a, b] of plugs.map(toLetters)) [board[a], board[b]] = [b, a];
    return board;
}

/** A machine set to a valid key. `step` turns the rotors, and `wirings` gives the nine stages that a letter passes. */
function createMachine({ rotors, reflector, rings, positions, plugs }) {
    const [left, middle, right] = rotors.map((name, slot) => mountRotor(name, toLetters(rings)[slot]));
    const reflection = toLetters(REFLECTORS[reflector]);
    const board = wirePlugboard(plugs);
    let [leftAt, middleAt, rightAt] = toLetters(positions);

    function step() {
        // The pawl that moves the left rotor pushes the middle one too: the double step.
        const movesLeft = middleAt === middle.notch;
        if (movesLeft) leftAt = (leftAt + 1) % 26;
        if (movesLeft || rightAt === right.notch) middleAt = (middleAt + 1) % 26;
        rightAt = (rightAt + 1) % 26;
    }

    const wirings = () => [
        board,
        right.inward[rightAt],
        middle.inward[middleAt],
        left.inward[leftAt],
        reflection,
        left.outward[leftAt],
        middle.outward[middleAt],
        right.outward[rightAt],
        board,
    ];

    return { step, wirings, windows: () => [leftAt, middleAt, rightAt] };
}

/** Types the letters into a machine set to a valid key. */
export function runMachine(letters, key) {
    const { step, wirings } = createMachine(key);
    return letters.map((letter) => {
        step();
        const stages = wirings();
        for (let stage = 0; stage < stages.length; stage++) letter = stages[stage][letter];
        return letter;
    });
}

/**
 * What happens when `letter` is typed at `place` in a text: the rotor windows before and after the step, and
 * the letter's `path`, from the key through each of the nine stages.
 */
export function traceLetter(letter, place, key) {
    const { step, wirings, windows } = createMachine(key);
    for (let typed = 0; typed < place; typed++) step();
    const before = windows();
    step();
    const path = [letter];
    for (const wiring of wirings()) path.push(wiring[path[path.length - 1]]);
    return { before, windows: windows(), path };
}
