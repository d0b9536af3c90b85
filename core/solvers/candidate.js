// Turns the best readings into what a user is shown.
import { hasNoise, isClaimed, verdictOn } from '../english/verdict';
import { joinMessage } from '../text/message';
import { SEARCHES } from './searches';

const MOST_CANDIDATES = 5;
const OPENING_LETTERS = 40;
const EXCERPT_LETTERS = 16;

/** Some letters of a plaintext with what stands between them, in one line. */
function excerptOf({ letters, cases, gaps }, from, count) {
    const [part, before] = [(items) => items.slice(from, from + count), from === 0 ? gaps[0] : ''];
    const between = [before, ...gaps.slice(from + 1, from + count + 1)];
    return joinMessage({ letters: part(letters), cases: part(cases), gaps: between })
        .replace(/\s+/g, ' ')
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

/** The best reading and its alternates. A key that is shown under one view is not shown again under a worse one. */
function* shownOf([best, ...others], scorer) {
    const { alternatesByFitness } = SEARCHES[best.cipher];
    const isOneSearch = others.every(({ cipher }) => cipher === best.cipher);
    if (!alternatesByFitness || !isOneSearch) {
        const keys = [best, ...others].map(({ cipher, proposal }) => cipher + JSON.stringify(proposal.key));
        return [best, ...others].filter((_, i) => keys.indexOf(keys[i]) === i);
    }
    const alternates = others.filter(({ view }) => view === best.view);
    yield;
    return [best, ...alternates.sort((a, b) => b.proposal.fitness - a.proposal.fitness)];
}

/** The best readings, each with its own verdict. The text as it stands, `asTyped`, is a rival of them all. */
export function* conclude(ranking, asTyped, scorer) {
    const candidates = [];
    const shown = ranking.readings.length > 0 ? yield* shownOf(ranking.readings, scorer) : [];
    for (const reading of shown.slice(0, MOST_CANDIDATES)) {
        const { cipher, proposal, message, view } = reading;
        const { error = proposal.error, ...doubts } = proposal.findDoubts ? yield* proposal.findDoubts() : {};
        const risk = ranking.riskOf(reading, asTyped);
        const verdict = verdictOn({ ...reading, error, risk, bendsText: SEARCHES[cipher].bendsText });
        candidates.push({
            cipher,
            key: proposal.key,
            clear: view.clear,
            opening: openingOf(reading),
            fitness: scorer.scoreLetters(message.letters),
            verdict,
            flaw: verdict !== 'notEnglish' && hasNoise(reading) ? flawOf(reading) : null,
            ...doubts,
            ...(globalThis.DEBUG && { debug: { ...reading, error, risk } }),
        });
        yield;
    }
    const isBeaten = isClaimed(candidates[0]?.verdict) && shown[0].total < asTyped?.total;
    return { candidates, isAlreadyEnglish: Boolean(asTyped) && !isBeaten && readsAsEnglish(asTyped) };
}

const readsAsEnglish = (reading) => verdictOn({ ...reading, noise: { excess: 0 } }) === 'english';
