import { tryStorage, useDatabase } from './database';
import { notifyError } from './notices';

/** Writes a store's states one after another. A failure is told once, and tried again at the next `write`. */
export function createWriter(store, { save, failure }) {
    let queue = Promise.resolve();
    let written = store.getState();
    let withdrawFailure = null;
    const isWritten = () => store.getState() === written;

    async function writeLatest() {
        if (isWritten() || !useDatabase.getState().storage) return;
        const state = store.getState();
        const { error } = await tryStorage((storage) => save(storage, state));
        if (error) {
            withdrawFailure ??= notifyError(`${error} ${failure}`);
            return;
        }
        written = state;
        withdrawFailure?.();
        withdrawFailure = null;
    }

    return {
        isWritten,
        /** Notes that the database holds the store's present state. */
        markWritten: () => (written = store.getState()),
        write: () => (queue = queue.then(writeLatest)),
    };
}
