/** Shares one run of an async loader among all callers. A failure is forgotten, so the next call tries again. */
export function loadOnce(load) {
    let loading = null;
    return () => {
        loading ??= load().catch((error) => {
            loading = null;
            throw error;
        });
        return loading;
    };
}
