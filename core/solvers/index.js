import { SEARCHES } from './searches';

export { solve } from './solve';

/** Whether a cipher's search sets its own time, which may be minutes. */
export const runsLong = (cipher) => Boolean(SEARCHES[cipher]?.timeLimitMs);
