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

/** A ring setting or a start as far as it is typed, in letters or a key sheet's numbers. A slip is undefined. */
export function lettersTyped(typed) {
    const marks = readCapitals(typed)
        .normalize('NFKC')
        .replace(/^(\d\d)(\d\d)(\d\d)$/, '$1 $2 $3')
        .match(/\d+|[^-–—\s,;./]/gu);
    return (marks ?? []).map((mark) => (/^[A-Z]$/.test(mark) ? mark : ALPHABET[mark - 1]));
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
    return { value: letters.match(/../g) ?? [] };
}

function readRotors(typed) {
    const value = Array.isArray(typed) ? typed.map(readCapitals) : [];
    const areThree = value.length === 3 && ROTOR_NAMES.filter((name) => value.includes(name)).length === 3;
    return areThree ? { value } : { error: 'Choose three different rotors from I–V' };
}

function readReflector(typed) {
    const value = readCapitals(typed);
    return REFLECTOR_NAMES.includes(value) ? { value } : { error: 'Reflector must be B or C' };
}

function readThreeLetters(typed, name) {
    const letters = lettersTyped(typed);
    if (letters.length === 3 && letters.every(Boolean)) return { value: letters.join('') };
    return { error: `${name} need three letters, or numbers 01–26` };
}

const READERS = {
    rotors: readRotors,
    reflector: readReflector,
    rings: (typed) => readThreeLetters(typed, 'Rings'),
    positions: (typed) => readThreeLetters(typed, 'Positions'),
    plugs: readPlugs,
};

function readFields(typedKey, fields) {
    const key = {};
    for (const field of fields) {
        const { value, ...fault } = READERS[field](typedKey[field]);
        if (!value) return { ...fault, field };
        key[field] = value;
    }
    return { key };
}

const MARKED_PARTS = ['rotors', 'reflector', 'rings', 'positions'];

/** The parts of a typed key that are marked known, as a search takes them. The others may hold anything. */
function readKnown(typedKey, marks) {
    const marked = MARKED_PARTS.filter((part) => marks[part]);
    const { key, ...fault } = readFields(typedKey, [...marked, 'plugs']);
    if (!key) return fault;
    // Were one search's guesses taken as known, they would mislead the next. Typing in the field adopts them.
    const guesses = marks.morePlugs && Array.isArray(typedKey.plugs) ? [typedKey.guessedPlugs].flat() : [];
    const plugs = key.plugs.filter((pair) => !guesses.includes(pair));
    return { known: { ...key, plugs, morePlugs: marks.morePlugs } };
}

/** A key that a search found from what was `known`, as the key panel holds it. */
const asFound = (key, known) => ({
    ...key,
    guessedPlugs: key.plugs.filter(([letter]) => !known?.plugs.join('').includes(letter)),
});

export const enigma = {
    id: 'enigma',
    name: 'Enigma',
    defaultKey: { rotors: ['I', 'II', 'III'], reflector: 'B', rings: 'AAA', positions: 'AAA', plugs: [] },
    pickedFields: ['rotors', 'reflector'],

    readKey: (typedKey) => readFields(typedKey, Object.keys(READERS)),
    readKnown,
    asFound,

    describeKey: ({ rotors, reflector, rings, positions, plugs }) =>
        `${rotors.join('-')}, reflector ${reflector}, rings ${rings}, start ${positions}, ${plugs.join(' ') || 'no plugs'}`,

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
