import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { guardTap } from '../../../components/tap_guard';
import { CONTROL_RADIUS, themedStyles, TOUCH_SIZE } from '../../../theme';

export const CELL_WIDTH = 21;
export const ROWS_PADDING = 6;

/** A plain letter: locked ones are capitals on a line, doubtful ones shaded and underlined. */
export function PlainLetter({ plain, isLocked, isDoubtful }) {
    const styles = useStyles();
    return (
        <AppText
            kind="cipher"
            tone={isLocked ? 'accent' : 'muted'}
            style={[styles.plain, isLocked && styles.locked, isDoubtful && styles.doubtful]}
        >
            {isLocked ? plain : plain.toLowerCase()}
        </AppText>
    );
}

const Cell = memo(function Cell({ character, isSelected, width, onSelect, ...reading }) {
    const styles = useStyles();
    if (!reading.plain) {
        return (
            <View style={[styles.cell, { width }]}>
                <AppText kind="data">{character}</AppText>
            </View>
        );
    }
    return (
        <Pressable
            tabIndex={-1}
            testID={`letter-${character}`}
            onPress={guardTap(() => onSelect(character))}
            style={[styles.cell, { width }, isSelected && styles.selected]}
        >
            <AppText kind="data">{character}</AppText>
            <PlainLetter {...reading} />
        </Pressable>
    );
});

/**
 * Lines of ciphertext with each letter's reading under it. A letter is tapped as in any text, so it is narrower
 * than a button. The keyboard and screen readers reach the letters by the buttons under the rows.
 */
export function LetterRows({ lines, readings, selected, cellWidth, onSelect }) {
    const styles = useStyles();
    const ciphertext = lines.join('');
    const plaintext = ciphertext.replace(/[A-Z]/g, (letter) => readings[letter].plain).toLowerCase();
    return (
        <View accessible role="img" aria-label={`${ciphertext} reads as ${plaintext}`} style={styles.rows}>
            {lines.map((line, row) => (
                <View key={row} style={styles.row}>
                    {Array.from(line.trimEnd(), (character, column) => (
                        <Cell
                            key={column}
                            character={character}
                            {...readings[character]}
                            isSelected={character === selected}
                            width={cellWidth}
                            onSelect={onSelect}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    rows: { backgroundColor: palette.page, borderRadius: CONTROL_RADIUS, padding: ROWS_PADDING, gap: 8 },
    row: { flexDirection: 'row' },
    cell: {
        alignItems: 'center',
        minHeight: TOUCH_SIZE,
        paddingBottom: 2,
        borderRadius: 6,
        borderWidth: 1.5,
        borderColor: 'transparent',
    },
    selected: { backgroundColor: palette.accentWash, borderColor: palette.accent },
    plain: {
        lineHeight: 20,
        letterSpacing: 0,
        paddingHorizontal: 2,
        borderBottomWidth: 2,
        borderColor: 'transparent',
    },
    locked: { fontWeight: '700', borderColor: palette.accent },
    doubtful: { color: palette.text, backgroundColor: palette.cautionWash, textDecorationLine: 'underline' },
}));
