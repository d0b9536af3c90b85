// A frame is a keyword's row in one layout, with some of its letters in place: `row` holds EMPTY elsewhere, and
// `placed` has a bit for each. Its `chains` say which letters go with which.
import { FREE } from '../givens';

export const EMPTY = -1;

const ALONE = Array.from({ length: 26 }, (_, letter) => [letter]);

/** In K3 a letter's meaning stands `turn` places on, so letters are placed in chains. A ring ends as it begins. */
function chainsOf(sure) {
    return ALONE.map(([letter]) => {
        let first = letter;
        while (sure.includes(first) && sure.indexOf(first) !== letter) first = sure.indexOf(first);
        const chain = [first];
        for (let next = sure[first]; next !== FREE; next = next === first ? FREE : sure[next])
            chain.push(next);
        return chain;
    });
}

/** The frame with one more letter, and the rest of its chain, in place. Null if they do not fit. */
export function withLetter(frame, letter, place) {
    if (frame.row[place] === letter) return frame;
    if (frame.row[place] !== EMPTY || (frame.placed >> letter) & 1) return null;
    const { layout, chains } = frame;
    const chain = chains[letter];
    const start = place + (26 - layout.turn) * chain.indexOf(letter);
    for (let i = 0; i < chain.length; i++)
        if (frame.row[(start + i * layout.turn) % 26] !== EMPTY) return null;
    const row = frame.row.slice();
    let { placed } = frame;
    for (let i = 0; i < chain.length; i++) {
        row[(start + i * layout.turn) % 26] = chain[i];
        placed |= 1 << chain[i];
    }
    return { layout, chains, row, placed };
}

/** Steps of `turn` come back to their start after 2, 13 or 26. A ring must be just that long, and no chain longer. */
function allowsTurn(chains, turn) {
    const round = turn === 13 ? 2 : turn % 2 === 0 ? 13 : 26;
    return chains.every((chain) =>
        chain.lastIndexOf(chain[0]) > 0 ? chain.length === round + 1 : chain.length <= round,
    );
}

/** For each layout that the `sure` meanings allow, what they say of its row. In K1 and K2 each has its place at once. */
export function firstFramesOf(sure, layouts) {
    let chains;
    return layouts.flatMap((layout) => {
        const { keysCipher, keysPlain, turn } = layout;
        const row = new Array(26).fill(EMPTY);
        if (keysCipher && keysPlain)
            return allowsTurn((chains ??= chainsOf(sure)), turn) ? [{ layout, chains, row, placed: 0 }] : [];
        let placed = 0;
        for (let letter = 0; letter < 26; letter++) {
            const plain = sure[letter];
            if (plain === FREE) continue;
            row[keysPlain ? (letter + turn) % 26 : (plain + 26 - turn) % 26] = keysPlain ? plain : letter;
            placed |= 1 << (keysPlain ? plain : letter);
        }
        return [{ layout, chains: ALONE, row, placed }];
    });
}
