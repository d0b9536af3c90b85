import { create } from 'zustand';

import { useDraft } from './draft';
import { createWithHistory } from './history';
import { refuse } from './notices';
import { presentOutput } from './output';
import { offerText } from './text_limit';

/** What the Analysis box holds. */
export const [useAnalysisText, analysisHistory] = createWithHistory({ text: '' });

/** The text that gets analysed, which trails typing by the debounce. */
export const useAnalysedText = create(() => '');

/** Keeps the analysed text in step with the box. Returns a function that stops it. */
export const followAnalysisText = () =>
    analysisHistory.follow(() => useAnalysedText.setState(useAnalysisText.getState().text));

export const typeAnalysisText = (text) =>
    analysisHistory.type({ text }, { field: 'text', before: useAnalysisText.getState().text, after: text });

export const clearAnalysisText = () => analysisHistory.commit({ text: '' });

function takeFromCipher(offered, whyEmpty) {
    if (offered === '') return refuse(whyEmpty);
    offerText(offered, (text) => analysisHistory.commit({ text }));
}

export const analyseCipherInput = () =>
    takeFromCipher(useDraft.getState().inputText, 'The cipher input is empty');

export function analyseCipherOutput() {
    const { output, whyBlank } = presentOutput();
    takeFromCipher(output, whyBlank ?? 'The cipher output is empty');
}
