// Looks for a keyword behind a key that the climbs have found. It mends wrong letters, and fills in the unused ones.
import { lagsOf } from '../doubts';
import { agreesWith, freeLettersOf } from '../givens';
import { createKeywordBeam } from './keyword_beam';
import { keyOf, keywordKey, weighKeyword, writeRow } from './keywords';
import { findFrames } from './sorted_tails';

// A meaning is taken for sure if any other costs this much more.
const SURE_LAG = 45;
// Fewer sure meanings fit too many keywords to spell.
const FEWEST_SURE = 9;
// Chance would fit a head of as many letters as there are sure meanings, so it must be shorter by this many.
const SPARE_MEANINGS = 2;
const LONGEST_HEAD = 18;
// That of a long phrase or a strange name. Past it lie strings of small words that spell any row.
const DEAREST_KEYWORD = 150;
// A keyword that trails the best by this much is no rival.
const WORST_LAG = 35;

/** Adds to the `findings` the keyed alphabets that have the sure meanings of the best one. */
export function* fitKeyword(findings, context) {
    const { model, counts } = context;
    const best = findings.best();
    if (!best || best.isFitted) return;
    best.isFitted = true;
    const lags = yield* lagsOf(best, SURE_LAG, context);
    const sure = best.track.given.map((plain, letter) =>
        counts[letter] > 0 && lags[letter] >= SURE_LAG ? best.key[letter] : plain,
    );
    const sureCount = 26 - freeLettersOf(sure).length;
    if (sureCount < FEWEST_SURE) return;
    const frames = yield* findFrames(sure, Math.min(LONGEST_HEAD, sureCount - SPARE_MEANINGS));
    if (frames.length === 0) return;

    const spell = createKeywordBeam(model);
    const row = new Uint8Array(26);
    for (const frame of frames) {
        const { layout } = frame;
        const limit = () =>
            Math.min(
                DEAREST_KEYWORD,
                findings.best().total + WORST_LAG - best.cost + findings.locksCost - layout.cost,
            );
        yield* spell(frame, limit, function* offer(keyword) {
            writeRow(row, keyword);
            if (!agreesWith(sure, keyOf(row, layout))) return;
            const weighed = weighKeyword(model, keyword);
            if (weighed.cost < limit()) yield* findings.addPatterned([keywordKey(layout, weighed)]);
        });
    }
}
