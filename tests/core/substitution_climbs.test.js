// The parts of the search cover for each other in a whole solve, so each is held to a figure of its own.
import { loadScorer } from '../../core';
import { loadEnglish } from '../../core/english/model';
import { runAtOnce } from '../../core/slices';
import { createRestarts } from '../../core/solvers/substitution/restarts';
import { capitalsOf } from '../../core/text/message';
import { climbingOn } from '../support/climbing';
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

test('one restart, with its mendings, reads most texts of 45 letters', () => {
    function restarted({ tracks, context, findings }) {
        function* neverSure() {
            return { margin: 0 };
        }
        runAtOnce(createRestarts(tracks, context, findings, neverSure)(0));
        return findings.best();
    }
    expect(countRead(45, restarted)).toBeGreaterThanOrEqual(42);
});
