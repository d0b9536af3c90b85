// A page that reloads or closes ends before the database's worker can write, so its draft crosses over in the
// browser's own storage, which is synchronous.
const KEY = 'unwrittenDraft';

// A browser that blocks site data refuses every call, and the banner says so.
function unlessBlocked(call) {
    try {
        return call();
    } catch {
        return null;
    }
}

/**
 * `readUnwritten` gives the `row` that the database lacks, or null. One that `succeedsStored` is left for whichever
 * tab opens the database next, and any other for this tab alone. Returns a function that ends the guard.
 */
export function guardPageEnd(readUnwritten) {
    function stash() {
        const { row, succeedsStored } = readUnwritten();
        if (!row) return;
        unlessBlocked(() =>
            (succeedsStored ? localStorage : sessionStorage).setItem(KEY, JSON.stringify(row)),
        );
    }
    addEventListener('pagehide', stash);
    return () => removeEventListener('pagehide', stash);
}

/** The stored draft with the keys typed just before its page ended, if the database lacks any. */
export const readLastKeys = () => unlessBlocked(() => JSON.parse(localStorage.getItem(KEY)));

export const forgetLastKeys = () => unlessBlocked(() => localStorage.removeItem(KEY));

/** What this tab showed before a reload, if it had no storage then. */
export const takeOwnDraft = () =>
    unlessBlocked(() => {
        const row = JSON.parse(sessionStorage.getItem(KEY));
        sessionStorage.removeItem(KEY);
        return row;
    });
