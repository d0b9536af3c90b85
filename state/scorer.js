import { create } from 'zustand';

import { loadScorer } from '../core/fitness/load_scorer';

export const REFERENCE_DATA_FAILED =
    'The English reference data could not be loaded. The ciphers still work.';

/** The scorer once it has loaded, or why it has not. */
export const useScorer = create(() => ({ scorer: null, error: null }));

export function requestScorer() {
    useScorer.setState({ error: null });
    loadScorer().then(
        (scorer) => useScorer.setState({ scorer }),
        () => useScorer.setState({ error: REFERENCE_DATA_FAILED }),
    );
}
