/**
 * Puts letter i on the line `lineOf(i)` and reads the lines in turn; decrypting runs that backwards.
 * A rail of the fence and a column of the scytale are both such lines.
 */
export function transpose(letters, mode, lineCount, lineOf) {
    const nextPlace = new Int32Array(lineCount + 1);
    for (let i = 0; i < letters.length; i++) nextPlace[lineOf(i) + 1]++;
    for (let line = 1; line < lineCount; line++) nextPlace[line] += nextPlace[line - 1];

    const moved = new Uint8Array(letters.length);
    for (let i = 0; i < letters.length; i++) {
        const place = nextPlace[lineOf(i)]++;
        if (mode === 'encrypt') moved[place] = letters[i];
        else moved[i] = letters[place];
    }
    return moved;
}

/** A line count below the letter count, where there is one: more lines would move nothing. */
export function randomLineCount(random, { min, max }, letterCount) {
    const mostForEmptyText = 10;
    const most = letterCount === 0 ? mostForEmptyText : letterCount - 1;
    return random.integer(min, Math.max(min, Math.min(max, most)));
}
