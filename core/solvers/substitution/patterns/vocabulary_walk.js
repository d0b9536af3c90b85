// Tries every word as the keyword, in every layout. It reads texts that are too short to give up any letter for sure.
import { topItems } from '../../../analysis/top_items';
import { TRIGRAM_SLOTS } from '../../../fitness/quadgram_index';
import { toLetters } from '../../../text/alphabet';
import { costAsKeyword, FORMS, keywordKey, LAYOUTS, writeRow } from './keywords';

const SAMPLE_LETTERS = 40;
// A key is dropped once its letters cost more than this each, past a slack. English costs about 8, and noise 17.
const PER_LETTER = 10;
const SLACK = 22;
const SHORTLIST = 30;
const WORDS_PER_STEP = 32;
// Common words come first, so the walk can often end early.
const WORDS_PER_LEG = 11000;

// Rows stand twice over, so that a turn needs no remainder.
const IN_ORDER = Uint8Array.from({ length: 52 }, (_, place) => place % 26);

/** Calls `pass(turn, excess)` for each turn at which the sample could be English, where `to[from[letter] + turn]` is plain. */
function tryTurns(sample, from, to, tables, pass) {
    const [singles, pairs, triples, quadgrams] = tables;
    const [a, b, c] = [from[sample[0]], from[sample[1]], from[sample[2]]];
    const { length } = sample;
    for (let turn = 0; turn < 26; turn++) {
        const one = to[a + turn];
        const two = one * 27 + to[b + turn];
        let index = two * 27 + to[c + turn];
        let excess = singles[one] + pairs[two] + triples[index] - 3 * PER_LETTER;
        for (let i = 3; excess <= SLACK && i < length; i++) {
            index = (index % TRIGRAM_SLOTS) * 27 + to[from[sample[i]] + turn];
            excess += quadgrams[index] - PER_LETTER;
        }
        if (excess <= SLACK) pass(turn, excess);
    }
}

/** Gives the legs of the walk. Each is a generator of the keys that its words give, the best by the letter model. */
export function legsOfWalk(letters, { vocabulary, unspaced }) {
    const sample = letters.subarray(0, SAMPLE_LETTERS);
    const row = new Uint8Array(52);
    const placesInRow = new Uint8Array(26);
    const nextWord = /\S+/g;
    let id = 0;

    function* leg() {
        const passed = [];
        let word, form;
        function pass(turn, excess) {
            const layout = LAYOUTS.find(({ name, turn: each }) => name === form.name && each === turn);
            if (layout) passed.push({ layout, word, id, cost: excess + layout.cost + costAsKeyword(id) });
        }
        for (let left = WORDS_PER_LEG, match; left > 0 && (match = nextWord.exec(vocabulary)); left--) {
            id++;
            word = toLetters(match[0]);
            writeRow(row, word);
            row.copyWithin(26, 0, 26);
            for (let place = 0; place < 26; place++) placesInRow[row[place]] = place;
            for (form of FORMS)
                tryTurns(
                    sample,
                    form.keysCipher ? placesInRow : IN_ORDER,
                    form.keysPlain ? row : IN_ORDER,
                    unspaced,
                    pass,
                );
            if (id % WORDS_PER_STEP === 0) yield;
        }
        return topItems(passed, (a, b) => a.cost - b.cost, SHORTLIST).map((each) =>
            keywordKey(each.layout, { cost: costAsKeyword(each.id), words: [[...each.word]] }),
        );
    }
    return Array.from({ length: 6 }, leg);
}
