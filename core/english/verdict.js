// The quadgram label cannot tell whether a solve worked: a search bends any short text until its quadgrams look
// English. A claim needs three things. docs/fitness.md has the reasons and the calibration.

// 1. The reading, with the cost of naming its key, beats chance by a wide margin.
const SURE_MARGIN = 30;
const LEAST_MARGIN = 10;
// 2. It costs about what English costs, since French beats chance too. A short text strays further.
const ENGLISH_MEAN = 8.2;
const STRAY = 8;
const DOUBTFUL_EXCESS = 1;
// 3. No clearly different reading comes close, and few of its letters are in doubt.
const MOST_RISK = 0.1;
const MOST_ERROR = 0.05;

const excessOf = ({ mean, letters }) => mean - ENGLISH_MEAN - STRAY / Math.sqrt(letters);

/**
 * 'english', 'doubtful' or 'notEnglish', for a reading that costs `mean` for each of its `letters`, beats chance by
 * `margin`, runs the `risk` that another is the true one, and can be expected to have the share `error` wrong.
 */
export function verdictOn(reading) {
    const { margin, risk = 0, error = 0 } = reading;
    const excess = excessOf(reading);
    if (margin < LEAST_MARGIN || excess > DOUBTFUL_EXCESS) return 'notEnglish';
    return margin >= SURE_MARGIN && excess <= 0 && risk <= MOST_RISK && error <= MOST_ERROR
        ? 'english'
        : 'doubtful';
}

/** Whether a reading is so good that a search can ease off. */
export const isConvincing = ({ margin, mean }) => margin >= 80 && mean <= 8.5;

// The word model is surer of itself than it should be, so its odds are softened.
const SOFTENING = 1.5;

/** The chance that a rival is the true reading, when it costs `lag` more. */
export const chanceOfRival = (lag) => 1 / (1 + 10 ** (lag / 10 / SOFTENING));
