import { capitalsOf } from '../../core/text/message';
import { encrypt, ENGLISH, firstLetters, seededRandom } from '../support/samples';
import { outputOf, solved } from '../support/solving';

const PLAIN = firstLetters(ENGLISH, 150);

test('a flag of no language comes out by its label, and is neither claimed nor denied', async () => {
    const random = seededRandom(1);
    for (const length of [3, 4, 5, 6, 6, 7, 7, 7, 7, 7]) {
        const plain = `secretCTF{${random.letters(7)}_${random.letters(7)}}`;
        const text = encrypt('vigenere', { keyword: random.letters(length) }, plain);
        const run = await solved('vigenere', text, { crib: 'Secret ctf' });
        expect(run).toMatchObject({ output: plain, verdict: 'doubtful' });
    }
});

test('known words are no evidence for the few letters beside them', async () => {
    const text = encrypt('caesar', { shift: 9 }, 'the treasure is buried under it');
    expect((await solved('caesar', text)).verdict).toBe('english');
    expect((await solved('caesar', text, { crib: 'the treasure is buried under' })).verdict).toBe('doubtful');
});

test('known words in mid-text give a Vigenère key too long to be found without them', async () => {
    const plain = firstLetters(ENGLISH, 45);
    const text = encrypt('vigenere', { keyword: seededRandom(1).letters(22) }, plain);
    expect((await solved('vigenere', text)).output).not.toBe(plain);
    expect((await solved('vigenere', text, { crib: 'george and william samuel' })).output).toBe(plain);
});

test.each([
    ['caesar', { shift: 9 }],
    ['railFence', { rails: 9, offset: 11 }],
    ['scytale', { diameter: 13 }],
])('known words steer %s to a text that is otherwise a code', async (cipher, key) => {
    const plain = `${seededRandom(3).letters(40)}TREASURE${seededRandom(4).letters(30)}`;
    const text = encrypt(cipher, key, plain);
    const { candidates, output } = await solved(cipher, text, { crib: 'treasure' });
    expect(output).toBe(plain);
    for (const candidate of candidates) expect(capitalsOf(outputOf(candidate, text))).toMatch('TREASURE');
});

test('known words may stand in a clear part', async () => {
    const text = `Riddle of the week\n${encrypt('vigenere', { keyword: 'SECRET' }, PLAIN)}`;
    const run = await solved('vigenere', text, { crib: 'riddle' });
    expect(run).toMatchObject({ output: `Riddle of the week\n${PLAIN}`, verdict: 'english' });
});

test('a key bent to hold wrong words is not claimed, and they are named', async () => {
    const text = encrypt('vigenere', { keyword: 'SECRET' }, PLAIN);
    expect(await solved('vigenere', text, { crib: 'xylophone quiz' })).toMatchObject({
        verdict: expect.stringMatching(/doubtful|notEnglish/),
        advice: expect.stringMatching('without the known words'),
    });
});

test.each([
    ['123 !', 'The known words hold no letters from A to Z'],
    ['a'.repeat(151), 'The known words have 151 letters, but the text has only 150'],
    ['xylophone', 'No key gives the known words'],
])('the known words %j are refused', async (crib, error) => {
    const run = await solved('caesar', encrypt('caesar', { shift: 3 }, PLAIN), { crib });
    expect(run).toMatchObject({ state: 'failed', error, candidates: [] });
});
