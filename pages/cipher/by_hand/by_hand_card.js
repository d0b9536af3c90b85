import uniq from 'lodash/uniq';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { Pager, usePage } from '../../../components/pager';
import { Row } from '../../../components/row';
import { useReveal } from '../../../components/scroll_page';
import { readKey } from '../../../core/ciphers';
import { lacksWordSpaces } from '../../../core/english/word_spaces';
import { plainLetterOf } from '../../../core/letter_locks';
import { ALPHABET } from '../../../core/text/alphabet';
import { fold } from '../../../core/text/fold';
import { wrapLines } from '../../../core/text/lines';
import { unlockAllLetters } from '../../../state/by_hand';
import { useDraft } from '../../../state/draft';
import { useOutput } from '../../../state/output';
import { useDoubtfulLetters } from '../../../state/solver_run';
import { CARD_PADDING, PAGE_GAP, SMALL_GAP } from '../../../theme';
import { LetterPad } from './letter_pad';
import { CELL_WIDTH, LetterRows, PlainLetter, ROWS_PADDING } from './letter_rows';

// Few enough that the rows and the pad are in view together.
const rowsFor = (windowHeight) => (windowHeight >= 800 ? 5 : 3);

/** In capitals on one line. Spaces that only make blocks would take a third of the room, and mislead. */
const asWorksheet = (text) =>
    fold(text)
        .toUpperCase()
        .replace(/\s+/g, lacksWordSpaces(text) ? '' : ' ')
        .trim();

function Legend({ hasDoubts }) {
    const kinds = [
        ['Locked', { isLocked: true }],
        ['Not chosen', {}],
        ...(hasDoubts ? [['Doubtful', { isDoubtful: true }]] : []),
    ];
    return (
        <Row aria-hidden style={styles.legend}>
            {kinds.map(([name, look]) => (
                <View key={name} style={styles.kind}>
                    <PlainLetter plain="A" {...look} />
                    <AppText kind="hint">{name}</AppText>
                </View>
            ))}
        </Row>
    );
}

function describe({ isLocked, isDoubtful }) {
    if (isLocked) return 'locked';
    return isDoubtful ? 'doubtful' : 'not chosen';
}

function Worksheet({ text, alphabet, locks }) {
    const window = useWindowDimensions();
    const [width, setWidth] = useState(window.width - 2 * (PAGE_GAP + CARD_PADDING));
    const [wanted, select] = useState(null);
    const [pad, revealPad] = useReveal();
    const selectInText = useCallback(
        (tapped) => {
            select(tapped);
            revealPad();
        },
        [revealPad],
    );
    const doubts = useDoubtfulLetters();

    const cellWidth = CELL_WIDTH * window.fontScale;
    const columns = Math.max(1, Math.floor((width - 2 * ROWS_PADDING) / cellWidth));
    const allLines = useMemo(() => wrapLines(text, columns), [text, columns]);
    const rows = rowsFor(window.height);
    const pageCount = Math.ceil(allLines.length / rows);
    const [page, turnTo] = usePage(text, pageCount);
    const lines = allLines.slice(page * rows, (page + 1) * rows);

    const readings = Object.fromEntries(
        Array.from(ALPHABET, (letter) => {
            const isLocked = letter in locks;
            const isDoubtful = !isLocked && doubts.includes(letter);
            return [letter, { plain: plainLetterOf(alphabet, letter), isLocked, isDoubtful }];
        }),
    );
    const letters = uniq(lines.join('').match(/[A-Z]/g));
    const place = Math.max(0, letters.indexOf(wanted));
    const letter = letters[place];

    return (
        <View style={styles.sheet} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <Legend hasDoubts={doubts !== ''} />
            {pageCount > 1 && (
                <Pager
                    index={page}
                    count={pageCount}
                    onChange={turnTo}
                    names={['Earlier text', 'Later text']}
                >
                    Page {page + 1} of {pageCount}
                </Pager>
            )}
            <LetterRows
                lines={lines}
                readings={readings}
                selected={letter}
                cellWidth={cellWidth}
                onSelect={selectInText}
            />
            {letter && (
                <View ref={pad} collapsable={false}>
                    <Pager
                        index={place}
                        count={letters.length}
                        onChange={(next) => select(letters[next])}
                        names={['Previous cipher letter', 'Next cipher letter']}
                    >
                        <AppText kind="label">{`Cipher ${letter} stands for ${readings[letter].plain}`}</AppText>
                        {`, ${describe(readings[letter])}`}
                    </Pager>
                    <LetterPad letter={letter} plain={readings[letter].plain} locks={locks} width={width} />
                </View>
            )}
        </View>
    );
}

/** Substitution worked by hand, a page of the text at a time. */
export function ByHandCard() {
    const inputText = useOutput((output) => output.inputText);
    const { key } = readKey(
        'substitution',
        useDraft((draft) => draft.keys.substitution),
    );
    const locks = useDraft((draft) => draft.locks);
    const text = useMemo(() => asWorksheet(inputText), [inputText]);
    if (!key || !/[A-Z]/.test(text)) return null;

    const hasLocks = Object.keys(locks).length > 0;
    return (
        <Card
            title="By hand"
            action={hasLocks && <ActionButton kind="quiet" label="Unlock all" onPress={unlockAllLetters} />}
        >
            <AppText kind="hint">
                Tap a letter, then what it stands for. Solve without key keeps the locks.
            </AppText>
            <Worksheet text={text} alphabet={key.alphabet} locks={locks} />
        </Card>
    );
}

const styles = StyleSheet.create({
    sheet: { marginTop: -4 },
    legend: { columnGap: PAGE_GAP, marginBottom: SMALL_GAP },
    kind: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
