// Tables are flat arrays indexed in base 27: the letters 0–25, and a symbol for the break between words.
export const BREAK = 26;
export const SYMBOLS = 27;
export const TRIGRAM_SLOTS = SYMBOLS ** 3;
export const QUADGRAM_SLOTS = SYMBOLS ** 4;

/** The table index of the four symbols from `start` on. */
export const quadgramAt = (symbols, start) =>
    ((symbols[start] * 27 + symbols[start + 1]) * 27 + symbols[start + 2]) * 27 + symbols[start + 3];
