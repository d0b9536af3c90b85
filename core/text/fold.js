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
const ACCENTS = /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff]+/g;
const ACCENTED_LETTER = new RegExp(`([A-Za-z])${ACCENTS.source}`, 'g');
// Modifier letters are left out: most of them serve as apostrophes.
const LETTER = /[\p{Lu}\p{Ll}\p{Lt}\p{Lo}]/u;
// Unicode files this emoji as a lower-case letter.
const INFORMATION_SIGN = '\u2139';

const isLetter = (character) => character !== INFORMATION_SIGN && LETTER.test(character);

function spell(character) {
    if (!isLetter(character)) return character;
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

/** Whether the text has letters that no cipher will touch, such as Greek or Chinese. */
export function hasOtherScript(text) {
    return [...new Set(text.match(NON_ASCII))].some((c) => isLetter(c) && spell(c) === c);
}

/** Drops the soft hyphens and zero-width marks that come along unseen with pasted text. */
export const dropInvisible = (text) => text.replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g, '');
