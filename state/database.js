import { create } from 'zustand';

/** `status` is 'opening', 'open' or 'closed'. Only an open database has a `storage`, so no other is ever written. */
export const useDatabase = create(() => ({ status: 'opening', storage: null }));

/** Runs one call on the storage. Gives `{ result }`, or `{ error }` with the cause in the user's words. */
export async function tryStorage(call) {
    const { storage } = useDatabase.getState();
    if (!storage) return { error: 'Storage could not be opened.' };
    try {
        return { result: await call(storage) };
    } catch (error) {
        return {
            error: /\bfull\b/i.test(error.message) ? 'Storage is full.' : 'Storage failed, and may be full.',
        };
    }
}
