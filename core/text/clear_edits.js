import { pickAsides, possibleAsides, textsOf } from './asides';
import { changeBetween, isAnotherText } from './change';
import { clearOrNull, holdsClear, partsOf } from './clear_parts';
import { accentedLettersOf } from './fold';

// A middle as long as this does not turn up in another text by chance.
const UNMISTAKABLE_LENGTH = 12;

/** `{ before, after }` once an edit has been made, or null if it cut across the edge of one. */
function endsAfterEdit(clear, oldText, text) {
    if (holdsClear(text, clear)) return clear;
    const { before, middle, after } = partsOf(oldText, clear);
    if (middle === '') return null;
    if (text.endsWith(middle + after)) return { before: text.slice(0, -(middle + after).length), after };
    if (text.startsWith(before + middle)) return { before, after: text.slice((before + middle).length) };
    const start = before && after && middle.length >= UNMISTAKABLE_LENGTH ? text.indexOf(middle) : -1;
    return start < 0 ? null : { before: text.slice(0, start), after: text.slice(start + middle.length) };
}

/** The texts of the asides that an edited `middle` still has. One takes in an edit made inside it. */
function asidesAfterEdit(asides, oldParts, middle) {
    const { start, removed } = changeBetween(oldParts.middle, middle);
    const edited = oldParts.asides.find(({ from, to }) => from < start && start + removed.length < to);
    const possible = possibleAsides(middle);
    const texts = [...asides, possible.find(({ from }) => from === edited?.from)?.text];
    return textsOf(pickAsides(possible, texts));
}

/**
 * The `clear` parts once a text has been edited. They take in an edit made inside one of them. `wasCut` says
 * that an edit across an edge has ended them, in a text that is otherwise the same.
 */
export function followEdit(clear, oldText, text) {
    const ends = endsAfterEdit(clear, oldText, text);
    const isSameText = !isAnotherText(oldText, text);
    const skipsAccents = clear.skipsAccents && isSameText && accentedLettersOf(text).length > 0;
    const asides =
        clear.asides && ends
            ? asidesAfterEdit(clear.asides, partsOf(oldText, clear), partsOf(text, ends).middle)
            : undefined;
    if (ends === clear && skipsAccents === clear.skipsAccents && String(asides) === String(clear.asides))
        return { clear, wasCut: false };
    return { clear: clearOrNull({ ...ends, skipsAccents, asides }), wasCut: !ends && isSameText };
}
