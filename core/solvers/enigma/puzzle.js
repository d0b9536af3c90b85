import { unpackKnown } from './known';
import { createLegs } from './machine';
import { PARTS, trigramCost, trigramsOf } from './trigrams';

/** The left rotor turns once in 650 letters, so by here every part of the key has shown itself. */
export const MOST_LETTERS = 700;

/** A right letter of the known words, and a wrong one. The gap is more than a letter can gain by reading better. */
const CRIB_COSTS = { hit: -8 * PARTS, miss: 12 * PARTS };

/** All that the parts of the search share. `plain` is the one buffer that every setting is deciphered into. */
export function* puzzleOf(ciphertext, { model, draw, hints: { crib, known } }) {
    const letters = ciphertext.letters.subarray(0, MOST_LETTERS);
    const trigrams = yield* trigramsOf(model);

    /** What the known words cost at their place. They are free if they have none. */
    function cribCost(plain, length, place = length) {
        let cost = 0;
        for (let i = place, j = 0; i < length && j < crib.length; i++, j++)
            cost += plain[i] === crib[j] ? CRIB_COSTS.hit : CRIB_COSTS.miss;
        return cost;
    }
    const costBy =
        (costs) =>
        (plain, length, { cribPlace }) =>
            trigramCost(costs, plain, length) + cribCost(plain, length, cribPlace);

    return {
        letters,
        textLength: ciphertext.letters.length,
        crib,
        known: unpackKnown(known),
        draw,
        trigrams,
        cribCost,
        roughCost: costBy(trigrams.rough),
        fineCost: costBy(trigrams.fine),
        legsOf: createLegs(letters.length),
        plain: new Uint8Array(letters.length),
    };
}
