import { JOINED, WORD_END } from '../../english/parse_step';
import { countLetters } from '../../text/alphabet';

const PIECE_LETTERS = 32;
// Runs of neighbours keep most words whole in a text without breaks.
const PIECES_PER_RUN = 3;

/** The stretches that are not repeats, cut at a word's end where one is near. */
function cutIntoPieces({ letters, isNew, spacing: { marks, mayBeWords } }) {
    const pieces = [];
    for (let start = isNew.indexOf(1), end; start >= 0; start = isNew.indexOf(1, end)) {
        const isInWord = (place) => mayBeWords && marks[place - 1] === JOINED;
        const last = Math.min(letters.length, start + 2 * PIECE_LETTERS);
        end = start + 1;
        while (end < last && ((isNew[end] && end < start + PIECE_LETTERS) || isInWord(end))) end++;
        pieces.push({ start, end, letters: letters.subarray(start, end) });
    }
    return pieces;
}

/**
 * About `size` letters that stand for a text, since more add time and no certainty. It takes the pieces with the
 * rarest letters until each letter has `usesPerLetter`, and the rest from all over the text.
 */
export function* excerptOf(ciphertext, size, usesPerLetter) {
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

    const counts = countLetters(ciphertext.letters);
    for (const letter of [...counts.keys()].sort((a, b) => counts[a] - counts[b])) {
        for (const piece of pieces) {
            if (uses[letter] >= Math.min(usesPerLetter, counts[letter])) break;
            if (piece.letters.includes(letter)) choose(piece);
        }
        yield;
    }
    const stride = Math.ceil((pieces.length * PIECES_PER_RUN * PIECE_LETTERS) / size);
    pieces.filter((_, i) => i % stride < PIECES_PER_RUN).forEach(choose);
    pieces.forEach(choose);

    const letters = new Uint8Array(length);
    const marks = new Uint8Array(length);
    const places = new Int32Array(length);
    let at = 0;
    for (const piece of pieces.filter((each) => chosen.has(each))) {
        letters.set(piece.letters, at);
        marks.set(ciphertext.spacing.marks.subarray(piece.start, piece.end), at);
        for (let place = piece.start; place < piece.end; place++) places[at++] = place;
    }
    marks[length - 1] = WORD_END;
    const chanceCost = (ciphertext.spacing.chanceCost * length) / ciphertext.letters.length;
    return { ...ciphertext.spacing, letters, places, marks, chanceCost };
}
