import { loadOnce } from '../load_once';
import { runInSlices } from '../slices';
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

const unspacedModels = new WeakMap();

/** All that the solvers know of English: the words, and the letter models with word breaks and without. */
export async function loadEnglish({ lookup }) {
    const words = await loadWords();
    const spaced = await loadSpaced();
    if (!unspacedModels.has(lookup)) unspacedModels.set(lookup, runInSlices(unspacedLetterModel(lookup)));
    return { ...words, spaced, unspaced: await unspacedModels.get(lookup) };
}
