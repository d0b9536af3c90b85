import { loadOnce } from '../load_once';
import { runInSlices } from '../slices';
import { spacedSearchTable, unspacedSearchTable } from './search_tables';
import { unpackWordModel } from './word_model';

function* unpack(packed) {
    const wordModel = yield* unpackWordModel(packed);
    return { ...wordModel, spacedTable: yield* spacedSearchTable(packed.spacedQuadgrams) };
}

const loadWords = loadOnce(async () => {
    const { default: packed } = await import('../../assets/english/word_model.json');
    return runInSlices(unpack(packed));
});

const unspacedTables = new WeakMap();

/** All that the substitution solver knows of English: the scorer's quadgrams, and the bundled words. */
export async function loadEnglishModel({ lookup }) {
    const words = await loadWords();
    if (!unspacedTables.has(lookup)) unspacedTables.set(lookup, runInSlices(unspacedSearchTable(lookup)));
    return { ...words, unspacedTable: await unspacedTables.get(lookup) };
}
