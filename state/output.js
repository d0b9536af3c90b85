import debounce from 'lodash/debounce';
import { create } from 'zustand';

import { applyCipher } from '../core/ciphers';
import { hasOtherScript } from '../core/text/fold';
import { fitsLimit } from '../core/text/message';
import { copyText } from './clipboard';
import { DEBOUNCE_MS, useDraft } from './draft';
import { acceptsText } from './notices';
import { useSettings } from './settings';

/** The output on show, which trails the draft by the debounce. */
export const useOutput = create(() => ({
    output: '',
    error: null,
    skipsOtherScript: false,
    inputText: '',
    changedAt: null,
}));

/** The output for the draft as it is this instant. Actions use this, never the one on show. */
export function presentOutput() {
    const { cipher, mode, keys, inputText } = useDraft.getState();
    return applyCipher({
        cipher,
        mode,
        key: keys[cipher],
        text: inputText,
        settings: useSettings.getState(),
    });
}

// More than a burst of typing adds between two outputs.
const PASTE_LENGTH = 60;

/** Where a long output should scroll to: its 'end' for typing there, its 'start' for a new text, else nowhere. */
function placeOfChange(before, after) {
    if (before === after) return null;
    const [shorter, longer] = before.length < after.length ? [before, after] : [after, before];
    if (longer.startsWith(shorter)) return longer.length - shorter.length < PASTE_LENGTH ? 'end' : 'start';
    return before[0] === after[0] ? null : 'start';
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
    const showSoon = debounce(showOutput, DEBOUNCE_MS);
    showOutput();
    const subscriptions = [
        useSettings.subscribe(showSoon),
        useDraft.subscribe((draft, before) => {
            showSoon();
            // Only typing needs the debounce.
            if (draft.cipher !== before.cipher || draft.mode !== before.mode) showSoon.flush();
        }),
    ];
    return () => [...subscriptions, showSoon.cancel].forEach((stop) => stop());
}

/** The present output as the text of a box: less its block spaces, if only they would pass the limit. */
export function outputAsInput() {
    const { output } = presentOutput();
    return fitsLimit(output) || !useSettings.getState().groupFive ? output : output.replace(/ /g, '');
}

export function copyOutput() {
    const { output } = presentOutput();
    if (output !== '') copyText(output);
}

export function swapOutput() {
    const inputText = outputAsInput();
    if (inputText === '' || !acceptsText(inputText)) return;
    useDraft.setState(({ mode }) => ({ inputText, mode: mode === 'encrypt' ? 'decrypt' : 'encrypt' }));
}
