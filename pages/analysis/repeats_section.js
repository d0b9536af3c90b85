import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { formatCount } from '../../components/format';
import { factorsOf, findRepeats } from '../../core/analysis/repeats';
import { SMALL_GAP, themedStyles } from '../../theme';
import { BarChart } from './bar_chart';

const LISTED_NUMBERS = 8;
const SHOWN_LETTERS = 40;

function shortList(numbers, describe, separator) {
    const rest = numbers.length - LISTED_NUMBERS;
    const listed = numbers.slice(0, LISTED_NUMBERS).map(describe).join(separator);
    return rest > 0 ? `${listed} +${formatCount(rest)} more` : listed;
}

const withFactors = (distance) => `${distance} (${factorsOf(distance).join(', ') || 'none'})`;

function Repeat({ sequence, positions, distances }) {
    const styles = useStyles();
    const isLong = sequence.length > SHOWN_LETTERS;
    return (
        <View accessible style={styles.repeat}>
            <AppText kind="cipher">
                {isLong
                    ? `${sequence.slice(0, SHOWN_LETTERS)}… (${formatCount(sequence.length)} letters)`
                    : sequence}
            </AppText>
            <AppText kind="hint">Positions: {shortList(positions, String, ', ')}</AppText>
            <AppText kind="hint">Distances (factors): {shortList(distances, withFactors, '; ')}</AppText>
        </View>
    );
}

export function RepeatsSection({ text }) {
    const { total, rows, factorTally } = findRepeats(text);
    if (total === 0) return <AppText>No sequence of three or more letters occurs twice.</AppText>;
    return (
        <>
            <BarChart
                bars={factorTally.map(({ factor, count }) => ({ label: String(factor), value: count }))}
                formatValue={formatCount}
                description={`Distances divided by each factor: ${factorTally.map(({ factor, count }) => `${factor} divides ${count}`).join(', ')}`}
            />
            <AppText kind="hint">
                How many distances each factor from 2 to 20 divides. A Vigenère key’s length stands out, along
                with its own factors.
            </AppText>
            {rows.map((row, place) => (
                <Repeat key={place} {...row} />
            ))}
            {total > rows.length && <AppText kind="label">+{formatCount(total - rows.length)} more</AppText>}
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    repeat: { borderTopWidth: 1, borderTopColor: palette.rule, paddingTop: SMALL_GAP },
}));
