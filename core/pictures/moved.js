// The transpositions. Their pictures follow the plaintext's order in both modes.
import { CIPHERS } from '../ciphers';
import { placesOf } from '../ciphers/transposition';
import { NAME_COLUMNS, pageOf, strip } from './scene';

const SCYTALE_ROWS = 5;
const RAIL_HEIGHT = 0.9;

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
        stripAt: (y) =>
            strip({
                y,
                name: encrypts ? 'Output' : 'Input',
                side: encrypts ? 'output' : 'input',
                textAt: (i) => shown(ciphertext[i]),
                chosen: target,
                count: items.length,
                columns,
            }),
        explain: (spot, filling, reading) =>
            encrypts
                ? `${item} is written ${spot}, and reading ${filling} makes it number ${target + 1} of the output.`
                : `${item} is number ${target + 1} of the input, so filling ${filling} puts it ${spot}, and reading ${reading} makes it number ${place + 1}.`,
    };
}

const label = (x, y, text) => ({ x, y, text: String(text), kind: 'label' });

export function railFenceScene(view) {
    const { key, items, place, columns } = view;
    if (items.length === 0) return null;
    const { layout, cellAt, stripAt, explain } = follow(view);
    const { lineOf, lineCount, skipped } = layout;
    const size = Math.floor(columns - NAME_COLUMNS);
    // The offset's steps come before the first item, so their places are below 0.
    const places = pageOf(place + skipped, size, items.length + skipped).map((step) => step - skipped);
    const railCount = Math.min(lineCount, size);
    const firstRail = Math.min(lineCount - railCount, ...places.map(lineOf));
    const rails = Array.from({ length: railCount }, (_, i) => firstRail + i);
    const yOf = (rail) => RAIL_HEIGHT * (rail - firstRail);
    const points = places.map((i, x) => [NAME_COLUMNS + x, yOf(lineOf(i))]);
    const bottom = RAIL_HEIGHT * railCount + 0.6;
    return {
        rows: bottom + 1,
        cells: [
            ...rails.map((rail) => ({ x: 0, y: yOf(rail), text: `Rail ${rail + 1}`, kind: 'caption' })),
            ...places.map((i, n) => {
                const [x, y] = points[n];
                return i < 0 ? { x, y, text: '○', kind: 'faint' } : cellAt(i, x, y);
            }),
            ...stripAt(bottom),
        ],
        lines: [
            { points },
            {
                points: [NAME_COLUMNS - 0.4, columns - 0.6].map((x) => [x, yOf(lineOf(place))]),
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
    const lines = pageOf(line, Math.floor(columns - NAME_COLUMNS), Math.min(lineCount, items.length));
    const rows = pageOf(row, SCYTALE_ROWS, rowCount);
    const width = Math.min(1.6, (columns - NAME_COLUMNS) / lines.length);
    const xOf = (column) => NAME_COLUMNS + width * (column - lines[0]);
    const bottom = Math.min(SCYTALE_ROWS, rowCount) + 1.7;
    const [x, tip] = [xOf(line) + 0.6, rows.length + 0.5];
    return {
        rows: bottom + 1,
        cells: [
            { x: 0, y: 0, text: 'Order', kind: 'caption' },
            ...lines.map((column) => label(xOf(column), 0, column + 1)),
            ...rows.flatMap((each, n) => [
                { x: 0, y: n + 1, text: each < 99 ? `Row ${each + 1}` : String(each + 1), kind: 'caption' },
                ...lines
                    .map((column) => each * period + column)
                    .filter((i) => i < items.length)
                    .map((i) => cellAt(i, xOf(lineOf(i)), n + 1)),
            ]),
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
