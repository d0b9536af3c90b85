import { LETTER_COSTS, RANDOM_LETTER_COST } from '../english/costs';
import { findNewLetters } from '../english/repetition';
import { readSpacing } from '../english/spacing';
import { splitMessage } from '../text/message';

/**
 * What every search needs to know of a text. `chanceCost` is what its new letters and its breaks cost with no
 * English in them: as random letters, or as English ones in any order if that is less.
 */
export function* readCiphertext(text, clear) {
    const message = splitMessage(text, clear);
    const { letters } = message;
    yield;
    const spacing = readSpacing(message.gaps);
    const isNew = yield* findNewLetters(letters);
    let [newLetters, shuffledCost] = [0, 0];
    for (let i = 0; i < letters.length; i++) {
        newLetters += isNew[i];
        shuffledCost += isNew[i] * LETTER_COSTS[letters[i]];
    }
    const letterCost = Math.min(shuffledCost, newLetters * RANDOM_LETTER_COST);
    const chanceCost = letterCost + (spacing.chanceCost * newLetters) / letters.length;
    return { ...message, text, spacing, isNew, newLetters, chanceCost };
}
