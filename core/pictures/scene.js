// A scene lies on a grid of square cells: `{ rows, cells, lines, boxes, sentence }`. A cell is `{ x, y, text, kind }`,
// and one that shows an item of the text also has its `side` ('input' or 'output') and its `place` there.

/** The columns that a row's name takes. */
export const NAME_COLUMNS = 2.4;

/** The page of `size` places that holds `place`, within `count`. */
export function pageOf(place, size, count) {
    const from = place - (place % size);
    return Array.from({ length: Math.min(size, count - from) }, (_, i) => from + i);
}

export const caption = (y, text) => ({ x: 0, y, text, kind: 'caption' });

/** A named row of one side of the text, on the page that holds the `chosen` place. `textAt` gives an item. */
export function strip({ y, name, side, textAt, chosen, count, columns }) {
    const cells = pageOf(chosen, Math.floor(columns - NAME_COLUMNS), count).map((place, i) => ({
        x: NAME_COLUMNS + i,
        y,
        text: textAt(place),
        kind: place === chosen ? 'chosen' : 'item',
        side,
        place,
    }));
    return [caption(y, name), ...cells];
}
