// The ways to reach a good key on one track. Each ends in a polish, and gives `{ key, cost }`.
// On a short text a beam also gives its runners-up, as `rivals`.
import { beamKeys } from './beam';
import { createClimber, LOOSE_LAG } from './climber';
import { frequencyOrderedKey } from './frequency_order';
import { FREE, freeLettersOf } from './givens';
import { ENOUGH_LETTERS } from './tracks';

const BEAM_SPAN = 32;
// Each beam starts this share of the text past the last, which spreads the starts evenly.
const GOLDEN_STEP = 0.618;
const MENDING_WIDTH = 200;
const RUNNERS_UP = 20;

function* createClimbs({ spacing, given }, { model, draw, counts }) {
    const { letters } = spacing;
    const { anneal, polish, rivalLags } = yield* createClimber(spacing, freeLettersOf(given), draw);
    const startKey = frequencyOrderedKey(counts, given);
    let beams = 0;

    function* byAnnealing() {
        return yield* polish(yield* anneal(startKey));
    }

    function* runBeam(beam) {
        const count = letters.length < ENOUGH_LETTERS ? RUNNERS_UP + 1 : 1;
        const [best, ...rivals] = yield* beamKeys(spacing, model, { ...beam, count });
        return { ...(yield* polish(best)), rivals };
    }

    function* byBeam(width) {
        const start = Math.floor(((beams++ * GOLDEN_STEP) % 1) * Math.max(0, letters.length - BEAM_SPAN / 3));
        return yield* runBeam({ given, start, span: BEAM_SPAN, width });
    }

    /**
     * Gets past wrong words that no single swap mends. It frees the loosely held letters, and about the share
     * `shaken` of the others, and lets the beam set them all at once.
     */
    function* byMending(key, shaken) {
        const lags = yield* rivalLags(key);
        const isLoose = (letter) =>
            lags[letter] < LOOSE_LAG || !letters.includes(letter) || draw() < shaken * 2 ** 31;
        const held = given.map((plain, letter) => (plain === FREE && isLoose(letter) ? FREE : key[letter]));
        const beam = { given: held, start: 0, span: letters.length, width: MENDING_WIDTH };
        return yield* runBeam(beam);
    }

    return { byAnnealing, byBeam, byMending, polish, rivalLags };
}

/** A track's climbs, which are set up at first use. */
export function* climbsOf(track, context) {
    return (track.climbs ??= yield* createClimbs(track, context));
}
