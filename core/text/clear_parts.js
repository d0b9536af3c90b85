// The parts of an input that are not ciphertext are null, or `{ before, after, skipsAccents }`: the exact text that
// it begins and ends with, and whether its accented letters are passed over as digits are. An input with asides
// also has their exact texts, as `asides`.
import { pickAsides, possibleAsides } from './asides';

/** Clear parts as a draft or a candidate holds them: null if they leave nothing alone. */
export function clearOrNull({ before = '', after = '', skipsAccents = false, asides = [] }) {
    if (asides.length > 0) return { before, after, skipsAccents, asides };
    return before || after || skipsAccents ? { before, after, skipsAccents } : null;
}

export const holdsClear = (text, { before, after }) =>
    text.length >= before.length + after.length && text.startsWith(before) && text.endsWith(after);

/**
 * The `stretches` of a text that are not clear, and all of them as one `hidden` text, with a line break for each
 * aside, since no cipher moves that. `refill` gives the text with other stretches in their places.
 * The `asides` have their places in the `middle`. All of it is hidden unless it holds the clear parts.
 */
export function partsOf(text, clear) {
    const { before, after, asides } = clear && holdsClear(text, clear) ? clear : { before: '', after: '' };
    const middle = text.slice(before.length, text.length - after.length);
    const picked = asides ? pickAsides(possibleAsides(middle), asides) : [];
    const stretches = [...picked, {}].map(({ from }, i) => middle.slice(picked[i - 1]?.to, from));
    const refill = (others) =>
        before + others.map((each, i) => each + (picked[i]?.text ?? '')).join('') + after;
    return { before, middle, after, asides: picked, stretches, hidden: stretches.join('\n'), refill };
}

/** Cuts what a cipher made of a hidden text where that was joined from these `stretches`. */
export function cutLike(stretches, text) {
    const lines = text.split('\n');
    let next = 0;
    return stretches.map((each) => lines.slice(next, (next += each.split('\n').length)).join('\n'));
}
