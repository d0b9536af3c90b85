// The alphabets that need no keyword: A–Z backwards, and A–Z turned.
import { costOf } from '../../../english/costs';
import { ALPHABET } from '../../../text/alphabet';

const SAMPLE_LETTERS = 60;
// English scores about −4.2 and random letters −9.6. A few letters can score anything, so they get some slack.
const LEAST_FITNESS = { perLetter: -6.5, slack: -5 };

const patterned = (name, chance, meaningOf) => ({
    key: Uint8Array.from(ALPHABET, (_, letter) => meaningOf(letter)),
    keyCost: costOf(chance),
    pattern: { identity: name, names: { pattern: name } },
});

const PATTERNS = [
    patterned('Atbash', 1 / 10, (letter) => 25 - letter),
    ...Array.from(ALPHABET, (_, shift) =>
        patterned(`Caesar shift ${shift}`, 1 / 260, (letter) => (letter + 26 - shift) % 26),
    ),
];

/** Those under which the text's opening could be English. */
export function plainPatternsFor(letters, scorer) {
    const sample = letters.subarray(0, SAMPLE_LETTERS);
    const least = LEAST_FITNESS.perLetter * sample.length + LEAST_FITNESS.slack;
    return PATTERNS.filter(
        ({ key }) => scorer.scoreLetters(sample.map((letter) => key[letter])).total > least,
    );
}
