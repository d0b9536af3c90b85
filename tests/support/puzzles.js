import { alphabetFromKeyword } from '../../core/ciphers/substitution';
import { ALPHABET_KEY, encrypt, ENGLISH, firstLetters, seededRandom } from './samples';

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

export const FRENCH = 'Longtemps je me suis couche de bonne heure, et mes yeux se fermaient si vite.';

export const NOISE = seededRandom(7).letters(60);

export const ENIGMA_KEY = {
    rotors: ['II', 'IV', 'V'],
    reflector: 'B',
    rings: 'BUL',
    positions: 'BLA',
    plugs: ['AV', 'BS', 'CG'],
};

export const ENIGMA_PUZZLE = encrypt('enigma', ENIGMA_KEY, ANSWER);

/** With ten plugs, which no search finds unless it is told more. */
export const ENIGMA_TRAFFIC = encrypt(
    'enigma',
    { ...ENIGMA_KEY, plugs: 'AV BS CG DL FU HZ IN KM OW RX' },
    ANSWER,
);

const puzzleOf = (cipher, key, plain) => ({ plain, ciphertext: encrypt(cipher, key, plain) });

/** Too short for a Substitution, but for the pattern in its alphabet. */
export const KEYED = puzzleOf(
    'substitution',
    { alphabet: alphabetFromKeyword('switchboard') },
    'Meet me by the old mill after the great storm',
);

/** Too short to have only one good reading. */
export const AMBIGUOUS = puzzleOf('substitution', ALPHABET_KEY, 'The dog ran to the barn');

/** A flag whose body is no language, so that only its known opening gives the key. */
export const FLAG = puzzleOf('vigenere', { keyword: 'MOON' }, 'secretCTF{xq7_zzvk_p4w9_jjqx}');
