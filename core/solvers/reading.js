// A reading is the plaintext under one key and one view, with its `total`: the cost of its words, of naming its
// key, and of the view.
import { runOnCharacters, runOnLetters } from '../ciphers';
import { createJudge } from '../english/judge';
import { oddityCost } from '../english/oddities';
import { joinMessage, splitMessage } from '../text/message';
import { placeCost, placeOfCrib } from './known_words';

// A reading this much dearer for each letter than the best so far is judged on its opening alone.
const HOPELESS_LAG = 3;
// What goes with known words may be a code and no language, so only this share of its cost over chance counts.
const GIBBERISH_WEIGHT = 0.1;

/** The view's plaintext under a key, with any accent folded for the judge. */
export function* decipher(cipher, key, { clear, hidden, ciphertext }) {
    const job = { cipher, key, clear, mode: 'decrypt' };
    if (key.moves !== 'all' && !clear?.skipsAccents) return runOnLetters(job, ciphertext);
    const plain =
        key.moves === 'all' ? runOnCharacters(job, hidden) : joinMessage(runOnLetters(job, ciphertext));
    yield;
    return splitMessage(plain);
}

/** Gives `weigh(message, view, keyCost, bestMean)`: the reading's figures, or null if it lacks the crib. */
export function createScale(whole, model) {
    const judge = createJudge(model);

    return function* weigh(message, view, keyCost, bestMean = Infinity) {
        const { crib, folded, first } = view;
        const place = placeOfCrib(message.letters, crib);
        if (place < 0) return null;
        const isEvidence = folded.isNew.slice().fill(0, place, place + crib.length);
        const judged = yield* judge(message, isEvidence, bestMean + HOPELESS_LAG);
        yield;

        // Known words help to find the key, but only the other letters can show that they are right too.
        const chanceOfRest = (folded.chanceCost * judged.count) / folded.newLetters;
        const gain = chanceOfRest - judged.cost;
        const hasCrib = crib.length > 0;
        const cost = hasCrib && gain < 0 ? chanceOfRest - GIBBERISH_WEIGHT * gain : judged.cost;
        const named = cost + keyCost + (hasCrib ? placeCost(place, message.letters.length) : 0);
        const letters = whole.letters.slice();
        letters.set(message.letters, first);
        return {
            ...judged,
            message,
            view,
            letters,
            margin: Math.min(gain, folded.chanceCost - named - view.splitCost),
            total: named + view.cost + oddityCost(message),
        };
    };
}
