import mapValues from 'lodash/mapValues';

import { CIPHERS } from '../core/ciphers';
import { withOffsetInRange } from '../core/ciphers/rail_fence';
import { randomKey } from '../core/ciphers/random_key';
import { settleDraft } from '../core/draft_rules';
import { NO_HINTS } from '../core/hints';
import { clearOrNull, partsOf } from '../core/text/clear_parts';
import { arriveInCipher } from './arrival';
import { createWithHistory } from './history';
import { notify } from './notices';
import { secureRandom } from './secure_random';

export const DEFAULT_DRAFT = {
    cipher: 'caesar',
    mode: 'encrypt',
    inputText: '',
    keys: mapValues(CIPHERS, 'defaultKey'),
    clear: null,
    ...NO_HINTS,
    hintedText: '',
};

/** What the Cipher screen holds. `keys` has each cipher's own key, exactly as typed. */
export const [useDraft, draftHistory] = createWithHistory(DEFAULT_DRAFT);

const LOSSES = {
    clear: 'That edit crossed the edge of a clear part, so the whole text now goes through the cipher.',
    hints: 'Your locks and hints were for the old text, and went with it. Undo brings them back.',
    locks: 'Locks that this key contradicts were released. Undo brings them back.',
};

function settle(changes, record, news) {
    const { draft, losses } = settleDraft(useDraft.getState(), changes);
    record(draft);
    const notice = [news, ...losses.map((loss) => LOSSES[loss])].filter(Boolean).join('\n');
    if (notice) notify(notice);
}

/** Changes any parts of the draft, as one step of its history. A notice gives the `news`, and what else it ended. */
export const changeDraft = (changes, news) => settle(changes, draftHistory.commit, news);

const typeInDraft = (changes, typing) => settle(changes, (draft) => draftHistory.type(draft, typing));

const typeText = (field) => (after) =>
    typeInDraft({ [field]: after }, { field, before: useDraft.getState()[field], after });

export const typeInputText = typeText('inputText');

export const typeCrib = typeText('crib');

export const chooseCipher = (cipher) => changeDraft({ cipher });

export const chooseMode = (mode) => changeDraft({ mode });

export const clearInputText = () => changeDraft({ inputText: '' });

export const endClearParts = () => changeDraft({ clear: null });

export const passOverAccents = () =>
    changeDraft({ clear: clearOrNull({ ...useDraft.getState().clear, skipsAccents: true }) });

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
    typeInDraft(withKeyFields({ [field]: after }), { field, before, after });
}

export function drawRandomKey() {
    const { cipher, inputText, clear, keys } = useDraft.getState();
    changeKey(
        randomKey(cipher, secureRandom, { text: partsOf(inputText, clear).hidden, keyInUse: keys[cipher] }),
    );
}

export function sendKeyToCipher({ cipher, changes, part }) {
    const key = withOffsetInRange({ ...useDraft.getState().keys[cipher], ...changes });
    arriveInCipher('key');
    changeDraft(showingKey(cipher, key), `${CIPHERS[cipher].name} ${part} set`);
}

/** Puts a saved message in the draft, in place of the text there and all that belongs to it, and shows it. */
export function restoreMessage({ cipher, key, ...message }, news) {
    arriveInCipher('input');
    changeDraft({ ...showingKey(cipher, key), clear: null, ...NO_HINTS, ...message }, news);
}
