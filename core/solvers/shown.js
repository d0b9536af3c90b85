// Which readings a run ends with, and the verdict on each.
import { verdictOn } from '../english/verdict';

const MOST_SHOWN = 5;
// Odds of about 1 in 20.
const CLOSE_LAG = 20;

/** The best reading and its alternates. One key is shown under a second view only if that is close. */
function chooseAmong(readings, scorer) {
    const [best, ...others] = readings;
    if (best?.traits.alternatesByFitness && others.every(({ cipher }) => cipher === best.cipher)) {
        const alternates = others.filter(({ view }) => view === best.view);
        const fitnessOf = (reading) =>
            (reading.fitness ??= scorer.scoreLetters(reading.message.letters)).total;
        return [best, ...alternates.sort((a, b) => fitnessOf(b) - fitnessOf(a))];
    }
    const keys = readings.map(({ cipher, proposal }) => cipher + JSON.stringify(proposal.key));
    return readings.filter(({ total }, i) => keys.indexOf(keys[i]) === i || total < best.total + CLOSE_LAG);
}

/** The readings to show, each with its search's `doubts`, and its `verdict` against the others and the text `asTyped`. */
export function* shownOf({ readings, riskOf }, asTyped, scorer) {
    const shown = [];
    for (const reading of chooseAmong(readings, scorer).slice(0, MOST_SHOWN)) {
        const { proposal } = reading;
        const { error = proposal.error, ...doubts } = proposal.findDoubts ? yield* proposal.findDoubts() : {};
        const assessed = { ...reading, error, risk: riskOf(reading, asTyped) };
        shown.push({ ...assessed, doubts, verdict: verdictOn(assessed) });
        yield;
    }
    return shown;
}
