import { toLetters } from '../text/alphabet';
import { capitalsOf } from '../text/message';
import { buildAutomaton, describeTree } from './suffix_automaton';
import { alphabetically, topItems } from './top_items';

const SHORTEST_REPEAT = 3;
const FACTORS = Array.from({ length: 19 }, (_, i) => i + 2);

export const factorsOf = (distance) => FACTORS.filter((factor) => distance % factor === 0);

/**
 * How often each distance lies between neighbouring occurrences, over all repeats. 20,000 A's have 200 million
 * such pairs, so they are not visited. The tree is cut into chains along which a child keeps most of its parent's
 * occurrences; an occurrence then meets at most log n chains, and counts for a run of repeats on each at once.
 */
function countDistances({ size, parent, stateAt }, { topDown, occurrences }, isRepeat) {
    const chainTop = new Int32Array(size);
    const repeatsFromTop = new Int32Array(size);
    for (let i = 1; i < size; i++) {
        const state = topDown[i];
        const above = parent[state];
        const continues = above > 0 && 2 * occurrences[state] > occurrences[above];
        chainTop[state] = continues ? chainTop[above] : state;
        repeatsFromTop[state] = (continues ? repeatsFromTop[above] : 0) + isRepeat[state];
    }

    const distanceCounts = new Float64Array(stateAt.length);
    // For each chain, a stack of the earlier occurrences that no later one has hidden at every depth.
    const latest = new Array(size).fill(null);
    for (let end = 0; end < stateAt.length; end++) {
        for (let state = stateAt[end]; state > 0; state = parent[chainTop[state]]) {
            const depth = repeatsFromTop[state];
            if (depth === 0) continue;
            let earlier = latest[chainTop[state]];
            for (let paired = 0; earlier !== null && paired < depth;) {
                const shared = earlier.depth < depth ? earlier.depth : depth;
                distanceCounts[end - earlier.end] += shared - paired;
                paired = shared;
                if (earlier.depth <= depth) earlier = earlier.below;
            }
            latest[chainTop[state]] = { end, depth, below: earlier };
        }
    }
    return distanceCounts;
}

function tallyFactors(distanceCounts) {
    return FACTORS.map((factor) => {
        let count = 0;
        for (let distance = factor; distance < distanceCounts.length; distance += factor)
            count += distanceCounts[distance];
        return { factor, count };
    });
}

/**
 * Sequences of three or more letters that occur twice or more, leaving out those that always go on in the same way
 * to the left or right. `longest(count)` gives rows with positions from 1; `total` and `factorTally()` cover them all.
 * Those two calls are apart from this one, so that a screen can draw a frame between them.
 */
export function findRepeats(text) {
    const capitals = capitalsOf(text);
    const automaton = buildAutomaton(toLetters(capitals));
    const tree = describeTree(automaton);
    const { size, length, firstEnd, followers, stateAt } = automaton;

    const isRepeat = new Uint8Array(size);
    const repeats = [];
    // Latest first, as those tend to be longest, which spares `topItems` most of its work.
    for (let state = size - 1; state > 0; state--) {
        if (followers[state] < 2 || length[state] < SHORTEST_REPEAT) continue;
        isRepeat[state] = 1;
        repeats.push(state);
    }

    const sequenceOf = (state) => capitals.slice(firstEnd[state] + 1 - length[state], firstEnd[state] + 1);
    const longestFirst = (a, b) => length[b] - length[a] || alphabetically(sequenceOf(a), sequenceOf(b));
    function rowOf(repeat) {
        const positions = tree
            .subtreeOf(repeat)
            .filter((state) => stateAt[firstEnd[state]] === state)
            .map((state) => firstEnd[state] + 2 - length[repeat])
            .sort((a, b) => a - b);
        const distances = positions.slice(1).map((position, i) => position - positions[i]);
        return { sequence: sequenceOf(repeat), positions, distances };
    }

    return {
        total: repeats.length,
        longest: (count) => topItems(repeats, longestFirst, count).map(rowOf),
        factorTally: () => tallyFactors(countDistances(automaton, tree, isRepeat)),
    };
}
