// A known part that is nearly right, such as one wrong plug, still lets most of a text read. That is no key to claim.
import { unpackKnown } from './known';
import { polish, totalCostOf } from './polish';
import { rank } from './stepping';
import { PARTS } from './trigrams';

// The right key gained this much in none of 80 English texts and 2 of 160 German ones. A wrong plug gains about 120.
const TELLING_GAIN = 30 * PARTS;

/** Whether the text reads far better once the known parts may change. */
function* strainsKnown(puzzle, setting) {
    const open = { ...puzzle, known: unpackKnown({ morePlugs: true }) };
    const [given] = yield* rank(open, [{ ...setting }], puzzle.letters.length, totalCostOf(open));
    const [freed] = yield* polish(open, setting);
    return given.cost - freed.cost > TELLING_GAIN;
}

/** The `findDoubts` of a setting and its close rivals. One that does not beat chance is in doubt as it is. */
export function doubtsOf(puzzle, setting) {
    let isStrained;
    return function* findDoubts() {
        isStrained ??= setting.cost < 0 && (yield* strainsKnown(puzzle, setting));
        return { error: Number(isStrained) };
    };
}
