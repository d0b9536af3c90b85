// What the parts of a text that may be clear cost as typed.
import { RANDOM_LETTER_COST } from '../english/costs';
import { flagRebate } from '../english/flag_label';
import { createJudge } from '../english/judge';
import { oddityCost } from '../english/oddities';
import { ALPHABET } from '../text/alphabet';
import { possibleAsides } from '../text/asides';
import { capitalsOf, splitMessage } from '../text/message';

// A walk ends this far into what reads worse than chance: about 40 letters of ciphertext, and more than any name.
const DEEPEST_LOSS = 160;
// Puzzles often come with a table of the alphabet, as geocaches' hints do. A row of it costs what a word does.
const KEY_ROW = { fewestLetters: 8, cost: 30 };
const CONTEXT_CHARACTERS = 20;
// A flag's label is no context for what it holds.
const LAST_WORD = /[A-Za-z']+[^A-Za-z{]*$/;

/**
 * Gives `price(from, to, firstOf)`: how many `letters` that piece has, their `cost` as typed, and their `gain` over
 * random letters. `firstOf(letters)` says where they begin among all letters.
 */
function createPricer({ text, isNew }, model) {
    const judge = createJudge(model);

    return function* price(from, to, firstOf) {
        const capitals = capitalsOf(text.slice(from, to));
        const { length } = capitals;
        if (length === 0) return { letters: 0, cost: 0, gain: 0 };
        // After the word before it, a piece costs what it does in the whole text, so that many pieces add up to that.
        const [context = ''] =
            text.slice(Math.max(0, from - CONTEXT_CHARACTERS), from).match(LAST_WORD) ?? [];
        const message = splitMessage((context + text.slice(from, to)).trim());
        if (context) message.cases.fill(0, 0, 1);
        const isOwn = new Uint8Array(message.letters.length).fill(1, -length);
        const { cost: asWords, chance, costsTo } = yield* judge(message, isOwn, RANDOM_LETTER_COST);
        const isKeyRow = length >= KEY_ROW.fewestLetters && ALPHABET.includes(capitals);
        const cost = isKeyRow ? KEY_ROW.cost : asWords - flagRebate(message, costsTo, model);
        // A repeat costs nothing under any view, but is no clearer than what it repeats.
        const first = firstOf(length);
        const newShare = isNew.subarray(first, first + length).reduce((sum, flag) => sum + flag) / length;
        return {
            letters: length,
            cost: (cost + (isKeyRow ? 0 : oddityCost(message))) * newShare,
            gain: chance - cost,
        };
    };
}

/** Gives each edge a `head` and a `tail`, if the walk from that end reaches it: the price of the text up to there. */
export function* priceEdges(edges, whole, model) {
    const { letters } = whole;
    const price = createPricer(whole, model);
    const pieces = [];
    for (const [side, first, step] of [
        ['head', 0, 1],
        ['tail', edges.length - 1, -1],
    ]) {
        let sum = (edges[first][side] = { letters: 0, cost: 0, gain: 0 });
        for (let i = first, best = 0; edges[i + step] && sum.gain > best - DEEPEST_LOSS; i += step) {
            const firstOf = (length) => (step > 0 ? sum.letters : letters.length - sum.letters - length);
            const at = Math.min(i, i + step);
            const piece = (pieces[at] ??= yield* price(edges[at].at, edges[at + 1].at, firstOf));
            sum = edges[i + step][side] = {
                letters: sum.letters + piece.letters,
                cost: sum.cost + piece.cost,
                gain: sum.gain + piece.gain,
            };
            best = Math.max(best, sum.gain);
        }
    }
}

/** The possible asides of a text, each with its price and its `first` letter. */
export function* priceAsides(whole, model) {
    const price = createPricer(whole, model);
    const priced = [];
    for (const aside of possibleAsides(whole.text)) {
        const last = priced[priced.length - 1] ?? { from: 0, first: 0 };
        const first = last.first + capitalsOf(whole.text.slice(last.from, aside.from)).length;
        priced.push({ ...aside, first, ...(yield* price(aside.from, aside.to, () => first)) });
        yield;
    }
    return priced;
}
