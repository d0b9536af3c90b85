import { readNumberField } from './key_fields';

export const SHIFT = { name: 'Shift', min: 0, max: 25 };

export const caesar = {
    id: 'caesar',
    name: 'Caesar',
    defaultKey: { shift: 3 },
    numberField: { field: 'shift', ...SHIFT },
    readKey: (typedKey) => readNumberField(typedKey, 'shift', SHIFT),

    run(letters, { shift }, mode) {
        const step = mode === 'encrypt' ? shift : 26 - shift;
        return letters.map((letter) => (letter + step) % 26);
    },

    randomKey: (random) => ({ shift: random.integer(1, SHIFT.max) }),
};
