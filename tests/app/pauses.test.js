import { Platform } from 'react-native';

import { pauseWith, runInSlices } from '../../core/slices';
import { resumeSoon } from '../../state/pauses';

// Like React Native's own, this queue runs until it is empty before a timer can fire.
jest.mock('scheduler', () => ({ unstable_scheduleCallback: (_, task) => Promise.resolve().then(task) }));

const JOB_MS = 1000;

/** Runs jobs that each take `JOB_MS`, and gives the times at which a repeating timer fired meanwhile. */
async function ticksDuringJobs(count) {
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => now);
    function* job() {
        for (let step = 0; step < JOB_MS; step++) yield now++;
    }
    const ticks = [];
    let timer;
    (function tick() {
        ticks.push(now);
        timer = setTimeout(tick);
    })();
    await Promise.all(Array.from({ length: count }, () => runInSlices(job())));
    clearTimeout(timer);
    return [...ticks, now];
}

beforeAll(() => pauseWith(resumeSoon));
afterEach(() => jest.restoreAllMocks());

if (Platform.OS === 'ios') {
    test.each([1, 2])('timers keep firing beside %i long jobs, but not after every slice', async (count) => {
        const ticks = await ticksDuringJobs(count);
        expect(Math.max(...ticks.slice(1).map((time, i) => time - ticks[i]))).toBeLessThanOrEqual(60 * count);
        expect(new Set(ticks).size).toBeLessThan((count * JOB_MS) / 30);
    });
} else {
    test('a job waits for no timer, since timers stop in the background', async () =>
        expect(await ticksDuringJobs(1)).toEqual([0, JOB_MS]));
}
