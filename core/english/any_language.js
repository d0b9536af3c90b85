// A letter model so loose that German, Spanish, Latin or a list of names fit it, at under 12 a letter, and with X for
// a space or without.
import { SYMBOLS, TRIGRAM_SLOTS } from '../fitness/quadgram_index';
import { costOf, probabilityOf } from './costs';
import { X } from './x_spacing';

// The weights of chance, of X, and of English after none, one and two letters. Flat around these on eight languages.
const WEIGHTS = { chance: 0.08, x: 0.04, singles: 0.14, pairs: 0.34, triples: 0.4 };
const PAIR_SLOTS = SYMBOLS ** 2;

/** The cost of a letter after the two before it, from the tables of a letter model. */
export function* loosen([singles, pairs, triples]) {
    const shares = Float32Array.from({ length: 256 }, (_, cost) => probabilityOf(cost));
    const table = new Float32Array(TRIGRAM_SLOTS);
    for (let i = 0; i < TRIGRAM_SLOTS; i++) {
        const [letter, pair] = [i % SYMBOLS, i % PAIR_SLOTS];
        // A space tells nothing of what follows.
        const afterX = pair - letter === X * SYMBOLS;
        const afterOne = shares[afterX ? singles[letter] : pairs[pair]];
        const afterTwo = afterX || i - pair === X * PAIR_SLOTS ? afterOne : shares[triples[i]];
        table[i] = costOf(
            WEIGHTS.chance / 26 +
                (letter === X ? WEIGHTS.x : 0) +
                WEIGHTS.singles * shares[singles[letter]] +
                WEIGHTS.pairs * afterOne +
                WEIGHTS.triples * afterTwo,
        );
        if (pair === 0) yield;
    }
    return table;
}

/** What the letter at `place` costs in any language. */
export const looseCostAt = ({ loose }, letters, place) =>
    loose[((letters[place - 2] ?? X) * SYMBOLS + (letters[place - 1] ?? X)) * SYMBOLS + letters[place]];

// More letters add time and no certainty. The golden ratio spreads them over the text, and over a key's columns.
const SAMPLE_LETTERS = 1000;
const GOLDEN = 0.6180339887;

/** The mean cost in any language of the letters that `isEvidence` flags. */
export function looseMean(model, letters, isEvidence) {
    const { length } = letters;
    let [cost, count] = [0, 0];
    for (let i = 0; i < Math.min(length, SAMPLE_LETTERS); i++) {
        const place = length > SAMPLE_LETTERS ? Math.floor(((i * GOLDEN) % 1) * length) : i;
        cost += isEvidence[place] * looseCostAt(model, letters, place);
        count += isEvidence[place];
    }
    return cost / count;
}
