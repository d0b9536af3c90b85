import * as fc from 'fast-check';
import { mean } from 'lodash';

import { createScorer, loadScorer } from '../../core';
import { ALPHABET } from '../../core/text/alphabet';
import { capitalsOf } from '../../core/text/message';
import { ALPHABET_KEY, encrypt, ENGLISH, firstLetters, seededRandom, shareRight } from '../support/samples';
import { openings, solved, wrongShares } from '../support/solving';

const hide = (plain, settings) => encrypt('substitution', ALPHABET_KEY, plain, settings);
const solve = (text, options) => solved('substitution', text, options);
const meaningOf = (letter, { alphabet } = ALPHABET_KEY) => ALPHABET[alphabet.indexOf(letter)];
const SHORT = firstLetters(ENGLISH.slice(ENGLISH.indexOf('We were sitting')), 100);

test.each([
    ['words', SHORT, hide(SHORT)],
    ['blocks of five', SHORT, hide(SHORT, { groupFive: true })],
    ['no breaks', SHORT, capitalsOf(hide(SHORT))],
    ['false breaks', SHORT, capitalsOf(hide(SHORT)).replace(/(.{2})(.{6})(.)(.{4})/g, '$1 $2 $3 $4 ')],
    ['pasted text', SHORT, `\ufeff${hide(SHORT).replace(/ /g, '\u00a0').replace(/,/g, ',\r\n')}`],
    ...Object.entries({
        'a long text': ENGLISH.repeat(35),
        'two pangrams':
            'The quick brown fox jumps over the lazy dog. Pack my box with five dozen liquor jugs.',
        'a phrase typed 14 times': 'To be or not to be, that is the question. '.repeat(14),
    }).map(([name, plain]) => [name, plain, hide(plain)]),
])('solves %s, and says so', async (_, plain, ciphertext) => {
    const run = await solve(ciphertext);
    expect(shareRight(run.output, plain)).toBeGreaterThanOrEqual(0.97);
    expect(run).toMatchObject({ verdict: 'english', fitness: (await loadScorer()).score(run.output) });
});

test.each([
    ['words', {}, 0.01],
    ['blocks', { groupFive: true, nonLetters: 'remove' }, 0.05],
])('gets few letters wrong at 50 letters in %s', async (_, settings, most) => {
    const puzzles = openings(60, 50).map((plain) => [plain, hide(plain, settings)]);
    expect(mean(await wrongShares('substitution', puzzles))).toBeLessThanOrEqual(most);
});

test('gets a letter that only the end of a long text uses', async () => {
    const plain = `${ENGLISH.repeat(30)} It was just a puzzle.`;
    expect((await solve(hide(plain))).output).toBe(plain);
});

test('doubts the letters that could stand for another, and no letter that the text lacks', async () => {
    const plain = `${SHORT.slice(0, SHORT.indexOf(', bad from'))}, said Mr Zerry`;
    const { doubtfulLetters } = await solve(hide(plain));
    const doubted = [...doubtfulLetters].map((letter) => meaningOf(letter));
    expect(doubted).toContain('Z');
    expect(
        doubted.filter((letter) => 'ETAOIN'.includes(letter) || !capitalsOf(plain).includes(letter)),
    ).toEqual([]);
});

test('never breaks a lock, right or wrong', async () => {
    const text = hide(ENGLISH.slice(0, 90));
    await fc.assert(
        fc.asyncProperty(
            fc.integer({ min: 1, max: 1e6 }),
            fc.integer({ min: 1, max: 12 }),
            async (seed, count) => {
                const { shuffle } = seededRandom(seed);
                const letters = shuffle(ALPHABET).slice(0, count);
                const meanings = letters.map((letter) => meaningOf(letter));
                // In one run of three, the first two locks have each other's meaning.
                if (seed % 3 === 0) meanings.unshift(...meanings.splice(1, 1));
                const locked = Object.fromEntries(letters.map((letter, i) => [letter, meanings[i]]));
                const { candidates } = await solve(text, { locked });
                expect(candidates.map(({ key }) => letters.map((letter) => meaningOf(letter, key)))).toEqual(
                    candidates.map(() => meanings),
                );
                expect(letters.filter((letter) => candidates[0].doubtfulLetters.includes(letter))).toEqual(
                    [],
                );
            },
        ),
        { numRuns: 8 },
    );
});

describe('with nearly every letter locked', () => {
    const plain = `${openings(12, 400).join(' ').replace(/[zq]/gi, 's')} It was a puzzle.`;
    const locksOn = (letters) =>
        Object.fromEntries([...letters].map((letter) => [letter, meaningOf(letter)]));

    test('finds the last one, however rare', async () => {
        const locked = locksOn(capitalsOf(hide(plain.replace(/z/g, ''))));
        expect((await solve(hide(plain), { locked })).output).toBe(plain);
    });

    test('says when nothing is left to find', async () => {
        expect(await solve(hide(SHORT), { locked: locksOn(capitalsOf(hide(SHORT))) })).toMatchObject({
            state: 'failed',
            error: 'Every letter is locked, so nothing is left to find',
        });
    });
});

test('reports the fitness of the scorer that it is given', async () => {
    const tiny = createScorer({ WERE: -2 });
    const run = await solve(hide(ENGLISH), { scorer: tiny });
    expect(run.fitness).toEqual(tiny.score(run.output));
});
