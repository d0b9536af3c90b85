// Stored rows may be damaged. These readers keep every part that is whole, and say whether any was not.
import attempt from 'lodash/attempt';
import mapValues from 'lodash/mapValues';

import { CIPHERS, isCipher, isEditableKey, MODES, readKey } from '../core/ciphers';
import { areLocks, locksKeptBy } from '../core/letter_locks';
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
    inputText: (text) => typeof text === 'string',
};

function readMessage(row) {
    const { cipher, mode, inputText } = DEFAULT_DRAFT;
    return salvage(row, { cipher, mode, inputText }, (value, name) => MESSAGE_CHECKS[name](value));
}

export const readSettingsRow = (row) =>
    salvage(row ?? DEFAULT_SETTINGS, DEFAULT_SETTINGS, (value, name) => SETTING_VALUES[name].includes(value));

/** The draft's `keyJson` holds every cipher's key, by cipher, and beside them the locks. */
export const toDraftRow = ({ cipher, mode, inputText, keys, locks }) => ({
    cipher,
    mode,
    inputText,
    keyJson: JSON.stringify({ ...keys, locks }),
});

export function readDraftRow(row) {
    if (!row) return { value: DEFAULT_DRAFT, isDamaged: false };
    const message = readMessage(row);
    const stored = parse(row.keyJson);
    // A cipher newer than the draft has no key in it yet, which is no damage.
    const hasOwnKey = isEditableKey(message.value.cipher, stored?.[message.value.cipher]);
    const keys = salvage({ ...DEFAULT_DRAFT.keys, ...stored }, DEFAULT_DRAFT.keys, (key, cipher) =>
        isEditableKey(cipher, key),
    );
    const locks = salvage({ locks: {}, ...stored }, { locks: {} }, areLocks);
    return {
        value: {
            ...message.value,
            keys: keys.value,
            locks: locksKeptBy(keys.value.substitution, locks.value.locks),
        },
        isDamaged: message.isDamaged || keys.isDamaged || locks.isDamaged || !hasOwnKey,
    };
}

export function readSavedRow(row) {
    const message = readMessage(row);
    const key = parse(row.keyJson);
    const { cipher } = message.value;
    const hasKey = isEditableKey(cipher, key);
    return {
        value: { ...message.value, key: hasKey ? key : CIPHERS[cipher].defaultKey },
        isDamaged: message.isDamaged || !hasKey,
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
