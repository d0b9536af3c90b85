import * as fc from 'fast-check';
import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import times from 'lodash/times';

import { applyCipher, CIPHERS, MODES } from '../../core/ciphers';
import { ALPHABET } from '../../core/text/alphabet';
import { lockLetter, unlockAllLetters, unlockLetter } from '../../state/by_hand';
import {
    changeDraft,
    chooseCipher,
    chooseMode,
    clearInputText,
    DEFAULT_DRAFT,
    draftHistory,
    drawRandomKey,
    passOverAccents,
    restoreMessage,
    sendKeyToCipher,
    typeCrib,
    typeInputText,
    typeKeyField,
    useDraft,
} from '../../state/draft';
import { MOST_STEPS, PAUSE_MS } from '../../state/history';
import { swapOutput } from '../../state/output';
import '../support/seeded_properties';

jest.useFakeTimers();

const draft = useDraft.getState;
const cipher = fc.constantFrom(...Object.keys(CIPHERS));
const mode = fc.constantFrom(...MODES);
const letter = fc.constantFrom(...ALPHABET);
const text = fc.stringMatching(/^[a-z 1.]{2,20}$/);

const action = (run, ...values) => fc.tuple(...values).map((drawn) => ({ run, drawn }));
const pressKey = (key) => typeInputText(draft().inputText + key);
const pause = () => jest.advanceTimersByTime(PAUSE_MS);
const pressBackspace = () => typeInputText(draft().inputText.slice(0, -1));
const typeShift = (digit) => draft().cipher === 'caesar' && typeKeyField('shift', `${digit}${digit}`);

function lockByHand(cipherLetter, plain) {
    changeDraft({ cipher: 'substitution', mode: 'decrypt' });
    lockLetter(cipherLetter, plain);
}

const actions = fc.array(
    fc.oneof(
        action(pressKey, letter),
        action(pressBackspace),
        action(pause),
        { arbitrary: action(draftHistory.undo), weight: 4 },
        action(draftHistory.redo),
        action(typeCrib, text),
        action(passOverAccents),
        action((pasted) => typeInputText(`«${pasted}»`), text),
        action(typeShift, fc.nat(2)),
        action(chooseCipher, cipher),
        action(chooseMode, mode),
        action(clearInputText),
        action(drawRandomKey),
        action(swapOutput),
        action(lockByHand, letter, letter),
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
    isEqual(pick(kept, 'cipher', 'mode', 'keys'), pick(wanted, 'cipher', 'mode', 'keys'));

test('after any run of actions, Undo among them, every draft ever reached can be reached again', () => {
    fc.assert(
        fc.property(actions, (steps) => {
            draftHistory.startFrom(DEFAULT_DRAFT);
            const [seen, atRest] = [[], []];
            for (const { run, drawn } of steps) {
                const before = draft();
                run(...drawn);
                const isKey = [pressKey, pressBackspace, typeCrib].includes(run);
                // A key may go on with a run of typing. A pause or any other change ends it.
                const endsRun = run === pause || (draft() !== before && !isKey);
                (endsRun ? atRest : seen).push(before);
            }
            atRest.push(draft());
            walk(draftHistory.redo);
            const reachable = walk(draftHistory.undo).reverse();
            expect(reachable[0]).toEqual(DEFAULT_DRAFT);
            expect(differenceWith(atRest, reachable, isEqual)).toEqual([]);
            expect(seen.filter((wanted) => !reachable.some((kept) => holds(kept, wanted)))).toEqual([]);
            expect(walk(draftHistory.redo)).toEqual(reachable);
        }),
    );
});

test('past the limit of steps only the oldest are dropped, also when undone ones join the past', () => {
    draftHistory.startFrom(DEFAULT_DRAFT);
    for (let step = 1; step <= MOST_STEPS; step++) changeDraft({ inputText: String(step) });
    times(3, draftHistory.undo);
    changeDraft({ inputText: 'new' });
    const texts = walk(draftHistory.undo).map(({ inputText }) => inputText);
    expect(texts.slice(0, 7)).toEqual(['new', '197', '200', '199', '198', '197', '196']);
    expect(texts).toHaveLength(MOST_STEPS + 1);
});

test('after any run of actions, each locked letter deciphers to what it is locked to', () => {
    fc.assert(
        fc.property(actions, (steps) => {
            draftHistory.startFrom(DEFAULT_DRAFT);
            for (const { run, drawn } of steps) {
                run(...drawn);
                const { keys, locks } = draft();
                const job = { cipher: 'substitution', mode: 'decrypt', key: keys.substitution };
                const { output } = applyCipher({ ...job, text: Object.keys(locks).join('') });
                expect(output).toBe(Object.values(locks).join(''));
            }
        }),
    );
});
