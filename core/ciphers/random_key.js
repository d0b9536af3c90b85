import { takeMoving } from '../text/characters';
import { splitMessage } from '../text/message';
import { CIPHERS, readKey } from './index';

// Enough to show what a key does to a text of any length.
const SAMPLE_LENGTH = 1000;
// A shuffled alphabet leaves one letter in 26 as it was, and nothing can be read from one in ten.
const MOST_LEFT = 0.1;
// One draw in ten is fit for a sentence on a rail fence. For a few texts, such as AB on a scytale, none is.
const MOST_DRAWS = 100;

const shareOf = (items, holds) => items.filter(holds).length / Math.max(1, items.length);

/** The share of a sample that a key leaves as it was: letters unchanged, or neighbours with at most one between. */
function shareLeft({ run, layoutOf }, key, sample) {
    if (!layoutOf) return shareOf(run(sample, key, 'encrypt'), (letter, i) => letter === sample[i]);
    const order = run(Array.from(sample.keys()), key, 'encrypt');
    return shareOf(order, (place, i) =>
        order.slice(i + 1, i + 3).some((next) => Math.abs(next - place) === 1),
    );
}

/** A random key that is not the one in use, and that scrambles the text as well as its length allows. */
export function randomKey(id, random, { text = '', keyInUse } = {}) {
    const cipher = CIPHERS[id];
    const items = keyInUse?.moves === 'all' ? takeMoving(text).characters : splitMessage(text).letters;
    const sample = items.slice(0, SAMPLE_LENGTH);
    const { key: cleanKeyInUse } = readKey(id, { ...keyInUse, moves: 'letters' });
    const isInUse = (key) => cleanKeyInUse && cipher.describeKey(key) === cipher.describeKey(cleanKeyInUse);

    let best = null;
    for (let draws = 0; draws < MOST_DRAWS && !(best?.left <= MOST_LEFT); draws++) {
        const key = cipher.randomKey(random, items.length);
        const left = isInUse(key) ? Infinity : shareLeft(cipher, key, sample);
        if (!best || left < best.left) best = { key, left };
    }
    return best.key;
}
