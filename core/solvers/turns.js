import { isConvincing } from '../english/verdict';

/** A search yields this where the others may have their turn. Any other `yield` is only a chance to pause. */
export const END_OF_TURN = 'endOfTurn';

/**
 * Gives each `{ cipher, steps }` a turn in order, round after round, until they end or another's reading convinces.
 * `clock` tells when time is out, and learns whose turn it is. Gives whether time ran out.
 */
export function* takeTurns(searches, readings, clock) {
    while (searches.length > 0) {
        const going = [];
        for (const search of searches) {
            clock.cipher = search.cipher;
            let step;
            while (!(step = search.steps.next()).done && step.value !== END_OF_TURN) {
                yield;
                if (clock.isOut && readings.length > 0) return true;
            }
            if (!step.done) going.push(search);
        }
        const [leader] = readings;
        searches =
            leader && isConvincing(leader) ? going.filter(({ cipher }) => cipher === leader.cipher) : going;
    }
    return false;
}
