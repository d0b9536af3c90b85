import { capitalsOf } from '../../core/text/message';
import { encrypt, ENGLISH, firstLetters, seededRandom } from '../support/samples';
import { openings, solved } from '../support/solving';

const SPANISH =
    'Cuando llegamos al puerto ya era de noche y nadie nos esperaba. El capitan bajo primero, pregunto por la posada ' +
    'y volvio media hora despues con un muchacho que llevaba una linterna. Subimos por una calle estrecha, cargados ' +
    'con las maletas, hasta una casa blanca donde una anciana nos dio sopa caliente y pan.';
const X_SPACED = firstLetters(ENGLISH, 150).replace(/\W+/g, 'X').toUpperCase();

test.each([
    'Go to grid square J7, then walk to B4 and dig at K9 where the two paths cross by the gate.',
    'Siddharth Mukherjee, Oksana Zabuzhko and Nguyen Thi Binh',
    'Teh tresure is berried undr teh old oke tre neer teh rivver, dont tel enyone.',
    'MEETXMEXATXTHEXOLDXMILL',
    'Gallia est omnis divisa in partes tres',
    'Ich weiss nicht was soll es bedeuten',
])('the key of %j is found, and the text is not called English', async (plain) => {
    const run = await solved('unknown', encrypt('caesar', { shift: 13 }, plain));
    expect(run).toMatchObject({ output: plain, verdict: 'keyFound' });
});

test.each([SPANISH, capitalsOf(SPANISH), X_SPACED])('Vigenère finds the whole key of %j', async (plain) => {
    const random = seededRandom(4);
    for (const length of [4, 7, 9, 10]) {
        const key = { keyword: random.letters(length) };
        const run = await solved('vigenere', encrypt('vigenere', key, plain));
        expect(run).toMatchObject({ key, verdict: 'keyFound', flaw: null });
    }
});

test('Atbash is too plain to bend a text, so its key is found in another language', async () => {
    const text = encrypt('substitution', { alphabet: 'ZYXWVUTSRQPONMLKJIHGFEDCBA' }, SPANISH);
    expect(await solved('unknown', text)).toMatchObject({ pattern: 'Atbash', verdict: 'keyFound' });
});

describe('a Vigenère that lost a letter', () => {
    const key = { keyword: 'LEMON' };
    const text = encrypt('vigenere', key, firstLetters(ENGLISH, 200));
    const losing = (letter) =>
        firstLetters(text, letter).slice(0, -1) + text.slice(firstLetters(text, letter).length);

    test('near its end has its key, and says where it breaks', async () => {
        const run = await solved('vigenere', losing(182));
        expect(run).toMatchObject({ key, verdict: 'keyFound' });
        expect(Math.abs(run.flaw.letter - 182)).toBeLessThanOrEqual(8);
        expect(run.output.slice(firstLetters(run.output, run.flaw.letter).length - 1)).toMatch(
            run.flaw.excerpt,
        );
    });

    test('in its middle has two keys, so neither is claimed', async () => {
        expect((await solved('vigenere', losing(130))).verdict).toBe('doubtful');
    });
});

test('a fence is not claimed for the pieces of words that it finds in a scytale', async () => {
    for (const [i, plain] of openings(21, 300).entries()) {
        const run = await solved(
            'railFence',
            encrypt('scytale', { diameter: 3 + (i % 7) }, capitalsOf(plain)),
        );
        expect(run.verdict).toMatch(/doubtful|notEnglish/);
    }
});

test('a keyword that is a word is cheap enough to be sure of in 20 letters', async () => {
    const keywords = ['TREASURE', 'MIDNIGHT', 'PASSWORD', 'ELEPHANT'];
    let sure = 0;
    for (const [i, plain] of openings(8, 20).entries()) {
        const key = { keyword: keywords[i % keywords.length] };
        const run = await solved('vigenere', encrypt('vigenere', key, capitalsOf(plain)));
        sure += run.key.keyword === key.keyword && run.verdict === 'english';
    }
    expect(sure).toBeGreaterThanOrEqual(5);
});

test('a capital tells an offset from its neighbour, which only moves the first word to the end', async () => {
    const plain = openings(42, 40)[41].replace(/[^a-z]/gi, '');
    expect((await solved('railFence', encrypt('railFence', { rails: 3, offset: 1 }, plain))).output).toBe(
        plain,
    );
});
