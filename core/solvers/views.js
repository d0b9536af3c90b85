// A view splits the input into ciphertext and clear parts. Its `cost` is that of the clear parts as typed, and of
// the split itself, so that readings under all views stand on one scale.
import { topItems } from '../analysis/top_items';
import { textsOf } from '../text/asides';
import { clearOrNull, partsOf } from '../text/clear_parts';
import { accentedLettersOf } from '../text/fold';
import { withAsides } from './aside_views';
import { priceAsides, priceEdges } from './clear_costs';
import { edgesOf } from './edges';

// A view that is this much less likely than the first, before any key is known, is not searched.
export const WORST_LAG = 40;
const MOST_SPLITS = 6;
// More than an oddity, so that a space is left clear only where that mends a reading.
const STRAY_SPACE_COST = 13;
// This app writes no accented letter into a ciphertext, so one that is there was more likely passed over.
const FOLDED_ACCENT_COST = 5;
const CLOSERS = { '{': '}', '"': '"', '“': '”', '«': '»', '`': '`', '[': ']', '(': ')' };

const byLag = (a, b) => a.lag - b.lag;

/** The likeliest pairs of edges with at least `fewest` letters between them. */
function* splitsOf(edges, { text, letters }, fewest) {
    let [starts, splits] = [[], []];
    const waiting = edges.filter(({ head, start }) => head && start < Infinity).reverse();
    for (const edge of edges.filter(({ tail, end }) => tail && end < Infinity)) {
        const { tail, at: to } = edge;
        while (
            waiting.length > 0 &&
            waiting[waiting.length - 1].head.letters + fewest <= letters.length - tail.letters
        ) {
            const { head, at: from, start } = waiting.pop();
            starts = topItems([...starts, { head, from, start, lag: start - head.gain }], byLag, MOST_SPLITS);
        }
        const ending = starts.map(({ head, from, start }) => {
            // One pair of quotes or braces is one choice, and the closing one goes with the opening one.
            const isPaired = from > 0 && text[to] && CLOSERS[text[from - 1]] === text[to];
            const splitCost = start + (isPaired ? -1 : edge.end);
            return {
                from,
                to,
                first: head.letters,
                count: letters.length - head.letters - tail.letters,
                splitCost,
                cost: splitCost + head.cost + tail.cost,
                lag: splitCost - head.gain - tail.gain,
            };
        });
        splits = topItems([...splits, ...ending], byLag, 2 * MOST_SPLITS);
        yield;
    }
    return splits;
}

const dearer = (view, cost) => ({
    ...view,
    splitCost: view.splitCost + cost,
    cost: view.cost + cost,
    lag: view.lag + cost,
});

/** The view, and those that leave clear one or all of the spaces at either end. */
function withClearSpaces(view, text) {
    const hidden = text.slice(view.from, view.to);
    const choices = (spaces) => [...new Set([0, Math.min(1, spaces), spaces])];
    // A line break holds its place anyway, so only what stands beside it can be astray.
    const leading = hidden.length - hidden.trimStart().length;
    const trailing = hidden.length - hidden.trimEnd().length;
    const [breaksBefore] = hidden.match(/^[\r\n]*/);
    const [breaksAfter] = hidden.slice(hidden.length - trailing).match(/[\r\n]*$/);
    return choices(leading - breaksBefore.length).flatMap((before) =>
        choices(trailing - breaksAfter.length).map((after) => ({
            ...dearer(view, STRAY_SPACE_COST * (Math.sign(before) + Math.sign(after))),
            from: view.from + (before && before + breaksBefore.length),
            to: view.to - (after && after + breaksAfter.length),
        })),
    );
}

function withClearAccents(view, text) {
    if (accentedLettersOf(text.slice(view.from, view.to)).length === 0) return [view];
    return [{ ...view, skipsAccents: true }, dearer(view, FOLDED_ACCENT_COST)];
}

/**
 * The views of a text worth searching, likeliest first, and always the whole text. Each has its `clear` parts, its
 * `hidden` text, which is the `count` letters from the `first` to the `end` but for its `asides`, and its `lag`
 * behind the likeliest.
 * It `repeatsLetters` if an earlier view hides the same letters, and differs only in the characters around them.
 */
export function* viewsOf(whole, model, fewestLetters, atAnySpace = false) {
    const { text, letters } = whole;
    const edges = yield* edgesOf(text, atAnySpace);
    const all = { from: 0, to: text.length, first: 0, count: letters.length, splitCost: 0, cost: 0, lag: 0 };
    const splits = [all];
    if (edges.length > 2) {
        yield* priceEdges(edges, whole, model);
        splits.push(
            ...(yield* splitsOf(edges, whole, fewestLetters)).filter(
                ({ from, to }) => to - from < text.length,
            ),
        );
    }
    const asides = yield* priceAsides(whole, model);
    const candidates = splits
        .map((split) => ({ ...split, end: split.first + split.count, asides: [] }))
        .flatMap((view) => withClearSpaces(view, text))
        .flatMap((view) => withAsides(view, text, asides, fewestLetters))
        .flatMap((view) => withClearAccents(view, text))
        .sort(byLag);

    const views = [];
    const letterRuns = new Set();
    for (const { from, to, skipsAccents = false, ...view } of candidates) {
        const lag = view.lag - candidates[0].lag;
        const isAll = to - from === text.length && view.asides.length === 0;
        const letterRun = [view.first, view.count, skipsAccents].join();
        if (!isAll && (lag > WORST_LAG || views.length >= 2 * MOST_SPLITS)) continue;
        const [before, after] = [text.slice(0, from), text.slice(to)];
        const clear = clearOrNull({ before, after, skipsAccents, asides: textsOf(view.asides) });
        views.push({
            ...view,
            id: [from, to, view.count, skipsAccents],
            lag,
            clear,
            hidden: partsOf(text, clear).hidden,
            repeatsLetters: letterRuns.has(letterRun),
        });
        letterRuns.add(letterRun);
        yield;
    }
    return views;
}
