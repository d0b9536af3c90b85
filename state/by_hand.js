import findKey from 'lodash/findKey';
import omit from 'lodash/omit';

import { readKey } from '../core/ciphers';
import { reassign } from '../core/ciphers/substitution';
import { changeDraft, showingKey, useDraft } from './draft';
import { notify } from './notices';

/** Says what a cipher letter stands for, and locks it. A letter locked to the same one is released. */
export function lockLetter(letter, plain) {
    const { keys, locks } = useDraft.getState();
    const alphabet = reassign(readKey('substitution', keys.substitution).key.alphabet, letter, plain);
    const released = findKey(omit(locks, letter), (other) => other === plain);
    changeDraft({ ...showingKey('substitution', { alphabet }), locks: { ...locks, [letter]: plain } });
    if (released) notify(`${letter} now stands for ${plain}, so ${released} is unlocked`);
}

export const unlockLetter = (letter) => changeDraft({ locks: omit(useDraft.getState().locks, letter) });

export const unlockAllLetters = () => changeDraft({ locks: {} });
