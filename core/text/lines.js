/**
 * Cuts a text into the lines that it fills at `columns` characters a line, breaking after spaces where it can.
 * Each line keeps its trailing spaces and line break, so that joined they are the text again.
 */
export function wrapLines(text, columns) {
    const upToEnd = `[^\\n]{0,${columns}}(?:\\n|$)`;
    const upToSpace = `[^\\n]{0,${columns}}  {0,${columns}}\\n?`;
    const midWord = `[^\\n]{${columns}}`;
    return text.match(new RegExp(`(?!$)(?:${upToEnd}|${upToSpace}|${midWord})`, 'gu')) ?? [];
}
