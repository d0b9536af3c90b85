import { createScorer, loadScorer } from '../../core';
import { loadWords } from '../../core/english/model';
import { explainFitness, TYPICAL } from '../../core/fitness/explain';
import { createReader, packNumber } from '../../core/fitness/packing';
import { loadOnce, ReferenceDataError } from '../../core/load_once';
import { ALPHABET_KEY, encrypt, ENGLISH, seededRandom } from '../support/samples';

describe('on a tiny table', () => {
    const scorer = createScorer({ TION: -2.5, IONS: -3.5, ONSX: -6.1 });

    test.each([
        ['Ti-ón s', { total: -6, count: 2, perQuadgram: -3, label: 'English-like' }],
        ['TIONQ', { total: -13.5, count: 2, perQuadgram: -6.75, label: 'random-like' }],
        ['TIO', { total: 0, count: 0, perQuadgram: null, label: null }],
    ])('scores %j', (text, expected) => expect(scorer.score(text)).toEqual(expected));

    test.each([
        [-5.3, 'English-like'],
        [-5.301, 'random-like'],
    ])('labels %d a quadgram as %s', (score, label) => {
        expect(createScorer({ WORD: score }).score('word').label).toBe(label);
    });

    test('lists the weakest and the unseen quadgrams', () => {
        const { weakest, unseen, unseenCount } = explainFitness('tions xz', scorer);
        expect(weakest.map(({ quadgram }) => quadgram)).toEqual(['ONSX', 'IONS', 'TION']);
        expect({ unseen, unseenCount }).toEqual({
            unseen: [{ quadgram: 'NSXZ', score: -11, count: 1 }],
            unseenCount: 1,
        });
    });
});

describe('on the bundled table', () => {
    let scorer, words;
    beforeAll(async () => ([scorer, words] = [await loadScorer(), await loadWords()]));

    test('loads once', async () => expect(await loadScorer()).toBe(scorer));

    test('tells English from its ciphertext', () => {
        expect(scorer.score(ENGLISH).label).toBe('English-like');
        expect(scorer.score(encrypt('substitution', ALPHABET_KEY, ENGLISH)).label).toBe('random-like');
    });

    test('has the ends of the scale where English and random letters score', () => {
        expect(Math.abs(scorer.score(ENGLISH).perQuadgram - TYPICAL.english)).toBeLessThan(0.15);
        expect(scorer.score(seededRandom(3).letters(20000)).perQuadgram).toBeCloseTo(TYPICAL.random, 1);
    });

    test.each([
        ['Good worning. I read the nemspapers for tmenty minutes.', ['worning', 'nemspapers', 'tmenty']],
        ['It was one of tie best days of my life.', ['tie']],
        ['IREAD THENE MSPAP ERSEV ERYDA Y', [expect.stringContaining('M')]],
        // The slip leaves only known words: TO GOT HER.
        ['THEYALLWENTDOWNTOTHERIVERTOGOTHERANDSATDOWN', [expect.stringContaining('GO')]],
        ['Six jumbo jets flew by, quick as a fox.', []],
    ])('in %j it marks %j', (text, expected) => {
        const runs = explainFitness(text, scorer, words).stretches(0, 100);
        expect(runs.filter(({ strength }) => strength !== 'good').map((run) => run.text)).toEqual(expected);
    });

    test('a page that cuts a word marks what the whole text does', () => {
        const { stretches } = explainFitness(`${ENGLISH} And the nemspapers`, scorer, words);
        const marked = (runs) => runs.filter(({ strength }) => strength !== 'good').map(({ start }) => start);
        expect(marked(stretches(212, 1000))).toEqual(
            marked(stretches(0, 1000)).filter((start) => start >= 212),
        );
    });

    test('marks the stretch around a wrong letter, and keeps the text whole', () => {
        const text = '“We were all there in the morqing, and they were not.”';
        const runs = explainFitness(text, scorer, words).stretches(0, 100);
        expect(runs.map((run) => run.before + run.text + run.after).join('')).toBe(text);
        expect(runs.filter(({ strength }) => strength === 'veryWeak').map((run) => run.text)).toEqual([
            expect.stringContaining('q'),
        ]);
        expect(runs[0]).toMatchObject({
            strength: 'good',
            text: expect.stringContaining('We were all there'),
        });
    });
});

test('packed numbers read back', () => {
    const numbers = [0, 45, 46, 2115, 2116, 531440];
    expect(numbers.map(createReader(numbers.map(packNumber).join('')).number)).toEqual(numbers);
});

test('a failed load is tried again', async () => {
    const load = loadOnce(
        jest.fn().mockRejectedValueOnce(new Error('unreadable')).mockResolvedValue('table'),
    );
    await expect(load()).rejects.toThrow(ReferenceDataError);
    await expect(load()).resolves.toBe('table');
});
