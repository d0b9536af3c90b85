import { ALPHABET } from './text/alphabet';

const WORD_RANGE = 2 ** 32;

/** Unbiased draws on top of a function with the signature of `crypto.getRandomValues`. */
export function createRandom(getRandomValues) {
    const word = new Uint32Array(1);

    /** From min to max, both included. */
    function integer(min, max) {
        const span = max - min + 1;
        // Words past the last whole multiple of the span would favour low values.
        const limit = WORD_RANGE - (WORD_RANGE % span);
        do getRandomValues(word);
        while (word[0] >= limit);
        return min + (word[0] % span);
    }

    /** Fisher–Yates, on a copy. */
    function shuffle(items) {
        const shuffled = [...items];
        for (let last = shuffled.length - 1; last > 0; last--) {
            const other = integer(0, last);
            [shuffled[last], shuffled[other]] = [shuffled[other], shuffled[last]];
        }
        return shuffled;
    }

    const letters = (length) => Array.from({ length }, () => ALPHABET[integer(0, 25)]).join('');

    return { integer, shuffle, letters };
}

/** A fast stream of 31-bit integers (xorshift) from a seed above 0. For searching only: never for a key. */
export function createSearchStream(seed) {
    let state = seed;
    return () => {
        state ^= state << 13;
        state ^= state >>> 17;
        state ^= state << 5;
        return state >>> 1;
    };
}
