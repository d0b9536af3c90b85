import { pickAsides, textsOf } from '../text/asides';

// With less, an enciphered “(GPS)” would often be left as typed, as a likelier word than its plaintext.
const COST = 55;
// A phrase does not read well by chance, and a clear “Hint 1:” before the ciphertext promises more of its kind.
const LIKELY_COST = 15;
const PHRASE = /[a-z]{3} [a-z]{3}/;
// A key that runs through an aside garbles the rest, so such a view is searched at better odds than its cost gives.
const LAG = 10;
// Words gain this over random letters. A short name, as in “Bob:”, may lose this much.
const LEAST_GAINS = [10, -30];

const lastMarkOf = (text) => text.trimEnd().slice(-1);

/** The view, and those that pass over its asides: the ones that read well as typed, or all that may be names. */
export function withAsides(view, text, possible, fewestLetters) {
    const inside = possible.filter(({ from, to }) => from >= view.from && to <= view.to);
    // At an end of the ciphertext a split does the same, and one letter reads as well as another.
    const between = inside.filter(
        ({ first, letters }) => letters > 1 && first > view.first && first + letters < view.end,
    );
    const views = [view];
    for (const leastGain of LEAST_GAINS) {
        const texts = textsOf(between.filter(({ gain }) => gain > leastGain));
        const asides = pickAsides(inside, texts);
        const sumOf = (part) => asides.reduce((sum, aside) => sum + aside[part], 0);
        const count = view.count - sumOf('letters');
        if (count < fewestLetters || views.some((other) => other.count === count)) continue;
        const mark = lastMarkOf(text.slice(0, view.from));
        const cost = texts.every((each) => PHRASE.test(each) || lastMarkOf(each) === mark)
            ? LIKELY_COST
            : COST;
        views.push({
            ...view,
            asides,
            count,
            splitCost: view.splitCost + cost,
            cost: view.cost + cost + sumOf('cost'),
            lag: view.lag + LAG - sumOf('gain'),
        });
    }
    return views;
}
