import mapValues from 'lodash/mapValues';
import { create } from 'zustand';

import { CIPHERS, editKey, randomKey } from '../core/ciphers';
import { notify } from './notices';
import { secureRandom } from './secure_random';
import { showTab } from './tabs';

/** How long typing must rest before the output, the analysis and the stored draft follow it. */
export const DEBOUNCE_MS = 150;

export const DEFAULT_DRAFT = {
    cipher: 'caesar',
    mode: 'encrypt',
    inputText: '',
    keys: mapValues(CIPHERS, 'defaultKey'),
};

/** What the Cipher screen holds. `keys` has each cipher's own key, exactly as typed. */
export const useDraft = create(() => DEFAULT_DRAFT);

export const chooseCipher = (cipher) => useDraft.setState({ cipher });

export const chooseMode = (mode) => useDraft.setState({ mode });

export const setInputText = (inputText) => useDraft.setState({ inputText });

/** Changes some fields of a cipher's key, and shows that cipher. */
export function changeKey(changes, cipher = useDraft.getState().cipher) {
    useDraft.setState(({ keys }) => ({
        cipher,
        keys: { ...keys, [cipher]: editKey(cipher, keys[cipher], changes) },
    }));
}

export function drawRandomKey() {
    const { cipher, inputText } = useDraft.getState();
    changeKey(randomKey(cipher, secureRandom, inputText));
}

export function sendKeyToCipher({ cipher, changes, part }) {
    const before = useDraft.getState();
    changeKey(changes, cipher);
    showTab('cipher');
    notify(`${CIPHERS[cipher].name} ${part} set`, {
        undo: () => useDraft.setState({ cipher: before.cipher, keys: before.keys }),
    });
}

export function clearInputText() {
    const { inputText } = useDraft.getState();
    setInputText('');
    notify('Text cleared', { undo: () => setInputText(inputText) });
}

/** Puts a saved message in the draft, with Undo if that replaces other text. */
export function restoreMessage({ cipher, mode, inputText, key }, message) {
    const before = useDraft.getState();
    useDraft.setState({ cipher, mode, inputText, keys: { ...before.keys, [cipher]: key } });
    notify(message, { undo: before.inputText === '' ? undefined : () => useDraft.setState(before) });
}
