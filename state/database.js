import { create } from 'zustand';

import { causeOf } from '../storage/faults';

/**
 * `status` is 'opening', 'open' or 'closed'. Only an open database has a `storage`, so no other is ever written.
 * A closed one has the `cause`, and `reopen` to try again.
 */
export const useDatabase = create(() => ({ status: 'opening', storage: null, cause: null, reopen: null }));

const FAULTS = { full: 'Storage is full.', damaged: 'Storage is damaged.' };

/** Runs one call on the storage. Gives `{ result }`, or `{ error }` with the cause in the user's words. */
export async function tryStorage(call) {
    const { storage } = useDatabase.getState();
    if (!storage) return { error: 'Storage could not be opened.' };
    try {
        return { result: await call(storage) };
    } catch (error) {
        return { error: FAULTS[causeOf(error)] ?? 'Storage failed, and may be full.' };
    }
}
