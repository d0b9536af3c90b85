import { readNumberField, wholeNumbers } from './key_fields';

export const SHIFT = { name: 'Shift', min: 0, max: 25 };

export const caesar = {
    id: 'caesar',
    name: 'Caesar',
    defaultKey: { shift: 3 },
    numberField: { field: 'shift', ...SHIFT },
    readKey: (typedKey) => readNumberField(typedKey, 'shift', SHIFT),
    describeKey: ({ shift }) => `Shift ${shift}`,

    run(letters, { shift }, mode) {
        const step = mode === 'encrypt' ? shift : 26 - shift;
        return letters.map((letter) => (letter + step) % 26);
    },

    allKeys: () => wholeNumbers(SHIFT).map((shift) => ({ shift })),
    randomKey: (random) => ({ shift: random.integer(1, SHIFT.max) }),
};
