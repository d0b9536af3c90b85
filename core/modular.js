import { readInteger } from './typed_values';

const LIMIT = 10 ** 12;

const reduce = (x, m) => ((x % m) + m) % m;

/** Extended Euclid: gcd(a, m), and the x for which a·x equals it modulo m. */
function euclid(a, m) {
    let [remainder, next, x, nextX] = [reduce(a, m), m, 1n, 0n];
    while (next !== 0n) {
        const quotient = remainder / next;
        [remainder, next, x, nextX] = [next, remainder - quotient * next, nextX, x - quotient * nextX];
    }
    return { gcd: remainder, x: reduce(x, m) };
}

function inverse(a, m) {
    const { gcd, x } = euclid(a, m);
    return gcd === 1n ? { value: x } : { error: `No inverse: gcd(a,m)=${gcd}` };
}

/** Square-and-multiply. A negative power is a power of the inverse. */
function power(a, b, m) {
    if (b < 0n) {
        const inverted = inverse(a, m);
        return inverted.error ? inverted : power(inverted.value, -b, m);
    }
    let value = 1n % m;
    for (let square = reduce(a, m), bits = b; bits > 0n; square = (square * square) % m, bits /= 2n) {
        if (bits % 2n === 1n) value = (value * square) % m;
    }
    return { value };
}

export const OPERATIONS = {
    add: { usesB: true, apply: (a, b, m) => ({ value: reduce(a + b, m) }) },
    subtract: { usesB: true, apply: (a, b, m) => ({ value: reduce(a - b, m) }) },
    multiply: { usesB: true, apply: (a, b, m) => ({ value: reduce(a * b, m) }) },
    power: { usesB: true, apply: power },
    inverse: { usesB: false, apply: (a, _, m) => inverse(a, m) },
    gcd: { usesB: false, apply: (a, _, m) => ({ value: euclid(a, m).gcd }) },
};

function readModulus(typed) {
    const isBelowOne = readInteger(typed, { min: -Infinity, max: 0 }).value !== undefined;
    return isBelowOne
        ? { error: 'Modulus must be at least 1' }
        : readInteger(typed, { name: 'Modulus', min: 1, max: LIMIT });
}

/** Works out a sum as typed. Gives `result` as text, an `error` about the sum, or `fieldErrors` by field. */
export function calculate({ operation, a, b, m }) {
    const { usesB, apply } = OPERATIONS[operation];
    const fields = {
        a: readInteger(a, { name: 'a', min: -LIMIT, max: LIMIT }),
        b: usesB ? readInteger(b, { name: 'b', min: -LIMIT, max: LIMIT }) : { value: 0 },
        m: readModulus(m),
    };
    if (Object.values(fields).some((field) => field.error)) {
        return { fieldErrors: { a: fields.a.error, b: fields.b.error, m: fields.m.error } };
    }
    const { value, error } = apply(BigInt(fields.a.value), BigInt(fields.b.value), BigInt(fields.m.value));
    return error ? { error } : { result: String(value) };
}
