// Under one frame at 60 Hz, with room for the step that runs over.
const SLICE_MS = 10;
// A slice or a pause that took longer than this was spent in the background, and is not working time.
const LONGEST_TURN_MS = 100;

let resumeLater = (resume) => setTimeout(resume, 0);

/** Sets how long jobs wait between slices. On a phone a timer waits for the next frame, so the app has a better way. */
export const pauseWith = (schedule) => (resumeLater = schedule);

/**
 * Runs a generator, and hands the thread back to the UI between slices. Every `yield` is a place where it may
 * pause. `shouldStop(workedMs)` is asked after each pause; if it says so, the result is undefined.
 */
export async function runInSlices(steps, shouldStop = () => false) {
    let workedMs = 0;
    do {
        const started = Date.now();
        do {
            const { done, value } = steps.next();
            if (done) return value;
        } while (Date.now() < started + SLICE_MS);
        await new Promise((resolve) => resumeLater(resolve));
        workedMs += Math.min(Date.now() - started, LONGEST_TURN_MS);
    } while (!shouldStop(workedMs));
}

/** Runs a generator to its end without a pause, for a job that is known to be short. */
export function runAtOnce(steps) {
    let step;
    do step = steps.next();
    while (!step.done);
    return step.value;
}
