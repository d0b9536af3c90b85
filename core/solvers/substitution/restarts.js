import { createClimber } from './climber';

export const MOST_RESTARTS = 20;
const WAVE = { swaps: 10000, hot: 21, cold: 13 };
const REFINEMENT = { swaps: 10000, hot: 11, cold: 8 };
const SPACED_HEAT = 1.3;
const WORTH_REFINING = 80;
const HOPELESS_LAG = 1.5;

const isConvincing = (cost, letterCount) => cost < Math.min(9 * letterCount, 10.5 * letterCount - 200);

export function* searchKeys(readings, startKey, context) {
    const letterCount = readings[0].letters.length;
    const effort = Math.sqrt(50 / letterCount);
    let best = { cost: Infinity, total: Infinity };
    let agreeing = 0;
    const isSettled = () => isConvincing(best.cost, letterCount);
    const isAgreed = () => (isSettled() ? agreeing >= 3 : agreeing >= 5 && best.cost < 8.5 * letterCount);
    const isHopeful = ({ bestTotal }) => (bestTotal ?? 0) < best.total + HOPELESS_LAG * letterCount;

    for (let restart = 0; restart < MOST_RESTARTS && !isAgreed(); restart++) {
        const hopeful = isSettled() ? [best.reading] : readings.filter(isHopeful);
        const reading = hopeful[restart % hopeful.length];
        const climber = (reading.climber ??= yield* createClimber(reading, context));
        const heat = (reading.isSpaced ? SPACED_HEAT * 1.13 : 1) * (letterCount / 50) ** 0.6;
        const waves = (isSettled() ? 2 : 4 + 0.6 * restart) * effort;
        climber.setKey(startKey);
        let found = { cost: Infinity };
        for (let wave = 0; wave < waves && !isConvincing(found.cost, letterCount); wave++) {
            yield* climber.anneal(WAVE.swaps, heat * WAVE.hot, heat * WAVE.cold);
            const polished = yield* climber.polish();
            if (polished.cost < found.cost) found = polished;
        }
        if (found.cost + reading.surcharge < best.total + WORTH_REFINING) {
            climber.setKey(found.key);
            yield* climber.refine(REFINEMENT.swaps * effort, REFINEMENT.hot, REFINEMENT.cold);
            found = yield* climber.polish();
        }
        const total = found.cost + reading.surcharge;
        reading.bestTotal = Math.min(total, reading.bestTotal ?? total);
        if (total === best.total) agreeing++;
        if (total < best.total) {
            best = { ...found, total, reading };
            agreeing = 1;
            yield best;
        }
    }
}
