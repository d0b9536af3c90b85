import { create } from 'zustand';

import { applyCipher } from '../core/ciphers';
import { changeBetween, isAnotherText } from '../core/text/change';
import { hasOtherScript } from '../core/text/fold';
import { copyText } from './clipboard';
import { changeDraft, draftHistory, useDraft } from './draft';
import { acceptText } from './notices';
import { useSettings } from './settings';

/** The output on show and the input that it came from. Both trail typing by the debounce. */
export const useOutput = create(() => ({
    output: '',
    whyBlank: null,
    skipsOtherScript: false,
    inputText: '',
    changedAt: null,
}));

function explainBlank(error, inputText) {
    if (error) return `No output. ${error}.`;
    return inputText === '' ? null : 'No output. The input has no letters, and Settings removes the rest.';
}

/** The output for the draft as it is this instant. Actions use this, never the one on show. */
export function presentOutput() {
    const { cipher, mode, keys, inputText } = useDraft.getState();
    const settings = useSettings.getState();
    const { output, error } = applyCipher({ cipher, mode, key: keys[cipher], text: inputText, settings });
    return { output, whyBlank: output === '' ? explainBlank(error, inputText) : null };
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

function showOutput() {
    const { inputText } = useDraft.getState();
    useOutput.setState((shown) => ({
        ...presentOutput(),
        skipsOtherScript: hasOtherScript(inputText),
        inputText,
        changedAt: placeOfChange(shown.inputText, inputText),
    }));
}

/** Keeps the output in step with the draft and the settings. Returns a function that stops it. */
export function followDraft() {
    showOutput();
    const subscriptions = [draftHistory.follow(showOutput), useSettings.subscribe(showOutput)];
    return () => subscriptions.forEach((stop) => stop());
}

export function copyOutput() {
    const { output } = presentOutput();
    if (output !== '') copyText(output);
}

export function swapOutput() {
    const inputText = acceptText(presentOutput().output);
    if (inputText)
        changeDraft({ inputText, mode: useDraft.getState().mode === 'encrypt' ? 'decrypt' : 'encrypt' });
}
