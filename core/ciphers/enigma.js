import { ALPHABET } from '../text/alphabet';
import { readCapitals } from '../typed_values';
import { REFLECTORS, ROTORS, runMachine } from './enigma_machine';
import { doubledLetters } from './key_fields';

export const ROTOR_NAMES = Object.keys(ROTORS);
export const REFLECTOR_NAMES = Object.keys(REFLECTORS);

export const MAX_PLUGS = 10;

/** Plugs as one line of text. A key holds either its list of pairs or what is being typed. */
export const plugsAsText = (plugs) => (Array.isArray(plugs) ? plugs.join(' ') : plugs);

/** Puts a rotor in a slot. If it was in another slot, the two change places. */
export function placeRotor(rotors, slot, name) {
    return rotors.map((current, i) => {
        if (i === slot) return name;
        return current === name ? rotors[slot] : current;
    });
}

function readPlugs(typed) {
    const groups = readCapitals(plugsAsText(typed))
        .replace(/([A-Z])\s*[-–—]\s*(?=[A-Z])/g, '$1')
        .split(/[-–—\s,;/]+/);
    const letters = groups.join('');
    if (/[^A-Z]/.test(letters)) return { error: 'Plugs must be pairs of letters, such as AB CD' };

    const doubled = doubledLetters(letters);
    if (doubled.length > 0)
        return { error: 'Letter already plugged', detail: `Used twice: ${doubled.join(' ')}.` };
    if (letters.length > 2 * MAX_PLUGS) return { error: `The plugboard takes at most ${MAX_PLUGS} pairs` };

    const unpaired = groups.find((group) => group.length % 2 === 1);
    if (unpaired) return { error: `Plug ${unpaired[unpaired.length - 1]} needs a second letter` };
    return { pairs: letters.match(/../g) ?? [] };
}

const areThreeRotors = (rotors) =>
    Array.isArray(rotors) &&
    rotors.length === 3 &&
    ROTOR_NAMES.filter((n) => rotors.includes(n)).length === 3;

export const enigma = {
    id: 'enigma',
    name: 'Enigma',
    defaultKey: { rotors: ['I', 'II', 'III'], reflector: 'B', rings: 'AAA', positions: 'AAA', plugs: [] },
    pickedFields: ['rotors', 'reflector', 'rings', 'positions'],

    readKey(typedKey) {
        const rotors = Array.isArray(typedKey.rotors) && typedKey.rotors.map(readCapitals);
        const reflector = readCapitals(typedKey.reflector);
        const rings = readCapitals(typedKey.rings);
        const positions = readCapitals(typedKey.positions);
        const { pairs, ...plugFault } = readPlugs(typedKey.plugs);

        if (!areThreeRotors(rotors))
            return { error: 'Choose three different rotors from I–V', field: 'rotors' };
        if (!REFLECTOR_NAMES.includes(reflector))
            return { error: 'Reflector must be B or C', field: 'reflector' };
        if (!/^[A-Z]{3}$/.test(rings)) return { error: 'Rings need three letters', field: 'rings' };
        if (!/^[A-Z]{3}$/.test(positions))
            return { error: 'Positions need three letters', field: 'positions' };
        if (!pairs) return { ...plugFault, field: 'plugs' };
        return { key: { rotors, reflector, rings, positions, plugs: pairs } };
    },

    describeKey: ({ rotors, reflector, rings, positions, plugs }) =>
        `${rotors.join(' ')}, reflector ${reflector}, rings ${rings}, start ${positions}, ${plugs.join(' ') || 'no plugs'}`,

    // The machine is its own inverse, so the mode plays no part.
    run: runMachine,

    randomKey: (random) => ({
        rotors: random.shuffle(ROTOR_NAMES).slice(0, 3),
        reflector: random.shuffle(REFLECTOR_NAMES)[0],
        rings: random.letters(3),
        positions: random.letters(3),
        plugs: random.shuffle(ALPHABET).join('').match(/../g).slice(0, MAX_PLUGS),
    }),
};
