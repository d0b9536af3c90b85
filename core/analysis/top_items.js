/** How many rows a table shows. */
const TABLE_ROWS = 30;

/** The first `limit` items in the order of `compare`, without sorting the thousands behind them. */
export function topItems(items, compare, limit = TABLE_ROWS) {
    const top = [];
    for (const item of items) {
        let place = top.length;
        while (place > 0 && compare(item, top[place - 1]) < 0) place--;
        if (place >= limit) continue;
        top.splice(place, 0, item);
        if (top.length > limit) top.pop();
    }
    return top;
}

export const alphabetically = (a, b) => (a < b ? -1 : Number(a > b));

/** How often each item occurs. */
export function tally(items) {
    const counts = new Map();
    for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
    return counts;
}
