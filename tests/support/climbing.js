import { createSearchStream } from '../../core/random';
import { runAtOnce } from '../../core/slices';
import { readCiphertext } from '../../core/solvers/ciphertext';
import { climbsOf } from '../../core/solvers/substitution/climbs';
import { placeCrib } from '../../core/solvers/substitution/crib_placings';
import { createFindings } from '../../core/solvers/substitution/findings';
import { givenByLocks } from '../../core/solvers/substitution/givens';
import { shareAlike } from '../../core/solvers/substitution/restarts';
import { prepareTracks } from '../../core/solvers/substitution/tracks';
import { countLetters, invert, toLetters } from '../../core/text/alphabet';
import { ALPHABET_KEY, encrypt } from './samples';

const TRUE_KEY = invert(toLetters(ALPHABET_KEY.alphabet));

/** The parts of a Substitution search, set up on an enciphered text so that each can be run alone. */
export function climbingOn(plain, model, crib) {
    const ciphertext = runAtOnce(readCiphertext(encrypt('substitution', ALPHABET_KEY, plain)));
    const { letters } = ciphertext;
    const context = { model, ciphertext, counts: countLetters(letters), draw: createSearchStream(1) };
    const given = givenByLocks({});
    const tracksOf = runAtOnce(prepareTracks(ciphertext, model));
    const givens = crib ? runAtOnce(placeCrib(toLetters(crib), tracksOf(given), context)) : [given];
    const tracks = givens.flatMap(tracksOf);
    return {
        ...ciphertext,
        context,
        tracks,
        findings: createFindings(tracks, given, context),
        climbs: tracks.map((track) => runAtOnce(climbsOf(track, context))),
        reads: ({ key }) => shareAlike(letters, key, TRUE_KEY) >= 0.9,
    };
}
