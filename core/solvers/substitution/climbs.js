// The ways to reach a good key on one reading of a text. Each ends in a polish, and gives `{ key, cost }`.
import { beamKey } from './beam';
import { createClimber } from './climber';

const BEAM_SPAN = 32;
// Each beam starts this share of the text past the last, which spreads the starts evenly.
const GOLDEN_STEP = 0.618;
const MENDING_WIDTH = 200;
// The words hold a letter only loosely if another meaning costs less than this much more.
const LOOSE_LAG = 45;

export function* createClimbs(reading, context) {
    const { letters } = reading;
    const { model, draw, startKey, freeLetters } = context;
    const { anneal, polish, rivalLags } = yield* createClimber(reading, context);
    let beams = 0;

    function* byAnnealing() {
        return yield* polish(yield* anneal(startKey));
    }

    function* byBeam(width) {
        const start = Math.floor(((beams++ * GOLDEN_STEP) % 1) * Math.max(0, letters.length - BEAM_SPAN / 3));
        return yield* polish(
            yield* beamKey(reading, model, { key: startKey, freeLetters, start, span: BEAM_SPAN, width }),
        );
    }

    /**
     * Gets past wrong words that no single swap mends. It frees the loosely held letters, and about the share
     * `shaken` of the others, and lets the beam set them all at once.
     */
    function* byMending(key, shaken) {
        const lags = yield* rivalLags(key, LOOSE_LAG);
        const freed = freeLetters.filter(
            (letter) => lags[letter] < LOOSE_LAG || !letters.includes(letter) || draw() < shaken * 2 ** 31,
        );
        const beam = { key, freeLetters: freed, start: 0, span: letters.length, width: MENDING_WIDTH };
        return yield* polish(yield* beamKey(reading, model, beam));
    }

    return { byAnnealing, byBeam, byMending, polish, rivalLags };
}
