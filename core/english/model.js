import { loadOnce } from '../load_once';
import { runInSlices } from '../slices';
import { loosen } from './any_language';
import { spacedLetterModel, unspacedLetterModel } from './letter_model';
import { unpackWordModel } from './word_model';
import { createParseStep } from './parse_step';

const importPacked = async () => (await import('../../assets/english/word_model.json')).default;

/** The word model, with the step that parses by it. */
export const loadWords = loadOnce(async () => {
    const words = await runInSlices(unpackWordModel(await importPacked()));
    return { ...words, advance: createParseStep(words) };
});

const loadSpaced = loadOnce(async () =>
    runInSlices(spacedLetterModel((await importPacked()).spacedQuadgrams)),
);

function* modelsOn(lookup) {
    const unspaced = yield* unspacedLetterModel(lookup);
    return { unspaced, loose: yield* loosen(unspaced) };
}

const unspacedModels = new WeakMap();

/** All that the solvers know of English: the words, and the letter models with word breaks, without, and loose. */
export async function loadEnglish({ lookup }) {
    const words = await loadWords();
    const spaced = await loadSpaced();
    if (!unspacedModels.has(lookup)) unspacedModels.set(lookup, runInSlices(modelsOn(lookup)));
    return { ...words, spaced, ...(await unspacedModels.get(lookup)) };
}
