// Why a request cannot be solved, in words for the user.
import { fewestToTry } from './jobs';
import { SEARCHES } from './searches';

export const failure = (error, canTryAnyway = false) => ({
    state: 'failed',
    error,
    canTryAnyway,
    candidates: [],
});

/** The failure of a text that is too short for all of the `ciphers`, if it is. */
export function lengthFailure({ whole, ciphers, isNamed, hints }, tryAnyway) {
    const count = whole.letters.length;
    const { fewestLetters, refusal } = isNamed ? SEARCHES[ciphers[0]] : {};
    const fewestOfAll = Math.min(...ciphers.map(fewestToTry));
    const fewest = isNamed && !tryAnyway ? fewestLetters : fewestOfAll;
    if (count >= fewest) return null;
    // A search may know that it needs more still.
    const own = count > 0 && refusal?.(whole, hints);
    return own ? failure(own) : failure(`Need at least ${fewest} letters to solve`, count >= fewestOfAll);
}

/** The failure of known words, as `typed`, that cannot serve for the text, if they cannot. */
export function cribFailure({ whole: { letters }, hints: { crib } }, typed) {
    if (typed.trim() !== '' && crib.length === 0)
        return failure('The known words hold no letters from A to Z');
    if (crib.length <= letters.length) return null;
    return failure(`The known words have ${crib.length} letters, but the text has only ${letters.length}`);
}

export function noKeyFits({ locked, known }, ranOutOfTime) {
    if (ranOutOfTime) return failure('Time ran out before any key gave the known words');
    if (Object.keys(locked).length > 0) return failure('No key with these locks gives the known words');
    const knowsParts = Object.values(known).some((part) => part?.length > 0);
    return failure(`No key${knowsParts ? ' with the known parts' : ''} gives the known words`);
}
