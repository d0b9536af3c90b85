import * as fc from 'fast-check';
import { countBy, range, sum } from 'lodash';

import ENGLISH_PERCENT from '../../assets/english/letter_frequencies.json';
import PASSAGES from '../../benchmarks/passages.json';
import { coincidence } from '../../core/analysis/coincidence';
import { letterFrequencies, ngramFrequencies, wordFrequencies } from '../../core/analysis/frequencies';
import { findRepeats } from '../../core/analysis/repeats';
import { ALPHABET_KEY, encrypt, firstLetters, seededRandom } from '../support/samples';

const textsOf = (characters, maxLength) =>
    fc.string({ unit: fc.constantFrom(...characters), minLength: 2, maxLength, size: 'max' });
const capitals = fc.oneof(textsOf('AB', 50), textsOf('AAAB', 50), textsOf('ABCEZ', 120));

const naiveTop = (items) =>
    Object.entries(countBy(items))
        .sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1))
        .slice(0, 30)
        .map(([item, count]) => ({ item, count, percent: (100 * count) / items.length }));

function naiveIndex(letters) {
    const n = letters.length;
    return n < 2
        ? null
        : sum(Object.values(countBy(letters)).map((count) => count * (count - 1))) / (n * (n - 1));
}

function naiveRepeats(text) {
    const places = new Map();
    for (let start = 0; start < text.length; start++) {
        for (let end = start + 3; end <= text.length; end++) {
            places.set(text.slice(start, end), [...(places.get(text.slice(start, end)) ?? []), start + 1]);
        }
    }
    const repeated = [...places].filter(([, positions]) => positions.length > 1);
    return repeated
        .filter(
            ([short, at]) =>
                !repeated.some(
                    ([long, longAt]) => long !== short && longAt.length === at.length && long.includes(short),
                ),
        )
        .sort(([a], [b]) => b.length - a.length || (a < b ? -1 : 1))
        .map(([sequence, positions]) => ({
            sequence,
            positions,
            distances: positions.slice(1).map((at, i) => at - positions[i]),
        }));
}

test('letters and chi-squared agree with a plain count', () => {
    fc.assert(
        fc.property(capitals, (text) => {
            const { rows, chiSquared } = letterFrequencies(`${text.toLowerCase()} 1!`);
            const counts = countBy(text);
            expect(rows.map(({ count }) => count)).toEqual(rows.map(({ letter }) => counts[letter] ?? 0));
            const terms = Object.entries(ENGLISH_PERCENT).map(([letter, percent]) => {
                const expected = (percent * text.length) / 100;
                return ((counts[letter] ?? 0) - expected) ** 2 / expected;
            });
            expect(chiSquared).toBeCloseTo(sum(terms), 6);
        }),
    );
});

test('n-grams agree with a plain count, across spaces', () => {
    fc.assert(
        fc.property(capitals, fc.integer({ min: 2, max: 5 }), (text, size) => {
            const grams = [...text]
                .map((_, i) => text.slice(i, i + size))
                .filter((gram) => gram.length === size);
            expect(ngramFrequencies([...text].join(' '), size).rows).toEqual(naiveTop(grams));
        }),
    );
});

test('words agree with a plain count', () => {
    fc.assert(
        fc.property(textsOf('abAB ,\n', 200), (text) => {
            expect(wordFrequencies(text).rows).toEqual(
                naiveTop(text.toUpperCase().split(/\W+/).filter(Boolean)),
            );
        }),
    );
});

test('words keep inner apostrophes of either kind', () => {
    expect(wordFrequencies("Don’t 'don't' do\u00adn't").rows).toEqual([
        { item: "DON'T", count: 3, percent: 100 },
    ]);
});

test('a word with digits stays whole, and a number is no word', () => {
    const { rows } = wordFrequencies('The 2nd, the 2ND of 1990’s B2B: 42.');
    expect(rows.map(({ item, count }) => `${item} ${count}`)).toEqual([
        '2ND 2',
        'THE 2',
        "1990'S 1",
        'B2B 1',
        'OF 1',
    ]);
});

test('the index of coincidence agrees with its formula in every column', () => {
    fc.assert(
        fc.property(capitals, (text) => {
            const { overall, periods } = coincidence(text);
            expect(overall).toBe(naiveIndex([...text]));
            const columnsOf = (period) =>
                range(period).map((first) => naiveIndex([...text].filter((_, i) => i % period === first)));
            expect(periods.map(({ columns }) => columns)).toEqual(range(1, 21).map(columnsOf));
        }),
    );
});

test('the best period is the key length in 95% of 400-letter Vigenère texts', () => {
    const random = seededRandom(11);
    const hits = PASSAGES.flatMap((passage) =>
        range(2, 11).map((length) => {
            const ciphertext = encrypt(
                'vigenere',
                { keyword: random.letters(length) },
                firstLetters(passage, 400),
            );
            return Number(coincidence(ciphertext).best.period === length);
        }),
    );
    expect(sum(hits) / hits.length).toBeGreaterThanOrEqual(0.95);
});

describe('a period is certain', () => {
    const random = seededRandom(2);
    const bestOf = (key, letters) =>
        PASSAGES.map(
            (passage) => coincidence(encrypt('vigenere', key(), firstLetters(passage, letters))).best,
        );
    const certain = (bests) => bests.filter(({ isCertain }) => isCertain).map(({ period }) => period);

    test.each(['SECRET', 'BANANA'])('and right for the key %s on 400 letters', (keyword) => {
        expect(certain(bestOf(() => ({ keyword }), 400))).toEqual(PASSAGES.map(() => 6));
    });

    test('for most 100-letter texts, and then right', () => {
        const periods = certain(bestOf(() => ({ keyword: random.letters(7) }), 100));
        expect(periods.length).toBeGreaterThan(0.8 * PASSAGES.length);
        expect(new Set(periods)).toEqual(new Set([7]));
    });

    test.each(['A', 'K'])('to be 1 for English under the one shift %s', (keyword) => {
        expect(certain(bestOf(() => ({ keyword }), 100))).toEqual(PASSAGES.map(() => 1));
    });

    test('to be 1 for one unknown alphabet', () => {
        const texts = PASSAGES.map((passage) =>
            encrypt('substitution', ALPHABET_KEY, firstLetters(passage, 200)),
        );
        expect(certain(texts.map((text) => coincidence(text).best))).toEqual(PASSAGES.map(() => 1));
    });

    test('for no random letters, and for no key too long to be listed', () => {
        const noise = range(90).map((i) => coincidence(random.letters([50, 100, 2000][i % 3])).best);
        expect(certain([...noise, ...bestOf(() => ({ keyword: random.letters(37) }), 400)])).toEqual([]);
    });
});

test('repeats and their factor tally agree with trying every sequence', () => {
    fc.assert(
        fc.property(capitals, (text) => {
            const all = naiveRepeats(text);
            const distances = all.flatMap((repeat) => repeat.distances);
            const factorTally = range(2, 21).map((factor) => ({
                factor,
                count: distances.filter((d) => d % factor === 0).length,
            }));
            const found = findRepeats(text);
            expect([found.total, found.longest(30), found.factorTally()]).toEqual([
                all.length,
                all.slice(0, 30),
                factorTally,
            ]);
        }),
    );
});

test('a repeat is left out only when a longer one accounts for it', () => {
    expect(
        findRepeats('THECATXTHECATYTHE')
            .longest(30)
            .map(({ sequence }) => sequence),
    ).toEqual(['THECAT', 'THE']);
    expect(findRepeats('A'.repeat(20000)).total).toBe(19997);
});
