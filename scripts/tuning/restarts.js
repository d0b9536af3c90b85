// Runs Substitution's climbs without any limit, and shows what each limit in restarts.js would have cost.
import { loadScorer } from '../../core';
import { loadEnglish } from '../../core/english/model';
import { runAtOnce } from '../../core/slices';
import { agreementFor, LIMITS, planOf, shareAlike } from '../../core/solvers/substitution/restarts';
import { capitalsOf } from '../../core/text/message';
import { percentOf, printRow } from '../../benchmarks/harness';
import { climbingOn } from '../../tests/support/climbing';
import { ENGLISH } from './texts';
import { openings } from './trials';

const RESTARTS = 5;

/** Each climb of the first restarts on a track, with the best result before it and what a mending makes of it. */
function climbOn(climbing, spacingIndex) {
    const { tracks, climbs, findings, chanceCost, letters, reads } = climbing;
    const { spacing } = tracks[spacingIndex];
    const described = (found) => ({
        ...found,
        isRead: reads(found),
        mean: (found.cost - spacing.surcharge) / letters.length,
        margin: chanceCost - found.cost - findings.shuffledCost,
    });
    const mend = ({ key }, share) => described(runAtOnce(climbs[spacingIndex].byMending(key, share)));
    let best = { cost: Infinity };
    return Array.from({ length: RESTARTS }, (_, restart) => planOf(restart, spacing))
        .flat()
        .map((climb) => {
            const found = described(runAtOnce(climb(climbs[spacingIndex])));
            const step = { letters, found, mended: mend(found, 0), before: best, mend };
            [best] = [best, found, step.mended].sort((a, b) => a.cost - b.cost);
            return { ...step, best };
        });
}

/** A row for each of some values around the one in use. */
function printChoices(name, values, heading, figureFor) {
    printRow(name, heading);
    for (const value of values)
        printRow(value === LIMITS[name] ? `${value}, in use` : value, figureFor(value));
    print('');
}

function tuneMending(runs) {
    const steps = runs.flat();
    const rescues = steps.filter(({ before, found, best }) => !before.isRead && !found.isRead && best.isRead);
    const figureBy = (passes) => (value) =>
        [rescues, steps].map((some) => percentOf(some, (step) => passes(step, value))).join(' / ');
    const heading = `Let through: of ${rescues.length} mendings that first read a text / of all`;
    const isNear = ({ found, before }, lag) => found.cost < before.cost + lag;
    printChoices('mendingLag', [10, 20, 40, 60, 80], heading, figureBy(isNear));
    printChoices(
        'mendingMean',
        [9, 10, 10.5, 11, 12],
        heading,
        figureBy(({ found }, mean) => found.mean < mean),
    );

    const stuck = runs.map(([, second]) => second).filter(({ best }) => !best.isRead);
    printChoices(
        'shakenShare',
        [0, 0.2, 0.4, 0.6, 0.8],
        `Read, of ${stuck.length} left by a restart`,
        (share) => percentOf(stuck, ({ best, mend }) => mend(best, share).isRead),
    );
}

function tuneAgreement(runs) {
    const pairs = runs.flat().filter(({ before }) => before.key);
    const [right, wrong] = [true, false].map((isRead) =>
        pairs.filter(({ before, found }) => before.isRead === isRead && found.isRead === isRead),
    );
    printChoices(
        'sameReading',
        [0.7, 0.8, 0.85, 0.9, 0.95],
        'Alike: two right results / two wrong ones',
        (share) =>
            [right, wrong]
                .map((some) =>
                    percentOf(
                        some,
                        ({ letters, before, found }) => shareAlike(letters, before.key, found.key) >= share,
                    ),
                )
                .join(' / '),
    );

    // A wrong best that a later climb puts right must not have had the agreement that it needed.
    const holds = runs.flatMap((steps) =>
        steps.map(({ letters, best }, i) => ({
            needed: agreementFor(best),
            isPutRight: !best.isRead && steps.at(-1).best.isRead,
            agreeing: steps
                .slice(0, i + 1)
                .filter(({ found }) => shareAlike(letters, found.key, best.key) >= LIMITS.sameReading).length,
        })),
    );
    printRow(
        'Agreement needed',
        'Best results',
        'Wrong, and later put right',
        'Most climbs that agreed on such a one',
    );
    for (const needed of [...new Set(holds.map((hold) => hold.needed))].sort((a, b) => a - b)) {
        const all = holds.filter((hold) => hold.needed === needed);
        const wrongOnes = all.filter(({ isPutRight }) => isPutRight);
        printRow(
            needed,
            all.length,
            wrongOnes.length,
            Math.max(0, ...wrongOnes.map(({ agreeing }) => agreeing)),
        );
    }
    print('');
}

/** `pairs` hold the steps under the true spacing and under the false one. */
function tuneHopelessLag(pairs) {
    const lagOf = ([, a], [, b]) => (a.best.cost - b.best.cost) / a.letters.length;
    printChoices(
        'hopelessLag',
        [0.5, 1, 1.5, 2, 3],
        'Given up after a restart: the true spacing / the false one',
        (lag) =>
            [
                percentOf(pairs, ([a, b]) => lagOf(a, b) >= lag),
                percentOf(pairs, ([a, b]) => lagOf(b, a) >= lag),
            ].join(' / '),
    );
}

export async function tune() {
    const model = await loadEnglish(await loadScorer());
    const textsOf = (letters, count) => openings(ENGLISH, count, [letters]);
    const underEach = (plain) => {
        const climbing = climbingOn(plain, model);
        return climbing.tracks.map((_, i) => climbOn(climbing, i));
    };
    const unspaced = [...textsOf(50, 300), ...textsOf(75, 150)].map(
        (plain) => underEach(capitalsOf(plain))[0],
    );
    const withFalseBreaks = (plain) => capitalsOf(plain).replace(/(..)(.{6})(.{3})(.{4})/g, '$1 $2 $3 $4 ');
    const pairs = [
        ...textsOf(50, 75).map(underEach),
        ...textsOf(50, 75).map((plain) => underEach(withFalseBreaks(plain)).reverse()),
    ].filter((pair) => pair.length === 2);
    const runs = [...unspaced, ...pairs.map(([steps]) => steps)];
    tuneMending(runs);
    tuneAgreement(runs);
    tuneHopelessLag(pairs);
}
