import * as fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { CIPHERS, MODES } from '../../core/ciphers';
import { areLocks, locksKeptBy } from '../../core/letter_locks';
import { ALPHABET } from '../../core/text/alphabet';
import { lockLetter, unlockAllLetters, unlockLetter } from '../../state/by_hand';
import {
    chooseCipher,
    chooseMode,
    clearInputText,
    DEFAULT_DRAFT,
    draftHistory,
    drawRandomKey,
    restoreMessage,
    sendKeyToCipher,
    typeInputText,
    typeKeyField,
    useDraft,
} from '../../state/draft';
import { swapOutput } from '../../state/output';
import '../support/seeded_properties';

const draft = useDraft.getState;
const cipher = fc.constantFrom(...Object.keys(CIPHERS));
const mode = fc.constantFrom(...MODES);
const letter = fc.constantFrom(...ALPHABET);
const text = fc.stringMatching(/^[a-z 1.]{2,20}$/);

const action = (run, ...values) => fc.tuple(...values).map((drawn) => ({ run, drawn }));
const pressKey = (key) => typeInputText(draft().inputText + key);

const actions = fc.array(
    fc.oneof(
        action(pressKey, letter),
        action(() => typeInputText(draft().inputText.slice(0, -1))),
        action((pasted) => typeInputText(`«${pasted}»`), text),
        action(
            (shift) => draft().cipher === 'caesar' && typeKeyField('shift', `${shift}${shift}`),
            fc.nat(2),
        ),
        action(chooseCipher, cipher),
        action(chooseMode, mode),
        action(clearInputText),
        action(drawRandomKey),
        action(swapOutput),
        action(lockLetter, letter, letter),
        action(unlockLetter, letter),
        action(unlockAllLetters),
        action(
            (rails) => sendKeyToCipher({ cipher: 'railFence', changes: { rails }, part: 'rails' }),
            fc.integer({ min: 2, max: 50 }),
        ),
        action(
            (id, inputText) =>
                restoreMessage(
                    { cipher: id, mode: 'decrypt', inputText, key: CIPHERS[id].defaultKey },
                    'Opened',
                ),
            cipher,
            text,
        ),
    ),
    { maxLength: 60, size: 'max' },
);

/** Repeats a step until it changes nothing, and gives each draft on the way. */
function walk(step) {
    const drafts = [];
    do {
        drafts.push(draft());
        step();
    } while (draft() !== drafts.at(-1));
    return drafts;
}

// Typing may pass over a draft, if a later one holds the same with more typed or an earlier one with less deleted.
const holds = (kept, wanted) =>
    kept.inputText.startsWith(wanted.inputText) &&
    isEqual(omit(kept, 'inputText', 'locks', 'hintedText'), omit(wanted, 'inputText', 'locks', 'hintedText'));

test('after any run of actions, Undo walks back through every text and key, and Redo returns', () => {
    fc.assert(
        fc.property(actions, (steps) => {
            draftHistory.startFrom(DEFAULT_DRAFT);
            const seen = [DEFAULT_DRAFT];
            for (const { run, drawn } of steps) {
                run(...drawn);
                seen.push(draft());
            }
            const undone = walk(draftHistory.undo).reverse();
            expect(undone[0]).toEqual(DEFAULT_DRAFT);
            expect(undone.at(-1)).toEqual(seen.at(-1));
            expect(seen.filter((wanted) => !undone.some((kept) => holds(kept, wanted)))).toEqual([]);
            expect(walk(draftHistory.redo)).toEqual(undone);
        }),
    );
});

test('after any run of actions, the locks agree with the key and no two share a plain letter', () => {
    fc.assert(
        fc.property(actions, (steps) => {
            draftHistory.startFrom(DEFAULT_DRAFT);
            for (const { run, drawn } of steps) {
                run(...drawn);
                const { keys, locks } = draft();
                expect(areLocks(locks)).toBe(true);
                expect(locksKeptBy(keys.substitution, locks)).toEqual(locks);
            }
        }),
    );
});
