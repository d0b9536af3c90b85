// An interpreter compares two slices far quicker than it walks them.
const STRIDES = [256, 1];

/** How far two texts agree, up to `most` characters. `cut(text, from, to)` counts from the end in question. */
function agreement(one, other, most, cut) {
    let length = 0;
    for (const stride of STRIDES) {
        const agreesOn = (end) => end <= most && cut(one, length, end) === cut(other, length, end);
        while (agreesOn(length + stride)) length += stride;
    }
    return length;
}

const fromStart = (text, from, to) => text.slice(from, to);
const fromEnd = (text, from, to) => text.slice(text.length - to, text.length - from);

/** The one stretch in which two texts differ: where it starts, what stood there, and what stands there now. */
export function changeBetween(before, after) {
    const shortest = Math.min(before.length, after.length);
    const start = agreement(before, after, shortest, fromStart);
    const tail = agreement(before, after, shortest - start, fromEnd);
    return {
        start,
        removed: before.slice(start, before.length - tail),
        added: after.slice(start, after.length - tail),
    };
}

/** Whether `after` is another text, and not `before` with a correction. */
export const isAnotherText = (before, after) =>
    2 * changeBetween(before, after).removed.length > before.length;
