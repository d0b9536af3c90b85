// What the user's hints settle of a key. A given is a meaning for each cipher letter, or FREE.
import { ALPHABET } from '../../text/alphabet';

export const FREE = -1;

export const givenByLocks = (locked) =>
    Int8Array.from(ALPHABET, (letter) => (locked[letter] ? ALPHABET.indexOf(locked[letter]) : FREE));

export const freeLettersOf = (given) => [...given.keys()].filter((letter) => given[letter] === FREE);

export const agreesWith = (given, key) =>
    given.every((plain, letter) => plain === FREE || plain === key[letter]);
