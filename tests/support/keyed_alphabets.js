import { ALPHABET } from '../../core/text/alphabet';
import { alphabetFromKeyword } from '../../core/ciphers/substitution';

/** Model-written, in the mix that puzzles have: words, then rare words and names, then phrases. */
export const KEYWORDS = [
    ...[
        'SWITCHBOARD',
        'COMPASS',
        'LANTERN',
        'FORTUNE',
        'WHISPER',
        'OSTRICH',
        'GLACIER',
        'BALLOON',
        'DETECTIVE',
    ],
    ...['SAXOPHONE', 'HURRICANE', 'LIBRARY', 'MOZART', 'TOMORROW', 'CASTLE', 'PUZZLE', 'VINEYARD', 'EMPIRE'],
    ...['KRYPTOS', 'TATOOINE', 'CAPYBARA', 'MORDOR', 'PICKLEBALL'],
    ...[
        'MARK TWAIN',
        'SECRET GARDEN',
        'FULL MOON',
        'KEEP CALM',
        'PAPER AIRPLANE',
        'THE GREAT GATSBY',
        'ICE AGE',
    ],
];

export const ATBASH = [...ALPHABET].reverse().join('');

/** The cipher alphabet as a puzzle's maker writes it: the plain row above the cipher row, which is turned. */
export function keyedAlphabet(keyword, form, turn) {
    const plainRow = form === 'K2' ? ALPHABET : alphabetFromKeyword(keyword);
    const cipherRow = form === 'K1' ? ALPHABET : alphabetFromKeyword(keyword);
    return Array.from(ALPHABET, (letter) => cipherRow[(plainRow.indexOf(letter) + turn) % 26]).join('');
}
