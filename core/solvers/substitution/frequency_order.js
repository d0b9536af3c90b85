import { LETTERS_BY_FREQUENCY } from '../../english/costs';

/** Fills in a key's open `letters`: the commonest in the text gets the commonest plain letter not yet taken, and so on. */
export function fillByFrequency(key, letters, counts, isTaken) {
    const meanings = LETTERS_BY_FREQUENCY.filter((plain) => !isTaken(plain));
    [...letters]
        .sort((a, b) => counts[b] - counts[a] || a - b)
        .forEach((letter, rank) => (key[letter] = meanings[rank]));
    return key;
}
