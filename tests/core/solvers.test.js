import { createScorer, loadScorer, solveCaesar, solveSubstitution } from '../../core';
import { capitalsOf } from '../../core/text/message';
import {
    ALPHABET_KEY,
    decrypt,
    encrypt,
    ENGLISH,
    firstLetters,
    seededRandom,
    seededValues,
    shareRight,
} from '../support/samples';

let scorer;
beforeAll(async () => (scorer = await loadScorer()));

// No test may depend on how fast the machine is, so the limit is out of reach unless a test sets it.
const solve = (text, options) =>
    solveSubstitution(text, { scorer, getRandomValues: seededValues(1), timeLimitMs: 1e6, ...options });
const hide = (plain, settings) => encrypt('substitution', ALPHABET_KEY, plain, settings);

describe('Caesar', () => {
    test('finds every shift, with four alternates in order', () => {
        for (let shift = 0; shift < 26; shift++) {
            const run = solveCaesar(encrypt('caesar', { shift }, ENGLISH), { scorer });
            expect(run).toMatchObject({
                bestKey: { shift },
                fitness: scorer.score(ENGLISH),
                verdict: 'english',
            });
            const scores = [run.bestScore, ...run.alternates.map(({ score }) => score)];
            expect(scores).toHaveLength(5);
            expect(scores).toEqual([...scores].sort((a, b) => b - a));
        }
    });

    test('needs four letters', () =>
        expect(solveCaesar('a b c 1', { scorer }).error).toBe('Need at least 4 letters to solve'));

    test.each([hide(ENGLISH), 'Q'.repeat(80)])('claims nothing for other text', (text) => {
        expect(solveCaesar(text, { scorer }).verdict).toBe('notEnglish');
    });
});

describe('Substitution', () => {
    const SHORT = firstLetters(ENGLISH.slice(ENGLISH.indexOf('We were sitting')), 100);

    test.each([
        ['words', SHORT, hide(SHORT)],
        ['blocks of five', SHORT, hide(SHORT, { groupFive: true })],
        ['no breaks', SHORT, capitalsOf(hide(SHORT))],
        ['false breaks', SHORT, capitalsOf(hide(SHORT)).replace(/(.{2})(.{6})(.)(.{4})/g, '$1 $2 $3 $4 ')],
        ['pasted text', SHORT, `\ufeff${hide(SHORT).replace(/ /g, '\u00a0').replace(/,/g, ',\r\n')}`],
        ['a long text', ENGLISH.repeat(35), hide(ENGLISH.repeat(35))],
    ])('solves %s', async (_, plain, ciphertext) => {
        const run = await solve(ciphertext);
        const found = decrypt('substitution', run.bestKey, ciphertext);
        expect(shareRight(found, plain)).toBeGreaterThanOrEqual(0.97);
        expect(run).toMatchObject({ state: 'done', verdict: 'english', fitness: scorer.score(found) });
        expect(run.restarts).toBeLessThanOrEqual(20);
    });

    test('gets a letter that only the end of a long text uses', async () => {
        const plain = `${ENGLISH.repeat(30)} It was just a puzzle.`;
        expect(decrypt('substitution', (await solve(hide(plain))).bestKey, hide(plain))).toBe(plain);
    });

    test('names the letters that the text gives no evidence for', async () => {
        expect((await solve(hide(ENGLISH))).guessedLetters).toBe('JZ');
    });

    test.each([
        ['random letters', seededRandom(5).letters(120)],
        ['one letter', 'Z'.repeat(200)],
        ['one word', 'abca '.repeat(30)],
        [
            'German',
            hide(
                'Der Zug nach Hamburg fährt heute leider nicht, weil auf der Strecke ein Baum liegt und niemand weiß, wann er weggeräumt wird.',
            ),
        ],
    ])('claims no success for %s', async (_, text) => {
        expect(await solve(text)).toMatchObject({ state: 'done', verdict: 'notEnglish' });
    });

    test('needs 50 letters', async () => {
        expect(await solve('a '.repeat(49))).toMatchObject({
            state: 'failed',
            error: 'Need at least 50 letters to solve',
        });
    });

    test('stops at the first pause after Cancel', async () => {
        const onProgress = jest.fn();
        const run = await solve(seededRandom(6).letters(200), {
            onProgress,
            isCancelled: () => onProgress.mock.calls.length > 0,
        });
        expect(run).toMatchObject({ state: 'cancelled', bestKey: null });
        expect(onProgress).toHaveBeenCalledTimes(1);
    });

    test('gives its best key so far at the time limit', async () => {
        const run = await solve(seededRandom(7).letters(200), { timeLimitMs: 0 });
        expect(new Set(run.bestKey.alphabet).size).toBe(26);
        expect(run.restarts).toBeLessThan(20);
    });

    test('reports the fitness of the scorer that it is given', async () => {
        const tiny = createScorer({ WERE: -2 });
        const run = await solve(hide(ENGLISH), { scorer: tiny });
        expect(run.fitness).toEqual(tiny.score(decrypt('substitution', run.bestKey, hide(ENGLISH))));
    });
});
