import { getRandomValues } from 'expo-crypto';
import { create } from 'zustand';

import { loadScorer } from '../core/fitness/load_scorer';
import { SOLVERS } from '../core/solvers';
import { changeKey, useDraft } from './draft';
import { REFERENCE_DATA_FAILED } from './scorer';

const IDLE = { state: 'idle' };

/** The keyless run for the present draft: a `state`, with the solver's progress or its result. */
export const useSolverRun = create(() => IDLE);

const showRun = (run) => useSolverRun.setState(run, true);

// Stands for the run in progress. A run that no longer finds itself here stops, and its result is dropped.
let activeRun = null;

function endRun(run) {
    activeRun = null;
    showRun(run);
}

// A run and its result hold for one draft only.
useDraft.subscribe((draft, before) => {
    if (Object.keys(draft).some((field) => draft[field] !== before[field])) endRun(IDLE);
});

export const cancelSolving = () => endRun({ state: 'cancelled' });

/** Fills in a key from a run, and keeps that run on show. */
export function takeKey(key, run = useSolverRun.getState()) {
    changeKey(key);
    endRun(run);
}

export async function solveWithoutKey() {
    const { cipher, inputText } = useDraft.getState();
    const thisRun = (activeRun = {});
    const isCancelled = () => activeRun !== thisRun;
    showRun({ state: 'running' });

    function onProgress({ restarts, mostRestarts }) {
        if (isCancelled() || restarts === useSolverRun.getState().restarts) return;
        showRun({ state: 'running', restarts, mostRestarts });
    }

    const run = await loadScorer()
        .then((scorer) => SOLVERS[cipher](inputText, { scorer, getRandomValues, isCancelled, onProgress }))
        .catch(() => ({ state: 'failed', error: REFERENCE_DATA_FAILED }));
    if (isCancelled()) return;
    if (run.state === 'done') takeKey(run.bestKey, run);
    else endRun(run);
}

export const useDoubtfulLetters = () => useSolverRun((run) => run.doubtfulLetters ?? '');
