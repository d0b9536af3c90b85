// Alphabets from a keyword. Its row is the keyword's letters once each, then the rest of A–Z: the head and the tail.
import { costOf } from '../../../english/costs';
import { createParse, noBreaks } from '../../../english/parse';
import { toCapitals } from '../../../text/alphabet';

/** Which of the two alphabets is the row. The other is A–Z, and the plain one is `turn` places on. */
export const FORMS = [
    { name: 'K1', keysCipher: false, keysPlain: true },
    { name: 'K2', keysCipher: true, keysPlain: false },
    { name: 'K3', keysCipher: true, keysPlain: true },
];

/** Every form at every turn, with its cost. About half of all puzzles have one, and an unturned row is the commonest. */
export const LAYOUTS = FORMS.flatMap((form) =>
    Array.from({ length: 26 }, (_, turn) => ({ ...form, turn, cost: costOf(turn === 0 ? 1 / 20 : 1 / 100) })),
).filter(({ name, turn }) => name !== 'K3' || turn > 0);

/** The row that starts with a keyword's letters. */
export function rowOf(keyword, row = new Uint8Array(26)) {
    let [size, taken] = [0, 0];
    for (let i = 0; i < keyword.length; i++) {
        if (!((taken >> keyword[i]) & 1)) row[size++] = keyword[i];
        taken |= 1 << keyword[i];
    }
    for (let letter = 0; letter < 26; letter++) if (!((taken >> letter) & 1)) row[size++] = letter;
    return row;
}

export function keyOf(row, { keysCipher, keysPlain, turn }) {
    const key = new Uint8Array(26);
    for (let place = 0; place < 26; place++) {
        const turned = (place + turn) % 26;
        key[keysCipher ? row[place] : place] = keysPlain ? row[turned] : turned;
    }
    return key;
}

/** Most keywords are one word, and a rare word is nearly as likely as a common one. Ids go by frequency. */
export const costAsKeyword = (id) => costOf(0.15 / (id + 1000));

const PHRASE_COST = costOf(1 / 3);

/** What a keyword costs as one word or as a phrase, and its words. */
export function weighKeyword(model, keyword) {
    const parse = createParse(model, { marks: noBreaks(keyword.length), surcharge: PHRASE_COST });
    parse.follow(keyword);
    const id = model.wordAt[keyword.reduce((node, letter) => model.children[26 * node + letter] || NaN, 0)];
    if (id && costAsKeyword(id) < parse.cost()) return { cost: costAsKeyword(id), words: [keyword] };
    return { cost: parse.cost(), words: parse.words().map(({ start, end }) => keyword.slice(start, end)) };
}

/** The key that a keyword of this `cost` and these `words` gives in a layout, as the findings take it. */
export function keywordKey(layout, { cost, words }) {
    const row = rowOf(words.flat());
    const keyword = words.map(toCapitals).join(' ');
    return {
        key: keyOf(row, layout),
        keyCost: layout.cost + cost,
        pattern: {
            identity: `${toCapitals(row)} ${layout.name} ${layout.turn}`,
            names: { pattern: `Keyword ${keyword}, ${layout.name}`, keyword },
        },
    };
}
