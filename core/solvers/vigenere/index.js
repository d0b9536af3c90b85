import { periodCost } from '../../analysis/period_evidence';
import { MAX_KEYWORD_LENGTH } from '../../ciphers/vigenere';
import { spacingsOf } from '../../english/spacing';
import { isConvincing } from '../../english/verdict';
import { END_OF_TURN } from '../turns';
import { beamKeys } from './beam';
import { createKeyJudge, lengthCost } from './key_judge';

// More letters add time and no certainty.
const MOST_LETTERS = 1000;
const FEWEST_ROWS = 2.5;
// The cheapest English and the cheapest key, for each letter. A length that would lose even so is not tried.
const LEAST_MEAN = 4.5;
const SURE_ERROR = 0.01;
const RUNNERS_UP = 6;

/** Each round tries more lengths, up to `lag` behind the likeliest, with more `work`: a beam's width times its letters. */
const ROUNDS = [
    { most: 2, lag: 30, work: 2500 },
    { most: 8, lag: 60, work: 8000 },
    { most: 40, lag: 100, work: 1500 },
    { most: 8, lag: 80, work: 24000 },
];

/** The key lengths, likeliest first, by how English the letters of each column are under its best shifts. */
function* rankLengths(letters) {
    const longest = Math.min(MAX_KEYWORD_LENGTH, Math.max(1, letters.length / FEWEST_ROWS));
    const ranked = [];
    for (let length = 1; length <= longest; length++) {
        ranked.push({ length, cost: periodCost(letters, length) + lengthCost(length) });
        yield;
    }
    return ranked.sort((a, b) => a.cost - b.cost);
}

/** A key's halves, and its thirds: a multiple of the true length reads nearly as well as the length itself. */
const partsOf = (shifts) =>
    [2, 3]
        .filter((parts) => shifts.length % parts === 0)
        .map((parts) => shifts.length / parts)
        .map((size) =>
            Array.from({ length: shifts.length / size }, (_, i) => shifts.slice(i * size, (i + 1) * size)),
        );

function readingsOf({ letters: all, spacing, isNew }, model) {
    const letters = all.subarray(0, Math.min(MOST_LETTERS, isNew.lastIndexOf(1) + 1));
    return spacingsOf(spacing).map(({ isSpaced, marks, surcharge }) => {
        const reading = {
            letters,
            marks: marks.subarray(0, letters.length),
            tables: isSpaced ? model.spaced : model.unspaced,
            surcharge: (surcharge * letters.length) / all.length,
        };
        return { ...reading, ...createKeyJudge(reading, model) };
    });
}

function* search(ciphertext, { model, propose }) {
    const readings = readingsOf(ciphertext, model);
    const { letters } = readings[0];
    const ranked = yield* rankLengths(letters);
    let best = { total: Infinity };
    let standing = null;

    function* tryKeys(reading, keys) {
        const found = yield* reading.bestOf(keys, best.total);
        if (found[0].total < best.total) {
            best = { ...found[0], length: found[0].key.keyword.length, reading };
            standing = yield* propose([best]);
        }
        return found;
    }

    for (const round of ROUNDS) {
        // Once a key convinces, one wider beam on its length is the last try.
        const isLast = standing && isConvincing(standing);
        const lengths = isLast
            ? [best]
            : ranked.slice(0, round.most).filter(({ cost }) => cost <= ranked[0].cost + round.lag);
        const found = [];
        for (const reading of readings) {
            if (standing && isConvincing(standing) && reading !== best.reading) continue;
            for (const { length } of lengths) {
                if (LEAST_MEAN * (length + letters.length) > best.total) continue;
                found.push(...(yield* tryKeys(reading, yield* beamKeys(reading, model, length, round.work))));
                if (round !== ROUNDS[0]) yield END_OF_TURN;
            }
        }
        for (const keys of partsOf(best.shifts.subarray(0, best.length))) yield* tryKeys(best.reading, keys);
        standing = yield* propose(found.sort((a, b) => a.total - b.total).slice(0, RUNNERS_UP));
        if (isLast || (isConvincing(standing) && standing.error < SURE_ERROR)) return;
        yield END_OF_TURN;
    }
}

export const vigenereSearch = { fewestLetters: 12, search };
