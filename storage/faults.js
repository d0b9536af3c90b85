// The driver gives no error codes, only SQLite's or the browser's words.
const SIGNS = {
    otherTab: /another tab|another open access handle/i,
    noSiteData: /no storage|SecurityError/i,
    laterRelease: /later release/i,
    damaged: /malformed|not a database/i,
    full: /\bfull\b|QuotaExceeded/i,
};

/** Why a call on the storage failed: one of the names above, or 'unknown'. */
export const causeOf = (error) =>
    Object.keys(SIGNS).find((cause) => SIGNS[cause].test(String(error))) ?? 'unknown';

/** What `reading` gives, or `fallback()` if it meets damage. A fault that may pass still rejects. */
export const unlessDamaged = (reading, fallback) =>
    reading.catch((error) => (causeOf(error) === 'damaged' ? fallback() : Promise.reject(error)));
