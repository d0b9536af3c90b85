// Under one frame at 60 Hz, with room for the step that runs over.
const SLICE_MS = 10;

/**
 * Runs a generator, and hands the thread back to the UI between slices. Every `yield` is a place where it may
 * pause. `shouldStop` is asked after each pause; if it says so, the result is undefined.
 */
export async function runInSlices(steps, shouldStop = () => false) {
    do {
        const pauseAt = Date.now() + SLICE_MS;
        do {
            const { done, value } = steps.next();
            if (done) return value;
        } while (Date.now() < pauseAt);
        await new Promise((resolve) => setTimeout(resolve, 0));
    } while (!shouldStop());
}
