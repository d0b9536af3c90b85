// How a long job waits between its slices.
import { Platform } from 'react-native';
import { unstable_IdlePriority as IDLE, unstable_scheduleCallback as schedule } from 'scheduler';

// Too short a delay to notice in a timer, and long enough that waiting for a frame costs the job little.
const TIMER_EVERY_MS = 50;

let timerFiredAt = -Infinity;

/**
 * React's own queue resumes a job once no touch or drawing waits, where a timer would sleep until the next frame.
 * But iOS fires timers and frames only while that queue is empty, so there all jobs wait for a timer now and then.
 */
export function resumeSoon(resume) {
    if (Platform.OS !== 'ios' || Math.abs(Date.now() - timerFiredAt) < TIMER_EVERY_MS)
        return schedule(IDLE, resume);
    setTimeout(() => {
        timerFiredAt = Date.now();
        resume();
    });
}
