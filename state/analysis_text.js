import debounce from 'lodash/debounce';
import { create } from 'zustand';

import { DEBOUNCE_MS, useDraft } from './draft';
import { acceptsText, notify } from './notices';
import { outputAsInput } from './output';

/** `text` is what the Analysis box holds. `settledText` trails it by the debounce, and is what gets analysed. */
export const useAnalysisText = create(() => ({ text: '', settledText: '' }));

const settleSoon = debounce(
    () => useAnalysisText.setState(({ text }) => ({ settledText: text })),
    DEBOUNCE_MS,
);

export function typeAnalysisText(text) {
    useAnalysisText.setState({ text });
    settleSoon();
}

const showText = (text) => useAnalysisText.setState({ text, settledText: text });

function replaceText(text, message) {
    const before = useAnalysisText.getState().text;
    showText(text);
    if (before !== '' && before !== text) notify(message, { undo: () => showText(before) });
}

export const clearAnalysisText = () => replaceText('', 'Text cleared');

function takeFromCipher(text, name) {
    if (text === '') notify(`The cipher ${name} is empty`);
    else if (acceptsText(text)) replaceText(text, `Now analysing the cipher ${name}`);
}

export const analyseCipherInput = () => takeFromCipher(useDraft.getState().inputText, 'input');

export const analyseCipherOutput = () => takeFromCipher(outputAsInput(), 'output');
