import { useMemo } from 'react';

import { AppText } from '../../../components/app_text';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { Deferred } from '../../../components/deferred';
import { lacksWordSpaces } from '../../../core/english/word_spaces';
import { partsOf } from '../../../core/text/clear_parts';
import { foldUnlessClear } from '../../../core/text/fold';
import { alphabetByHand, unlockAllLetters } from '../../../state/by_hand';
import { useDraft } from '../../../state/draft';
import { useOutput } from '../../../state/output';
import { useDoubtfulLetters } from '../../../state/solve_result';
import { Worksheet } from './worksheet';

/** The ciphertext in capitals on one line. Spaces that only make blocks would take a third of the room, and mislead. */
function asWorksheet(inputText, clear) {
    const { hidden } = partsOf(inputText, clear);
    return foldUnlessClear(hidden, clear)
        .replace(/[a-z]+/g, (letters) => letters.toUpperCase())
        .replace(/\s+/g, lacksWordSpaces(hidden) ? '' : ' ')
        .trim();
}

function WorksheetCard({ inputText, clear, alphabet, locks, doubts }) {
    const text = useMemo(() => asWorksheet(inputText, clear), [inputText, clear]);
    if (!/[A-Z]/.test(text)) return null;

    const hasLocks = Object.keys(locks).length > 0;
    return (
        <Card
            title="By hand"
            action={hasLocks && <ActionButton kind="quiet" label="Unlock all" onPress={unlockAllLetters} />}
        >
            <AppText kind="hint">
                Tap a letter, then what it stands for. Solve without key keeps the locks.
            </AppText>
            <Worksheet text={text} alphabet={alphabet} locks={locks} doubts={doubts} />
        </Card>
    );
}

/** Deciphering by hand, a page of the text at a time, for a cipher whose letters can be locked. */
export function ByHandCard() {
    const inputText = useOutput((shown) => shown.inputText);
    const clear = useOutput((shown) => shown.clear);
    const alphabet = useDraft(alphabetByHand);
    const locks = useDraft((draft) => draft.locks);
    const doubts = useDoubtfulLetters();
    if (!alphabet) return null;
    // Between frames, since a lock redraws the key, the output and the picture as well.
    return (
        <Deferred>
            <WorksheetCard
                inputText={inputText}
                clear={clear}
                alphabet={alphabet}
                locks={locks}
                doubts={doubts}
            />
        </Deferred>
    );
}
