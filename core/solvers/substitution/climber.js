import { searchTableOf } from './search_table';
import { createSwapBoard } from './swap_board';

// Letters scored between two chances to pause: about a millisecond on Hermes.
const WORK_PER_STEP = 15000;
// The words are asked only about swaps that raise the quadgram cost by less than this.
const WORTH_JUDGING = 45;
// Temperatures are in the unit of costs, for 50 letters. Word breaks make the landscape steeper.
const WAVE = { swaps: 10000, hot: 23, cold: 15 };
const SPACED_HEAT = 1.45;

/** How far uphill a swap may go at temperature 1, for each of 1,024 equally likely draws. */
const ALLOWANCES = Float64Array.from({ length: 1024 }, (_, draw) => -Math.log((draw + 0.5) / 1024));

/** Letters of like frequency are more often each other's true meaning, so their swaps get more tickets. */
function ticketsFor({ swaps, counts }) {
    return swaps.flatMap((swap) => {
        const [a, b] = [counts[swap.a] + 1.5, counts[swap.b] + 1.5];
        return new Array(Math.ceil((8 * Math.min(a, b)) / Math.max(a, b))).fill(swap);
    });
}

/** The ways to improve a key under one spacing. Each is a generator, so that it can be paused. */
export function* createClimber(
    { letters, symbols, tables, isSpaced, plain, parse, parseUnder },
    freeLetters,
    draw,
) {
    const board = yield* createSwapBoard(symbols, yield* searchTableOf(tables), freeLetters);
    const { key, swaps, setKey, riseOf, makeSwap } = board;
    const tickets = ticketsFor(board);
    const swapsPerStep = Math.ceil(WORK_PER_STEP / letters.length);

    /** About how much the swap would raise the word cost of the key last parsed. */
    function wordRiseOf(swap, limit) {
        const { a, b } = swap;
        swap.places ??= [...letters.keys()].filter((i) => letters[i] === a || letters[i] === b);
        const { places } = swap;
        const sum = key[a] + key[b];
        for (let i = 0; i < places.length; i++) plain[places[i]] = sum - plain[places[i]];
        const rise = parse.riseOf(plain, places, limit);
        for (let i = 0; i < places.length; i++) plain[places[i]] = sum - plain[places[i]];
        return rise;
    }

    function wander(count, temperature) {
        for (let i = 0; i < count; i++) {
            const drawn = draw();
            const swap = tickets[(drawn >> 10) % tickets.length];
            if (riseOf(swap) < temperature * ALLOWANCES[drawn & 1023]) makeSwap(swap);
        }
    }

    /** Random swaps on quadgram costs: every better one is kept, and fewer worse ones as it cools. */
    function* anneal(startKey) {
        const heat = (isSpaced ? SPACED_HEAT : 1) * (letters.length / 50) ** 0.6;
        setKey(startKey);
        for (let done = 0; done < WAVE.swaps && swaps.length > 0; done += swapsPerStep) {
            wander(swapsPerStep, heat * (WAVE.hot + ((WAVE.cold - WAVE.hot) * done) / WAVE.swaps));
            yield;
        }
        return key.slice(0, 26);
    }

    /** Takes swaps that give better words until none is left. */
    function* polish(startKey) {
        setKey(startKey);
        let cost = parseUnder(key).cost();
        for (let i = 0, sinceGain = 0; sinceGain < swaps.length; i++, sinceGain++) {
            const swap = swaps[i % swaps.length];
            const isPromising = riseOf(swap) < WORTH_JUDGING;
            if (isPromising && wordRiseOf(swap, 0) < 0) {
                makeSwap(swap);
                // The rise was an estimate, and only a true gain is sure to lead to an end.
                const swapped = parseUnder(key).cost();
                if (swapped < cost) [cost, sinceGain] = [swapped, 0];
                else {
                    makeSwap(swap);
                    parseUnder(key);
                }
            }
            if (isPromising || i % 16 === 0) yield;
        }
        return { key: key.slice(0, 26), cost };
    }

    /** For each cipher letter, how much dearer the words get under its best other meaning, up to `limit`. */
    function* rivalLags(ofKey, limit) {
        setKey(ofKey);
        const lags = new Array(26).fill(limit);
        parseUnder(key);
        for (const swap of swaps) {
            if (riseOf(swap) > WORTH_JUDGING + 2 * limit) continue;
            const lag = wordRiseOf(swap, limit);
            for (const letter of [swap.a, swap.b]) lags[letter] = Math.min(lags[letter], lag);
            yield;
        }
        return lags;
    }

    return { anneal, polish, rivalLags };
}
