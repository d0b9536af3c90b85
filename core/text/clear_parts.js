// The parts of an input that are not ciphertext are null, or `{ before, after, skipsAccents }`: the exact text that
// it begins and ends with, and whether its accented letters are passed over as digits are.

export const holdsClear = (text, { before, after }) =>
    text.length >= before.length + after.length && text.startsWith(before) && text.endsWith(after);

/** A text as `{ before, hidden, after }`. All of it is hidden unless it holds the clear parts. */
export function partsOf(text, clear) {
    const { before, after } = clear && holdsClear(text, clear) ? clear : { before: '', after: '' };
    return { before, hidden: text.slice(before.length, text.length - after.length), after };
}
