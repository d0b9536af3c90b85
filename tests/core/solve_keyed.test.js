import * as fc from 'fast-check';

import { alphabetFromKeyword } from '../../core/ciphers/substitution';
import { givenByLocks } from '../../core/solvers/substitution/givens';
import { firstFramesOf } from '../../core/solvers/substitution/patterns/frames';
import { LAYOUTS } from '../../core/solvers/substitution/patterns/keywords';
import * as walk from '../../core/solvers/substitution/patterns/vocabulary_walk';
import * as restarts from '../../core/solvers/substitution/restarts';
import { ALPHABET } from '../../core/text/alphabet';
import { capitalsOf } from '../../core/text/message';
import { ATBASH, keyedAlphabet } from '../support/keyed_alphabets';
import { encrypt, ENGLISH, seededRandom, wordsUpTo } from '../support/samples';
import { openings, solved } from '../support/solving';

const SITTING = ENGLISH.slice(ENGLISH.indexOf('We were sitting'));
const PLAIN = wordsUpTo(SITTING, 100);
const hide = (plain, alphabet) => encrypt('substitution', { alphabet }, plain);
const solve = (text, options) => solved('substitution', text, { tryAnyway: true, ...options });

afterEach(() => jest.restoreAllMocks());

test.each([
    ['SWITCHBOARD', 'K1', 7],
    ['SWITCHBOARD', 'K2', 0],
    ['SWITCHBOARD', 'K2', 19],
    ['SWITCHBOARD', 'K3', 3],
    ['BALLOON', 'K3', 8],
    ['ZEBRA', 'K1', 25],
    ['BADGE', 'K2', 4],
    ['SECRET GARDEN', 'K2', 11],
    ['FULL MOON', 'K3', 5],
    ['KRYPTOS', 'K1', 2],
])('names %s in %s at turn %d, and fills in the unused letters', async (keyword, form, turn) => {
    const alphabet = keyedAlphabet(keyword, form, turn);
    const run = await solve(hide(PLAIN, alphabet));
    expect(run).toMatchObject({ key: { alphabet }, verdict: 'english', doubtfulLetters: '' });
    expect(alphabetFromKeyword(run.keyword)).toBe(alphabetFromKeyword(keyword));
    expect(run.pattern).toBe(`Keyword ${run.keyword}, ${form}`);
});

test('spells a word with its repeats, and a phrase with its spaces', async () => {
    for (const keyword of ['BALLOON', 'SECRET GARDEN'])
        expect(await solve(hide(PLAIN, keyedAlphabet(keyword, 'K2', 3)))).toMatchObject({ keyword });
});

test('a keyword mends a letter that the words get wrong', async () => {
    const plain = `${wordsUpTo(SITTING, 70)} said Mr Zerry`;
    const run = await solve(hide(plain, keyedAlphabet('LANTERN', 'K1', 9)));
    expect(run).toMatchObject({ output: plain, keyword: 'LANTERN' });
});

test('names no keyword where too few letters settle it', async () => {
    const run = await solve(hide('We were all feeling seedy', keyedAlphabet('MORDOR', 'K2', 6)));
    expect(run).toMatchObject({ output: 'We were all feeling seedy' });
    expect(run).not.toHaveProperty('keyword');
});

test('gives a shuffled alphabet no pattern, and never walks the vocabulary for it', async () => {
    const walks = jest.spyOn(walk, 'legsOfWalk');
    const texts = openings(60, 100);
    await fc.assert(
        fc.asyncProperty(fc.integer({ min: 1, max: 1e6 }), async (seed) => {
            const run = await solve(hide(texts[seed % 60], seededRandom(seed).shuffle(ALPHABET).join('')));
            expect([run.pattern, run.keyword]).toEqual([undefined, undefined]);
        }),
        { numRuns: 20 },
    );
    await solve(hide(wordsUpTo(SITTING, 60), seededRandom(1).shuffle(ALPHABET).join('')));
    expect(walks).not.toHaveBeenCalled();
});

test.each([
    ['COMPASS', 'K1', 5],
    ['FORTUNE', 'K2', 12],
    ['SAXOPHONE', 'K3', 21],
])('reads 19 letters without breaks by the keyword %s in %s', async (keyword, form, turn) => {
    const plain = 'FELTFITSOFGIDDINESS';
    expect(await solve(hide(plain, keyedAlphabet(keyword, form, turn)))).toMatchObject({ output: plain });
});

test('the walk ends once a reading convinces', async () => {
    const walks = jest.spyOn(walk, 'legsOfWalk');
    const run = await solve(hide('MYLIVERTHATWASOUTOFORDER', keyedAlphabet('FORTUNE', 'K2', 12)));
    expect(run.output).toBe('MYLIVERTHATWASOUTOFORDER');
    expect(walks.mock.results[0].value.at(-1).next().done).toBe(false);
});

test.each([
    ['caesar', { shift: 3 }],
    ['vigenere', { keyword: 'LEMON' }],
])('nothing is climbed where %s has read the text', async (cipher, key) => {
    const climbs = jest.spyOn(restarts, 'createRestarts');
    expect(await solved('unknown', encrypt(cipher, key, ENGLISH))).toMatchObject({ cipher, key });
    expect(climbs).not.toHaveBeenCalled();
});

test.each([
    ['a letter that stands for itself', { A: 'A' }, []],
    ['two that stand for each other', { A: 'B', B: 'A' }, [13]],
])('K3 has few turns for %s', (_, meanings, turns) => {
    const layouts = firstFramesOf(givenByLocks(meanings), LAYOUTS).map(({ layout }) => layout);
    expect(layouts.filter(({ name }) => name === 'K3').map(({ turn }) => turn)).toEqual(turns);
});

test('reads Atbash in a few words, with the cipher unknown', async () => {
    expect(await solved('unknown', 'GSV LDO PMLDH GSV DZB')).toMatchObject({
        cipher: 'substitution',
        key: { alphabet: ATBASH },
        output: 'THE OWL KNOWS THE WAY',
        pattern: 'Atbash',
        verdict: 'english',
    });
});

test('a turned alphabet is Caesar, and has no keyword', async () => {
    const text = encrypt('caesar', { shift: 3 }, PLAIN);
    expect(await solved('unknown', text)).toMatchObject({ cipher: 'caesar' });
    const run = await solve(text);
    expect([run.pattern, run.keyword, run.output]).toEqual(['Caesar shift 3', undefined, PLAIN]);
});

test.each([
    ['Caesar', keyedAlphabet('CAB', 'K2', 3)],
    ['Caesar', 'DYFGHIJKLMNOPQRSTUVWXEZABC'],
    ['Atbash', ATBASH.replace('YX', 'XY')],
])('an alphabet that is nearly %s is not taken for it', async (_, alphabet) => {
    const plain = ENGLISH;
    expect(await solved('unknown', hide(plain, alphabet))).toMatchObject({ output: plain });
});

test('a pattern must agree with the locks, and right ones count for it', async () => {
    const text = hide(PLAIN, ATBASH);
    const { candidates } = await solve(text, { locked: { V: 'A' } });
    expect(candidates.map(({ key, pattern }) => [key.alphabet[0], pattern])).toEqual(
        candidates.map(() => ['V', undefined]),
    );

    const alphabet = keyedAlphabet('OSTRICH', 'K2', 4);
    const lockedLetters = [...new Set(capitalsOf(hide(PLAIN, alphabet)))].slice(2);
    const locked = Object.fromEntries(
        lockedLetters.map((letter) => [letter, ALPHABET[alphabet.indexOf(letter)]]),
    );
    expect(await solve(hide(PLAIN, alphabet), { locked })).toMatchObject({
        key: { alphabet },
        keyword: 'OSTRICH',
    });
});
