import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { MONO_ADVANCE, SMALL_GAP, themedStyles, TYPE } from '../../theme';

/**
 * A bar chart on its side, so that each `{ label, value }` can be read in full on the narrowest phone.
 * `highlighted` is the label of a bar that stands out. `description` is what a screen reader gets.
 */
export function BarRows({ bars, formatValue, highlighted, description }) {
    const styles = useStyles();
    const characterWidth = MONO_ADVANCE * TYPE.data.fontSize * useWindowDimensions().fontScale;
    const columnFor = (texts) => ({
        width: Math.ceil(characterWidth * Math.max(...texts.map(({ length }) => length))) + 1,
    });
    const labelColumn = columnFor(bars.map(({ label }) => label));
    const valueColumn = columnFor(bars.map(({ value }) => formatValue(value)));
    const highest = Math.max(...bars.map(({ value }) => value)) || 1;

    return (
        <View accessible role="img" aria-label={description}>
            {bars.map(({ label, value }) => {
                const isHighlighted = label === highlighted;
                const tone = isHighlighted ? 'accent' : 'text';
                return (
                    <View key={label} style={[styles.row, isHighlighted && styles.highlighted]}>
                        <AppText kind="data" tone={tone} style={[styles.figure, labelColumn]}>
                            {label}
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
                        <AppText kind="data" tone={tone} style={[styles.figure, valueColumn]}>
                            {formatValue(value)}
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
    figure: { textAlign: 'right' },
    track: { flex: 1 },
    bar: { height: 12, borderRadius: 2, backgroundColor: palette.accent },
    faded: { backgroundColor: palette.outline },
}));
