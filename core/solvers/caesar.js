import { caesar } from '../ciphers/caesar';
import { RANDOM_LETTER_COST } from '../english/costs';

const SAMPLE_LETTERS = 400;
// Under this many letters quadgrams can put the right shift anywhere, so the words judge all 26.
const RELIABLE_LETTERS = 25;
const PROPOSALS = 6;

/** Scores every shift by its fitness, and proposes the best. */
function* search({ letters }, { scorer, propose }) {
    const sample = letters.subarray(0, SAMPLE_LETTERS);
    const ranked = caesar
        .allKeys()
        .map((key) => ({ key, fitness: scorer.scoreLetters(caesar.run(sample, key, 'decrypt')).total }))
        .sort((a, b) => b.fitness - a.fitness);
    const best = letters.length < RELIABLE_LETTERS ? ranked : ranked.slice(0, PROPOSALS);
    yield* propose(best.map(({ key }) => ({ key, keyCost: RANDOM_LETTER_COST })));
}

export const caesarSearch = { fewestLetters: 4, search };
