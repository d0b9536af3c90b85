// Rail Fence and Scytale have few keys. All are tried by their letters alone, and the words judge the best.
import { topItems } from '../analysis/top_items';
import { railFence } from '../ciphers/rail_fence';
import { scytale } from '../ciphers/scytale';
import { countByLine, placesOf } from '../ciphers/transposition';
import { costOf, RANDOM_LETTER_COST } from '../english/costs';
import { WORD_END } from '../english/parse_step';
import { isConvincing } from '../english/verdict';
import { BREAK, TRIGRAM_SLOTS } from '../fitness/quadgram_index';
import { takeMoving } from '../text/characters';
import { fold } from '../text/fold';
import { placeOfCrib } from './known_words';
import { END_OF_TURN } from './turns';

// Most keys in use have few lines, and most possible keys have many, so the few go first.
const FEW_LINES = 12;
const OPENING = 24;
const SHORTLIST = 60;
const SAMPLE = 120;
// The words tell near misses apart better than the letters do, and on a short text they can judge more of them.
const PROPOSALS = { ofShortText: 24, ofLongText: 6 };
const KEYS_PER_STEP = 50;
// A longer text needs no help from known words, and would be slow to try them on.
const MOST_SYMBOLS_FOR_CRIB = 400;

const byCost = (a, b) => a.cost - b.cost;

/** Each character that moves, as its letter or as a break. */
function* symbolsOf(text) {
    const { characters } = takeMoving(text);
    yield;
    const symbols = new Uint8Array(characters.length);
    for (let i = 0; i < symbols.length; i++) {
        const letter = ((characters[i] > '~' ? fold(characters[i]) : characters[i]).charCodeAt(0) | 32) - 97;
        symbols[i] = letter >= 0 && letter < 26 ? letter : BREAK;
        if (i % 2000 === 0) yield;
    }
    return symbols;
}

/** What the symbols at these places cost in turn. A break after a break costs what a random letter does. */
function costOfSymbols(symbols, places, tables) {
    let [cost, context, known] = [0, 0, 0];
    for (let i = 0; i < places.length; i++) {
        const symbol = symbols[places[i]];
        const index = context * 27 + symbol;
        if (symbol === BREAK && context % 27 === BREAK) cost += RANDOM_LETTER_COST;
        else {
            cost += tables[known][index];
            context = index % TRIGRAM_SLOTS;
            if (known < 3) known++;
        }
    }
    return cost;
}

/** The keys under which the opening reads best, each with its mean `cost` over the start, the middle and the end. */
function* shortlistOf({ layoutOf }, keys, { symbols, tables, moves }, crib) {
    const count = symbols.length;
    const costFrom = (layout, from, size) =>
        costOfSymbols(symbols, placesOf(layout, count, from, Math.min(count, from + size)), tables);
    const lettersUnder = (layout) =>
        Uint8Array.from(placesOf(layout, count), (place) => symbols[place]).filter(
            (symbol) => symbol !== BREAK,
        );
    const isSteered = crib.length > 0 && count <= MOST_SYMBOLS_FOR_CRIB;
    const opened = [];
    for (const { key, keyCost } of keys) {
        const layout = layoutOf(key, count);
        if (layout.lineCount >= count) continue;
        if (isSteered) {
            yield;
            if (placeOfCrib(lettersUnder(layout), crib) < 0) continue;
        }
        opened.push({ key, keyCost, layout, cost: keyCost + costFrom(layout, 0, OPENING) });
        if (opened.length % KEYS_PER_STEP === 0) yield;
    }

    const sampled = Math.min(count, 3 * SAMPLE);
    const starts = count > sampled ? [0, count >> 1, count - SAMPLE] : [0];
    const shortlist = [];
    for (const { key, keyCost, layout } of topItems(opened, byCost, SHORTLIST)) {
        const cost = starts.reduce(
            (sum, from) => sum + costFrom(layout, from, sampled / starts.length),
            keyCost,
        );
        shortlist.push({ key: { ...key, ...moves }, keyCost, cost: cost / sampled });
        yield;
    }
    return shortlist;
}

/** Whether a text's only gaps stand between its lines, as when each rail is written as one group. */
function hasGapsBetweenLines(layout, { letters, gaps, spacing }) {
    const sizes = countByLine(layout, letters.length);
    const breaks = spacing.marks.reduce((sum, mark) => sum + (mark === WORD_END), 0);
    let end = 0;
    return breaks === sizes.length && sizes.subarray(0, -1).every((size) => gaps[(end += size)] !== '');
}

// Three or more equal groups, and perhaps a shorter one, with something in them besides letters.
function advice({ text }) {
    const groups = text.trim().split(/\s+/).slice(0, -1);
    const areBlocks = groups.length > 2 && groups.every(({ length }) => length === groups[0].length);
    if (areBlocks && groups[0].length > 1 && /[^\p{L}\s]/u.test(text))
        return 'Its digits or punctuation may have moved before it was put in blocks. Delete the spaces and solve again.';
}

function searchOf(cipher, keyCostOf) {
    const hasFewLines = ({ key }) => cipher.layoutOf(key, Infinity).lineCount <= FEW_LINES;
    let keys;

    function* search(ciphertext, { model, hints, propose }) {
        const { letters, text, spacing } = ciphertext;
        keys ??= cipher.allKeys().map((key) => ({ key, keyCost: keyCostOf(key) }));
        const symbols = yield* symbolsOf(text);
        const streams = [{ symbols: letters, tables: model.unspaced }];
        if (symbols.length > letters.length)
            streams.push({ symbols, tables: model.spaced, moves: { moves: 'all' } });
        const count = letters.length > 3 * SAMPLE ? PROPOSALS.ofLongText : PROPOSALS.ofShortText;

        for (const isFirstTurn of [true, false]) {
            const turnKeys = keys.filter((each) => hasFewLines(each) === isFirstTurn);
            const shortlist = [];
            for (const stream of streams)
                shortlist.push(...(yield* shortlistOf(cipher, turnKeys, stream, hints.crib)));
            const proposals = topItems(shortlist, byCost, count).map(({ key, keyCost }) => {
                // Gaps that the key explains are no chance, so it earns back what the judge charges for them.
                const explainsGaps =
                    !key.moves && hasGapsBetweenLines(cipher.layoutOf(key, letters.length), ciphertext);
                return { key, keyCost: keyCost - (explainsGaps ? spacing.chanceCost : 0) };
            });
            if (isConvincing(yield* propose(proposals))) return;
            yield END_OF_TURN;
        }
    }
    return { fewestLetters: 8, shufflesText: true, advice, search };
}

/** Few lines are commoner than many, and half of all fences have no offset. */
const linesCost = (lines) => costOf(lines ** -1.5 / 3);
const offsetCost = ({ rails, offset }) => costOf(offset === 0 ? 1 / 2 : 1 / (4 * rails - 6));

export const railFenceSearch = searchOf(railFence, (key) => linesCost(key.rails) + offsetCost(key));

// Diameter 2 is the fence of two rails, and goes by that better-known name.
export const scytaleSearch = searchOf(scytale, ({ diameter }) => linesCost(diameter) + costOf(1 / 3));
