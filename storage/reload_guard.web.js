// A reload ends the page before the database's worker can write, so the last keystrokes cross over in the
// tab's session storage, which is synchronous.
const KEY = 'unwrittenDraft';

/** `readUnwritten` gives the draft that the database lacks, or null. Returns a function that ends the guard. */
export function guardAgainstReload(readUnwritten) {
    const stash = () => sessionStorage.setItem(KEY, JSON.stringify(readUnwritten()));
    addEventListener('pagehide', stash);
    return () => removeEventListener('pagehide', stash);
}

export async function takeGuardedDraft() {
    const row = JSON.parse(sessionStorage.getItem(KEY));
    sessionStorage.removeItem(KEY);
    return row;
}
