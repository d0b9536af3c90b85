import { createPlaintextJudge } from '../english/plaintext_cost';
import { readCiphertext } from './ciphertext';

const FIRST_LINE = /^\s*(\S[^\r\n]{0,119})\r?\n\s*/;
const FEWEST_LETTERS = 3;
// A line of ciphertext reads this much better than chance in under one case in a hundred.
const TITLE_MARGIN = 12;
// A blank line, a colon or a number makes a title likelier.
const SET_APART = /\n\s*\n|[:\d]\s*$/;
const SET_APART_BONUS = 10;
const OPENING = 300;

function* marginOf(text, model) {
    const { letters, gaps, isNew, chanceCost } = yield* readCiphertext(text);
    if (letters.length < FEWEST_LETTERS) return -Infinity;
    return chanceCost - (yield* createPlaintextJudge(model, isNew)(letters, gaps)).cost;
}

/** A first line that is English above a text that is not: the `title` and the `ciphertext` under it, or null. */
export function* findTitle({ text }, model, fewestLetters) {
    const [head, line] = text.match(FIRST_LINE) ?? [];
    if (!head) return null;
    const bonus = SET_APART.test(head.trimStart()) ? SET_APART_BONUS : 0;
    if ((yield* marginOf(line, model)) + bonus < TITLE_MARGIN) return null;
    const rest = text.slice(head.length);
    if ((yield* marginOf(rest.slice(0, OPENING), model)) > 0) return null;
    const ciphertext = yield* readCiphertext(rest);
    return ciphertext.letters.length < fewestLetters
        ? null
        : { title: { line: line.trim(), rest }, ciphertext };
}
