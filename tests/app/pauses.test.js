import { Platform } from 'react-native';

import { pauseWith, runInSlices } from '../../core/slices';
import { resumeSoon } from '../../state/pauses';

// Like React Native's own, this queue runs until it is empty before a timer can fire.
jest.mock('scheduler', () => ({ unstable_scheduleCallback: (_, task) => Promise.resolve().then(task) }));

const JOB_MS = 1000;

/** Runs jobs that each take `JOB_MS`, and gives the times of the frames in which timers could fire meanwhile. */
async function framesDuringJobs(count) {
    let now = 0;
    const timers = [];
    jest.spyOn(Date, 'now').mockImplementation(() => now);
    jest.spyOn(global, 'setTimeout').mockImplementation((fire) => timers.push(fire));
    function* job() {
        for (let step = 0; step < JOB_MS; step++) yield now++;
    }
    const frames = [0];
    for (let started = 0; started < count; started++) runInSlices(job());
    do {
        await new Promise(setImmediate);
        frames.push(now);
    } while (timers.splice(0).map((fire) => fire()).length > 0);
    expect(now).toBe(count * JOB_MS);
    return frames;
}

beforeAll(() => pauseWith(resumeSoon));
afterEach(() => jest.restoreAllMocks());

if (Platform.OS === 'ios') {
    test.each([1, 2])('timers keep firing beside %i long jobs, but not after every slice', async (count) => {
        const frames = await framesDuringJobs(count);
        expect(Math.max(...frames.slice(1).map((time, i) => time - frames[i]))).toBeLessThanOrEqual(70);
        expect(new Set(frames).size).toBeLessThan((count * JOB_MS) / 30);
    });
} else {
    test('a job waits for no timer, since timers stop in the background', async () =>
        expect(await framesDuringJobs(1)).toEqual([0, JOB_MS]));
}
