// A reading is the plaintext under one key and one view, with its `total`: the cost of its words, of naming its
// key, and of the view.
import { runOnCharacters, runOnLetters } from '../ciphers';
import { looseMean } from '../english/any_language';
import { RANDOM_LETTER_COST } from '../english/costs';
import { flagRebate } from '../english/flag_label';
import { createJudge } from '../english/judge';
import { oddityCost } from '../english/oddities';
import { joinMessage, splitMessage } from '../text/message';
import { cutWordsCost, placeCost, placeOfCrib } from './known_words';

// A reading this much dearer for each letter than the best so far is judged on its opening alone.
const HOPELESS_LAG = 3;
// Few puzzles are in another language, and no language costs under this for each letter as English words.
const FOREIGN_COST = 15;
const FOREIGN_MEAN = 10;
// What goes with known words may be a code, so most of its cost over chance is forgiven. The rest keeps the order.
const CODE_REBATE = 0.9;
// Known words may be misspelt or misremembered, perhaps once in a hundred.
const WRONG_CRIB_COST = 20;

/** The view's plaintext under a key, with any accent folded for the judge. */
export function* decipher(cipher, key, { clear, hidden, ciphertext }) {
    const job = { cipher, key, clear, mode: 'decrypt' };
    if (key.moves !== 'all' && !clear?.skipsAccents) return runOnLetters(job, ciphertext);
    const plain =
        key.moves === 'all' ? runOnCharacters(job, hidden) : joinMessage(runOnLetters(job, ciphertext));
    yield;
    return splitMessage(plain);
}

/** The letters of the whole output: the `plain` ones in the places that the view hides. */
function amongClearLetters(plain, { first, end, asides }, whole) {
    const letters = whole.letters.slice();
    let [place, used] = [first, 0];
    for (const next of [...asides, { first: end, letters: 0 }]) {
        letters.set(plain.subarray(used, (used += next.first - place)), place);
        place = next.first + next.letters;
    }
    return letters;
}

/** Gives `weigh(message, view, keyCost, traits, bestMean)`: a reading's figures. */
export function createScale(whole, model) {
    const judge = createJudge(model);

    // Most keys leave the cases and the gaps alone.
    let last = {};
    function oddityOf({ cases, gaps }) {
        if (last.cases !== cases || last.gaps !== gaps)
            last = { cases, gaps, cost: oddityCost({ cases, gaps }) };
        return last.cost;
    }

    /** The cost as English words or, if that is less, as any language. */
    function* price(message, isEvidence, bendsText, bestMean) {
        const judged = yield* judge(message, isEvidence, bestMean + HOPELESS_LAG);
        const { cost: wordCost, count, chance, mean } = judged;
        yield;
        if (bendsText || mean < FOREIGN_MEAN) return { ...judged, wordCost };
        const cost =
            chance +
            (looseMean(model, message.letters, isEvidence) - RANDOM_LETTER_COST) * count +
            FOREIGN_COST;
        return cost < wordCost ? { ...judged, wordCost, cost, isForeign: true } : { ...judged, wordCost };
    }

    return function* weigh(message, view, keyCost, traits, bestMean = Infinity) {
        const { bendsText } = traits;
        const { folded } = view;
        const place = placeOfCrib(message.letters, view.crib);
        const lacksCrib = place < 0;
        const crib = lacksCrib ? [] : view.crib;
        // Known words help to find the key, but only the other letters can show that they are right too.
        const isEvidence = folded.isNew.slice().fill(0, place, place + crib.length);
        const priced = yield* price(message, isEvidence, bendsText, bestMean);
        const chanceOfRest = (folded.chanceCost * priced.count) / folded.newLetters;
        const gain = chanceOfRest - priced.cost;
        let cost = priced.cost + keyCost + (lacksCrib ? WRONG_CRIB_COST : 0);
        if (crib.length > 0) {
            cost += placeCost(place, message.letters.length) + Math.min(0, gain) * CODE_REBATE;
            if (folded.spacing.mayBeWords) cost += cutWordsCost(message.gaps, place, crib.length);
        }
        const isByWords = crib.length === 0 && !priced.isForeign;
        const lead = folded.chanceCost - cost;

        const margin = Math.min(gain, lead - view.splitCost);
        return {
            ...priced,
            message,
            view,
            letters: amongClearLetters(message.letters, view, whole),
            traits,
            lacksCrib,
            margin,
            cribMargin: crib.length > 0 ? lead : -Infinity,
            total:
                cost +
                view.cost +
                oddityOf(message) -
                (isByWords ? flagRebate(message, priced.costsTo, model) : 0),
        };
    };
}
