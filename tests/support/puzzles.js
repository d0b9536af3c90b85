import { ALPHABET_KEY, encrypt, ENGLISH, firstLetters } from './samples';

export const ANSWER = firstLetters(ENGLISH, 150);

/** `ANSWER` under each cipher that has a solver, with the key as a result gives it. */
export const PUZZLES = [
    ['Caesar', 'caesar', { shift: 11 }, 'Shift 11'],
    ['Vigenère', 'vigenere', { keyword: 'SECRET' }, 'Keyword SECRET'],
    ['Rail Fence', 'railFence', { rails: 5, offset: 2 }, '5 rails, offset 2'],
    ['Scytale', 'scytale', { diameter: 7, moves: 'all' }, 'Diameter 7, every character'],
    ['Substitution', 'substitution', ALPHABET_KEY, 'PH[A-Z]{24}'],
].map(([name, cipher, key, words]) => ({
    name,
    ciphertext: encrypt(cipher, key, ANSWER),
    keyInWords: new RegExp(`^${name} · ${words}$`),
}));
