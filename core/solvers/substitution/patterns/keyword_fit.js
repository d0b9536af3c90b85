// Looks for a keyword behind a key that has been found. It mends wrong letters, and fills in the unused ones.
import { LOOSE_LAG } from '../climber';
import { climbsOf } from '../climbs';
import { lagsOf } from '../doubts';
import { agreesWith, freeLettersOf } from '../givens';
import { phrasesIn, wordsIn } from './spelling';
import { FORMS, keyOf, keywordKey, rowOf, weighKeyword } from './keywords';
import { findFrames } from './sorted_tails';

// Fewer sure meanings fit too many keywords to spell.
const FEWEST_SURE = 9;
// Chance would fit a head of as many letters as there are sure meanings, so it must be shorter by this many.
const SPARE_MEANINGS = 2;
// That of a long phrase or a strange name. Past it lie strings of small words that spell any row.
const DEAREST_KEYWORD = 150;
// A keyword that trails the best by this much is no rival.
const WORST_LAG = 35;
// What a rare word costs in its layout. A key that gives the best words for less leaves nothing to look for.
const WELL_EXPLAINED = 80;

/** The meanings in a key that the hints or the words hold firmly. */
function* sureOf(key, track, context) {
    const lags = yield* lagsOf({ key, track }, context);
    return track.given.map((plain, letter) =>
        context.counts[letter] > 0 && lags[letter] >= LOOSE_LAG ? key[letter] : plain,
    );
}

/** Adds to the `findings` the keyed alphabets that have the best one's sure meanings. Says if that is now explained. */
export function* fitKeyword(findings, context) {
    const { model } = context;
    const best = findings.best();
    if (!best || best.isFitted) return false;
    best.isFitted = true;
    // A pattern may only be near the true one.
    const { key, cost } = best.pattern
        ? yield* (yield* climbsOf(best.track, context)).polish(best.key)
        : best;
    const costToBeat = () => findings.best().total + findings.locksCost - cost;
    const isExplained = () => Boolean(findings.best().pattern) && costToBeat() < WELL_EXPLAINED;
    if (isExplained()) return true;
    const sure = yield* sureOf(key, best.track, context);
    const sureCount = 26 - freeLettersOf(sure).length;
    if (sureCount < FEWEST_SURE) return false;

    function spellWith(speller, frame) {
        const { layout } = frame;
        const limit = () => Math.min(DEAREST_KEYWORD, costToBeat() + WORST_LAG - layout.cost);
        const isWhole = (keyword) => agreesWith(sure, keyOf(rowOf(keyword), layout));
        return speller(frame, model, { limit, isWhole }, (keywords) =>
            findings.addPatterned(
                keywords
                    .map((keyword) => weighKeyword(model, keyword))
                    .filter((weighed) => weighed.cost < limit())
                    .map((weighed) => keywordKey(layout, weighed)),
            ),
        );
    }

    const frames = [];
    for (const { name } of FORMS) {
        // K3 mimics most K1 and K2 keys at many turns, and its frames are dear to find.
        if (name === 'K3' && isExplained()) return true;
        for (const frame of yield* findFrames(sure, name, sureCount - SPARE_MEANINGS)) {
            frames.push(frame);
            yield* spellWith(wordsIn, frame);
        }
    }
    if (!isExplained()) for (const frame of frames) yield* spellWith(phrasesIn, frame);
    return isExplained();
}
