import { create } from 'zustand';

import { fitsLimit, TOO_LONG } from '../core/text/message';

/** The one passing notice: `{ id, message, isError, undo }`, or null. */
export const useNotice = create(() => ({ notice: null }));

let lastId = 0;

export function notify(message, options) {
    useNotice.setState({ notice: { id: ++lastId, message, ...options } });
}

export const notifyError = (message) => notify(message, { isError: true });

export const dismissNotice = () => useNotice.setState({ notice: null });

/** Once something new is typed, an Undo from before would throw it away. */
export function withdrawUndo() {
    if (useNotice.getState().notice?.undo) dismissNotice();
}

/** Whether a text fits the limit. One that does not is refused whole, since a cut text deciphers wrongly. */
export function acceptsText(text) {
    if (fitsLimit(text)) return true;
    notifyError(`${TOO_LONG}, so nothing was changed.`);
    return false;
}
