// The answer to a contest's puzzle is written label{like_this}, and the label may be enciphered or not. It is a
// coined name, which the word model takes for gibberish either way.
import { toCapitals } from '../text/alphabet';
import { looseCostAt } from './any_language';

// About half of all labels hold one of these.
const USUAL_PART = /CTF|FLAG/;
const USUAL_PART_COST = 10;
const LONGEST_LABEL = 16;

/** How much less a flag's label costs as a name than as words, whose `costsTo` each letter the judge gave. */
export function flagRebate({ letters, gaps }, costsTo, model) {
    const end = gaps.indexOf('{');
    let start = end - 1;
    while (start > 0 && gaps[start] === '') start--;
    if (end < 1 || end >= costsTo.length || end - start > LONGEST_LABEL) return 0;
    const label = letters.subarray(start, end);
    const { index = 0, 0: usual = '' } = toCapitals(label).match(USUAL_PART) ?? {};
    const isUsual = (i) => i >= index && i < index + usual.length;
    const asName = label.reduce(
        (cost, _, i) => cost + (isUsual(i) ? USUAL_PART_COST / usual.length : looseCostAt(model, label, i)),
        0,
    );
    return Math.max(0, costsTo[end] - costsTo[start] - asName);
}
