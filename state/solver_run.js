import { getRandomValues } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import { create } from 'zustand';

import { readKey } from '../core/ciphers';
import { loadScorer } from '../core/fitness/load_scorer';
import { solve } from '../core/solvers';
import { changeDraft, showingKey, useDraft } from './draft';
import { describeFailure } from './failures';
import { showTab } from './tabs';

const IDLE = { state: 'idle' };

/** The last keyless run: a `state`, with the solver's progress, or its result and the `text` it was for. */
export const useSolverRun = create(() => IDLE);

// Stands for the run in progress. A run that no longer finds itself here stops, and its result is dropped.
let activeRun = null;

function endRun(run) {
    activeRun = null;
    useSolverRun.setState(run, true);
}

// A result is kept, for Undo and Redo may bring its text back.
useDraft.subscribe(() => useSolverRun.getState().state !== 'done' && endRun(IDLE));

export const cancelSolving = () => endRun({ state: 'cancelled' });

export const takeCandidate = ({ cipher, key }) => changeDraft(showingKey(cipher, key));

export const dropTitleLine = () => changeDraft({ inputText: useSolverRun.getState().solvedText });

/** The best try at a named cipher is always shown. But a text that no cipher reads, or that needs none, keeps its key. */
function offersKeys(asked, { candidates: [best], isAlreadyEnglish }) {
    if (isAlreadyEnglish) return best.verdict === 'english';
    return asked !== 'unknown' || best.verdict !== 'notEnglish';
}

async function solveAs(asked) {
    const { inputText: text, locks } = useDraft.getState();
    const thisRun = (activeRun = {});
    const isCancelled = () => activeRun !== thisRun;
    useSolverRun.setState({ state: 'running' }, true);

    // In whole hundredths, so that most slices redraw nothing.
    function onProgress({ cipher, share }) {
        if (!isCancelled()) useSolverRun.setState({ trying: cipher, percent: Math.floor(100 * share) });
    }

    const job = { cipher: asked, text, locked: locks, getRandomValues, isCancelled, onProgress };
    const run = await loadScorer()
        .then((scorer) => solve({ ...job, scorer }))
        .catch((error) => ({ state: 'failed', error: describeFailure('The solver', error) }));
    if (isCancelled()) return;
    if (run.state !== 'done') return endRun(run);

    const candidates = offersKeys(asked, run) ? run.candidates : [];
    endRun({ ...run, candidates, asked, text, solvedText: run.title?.rest ?? text });
    if (candidates.length > 0) takeCandidate(candidates[0]);
}

export const solveWithoutKey = () => solveAs(useDraft.getState().cipher);

export const solveUnknownCipher = () => solveAs('unknown');

/** Brings a text to Cipher, and looks for its cipher there. */
export function solveInCipher(inputText) {
    changeDraft({ inputText, mode: 'decrypt' });
    showTab('cipher');
    solveUnknownCipher();
}

const speaksOf = (run, { cipher, inputText }) =>
    run.state === 'done' &&
    [run.text, run.solvedText].includes(inputText) &&
    (run.asked === cipher || run.asked === 'unknown');

function findInUse({ candidates }, { cipher, keys }) {
    const { key } = readKey(cipher, keys[cipher]);
    return candidates.find((candidate) => candidate.cipher === cipher && isEqual(candidate.key, key));
}

/**
 * The last result, if it is for the text and cipher on show. `inUse` is the candidate whose key the draft has,
 * if any, and `title` is set only while the input still holds that line.
 */
export function useSolveResult() {
    const run = useSolverRun((last) => (last.state === 'done' ? last : IDLE));
    const applies = useDraft((draft) => speaksOf(run, draft));
    const inUse = useDraft((draft) => (applies ? findInUse(run, draft) : undefined));
    const hasTitle = useDraft(({ inputText }) => inputText === run.text);
    return applies ? { ...run, inUse, title: hasTitle ? run.title : null } : null;
}

/** The cipher letters that the solver was unsure of. They stay marked while its key is mended by hand. */
export function useDoubtfulLetters() {
    const result = useSolveResult();
    const isMended = useDraft(({ locks }) => Object.keys(locks).length > 0);
    const candidate = result?.inUse ?? (isMended ? result?.candidates[0] : undefined);
    return candidate?.doubtfulLetters ?? '';
}
