import { packDigits, packNumber, toCost } from '../../core/fitness/packing';
import { BREAK, QUADGRAM_SLOTS, quadgramAt, SYMBOLS } from '../../core/fitness/quadgram_index';
import { ALPHABET, countLetters, toCapitals, toLetters } from '../../core/text/alphabet';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const toHundredths = (number) => Math.round(100 * number) / 100;

function countQuadgrams(symbols) {
    const counts = new Float64Array(QUADGRAM_SLOTS);
    for (let i = 0; i + 4 <= symbols.length; i++) counts[quadgramAt(symbols, i)]++;
    return counts;
}

/** `{ E: 12.2, … }` in percent, commonest first. */
export function letterFrequencies(words) {
    const counts = countLetters(toLetters(words.join('')));
    const total = sum(counts);
    const rows = [...ALPHABET].map((letter, i) => [letter, toHundredths((100 * counts[i]) / total)]);
    return Object.fromEntries(rows.sort((a, b) => b[1] - a[1]));
}

/** `{ "-2.5": "TION …", … }`: the quadgrams under each log10 probability, likeliest first. */
export function quadgramsByScore(words) {
    const counts = countQuadgrams(toLetters(words.join('')));
    const total = sum(counts);
    const rows = {};
    counts.forEach((count, index) => {
        if (count === 0) return;
        const letters = [3, 2, 1, 0].map((place) => Math.floor(index / SYMBOLS ** place) % SYMBOLS);
        (rows[toHundredths(Math.log10(count / total))] ??= []).push(toCapitals(letters));
    });
    const scores = Object.keys(rows).sort((a, b) => b - a);
    return Object.fromEntries(scores.map((score) => [score, rows[score].join(' ')]));
}

/** Quadgrams that count the word break as a symbol: for each one seen, the gap to its index, then its cost. */
export function spacedQuadgrams(words) {
    const breakMark = String.fromCharCode(ALPHABET.charCodeAt(0) + BREAK);
    const counts = countQuadgrams(toLetters(words.join(breakMark)));
    const total = sum(counts);
    let packed = '';
    let previous = 0;
    counts.forEach((count, index) => {
        if (count === 0) return;
        packed += packNumber(index - previous) + packDigits([toCost(count / total)]);
        previous = index;
    });
    return packed;
}
