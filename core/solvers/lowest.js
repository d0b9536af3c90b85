/** The indexes of the `count` lowest of the first `size` whole costs, less any that trail the best by `worstLag`. */
export function lowest(costs, size, count, worstLag = 150) {
    let limit = Infinity;
    for (let i = 0; i < size; i++) if (costs[i] < limit) limit = costs[i];
    const byLag = new Int32Array(worstLag);
    for (let i = 0; i < size; i++) {
        const lag = costs[i] - limit;
        if (lag < worstLag) byLag[lag]++;
    }
    let taken = 0;
    for (let lag = 0; lag < worstLag && taken + byLag[lag] <= count; limit++) taken += byLag[lag++];
    const chosen = [];
    for (let i = 0; i < size; i++) {
        const cost = costs[i];
        if (cost <= limit && (cost < limit || taken++ < count)) chosen.push(i);
    }
    return chosen;
}
