// A transposition writes item i on the line `lineOf(i)` and reads the lines in turn. A rail of the fence and a
// column of the scytale are both such lines. A layout is `{ lineCount, period, lineOf }`.

const MOVES = ['letters', 'all'];

/** How many of the first `count` items lie on each line. */
export function countByLine({ lineCount, period, lineOf }, count) {
    const counts = new Int32Array(lineCount);
    const rounds = Math.floor(count / period);
    const rest = count - rounds * period;
    for (let i = rounds > 0 ? period - 1 : rest - 1; i >= 0; i--)
        counts[lineOf(i)] += i < rest ? rounds + 1 : rounds;
    return counts;
}

/** Where each plaintext item from `from` up to `to` stands in a ciphertext of `count` items. */
export function placesOf(layout, count, from = 0, to = count) {
    const { lineCount, lineOf } = layout;
    const sizes = countByLine(layout, count);
    const nextPlace = countByLine(layout, from);
    for (let line = 0, start = 0; line < lineCount; start += sizes[line++]) nextPlace[line] += start;
    const places = new Int32Array(to - from);
    for (let i = from; i < to; i++) places[i - from] = nextPlace[lineOf(i)]++;
    return places;
}

function transpose(items, layout, mode) {
    const places = placesOf(layout, items.length);
    const moved = items.slice();
    if (mode === 'encrypt') for (let i = 0; i < places.length; i++) moved[places[i]] = items[i];
    else for (let i = 0; i < places.length; i++) moved[i] = items[places[i]];
    return moved;
}

/** Completes a cipher that gives its `layoutOf(key, count)`. Its key gains `moves`, which is kept only for 'all'. */
export function asTransposition({ readKey, describeKey, ...cipher }) {
    return {
        ...cipher,
        pickedFields: ['moves'],
        run: (items, key, mode) => transpose(items, cipher.layoutOf(key, items.length), mode),

        readKey({ moves = 'letters', ...typedKey }) {
            if (!MOVES.includes(moves)) return { error: 'Move letters or all characters', field: 'moves' };
            const read = readKey(typedKey);
            return read.key && moves === 'all' ? { key: { ...read.key, moves } } : read;
        },

        describeKey: (key) => `${describeKey(key)}${key.moves === 'all' ? ', every character' : ''}`,
    };
}

/** A line count below the letter count, where there is one: more lines would move nothing. */
export function randomLineCount(random, { min, max }, letterCount) {
    const mostForEmptyText = 10;
    const most = letterCount === 0 ? mostForEmptyText : letterCount - 1;
    return random.integer(min, Math.max(min, Math.min(max, most)));
}
