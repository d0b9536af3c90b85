import { getRandomValues } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { create } from 'zustand';

import { CIPHERS } from '../core/ciphers';
import { loadScorer } from '../core/fitness/load_scorer';
import { loadOnce } from '../core/load_once';
import { runsLong } from '../core/solvers/budget';
import { changeDraft, showingKey, useDraft } from './draft';
import { describeFailure } from './failures';
import { notify, refuse } from './notices';
import { showTab, useTabs } from './tabs';

// The searches load with their data, so that neither start-up nor the first tap waits for them.
const loadSolver = loadOnce(() => import('../core/solvers/solve'));

const IDLE = { state: 'idle', job: null, progress: null, isStopping: false, failure: null, result: null };

/**
 * The last keyless run: its `state`, and its `progress`, `failure` or `result`. A `job` is `{ asked, draft, known }`:
 * a cipher or 'unknown', the draft as the run found it, and the known parts of its key. A result holds its job's
 * fields too. `waiting` is the result of a long run that ended after the draft had moved on, and `unread` is the last
 * draft in which no cipher was found.
 */
export const useSolverRun = create(() => ({ ...IDLE, waiting: null, unread: null }));

const setRun = (run) => useSolverRun.setState({ ...IDLE, ...run });

export const isLongRun = ({ job }) => job !== null && runsLong(job.asked);

// A long run is work, and outlives a change. So does a result, for Undo and Redo may bring its text back.
useDraft.subscribe(() => {
    const run = useSolverRun.getState();
    if (run.state !== 'done' && !isLongRun(run)) setRun({});
});

export const cancelSolving = () => setRun({ state: 'cancelled' });

export const stopSolving = () => useSolverRun.setState({ isStopping: true });

function showingCandidate({ cipher, key, keyword, clear }, { known }) {
    const found = CIPHERS[cipher].asFound?.(key, known) ?? key;
    return { ...showingKey(cipher, keyword ? { ...found, keyword } : found), clear };
}

export const takeCandidate = (candidate) =>
    changeDraft(showingCandidate(candidate, useSolverRun.getState().result));

/** Whether Find the cipher came up with nothing better than chance. */
export const foundNoCipher = ({ asked, candidates: [best] }) =>
    asked === 'unknown' && best.verdict === 'notEnglish';

function showResult(result) {
    setRun({ state: 'done', result });
    if (result.isAllClear) return;
    if (foundNoCipher(result)) useSolverRun.setState({ unread: result.draft });
    else takeCandidate(result.candidates[0]);
}

export const dismissWaiting = () => useSolverRun.setState({ waiting: null });

/** Brings back the text of the waiting result with its best key, as one step. */
export function showWaiting() {
    const { waiting: result } = useSolverRun.getState();
    const puzzle = omit(result.draft, 'keys');
    changeDraft({
        ...puzzle,
        ...(!result.isAllClear && showingCandidate(result.candidates[0], result)),
    });
    setRun({ state: 'done', result, waiting: null });
}

function conclude(job, run) {
    const hasMovedOn = !isEqual(job.draft, useDraft.getState());
    const result = { ...run, ...job };
    if (run.state === 'failed') setRun(hasMovedOn ? {} : { state: 'failed', failure: run });
    else if (run.candidates.length === 0) setRun({ state: 'stopped' });
    else if (hasMovedOn) setRun({ waiting: result });
    else showResult(result);

    const mayBeUnseen = useTabs.getState().current !== 'cipher' || (hasMovedOn && !run.wasStopped);
    if (!runsLong(job.asked) || !mayBeUnseen) return;
    if (run.error) refuse(`The search in Cipher failed. ${run.error}.`);
    else notify('The search in Cipher has ended');
}

async function solveAs(asked, { tryAnyway = false } = {}) {
    const draft = useDraft.getState();
    const { known, ...fault } = CIPHERS[asked]?.readKnown?.(draft.keys[asked], draft.knownParts) ?? {};
    if (fault.error) return setRun({ state: 'failed', failure: fault });

    const job = { asked, draft, known };
    setRun({ state: 'running', job });
    // A run that no longer finds its job in the store stops, and its result is dropped.
    const isCancelled = () => useSolverRun.getState().job !== job;
    const run = await Promise.all([loadSolver(), loadScorer()])
        .then(([{ solve }, scorer]) =>
            solve({
                cipher: asked,
                text: draft.inputText,
                locked: draft.locks,
                crib: draft.crib,
                known,
                tryAnyway,
                scorer,
                getRandomValues,
                isCancelled,
                isStopped: () => useSolverRun.getState().isStopping,
                onProgress: (progress) => isCancelled() || useSolverRun.setState({ progress }),
            }),
        )
        .catch((error) => ({ state: 'failed', error: describeFailure('The solver', error) }));
    if (!isCancelled()) conclude(job, run);
}

export const solveWithoutKey = () => solveAs(useDraft.getState().cipher);

export const solveAnyway = () => solveAs(useDraft.getState().cipher, { tryAnyway: true });

export const solveUnknownCipher = () => solveAs('unknown');

/** Brings a text to Cipher, and looks for its cipher there. */
export function solveInCipher(inputText) {
    if (isLongRun(useSolverRun.getState()))
        return refuse('A search is running in Cipher. Stop it there first.');
    changeDraft({ inputText, mode: 'decrypt' });
    showTab('cipher');
    solveUnknownCipher();
}
