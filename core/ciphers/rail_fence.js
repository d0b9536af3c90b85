import { readNumberField } from './key_fields';
import { randomLineCount, transpose } from './transposition';

export const RAILS = { name: 'Rails', min: 2, max: 50 };

export const offsetLimits = (rails) => ({ name: 'Offset', min: 0, max: 2 * rails - 3 });

export const railFence = {
    id: 'railFence',
    name: 'Rail Fence',
    defaultKey: { rails: 3, offset: 0 },
    movesLetters: true,
    numberField: { field: 'rails', ...RAILS },

    readKey(typedKey) {
        const rails = readNumberField(typedKey, 'rails', RAILS);
        if (rails.error) return rails;
        const offset = readNumberField(typedKey, 'offset', offsetLimits(rails.key.rails));
        return offset.error ? offset : { key: { ...rails.key, ...offset.key } };
    },

    /** New rails pull the offset into their range. */
    afterEdit(typedKey, changes) {
        const { key } = readNumberField(changes, 'rails', RAILS);
        const max = key ? offsetLimits(key.rails).max : Infinity;
        return Number(typedKey.offset) > max ? { ...typedKey, offset: max } : typedKey;
    },

    run(letters, { rails, offset }, mode) {
        if (rails >= letters.length) return letters;
        const cycle = 2 * rails - 2;
        return transpose(letters, mode, rails, (i) => {
            const step = (i + offset) % cycle;
            return step < rails ? step : cycle - step;
        });
    },

    randomKey(random, letterCount) {
        const rails = randomLineCount(random, RAILS, letterCount);
        return { rails, offset: random.integer(0, offsetLimits(rails).max) };
    },
};
