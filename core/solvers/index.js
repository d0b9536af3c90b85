import { SEARCHES } from './searches';

export { solve } from './runner';

export const canSolve = (cipher) => cipher in SEARCHES;
