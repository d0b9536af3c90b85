/** The one stretch in which two texts differ: where it starts, what stood there, and what stands there now. */
export function changeBetween(before, after) {
    const shortest = Math.min(before.length, after.length);
    let start = 0;
    while (start < shortest && before.charCodeAt(start) === after.charCodeAt(start)) start++;
    let tail = 0;
    while (
        tail < shortest - start &&
        before.charCodeAt(before.length - 1 - tail) === after.charCodeAt(after.length - 1 - tail)
    ) {
        tail++;
    }
    return {
        start,
        removed: before.slice(start, before.length - tail),
        added: after.slice(start, after.length - tail),
    };
}

/** Whether `after` is another text, and not `before` with a correction. */
export const isAnotherText = (before, after) =>
    2 * changeBetween(before, after).removed.length > before.length;
