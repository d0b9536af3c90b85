/**
 * A fixed-size hash table from a pair of small integers to a 16-bit value. A Map of this many entries
 * would stall Hermes each time it grew. `b` must be below `2 ** secondBits`, and the pair must fit 32 bits.
 */
export function createPairTable(slotBits, secondBits) {
    const mask = 2 ** slotBits - 1;
    const keys = new Int32Array(mask + 2);
    const values = new Uint16Array(mask + 2);

    /** The pair's slot, which is never 0; or 0 if it is absent and `adds` is not set. */
    function slotOf(a, b, adds) {
        // Inverted, so that the pair (0, 0) does not look like a free slot.
        const key = ~((a << secondBits) | b);
        let slot = ((a * 2039 + b * 15013) & mask) + 1;
        for (let found = keys[slot]; found !== key; found = keys[slot]) {
            if (found === 0) {
                if (!adds) return 0;
                keys[slot] = key;
                break;
            }
            slot = (slot & mask) + 1;
        }
        return slot;
    }

    return { slotOf, values };
}
