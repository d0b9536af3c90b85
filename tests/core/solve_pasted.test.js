import * as fc from 'fast-check';

import { applyCipher } from '../../core';
import { ALPHABET_KEY, encrypt, ENGLISH, firstLetters, seededRandom, shareRight } from '../support/samples';
import { openings, solved } from '../support/solving';

const PLAIN = ENGLISH.slice(ENGLISH.indexOf('We were sitting'), ENGLISH.indexOf(' We were all'));

test.each([
    [
        'Puzzle 12: Elq trcvk zrlzqg gsi toemsgf ne wqjry ezr azfarl xyeh fpi kch rs.',
        'Puzzle 12: The ferry leaves the harbour at seven and nobody must see you go.',
        { key: { keyword: 'LEMON' }, clear: { before: 'Puzzle 12: ', after: '' } },
    ],
    [
        'demoCTF{bukly_aol_vsk_zavul_iypknl}',
        'demoCTF{under_the_old_stone_bridge}',
        { clear: { before: 'demoCTF{', after: '}' } },
    ],
    ['The answer is sbegl gjb naq abguvat ryfr', 'The answer is forty two and nothing else', {}],
    [
        'Message = Elq trcvk zrlzqg gsi toemsgf ne wqjry ezr azfarl xyeh fpi kch rs.',
        'Message = The ferry leaves the harbour at seven and nobody must see you go.',
        { key: { keyword: 'LEMON' } },
    ],
    [
        'Hint\nOruvaq gur fvta\n\nA|B|C|D|E|F|G|H|I|J|K|L|M\nN|O|P|Q|R|S|T|U|V|W|X|Y|Z',
        'Hint\nBehind the sign\n\nA|B|C|D|E|F|G|H|I|J|K|L|M\nN|O|P|Q|R|S|T|U|V|W|X|Y|Z',
        {},
    ],
    [
        'Hint 1: Ybbx hc\nHint 2: Vg vf terra\nHint 3: Arne gur orapu',
        'Hint 1: Look up\nHint 2: It is green\nHint 3: Near the bench',
        {},
    ],
    ['HTB{haqre_gur_byq_fgbar_oevqtr}', 'HTB{under_the_old_stone_bridge}', {}],
    ['actf{wpfgt_vjg_qnf_uvqpg_dtkfig}', 'actf{under_the_old_stone_bridge}', {}],
    ['qrzbPGS{haqre_gur_byq_fgbar_oevqtr}', 'demoCTF{under_the_old_stone_bridge}', { clear: null }],
    [
        'I have kept this secret for long enough, and here it is. Vg jnf gur ohgyre.',
        'I have kept this secret for long enough, and here it is. It was the butler.',
        { isAllClear: false },
    ],
    ...['NFC', 'NFD'].map((form) => [
        'Hi ysre ef hup puhgwi oosé, mitwao xts feefwby, ee gbzr mg gsi qjrymzu gceub ulw scap.'.normalize(
            form,
        ),
        'We meet at the little café, behind the station, as soon as the evening train has gone.',
        { key: { keyword: 'LEMON' }, clear: { skipsAccents: true } },
    ]),
    ['LBNEDTY OKEIDHRDOROA OHTEOD', 'LOOKBEH INDTHEREDDOO RTODAY', { key: { rails: 3, offset: 0 } }],
])('%s is read as %s', async (text, output, more) => {
    expect(await solved('unknown', text)).toMatchObject({ output, verdict: 'english', ...more });
});

const KEYS = [
    ['caesar', { shift: 19 }],
    ['substitution', ALPHABET_KEY],
    ['vigenere', { keyword: 'SECRET' }],
    ['railFence', { rails: 5, offset: 6 }],
    ['railFence', { rails: 4, offset: 0, moves: 'all' }],
    ['scytale', { diameter: 7, moves: 'all' }],
];

const AROUND = [
    ['Treasure hunt\r\nRound two\r\n\r\n', ''],
    ['', '\n— Jerome K. Jerome'],
    ['The message was: "', '" (from the second drawer)'],
    ['What does this say? ', '\n\nA clue: V stands for U'],
    [' ', '  \n'],
    ['[Stage 2] ', ''],
    ['Clue 4 -> ', ''],
];

test.each(KEYS)('%s with %j is read between any clear parts', async (cipher, key) => {
    for (const [before, after] of AROUND) {
        const { output, verdict } = await solved(cipher, before + encrypt(cipher, key, PLAIN) + after);
        expect([output, verdict]).toEqual([before + PLAIN + after, 'english']);
    }
});

const ASIDES = ['\nPart two: ', '\r\n\r\nThe second note\r\n', '[not the wooden one]'];

test.each(KEYS)('%s with %j is read around an aside', async (cipher, key) => {
    const place = PLAIN.indexOf(' ', PLAIN.length / 2) + 1;
    for (const aside of ASIDES) {
        const around = (text) => `Part one: ${text.slice(0, place)}${aside}${text.slice(place)}`;
        expect(await solved(cipher, around(encrypt(cipher, key, PLAIN)))).toMatchObject({
            output: around(PLAIN),
            verdict: 'english',
            clear: { asides: [aside] },
        });
    }
});

test('the speakers of a dialogue are asides, though names read no better than chance', async () => {
    const text =
        'Ann: Jurer qvq lbh uvqr gur xrl?\nBob: Haqre gur zng.\nAnn: Vg vf abg gurer.\nBob: Ybbx ntnva.';
    expect((await solved('unknown', text)).output).toBe(
        'Ann: Where did you hide the key?\nBob: Under the mat.\nAnn: It is not there.\nBob: Look again.',
    );
});

test('a ruled line does not fill a key’s opening', async () => {
    expect((await solved('caesar', `Uryyb ${'='.repeat(60)} jbeyq`)).opening).toBe('Hello … world');
});

test('brackets and labels that were enciphered are no asides', async () => {
    const plain = 'Look under the [big] stone by the gate.\nThen: walk north (not far) and dig.';
    const run = await solved('unknown', encrypt('vigenere', { keyword: 'MOON' }, plain));
    expect(run).toMatchObject({ output: plain, clear: null });
});

test.each(['(GPS)', '(km nw)'])('an enciphered %j is deciphered under any shift', async (part) => {
    const plain = `Take a bearing ${part} from the old stone bridge.`;
    for (let shift = 1; shift < 26; shift++)
        expect((await solved('caesar', encrypt('caesar', { shift }, plain))).output).toBe(plain);
});

test('a short aside is found though the whole text convinces, and its key is shown once', async () => {
    const around = (text) => text.replace(/, /, ' (see map), ');
    for (let shift = 1; shift < 26; shift++) {
        const { output, candidates } = await solved('caesar', around(encrypt('caesar', { shift }, PLAIN)));
        expect(output).toBe(around(PLAIN));
        expect(candidates.filter(({ key }) => key.shift === shift)).toHaveLength(1);
    }
});

test('a label of one letter is deciphered, though it reads better as typed', async () => {
    const plain = PLAIN.replace(' in my', '\nQ: in my');
    const text = encrypt('substitution', { alphabet: 'PHQGIUMEJYLNOFDXAKRCVSTZWB' }, plain);
    expect((await solved('substitution', text)).clear).toBeNull();
});

test('a word that may or may not be an aside casts no doubt on the key', async () => {
    for (let shift = 1; shift < 26; shift++) {
        const text = encrypt('caesar', { shift }, PLAIN).replace(', ', ' (north), ');
        expect(await solved('caesar', text)).toMatchObject({ key: { shift }, verdict: 'english' });
    }
});

test('known words may stand in an aside', async () => {
    const text = 'Ybbx haqre gur [largest] fgbar ol gur tngr.';
    expect(await solved('caesar', text, { crib: 'largest' })).toMatchObject({
        output: 'Look under the [largest] stone by the gate.',
        verdict: 'english',
    });
});

test('a key is shown once, and not again with the title garbled', async () => {
    const { candidates } = await solved('unknown', `Round two\n${encrypt('caesar', { shift: 19 }, PLAIN)}`);
    expect(candidates.filter(({ key }) => key.shift === 19)).toHaveLength(1);
});

test('a title leaves the space that a ciphertext begins with', async () => {
    const [plain, key] = [`A ${PLAIN.toLowerCase()}`, { rails: 3, offset: 3, moves: 'all' }];
    const text = encrypt('railFence', key, plain);
    expect(text[0]).toBe(' ');
    expect((await solved('railFence', `Stage four\n${text}`)).output).toBe(`Stage four\n${plain}`);
});

test('a line of ciphertext is found among hundreds of clear ones', async () => {
    const lines = openings(30, 400)
        .join(' ')
        .match(/\S+( \S+){3}/g);
    const around = (text) => [...lines.slice(0, 300), text, ...lines.slice(300)].join('\n');
    const run = await solved('unknown', around(encrypt('vigenere', { keyword: 'SECRET' }, PLAIN)));
    expect(run).toMatchObject({ output: around(PLAIN), verdict: 'english' });
});

test('a ciphertext that repeats itself has no clear part', async () => {
    const plain = `${firstLetters(ENGLISH, 80)}.\n`.repeat(5);
    const run = await solved('substitution', encrypt('substitution', ALPHABET_KEY, plain));
    expect(run.clear).toBe(null);
    expect(shareRight(run.output, plain)).toBeGreaterThan(0.9);
});

test('noise between clear lines gets no claim, and is not called clear', async () => {
    const text = `${ENGLISH}\n${seededRandom(2).letters(40)}\nGood luck with that one!`;
    const run = await solved('vigenere', text);
    expect(run).toMatchObject({ isAllClear: false, verdict: expect.stringMatching(/doubtful|notEnglish/) });
});

test.each([
    ['Dear Kowalczyk,\nWe have read your letter and will come on Friday.\nLove, Zbigniew', true],
    ['hello', true],
    ['Le vieux pêcheur répare ses filets pendant que les enfants jouent près du phare abandonné.', false],
])('%j is all clear', async (text, isAlreadyEnglish) => {
    expect(await solved('caesar', text)).toMatchObject({ isAllClear: true, isAlreadyEnglish });
});

test('a key that changes nothing is no answer, whatever noise the text holds', async () => {
    const text = ENGLISH.replace('about it.', 'about qzxkjvwq kqzvxjpw fjqzkxvw zzqkx it.');
    expect(await solved('caesar', text)).toMatchObject({ key: { shift: 0 }, isAllClear: true });
});

test('digits that moved before the text was put in blocks get advice that works', async () => {
    const text = 'MA3G1 T0LAH PETT0 0TAE2 IH0DL ASNTE AE1AT W3ORD M';
    expect((await solved('railFence', text)).advice).toMatch('Delete the spaces');
    const { output } = await solved('railFence', text.replace(/ /g, ''));
    expect(output).toBe('MEETAT1030ATGATE12WITH300DOLLARSANDTHEMAP');
});

test('clear parts pass through every cipher and setting, and survive the way back', () => {
    const settings = fc.record({ outputCase: fc.constantFrom('upper', 'preserve'), groupFive: fc.boolean() });
    fc.assert(
        fc.property(
            fc.constantFrom(...KEYS),
            fc.string(),
            fc.string(),
            settings,
            ([cipher, key], before, after, format) => {
                const job = { cipher, key, clear: { before, after, skipsAccents: false }, settings: format };
                const { output } = applyCipher({
                    ...job,
                    mode: 'encrypt',
                    text: `${before}ATTACKATDAWN${after}`,
                });
                expect(output).toBe(before + encrypt(cipher, key, 'ATTACKATDAWN', format) + after);
                const back = applyCipher({ ...job, mode: 'decrypt', text: output, settings: {} }).output;
                expect(back.slice(before.length, back.length - after.length).replace(/ /g, '')).toBe(
                    'ATTACKATDAWN',
                );
            },
        ),
    );
});

test('asides pass through every cipher and setting, and the key runs on past them', () => {
    const settings = fc.record({ nonLetters: fc.constantFrom('keep', 'remove'), groupFive: fc.boolean() });
    const asides = fc.array(fc.constantFrom(...ASIDES), { minLength: 2, maxLength: 2 });
    fc.assert(
        fc.property(fc.constantFrom(...KEYS), asides, settings, ([cipher, key], [one, other], format) => {
            const around = (text) => text.slice(0, 4) + one + text.slice(4, 9) + other + text.slice(9);
            const job = {
                cipher,
                key,
                clear: { before: '', after: '', asides: [one, other] },
                settings: format,
            };
            const { output } = applyCipher({ ...job, mode: 'encrypt', text: around('ATTACKATDAWN') });
            expect(output).toBe(around(encrypt(cipher, key, 'ATTACKATDAWN')));
            expect(applyCipher({ ...job, mode: 'decrypt', text: output }).output).toBe(
                around('ATTACKATDAWN'),
            );
        }),
    );
});

test('clear parts that a text does not hold are ignored', () => {
    const clear = { before: 'Title\n', after: '', skipsAccents: false };
    expect(
        applyCipher({ cipher: 'caesar', key: { shift: 1 }, mode: 'encrypt', text: 'Tit\nab', clear }).output,
    ).toBe('Uju\nbc');
});
