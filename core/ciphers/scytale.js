import { readNumberField } from './key_fields';
import { randomLineCount, transpose } from './transposition';

export const DIAMETER = { name: 'Diameter', min: 2, max: 50 };

export const scytale = {
    id: 'scytale',
    name: 'Scytale',
    defaultKey: { diameter: 4 },
    movesLetters: true,
    numberField: { field: 'diameter', ...DIAMETER },
    readKey: (typedKey) => readNumberField(typedKey, 'diameter', DIAMETER),
    run: (letters, { diameter }, mode) => transpose(letters, mode, diameter, (i) => i % diameter),
    randomKey: (random, letterCount) => ({ diameter: randomLineCount(random, DIAMETER, letterCount) }),
};
