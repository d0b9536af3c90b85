import { isAnotherText } from './change';
import { holdsClear, partsOf } from './clear_parts';
import { accentedLettersOf } from './fold';

// A hidden part as long as this does not turn up in another text by chance.
const UNMISTAKABLE_LENGTH = 12;

/** `{ before, after }` once an edit has been made, or null if it cut across the edge of one. */
function endsAfterEdit(clear, oldText, text) {
    if (holdsClear(text, clear)) return clear;
    const { before, hidden, after } = partsOf(oldText, clear);
    if (hidden === '') return null;
    if (text.endsWith(hidden + after)) return { before: text.slice(0, -(hidden + after).length), after };
    if (text.startsWith(before + hidden)) return { before, after: text.slice((before + hidden).length) };
    const start = before && after && hidden.length >= UNMISTAKABLE_LENGTH ? text.indexOf(hidden) : -1;
    return start < 0 ? null : { before: text.slice(0, start), after: text.slice(start + hidden.length) };
}

/** Clear parts as the draft holds them: null if they leave nothing alone. */
export const clearOrNull = ({ before = '', after = '', skipsAccents = false }) =>
    before || after || skipsAccents ? { before, after, skipsAccents } : null;

/**
 * The `clear` parts once a text has been edited. They take in an edit made inside one of them. `wasCut` says
 * that an edit across an edge has ended them, in a text that is otherwise the same.
 */
export function followEdit(clear, oldText, text) {
    const ends = endsAfterEdit(clear, oldText, text);
    const isSameText = !isAnotherText(oldText, text);
    const skipsAccents = clear.skipsAccents && isSameText && accentedLettersOf(text).length > 0;
    if (ends === clear && skipsAccents === clear.skipsAccents) return { clear, wasCut: false };
    return { clear: clearOrNull({ ...ends, skipsAccents }), wasCut: !ends && isSameText };
}
