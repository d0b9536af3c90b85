// The transpositions. Their pictures follow the plaintext's order in both modes.
import { CIPHERS } from '../ciphers';
import { placesOf } from '../ciphers/transposition';
import { caption, label, marksAround, more, NAME_COLUMNS, pageOf, pageSizeIn, strip } from './scene';

const SCYTALE_ROWS = 5;
const RAIL_HEIGHT = 0.9;
// The ciphertext's strip, with the chosen item's number under it.
const STRIP_ROWS = 2;

const shown = (item) => (/\s/.test(item) ? '␣' : item);
const named = (item) => (/\s/.test(item) ? 'A space' : item);

/** What both pictures share: a cell for any plaintext item, the ciphertext's strip, and the sentence. */
function follow({ cipher, mode, key, items, place, columns }) {
    const layout = CIPHERS[cipher].layoutOf(key, items.length);
    const encrypts = mode === 'encrypt';
    const placeOf = (i) => placesOf(layout, items.length, i, i + 1)[0];
    const plainAt = (i) => items[encrypts ? i : placeOf(i)];
    const ciphertext = encrypts ? CIPHERS[cipher].run(items, key, mode) : items;
    const target = placeOf(place);
    const item = named(plainAt(place));
    return {
        layout,
        cellAt: (i, x, y) => ({
            x,
            y,
            text: shown(plainAt(i)),
            kind: i === place ? 'chosen' : 'item',
            side: encrypts ? 'input' : 'output',
            place: i,
        }),
        stripAt: (y) => [
            ...strip({
                y,
                name: encrypts ? 'Output' : 'Input',
                side: encrypts ? 'output' : 'input',
                textAt: (i) => shown(ciphertext[i]),
                chosen: target,
                count: items.length,
                columns,
            }),
            label(NAME_COLUMNS + (target % pageSizeIn(columns)), y + STRIP_ROWS - 1, target + 1),
        ],
        explain: (spot, filling, reading) =>
            encrypts
                ? `${item} is written ${spot}, and reading ${filling} makes it number ${target + 1} of the output.`
                : `${item} is number ${target + 1} of the input, so filling ${filling} puts it ${spot}, and reading ${reading} makes it number ${place + 1}.`,
    };
}

export function railFenceScene(view) {
    const { key, items, place, columns } = view;
    if (items.length === 0) return null;
    const { layout, cellAt, stripAt, explain } = follow(view);
    const { lineOf, lineCount, skipped } = layout;
    const size = pageSizeIn(columns);
    // The offset's steps come before the first item, so their places are below 0.
    const places = pageOf(place + skipped, size, items.length + skipped).map((step) => step - skipped);
    const railCount = Math.min(lineCount, size);
    const firstRail = Math.min(lineCount - railCount, ...places.map(lineOf));
    const rails = Array.from({ length: railCount }, (_, i) => firstRail + i);
    const yOf = (rail) => RAIL_HEIGHT * (rail - firstRail);
    const points = places.map((i, x) => [NAME_COLUMNS + x, yOf(lineOf(i))]);
    const zigzag = points.map(([x, y], n) =>
        places[n] < 0 ? { x, y, text: '○', kind: 'faint', place: places[n] } : cellAt(places[n], x, y),
    );
    const bottom = RAIL_HEIGHT * railCount + 0.6;
    return {
        rows: bottom + STRIP_ROWS,
        cells: [
            ...rails.map((rail) => caption(yOf(rail), `Rail ${rail + 1}`)),
            ...zigzag,
            ...marksAround(zigzag[0], zigzag.at(-1), items.length),
            ...stripAt(bottom),
        ],
        lines: [
            { points },
            {
                points: [NAME_COLUMNS - 0.4, columns - 1.6].map((x) => [x, yOf(lineOf(place))]),
                isChosen: true,
            },
        ],
        sentence:
            key.rails >= items.length
                ? 'There are no fewer rails than the text is long, so nothing moves.'
                : explain(`on rail ${lineOf(place) + 1}`, 'rail by rail', 'along the zigzag'),
    };
}

export function scytaleScene(view) {
    const { items, place, columns } = view;
    if (items.length === 0) return null;
    const { layout, cellAt, stripAt, explain } = follow(view);
    const { lineOf, lineCount, period } = layout;
    const [row, line] = [Math.floor(place / period), lineOf(place)];
    const rowCount = Math.ceil(items.length / period);
    const columnCount = Math.min(lineCount, items.length);
    const lines = pageOf(line, pageSizeIn(columns), columnCount);
    const rows = pageOf(row, SCYTALE_ROWS, rowCount);
    const width = Math.min(1.6, pageSizeIn(columns) / lines.length);
    const xOf = (column) => NAME_COLUMNS + width * (column - lines[0]);
    const heads = lines.map((column) => ({ ...label(xOf(column), 0, column + 1), place: column }));
    const bottom = Math.min(SCYTALE_ROWS, rowCount) + 1.9;
    const [x, tip] = [xOf(line) + 0.6, rows.length + 0.5];
    return {
        rows: bottom + STRIP_ROWS,
        cells: [
            caption(0, 'Order'),
            ...heads,
            ...marksAround(heads[0], heads.at(-1), columnCount),
            ...rows.flatMap((each, n) => [
                caption(n + 1, each < 999 ? `Row ${each + 1}` : String(each + 1)),
                ...lines
                    .map((column) => each * period + column)
                    .filter((i) => i < items.length)
                    .map((i) => cellAt(i, xOf(lineOf(i)), n + 1)),
            ]),
            ...(rows.at(-1) < rowCount - 1 ? heads.map((head) => more(head.x, rows.length + 0.65)) : []),
            ...stripAt(bottom),
        ],
        lines: [
            {
                points: [
                    [x, 0.5],
                    [x, tip],
                ],
                isChosen: true,
                hasArrow: true,
            },
        ],
        sentence: explain(`in row ${row + 1}, column ${line + 1}`, 'column by column', 'along the rows'),
    };
}
