import * as fc from 'fast-check';

import { generate, readRequest } from '../../core/generator';
import { calculate } from '../../core/modular';
import { createRandom } from '../../core/random';
import { readTitle } from '../../core/saved_title';
import { seededRandom } from '../support/samples';

describe('mod calculator', () => {
    test.each([
        ['multiply', '999999999999', '999999999999', '26', { result: '13' }],
        ['add', '−3', ' 0 ', '26', { result: '23' }],
        ['inverse', '-3', '', '26', { result: '17' }],
        ['inverse', '4', '', '26', { error: 'No inverse: gcd(a,m)=2' }],
        ['power', '3', '-2', '26', { result: '3' }],
        ['power', '4', '-1', '26', { error: 'No inverse: gcd(a,m)=2' }],
        ['power', '0', '0', '26', { result: '1' }],
        ['power', '5', '0', '1', { result: '0' }],
        ['gcd', '0', '', '26', { result: '26' }],
        ['add', '1', '1', '0', { fieldErrors: { m: 'Modulus must be at least 1' } }],
        ['add', '1,000', '1', '5', { fieldErrors: { a: 'a must be a whole number, without separators' } }],
    ])('%s of %j and %j mod %j', (operation, a, b, m, expected) =>
        expect(calculate({ operation, a, b, m })).toEqual(expected),
    );

    test.each(['', '1.5', '1e3', '0x10', '1000000000001'])('refuses %j', (a) => {
        expect(calculate({ operation: 'gcd', a, m: '7' }).fieldErrors.a).toBe(
            'a must be a whole number from −10^12 to 10^12',
        );
    });

    test('agrees with BigInt out to ±10^12', () => {
        const LIMIT = 10n ** 12n;
        const operand = fc.oneof(fc.bigInt(-LIMIT, LIMIT), fc.constantFrom(-LIMIT, LIMIT));
        fc.assert(
            fc.property(operand, operand, fc.bigInt(1n, LIMIT), fc.bigInt(0n, 40n), (a, b, m, exponent) => {
                const result = (operation, second = b) => calculate({ operation, a, b: second, m }).result;
                const reduced = (x) => String(((x % m) + m) % m);
                expect(['add', 'subtract', 'multiply'].map((name) => result(name))).toEqual(
                    [a + b, a - b, a * b].map(reduced),
                );
                expect(result('power', exponent)).toBe(reduced(a ** exponent));
                if (result('gcd') === '1') expect(reduced(a * BigInt(result('inverse')))).toBe(reduced(1n));
                else expect(result('inverse')).toBeUndefined();
            }),
        );
    });
});

describe('random', () => {
    const drawing = (...words) => createRandom((array) => (array[0] = words.shift()));

    test('takes the last word below a whole multiple of the span, and rejects the next', () => {
        const limit = 2 ** 32 - (2 ** 32 % 26);
        expect(drawing(limit - 1).integer(0, 25)).toBe(25);
        expect(drawing(limit, 2 ** 32 - 1, 7).integer(0, 25)).toBe(7);
        expect(drawing(2 * (2e9 + 1), 2e9).integer(-1e9, 1e9)).toBe(1e9);
    });

    test('gives each order for exactly one run of draws', () => {
        const orders = [0, 1, 2].flatMap((first) =>
            [0, 1].map((second) => drawing(first, second).shuffle('ABC').join('')),
        );
        expect(new Set(orders).size).toBe(6);
    });

    test.each([
        [0, ['shift']],
        [25, ['rails', 'diameter', 'shift']],
        [26, ['rails', 'diameter']],
        [51, []],
    ])('offers %i as each key that it fits', (number, parts) => {
        const [{ uses }] = generate({ type: 'number', min: number, max: number, count: 1 }, seededRandom(1));
        expect(uses.map(({ part }) => part)).toEqual(parts);
    });

    test('checks a request field by field', () => {
        expect(readRequest({ type: 'number', min: '5', max: '4', count: '21' }).errors).toEqual({
            min: 'Min must not be above max',
            count: 'Count must be a whole number from 1 to 20',
        });
    });
});

test.each([
    ['  My\ntitle ', { title: 'My title' }],
    [' \u200b', { error: 'Enter a title' }],
    ['😀'.repeat(60), { title: '😀'.repeat(60) }],
    ['x'.repeat(61), { error: 'Title can have at most 60 characters' }],
])('reads the title %j', (typed, expected) => expect(readTitle(typed)).toEqual(expected));
