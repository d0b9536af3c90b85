import { tally, topItems } from '../analysis/top_items';
import { findSuspectWords } from '../english/suspect_words';
import { toCapitals } from '../text/alphabet';
import { joinMessage, splitMessage } from '../text/message';
import { quadgramAt } from './quadgram_index';
import { FLOOR, SCALE } from './scorer';

/** What each kind of text scores per quadgram on the bundled table: the two ends of the scale. */
export const TYPICAL = { random: -9.6, english: -4.2 };

/** Below this many letters, one odd word can turn the label. */
export const RELIABLE_LETTERS = 30;

// A letter is judged by the mean of the quadgrams that hold it. A wrong letter spoils all four.
const VERY_WEAK_BELOW = -7;

// Words are read from this far outside a range, so that those at its ends are whole.
const CONTEXT_LETTERS = 40;

const LISTED_QUADGRAMS = 8;

function listQuadgrams(message, indexes, lookup) {
    const counts = tally(indexes);
    const seen = [];
    const unseen = [];
    counts.forEach((_, index) => (lookup[index] > FLOOR * SCALE ? seen : unseen).push(index));
    const describe = (index) => {
        const start = indexes.indexOf(index);
        const quadgram = toCapitals(message.letters.subarray(start, start + 4));
        return { quadgram, score: lookup[index] / SCALE, count: counts.get(index) };
    };
    // The order of indexes is that of the alphabet.
    return {
        weakest: topItems(seen, (a, b) => lookup[a] - lookup[b] || a - b, LISTED_QUADGRAMS).map(describe),
        unseen: topItems(unseen, (a, b) => counts.get(b) - counts.get(a) || a - b, LISTED_QUADGRAMS).map(
            describe,
        ),
        unseenCount: unseen.length,
    };
}

/**
 * A text's score with its reasons. `stretches(from, to)` cuts that range of letters into runs of one strength
 * ('good', 'weak' or 'veryWeak'), with the text between letters kept. It needs the model of `words`.
 */
export function explainFitness(text, scorer, words) {
    const message = splitMessage(text);
    const { letters, cases, gaps } = message;
    const fitness = scorer.scoreLetters(letters);
    const indexes = new Int32Array(fitness.count).map((_, start) => quadgramAt(letters, start));

    function isVeryWeak(place) {
        const holding = indexes.subarray(Math.max(0, place - 3), place + 1);
        const mean = holding.reduce((sum, index) => sum + scorer.lookup[index], 0) / holding.length / SCALE;
        return mean < VERY_WEAK_BELOW;
    }

    /** For each letter up to `to`, whether it is in a suspect word. Those long before `from` are not read. */
    function suspectLetters(from, to) {
        const [first, last] = [Math.max(0, from - CONTEXT_LETTERS), to + CONTEXT_LETTERS];
        const part = { letters: letters.subarray(first, last), gaps: gaps.slice(first, last + 1) };
        const isSuspect = new Uint8Array(to);
        for (const { start, end } of findSuspectWords(words, part, scorer.lookup))
            isSuspect.fill(1, first + start, first + end);
        return isSuspect;
    }

    function stretches(from, to) {
        const end = Math.min(to, letters.length);
        const isSuspect = suspectLetters(from, end);
        const runs = [];
        for (let place = from; place < end; place++) {
            let strength = 'good';
            if (isSuspect[place]) strength = isVeryWeak(place) ? 'veryWeak' : 'weak';
            if (runs[runs.length - 1]?.strength !== strength) runs.push({ strength, start: place });
        }
        return runs.map(({ strength, start }, i) => {
            const stop = runs[i + 1]?.start ?? end;
            const inner = ['', ...gaps.slice(start + 1, stop), ''];
            const run = {
                letters: letters.subarray(start, stop),
                cases: cases.subarray(start, stop),
                gaps: inner,
            };
            return {
                strength,
                start,
                before: start === 0 ? gaps[0] : '',
                text: joinMessage(run),
                after: gaps[stop],
            };
        });
    }

    return {
        ...fitness,
        letterCount: letters.length,
        ...listQuadgrams(message, indexes, scorer.lookup),
        stretches,
    };
}
