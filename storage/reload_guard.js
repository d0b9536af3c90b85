// Only a browser ends a page before a write can finish: see the web twin. A phone goes to the background first.
export const guardAgainstReload = () => () => {};

export const takeGuardedDraft = async () => null;
