import mapValues from 'lodash/mapValues';

import { CIPHERS } from '../core/ciphers';
import { randomKey } from '../core/ciphers/random_key';
import { withOffsetInRange } from '../core/ciphers/rail_fence';
import { locksKeptBy } from '../core/letter_locks';
import { isAnotherText } from '../core/text/change';
import { createWithHistory } from './history';
import { notify } from './notices';
import { secureRandom } from './secure_random';
import { showTab } from './tabs';

export const DEFAULT_DRAFT = {
    cipher: 'caesar',
    mode: 'encrypt',
    inputText: '',
    keys: mapValues(CIPHERS, 'defaultKey'),
    locks: {},
};

/** What the Cipher screen holds. `keys` has each cipher's own key, exactly as typed. */
export const [useDraft, draftHistory] = createWithHistory(DEFAULT_DRAFT);

/** Locks hold for one text and a key that agrees with them, so a change of either may release some. */
function withLocksSettled(changes) {
    const before = useDraft.getState();
    const { inputText, keys, locks } = { ...before, ...changes };
    if (Object.keys(locks).length === 0) return changes;
    const isNewPuzzle = !changes.locks && isAnotherText(before.inputText, inputText);
    return { ...changes, locks: isNewPuzzle ? {} : locksKeptBy(keys.substitution, locks) };
}

/** Changes any parts of the draft, as one step of its history. */
export const changeDraft = (changes) => draftHistory.commit(withLocksSettled(changes));

export const chooseCipher = (cipher) => changeDraft({ cipher });

export const chooseMode = (mode) => changeDraft({ mode });

export const clearInputText = () => changeDraft({ inputText: '' });

export function typeInputText(inputText) {
    const typing = { field: 'inputText', before: useDraft.getState().inputText, after: inputText };
    draftHistory.type(withLocksSettled({ inputText }), typing);
}

/** The changes to the draft that show a cipher with this whole key. */
export const showingKey = (cipher, key) => ({ cipher, keys: { ...useDraft.getState().keys, [cipher]: key } });

function withKeyFields(fields) {
    const { cipher, keys } = useDraft.getState();
    return showingKey(cipher, { ...keys[cipher], ...fields });
}

/** Sets some fields of the key on show. */
export const changeKey = (fields) => changeDraft(withKeyFields(fields));

/** Types in one field of the key on show, and changes no other. */
export function typeKeyField(field, after) {
    const { cipher, keys } = useDraft.getState();
    const before = [keys[cipher][field]].flat().join(' ');
    draftHistory.type(withLocksSettled(withKeyFields({ [field]: after })), { field, before, after });
}

export function drawRandomKey() {
    const { cipher, inputText, keys } = useDraft.getState();
    changeKey(randomKey(cipher, secureRandom, { text: inputText, keyInUse: keys[cipher] }));
}

export function sendKeyToCipher({ cipher, changes, part }) {
    changeDraft(showingKey(cipher, withOffsetInRange({ ...useDraft.getState().keys[cipher], ...changes })));
    showTab('cipher');
    notify(`${CIPHERS[cipher].name} ${part} set`);
}

/** Puts a saved message in the draft, and shows it. */
export function restoreMessage({ cipher, mode, inputText, key }, notice) {
    changeDraft({ ...showingKey(cipher, key), mode, inputText });
    showTab('cipher');
    notify(notice);
}
