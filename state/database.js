import { create } from 'zustand';

import { causeOf } from '../storage/faults';

/**
 * `status` is 'opening', 'open' or 'closed'. Only an open database has a `storage`, so no other is ever written.
 * `cause` is why it is closed, or 'damaged' once an open one has met damage. `draftError` and `settingsError` say
 * why those are unwritten, for as long as they are. `retry` opens or writes again, and `startAnew` leaves a
 * damaged file for a new one.
 */
export const useDatabase = create(() => ({
    status: 'opening',
    storage: null,
    cause: null,
    draftError: null,
    settingsError: null,
    retry: null,
    startAnew: null,
}));

const FAULTS = { full: 'Storage is full.', damaged: 'Storage is damaged.' };

export const describeFault = (error) => FAULTS[causeOf(error)] ?? 'Storage failed, and may be full.';

/** Runs one call on the storage. Gives `{ result }`, or `{ error }` with the cause in the user's words. */
export async function tryStorage(call) {
    const { storage } = useDatabase.getState();
    if (!storage) return { error: 'Storage could not be opened.' };
    try {
        return { result: await call(storage) };
    } catch (error) {
        if (causeOf(error) === 'damaged') useDatabase.setState({ cause: 'damaged' });
        return { error: describeFault(error) };
    }
}
