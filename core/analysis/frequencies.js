import LETTER_FREQUENCIES from '../../assets/english/letter_frequencies.json';
import { ALPHABET, countLetters, toLetters } from '../text/alphabet';
import { fold } from '../text/fold';
import { capitalsOf, wordsOf } from '../text/message';
import { alphabetically, tally, topItems } from './top_items';

export const NGRAM_SIZES = [2, 3, 4, 5];

/** Each letter's count and share beside its share in English, and chi-squared over all 26. */
export function letterFrequencies(text) {
    const letters = toLetters(capitalsOf(text));
    const total = letters.length;
    const rows = Array.from(countLetters(letters), (count, i) => ({
        letter: ALPHABET[i],
        count,
        percent: (100 * count) / total,
        englishPercent: LETTER_FREQUENCIES[ALPHABET[i]],
    }));
    const chiSquared = rows.reduce((sum, { count, englishPercent }) => {
        const expected = (total * englishPercent) / 100;
        return sum + (count - expected) ** 2 / expected;
    }, 0);
    return { total, rows, chiSquared };
}

function frequencyTable(items) {
    const counts = tally(items);
    const commonest = topItems(counts, (a, b) => b[1] - a[1] || alphabetically(a[0], b[0]));
    return {
        total: items.length,
        distinct: counts.size,
        rows: commonest.map(([item, count]) => ({ item, count, percent: (100 * count) / items.length })),
    };
}

/** The commonest runs of `size` letters. They overlap, and run across spaces. */
export function ngramFrequencies(text, size) {
    const capitals = capitalsOf(text);
    return frequencyTable(
        Array.from({ length: capitals.length - size + 1 }, (_, i) => capitals.slice(i, i + size)),
    );
}

/** The commonest words. One that holds digits, such as 2nd, stays whole, and a bare number is no word. */
export function wordFrequencies(text) {
    const withDigits = [];
    const rest = fold(text).replace(/[a-z\d]+(?:['’][a-z]+)*/gi, (word) => {
        if (!/\d/.test(word)) return word;
        if (/\D/.test(word)) withDigits.push(word.toUpperCase().replace(/’/g, "'"));
        return ' ';
    });
    return frequencyTable([...wordsOf(rest), ...withDigits]);
}
