import { toLetters } from '../text/alphabet';
import { readCapitals } from '../typed_values';

export const MAX_KEYWORD_LENGTH = 100;

function faultIn(keyword) {
    if (keyword === '') return 'Enter a keyword';
    if (/[^A-Z]/.test(keyword)) return 'Keyword must be letters only';
    if (keyword.length > MAX_KEYWORD_LENGTH) return `Keyword can have at most ${MAX_KEYWORD_LENGTH} letters`;
}

export const vigenere = {
    id: 'vigenere',
    name: 'Vigenère',
    defaultKey: { keyword: 'KEY' },

    readKey(typedKey) {
        const keyword = readCapitals(typedKey.keyword);
        const error = faultIn(keyword);
        return error ? { error, field: 'keyword' } : { key: { keyword } };
    },

    describeKey: ({ keyword }) => `Keyword ${keyword}`,

    run(letters, { keyword }, mode) {
        const steps = toLetters(keyword).map((step) => (mode === 'encrypt' ? step : 26 - step));
        return letters.map((letter, i) => (letter + steps[i % steps.length]) % 26);
    },

    randomKey: (random) => ({ keyword: random.letters(random.integer(6, 10)) }),
};
