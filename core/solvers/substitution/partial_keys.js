import { LETTER_COSTS, LETTERS_BY_FREQUENCY } from '../../english/costs';
import { BREAK, SYMBOLS } from '../../fitness/quadgram_index';
import { countLetters } from '../../text/alphabet';
import { frequencyOrderedKey } from './frequency_order';
import { FREE, freeLettersOf } from './givens';

const TAKEN = 1e6;

/** What taking each plain letter costs the cipher letters still to come: the commoner it is, the more they miss it. */
function pricesOf(letters) {
    const counts = countLetters(letters).sort().reverse();
    const prices = new Int32Array(26);
    for (let rank = 24, price = 0; rank >= 0; rank--) {
        const [letter, next] = LETTERS_BY_FREQUENCY.slice(rank);
        price += ((counts[rank] + counts[rank + 1]) / 2) * (LETTER_COSTS[next] - LETTER_COSTS[letter]);
        prices[letter] = price;
    }
    return prices;
}

/**
 * Room for `size` keys that all give a meaning to the same cipher letters, at first those of the `given`.
 * They are scored by the letter model wherever those letters stand, with as much context as is known.
 * A path is `{ slot, cost, taken }`: where its key is, its cost so far, and a bit for each plain letter that it uses.
 */
export function createPartialKeys({ letters, symbols, tables }, given, size) {
    const keys = new Uint8Array(size * SYMBOLS);
    const isKnown = new Uint8Array(SYMBOLS).fill(1);
    const isSettled = new Uint8Array(symbols.length);
    const prices = pricesOf(letters);
    for (const letter of freeLettersOf(given)) isKnown[letter] = 0;
    keys.set([...given, BREAK]);
    const taken = given.reduce((bits, plain) => (plain === FREE ? bits : bits | (1 << plain)), 0);

    /** The run of up to four known symbols that ends here, with its table. */
    function gramAt(end) {
        let start = end + 1;
        while (start > 0 && start > end - 3 && isKnown[symbols[start - 1]]) start--;
        return { table: tables[end - start], gram: Array.from(symbols.subarray(start, end + 1)) };
    }

    function indexOf(gram, slot) {
        let index = 0;
        for (let i = 0; i < gram.length; i++) index = index * 27 + keys[slot * 27 + gram[i]];
        return index;
    }

    function costOfGrams(grams, slot) {
        let cost = 0;
        for (let i = 0; i < grams.length; i++) cost += grams[i].table[indexOf(grams[i].gram, slot)];
        return cost;
    }

    /** Opens a letter. Gives a function that writes a path's cost under each of the letter's 26 meanings. */
    function open(letter) {
        const ends = [];
        for (let i = 0, reach = 0; i < symbols.length; i++) {
            if (symbols[i] === letter) reach = 4;
            else reach = isKnown[symbols[i]] ? reach - 1 : 0;
            if (reach > 0 && !isSettled[i]) ends.push(i);
        }
        const before = ends.filter((end) => symbols[end] !== letter).map(gramAt);
        isKnown[letter] = 1;
        const after = ends.map(gramAt);
        // By how much each gram's index moves when the letter's meaning goes up by 1.
        const weights = after.map(({ gram }) => gram.reduce((sum, each) => sum * 27 + (each === letter), 0));

        return function guess(path, guesses, at) {
            const { slot, taken: used } = path;
            const cost = path.cost - costOfGrams(before, slot);
            keys[slot * 27 + letter] = 0;
            for (let plain = 0; plain < 26; plain++)
                guesses[at + plain] = (used >> plain) & 1 ? TAKEN : cost + prices[plain];
            for (let n = 0; n < after.length; n++) {
                const { table, gram } = after[n];
                const weight = weights[n];
                for (let i = at, end = at + 26, index = indexOf(gram, slot); i < end; i++, index += weight)
                    guesses[i] += table[index];
            }
        };
    }

    /** Takes the symbols from `from` up to `to` out of the score. Gives their grams, for `costOfGrams`. */
    function settle(from, to) {
        isSettled.fill(1, from, to);
        return Array.from({ length: to - from }, (_, i) => gramAt(from + i));
    }

    /** Writes the parent's key, with one more meaning, in `slot`. */
    function extend(parent, letter, plain, slot) {
        keys.copyWithin(slot * 27, parent.slot * 27, parent.slot * 27 + 27);
        keys[slot * 27 + letter] = plain;
        return parent.taken | (1 << plain);
    }

    /** A path's key, with the letters that it never met paired off by frequency. */
    function complete({ slot }) {
        const met = given.map((_, letter) => (isKnown[letter] ? keys[slot * 27 + letter] : FREE));
        return frequencyOrderedKey(countLetters(letters), met);
    }

    return {
        root: { slot: 0, cost: 0, taken },
        keys,
        isKnown,
        open,
        settle,
        costOfGrams,
        extend,
        complete,
    };
}
