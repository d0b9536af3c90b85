import { readdirSync, readFileSync } from 'node:fs';
import { sum } from 'lodash';

import LETTER_FREQUENCIES from '../../assets/english/letter_frequencies.json';
import { QUADGRAM_PARTS } from '../../assets/english/quadgrams';

const HERMES_KEY_LIMIT = 196607;

const files = readdirSync('assets/english', { recursive: true })
    .filter((name) => name.endsWith('.json'))
    .map((name) => readFileSync(`assets/english/${name}`, 'utf8'));

test('all reference data stays under 4 MB', () =>
    expect(sum(files.map((file) => Buffer.byteLength(file)))).toBeLessThan(4e6));

test('no object has more keys than Hermes can hold', () => {
    const mostKeys = (value) =>
        typeof value === 'object'
            ? Math.max(Object.keys(value).length, ...Object.values(value).map(mostKeys))
            : 0;
    expect(Math.max(...files.map((file) => mostKeys(JSON.parse(file))))).toBeLessThanOrEqual(
        HERMES_KEY_LIMIT,
    );
});

test('the quadgrams are log10 probabilities that add up to one', () => {
    const entries = QUADGRAM_PARTS.flatMap((readPart) => Object.entries(readPart()));
    expect(entries.filter(([quadgram, score]) => !/^[A-Z]{4}$/.test(quadgram) || score <= -11)).toEqual([]);
    expect(sum(entries.map(([, score]) => 10 ** score))).toBeCloseTo(1, 2);
});

test('the letter frequencies are percentages, commonest first', () => {
    const percents = Object.values(LETTER_FREQUENCIES);
    expect(percents).toHaveLength(26);
    expect(sum(percents)).toBeCloseTo(100, 0);
    expect(percents).toEqual([...percents].sort((a, b) => b - a));
});
