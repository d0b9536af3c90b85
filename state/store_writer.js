import { tryStorage, useDatabase } from './database';

/** Writes a store's states one after another. A failure stands in `useDatabase` as `errorField` until one works. */
export function createWriter(store, errorField, save) {
    let queue = Promise.resolve();
    let written = null;
    const isWritten = () => store.getState() === written;

    async function writeLatest() {
        const { storage } = useDatabase.getState();
        if (isWritten() || !storage) return;
        const state = store.getState();
        const { error = null } = await tryStorage(() => save(storage, state));
        if (!error && storage === useDatabase.getState().storage) written = state;
        if (error !== useDatabase.getState()[errorField]) useDatabase.setState({ [errorField]: error });
    }

    return {
        isWritten,
        /** Notes whether a database that has just opened holds the store's present state. */
        setWritten: (isHeld) => (written = isHeld ? store.getState() : null),
        write: () => (queue = queue.then(writeLatest)),
    };
}
