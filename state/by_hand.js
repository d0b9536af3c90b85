import findKey from 'lodash/findKey';
import omit from 'lodash/omit';

import { CIPHERS, readKey } from '../core/ciphers';
import { reassign } from '../core/ciphers/substitution';
import { changeDraft, showingKey, useDraft } from './draft';

/** The cipher alphabet of a draft that can be worked by hand, unless it is half typed. */
export function alphabetByHand({ cipher, mode, keys }) {
    if (mode === 'decrypt' && CIPHERS[cipher].takesLocks) return readKey(cipher, keys[cipher]).key?.alphabet;
}

/** Says what a cipher letter stands for, and locks it. A letter locked to the same one is released. */
export function lockLetter(letter, plain) {
    const draft = useDraft.getState();
    const alphabet = reassign(alphabetByHand(draft), letter, plain);
    const released = findKey(omit(draft.locks, letter), (other) => other === plain);
    changeDraft(
        {
            ...showingKey(draft.cipher, { alphabet }),
            locks: { ...omit(draft.locks, released), [letter]: plain },
        },
        released && `${letter} now stands for ${plain}, so ${released} is unlocked`,
    );
}

export const unlockLetter = (letter) => changeDraft({ locks: omit(useDraft.getState().locks, letter) });

export const unlockAllLetters = () => changeDraft({ locks: {} });
