// Turns a reading into what a user is shown.
import { hasNoise } from '../english/verdict';
import { joinMessage } from '../text/message';

const OPENING_LETTERS = 50;
const EXCERPT_LETTERS = 16;
// Longer than a pair of coordinates. A ruled line would fill the excerpt.
const LONG_GAP = /[^A-Za-z]{24,}/g;

/** Some letters of a plaintext with what stands between them, in one line. */
function excerptOf({ letters, cases, gaps }, from, count) {
    const [part, before] = [(items) => items.slice(from, from + count), from === 0 ? gaps[0] : ''];
    const between = [before, ...gaps.slice(from + 1, from + count + 1)];
    return joinMessage({ letters: part(letters), cases: part(cases), gaps: between })
        .replace(/\s+/g, ' ')
        .replace(LONG_GAP, ' … ')
        .trim();
}

export const openingOf = ({ message }) => excerptOf(message, 0, OPENING_LETTERS);

/** Where a reading breaks. The judge notices within a word, so the excerpt starts where that word does. */
function flawOf({ noise, message }) {
    const { gaps } = message;
    let start = noise.start;
    while (start > 0 && start > noise.start - EXCERPT_LETTERS / 2 && gaps[start] === '') start--;
    if (start > 0 && gaps[start] === '') start = noise.start;
    return { letter: start + 1, excerpt: excerptOf(message, start, EXCERPT_LETTERS) };
}

export function candidateOf(reading, scorer) {
    const { cipher, proposal, view, message, verdict, doubts } = reading;
    return {
        cipher,
        key: proposal.key,
        clear: view.clear,
        opening: openingOf(reading),
        fitness: reading.fitness ?? scorer.scoreLetters(message.letters),
        verdict,
        flaw: verdict !== 'notEnglish' && hasNoise(reading) ? flawOf(reading) : null,
        ...doubts,
    };
}
