import { loadOnce } from '../load_once';
import { runInSlices } from '../slices';
import { addToLookup, emptyLookup, scorerOn } from './scorer';

// Four letters and a space.
const STRIDE = 5;
const QUADGRAMS_PER_STEP = 1000;

// The table ships turned round, as `{ "-2.31": "TION …", … }`: Hermes registers every key of an object at launch.
function* fillLookup(quadgramsByScore) {
    const lookup = emptyLookup();
    for (const [score, quadgrams] of Object.entries(quadgramsByScore)) {
        for (let start = 0; start < quadgrams.length; start += STRIDE * QUADGRAMS_PER_STEP) {
            yield;
            const part = quadgrams.slice(start, start + STRIDE * QUADGRAMS_PER_STEP - 1);
            addToLookup(lookup, part.split(' '), Number(score));
        }
    }
    return lookup;
}

/** The scorer on the bundled English table. */
export const loadScorer = loadOnce(async () => {
    const { default: quadgramsByScore } = await import('../../assets/english/quadgrams.json');
    return scorerOn(await runInSlices(fillLookup(quadgramsByScore)));
});
