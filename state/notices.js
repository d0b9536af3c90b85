import { create } from 'zustand';

/** The one notice on show: `{ message, isError, lasts }`, or null. */
export const useNotice = create(() => ({ notice: null }));

export const dismissNotice = () => useNotice.setState({ notice: null });

const show = (notice) => useNotice.setState({ notice });

/** Says what an action did. It goes by itself, or at the next edit or change of tab. */
export const notify = (message) => show({ message });

/** Says why an action did nothing. It stays until the next edit or change of tab. */
export const refuse = (message) => show({ message, isError: true });

/** Tells of something that the user did not do, and must not miss. It stays until dismissed. */
export const notifyUntilRead = (message) => show({ message, isError: true, lasts: true });

/** Ends a notice about the last action, now that there has been another. */
export function outdateNotice() {
    const { notice } = useNotice.getState();
    if (notice && !notice.lasts) dismissNotice();
}
