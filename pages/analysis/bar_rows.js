import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { SMALL_GAP, themedStyles } from '../../theme';

// Padding lines up monospace columns at any text size. Widths could not: Android scales each size by its own factor.
function ofOneLength(texts) {
    const longest = Math.max(...texts.map(({ length }) => length));
    return texts.map((text) => text.padStart(longest, '\u00a0'));
}

/**
 * A bar chart on its side, so that each `{ label, value }` can be read in full on the narrowest phone.
 * `highlighted` is the label of a bar that stands out. `description` is what a screen reader gets.
 */
export function BarRows({ bars, formatValue, highlighted, description }) {
    const styles = useStyles();
    const labels = ofOneLength(bars.map(({ label }) => label));
    const values = ofOneLength(bars.map(({ value }) => formatValue(value)));
    const highest = Math.max(...bars.map(({ value }) => value)) || 1;

    return (
        <View accessible role="img" aria-label={description}>
            {bars.map(({ label, value }, row) => {
                const isHighlighted = label === highlighted;
                const tone = isHighlighted ? 'accent' : 'text';
                return (
                    <View key={label} style={[styles.row, isHighlighted && styles.highlighted]}>
                        <AppText kind="data" tone={tone}>
                            {labels[row]}
                        </AppText>
                        <View style={styles.track}>
                            <View
                                style={[
                                    styles.bar,
                                    highlighted !== undefined && !isHighlighted && styles.faded,
                                    { width: `${(100 * value) / highest}%` },
                                ]}
                            />
                        </View>
                        <AppText kind="data" tone={tone}>
                            {values[row]}
                        </AppText>
                    </View>
                );
            })}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: SMALL_GAP },
    highlighted: {
        marginHorizontal: -5,
        paddingHorizontal: 4,
        borderWidth: 1,
        borderRadius: 6,
        borderColor: palette.accent,
        backgroundColor: palette.accentWash,
    },
    track: { flex: 1 },
    bar: { height: 12, borderRadius: 2, backgroundColor: palette.accent },
    faded: { backgroundColor: palette.outline },
}));
