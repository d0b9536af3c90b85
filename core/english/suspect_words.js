import { runAtOnce } from '../slices';
import { createParser } from './cheapest_parse';
import { UNKNOWN } from './word_model';

// A word is suspect if changing one letter makes it this much cheaper between its neighbours.
const SUSPECT_GAIN = 24;

function wordFrom({ children, wordAt }, node, letters, from, to) {
    for (let i = from; i < to && node !== 0; i++) node = children[26 * node + letters[i]];
    return wordAt[node];
}

/** The known words that differ from these letters in one place at most. */
function wordsNear(model, letters, { start, end }) {
    const near = [];
    for (let i = start, node = 0; i < end && (i === start || node !== 0); i++) {
        for (let letter = 0; letter < 26; letter++) {
            const word = wordFrom(model, model.children[26 * node + letter], letters, i + 1, end);
            if (word !== UNKNOWN) near.push(word);
        }
        node = model.children[26 * node + letters[i]];
    }
    return near;
}

/** The words of a text, each `{ start, end }`, that are unknown or a slip away from a far likelier one. */
export function findSuspectWords(model, { letters, gaps }) {
    const words = runAtOnce(createParser(model)({ letters, gaps })).parse.words();
    return words.filter((word, i) => {
        if (word.id === UNKNOWN) return true;
        const [before, after] = [words[i - 1], words[i + 1]].map((neighbour) => neighbour?.id ?? UNKNOWN);
        const costBetween = (id) => model.costAfter(before, id) + model.costAfter(id, after);
        const limit = costBetween(word.id) - SUSPECT_GAIN;
        return wordsNear(model, letters, word).some((id) => costBetween(id) <= limit);
    });
}
