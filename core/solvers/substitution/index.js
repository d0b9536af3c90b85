import { isConvincing } from '../../english/verdict';
import { countLetters, invert, toCapitals } from '../../text/alphabet';
import { END_OF_TURN } from '../turns';
import { placeCrib } from './crib_placings';
import { findDoubts } from './doubts';
import { createFindings } from './findings';
import { freeLettersOf, givenByLocks } from './givens';
import { fitKeyword } from './patterns/keyword_fit';
import { plainPatternsFor } from './patterns/plain_patterns';
import { legsOfWalk } from './patterns/vocabulary_walk';
import { createRestarts, MOST_RESTARTS } from './restarts';
import { ENOUGH_LETTERS, prepareTracks } from './tracks';

// Next to no English costs less than this a letter, nor any keyword in its layout less than this in all.
const LOWEST_MEAN = 5;
const CHEAPEST_KEYWORD = 55;
// A reading with dearer letters than this may be a Substitution that another cipher has half read.
const PLAIN_MEAN = 8;
// The climbs read a text of this many letters, or nothing does.
const TOO_LONG_TO_WALK = 100;
// A shuffled alphabet is seldom sure on fewer letters, so unless it is asked for it gets few restarts.
const HOPELESS = { letters: 20, restarts: 2 };
const SHOWN_RIVALS = { most: 5, lag: 20 };

function* search(ciphertext, { model, scorer, draw, hints, isNamed, propose, leader }) {
    const { letters, newLetters, chanceCost } = ciphertext;
    const canLead = (keyCost) =>
        chanceCost - keyCost - LOWEST_MEAN * (newLetters - hints.crib.length) > leader().margin;

    // Where another cipher reads plain English, only an alphabet near one of the plain patterns could do better.
    const patterned = plainPatternsFor(letters, scorer);
    const isTaken =
        isConvincing(leader()) && leader().mean <= PLAIN_MEAN && !isConvincing(yield* propose([]));
    if (isTaken && patterned.length === 0) return;

    const context = { model, draw, ciphertext, counts: countLetters(letters) };
    const tracksOf = yield* prepareTracks(ciphertext, model);
    const byLocks = givenByLocks(hints.locked);
    const givens =
        hints.crib.length > 0 ? yield* placeCrib(hints.crib, tracksOf(byLocks), context) : [byLocks];
    if (givens.length === 0) return;
    const tracks = givens.flatMap(tracksOf);
    const findings = createFindings(tracks, byLocks, context);

    const offer = (most) =>
        propose(
            findings
                .within(SHOWN_RIVALS.lag)
                .slice(0, most)
                .map((finding) => ({
                    key: { alphabet: toCapitals(invert(finding.key)) },
                    keyCost: finding.keyCost,
                    // Atbash and the shifts are too few to bend a text.
                    traits: { bendsText: !finding.pattern || 'keyword' in finding.pattern.names },
                    findDoubts: () => findDoubts(finding, findings, context),
                })),
        );

    /** Says whether a pattern has left nothing to look for. */
    function* fitAndOffer() {
        const isExplained = yield* fitKeyword(findings, context);
        yield* offer(SHOWN_RIVALS.most);
        return isExplained && isConvincing(leader());
    }

    function* walkVocabulary() {
        for (const leg of legsOfWalk(letters, model)) {
            if (isConvincing(leader()) || !canLead(CHEAPEST_KEYWORD)) return;
            yield* findings.addPatterned(yield* leg);
            yield* fitAndOffer();
            yield END_OF_TURN;
        }
    }

    yield* findings.addPatterned(patterned);
    if (yield* fitAndOffer()) return;
    const climb = createRestarts(tracks, context, findings, () => offer(1));
    const restarts = isNamed || newLetters >= HOPELESS.letters ? MOST_RESTARTS : HOPELESS.restarts;
    for (let restart = 0; restart < restarts; restart++) {
        if (canLead(findings.shuffledCost)) {
            const isSettled = yield* climb(restart);
            if ((yield* fitAndOffer()) || isSettled) return;
            yield END_OF_TURN;
        }
        if (restart === 0 && newLetters < TOO_LONG_TO_WALK) yield* walkVocabulary();
    }
}

function refusal({ letters }, { locked }) {
    const counts = countLetters(letters);
    const freeLetters = freeLettersOf(givenByLocks(locked));
    const isAnyLeft = freeLetters.length > 1 && freeLetters.some((letter) => counts[letter] > 0);
    return isAnyLeft ? null : 'Every letter is locked, so nothing is left to find';
}

export const substitutionSearch = {
    fewestLetters: ENOUGH_LETTERS,
    fewestAnyway: 8,
    bendsText: true,
    search,
    refusal,
};
