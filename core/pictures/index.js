import { takeMoving } from '../text/characters';
import { partsOf } from '../text/clear_parts';
import { foldUnlessClear } from '../text/fold';
import { capitalsOf } from '../text/message';
import { enigmaScene } from './enigma';
import { caesarScene, substitutionScene, vigenereScene } from './lined_up';
import { railFenceScene, scytaleScene } from './moved';

const SCENES = {
    railFence: railFenceScene,
    scytale: scytaleScene,
    caesar: caesarScene,
    substitution: substitutionScene,
    vigenere: vigenereScene,
    enigma: enigmaScene,
};

/** A whole band of the alphabet fits this many. */
export const FEWEST_COLUMNS = 13;

/** What a picture steps through: the letters outside a text's clear parts, or all the characters there if they move. */
export function itemsOf(text, { mode, movesAll, clear }) {
    const { hidden } = partsOf(text, clear);
    if (!movesAll) return capitalsOf(hidden, clear).split('');
    return takeMoving(mode === 'encrypt' ? foldUnlessClear(hidden, clear) : hidden).characters;
}

/**
 * How a cipher treats the item at `place`, as a scene `columns` wide, or null if there is nothing to show.
 * The view is `{ cipher, mode, key, items, place, columns }`, with a clean key.
 */
export const sceneOf = (view) => SCENES[view.cipher](view);
