import { CIPHERS } from './ciphers';
import { MAX_KEYWORD_LENGTH } from './ciphers/vigenere';
import { readInteger } from './typed_values';

const NUMBER_LIMIT = 10 ** 9;

export const GENERATOR_FIELDS = {
    length: { name: 'Length', min: 1, max: MAX_KEYWORD_LENGTH },
    min: { name: 'Min', min: -NUMBER_LIMIT, max: NUMBER_LIMIT },
    max: { name: 'Max', min: -NUMBER_LIMIT, max: NUMBER_LIMIT },
    count: { name: 'Count', min: 1, max: 20 },
};

const keyFor = (cipher, changes, part = 'key') => ({ cipher, changes, part });

const keysForNumber = (number) =>
    Object.values(CIPHERS)
        .filter(({ numberField }) => number >= numberField?.min && number <= numberField?.max)
        .map(({ id, numberField: { field } }) => keyFor(id, { [field]: number }, field));

/** Each type names the fields that it needs, and draws one `{ text, uses }`: the value, and the keys it can be. */
export const GENERATOR_TYPES = {
    letters: {
        fields: ['length', 'count'],
        draw(random, { length }) {
            const keyword = random.letters(length);
            return { text: keyword, uses: [keyFor('vigenere', { keyword })] };
        },
    },
    permutation: {
        fields: ['count'],
        draw(random) {
            const key = CIPHERS.substitution.randomKey(random);
            return { text: key.alphabet, uses: [keyFor('substitution', key)] };
        },
    },
    number: {
        fields: ['min', 'max', 'count'],
        draw(random, { min, max }) {
            const number = random.integer(min, max);
            return { text: String(number), uses: keysForNumber(number) };
        },
    },
    enigma: {
        fields: ['count'],
        draw(random) {
            const key = CIPHERS.enigma.randomKey(random);
            const lines = [
                `Rotors ${key.rotors.join(' ')}, reflector ${key.reflector}`,
                `Rings ${key.rings}, start ${key.positions}`,
                `Plugs ${key.plugs.join(' ')}`,
            ];
            return { text: lines.join('\n'), uses: [keyFor('enigma', key)] };
        },
    },
};

/** Checks a request as typed. Gives `values` and, by field, `errors`. */
export function readRequest(request) {
    const values = {};
    const errors = {};
    for (const field of GENERATOR_TYPES[request.type].fields) {
        const { value, error } = readInteger(request[field], GENERATOR_FIELDS[field]);
        if (error) errors[field] = error;
        else values[field] = value;
    }
    if (values.min > values.max) errors.min = 'Min must not be above max';
    return { values, errors };
}

/** The results for a request as typed; none if it has errors. */
export function generate(request, random) {
    const { values, errors } = readRequest(request);
    if (Object.keys(errors).length > 0) return [];
    return Array.from({ length: values.count }, () => GENERATOR_TYPES[request.type].draw(random, values));
}
