// Judges every search's proposals on one scale: the cost of the plaintext, plus that of naming the key.
import { runOnCharacters, runOnLetters } from '../ciphers';
import { createPlaintextJudge, oddityCost } from '../english/plaintext_cost';
import { chanceOfRival } from '../english/verdict';
import { splitMessage } from '../text/message';

// Readings that differ in fewer of their letters than this are the same one, with a slip.
const CLEARLY_DIFFERENT = 0.1;
const COMPARED_LETTERS = 2000;

const NO_READING = { margin: -Infinity, mean: Infinity };

function differingShare({ letters: a }, { letters: b }) {
    const count = Math.min(a.length, COMPARED_LETTERS);
    let differing = 0;
    for (let i = 0; i < count; i++) if (a[i] !== b[i]) differing++;
    return differing / count;
}

const areSame = (a, b) => a === b || a.every((item, i) => item === b[i]);

const areAlike = (a, b) => areSame(a.letters, b.letters) && areSame(a.gaps, b.gaps);

function* decipher(job, ciphertext) {
    if (job.key.moves !== 'all') return runOnLetters(job, ciphertext);
    const plain = runOnCharacters(job, ciphertext.text);
    yield;
    return splitMessage(plain);
}

export function createRanking(ciphertext, model) {
    const judge = createPlaintextJudge(model, ciphertext.isNew);
    const seen = new Set();
    /** Cheapest first. */
    const readings = [];

    function* weigh(message, keyCost) {
        const { cost, mean } = yield* judge(message.letters, message.gaps, readings[0]?.mean);
        yield;
        const margin = ciphertext.chanceCost - cost - keyCost;
        return {
            message,
            mean,
            margin,
            letters: ciphertext.newLetters,
            total: cost + keyCost + oddityCost(message),
        };
    }

    function* addOne(cipher, { key, keyCost, error = 0, findDoubts }) {
        const name = cipher + JSON.stringify(key);
        if (seen.has(name)) return;
        seen.add(name);
        const message = yield* decipher({ cipher, key, mode: 'decrypt' }, ciphertext);
        yield;
        const reading = { cipher, key, error, findDoubts, ...(yield* weigh(message, keyCost)) };
        yield;
        const twin = readings.findIndex((other) => areAlike(other.message, message));
        if (readings[twin]?.total <= reading.total) return;
        if (twin >= 0) readings.splice(twin, 1);
        readings.push(reading);
        readings.sort((a, b) => a.total - b.total);
    }

    /** Judges a search's proposals, and gives that search's best reading so far. */
    function* add(cipher, proposals) {
        for (const proposal of proposals) yield* addOne(cipher, proposal);
        return readings.find((reading) => reading.cipher === cipher) ?? NO_READING;
    }

    /** The chance that the true reading is a better or a clearly different one: among those ranked, or `other`. */
    function riskOf(reading, other) {
        const isRival = ({ message, total }) =>
            (total < reading.total && !areAlike(message, reading.message)) ||
            differingShare(message, reading.message) > CLEARLY_DIFFERENT;
        const totals = [readings.find(isRival), [other].find(isRival)].map(
            (rival) => rival?.total ?? Infinity,
        );
        return chanceOfRival(Math.min(...totals) - reading.total);
    }

    return { readings, add, weigh, riskOf };
}
