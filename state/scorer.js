import { create } from 'zustand';

import { loadWords } from '../core/english/model';
import { loadScorer } from '../core/fitness/load_scorer';

export const REFERENCE_DATA_FAILED =
    'The English reference data could not be loaded. The ciphers still work.';

/** The scorer and the word model once they have loaded, or why they have not. */
export const useScorer = create(() => ({ scorer: null, words: null, error: null }));

export function requestScorer() {
    useScorer.setState({ error: null });
    Promise.all([loadScorer(), loadWords()]).then(
        ([scorer, words]) => useScorer.setState({ scorer, words }),
        () => useScorer.setState({ error: REFERENCE_DATA_FAILED }),
    );
}
