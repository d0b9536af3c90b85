/**
 * The suffix automaton of the letters, built in linear time. A state is a class of sequences that end at the same
 * places; `length` is its longest, and `parent` is the class of that one's next shorter suffixes. State 0 is the root.
 * `stateAt[i]` is the class of the first i + 1 letters, and `firstEnd` is where a class first ends.
 */
export function buildAutomaton(letters) {
    const capacity = 2 * letters.length + 1;
    const next = new Int32Array(capacity * 26);
    const parent = new Int32Array(capacity);
    const length = new Int32Array(capacity);
    const firstEnd = new Int32Array(capacity);
    // How many different letters follow the class.
    const followers = new Uint8Array(capacity);
    const stateAt = new Int32Array(letters.length);
    parent[0] = -1;
    let size = 1;
    let last = 0;

    for (let end = 0; end < letters.length; end++) {
        const letter = letters[end];
        const added = size++;
        length[added] = end + 1;
        firstEnd[added] = end;
        let state = last;
        for (; state >= 0 && next[state * 26 + letter] === 0; state = parent[state]) {
            next[state * 26 + letter] = added;
            followers[state]++;
        }
        last = stateAt[end] = added;
        if (state < 0) continue;

        const target = next[state * 26 + letter];
        if (length[target] === length[state] + 1) {
            parent[added] = target;
            continue;
        }
        // Only the shorter sequences of the target's class end here too, so they become a class of their own.
        const split = size++;
        next.set(next.subarray(target * 26, target * 26 + 26), split * 26);
        length[split] = length[state] + 1;
        parent[split] = parent[target];
        firstEnd[split] = firstEnd[target];
        followers[split] = followers[target];
        parent[target] = parent[added] = split;
        for (; state >= 0 && next[state * 26 + letter] === target; state = parent[state])
            next[state * 26 + letter] = split;
    }

    // The text's end counts as one more follower.
    for (let state = last; state > 0; state = parent[state]) followers[state]++;
    return { size, parent, length, firstEnd, followers, stateAt };
}

/** The states with every parent before its children, and each state's children and number of occurrences. */
export function describeTree({ size, parent, stateAt }) {
    const firstChild = new Int32Array(size);
    const nextSibling = new Int32Array(size);
    for (let state = 1; state < size; state++) {
        nextSibling[state] = firstChild[parent[state]];
        firstChild[parent[state]] = state;
    }

    function subtreeOf(root) {
        const states = [root];
        for (let i = 0; i < states.length; i++) {
            for (let child = firstChild[states[i]]; child !== 0; child = nextSibling[child])
                states.push(child);
        }
        return states;
    }

    const topDown = subtreeOf(0);
    const occurrences = new Int32Array(size);
    for (let end = 0; end < stateAt.length; end++) occurrences[stateAt[end]] = 1;
    for (let i = size - 1; i > 0; i--) occurrences[parent[topDown[i]]] += occurrences[topDown[i]];
    return { topDown, occurrences, subtreeOf };
}
