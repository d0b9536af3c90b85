import { tally } from '../analysis/top_items';
import { countLetters } from '../text/alphabet';
import { isInsideWord, splitMessage } from '../text/message';

const LONGEST_MEAN_WORD = 12;
const PIECE_LETTERS = 32;

function endsWhere(gaps, endsGroup) {
    const ends = [];
    for (let i = 1; i < gaps.length - 1; i++) if (gaps[i] !== '' && endsGroup(gaps[i])) ends.push(i);
    return [...ends, gaps.length - 1];
}

/** Blocks, such as groups of five, nearly all have the same length. Words never do. */
function areBlocks(ends) {
    const lengths = tally(ends.map((end, i) => end - (i === 0 ? 0 : ends[i - 1])));
    return ends.length > 2 && Math.max(...lengths.values()) >= 0.8 * (ends.length - 1);
}

/** The letters of a ciphertext, and `wordEnds` unless its breaks are plainly not those between words. */
export function* readCiphertext(text) {
    const { letters, gaps } = splitMessage(text);
    yield;
    const wordEnds = endsWhere(gaps, (gap) => gap === ' ' || !isInsideWord(gap));
    yield;
    const mayBeWords =
        letters.length <= LONGEST_MEAN_WORD * wordEnds.length &&
        !areBlocks(endsWhere(gaps, (gap) => gap === ' ' || /\s/.test(gap)));
    return { letters, wordEnds: mayBeWords ? wordEnds : null };
}

/** Cuts at a word's end where one is near. Each piece knows its own word ends. */
function cutIntoPieces({ letters, wordEnds }) {
    const pieces = [];
    for (let start = 0, word = 0; start < letters.length;) {
        const ends = [];
        let end = start;
        while (end < Math.min(letters.length, start + PIECE_LETTERS)) {
            const wordEnd = wordEnds?.[word] ?? letters.length;
            end = Math.min(wordEnd, end + PIECE_LETTERS);
            if (end === wordEnd) word++;
            ends.push(end - start);
        }
        pieces.push({ letters: letters.subarray(start, end), ends });
        start = end;
    }
    return pieces;
}

/**
 * About `size` letters that stand for a longer text, since more add time and no certainty. It takes the pieces
 * with the rarest letters until each letter has `usesPerLetter`, and the rest from all over the text.
 */
export function* excerptOf(ciphertext, size, usesPerLetter) {
    if (ciphertext.letters.length <= size) return ciphertext;
    const pieces = cutIntoPieces(ciphertext);
    yield;
    const chosen = new Set();
    const uses = new Int32Array(26);
    let length = 0;
    function choose(piece) {
        if (length >= size || chosen.has(piece)) return;
        chosen.add(piece);
        length += piece.letters.length;
        piece.letters.forEach((letter) => uses[letter]++);
    }

    // Runs of neighbours keep most words whole in a text without breaks.
    const run = 3;
    const stride = Math.max(run, Math.floor((pieces.length * run * PIECE_LETTERS) / size));
    const spreadOut = pieces
        .map((_, i) => i)
        .sort((a, b) => (a % stride >= run) - (b % stride >= run) || a - b);

    const counts = countLetters(ciphertext.letters);
    for (const letter of [...counts.keys()].sort((a, b) => counts[a] - counts[b])) {
        yield;
        for (const piece of pieces) {
            if (uses[letter] >= Math.min(usesPerLetter, counts[letter])) break;
            if (piece.letters.includes(letter)) choose(piece);
        }
    }
    spreadOut.forEach((i) => choose(pieces[i]));

    const letters = new Uint8Array(length);
    const wordEnds = [];
    let start = 0;
    for (const piece of pieces.filter((candidate) => chosen.has(candidate))) {
        letters.set(piece.letters, start);
        for (const end of piece.ends) wordEnds.push(start + end);
        start += piece.letters.length;
    }
    return { letters, wordEnds: ciphertext.wordEnds && wordEnds };
}
