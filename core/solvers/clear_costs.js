// What a text costs as typed, from each of its ends inward, for as far as it may be clear.
import { RANDOM_LETTER_COST } from '../english/costs';
import { flagRebate } from '../english/flag_label';
import { createJudge } from '../english/judge';
import { oddityCost } from '../english/oddities';
import { splitMessage } from '../text/message';

// A walk ends this far into what reads worse than chance: about 40 letters of ciphertext, and more than any name.
const DEEPEST_LOSS = 160;

/**
 * Gives each edge a `head` and a `tail`, if the walk from that end reaches it: the `letters` up to there, their
 * `cost` as typed, and their `gain` over random letters.
 */
export function* priceEdges(edges, { text, letters, isNew }, model) {
    const judge = createJudge(model);
    const everyLetter = new Uint8Array(letters.length).fill(1);
    const pieces = [];

    function* price(i, firstOf) {
        const message = splitMessage(text.slice(edges[i].at, edges[i + 1].at).trim());
        const { length } = message.letters;
        if (length === 0) return { letters: 0, cost: 0, gain: 0 };
        const first = firstOf(length);
        const {
            cost: asWords,
            chance,
            costsTo,
        } = yield* judge(message, everyLetter.subarray(0, length), RANDOM_LETTER_COST);
        const cost = asWords - flagRebate(message, costsTo, model);
        // A repeat costs nothing under any view, but is no clearer than what it repeats.
        const newShare = isNew.subarray(first, first + length).reduce((sum, flag) => sum + flag) / length;
        return { letters: length, cost: (cost + oddityCost(message)) * newShare, gain: chance - cost };
    }

    for (const [side, first, step] of [
        ['head', 0, 1],
        ['tail', edges.length - 1, -1],
    ]) {
        let sum = (edges[first][side] = { letters: 0, cost: 0, gain: 0 });
        for (let i = first, best = 0; edges[i + step] && sum.gain > best - DEEPEST_LOSS; i += step) {
            const firstOf = (length) => (step > 0 ? sum.letters : letters.length - sum.letters - length);
            const at = Math.min(i, i + step);
            const piece = (pieces[at] ??= yield* price(at, firstOf));
            sum = edges[i + step][side] = {
                letters: sum.letters + piece.letters,
                cost: sum.cost + piece.cost,
                gain: sum.gain + piece.gain,
            };
            best = Math.max(best, sum.gain);
        }
    }
}
