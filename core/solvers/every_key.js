// For ciphers with few keys: tries them all by their letters alone, and proposes the best for the words to judge.
import { topItems } from '../analysis/top_items';
import { caesar } from '../ciphers/caesar';
import { railFence } from '../ciphers/rail_fence';
import { scytale } from '../ciphers/scytale';
import { placesOf } from '../ciphers/transposition';
import { costOf, RANDOM_LETTER_COST } from '../english/costs';
import { isConvincing } from '../english/verdict';
import { BREAK } from '../fitness/quadgram_index';
import { movingCharacters } from '../text/characters';
import { fold } from '../text/fold';
import { END_OF_TURN } from './turns';

const FEW_LINES = 12;
const OPENING = 24;
const SHORTLIST = 60;
const SAMPLE = 120;
// The words tell near misses apart better than the letters do, and on a short text they can judge more of them.
const PROPOSALS = { ofShortText: 14, ofLongText: 5 };
const KEYS_PER_STEP = 50;

/** What the symbols at these places cost in turn. A run of breaks counts as one. */
function costOfSymbols(symbols, places, tables) {
    let [cost, context, known] = [0, 0, 0];
    for (let i = 0; i < places.length; i++) {
        const symbol = symbols[places[i]];
        const index = context * 27 + symbol;
        if (symbol === BREAK && context % 27 === BREAK) cost += RANDOM_LETTER_COST;
        else {
            cost += tables[known][index];
            context = index % 19683;
            if (known < 3) known++;
        }
    }
    return cost;
}

function symbolsOf(text) {
    const characters = movingCharacters(text).map((character) =>
        character > '~' ? fold(character) : character,
    );
    return Uint8Array.from(characters, (character) => {
        const letter = (character.charCodeAt(0) | 32) - 97;
        return letter >= 0 && letter < 26 ? letter : BREAK;
    });
}

const byCost = (a, b) => a.cost - b.cost;

/** The keys under which the opening reads best, and of those the ones under which the middle and the end do too. */
function* likeliest({ layoutOf }, keys, symbols, tables) {
    const count = symbols.length;
    const costFrom = (layout, from, size) =>
        costOfSymbols(symbols, placesOf(layout, count, from, Math.min(count, from + size)), tables);
    const opened = [];
    for (const { key, keyCost } of keys) {
        const layout = layoutOf(key, count);
        if (layout.lineCount >= count) continue;
        opened.push({ key, keyCost, layout, cost: keyCost + costFrom(layout, 0, OPENING) });
        if (opened.length % KEYS_PER_STEP === 0) yield;
    }
    const starts =
        count > 3 * SAMPLE
            ? [0, count >> 1, count - SAMPLE]
            : [0, SAMPLE, 2 * SAMPLE].filter((at) => at < count);
    const shortlist = topItems(opened, byCost, SHORTLIST);
    for (const each of shortlist) {
        each.cost = starts.reduce((sum, from) => sum + costFrom(each.layout, from, SAMPLE), each.keyCost);
        yield;
    }
    return topItems(shortlist, byCost, count > 3 * SAMPLE ? PROPOSALS.ofLongText : PROPOSALS.ofShortText);
}

function transpositionSearch(cipher, keyCostOf) {
    // Most keys in use have few lines, and most possible keys have many.
    const turns = [[], []];

    function* search({ letters, text }, { model, propose }) {
        if (turns[0].length === 0)
            for (const key of cipher.allKeys())
                turns[Number(cipher.layoutOf(key, Infinity).lineCount > FEW_LINES)].push({
                    key,
                    keyCost: keyCostOf(key),
                });
        const symbols = symbolsOf(text);
        for (const keys of turns) {
            yield;
            const proposals = yield* likeliest(cipher, keys, letters, model.unspaced);
            if (symbols.length > letters.length) {
                const moved = yield* likeliest(cipher, keys, symbols, model.spaced);
                proposals.push(...moved.map((each) => ({ ...each, key: { ...each.key, moves: 'all' } })));
            }
            if (isConvincing(yield* propose(proposals.sort(byCost)))) return;
            yield END_OF_TURN;
        }
    }
    return { fewestLetters: 8, search };
}

/** Few lines are commoner than many, and half of all fences have no offset. */
const linesCost = (lines) => costOf(1 / (lines * Math.sqrt(lines) * 3));
const offsetCost = ({ rails, offset }) => costOf(offset === 0 ? 1 / 2 : 1 / (4 * rails - 6));

export const railFenceSearch = transpositionSearch(
    railFence,
    (key) => linesCost(key.rails) + offsetCost(key),
);

export const scytaleSearch = transpositionSearch(scytale, ({ diameter }) => linesCost(diameter) + 4);

export const caesarSearch = {
    fewestLetters: 4,
    *search({ letters }, { scorer, propose }) {
        const sample = letters.subarray(0, 3 * SAMPLE);
        const proposals = caesar.allKeys().map((key) => ({
            key,
            keyCost: RANDOM_LETTER_COST,
            cost: -scorer.scoreLetters(caesar.run(sample, key, 'decrypt')).total,
        }));
        yield* propose(proposals.sort(byCost).slice(0, letters.length > OPENING ? 6 : 26));
    },
};
