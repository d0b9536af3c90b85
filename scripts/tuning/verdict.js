// Each row derives one limit of core/english/verdict.js from the tuning texts, by the rule that it states.
import { percentOf, printRow } from '../../benchmarks/harness';
import { CIPHERS } from '../../core/ciphers';
import { excessOf, foreignGainOf, hasNoise, isClaimed, LIMITS } from '../../core/english/verdict';
import { encrypt, seededRandom } from '../../tests/support/samples';
import { ENGLISH, FOREIGN } from './texts';
import { openings, quantile, trials } from './trials';

const random = seededRandom(1);
const under = (cipher) => (plain) => encrypt(cipher, CIPHERS[cipher].randomKey(random, 12), plain);
const shuffled = (plain) => random.shuffle(plain).join('');
const asNoise = (plain) => plain.replace(/[a-z]/gi, () => random.letters(1));
// Three letters in four have the same shift, so a wrong key reads most of the text.
const nearlyCaesar = (plain) => encrypt('vigenere', { keyword: `DDD${random.shuffle('KLMNOP')[0]}` }, plain);

function withLetterLost(plain) {
    const [text, at] = [under('vigenere')(plain), random.integer(0, plain.length - 1)];
    return text.slice(0, at) + text.slice(at).replace(/[a-z]/i, '');
}

const row = (name, derived, rule) => printRow(name, LIMITS[name], Number(derived.toPrecision(3)), rule);
const percentWrong = (runs) => percentOf(runs, ({ isRight }) => !isRight);

async function tuneEnglish() {
    const byLength = {};
    for (const letters of [25, 50, 400])
        byLength[letters] = await trials('caesar', openings(ENGLISH, 600, [letters]), under('caesar'));
    const [short, long] = [25, 400].map((letters) => quantile(byLength[letters], 0.98, ({ mean }) => mean));
    row('englishMean', long, '98% of English at 400 letters costs less');
    row('stray', (short - LIMITS.englishMean) * Math.sqrt(25), 'So does 98% at 25 letters, with this');
    row('doubtfulExcess', quantile(byLength[50], 0.995, excessOf), '99.5% at 50 letters is over by less');
    row(
        'noise',
        quantile(byLength[400], 0.99, ({ noise }) => noise.excess),
        '99% at 400 letters has less',
    );
    row(
        'clearNoise',
        quantile(byLength[400], 1, ({ noise }) => noise.excess),
        'All of it has less',
    );
}

async function tuneMargins() {
    const decoys = [
        ...(await trials('caesar', openings(ENGLISH, 600, [4, 6, 8, 12]), asNoise)),
        ...(await trials('railFence', openings(ENGLISH, 300, [10, 15, 25]), shuffled)),
        ...(await trials('scytale', openings(ENGLISH, 300, [10, 15, 25]), shuffled)),
        ...(await trials('vigenere', openings(ENGLISH, 100, [12, 20, 50]), under('substitution'))),
    ];
    row(
        'leastMargin',
        quantile(decoys, 0.99, ({ margin }) => margin),
        '99% of texts with no right key fall short',
    );
    row(
        'sureMargin',
        quantile(decoys, 1, ({ margin }) => margin),
        'All of them do',
    );
}

async function tuneForeign() {
    const overChance = ({ wordCost, chance }) => wordCost - chance;
    const right = await trials('caesar', openings(FOREIGN, 400, [50, 100]), under('caesar'));
    const wrong = await trials('caesar', openings(ENGLISH, 400, [50, 100]), nearlyCaesar);
    row('foreignExcess', quantile(right, 0.99, overChance), '99% of other languages are under it');
    row('foreignGain', quantile(right, 0.03, foreignGainOf), '97% of other languages gain more');
    const claimed = percentOf(wrong, ({ verdict }) => isClaimed(verdict));
    printRow('', '', '', `With these, ${claimed} of English with a letter in four wrong is claimed`);
    const fences = await trials('railFence', openings(ENGLISH, 200, [100, 400]), under('scytale'));
    const nearMisses = [...wrong, ...fences].filter(({ isRight, isForeign }) => !isRight && isForeign);
    row(
        'convincingForeignMargin',
        quantile(nearMisses, 0.99, ({ margin }) => margin),
        '99% of near misses fall short',
    );
}

/** These limits trade wrong claims against right ones withheld, so each is shown with both sides. */
async function tuneDoubts() {
    const hard = [
        ...(await trials('vigenere', openings(ENGLISH, 200, [12, 16, 20]), under('vigenere'))),
        ...(await trials('railFence', openings(ENGLISH, 400, [8, 12, 16]), under('railFence'))),
        ...(await trials('substitution', openings(ENGLISH, 150, [30, 40, 50]), under('substitution'))),
    ].filter((run) => run.margin >= LIMITS.sureMargin && excessOf(run) <= 0);
    const slipped = (await trials('vigenere', openings(ENGLISH, 150, [200]), withLetterLost)).filter(
        hasNoise,
    );
    const sides = (name, runs, valueOf) => {
        const [within, past] = [true, false].map((side) =>
            runs.filter((run) => valueOf(run) <= LIMITS[name] === side),
        );
        printRow(
            name,
            LIMITS[name],
            '',
            `Wrong: ${percentWrong(within)} of ${within.length} up to it, ${percentWrong(past)} of ${past.length} past it`,
        );
    };
    sides('risk', hard, ({ risk }) => risk);
    sides('error', hard, ({ error = 0 }) => error);
    printRow(
        'brokenShare',
        LIMITS.brokenShare,
        '',
        `${slipped.filter(({ noise, count }) => noise.length <= LIMITS.brokenShare * count).length} of ${slipped.length} texts with a letter lost are within it`,
    );
    sides(
        'convincingMargin',
        hard.filter(({ mean }) => mean <= LIMITS.convincingMean),
        ({ margin }) => margin,
    );
}

export async function tune() {
    printRow('Limit', 'In use', 'Derived', 'Rule');
    for (const part of [tuneEnglish, tuneMargins, tuneForeign, tuneDoubts]) await part();
}
