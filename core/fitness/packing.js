// The word model ships as printable strings, because Hermes loads a string far faster than an array or object.
// One character holds one digit.
import { costOf } from '../english/costs';

const FIRST_CODE = 35;
const LARGEST_DIGIT = 91;

// A number of any size is a run of digits in this base, lowest first. Adding the base marks "more follows".
const BASE = (LARGEST_DIGIT + 1) / 2;

/** A probability's cost, as one digit. */
export const toCost = (probability) => Math.min(LARGEST_DIGIT, Math.round(costOf(probability)));

export const packDigits = (digits) =>
    Array.from(digits, (digit) => String.fromCharCode(FIRST_CODE + digit)).join('');

export function packNumber(number) {
    if (number < BASE) return packDigits([number]);
    return packDigits([BASE + (number % BASE)]) + packNumber(Math.floor(number / BASE));
}

/** Reads a packed string from its start, one digit or one number at a time. */
export function createReader(packed) {
    let index = 0;
    const digit = () => packed.charCodeAt(index++) - FIRST_CODE;
    function number() {
        const first = digit();
        return first < BASE ? first : first - BASE + BASE * number();
    }
    return { digit, number, isDone: () => index >= packed.length };
}
