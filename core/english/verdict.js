// The quadgram label cannot tell whether a solve worked: a search bends any short text until its quadgrams look
// English. Whether the key is right and whether the text is English are two questions. docs/fitness.md has the
// reasons, and `npm run tune` shows what each limit rests on.

// A sure key beats chance by a wide margin, with the cost of naming it.
export const SURE_MARGIN = 30;
export const LEAST_MARGIN = 10;
// No clearly different reading comes close, and few of its letters are in doubt.
export const MOST_RISK = 0.1;
export const MOST_ERROR = 0.05;
// English costs about this for each letter at most. A short text strays further.
export const ENGLISH_MEAN = 8.2;
export const STRAY = 8;
export const DOUBTFUL_EXCESS = 1;
// A stretch that costs this much more than random letters is broken, or a code.
export const MOST_NOISE = 70;
// The letters of any language cost this much less in their order than out of it. Those under a wrong key do not.
export const LANGUAGE_ORDER = 0.5;
export const LANGUAGE_MARGIN = 60;

const excessOf = ({ mean, count }) => mean - ENGLISH_MEAN - STRAY / Math.sqrt(count);

export const hasNoise = ({ noise }) => noise.excess > MOST_NOISE;

export const isClaimed = (verdict) => verdict === 'english' || verdict === 'keyFound';

/**
 * The verdict on a reading with the judge's figures, which beats chance by `margin`, runs the `risk` that another
 * is the true one, and can be expected to have the share `error` wrong. A key that `bendsText` can make any
 * language look a little like English, so only English words prove it.
 */
export function verdictOn(reading) {
    const { margin, order, risk = 0, error = 0, bendsText = false } = reading;
    const excess = excessOf(reading);
    if (margin < LEAST_MARGIN) return 'notEnglish';
    const isUnrivalled = margin >= SURE_MARGIN && risk <= MOST_RISK && error <= MOST_ERROR;
    if (excess <= 0) {
        if (!isUnrivalled) return 'doubtful';
        return hasNoise(reading) ? 'keyFound' : 'english';
    }
    if (bendsText) return excess <= DOUBTFUL_EXCESS ? 'doubtful' : 'notEnglish';
    return isUnrivalled && margin >= LANGUAGE_MARGIN && order >= LANGUAGE_ORDER ? 'keyFound' : 'doubtful';
}

/** Whether a reading is so good that a search can ease off. */
export const isConvincing = ({ margin, mean }) => margin >= 80 && mean <= 8.5;

// The word model is surer of itself than it should be, so its odds are softened.
const SOFTENING = 1.5;

/** The chance that a rival is the true reading, when it costs `lag` more. */
export const chanceOfRival = (lag) => 1 / (1 + 10 ** (lag / 10 / SOFTENING));
