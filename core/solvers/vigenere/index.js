import { periodCost } from '../../analysis/period_evidence';
import { MAX_KEYWORD_LENGTH } from '../../ciphers/vigenere';
import { spacingsOf } from '../../english/plaintext_cost';
import { isConvincing } from '../../english/verdict';
import { keyAlong, searchShifts } from './beam';
import { createKeyJudge, lengthCost } from './key_judge';

// More letters add time and no certainty.
const MOST_LETTERS = 1000;
const BEAM_ROWS = 8;
const BEAM_LETTERS = 64;
const FEWEST_ROWS = 2.5;

/** Each round tries more lengths, with more `work` for each: the beam's width times its letters. */
const ROUNDS = [
    { lengths: 2, lag: 30, work: 2500 },
    { lengths: 6, lag: 60, work: 10000 },
    { lengths: 10, lag: 80, work: 40000 },
];
const NARROWEST_BEAM = 16;
const WIDEST_BEAM = 600;
// A long key's beam runs on by this many columns, and keeps half of them.
const OVERLAP = 12;
const JUDGED_LETTERS = 1500;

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

/** The keys that a beam finds for one length. */
function* beamKeys({ letters, marks, tables }, model, length, work) {
    const used = Math.min(letters.length, Math.max(BEAM_LETTERS, BEAM_ROWS * length));
    const width = Math.min(WIDEST_BEAM, Math.max(NARROWEST_BEAM, Math.round(work / used)));
    const beam = { length, width, steps: length > OVERLAP / 2 + 4 ? length + OVERLAP : length };
    const paths = yield* searchShifts({ letters: letters.subarray(0, used), marks, tables }, model, beam);
    const firsts = beam.steps > length ? [OVERLAP / 2, OVERLAP] : [0];
    return paths
        .slice(0, Math.ceil(Math.min(JUDGED_LETTERS, work / 2) / letters.length / firsts.length))
        .flatMap((path) => firsts.map((first) => keyAlong(path, beam, first)));
}

function* search(ciphertext, { model, standing }) {
    const size = Math.min(MOST_LETTERS, ciphertext.isNew.lastIndexOf(1) + 1);
    const letters = ciphertext.letters.subarray(0, size);
    const ranked = yield* rankLengths(letters);
    const readings = spacingsOf(ciphertext.spacing).map(({ isSpaced, marks, surcharge }) => ({
        letters,
        marks: marks.subarray(0, size),
        tables: isSpaced ? model.spaced : model.unspaced,
        surcharge: (surcharge * size) / ciphertext.letters.length,
    }));
    const judges = readings.map((reading) => createKeyJudge(reading, model));
    let best = { total: Infinity };

    for (const { lengths, lag, work } of ROUNDS) {
        const isEasing = isConvincing(standing());
        const wanted = isEasing
            ? [best.length]
            : ranked
                  .filter(({ cost }, rank) => rank < lengths && cost <= ranked[0].cost + lag)
                  .map(({ length }) => length);
        const proposals = [];
        for (const [which, reading] of readings.entries()) {
            if (best.mean < 8 && best.which !== which) continue;
            for (const length of wanted) {
                // Even if its plaintext were the most ordinary English, so long a key could not win.
                if (length * 6 + 4.5 * size > best.total) continue;
                const found = yield* judges[which].bestOf(
                    yield* beamKeys(reading, model, length, work),
                    best.total,
                );
                if (found[0].total < best.total) best = { ...found[0], length, which };
                proposals.push(...found);
            }
        }
        yield proposals.sort((a, b) => a.total - b.total).slice(0, 6);
        const { error } = standing();
        if (isConvincing(standing()) && (isEasing || error < 0.01)) return;
    }
}

export const vigenereSearch = { fewestLetters: 12, search };
