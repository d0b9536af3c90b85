import { ALPHABET } from '../text/alphabet';
import { readInteger } from '../typed_values';

/** The letters that stand more than once in a field of capitals, in order. */
export const doubledLetters = (capitals) =>
    [...ALPHABET].filter((letter) => capitals.indexOf(letter) !== capitals.lastIndexOf(letter));

/** Reads one numeric field of a key: `{ key }` with that field alone, or `{ error, field }`. */
export function readNumberField(typedKey, field, limits) {
    const { value, error } = readInteger(typedKey[field], limits);
    return error ? { error, field } : { key: { [field]: value } };
}

/** Every value that a numeric field can take. */
export const wholeNumbers = ({ min, max }) => Array.from({ length: max - min + 1 }, (_, i) => min + i);
