import { readdirSync, readFileSync } from 'node:fs';
import { sum } from 'lodash';

import LETTER_FREQUENCIES from '../../assets/english/letter_frequencies.json';
import QUADGRAMS_BY_SCORE from '../../assets/english/quadgrams.json';
import { createScorer, loadScorer } from '../../core';

const files = readdirSync('assets/english', { recursive: true })
    .filter((name) => name.endsWith('.json'))
    .map((name) => readFileSync(`assets/english/${name}`, 'utf8'));

test('all reference data stays under 4 MB', () =>
    expect(sum(files.map((file) => Buffer.byteLength(file)))).toBeLessThan(4e6));

const entries = Object.entries(QUADGRAMS_BY_SCORE).flatMap(([score, quadgrams]) =>
    quadgrams.split(' ').map((quadgram) => [quadgram, Number(score)]),
);

test('the data has few keys, since Hermes registers each at every launch', () => {
    const countKeys = (value) =>
        typeof value === 'object' ? sum(Object.values(value).map((part) => 1 + countKeys(part))) : 0;
    expect(sum(files.map((file) => countKeys(JSON.parse(file))))).toBeLessThan(1000);
});

test('the loaded scorer holds every quadgram of the table', async () => {
    const expected = createScorer(Object.fromEntries(entries)).lookup;
    expect((await loadScorer()).lookup.findIndex((score, index) => score !== expected[index])).toBe(-1);
});

test('the quadgrams are log10 probabilities that add up to one', () => {
    expect(entries.filter(([quadgram, score]) => !/^[A-Z]{4}$/.test(quadgram) || score <= -11)).toEqual([]);
    expect(sum(entries.map(([, score]) => 10 ** score))).toBeCloseTo(1, 2);
});

test('the letter frequencies are percentages, commonest first', () => {
    const percents = Object.values(LETTER_FREQUENCIES);
    expect(percents).toHaveLength(26);
    expect(sum(percents)).toBeCloseTo(100, 0);
    expect(percents).toEqual([...percents].sort((a, b) => b - a));
});
