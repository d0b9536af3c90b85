import { createSwapBoard } from './swap_board';

/** Temperatures are given for a text of this length, in the unit of costs (−10 log10 p). */
export const FEWEST_LETTERS = 50;

// Letters scored between two chances to pause: about a millisecond on Hermes.
const WORK_PER_STEP = 15000;
// The word judge is asked only about swaps that raise the quadgram cost by less than this.
const WORTH_JUDGING = 60;

/** How far uphill a swap may go at temperature 1, for each of 1,024 equally likely draws. */
const ALLOWANCES = Float64Array.from({ length: 1024 }, (_, draw) => -Math.log((draw + 0.5) / 1024));

/** Letters of like frequency are more often each other's true meaning, so their swaps get more tickets. */
function ticketsFor({ swaps, counts }) {
    return swaps.flatMap((swap) => {
        const [a, b] = [counts[swap.a] + 1.5, counts[swap.b] + 1.5];
        return new Array(Math.ceil((8 * Math.min(a, b)) / Math.max(a, b))).fill(swap);
    });
}

/** The three ways to improve a key on one text. Each is a generator, so that it can be paused. */
export function* createClimber({ symbols, table, judge, draw, progress }) {
    const board = yield* createSwapBoard(symbols, table);
    const { key, swaps, setKey, riseOf, makeSwap } = board;
    const tickets = ticketsFor(board);
    const heatScale = (symbols.length / FEWEST_LETTERS) ** 0.6;
    const swapsPerStep = Math.ceil(WORK_PER_STEP / symbols.length);

    function judgeSwap({ a, b }) {
        const step = key[b] - key[a];
        key[a] += step;
        key[b] -= step;
        const cost = judge(key);
        key[a] -= step;
        key[b] += step;
        return cost;
    }

    function wander(count, temperature) {
        for (let i = 0; i < count; i++) {
            const drawn = draw();
            const swap = tickets[(drawn >> 10) % tickets.length];
            if (riseOf(swap) < temperature * ALLOWANCES[drawn & 1023]) makeSwap(swap);
        }
        progress.iterations += count;
    }

    /** Random swaps on quadgram costs: every better one is kept, and fewer worse ones as it cools. */
    function* anneal(count, hot, cold) {
        for (let done = 0; done < count; done += swapsPerStep) {
            wander(swapsPerStep, heatScale * (hot + ((cold - hot) * done) / count));
            yield;
        }
    }

    /** Takes swaps that give better words until none is left. */
    function* polish() {
        let cost = judge(key);
        for (let i = 0, sinceGain = 0; sinceGain < swaps.length; i++, sinceGain++) {
            const swap = swaps[i % swaps.length];
            const isPromising = riseOf(swap) < WORTH_JUDGING;
            const newCost = isPromising ? judgeSwap(swap) : Infinity;
            if (newCost < cost) {
                makeSwap(swap);
                cost = newCost;
                sinceGain = 0;
            }
            if (isPromising || i % 16 === 0) yield;
        }
        return { key: key.slice(0, 26), cost };
    }

    /** Anneals on the word judge, to get past wrong words that no single swap mends. Ends on its best key. */
    function* refine(count, hot, cold) {
        let cost = judge(key);
        let best = { key: key.slice(0, 26), cost };
        for (let i = 0; i < count; i++) {
            const drawn = draw();
            const swap = tickets[(drawn >> 10) % tickets.length];
            const allowance = (hot + ((cold - hot) * i) / count) * ALLOWANCES[drawn & 1023];
            const isPromising = riseOf(swap) < WORTH_JUDGING / 2 + 2 * allowance;
            const newCost = isPromising ? judgeSwap(swap) : Infinity;
            if (newCost - cost < allowance) {
                makeSwap(swap);
                cost = newCost;
                if (cost < best.cost) best = { key: key.slice(0, 26), cost };
            }
            if (isPromising || i % 16 === 0) yield;
        }
        progress.iterations += count;
        setKey(best.key);
    }

    return { setKey, anneal, polish, refine };
}
