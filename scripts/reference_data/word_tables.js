import { packDigits, packNumber, toCost } from '../../core/fitness/packing';
import { BREAK, SYMBOLS, TRIGRAM_SLOTS } from '../../core/fitness/quadgram_index';
import { START, UNKNOWN } from '../../core/english/word_model';
import { toLetters } from '../../core/text/alphabet';

const FEWEST_PAIR_USES = 3;
const PAIR_DISCOUNT = 1.1;
// A new text has more unlisted words than the corpora that the list came from, and they are shorter: most are names.
const UNKNOWN_WEIGHT = 2.5;
const WORD_END_WEIGHT = 2;

const add = (counts, key, amount = 1) => counts.set(key, (counts.get(key) ?? 0) + amount);
const byFallingCount = (a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1);

// Rare short strings are mostly initials and slips, and would let gibberish pass as words.
const fewestUses = (word) => [0, 1, 150, 12, 4, 3][word.length] ?? 2;

function chooseVocabulary(wordCounts) {
    const isWord = ([word, count]) => count >= fewestUses(word) && (word.length > 1 || /[AI]/.test(word));
    const words = [...wordCounts].filter(isWord).sort(byFallingCount);
    return ['', ...words.map(([word]) => word)].slice(0, START);
}

/** The cost of each symbol after the two before it, in words too rare to be listed. */
function spellingCosts(rareWords) {
    const counts = new Float64Array(TRIGRAM_SLOTS);
    for (const word of rareWords) {
        let context = BREAK * SYMBOLS + BREAK;
        for (const symbol of [...toLetters(word), BREAK]) {
            counts[context * SYMBOLS + symbol] += symbol === BREAK ? WORD_END_WEIGHT : 1;
            context = (context % SYMBOLS) * SYMBOLS + symbol;
        }
    }
    const pairCounts = new Float64Array(SYMBOLS ** 2);
    counts.forEach((count, index) => (pairCounts[index % SYMBOLS ** 2] += count));

    const borrowed = 8;
    const rowTotal = (table, index) =>
        table
            .subarray(index - (index % SYMBOLS))
            .slice(0, SYMBOLS)
            .reduce((a, b) => a + b);
    return counts.map((count, index) => {
        const pair = index % SYMBOLS ** 2;
        const afterOne = (pairCounts[pair] + 0.2) / (rowTotal(pairCounts, pair) + 0.2 * SYMBOLS);
        return toCost((count + borrowed * afterOne) / (rowTotal(counts, index) + borrowed));
    });
}

/**
 * A word-pair model with absolute discounting. What is taken from each pair, and all of a pair too rare to
 * list, is shared out by how much each word had taken from it. Word 0 stands for any unlisted word.
 */
export function wordTables(words, firstWords) {
    const wordCounts = new Map();
    for (const word of words) add(wordCounts, word);
    const vocabulary = chooseVocabulary(wordCounts);
    const ids = new Map(vocabulary.map((word, id) => [word, id]));

    const followers = Array.from({ length: START + 1 }, () => new Map());
    const idOf = (word) => ids.get(word) ?? UNKNOWN;
    const countPair = (previous, id) => add(followers[previous], id, id === UNKNOWN ? UNKNOWN_WEIGHT : 1);
    // Pairs run across the ends of sentences, as they do in a message.
    for (let i = 1; i < words.length; i++) countPair(idOf(words[i - 1]), idOf(words[i]));
    for (const word of firstWords) countPair(START, idOf(word));

    const keptOf = (count) => (count >= FEWEST_PAIR_USES ? count - PAIR_DISCOUNT : 0);
    const takenByWord = new Float64Array(followers.length);
    for (const counts of followers) counts.forEach((count, id) => (takenByWord[id] += count - keptOf(count)));
    const allTaken = takenByWord.reduce((a, b) => a + b);
    const share = takenByWord.map((taken) => taken / allTaken);

    const rows = followers.map((counts, id) => {
        const total = [...counts.values()].reduce((a, b) => a + b, 0);
        const listed = [...counts].filter(([, count]) => keptOf(count) > 0).sort((a, b) => a[0] - b[0]);
        const leftOver = listed.reduce((rest, [, count]) => rest - keptOf(count) / total, 1);
        const pairs = listed.map(
            ([next, count], i) =>
                packNumber(next - (listed[i - 1]?.[0] ?? 0)) +
                packDigits([toCost(keptOf(count) / total + leftOver * share[next])]),
        );
        return packDigits([toCost(share[id]), toCost(leftOver)]) + packNumber(pairs.length) + pairs.join('');
    });

    return {
        vocabulary: vocabulary.slice(1).join(' '),
        pairs: rows.join(''),
        spelling: packDigits(spellingCosts([...wordCounts.keys()].filter((word) => !ids.has(word)))),
    };
}
