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

/** Types the letters into a machine set to a valid key. */
export function runMachine(letters, { rotors, reflector, rings, positions, plugs }) {
    const [left, middle, right] = rotors.map((name, slot) => mountRotor(name, toLetters(rings)[slot]));
    const reflection = toLetters(REFLECTORS[reflector]);
    const board = wirePlugboard(plugs);
    let [leftAt, middleAt, rightAt] = toLetters(positions);

    return letters.map((letter) => {
        // The pawl that moves the left rotor pushes the middle one too: the double step.
        const movesLeft = middleAt === middle.notch;
        if (movesLeft) leftAt = (leftAt + 1) % 26;
        if (movesLeft || rightAt === right.notch) middleAt = (middleAt + 1) % 26;
        rightAt = (rightAt + 1) % 26;

        const arriving = left.inward[leftAt][middle.inward[middleAt][right.inward[rightAt][board[letter]]]];
        const leaving = left.outward[leftAt][reflection[arriving]];
        return board[right.outward[rightAt][middle.outward[middleAt][leaving]]];
    });
}
