// Tries every word as the keyword, in every layout. It reads texts that are too short to give up any letter for sure.
import { topItems } from '../../../analysis/top_items';
import { START } from '../../../english/word_model';
import { toLetters } from '../../../text/alphabet';
import { costAsKeyword, FORMS, keywordKey, LAYOUTS, rowOf } from './keywords';

const SAMPLE_LETTERS = 40;
// A key is dropped once its letters cost more than this each, past a slack. That keeps 98% of English openings,
// and drops a wrong key after four letters.
const LIMIT = { perLetter: 13, slack: 22 };
const SHORTLIST = 30;
const WORDS_PER_STEP = 32;
// Common words come first, so the walk can often end early.
const LEGS = 6;

// Rows stand twice over, so that a turn needs no remainder.
const IN_ORDER = Uint8Array.from({ length: 52 }, (_, place) => place % 26);

/** Calls `pass(turn, excess)` at each turn that could make the sample English. Plain is `to[from[letter] + turn]`. */
function tryTurns(sample, from, to, tables, pass) {
    // Plain locals throughout: this runs five million turns, on an interpreter.
    const singles = tables[0];
    const pairs = tables[1];
    const triples = tables[2];
    const quadgrams = tables[3];
    const { perLetter, slack } = LIMIT;
    const { length } = sample;
    const [a, b, c] = [from[sample[0]], from[sample[1]], from[sample[2]]];
    for (let turn = 0; turn < 26; turn++) {
        let first = to[a + turn];
        let second = to[b + turn];
        let third = to[c + turn];
        let index = first * 27 + second;
        let excess = singles[first] + pairs[index] + triples[index * 27 + third] - 3 * perLetter;
        for (let i = 3; excess <= slack; i++) {
            if (i === length) {
                pass(turn, excess);
                break;
            }
            const next = to[from[sample[i]] + turn];
            excess += quadgrams[first * 19683 + second * 729 + third * 27 + next] - perLetter;
            first = second;
            second = third;
            third = next;
        }
    }
}

/** The legs of the walk, to be run in order. Each is a generator of its words' best keys, by the letter model. */
export function legsOfWalk(letters, { vocabulary, unspaced }) {
    const sample = letters.subarray(0, SAMPLE_LETTERS);
    const row = new Uint8Array(52);
    const placesInRow = new Uint8Array(26);
    const words = vocabulary.matchAll(/\S+/g);
    let id = 0;

    function* leg() {
        let passed = [];
        let ceiling = Infinity;
        let word;
        const passesOf = FORMS.map(({ name }) => {
            const layouts = LAYOUTS.filter((layout) => layout.name === name);
            return (turn, excess) => {
                const cost = excess + costAsKeyword(id);
                const layout = cost < ceiling && layouts.find((each) => each.turn === turn);
                if (!layout) return;
                passed = topItems(
                    [...passed, { layout, cost, id, word }],
                    (a, b) => a.cost - b.cost,
                    SHORTLIST,
                );
                ceiling = passed[SHORTLIST - 1]?.cost ?? Infinity;
            };
        });

        function tryWord(capitals) {
            id++;
            word = toLetters(capitals);
            rowOf(word, row).copyWithin(26, 0, 26);
            for (let place = 0; place < 26; place++) placesInRow[row[place]] = place;
            FORMS.forEach(({ keysCipher, keysPlain }, i) =>
                tryTurns(
                    sample,
                    keysCipher ? placesInRow : IN_ORDER,
                    keysPlain ? row : IN_ORDER,
                    unspaced,
                    passesOf[i],
                ),
            );
        }

        for (let left = START / LEGS, match; left > 0 && (match = words.next().value); left--) {
            tryWord(match[0]);
            if (id % WORDS_PER_STEP === 0) yield;
        }
        return passed.map((each) =>
            keywordKey(each.layout, { cost: costAsKeyword(each.id), words: [[...each.word]] }),
        );
    }
    return Array.from({ length: LEGS }, leg);
}
