// An aside is clear text between two stretches of a ciphertext, which the cipher passes over.

// A label that opens a line, a heading after a blank line, or a note in brackets, as geocaches' hints have.
// Each is short, and takes its line breaks along, so that it is still found in an output that has lost the others.
const SHAPES =
    /(?:\r?\n){1,2}[^\r\n:]{1,40}:(?: |\r?\n)|(?:\r?\n){2}[^\r\n]{1,40}\r?\n|[[(][^[\]()\n]{1,120}[\])]/g;

/** Each part of a text that is shaped like an aside, as `{ text, from, to }`. They may overlap. */
export function possibleAsides(text) {
    const found = [];
    for (let match; (match = SHAPES.exec(text)); SHAPES.lastIndex = match.index + 1)
        found.push({ text: match[0], from: match.index, to: SHAPES.lastIndex });
    return found;
}

/** Those of the `possible` asides that have one of the `texts`, less any that overlaps an earlier one. */
export function pickAsides(possible, texts) {
    const wanted = new Set(texts);
    const picked = [];
    for (const aside of possible)
        if (wanted.has(aside.text) && !(aside.from < picked[picked.length - 1]?.to)) picked.push(aside);
    return picked;
}

export const textsOf = (asides) => [...new Set(asides.map(({ text }) => text))];
