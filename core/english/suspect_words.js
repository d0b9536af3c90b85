import { quadgramAt } from '../fitness/quadgram_index';
import { runAtOnce } from '../slices';
import { createParser } from './cheapest_parse';
import { UNKNOWN } from './word_model';

// A letter is suspect if another in its place makes the words this much cheaper.
const SUSPECT_GAIN = 20;
// The words are asked only about the few letters whose quadgrams score best there.
const RIVALS = 3;

/** The letters that would suit a place better, by the quadgrams that hold it. */
function rivalsAt(place, letters, lookup) {
    const scores = new Int32Array(26);
    const last = Math.min(place, letters.length - 4);
    for (let start = Math.max(0, place - 3); start <= last; start++) {
        const weight = 27 ** (start + 3 - place);
        let index = quadgramAt(letters, start) - weight * letters[place];
        for (let letter = 0; letter < 26; letter++, index += weight) scores[letter] += lookup[index];
    }
    const rivals = [];
    for (let letter = 0; letter < 26; letter++)
        if (scores[letter] > scores[letters[place]]) rivals.push(letter);
    return rivals.sort((a, b) => scores[b] - scores[a]).slice(0, RIVALS);
}

/**
 * The words of a text, each `{ start, end }`, that are unknown or a slip away from far likelier ones. Without spaces
 * a slip often splits one word into several short ones, so a rival letter is free to move the breaks.
 */
export function findSuspectWords(model, message, lookup) {
    const { letters } = message;
    const { parse } = runAtOnce(createParser(model)(message));
    const changed = letters.slice();
    function isSlip(place) {
        const isBetter = (rival) => {
            changed[place] = rival;
            return parse.riseOf(changed, [place], 0) <= -SUSPECT_GAIN;
        };
        const hasBetter = rivalsAt(place, letters, lookup).some(isBetter);
        changed[place] = letters[place];
        return hasBetter;
    }
    return parse
        .words()
        .filter(
            ({ id, start, end }) =>
                id === UNKNOWN || letters.subarray(start, end).some((_, i) => isSlip(start + i)),
        );
}
