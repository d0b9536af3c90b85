const TIME_LIMIT_MS = 10000;
// Enigma's plan ends by itself well within this on a phone.
const LONG_LIMITS_MS = { enigma: 15 * 60 * 1000 };
// Judging the last keys also falls within the limit.
const CLOSING_MS = 500;

/** Whether a run that is asked for this cipher may take minutes. */
export const runsLong = (cipher) => cipher in LONG_LIMITS_MS;

export const timeLimitOf = (cipher) => LONG_LIMITS_MS[cipher] ?? TIME_LIMIT_MS;

/** A run's time: how much it may take, how far it has come, and whose turn it is. */
export function createBudget(limitMs, { isStopped, canEnd }) {
    let [workedMs, searched] = [0, 0];
    return {
        cipher: null,
        /** A search that knows its own length says what share of it is done. */
        report: (share) => (searched = Math.max(searched, share)),
        spend: (ms) => (workedMs = ms),
        isSpent: () => isStopped() || (workedMs >= limitMs - CLOSING_MS && canEnd()),

        progress() {
            const share = Math.min(1, Math.max(searched, workedMs / limitMs));
            return { share, msLeft: share > 0 ? (workedMs * (1 - share)) / share : limitMs };
        },
    };
}
