// What cannot be broken, and what would help.
import { countLetters } from '../../text/alphabet';
import { keyCostOf, unpackKnown } from './known';
import { fitsAt } from './menu';
import { MOST_LETTERS } from './puzzle';

// Roughly what a letter of plain English tells about the key, and what a known letter does.
const LETTER_WORTH = 5.5;
const KNOWN_LETTER_WORTH = 14;
// Beyond naming the key: where the right rotor turns the middle one, and some room to be sure.
const SPARE_COST = 20;
// Under this many known letters the bombe lets too many starts through.
const GOOD_CRIB = 20;
// Letters as even as Enigma's repeat this many deviations more than chance in about one text of 200.
const MOST_UNEVENNESS = 3.2;

/** Whether the letters are spread as evenly as random ones. */
export function looksFlat(letters) {
    const pairs = (letters.length * (letters.length - 1)) / 2;
    const matches = countLetters(letters).reduce((sum, count) => sum + (count * (count - 1)) / 2, 0);
    // Enigma never gives a letter as itself, which shows in a long text.
    return matches - pairs / 26 <= MOST_UNEVENNESS * Math.sqrt(pairs / 26) + pairs / 10000;
}

/** Under this many letters, many keys give something that reads. */
function lettersNeeded(known, crib) {
    const cost = keyCostOf(known, known.spare) + SPARE_COST;
    return Math.ceil((cost - crib.length * (KNOWN_LETTER_WORTH - LETTER_WORTH)) / LETTER_WORTH);
}

export function refusalOf({ letters }, { known, crib }) {
    const needed = lettersNeeded(unpackKnown(known), crib);
    if (letters.length < needed)
        return `Need at least ${needed} letters to find the missing parts of the key`;
    if (!letters.some((_, place) => fitsAt(crib, letters, place)))
        return 'The known words fit nowhere: each place would put a letter on itself, which Enigma never does';
}

function helpFor({ hasRotors, rings, positions, spare }, letterCount, crib) {
    if (crib.length > 0 && letterCount > MOST_LETTERS)
        return `Known words help only within the first ${MOST_LETTERS} letters.`;
    if (spare === 0) return 'If there may be more plugs than those typed, tick May be more.';
    const words = crib.length < GOOD_CRIB && `${GOOD_CRIB} or more known letters, best the opening ones`;
    const parts = [!hasRotors && 'the rotors', !rings && 'the rings', !positions && 'the start'].filter(
        Boolean,
    );
    const helps = [words, ...parts, 'some of the plugs', letterCount < 250 && 'a longer message'].filter(
        Boolean,
    );
    return `Any of these would help: ${helps.join('; ')}.`;
}

export function adviceFor({ letters }, { known, crib }, isNamed) {
    if (!isNamed)
        return looksFlat(letters) && letters.length >= lettersNeeded(unpackKnown({}), crib)
            ? 'It may be Enigma with plugs. Choose Enigma, mark the parts of the key that you know, and solve there.'
            : null;
    if (!looksFlat(letters)) return 'These letters are too unevenly spread for Enigma. Try Find the cipher.';
    const knowsParts = Object.values(known).some((part) => part?.length > 0);
    const check = knowsParts ? 'Check the parts marked as known: one wrong letter hides the key. ' : '';
    return check + helpFor(unpackKnown(known), letters.length, crib);
}
