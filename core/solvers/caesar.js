import { caesar } from '../ciphers/caesar';
import { RANDOM_LETTER_COST } from '../english/costs';
import { isConvincing } from '../english/verdict';

// Enough to find the shift. Only a run that lists the alternates needs the fitness of the whole text.
const SAMPLE_LETTERS = 400;
const LISTED = 5;

/** Scores every shift by its fitness, and proposes the best. Short or odd texts mislead it, so then the words judge all. */
function* search({ letters }, { scorer, isNamed, propose }) {
    const sample = isNamed ? letters : letters.subarray(0, SAMPLE_LETTERS);
    const ranked = [];
    for (const key of caesar.allKeys()) {
        const fitness = scorer.scoreLetters(caesar.run(sample, key, 'decrypt')).total;
        ranked.push({ key, fitness, keyCost: RANDOM_LETTER_COST });
        yield;
    }
    ranked.sort((a, b) => b.fitness - a.fitness);
    if (!isConvincing(yield* propose(ranked.slice(0, LISTED)))) yield* propose(ranked.slice(LISTED));
}

export const caesarSearch = { fewestLetters: 4, alternatesByFitness: true, search };
