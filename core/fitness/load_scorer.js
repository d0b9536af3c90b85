import { loadOnce } from '../load_once';
import { runInSlices } from '../slices';
import { addToLookup, emptyLookup, scorerOn } from './scorer';

const QUADGRAMS_PER_STEP = 1000;

function* fillLookup(parts) {
    const lookup = emptyLookup();
    for (const readPart of parts) {
        yield;
        const table = readPart();
        yield;
        const quadgrams = Object.keys(table);
        for (let start = 0; start < quadgrams.length; start += QUADGRAMS_PER_STEP) {
            yield;
            addToLookup(lookup, table, quadgrams.slice(start, start + QUADGRAMS_PER_STEP));
        }
    }
    return lookup;
}

/** The scorer on the bundled English table. */
export const loadScorer = loadOnce(async () => {
    const { QUADGRAM_PARTS } = await import('../../assets/english/quadgrams');
    return scorerOn(await runInSlices(fillLookup(QUADGRAM_PARTS)));
});
