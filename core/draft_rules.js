// Some parts of a draft belong to another: locks and a keyword to the alphabet, clear parts and hints to the text.
import { readKey } from './ciphers';
import { alphabetFromKeyword } from './ciphers/substitution';
import { hasHints, isAnotherPuzzle, NO_HINTS } from './hints';
import { locksKeptBy } from './letter_locks';
import { followEdit } from './text/clear_edits';
import { partsOf } from './text/clear_parts';

/** Whether a Substitution key, as typed, has the alphabet that its keyword builds. */
export const isBuiltByKeyword = (typedKey) =>
    Boolean(typedKey.keyword) &&
    alphabetFromKeyword(String(typedKey.keyword)) === readKey('substitution', typedKey).key?.alphabet;

function locksFollowAlphabet({ keys, locks }) {
    const kept = locksKeptBy(keys.substitution, locks);
    return Object.keys(kept).length < Object.keys(locks).length
        ? { settled: { locks: kept }, loss: 'locks' }
        : {};
}

function keywordFollowsAlphabet({ keys }, before) {
    const { keyword, ...key } = keys.substitution;
    const isStale = keyword && key.alphabet !== before.keys.substitution.alphabet;
    return isStale && !isBuiltByKeyword(keys.substitution)
        ? { settled: { keys: { ...keys, substitution: key } } }
        : {};
}

function clearFollowsText(draft, before, changes) {
    if (!draft.clear || 'clear' in changes || draft.inputText === before.inputText) return {};
    const { clear, wasCut } = followEdit(draft.clear, before.inputText, draft.inputText);
    return { settled: { clear }, loss: wasCut && 'clear' };
}

// `hintedText` is the text that the hints are for, at its fullest, so that it cannot be swapped a bit at a time.
function hintsFollowText(draft, before, changes) {
    if (!hasHints(draft)) return { settled: { hintedText: '' } };
    const { hidden } = partsOf(draft.inputText, draft.clear);
    const isGiven = ['clear', ...Object.keys(NO_HINTS)].some((name) => name in changes);
    if (!isGiven && isAnotherPuzzle(before.hintedText, hidden))
        return { settled: { ...NO_HINTS, hintedText: '' }, loss: 'hints' };
    return isGiven || hidden.length >= before.hintedText.length ? { settled: { hintedText: hidden } } : {};
}

const RULES = [locksFollowAlphabet, keywordFollowsAlphabet, clearFollowsText, hintsFollowText];

/** The `draft` after some changes, and its `losses`: 'clear', 'hints' or 'locks', where they could not follow. */
export function settleDraft(before, changes) {
    const draft = { ...before, ...changes };
    const losses = [];
    for (const rule of RULES) {
        const { settled, loss } = rule(draft, before, changes);
        Object.assign(draft, settled);
        if (loss) losses.push(loss);
    }
    return { draft, losses };
}
