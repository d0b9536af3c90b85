// What the user knows of the key, in the searches' terms, and what the rest costs to name.
import { MAX_PLUGS, REFLECTOR_NAMES, ROTOR_NAMES } from '../../ciphers/enigma';
import { wirePlugboard } from '../../ciphers/enigma_machine';
import { costOf, RANDOM_LETTER_COST } from '../../english/costs';
import { toLetters } from '../../text/alphabet';

const ORDERS = ROTOR_NAMES.flatMap((left) =>
    ROTOR_NAMES.flatMap((middle) => ROTOR_NAMES.map((right) => [left, middle, right])),
).filter((rotors) => new Set(rotors).size === 3);

/** `orders` are the rotors and reflectors to try. `spare` more plugs may join the `loose` letters. */
export function unpackKnown({ rotors, reflector, rings, positions, plugs = [], morePlugs }) {
    const board = wirePlugboard(plugs);
    const spare = morePlugs ? MAX_PLUGS - plugs.length : 0;
    return {
        orders: (reflector ? [reflector] : REFLECTOR_NAMES).flatMap((each) =>
            (rotors ? [rotors] : ORDERS).map((order) => ({ rotors: order, reflector: each })),
        ),
        rings: rings && toLetters(rings),
        positions: positions && toLetters(positions),
        hasRotors: Boolean(rotors),
        // Either fixes the stepping for given offsets, and both fix the offsets too.
        hasStepping: Boolean(rings || positions),
        hasOffsets: Boolean(rings && positions),
        plugs,
        board,
        loose: board.filter((partner, letter) => spare > 0 && partner === letter),
        spare,
    };
}

/** The cost of naming a key that has `added` more plugs than those known, but for its stepping. */
export function keyCostOf({ orders, hasOffsets, loose, spare }, added) {
    // Half of all boards are full, as in service.
    let boards = added === spare ? Math.min(2, spare + 1) : 2 * spare;
    for (let i = 0; i < added; i++)
        boards *= ((loose.length - 2 * i) * (loose.length - 2 * i - 1)) / 2 / (i + 1);
    return costOf(1 / (orders.length * boards)) + (hasOffsets ? 0 : 3 * RANDOM_LETTER_COST);
}
