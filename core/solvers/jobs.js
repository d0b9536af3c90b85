// A job is one cipher's search on one view.
import { readCiphertext } from './ciphertext';
import { placeOfCrib } from './known_words';
import { NO_READING } from './ranking';
import { SEARCHES } from './searches';

const NO_CRIB = new Uint8Array(0);

export const fewestToTry = (cipher) => SEARCHES[cipher].fewestAnyway ?? SEARCHES[cipher].fewestLetters;

/**
 * Takes a view's hidden text apart, once: as the `ciphertext` to search, and `folded` as the judge sees it.
 * Its `crib` is empty if a clear part holds the known words.
 */
export function* openView(view, whole, crib) {
    if (view.ciphertext) return view;
    const { hidden, clear, first, end, asides } = view;
    view.folded = hidden === whole.text ? whole : yield* readCiphertext(hidden);
    view.ciphertext = clear?.skipsAccents ? yield* readCiphertext(hidden, clear) : view.folded;
    const clearLetters = [
        [0, first],
        ...asides.map((aside) => [aside.first, aside.first + aside.letters]),
        [end],
    ].map((range) => whole.letters.subarray(...range));
    view.crib = clearLetters.some((letters) => placeOfCrib(letters, crib) >= 0) ? NO_CRIB : crib;
    return view;
}

/** The jobs for some ciphers and views, likeliest view first. */
export function jobsFor(ciphers, views, { whole, ranking, budget, hints, ...context }) {
    function* steps(job) {
        const { cipher, view } = job;
        const { search, refusal } = SEARCHES[cipher];
        const { ciphertext, crib } = yield* openView(view, whole, hints.crib);
        const viewHints = { ...hints, crib };
        const { length } = ciphertext.letters;
        if (length < Math.max(fewestToTry(cipher), crib.length) || refusal?.(ciphertext, viewHints)) return;
        yield* search(ciphertext, {
            ...context,
            hints: viewHints,
            propose: (proposals) => ranking.add(job, proposals),
            leader: () => ranking.readings[0] ?? NO_READING,
            report: (share) => view === views[0] && ciphers.length === 1 && budget.report(share),
        });
    }

    return views.flatMap((view) =>
        ciphers
            .map((cipher) => ({ cipher, view, shufflesText: SEARCHES[cipher].shufflesText }))
            .filter(({ shufflesText }) => !view.repeatsLetters || shufflesText)
            .map((job) => ({ ...job, steps: steps(job) })),
    );
}
