import { readNumberField, wholeNumbers } from './key_fields';
import { asTransposition, randomLineCount } from './transposition';

export const DIAMETER = { name: 'Diameter', min: 2, max: 50 };

export const scytale = asTransposition({
    id: 'scytale',
    name: 'Scytale',
    defaultKey: { diameter: 4 },
    numberField: { field: 'diameter', ...DIAMETER },
    readKey: (typedKey) => readNumberField(typedKey, 'diameter', DIAMETER),
    describeKey: ({ diameter }) => `Diameter ${diameter}`,
    layoutOf: ({ diameter }) => ({ lineCount: diameter, period: diameter, lineOf: (i) => i % diameter }),
    allKeys: () => wholeNumbers(DIAMETER).map((diameter) => ({ diameter })),
    randomKey: (random, letterCount) => ({ diameter: randomLineCount(random, DIAMETER, letterCount) }),
});
