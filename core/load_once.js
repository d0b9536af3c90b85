/** The bundled English could not be loaded. */
export class ReferenceDataError extends Error {}

/** Shares one run of a loader of reference data among all callers. A failure is forgotten, so the next call tries again. */
export function loadOnce(load) {
    let loading = null;
    return () => {
        loading ??= load().catch((cause) => {
            loading = null;
            throw new ReferenceDataError(cause.message, { cause });
        });
        return loading;
    };
}
