import uniq from 'lodash/uniq';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { Pager, usePage } from '../../../components/pager';
import { Row } from '../../../components/row';
import { useReveal } from '../../../components/scroll_page';
import { plainLetterOf } from '../../../core/letter_locks';
import { ALPHABET } from '../../../core/text/alphabet';
import { wrapLines } from '../../../core/text/lines';
import { CARD_PADDING, PAGE_GAP, SMALL_GAP } from '../../../theme';
import { LetterPad } from './letter_pad';
import { CELL_WIDTH, LetterRows, PlainLetter, ROWS_PADDING } from './letter_rows';

// Few enough that the rows and the pad are in view together.
function rowsFor(windowHeight) {
    if (windowHeight >= 800) return 5;
    return windowHeight >= 640 ? 3 : 2;
}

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
    return isDoubtful ? 'doubtful' : 'not\u00a0chosen';
}

/** A page of the text with its reading, over the pad that changes it. */
export function Worksheet({ text, alphabet, locks, doubts }) {
    const window = useWindowDimensions();
    const [width, setWidth] = useState(window.width - 2 * (PAGE_GAP + CARD_PADDING));
    const [wanted, select] = useState(null);
    // The rows count too, so that where the two do not fit it is not the letters that scroll away.
    const [rowsAndPad, reveal] = useReveal();
    const selectInText = useCallback(
        (tapped) => {
            select(tapped);
            reveal();
        },
        [reveal],
    );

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
            <View ref={rowsAndPad} collapsable={false}>
                <LetterRows
                    lines={lines}
                    readings={readings}
                    selected={letter}
                    cellWidth={cellWidth}
                    onSelect={selectInText}
                />
                {letter && (
                    <>
                        <Pager
                            index={place}
                            count={letters.length}
                            onChange={(next) => select(letters[next])}
                            names={['Previous cipher letter', 'Next cipher letter']}
                        >
                            <AppText kind="label">{`Cipher ${letter} stands for ${readings[letter].plain}`}</AppText>
                            {`, ${describe(readings[letter])}`}
                        </Pager>
                        <LetterPad
                            letter={letter}
                            plain={readings[letter].plain}
                            locks={locks}
                            width={width}
                        />
                    </>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    sheet: { marginTop: -4 },
    legend: { columnGap: PAGE_GAP, marginBottom: SMALL_GAP },
    kind: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
