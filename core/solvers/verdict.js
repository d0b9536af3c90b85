// The quadgram label cannot tell whether a solve worked: the search bends any short text until its quadgrams
// look English. Its words are the test. For each letter, English costs about 6 and wrong keys 10 or more.
export const ENGLISH_COST = 8.5;
const DOUBTFUL_COST = 10;

// With few different letters, a key can always spell "that that that".
const FEWEST_DIFFERENT_LETTERS = 12;

/** How the result of a search reads: 'english', 'doubtful' or 'notEnglish'. */
export function verdictOn({ costPerLetter, differentLetters, label }) {
    const mayBeEnglish = label === 'English-like' && differentLetters >= FEWEST_DIFFERENT_LETTERS;
    if (!mayBeEnglish || costPerLetter >= DOUBTFUL_COST) return 'notEnglish';
    return costPerLetter < ENGLISH_COST ? 'english' : 'doubtful';
}
