// A scene lies on a grid of square cells: `{ rows, cells, lines, boxes, sentence }`. A cell is `{ x, y, text, kind }`,
// and one that shows an item of the text also has its `side` ('input' or 'output') and its `place` there.

/** The columns that a row's name takes, with room for a mark after it. */
export const NAME_COLUMNS = 3;

/** How many items fit between a row's name and the mark at its end. */
export const pageSizeIn = (columns) => columns - NAME_COLUMNS - 1;

/** The page of `size` places that holds `place`, within `count`. */
export function pageOf(place, size, count) {
    const from = place - (place % size);
    return Array.from({ length: Math.min(size, count - from) }, (_, i) => from + i);
}

export const caption = (y, text) => ({ x: 0, y, text, kind: 'caption' });

export const label = (x, y, text) => ({ x, y, text: String(text), kind: 'label' });

/** Stands where the text goes on outside the picture. */
export const more = (x, y) => ({ x, y, text: '…', kind: 'more' });

/** The marks before the `first` and after the `last` cell on show, where `count` things go on past their `place`. */
export const marksAround = (first, last, count) => [
    ...(first.place > 0 ? [more(first.x - 0.85, first.y)] : []),
    ...(last.place < count - 1 ? [more(last.x + 0.85, last.y)] : []),
];

/** A named row of one side of the text, on the page that holds the `chosen` place. `textAt` gives an item. */
export function strip({ y, name, side, textAt, chosen, count, columns }) {
    const cells = pageOf(chosen, pageSizeIn(columns), count).map((place, i) => ({
        x: NAME_COLUMNS + i,
        y,
        text: textAt(place),
        kind: place === chosen ? 'chosen' : 'item',
        side,
        place,
    }));
    return [caption(y, name), ...cells, ...marksAround(cells[0], cells.at(-1), count)];
}
