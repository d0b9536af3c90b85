// Stored rows may be damaged. These readers keep every part that is whole, and say whether any was not.
import attempt from 'lodash/attempt';
import isEqual from 'lodash/isEqual';
import isString from 'lodash/isString';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';

import { CIPHERS, isCipher, isEditableKey, MODES, readKey } from '../core/ciphers';
import { isBuiltByKeyword, settleDraft } from '../core/draft_rules';
import { NO_HINTS } from '../core/hints';
import { areLocks } from '../core/letter_locks';
import { holdsClear } from '../core/text/clear_parts';
import { DEFAULT_DRAFT } from './draft';
import { DEFAULT_SETTINGS, SETTING_VALUES } from './settings';

const parse = (json) => attempt(JSON.parse, json);

function salvage(row, defaults, isWhole) {
    const value = mapValues(defaults, (fallback, name) =>
        isWhole(row?.[name], name) ? row[name] : fallback,
    );
    return { value, isDamaged: Object.keys(defaults).some((name) => !isWhole(row?.[name], name)) };
}

const MESSAGE_CHECKS = {
    cipher: isCipher,
    mode: (mode) => MODES.includes(mode),
    inputText: isString,
};

function readMessage(row) {
    const { cipher, mode, inputText } = DEFAULT_DRAFT;
    return salvage(row, { cipher, mode, inputText }, (value, name) => MESSAGE_CHECKS[name](value));
}

export const readSettingsRow = (row) =>
    salvage(row ?? DEFAULT_SETTINGS, DEFAULT_SETTINGS, (value, name) => SETTING_VALUES[name].includes(value));

// What is noted about a text stands beside the key in `keyJson`, where it differs from these.
const NO_NOTES = { clear: null, ...NO_HINTS };

const areClearParts = ({ before, after, asides = [] }) =>
    Array.isArray(asides) && [before, after, ...asides].every(isString);

const NOTE_CHECKS = {
    clear: (clear, text) => clear === null || (areClearParts(clear) && holdsClear(text, clear)),
    locks: areLocks,
    crib: isString,
    knownParts: (known) =>
        Object.keys(NO_HINTS.knownParts).every((part) => typeof known?.[part] === 'boolean'),
};

const notesOf = (draft) =>
    pickBy(draft, (value, name) => name in NO_NOTES && !isEqual(value, NO_NOTES[name]));

const readNotes = (stored, text) =>
    salvage({ ...NO_NOTES, ...stored }, NO_NOTES, (value, name) => NOTE_CHECKS[name](value, text));

/** The draft's `keyJson` holds every cipher's key, by cipher. */
export function toDraftRow(draft) {
    const { cipher, mode, inputText, keys } = draft;
    return { cipher, mode, inputText, keyJson: JSON.stringify({ ...keys, ...notesOf(draft) }) };
}

/** A saved item's `keyJson` holds its own key: clean if it can be read, and with the keyword that built it. */
export function toSavedRow(draft) {
    const { cipher, mode, inputText, keys } = draft;
    const typedKey = keys[cipher];
    const { key = typedKey } = readKey(cipher, typedKey);
    const keyword = isBuiltByKeyword(typedKey) && { keyword: typedKey.keyword };
    return { cipher, mode, inputText, keyJson: JSON.stringify({ ...key, ...keyword, ...notesOf(draft) }) };
}

export function readDraftRow(row) {
    if (!row) return { value: DEFAULT_DRAFT, isDamaged: false };
    const message = readMessage(row);
    const stored = parse(row.keyJson);
    // A cipher newer than the draft has no key in it yet, which is no damage.
    const hasOwnKey = isEditableKey(message.value.cipher, stored?.[message.value.cipher]);
    const keys = salvage({ ...DEFAULT_DRAFT.keys, ...stored }, DEFAULT_DRAFT.keys, (key, cipher) =>
        isEditableKey(cipher, key),
    );
    const notes = readNotes(stored, message.value.inputText);
    return {
        value: settleDraft({ ...DEFAULT_DRAFT, keys: keys.value }, { ...message.value, ...notes.value })
            .draft,
        isDamaged: message.isDamaged || keys.isDamaged || notes.isDamaged || !hasOwnKey,
    };
}

export function readSavedRow(row) {
    const message = readMessage(row);
    const stored = parse(row.keyJson);
    const { cipher, inputText } = message.value;
    const hasKey = isEditableKey(cipher, stored);
    const key = hasKey ? omit(stored, Object.keys(NO_NOTES)) : CIPHERS[cipher].defaultKey;
    const notes = readNotes(stored, inputText);
    return {
        value: { ...message.value, key, ...notes.value },
        isDamaged: message.isDamaged || notes.isDamaged || !hasKey,
    };
}

/** A summary's key in a line, or null if it is damaged. */
export function describeStoredKey({ cipher, keyJson }) {
    const typedKey = parse(keyJson);
    if (!cipher || !isEditableKey(cipher, typedKey)) return null;
    const { key } = readKey(cipher, typedKey);
    return key ? CIPHERS[cipher].describeKey(key) : null;
}

/** A row of the saved list, as text that is safe to draw. */
export const readSummaryRow = ({ id, title, cipher, mode, keyJson, preview }) => ({
    id,
    title: typeof title === 'string' && title.trim() ? title : 'Untitled',
    cipher: isCipher(cipher) ? cipher : null,
    mode: MODES.includes(mode) ? mode : null,
    keyJson,
    preview: typeof preview === 'string' ? preview.replace(/\s+/g, ' ') : '',
});
