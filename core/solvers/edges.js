// Where a clear part may meet the ciphertext. An edge takes no more white space than it must, since a ciphertext
// whose characters all moved may begin or end with a space.

/** Each kind: what comes before a place where the ciphertext may start, what comes after one where it may end, and its cost. */
const KINDS = [
    { before: /\{/g, after: /\}/g, cost: 1 },
    { before: /\n[ \t\r]*\n/g, after: /\r?\n[ \t\r]*\n/g, cost: 3 },
    { before: /\n/g, after: /\r?\n/g, cost: 5 },
    { before: /[:：][ \u00a0](?=.)|[:：](?=[A-Za-z])/g, cost: 6 },
    { before: /["“«‘`[(](?=.)/g, after: /["”»`\]]|[ \u00a0][([]|[ \u00a0](?:[–—]|--?[ \u00a0])/g, cost: 9 },
    // Any ciphertext with punctuation has these, so they are the least telling.
    { before: /[.!?)\]\-–—>=|]["”’)]?[ \u00a0](?=.)/g, after: /([.!?]["”’)]?)[ \u00a0](?=.)/g, cost: 12 },
];

// Dearer than any view that is searched, so a split at a mere space needs words that read well as typed.
const ANY_SPACE = { before: /\s(?=\S)/g, after: /(\S)\s/g, cost: 45 };

/** The edges of a text in order, with its two ends. Each has its place `at`, and its cost as a `start` and an `end`. */
export function* edgesOf(text, atAnySpace) {
    const edges = new Map();
    function note(at, side, cost) {
        if (!edges.has(at)) edges.set(at, { at, start: Infinity, end: Infinity });
        edges.get(at)[side] = Math.min(cost, edges.get(at)[side]);
    }
    note(0, 'start', 0);
    note(text.length, 'end', 0);
    for (const { before, after, cost } of atAnySpace ? [...KINDS, ANY_SPACE] : KINDS) {
        for (const match of text.matchAll(before)) note(match.index + match[0].length, 'start', cost);
        yield;
        for (const match of after ? text.matchAll(after) : [])
            note(match.index + (match[1]?.length ?? 0), 'end', cost);
        yield;
    }
    return [...edges.values()].sort((a, b) => a.at - b.at);
}
