import { capitalsOf } from '../../core/text/message';
import { ALPHABET_KEY, encrypt, ENGLISH } from '../support/samples';
import { outputOf, solved } from '../support/solving';

const hide = (plain) => encrypt('substitution', ALPHABET_KEY, plain);
const solve = (plain, options) => solved('substitution', hide(plain), { tryAnyway: true, ...options });

describe('a short text under a shuffled alphabet', () => {
    test('is read and claimed if it has one good reading, with the cipher unknown too', async () => {
        const plain = 'We were getting quite nervous about the weather';
        const expected = { cipher: 'substitution', output: plain, verdict: 'english' };
        expect(await solve(plain)).toMatchObject(expected);
        expect(await solved('unknown', hide(plain))).toMatchObject(expected);
    });

    test.each([
        ['The man sat in the sun with his cat', 'The man sat in the sun with his bat'],
        ['Send more men to the west gate now', 'Send more men to the west late now'],
        ['Meet me by the old oak tree at noon', 'Meet me up the old oak tree at noon'],
    ])('shows “%s” beside “%s”, and claims neither', async (plain, rival) => {
        const { candidates } = await solve(plain);
        const readings = candidates.map((candidate) => outputOf(candidate, hide(plain)));
        expect(readings).toEqual(expect.arrayContaining([plain, rival]));
        expect(candidates.filter(({ verdict }) => verdict === 'english')).toEqual([]);
    });

    test('is not claimed while letters are in doubt, though no other reading is clearly different', async () => {
        const run = await solve(
            'He said that the man sat in the sun and then he had his hat, cat, bat, pat, fat, vat and rat',
        );
        expect(run.verdict).toBe('doubtful');
    });
});

describe('known words', () => {
    const PLAIN = 'SUCHEXTRAORDINARYFITSOFGIDDINESS';

    test('read a text that is too short without them, wherever they stand and however they are typed', async () => {
        expect((await solve(PLAIN)).output).not.toBe(PLAIN);
        expect((await solve(PLAIN, { crib: 'Giddi ness' })).output).toBe(PLAIN);
    });

    test('are found among the hundreds of places that a long text has for them', async () => {
        const plain = capitalsOf(ENGLISH);
        expect((await solve(plain, { crib: 'bad' })).output).toBe(plain);
    });

    test('settle a name, whose letters are then not in doubt', async () => {
        const plain = `${ENGLISH.slice(0, 160)} said Mr Zerry`;
        const run = await solve(plain, { crib: 'Zerry' });
        expect(run.output).toBe(plain);
        expect(run.doubtfulLetters).not.toContain(hide('Z'));
    });

    test('work together with locks, and say so if they cannot', async () => {
        const crib = 'giddiness';
        expect((await solve(PLAIN, { crib, locked: { [hide('G')]: 'G', [hide('X')]: 'X' } })).output).toBe(
            PLAIN,
        );
        expect(await solve(PLAIN, { crib, locked: { [hide('X')]: 'G' } })).toMatchObject({
            state: 'failed',
            error: 'No key with these locks gives the known words',
        });
    });
});

test.each([
    ['a name', 'said Joseph'],
    ['a flag', 'flag{just_so}'],
    ['a non-word', 'on the frabjous day'],
])('a letter that only %s uses is doubtful', async (_, ending) => {
    const opening = ENGLISH.slice(ENGLISH.indexOf('We were sitting'), ENGLISH.indexOf(' Harris said'));
    expect((await solve(`${opening.slice(0, -1)} ${ending} again.`)).doubtfulLetters).toContain(hide('J'));
    expect((await solve(`${opening.slice(0, -1)} just again.`)).doubtfulLetters).not.toContain(hide('J'));
});
