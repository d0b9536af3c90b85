// What the last run's result says about the draft as it is now.
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { useShallow } from 'zustand/react/shallow';

import { CIPHERS, readKey } from '../core/ciphers';
import { useDraft } from './draft';
import { useSolverRun } from './solver_run';

const speaksOf = ({ asked, draft }, { cipher, mode, inputText }) =>
    mode === 'decrypt' && inputText === draft.inputText && [cipher, 'unknown'].includes(asked);

function findInUse({ candidates }, { cipher, keys, clear }) {
    const inUse = [cipher, readKey(cipher, keys[cipher]).key, clear];
    return candidates.find((candidate) => isEqual([candidate.cipher, candidate.key, candidate.clear], inUse));
}

/** The doubtful letters that are not locked. They stay marked while the key is mended by hand. */
function doubtsOf({ candidates: [best] }, inUse, locks) {
    const { doubtfulLetters = '', verdict } = inUse ?? (isEmpty(locks) ? {} : best);
    return verdict === 'notEnglish'
        ? ''
        : [...doubtfulLetters].filter((letter) => !(letter in locks)).join('');
}

function compare(result, draft, unread) {
    if (!result || !speaksOf(result, draft)) return null;
    const { asked, draft: asSolved } = result;
    const inUse = findInUse(result, draft);
    const isUnchanged = (part) => isEqual(asSolved[part], draft[part]);
    const isStillLocked = ([letter, plain]) => draft.locks[letter] === plain;
    return {
        inUse,
        isUntouched: isEqual(asSolved, draft),
        doubts: doubtsOf(result, inUse, draft.locks),
        hasLocks: Boolean(CIPHERS[asked]?.takesLocks) && Object.entries(asSolved.locks).some(isStillLocked),
        hasCrib: draft.crib.trim() !== '' && isUnchanged('crib'),
        mayBeOtherCipher:
            asked !== 'unknown' && (unread?.inputText !== draft.inputText || unread.crib !== draft.crib),
    };
}

function useComparison(select) {
    const result = useSolverRun((run) => run.result);
    const unread = useSolverRun((run) => run.unread);
    return useDraft(useShallow((draft) => select(compare(result, draft, unread))));
}

/**
 * The last result, if it is for the text and cipher on show. It gains `inUse`, the candidate that the draft has if
 * any; `isUntouched`, if the draft is as the run found it; the `doubts`; `hasLocks` and `hasCrib`,
 * while the run's own still stand; and `mayBeOtherCipher`, unless Find the cipher has failed on it already.
 */
export function useSolveResult() {
    const result = useSolverRun((run) => run.result);
    const comparison = useComparison((all) => all);
    return comparison && { ...result, ...comparison };
}

export const useDoubtfulLetters = () => useComparison((all) => all?.doubts ?? '');
