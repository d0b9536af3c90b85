// Latin letters that Unicode does not decompose, listed under their A–Z spelling.
const SPELLINGS = {
    a: 'ɑⱥᴀ',
    ae: 'æ',
    b: 'ƀɓʙ',
    c: 'ƈȼᴄ',
    d: 'đðɖɗᴅ',
    e: 'əǝɛɇᴇ',
    f: 'ƒꜰ',
    g: 'ǥɠɡɢɣ',
    h: 'ħɦʜ',
    i: 'ıɨɩɪ',
    j: 'ȷɉᴊ',
    k: 'ƙĸᴋ',
    l: 'łŀƚɫʟ',
    m: 'ᴍ',
    n: 'ŋŉɲƞɴ',
    o: 'øɔɵᴏ',
    oe: 'œ',
    p: 'ƥᴘ',
    r: 'ɍɽʀ',
    s: 'ʃꜱ',
    ss: 'ß',
    t: 'ŧƭʈᴛ',
    th: 'þ',
    u: 'ʉʊᴜ',
    v: 'ʋᴠ',
    w: 'ƿᴡ',
    y: 'ƴɏȝʏ',
    z: 'ƶȥʒᴢ',
};

const spellingOf = new Map(
    Object.entries(SPELLINGS).flatMap(([spelling, letters]) =>
        [...letters].flatMap((letter) => [
            [letter.toUpperCase(), spelling.toUpperCase()],
            [letter, spelling],
        ]),
    ),
).set('ẞ', 'SS');

const NON_ASCII = /[\ud800-\udbff][\udc00-\udfff]|[\u0080-\uffff]/g;
const ACCENT_RANGES = '\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff';
const ACCENTS = new RegExp(`[${ACCENT_RANGES}]+`, 'g');
// A letter may also carry a frame, or the mark that draws it as an emoji.
const ACCENTED_LETTER = new RegExp(`([A-Za-z])[${ACCENT_RANGES}\u20dd-\u20e4\ufe0e\ufe0f]+`, 'g');
// Modifier letters are left out: those that are not raised Latin letters serve as apostrophes and accents.
const LETTER = /[\p{Lu}\p{Ll}\p{Lt}\p{Lo}]/u;
const MODIFIER_LETTER = /\p{Lm}/u;
// Alphabets in brackets, circles and squares, by the code of their A. Unicode files them as symbols.
const ENCLOSED = { a: [0x249c, 0x24d0], A: [0x24b6, 0x1f110, 0x1f130, 0x1f150, 0x1f170] };
// Unicode files this emoji as a lower-case letter.
const INFORMATION_SIGN = '\u2139';

const isLetter = (character) => character !== INFORMATION_SIGN && LETTER.test(character);

function unenclose(character) {
    const code = character.codePointAt(0);
    for (const [first, starts] of Object.entries(ENCLOSED)) {
        const start = starts.find((candidate) => code >= candidate && code < candidate + 26);
        if (start) return String.fromCharCode(first.charCodeAt(0) + code - start);
    }
}

function spell(character) {
    if (!isLetter(character) && !MODIFIER_LETTER.test(character)) return unenclose(character) ?? character;
    const bare = spellingOf.get(character) ?? character.normalize('NFKD').replace(ACCENTS, '');
    const spelling = spellingOf.get(bare) ?? bare;
    return /^[A-Za-z]+$/.test(spelling) ? spelling : character;
}

/** Spells every Latin letter with A–Z, in its own case. All else stays exactly as typed. */
export function fold(text) {
    const known = new Map();
    return text
        .replace(NON_ASCII, (character) => {
            if (!known.has(character)) known.set(character, spell(character));
            return known.get(character);
        })
        .replace(ACCENTED_LETTER, '$1');
}

/** The different letters of a text that `fold` would respell. */
export const accentedLettersOf = (text) =>
    [...new Set(text.normalize('NFC').match(NON_ASCII))].filter((each) => spell(each) !== each);

/** Folds a text, unless its clear parts include the accented letters. Those are then made one character each. */
export const foldUnlessClear = (text, clear) => (clear?.skipsAccents ? text.normalize('NFC') : fold(text));

// Pairs of these are flags, so they cannot be spelled out. Singly they look like squared letters.
const FLAG_LETTERS = /(?:\ud83c[\udde6-\uddff])+/g;
const hasLoneFlagLetter = (text) => (text.match(FLAG_LETTERS) ?? []).some((run) => run.length % 4 !== 0);

/** Whether the text has letters that no cipher will touch, such as Greek or Chinese. */
export function hasOtherScript(text) {
    const staysAsTyped = (character) => isLetter(character) && spell(character) === character;
    return [...new Set(text.match(NON_ASCII))].some(staysAsTyped) || hasLoneFlagLetter(text);
}

/** Drops the soft hyphens and zero-width marks that come along unseen with pasted text. */
export const dropInvisible = (text) => text.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '');
