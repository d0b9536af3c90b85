import { costOfAny } from '../../english/costs';
import { searchTableOf } from './search_table';
import { createSwapBoard } from './swap_board';

// Letters scored between two chances to pause: about a millisecond on Hermes.
const WORK_PER_STEP = 15000;
// The words are asked only about swaps that raise the quadgram cost by less than this.
const WORTH_JUDGING = 45;
/** The words hold a letter only loosely if another meaning costs less than this much more. */
export const LOOSE_LAG = 45;
// Temperatures are in the unit of costs, for 50 letters. Word breaks make the landscape steeper.
const WAVE = { swaps: 10000, hot: 23, cold: 15 };
const SPACED_HEAT = 1.45;

/** How far uphill a swap may go at temperature 1, for each of 1,024 equally likely draws. */
const ALLOWANCES = Float64Array.from({ length: 1024 }, (_, draw) => -Math.log((draw + 0.5) / 1024));

/** Letters of like frequency are more often each other's true meaning, so their swaps get more tickets. */
function ticketsFor({ swaps, counts }) {
    const tickets = [];
    for (const swap of swaps) {
        const [a, b] = [counts[swap.a] + 1.5, counts[swap.b] + 1.5];
        for (let left = (8 * Math.min(a, b)) / Math.max(a, b); left > 0; left--) tickets.push(swap);
    }
    return tickets;
}

/** The ways to improve a key under one spacing. Each is a generator, so that it can be paused. */
export function* createClimber(
    { letters, symbols, tables, isSpaced, plain, parse, parseUnder },
    freeLetters,
    draw,
) {
    const board = yield* createSwapBoard(symbols, yield* searchTableOf(tables), freeLetters);
    const { key, counts, swaps, setKey, riseOf, makeSwap } = board;
    const tickets = ticketsFor(board);
    const swapsPerStep = Math.ceil(WORK_PER_STEP / letters.length);
    let lagged = {};
    let work = 0;

    /** Counts a swap as judged by its words, which is some ten times the work of scoring its quadgrams. */
    function isTimeToPause({ terms }) {
        work += 10 * terms.length;
        if (work < WORK_PER_STEP) return false;
        work = 0;
        return true;
    }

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
            if (riseOf(swap) < WORTH_JUDGING && wordRiseOf(swap, 0) < 0) {
                makeSwap(swap);
                // The rise was an estimate, and only a true gain is sure to lead to an end.
                const swapped = parseUnder(key).cost();
                if (swapped < cost) [cost, sinceGain] = [swapped, 0];
                else {
                    makeSwap(swap);
                    parseUnder(key);
                }
            }
            if (isTimeToPause(swap)) yield;
        }
        return { key: key.slice(0, 26), cost };
    }

    /** For each cipher letter, how much dearer the words get if it has any other meaning, up to LOOSE_LAG. */
    function* rivalLags(ofKey) {
        const reading = ofKey.filter((_, letter) => counts[letter] > 0).join();
        if (lagged.reading === reading) return lagged.lags;
        setKey(ofKey);
        const rises = Array.from(ofKey, () => []);
        parseUnder(key);
        for (const swap of swaps) {
            if (riseOf(swap) > WORTH_JUDGING + 2 * LOOSE_LAG) continue;
            const rise = wordRiseOf(swap, LOOSE_LAG);
            if (rise < LOOSE_LAG) for (const letter of [swap.a, swap.b]) rises[letter].push(rise);
            if (isTimeToPause(swap)) yield;
        }
        const lags = rises.map((each) => (each.length > 0 ? costOfAny(each) : LOOSE_LAG));
        lagged = { reading, lags };
        return lags;
    }

    return { anneal, polish, rivalLags };
}
