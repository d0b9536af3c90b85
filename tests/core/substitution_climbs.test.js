// The parts of the search cover for each other in a whole solve, so each is held to a figure of its own.
import { loadScorer } from '../../core';
import { loadEnglish } from '../../core/english/model';
import { runAtOnce } from '../../core/slices';
import { createRestarts } from '../../core/solvers/substitution/restarts';
import { toCapitals } from '../../core/text/alphabet';
import { capitalsOf } from '../../core/text/message';
import { climbingOn } from '../support/climbing';
import { ENGLISH } from '../support/samples';
import { openings } from '../support/solving';

let model;
beforeAll(async () => (model = await loadEnglish(await loadScorer())));

/** How many of 60 texts without word breaks the key from `climb` reads. */
const countRead = (letters, climb) =>
    openings(60, letters)
        .map((plain) => climbingOn(capitalsOf(plain), model))
        .filter((climbing) => climbing.reads(climb(climbing))).length;

const annealed = ({ climbs: [climbs] }) => runAtOnce(climbs.byAnnealing());

test('annealing reads a text of 60 letters three times in ten', () => {
    const reads = openings(60, 60).flatMap((plain) => {
        const climbing = climbingOn(capitalsOf(plain), model);
        return Array.from({ length: 8 }, () => annealed(climbing)).filter(climbing.reads);
    });
    expect(reads.length).toBeGreaterThanOrEqual(140);
});

test('one beam reads most texts of 50 letters', () => {
    expect(countRead(50, ({ climbs: [climbs] }) => runAtOnce(climbs.byBeam(300)))).toBeGreaterThanOrEqual(35);
});

test('a mending reads texts that a polish leaves with wrong words', () => {
    const mended = (climbing) => runAtOnce(climbing.climbs[0].byMending(annealed(climbing).key, 0));
    expect(countRead(60, mended) - countRead(60, annealed)).toBeGreaterThanOrEqual(7);
});

/** The best finding of one restart. */
function restarted({ tracks, context, findings }) {
    function* neverSure() {
        return { margin: 0 };
    }
    runAtOnce(createRestarts(tracks, context, findings, neverSure)(0));
    return findings.best();
}

test('one restart, with its mendings, reads most texts of 45 letters', () => {
    expect(countRead(45, restarted)).toBeGreaterThanOrEqual(42);
});

test('one restart glances at all the places of a crib in a short text', () => {
    const climbings = openings(20, 35)
        .map(capitalsOf)
        .map((plain) => climbingOn(plain, model, plain.slice(-5)));
    expect(climbings.filter((climbing) => climbing.reads(restarted(climbing))).length).toBeGreaterThanOrEqual(
        16,
    );
});

test('a crib is tried at the start first, though it suits another place better', () => {
    const { letters, tracks } = climbingOn(ENGLISH, model, 'BAD');
    const [start, next] = [...new Set(tracks.map(({ given }) => given))];
    const readAt = (given, place) =>
        toCapitals(letters.subarray(place, place + 3).map((letter) => given[letter]));
    expect([readAt(start, 0), readAt(next, capitalsOf(ENGLISH).indexOf('BAD'))]).toEqual(['BAD', 'BAD']);
});
