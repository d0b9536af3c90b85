import { LETTERS_BY_FREQUENCY } from '../../english/costs';
import { freeLettersOf } from './givens';

/** Completes a given: the commonest free letter of the text gets the commonest meaning not yet taken, and so on. */
export function frequencyOrderedKey(counts, given) {
    const key = Uint8Array.from(given);
    const meanings = LETTERS_BY_FREQUENCY.filter((plain) => !given.includes(plain));
    freeLettersOf(given)
        .sort((a, b) => counts[b] - counts[a] || a - b)
        .forEach((letter, rank) => (key[letter] = meanings[rank]));
    return key;
}
