import { ALPHABET, invert, toLetters } from '../text/alphabet';
import { capitalsOf } from '../text/message';
import { readCapitals } from '../typed_values';
import { doubledLetters } from './key_fields';

/** The keyword without its duplicates, then the rest of A–Z in order. */
export const alphabetFromKeyword = (keyword) => [...new Set(capitalsOf(keyword) + ALPHABET)].join('');

/** The alphabet in which a cipher letter stands for a plain one. The letter that stood there takes its old meaning. */
export function reassign(alphabet, cipherLetter, plainLetter) {
    const displaced = alphabet[ALPHABET.indexOf(plainLetter)];
    const swapped = { [cipherLetter]: displaced, [displaced]: cipherLetter };
    return Array.from(alphabet, (letter) => swapped[letter] ?? letter).join('');
}

function describeFaults(alphabet) {
    const faults = {
        Missing: [...ALPHABET].filter((letter) => !alphabet.includes(letter)),
        Doubled: doubledLetters(alphabet),
        'Not a letter': [...new Set(alphabet.replace(/[A-Z]/g, ''))]
            .slice(0, 5)
            .map((character) => (character.trim() ? `“${character}”` : 'space')),
    };
    return Object.entries(faults)
        .filter(([, found]) => found.length > 0)
        .map(([fault, found]) => `${fault}: ${found.join(' ')}.`)
        .join(' ');
}

export const substitution = {
    id: 'substitution',
    name: 'Substitution',
    defaultKey: { alphabet: 'QWERTYUIOPASDFGHJKLZXCVBNM' },
    takesLocks: true,

    readKey(typedKey) {
        const alphabet = readCapitals(typedKey.alphabet);
        const detail = describeFaults(alphabet);
        return detail
            ? { error: 'Key needs each letter once', detail, field: 'alphabet' }
            : { key: { alphabet } };
    },

    describeKey: ({ alphabet }) => alphabet,

    run(letters, { alphabet }, mode) {
        const mapping = mode === 'encrypt' ? toLetters(alphabet) : invert(toLetters(alphabet));
        return letters.map((letter) => mapping[letter]);
    },

    randomKey: (random) => ({ alphabet: random.shuffle(ALPHABET).join('') }),
};
