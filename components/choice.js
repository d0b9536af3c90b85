import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CONTROL_RADIUS, SMALL_GAP, themedStyles, TYPE } from '../theme';
import { AppText } from './app_text';
import { Tappable } from './tappable';

const PADDING = 4;
// The width of a letter in a wide word, such as “Coincidence”, as a share of the type's size.
const LETTER_ADVANCE = 0.58;

// A hair under an equal share, so that rounding wraps nothing.
const shareOf = (columns) => `${99.99 / columns}%`;

function Option({ option: { value, label, spoken = label }, chosen, onChange, style }) {
    const styles = useStyles();
    const isChosen = value === chosen;
    return (
        <Tappable
            role="radio"
            aria-checked={isChosen}
            aria-label={spoken}
            onPress={() => onChange(value)}
            style={[styles.option, style, isChosen && styles.chosen]}
        >
            <AppText kind="label" tone={isChosen ? 'onAccent' : 'text'} style={styles.text}>
                {label}
            </AppText>
        </Tappable>
    );
}

/** Equal columns: `perRow` of them, or as many as leave each word whole. */
function Grid({ label, options, perRow = options.length, onPage, ...choice }) {
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    const [columns, setColumns] = useState(perRow);

    function fitColumns({ nativeEvent: { layout } }) {
        const longest = Math.max(
            ...options.flatMap(({ label }) => label.split(' ').map(({ length }) => length)),
        );
        const needed = longest * LETTER_ADVANCE * TYPE.label.fontSize * fontScale + 2 * PADDING + SMALL_GAP;
        setColumns(clamp(Math.floor(layout.width / needed), 1, perRow));
    }

    return (
        <View role="radiogroup" aria-label={label} style={styles.grid} onLayout={fitColumns}>
            {options.map((option) => (
                <View key={option.value} style={[styles.slot, { width: shareOf(columns) }]}>
                    <Option option={option} style={onPage ? styles.onPage : styles.onCard} {...choice} />
                </View>
            ))}
        </View>
    );
}

/** Equal parts of one switch. A part that outgrows its share takes a line of its own. */
function Joined({ label, options, ...choice }) {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={[styles.joined, styles.onCard]}>
            {options.map((option) => (
                <Option
                    key={option.value}
                    option={option}
                    style={{ minWidth: shareOf(options.length) }}
                    {...choice}
                />
            ))}
        </View>
    );
}

/**
 * One out of a few options, each `{ value, label, spoken }`, in rows of `perRow`.
 * `onPage` is for a choice that does not sit on a card, and `joined` draws it as one switch.
 */
export function Choice({ showsLabel, joined, value, ...choice }) {
    const styles = useStyles();
    const Options = joined ? Joined : Grid;
    return (
        <View style={styles.field}>
            {showsLabel && <AppText kind="label">{choice.label}</AppText>}
            <Options chosen={value} {...choice} />
        </View>
    );
}

/** Options from a `{ value: label }` table. */
export const optionsFrom = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const useStyles = themedStyles((palette) => ({
    field: { gap: 6 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SMALL_GAP / 2 },
    slot: { padding: SMALL_GAP / 2 },
    joined: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CONTROL_RADIUS },
    option: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: PADDING, borderRadius: CONTROL_RADIUS },
    text: { textAlign: 'center' },
    onCard: { backgroundColor: palette.page },
    onPage: { backgroundColor: palette.card },
    chosen: { backgroundColor: palette.accent },
}));
