// One tab at a time can hold the database's files, and a driver that has once failed to get them fails until the
// page is reloaded. So a tab first asks for a lock, which it may do as often as it likes.
let isClaimed = false;

/** Resolves once the storage is this page's for as long as it lives. Rejects if another tab has it. */
export async function claimStorage() {
    if (isClaimed) return;
    if (!isSecureContext) throw new Error('A page from an insecure address gets no storage');
    isClaimed = await new Promise((resolve, reject) => {
        navigator.locks
            .request('storage', { ifAvailable: true }, (lock) => {
                resolve(lock !== null);
                return lock && new Promise(() => {});
            })
            .catch(reject);
    });
    if (!isClaimed) throw new Error('The storage is held by another tab');
}
