import { create } from 'zustand';

import { withinLimit } from '../core/text/limit';
import { TOO_LONG } from '../core/text/message';

/** The one notice on show: `{ message, isError, lasts }`, or null. */
export const useNotice = create(() => ({ notice: null }));

export const dismissNotice = () => useNotice.setState({ notice: null });

function show(notice) {
    useNotice.setState({ notice });
    return () => useNotice.getState().notice === notice && dismissNotice();
}

/** Says what an action did. It goes by itself, or at the next edit or change of tab. */
export const notify = (message) => show({ message });

/** Says why an action did nothing. It stays until the next edit or change of tab. */
export const refuse = (message) => show({ message, isError: true });

/** Names a fault that no edit mends. It stays until dismissed, or until the function returned is called. */
export const notifyError = (message) => show({ message, isError: true, lasts: true });

/** Ends a notice about the last action, now that there has been another. */
export function outdateNotice() {
    const { notice } = useNotice.getState();
    if (notice && !notice.lasts) dismissNotice();
}

/** The text as a box can hold it, or null. One too long is refused whole, since a cut text deciphers wrongly. */
export function acceptText(text) {
    const accepted = withinLimit(text);
    if (accepted === null) refuse(`${TOO_LONG}, so nothing was changed.`);
    else outdateNotice();
    return accepted;
}
