import { caesar } from '../ciphers/caesar';
import { ALPHABET, toLetters } from '../text/alphabet';
import { capitalsOf, fitsLimit, TOO_LONG } from '../text/message';

const FEWEST_LETTERS = 4;
const ALTERNATES = 4;

const failure = (error) => ({
    cipher: 'caesar',
    state: 'failed',
    bestKey: null,
    bestScore: null,
    alternates: [],
    error,
});

/** Tries all 26 shifts. `alternates` are the four next best, each as `{ key, score, fitness }`. */
export function solveCaesar(text, { scorer }) {
    if (!fitsLimit(text)) return failure(TOO_LONG);
    const letters = toLetters(capitalsOf(text));
    if (letters.length < FEWEST_LETTERS) return failure(`Need at least ${FEWEST_LETTERS} letters to solve`);

    const [best, ...others] = Array.from(ALPHABET, (_, shift) => {
        const key = { shift };
        const fitness = scorer.scoreLetters(letters, caesar.run(toLetters(ALPHABET), key, 'decrypt'));
        return { key, score: fitness.total, fitness };
    }).sort((a, b) => b.score - a.score || a.key.shift - b.key.shift);

    // One letter over and over always has a shift that scores well.
    const readsAsEnglish =
        best.fitness.label === 'English-like' && letters.some((letter) => letter !== letters[0]);
    return {
        cipher: 'caesar',
        state: 'done',
        bestKey: best.key,
        bestScore: best.score,
        iterations: ALPHABET.length,
        fitness: best.fitness,
        verdict: readsAsEnglish ? 'english' : 'notEnglish',
        alternates: others.slice(0, ALTERNATES),
    };
}
