// The quadgram label cannot tell whether a solve worked: a search bends any short text until its quadgrams look
// English. Whether the key is right and whether the text is English are two questions. docs/fitness.md has the
// reasons, and `npm run tune` shows what each limit rests on.

export const LIMITS = {
    // A sure key beats chance by a wide margin, with the cost of naming it.
    sureMargin: 30,
    leastMargin: 10,
    // No clearly different reading comes close, and few of its letters are in doubt.
    risk: 0.1,
    error: 0.05,
    // English costs this for each letter at most, but a short text strays further.
    englishMean: 8.2,
    stray: 8,
    doubtfulExcess: 1,
    // A stretch that costs this much more than random letters is broken, or a code. A long text has longer names.
    noise: 48,
    // Noise past this is more than a name or two: it may be a ciphertext that no key has read.
    clearNoise: 90,
    // After a slip, another key may read the rest. So a broken stretch longer than this leaves the key in doubt.
    brokenShare: 0.2,
    // Taken as English words, another language costs at most this much more than random letters. A wrong key costs more.
    foreignExcess: 20,
    // By its words and its letters together it gains this for each letter. English with many wrong letters gains less.
    foreignGain: 1.1,
    // A search can ease off at these.
    convincingMargin: 80,
    convincingMean: 8.5,
    convincingForeignMargin: 150,
};

export const excessOf = ({ mean, count }) => mean - LIMITS.englishMean - LIMITS.stray / Math.sqrt(count);

export const mayBeEnglish = (reading) => excessOf(reading) <= LIMITS.doubtfulExcess;

export const hasNoise = ({ noise, count, isForeign }) =>
    !isForeign && noise.excess > LIMITS.noise * Math.max(1, (count / 400) ** 0.15);

const isLanguage = ({ wordCost, chance }) => wordCost - chance <= LIMITS.foreignExcess;

export const foreignGainOf = ({ chance, cost, wordCost, count }) =>
    (chance - (cost + wordCost - LIMITS.foreignExcess) / 2) / count;

export const isClaimed = (verdict) => verdict === 'english' || verdict === 'keyFound';

/**
 * The verdict on a reading that beats chance by `margin`, runs the `risk` that another is the true one, and can be
 * expected to have the share `error` wrong. Its `cribMargin` counts the known words too, which can only save it from
 * denial. A key that `bendsText` can make any language look a little like
 * English, so only English words prove it. One that `shufflesText` has near misses that keep pieces of words,
 * which pass for a language unless word breaks show them up.
 */
export function verdictOn(reading) {
    const { margin, risk = 0, error = 0, noise, count, traits = {} } = reading;
    if (margin < LIMITS.leastMargin || !isLanguage(reading))
        return reading.cribMargin >= LIMITS.leastMargin ? 'doubtful' : 'notEnglish';
    const isEnglish = excessOf(reading) <= 0;
    if (traits.bendsText && !isEnglish) return mayBeEnglish(reading) ? 'doubtful' : 'notEnglish';
    if (traits.shufflesText && !isEnglish && !reading.isSpaced) return 'doubtful';
    if (reading.isForeign && foreignGainOf(reading) < LIMITS.foreignGain) return 'doubtful';
    const isBroken = hasNoise(reading) && noise.length > LIMITS.brokenShare * count;
    if (margin < LIMITS.sureMargin || risk > LIMITS.risk || error > LIMITS.error || isBroken)
        return 'doubtful';
    return isEnglish && !hasNoise(reading) && !reading.isSpacedByX ? 'english' : 'keyFound';
}

/** Whether a text reads well `asTyped`, but for a name or two, and no sure key makes a `best` reading that is better. */
export const isAllClear = (asTyped, best) =>
    asTyped.noise.excess <= LIMITS.clearNoise &&
    isClaimed(verdictOn({ ...asTyped, noise: { excess: 0 } })) &&
    !(isClaimed(best?.verdict) && best.total < asTyped.total);

/** Whether a reading is so good that a search can ease off. */
export const isConvincing = (reading) =>
    reading.isForeign
        ? reading.margin >= LIMITS.convincingForeignMargin && isLanguage(reading)
        : reading.margin >= LIMITS.convincingMargin && reading.mean <= LIMITS.convincingMean;

// The word model is surer of itself than it should be, so its odds are softened.
const SOFTENING = 1.5;

/** The chance that a rival is the true reading, when it costs `lag` more. */
export const chanceOfRival = (lag) => 1 / (1 + 10 ** (lag / 10 / SOFTENING));
