const SHORTEST_REPEAT = 12;
const LETTERS_PER_STEP = 4000;

/** For each letter, 1 if it is new, and 0 if it is part of a run that stood earlier. A repeat proves nothing. */
export function* findNewLetters(letters) {
    const isNew = new Uint8Array(letters.length).fill(1);
    const seen = new Set();
    // The last twelve letters, as two numbers of six.
    let [older, newer] = [0, 0];
    for (let i = 0, marked = 0; i < letters.length; i++) {
        older = ((older << 5) | (newer >> 25)) & 0x3fffffff;
        newer = ((newer << 5) | letters[i]) & 0x3fffffff;
        if (i % LETTERS_PER_STEP === 0) yield;
        if (i < SHORTEST_REPEAT - 1) continue;
        const run = older * 7368787 + newer;
        if (!seen.has(run)) seen.add(run);
        else
            for (marked = Math.max(marked, i + 1 - SHORTEST_REPEAT); marked <= i; marked++) isNew[marked] = 0;
    }
    return isNew;
}
