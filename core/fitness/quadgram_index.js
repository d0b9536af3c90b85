// Tables are flat arrays indexed in base 27: the letters 0–25, and a symbol for the break between words.
export const BREAK = 26;
export const SYMBOLS = 27;
export const TRIGRAM_SLOTS = SYMBOLS ** 3;
export const QUADGRAM_SLOTS = SYMBOLS ** 4;

/** The table index of the four symbols from `start` on. */
export const quadgramAt = (symbols, start) =>
    ((symbols[start] * 27 + symbols[start + 1]) * 27 + symbols[start + 2]) * 27 + symbols[start + 3];

/** The letters with a break before, between and after their words. `wordEnds` are letter counts. */
export function withBreaks(letters, wordEnds) {
    const symbols = new Uint8Array(letters.length + wordEnds.length + 1).fill(BREAK);
    wordEnds.forEach((end, word) => {
        const start = word === 0 ? 0 : wordEnds[word - 1];
        symbols.set(letters.subarray(start, end), start + word + 1);
    });
    return symbols;
}
