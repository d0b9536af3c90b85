import { caesar } from '../ciphers/caesar';
import { RANDOM_LETTER_COST } from '../english/costs';
import { isConvincing } from '../english/verdict';

// More letters seldom change the order by more than a place, so one shift more is proposed than is shown.
const SAMPLE_LETTERS = 1000;
const PROPOSED = 6;

/** Scores every shift by its fitness, and proposes the best. Short or odd texts mislead it, so then the words judge all. */
function* search({ letters }, { scorer, propose }) {
    const sample = letters.subarray(0, SAMPLE_LETTERS);
    const ranked = [];
    for (const key of caesar.allKeys()) {
        const fitness = scorer.scoreLetters(caesar.run(sample, key, 'decrypt')).total;
        ranked.push({ key, fitness, keyCost: RANDOM_LETTER_COST });
        yield;
    }
    ranked.sort((a, b) => b.fitness - a.fitness);
    if (!isConvincing(yield* propose(ranked.slice(0, PROPOSED)))) yield* propose(ranked.slice(PROPOSED));
}

export const caesarSearch = { fewestLetters: 4, alternatesByFitness: true, search };
