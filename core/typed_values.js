import { dropInvisible, fold } from './text/fold';

const tidy = (typed) => dropInvisible(String(typed ?? '')).trim();

/** What was typed in a field for letters: folded, trimmed and in capitals. */
export const readCapitals = (typed) => fold(tidy(typed)).toUpperCase();

/** Short enough for a message under a narrow field: 10^12, not its thirteen digits. */
const describeLimit = (limit) =>
    String(limit)
        .replace(/1(0{6,})$/, (_, zeros) => `10^${zeros.length}`)
        .replace('-', '−');

/**
 * Reads a field for a whole number. Gives `{ value }`, or `{ error }` with a message that names the field.
 * Phone keyboards and pasted text bring dashes for the minus sign, and full-width digits.
 */
export function readInteger(typed, { name, min, max }) {
    const digits = tidy(typed)
        .replace(/^[−–—‐‑]/, '-')
        .replace(/[＋－０-９]/g, (wide) => wide.normalize('NFKC'));
    if (/^[+-]?\d{1,3}([,.\s]\d{3})+$/.test(digits)) {
        return { error: `${name} must be a whole number, without separators` };
    }
    // Adding zero turns −0 into 0.
    const value = /^[+-]?\d+$/.test(digits) ? Number(digits) + 0 : NaN;
    if (value >= min && value <= max) return { value };
    return { error: `${name} must be a whole number from ${describeLimit(min)} to ${describeLimit(max)}` };
}
