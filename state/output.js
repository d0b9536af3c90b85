import { create } from 'zustand';

import { applyCipher } from '../core/ciphers';
import { splitWords } from '../core/english/word_breaks';
import { lacksWordSpaces } from '../core/english/word_spaces';
import { hintsOf } from '../core/hints';
import { changeBetween, isAnotherText } from '../core/text/change';
import { partsOf } from '../core/text/clear_parts';
import { accentedLettersOf, hasOtherScript } from '../core/text/fold';
import { copyText } from './clipboard';
import { changeDraft, draftHistory, useDraft } from './draft';
import { describeFailure } from './failures';
import { refuse } from './notices';
import { useSettings } from './settings';
import { offerText, shortenInput } from './text_limit';

/** The output on show, and the input and clear parts that it came from. All trail typing by the debounce. */
export const useOutput = create(() => ({
    output: '',
    whyBlank: null,
    skipsOtherScript: false,
    // An accented letter of a ciphertext, which is deciphered as its plain spelling.
    foldedLetter: null,
    inputText: '',
    clear: null,
    changedAt: null,
    // Word breaks are only a view: `spaced` is the output with them, once they are wanted and worked out.
    suitsWordBreaks: false,
    wantsWordBreaks: false,
    spaced: null,
}));

function explainBlank(error, inputText) {
    if (error) return `No output. ${error}.`;
    return inputText === '' ? null : 'No output. The input has no letters, and Settings removes the rest.';
}

export function outputOf({ cipher, mode, keys, inputText: text, clear }) {
    const settings = useSettings.getState();
    const { output, error } = applyCipher({ cipher, mode, key: keys[cipher], text, clear, settings });
    return { output, whyBlank: output === '' ? explainBlank(error, text) : null };
}

let last = {};

/** The output for the draft as it is this instant. Actions use this, never the one on show. */
export function presentOutput() {
    const [draft, settings] = [useDraft.getState(), useSettings.getState()];
    if (draft !== last.draft || settings !== last.settings)
        last = { draft, settings, result: outputOf(draft) };
    return last.result;
}

// More than a burst of typing adds between two outputs.
const PASTE_LENGTH = 60;

/** Where a long output should scroll to: its 'end' for typing there, its 'start' for a new text, else nowhere. */
function placeOfChange(before, after) {
    if (before === after) return null;
    const { start, added } = changeBetween(before, after);
    if (added.length >= PASTE_LENGTH || isAnotherText(before, after)) return 'start';
    return start + added.length === after.length ? 'end' : null;
}

const isSameOutput = (one, other) => one.output === other.output && one.clear === other.clear;

async function showWordBreaks() {
    const { output, clear, suitsWordBreaks, wantsWordBreaks, spaced } = useOutput.getState();
    if (!suitsWordBreaks || !wantsWordBreaks || spaced !== null) return;
    try {
        const withBreaks = await splitWords(output, clear);
        if (isSameOutput(useOutput.getState(), { output, clear })) useOutput.setState({ spaced: withBreaks });
    } catch (error) {
        useOutput.setState({ wantsWordBreaks: false });
        refuse(describeFailure('Finding the words', error));
    }
}

export function toggleWordBreaks() {
    useOutput.setState(({ wantsWordBreaks }) => ({ wantsWordBreaks: !wantsWordBreaks }));
    showWordBreaks();
}

/** The text on show, from the state of `useOutput`. */
export const shownOutput = ({ output, suitsWordBreaks, wantsWordBreaks, spaced }) =>
    suitsWordBreaks && wantsWordBreaks ? (spaced ?? output) : output;

function showOutput() {
    const { inputText, mode, clear } = useDraft.getState();
    const { output, whyBlank } = presentOutput();
    const { hidden } = partsOf(inputText, clear);
    useOutput.setState((shown) => ({
        output,
        whyBlank,
        skipsOtherScript: hasOtherScript(hidden),
        foldedLetter: mode === 'decrypt' && !clear?.skipsAccents ? accentedLettersOf(hidden)[0] : null,
        inputText,
        clear,
        changedAt: placeOfChange(shown.inputText, inputText),
        suitsWordBreaks: mode === 'decrypt' && lacksWordSpaces(partsOf(output, clear).hidden),
        spaced: isSameOutput(shown, { output, clear }) ? shown.spaced : null,
    }));
    showWordBreaks();
}

/** Keeps the output in step with the draft and the settings. Returns a function that stops it. */
export function followDraft() {
    showOutput();
    const subscriptions = [draftHistory.follow(showOutput), useSettings.subscribe(showOutput)];
    return () => subscriptions.forEach((stop) => stop());
}

/** Copies what is on show, brought up to date first. */
export function copyOutput() {
    showOutput();
    const shown = shownOutput(useOutput.getState());
    if (shown !== '') copyText(shown);
}

/** The puzzle stays the same, seen from its other side, so its hints and clear parts stay too. */
export function swapOutput() {
    const draft = useDraft.getState();
    const { output } = presentOutput();
    const mode = draft.mode === 'encrypt' ? 'decrypt' : 'encrypt';
    const take = (inputText) => changeDraft({ inputText, mode, clear: draft.clear, ...hintsOf(draft) });
    if (output !== '') offerText(output, take, shortenInput);
}
