import packed from '../../assets/english/word_model.json';
import { splitWords } from '../../core';
import { loadWords } from '../../core/english/model';
import { createJudge } from '../../core/english/judge';
import { oddityCost } from '../../core/english/oddities';
import { findNewLetters } from '../../core/english/repetition';
import { verdictOn } from '../../core/english/verdict';
import { costAsWords, createParse, noBreaks } from '../../core/english/parse';
import { runAtOnce } from '../../core/slices';
import { toLetters } from '../../core/text/alphabet';
import { splitMessage } from '../../core/text/message';
import { ENGLISH, seededRandom } from '../support/samples';

let words;
beforeAll(async () => (words = await loadWords()));

function judged(text, ceiling) {
    const message = splitMessage(text);
    return runAtOnce(createJudge(words)(message, runAtOnce(findNewLetters(message.letters)), ceiling));
}

test('the last word of the vocabulary is known', () => {
    const vocabulary = packed.vocabulary.split(' ');
    const letters = toLetters(vocabulary.at(-1));
    expect(words.wordAt[letters.reduce((node, letter) => words.children[26 * node + letter], 0)]).toBe(
        vocabulary.length,
    );
});

test.each([
    ['word pairs', 'it was the end of the day', 'the the of it day end was'],
    ['word breaks', 'the rapist is now here with us', 'th erapis tisno wher ewit hus'],
    ['the spelling of unknown words', 'he met mister brandleton', 'he met mister bnrtdlaeno'],
])('the judge knows %s', (_, better, worse) => {
    expect(judged(better).cost).toBeLessThan(judged(worse).cost - 20);
});

test('beside a rival that is noise too, the judge gives up only after a long opening of noise', () => {
    const isFollowed = (noise, copies, ceiling) => {
        const text = seededRandom(1).letters(noise) + ENGLISH.replace(/\W/g, '').repeat(copies);
        return judged(text, ceiling).costsTo.length > text.length;
    };
    expect(isFollowed(2000, 1, 30)).toBe(false);
    expect(isFollowed(2000, 1, Infinity)).toBe(true);
    expect(isFollowed(2000, 20, 30)).toBe(true);
    expect(isFollowed(400, 1, 30)).toBe(true);
});

test('a phrase typed again adds no cost, and so no evidence', () => {
    const phrase = 'this says nothing new to us ';
    expect(judged(phrase.repeat(14)).cost).toBeCloseTo(judged(phrase).cost, -1);
});

test('the rise from a changed letter is what a new parse gives', () => {
    const [right, wrong] = [
        'WEWEREALLTHEREINTHEMORNINGANDTHEYWERENOT',
        'WEWEREALLTHEREINTHEMORKINGANDTHEYWERENOT',
    ].map(toLetters);
    const parse = createParse(words, { marks: noBreaks(right.length) });
    parse.follow(right);
    const rise = costAsWords(words, wrong) - parse.cost();
    expect(rise).toBeGreaterThan(20);
    expect(parse.riseOf(wrong, [22], Infinity)).toBe(rise);
});

test('stray capitals, spaces and punctuation cost, and ordinary ones do not', () => {
    const texts = [
        '“Well,” he said (twice) - it’s 10:30.\n\nGo!',
        ' Go on',
        'go On',
        'Go oN',
        'Go ,on',
        'Go  on',
    ];
    expect(texts.map((text) => oddityCost(splitMessage(text)) > 0)).toEqual([
        false,
        true,
        true,
        true,
        true,
        true,
    ]);
});

const BENDS = { bendsText: true };

test.each([
    [{}, 'english'],
    [{ margin: 25 }, 'doubtful'],
    [{ margin: 5 }, 'notEnglish'],
    [{ mean: 9.5, traits: BENDS }, 'doubtful'],
    [{ mean: 9.5, count: 16 }, 'english'],
    [{ mean: 10.5, traits: BENDS }, 'notEnglish'],
    [{ mean: 12, traits: { shufflesText: true } }, 'doubtful'],
    [{ mean: 12, traits: { shufflesText: true }, isSpaced: true }, 'keyFound'],
    [{ mean: 12 }, 'keyFound'],
    [{ mean: 13, isForeign: true, cost: 1180, wordCost: 1300 }, 'keyFound'],
    [{ mean: 14, isForeign: true, cost: 1290, wordCost: 1400 }, 'doubtful'],
    [{ mean: 15, wordCost: 1500 }, 'notEnglish'],
    [{ mean: 15, wordCost: 1500, cribMargin: 50 }, 'doubtful'],
    [{ noise: { excess: 100, length: 12 } }, 'keyFound'],
    [{ noise: { excess: 300, length: 40 } }, 'doubtful'],
    [{ risk: 0.2 }, 'doubtful'],
    [{ error: 0.08 }, 'doubtful'],
])('a good reading but for %j is %s', (flaw, verdict) => {
    expect(
        verdictOn({
            margin: 200,
            mean: 6,
            count: 100,
            wordCost: 600,
            chance: 1400,
            noise: { excess: 0 },
            ...flaw,
        }),
    ).toBe(verdict);
});

test('a word may follow the second-best split', async () => {
    expect(await splitWords('ishantgoatanyratesaidalice')).toMatch('shant go at any');
});

test('word breaks keep an accented letter that is clear', async () => {
    expect(
        await splitWords('meetatthecafébehindthestation', { before: '', after: '', skipsAccents: true }),
    ).toBe('meet at the café behind the station');
});

test.each([
    ['ANYSU FFICI ENTLY', 'ANY SUFFICIENTLY'],
    [
        'Meetm e,att heold mill. Say"y es"at 10:30tonight!\nDon\'tbelate',
        'Meet me, at the old mill. Say "yes" at 10:30 tonight! Don\'t be late',
    ],
    ['', ''],
    ['12 34', '12 34'],
    // The second-best split wins here once the next word is known.
    ['docatseatbats', 'do cats eat bats'],
    ['hello world again', 'hello world again'],
    ['THEXR USSIA NSXAR EXCOM INGX', 'THE RUSSIANS ARE COMING'],
    ['SIXXMENXLEAVEXNEXTXWEEKXBYXTAXI', 'SIX MEN LEAVE NEXT WEEK BY TAXI'],
    ['SIXBOXESOFEXTRAWAX', 'SIX BOXES OF EXTRA WAX'],
    [
        "Hesaid,\"go(now).\"Then[see]thedogs'bones—and'cats',too.(Yes)",
        "He said, \"go (now).\" Then [see] the dogs' bones — and 'cats', too. (Yes)",
    ],
    ['12menand$3.50each;well-known', '12 men and $3.50 each; well-known'],
])('word breaks turn %j into %j', async (text, spaced) => expect(await splitWords(text)).toBe(spaced));
