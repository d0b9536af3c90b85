// Only a browser ends a page before a write can finish: see the web twin. A phone goes to the background first.
export const guardPageEnd = () => () => {};

export const readLastKeys = () => null;

export const forgetLastKeys = () => {};

export const takeOwnDraft = () => null;
