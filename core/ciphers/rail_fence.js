import { readNumberField, wholeNumbers } from './key_fields';
import { asTransposition, randomLineCount } from './transposition';

export const RAILS = { name: 'Rails', min: 2, max: 50 };

export const offsetLimits = (rails) => ({ name: 'Offset', min: 0, max: 2 * rails - 3 });

/** A key as typed, with its offset pulled into the range of its rails. */
export function withOffsetInRange(typedKey) {
    const { key } = readNumberField(typedKey, 'rails', RAILS);
    const max = key ? offsetLimits(key.rails).max : Infinity;
    return Number(typedKey.offset) > max ? { ...typedKey, offset: max } : typedKey;
}

export const railFence = asTransposition({
    id: 'railFence',
    name: 'Rail Fence',
    defaultKey: { rails: 3, offset: 0 },
    numberField: { field: 'rails', ...RAILS },

    readKey(typedKey) {
        const rails = readNumberField(typedKey, 'rails', RAILS);
        if (rails.error) return rails;
        const offset = readNumberField(typedKey, 'offset', offsetLimits(rails.key.rails));
        return offset.error ? offset : { key: { ...rails.key, ...offset.key } };
    },

    describeKey: ({ rails, offset }) => `${rails} rails, offset ${offset}`,

    layoutOf({ rails, offset }, count) {
        const period = 2 * rails - 2;
        // With a rail for every item nothing moves, whatever the offset.
        const skipped = rails >= count ? 0 : offset;
        function lineOf(i) {
            const step = (i + skipped) % period;
            return step < rails ? step : period - step;
        }
        return { lineCount: rails, period, lineOf, skipped };
    },

    allKeys: () =>
        wholeNumbers(RAILS).flatMap((rails) =>
            wholeNumbers(offsetLimits(rails)).map((offset) => ({ rails, offset })),
        ),

    randomKey(random, letterCount) {
        const rails = randomLineCount(random, RAILS, letterCount);
        return { rails, offset: random.integer(0, offsetLimits(rails).max) };
    },
});
