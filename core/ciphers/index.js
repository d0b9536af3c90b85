import { takeMoving } from '../text/characters';
import { cutLike, partsOf } from '../text/clear_parts';
import { foldUnlessClear } from '../text/fold';
import { fitsLimit, joinMessage, splitMessage, TOO_LONG } from '../text/message';
import { caesar } from './caesar';
import { enigma } from './enigma';
import { railFence } from './rail_fence';
import { scytale } from './scytale';
import { substitution } from './substitution';
import { vigenere } from './vigenere';

/** Every cipher by its id, in the order that the picker shows. */
export const CIPHERS = { railFence, scytale, caesar, substitution, vigenere, enigma };

export const MODES = ['encrypt', 'decrypt'];

export const isCipher = (id) => Object.keys(CIPHERS).includes(id);

/** Checks a key as typed. Gives the clean `{ key }`, or `{ error, field, detail }`. */
export const readKey = (cipher, typedKey) => CIPHERS[cipher].readKey(typedKey ?? {});

const isTypedValue = (value) => ['string', 'number'].includes(typeof value);

/** Whether a key panel can show this value: a typed field may be half done, but a picked one cannot be. */
export function isEditableKey(cipher, key) {
    const { defaultKey, pickedFields = [] } = CIPHERS[cipher];
    const hasShape = Object.entries(defaultKey).every(([field, example]) =>
        (Array.isArray(example) ? [key?.[field]].flat() : [key?.[field]]).every(isTypedValue),
    );
    return hasShape && !pickedFields.includes(readKey(cipher, key).field);
}

/** Runs a clean key on the parts from `splitMessage`. A letter that moves takes its case along. */
export function runOnLetters({ cipher, mode, key }, { letters, cases, gaps }) {
    const { run, layoutOf } = CIPHERS[cipher];
    return { letters: run(letters, key, mode), cases: layoutOf ? run(cases, key, mode) : cases, gaps };
}

/** Runs a clean key that moves every character. Folding can change a text's length, so it is done on the plain side. */
export function runOnCharacters({ cipher, mode, key, clear }, text) {
    const { characters, refill } = takeMoving(mode === 'encrypt' ? foldUnlessClear(text, clear) : text);
    const moved = refill(CIPHERS[cipher].run(characters, key, mode));
    return mode === 'encrypt' ? moved : foldUnlessClear(moved, clear);
}

/** What the cipher makes of each stretch. The key runs on from one to the next, but each is laid out alone. */
function outputsOf(job, { hidden, stretches }, settings) {
    if (job.key.moves === 'all') {
        // Remove and blocks would destroy such a ciphertext.
        const output = runOnCharacters(job, hidden);
        const isUpper = settings?.outputCase === 'upper';
        return cutLike(stretches, isUpper ? output.replace(/[a-z]+/g, (word) => word.toUpperCase()) : output);
    }
    const split = (text) => splitMessage(text, job.clear);
    const message = runOnLetters(job, split(hidden));
    const messages = stretches.length > 1 ? cutLike(stretches, joinMessage(message)).map(split) : [message];
    return messages.map((each) => joinMessage(each, settings));
}

/** Encrypts or decrypts all but the `clear` parts. Bad input gives a blank output and the reason. */
export function applyCipher({ cipher, mode, key: typedKey, text, clear, settings }) {
    if (!isCipher(cipher)) return { output: '', error: `Unknown cipher: ${cipher}` };
    if (!MODES.includes(mode)) return { output: '', error: `Unknown mode: ${mode}` };
    const { key, error } = readKey(cipher, typedKey);
    if (error) return { output: '', error };
    if (!fitsLimit(text)) return { output: '', error: TOO_LONG };
    const parts = partsOf(text, clear);
    return { output: parts.refill(outputsOf({ cipher, mode, key, clear }, parts, settings)), error: null };
}
