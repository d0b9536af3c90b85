const SLOTS = 2 ** 20;
const MASK = SLOTS - 1;

/**
 * A fixed-size hash table from a pair of 16-bit ids to a cost. A Map of this many entries would stall Hermes
 * each time it grew.
 */
export function createPairTable() {
    const keys = new Int32Array(SLOTS + 1);
    const costs = new Uint8Array(SLOTS + 1);

    /** The pair's slot, which is never 0; or 0 if it is absent and `adds` is not set. */
    function slotOf(a, b, adds) {
        // Inverted, so that the pair (0, 0) does not look like a free slot.
        const key = ~((a << 16) | b);
        let slot = ((a * 2039 + b * 15013) & MASK) + 1;
        for (let found = keys[slot]; found !== key; found = keys[slot]) {
            if (found === 0) {
                if (!adds) return 0;
                keys[slot] = key;
                break;
            }
            slot = (slot & MASK) + 1;
        }
        return slot;
    }

    return { slotOf, costs };
}
