import { screen } from '@testing-library/react-native';

import {
    chooseCipher,
    control,
    expectText,
    field,
    freshInstallForEachTest,
    launch,
    output,
    press,
    relaunch,
    type,
} from '../support/app_driver';
import { ANSWER, FRENCH, NOISE } from '../support/puzzles';
import { ALPHABET_KEY, encrypt, ENGLISH } from '../support/samples';

const LEMON = { keyword: 'LEMON' };
const CLAIM = /^(Reads as English|Key found)$/;

freshInstallForEachTest();
beforeEach(async () => {
    await launch();
    await press('radio', 'Decrypt');
});

async function find(text) {
    await type('Input', text);
    await press('button', 'Find the cipher');
}

const between = (before, cipher, key, plain, after = '') => [
    before + encrypt(cipher, key, plain) + after,
    before + plain + after,
];

const shifted = (plain) => between('', 'caesar', { shift: 13 }, plain);

test.each([
    [
        'a clue below',
        ...between('', 'substitution', ALPHABET_KEY, ANSWER, "\nToday's clue: U equals T"),
        /^Substitution · /,
    ],
    [
        'an author below a transposition',
        ...between('', 'railFence', { rails: 4, offset: 0 }, ANSWER, '\n— Mark Twain'),
        /^Rail Fence · 4 rails, offset 0$/,
    ],
    [
        'a label',
        'Puzzle 12: Elq trcvk zrlzqg gsi toemsgf ne wqjry ezr azfarl xyeh fpi kch rs.',
        /^Puzzle 12: The ferry leaves the harbour at seven/,
        /^Vigenère · Keyword LEMON$/,
    ],
    [
        'two title lines',
        ...between('The Weekly Puzzle\nNumber twelve\n', 'vigenere', LEMON, ANSWER),
        /^Vigenère · Keyword LEMON$/,
    ],
    [
        'a flag',
        'demoCTF{bukly_aol_vsk_zavul_iypknl}',
        'demoCTF{under_the_old_stone_bridge}',
        /^Caesar · Shift 7$/,
    ],
    [
        'a clear note that ends in cipher',
        ...between(
            'I finished the book last night and I must tell you who did it. ',
            'caesar',
            { shift: 13 },
            'It was the butler.',
        ),
        /^Caesar · Shift 13$/,
    ],
    [
        'a title over a ciphertext that begins with a space',
        ...between(
            'Puzzle of the week\n',
            'railFence',
            { rails: 3, offset: 1, moves: 'all' },
            'The ferry leaves the harbour at seven, and nobody must see you go.',
        ),
        /^Rail Fence · 3 rails, offset 1, every character$/,
    ],
    [
        'a short first line of ciphertext',
        ...between('', 'vigenere', LEMON, `Dear Tom,\n${ANSWER}`),
        /^Vigenère · Keyword LEMON$/,
    ],
    [
        'stray white space',
        ...between(' ', 'scytale', { diameter: 7, moves: 'all' }, ANSWER, ' \n'),
        /^Scytale · Diameter 7, every character$/,
    ],
    [
        'an accent passed over',
        'Hi ysre ef hup puhgwi oosé, mitwao xts feefwby, ee gbzr mg gsi qjrymzu gceub ulw scap.',
        /^We meet at the little café, behind the station/,
        /^Vigenère · Keyword LEMON$/,
    ],
    [
        'grid squares',
        'Tb gb tevq fdhner W7, gura jnyx gb O4 naq qvt ng X9 jurer gur gjb cnguf pebff ol gur tngr.',
        /^Go to grid square J7, then walk to B4/,
        /^Caesar · Shift 13$/,
    ],
    [
        'names',
        ...shifted('Siobhan Okonkwo, Zbigniew Nakamura and Priyanka Szabo met Joaquin in Ouagadougou.'),
        /^Caesar · Shift 13$/,
    ],
    [
        'the NATO alphabet',
        ...shifted('Foxtrot Uniform Kilo Quebec Zulu Juliett Whiskey Yankee Bravo Oscar'),
        /^Caesar · Shift 13$/,
    ],
    [
        'misspellings',
        ...shifted('Teh tresure is berried undr teh old oke tre neer teh rivver, dont tel enyone.'),
        /^Caesar · Shift 13$/,
    ],
    [
        'X between words',
        ...shifted('THEXCONVOYXLEAVESXATXDAWNXFROMXTHEXNORTHERNXHARBOURXWITHXTWOXESCORTS'),
        /^Caesar · Shift 13$/,
    ],
    [
        'Latin',
        ...shifted('Gallia est omnis divisa in partes tres, quarum unam incolunt Belgae, aliam Aquitani.'),
        /^Caesar · Shift 13$/,
    ],
    ['French', ...shifted(FRENCH), /^Caesar · Shift 13$/],
    [
        'spaces between the rails',
        'LBNEDTY OKEIDHRDOROA OHTEOD',
        /^LOOKBEH/,
        /^Rail Fence · 3 rails, offset 0$/,
    ],
])('a puzzle with %s is read in one tap, and its input is left whole', async (_, text, answer, key) => {
    await find(text);
    expect(output()).toEqual(answer instanceof RegExp ? expect.stringMatching(answer) : answer);
    expectText(key);
    expectText(CLAIM);
    expect(field('Input')).toHaveDisplayValue(text, { normalizer: String });
});

test('digits that moved before the text was put in blocks', async () => {
    await find('MA3G1 T0LAH PETT0 0TAE2 IH0DL ASNTE AE1AT W3ORD M');
    expectText(/Delete the spaces and solve again/);
    await find('MA3G1T0LAHPETT00TAE2IH0DLASNTEAE1ATW3ORDM');
    expect(output()).toMatch(/^MEETAT/);
});

test('one Undo takes back the key and its clear parts, and a restart keeps both', async () => {
    await find('demoCTF{bukly_aol_vsk_zavul_iypknl}');
    await press('button', 'Undo');
    expect(output()).toMatch(/^abjlZQC\{/);
    await press('button', 'Redo');
    await relaunch();
    expect(output()).toBe('demoCTF{under_the_old_stone_bridge}');
});

test('a verdict is for its clear parts too, and a tap on its key brings them back', async () => {
    await find('demoCTF{bukly_aol_vsk_zavul_iypknl}');
    await press('button', 'Decrypt all');
    expectText('This output was not judged');
    await press('radio', /^Shift 7/);
    expect(output()).toBe('demoCTF{under_the_old_stone_bridge}');
    expectText(CLAIM);
});

test('a letter lost near the end leaves the key found, and the card says where the text breaks', async () => {
    const ciphertext = encrypt('vigenere', LEMON, ENGLISH);
    const slip = ENGLISH.indexOf('With me');
    await chooseCipher('Vigenère');
    await type('Input', ciphertext.slice(0, slip) + ciphertext.slice(slip + 1));
    await press('button', 'Solve without key');
    expectText('Key found');
    expect(field('Keyword')).toHaveDisplayValue('LEMON');
    const [letter] = screen.getByText(/^Not English from letter/).props.children.match(/\d+/);
    expect(Math.abs(letter - ENGLISH.slice(0, slip).replace(/[^a-z]/gi, '').length)).toBeLessThan(12);
});

test('noise between clear lines gets no claim, and changes nothing', async () => {
    await find(`Puzzle of the week\n${NOISE}\nGood luck to you all`);
    expect(screen.queryByText(CLAIM)).toBeNull();
    expect(control('button', 'Cipher: Caesar')).toBeOnTheScreen();
    expect(field('Shift')).toHaveDisplayValue('3');
});
