// Locks are the letters of a Substitution that a person has chosen, as `{ cipherLetter: plainLetter }`.
import { readKey } from './ciphers';
import { ALPHABET } from './text/alphabet';

const isLetter = (value) => typeof value === 'string' && /^[A-Z]$/.test(value);

/** Whether a stored value can serve as locks: letters only, and no plain letter twice. */
export function areLocks(value) {
    if (value?.constructor !== Object) return false;
    const plainLetters = Object.values(value);
    return (
        [...Object.keys(value), ...plainLetters].every(isLetter) &&
        new Set(plainLetters).size === plainLetters.length
    );
}

/** The plain letter that a cipher letter stands for under a cipher alphabet. */
export const plainLetterOf = (alphabet, cipherLetter) => ALPHABET[alphabet.indexOf(cipherLetter)];

/** The locks that a Substitution key agrees with. A half-typed key contradicts none. */
export function locksKeptBy(typedKey, locks) {
    const { key } = readKey('substitution', typedKey);
    if (!key) return locks;
    return Object.fromEntries(
        Object.entries(locks).filter(([letter, plain]) => plainLetterOf(key.alphabet, letter) === plain),
    );
}
