// A track is one set of assumptions to climb under: a spacing of an excerpt, and a given.
import { createParse } from '../../english/parse';
import { WORD_END } from '../../english/parse_step';
import { spacingsOf } from '../../english/spacing';
import { BREAK } from '../../fitness/quadgram_index';
import { excerptOf } from './excerpt';

/** A text with fewer letters often has several good readings. */
export const ENOUGH_LETTERS = 50;

const SEARCH_LETTERS = 256;
const POLISH_LETTERS = 1000;
const POLISH_USES_PER_LETTER = 6;

function withBreaks(letters, marks) {
    const symbols = [BREAK];
    letters.forEach((letter, i) => symbols.push(...(marks[i] === WORD_END ? [letter, BREAK] : [letter])));
    return Uint8Array.from(symbols);
}

/** An excerpt's spacings, each with the `symbols` that its letter model scores, and a way to parse it under a key. */
function prepareSpacings(excerpt, model) {
    const { letters, places } = excerpt;
    return spacingsOf(excerpt).map((spacing) => {
        const parse = createParse(model, spacing);
        const plain = new Uint8Array(letters.length);
        function parseUnder(key) {
            for (let i = 0; i < plain.length; i++) plain[i] = key[letters[i]];
            parse.follow(plain);
            return parse;
        }
        const symbols = spacing.isSpaced ? withBreaks(letters, spacing.marks) : letters;
        const tables = spacing.isSpaced ? model.spaced : model.unspaced;
        return { ...spacing, letters, places, symbols, tables, plain, parse, parseUnder };
    });
}

/**
 * Gives `tracksOf(given)`, with one track for each spacing. A track's `wide` twin has an excerpt with all the rare
 * letters, and in a short text is the track itself.
 */
export function* prepareTracks(ciphertext, model) {
    const excerpt = yield* excerptOf(ciphertext, SEARCH_LETTERS, 0);
    const spacings = prepareSpacings(excerpt, model);
    const wideSpacings =
        excerpt.letters.length < ciphertext.newLetters &&
        prepareSpacings(yield* excerptOf(ciphertext, POLISH_LETTERS, POLISH_USES_PER_LETTER), model);
    return (given) =>
        spacings.map((spacing, i) => {
            const track = { given, spacing };
            track.wide = wideSpacings ? { given, spacing: wideSpacings[i] } : track;
            return track;
        });
}
