import * as fc from 'fast-check';
import { range } from 'lodash';

import { CIPHERS, readKey } from '../../core/ciphers';
import { pauseWith } from '../../core/slices';
import { ALPHABET_KEY, encrypt, ENGLISH, firstLetters, seededRandom } from '../support/samples';
import { openings, solved } from '../support/solving';

const FRENCH = 'Le vieux pêcheur répare ses filets pendant que les enfants jouent près du phare abandonné.';
const GERMAN = 'Der Zug nach Hamburg fährt heute leider nicht, weil auf der Strecke ein Baum liegt.';

describe('claims', () => {
    test.each([
        ['random letters', seededRandom(5).letters(120)],
        ['one letter', 'Z'.repeat(200)],
        ['one word', 'abca '.repeat(30)],
        ['German', encrypt('substitution', ALPHABET_KEY, GERMAN)],
        [
            'Enigma with ten plugs',
            encrypt('enigma', CIPHERS.enigma.randomKey(seededRandom(1)), firstLetters(ENGLISH, 150)),
        ],
    ])('no cipher reads %s', async (_, text) => {
        const run = await solved('unknown', text);
        expect(run).toMatchObject({
            state: 'done',
            verdict: 'notEnglish',
            isAlreadyEnglish: false,
            ranOutOfTime: false,
        });
    });

    test('another language gets its key, and is not called English', async () => {
        const run = await solved('unknown', encrypt('caesar', { shift: 4 }, FRENCH));
        expect(run).toMatchObject({ key: { shift: 4 }, verdict: 'keyFound' });
    });

    test('Caesar calls at most 1 in 100 short random strings English', async () => {
        const random = seededRandom(8);
        const runs = await Promise.all(range(300).map((i) => solved('caesar', random.letters(4 + (i % 9)))));
        expect(runs.filter(({ verdict }) => verdict === 'english').length).toBeLessThanOrEqual(3);
    });

    test('a short word with a close rival is not claimed', async () => {
        const { candidates } = await solved('caesar', 'jolly');
        expect(candidates.map(({ verdict }) => verdict)).not.toContain('english');
        const { output, verdict } = await solved('caesar', 'slccd');
        expect([output, verdict === 'english']).toEqual(['pizza', false]);
    });

    test('an alternate with one wrong key letter in thirty is not claimed', async () => {
        const text = encrypt(
            'vigenere',
            { keyword: seededRandom(3).letters(30) },
            firstLetters(ENGLISH, 150),
        );
        const [best, ...others] = (await solved('vigenere', text)).candidates;
        expect(best).toMatchObject({
            verdict: 'english',
            opening: expect.stringMatching(/^There were four of us: /),
        });
        expect(others.map(({ verdict }) => verdict)).toEqual(new Array(4).fill('doubtful'));
    });

    test('the first line of a ciphertext is seldom taken for a title', async () => {
        const random = seededRandom(9);
        const texts = openings(60, 60).map((plain) =>
            encrypt('caesar', { shift: random.integer(1, 25) }, plain.replace(/^(\S+ \S+) /, '$1\n')),
        );
        const runs = await Promise.all(texts.map((text) => solved('caesar', text)));
        expect(runs.filter(({ clear }) => clear)).toEqual([]);
    });
});

describe('bad input', () => {
    test.each([
        ['caesar', 4],
        ['railFence', 8],
        ['scytale', 8],
        ['vigenere', 12],
        ['substitution', 50],
        ['unknown', 4],
    ])('%s needs %d letters', async (cipher, fewest) => {
        const error = `Need at least ${fewest} letters to solve`;
        expect(await solved(cipher, 'q 1'.repeat(fewest - 1))).toMatchObject({
            state: 'failed',
            error,
            candidates: [],
        });
        expect((await solved(cipher, firstLetters(ENGLISH, fewest))).state).toBe('done');
    });

    test.each([
        ['playfair', ENGLISH, 'Unknown cipher: playfair'],
        ['unknown', 'a'.repeat(20001), 'Text can have at most 20,000 characters'],
    ])('%s refuses what it cannot do', async (cipher, text, error) => {
        expect(await solved(cipher, text)).toMatchObject({ state: 'failed', error });
    });

    test('any text gets a message or valid keys', async () => {
        const pieces = fc.constantFrom(
            'a',
            'THE',
            'zq',
            ' ',
            '\n',
            'ß',
            'é',
            '😀',
            '7',
            "'",
            'и',
            'ab'.repeat(9),
        );
        await fc.assert(
            fc.asyncProperty(fc.array(pieces, { maxLength: 24, size: 'max' }), async (parts) => {
                const { state, error, candidates } = await solved('unknown', parts.join(''));
                expect(state === 'done' ? candidates.length > 0 : error.startsWith('Need at least')).toBe(
                    true,
                );
                for (const { cipher, key } of candidates) expect(readKey(cipher, key)).toEqual({ key });
            }),
            { numRuns: 25 },
        );
    });
});

describe('the clock', () => {
    const NOISE = seededRandom(6).letters(200);
    let now;

    /** Time moves only when it is looked at, and by `pauseMs` in each pause. */
    function runClock(pauseMs) {
        now = 0;
        jest.spyOn(Date, 'now').mockImplementation(() => (now += 0.5));
        pauseWith((resume) => {
            now += pauseMs();
            resume();
        });
    }

    beforeAll(() => solved('substitution', ENGLISH));
    afterEach(() => {
        jest.restoreAllMocks();
        pauseWith((resume) => setTimeout(resume, 0));
    });

    test('Cancel stops at the first pause', async () => {
        runClock(() => 0);
        const onProgress = jest.fn();
        const run = await solved('unknown', NOISE, {
            onProgress,
            isCancelled: () => onProgress.mock.calls.length > 0,
        });
        expect(run).toMatchObject({ state: 'cancelled', candidates: [] });
        expect(onProgress.mock.calls).toEqual([
            [expect.objectContaining({ cipher: expect.any(String), share: expect.any(Number) })],
        ]);
    });

    test('a run ends within 10 seconds, and says that time ran out', async () => {
        runClock(() => 5);
        expect(await solved('unknown', NOISE, { timeLimitMs: undefined })).toMatchObject({
            state: 'done',
            ranOutOfTime: true,
        });
        expect(now).toBeGreaterThan(9000);
        expect(now).toBeLessThanOrEqual(10000);
    });

    test('the best key seen is kept when time runs out in the first restart', async () => {
        runClock(() => 0);
        const plain = firstLetters(ENGLISH, 250);
        const run = await solved('substitution', encrypt('substitution', ALPHABET_KEY, plain), {
            timeLimitMs: 0,
        });
        expect(run).toMatchObject({ ranOutOfTime: true, output: plain });
    });

    test('an hour in the background does not count', async () => {
        let pauses = 0;
        runClock(() => (++pauses === 2 ? 3.6e6 : 0));
        const run = await solved('substitution', encrypt('substitution', ALPHABET_KEY, ENGLISH), {
            timeLimitMs: undefined,
        });
        expect(now).toBeGreaterThan(3.6e6);
        expect(run).toMatchObject({ ranOutOfTime: false, output: ENGLISH });
    });
});
