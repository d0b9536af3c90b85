import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Figure } from '../../components/figure';
import { formatDecimal } from '../../components/format';
import { Row } from '../../components/row';
import { coincidence, ENGLISH_IC, RANDOM_IC } from '../../core/analysis/coincidence';
import { CONTROL_RADIUS, SMALL_GAP, themedStyles } from '../../theme';

const formatIndex = (index) => formatDecimal(index, 3);

function Period({ period, mean, columns, isBest }) {
    const styles = useStyles();
    const tone = isBest ? 'accent' : 'text';
    return (
        <View accessible style={[styles.period, isBest && styles.best]}>
            <Row style={styles.header}>
                <AppText kind="label" tone={tone}>{`Period ${period}${isBest ? ' (best)' : ''}`}</AppText>
                <AppText kind="label" tone={tone}>{`mean ${formatIndex(mean)}`}</AppText>
            </Row>
            {period > 1 && <AppText kind="hint">{columns.map(formatIndex).join('  ')}</AppText>}
        </View>
    );
}

export function CoincidenceSection({ text }) {
    const { overall, periods, best } = coincidence(text);
    return (
        <>
            <Row>
                <Figure label="Overall" value={formatIndex(overall)} />
                <Figure
                    label={best.isCertain ? 'Best period' : 'Best period (uncertain)'}
                    value={best.period}
                />
            </Row>
            <AppText kind="hint">
                English is about {ENGLISH_IC} and random letters {RANDOM_IC}. Period 1 points to Caesar,
                Substitution or a transposition, and a longer one to a Vigenère key of that length. Each
                period lists the index of its columns.
            </AppText>
            <View>
                {periods.map((row) => (
                    <Period key={row.period} {...row} isBest={row.period === best.period} />
                ))}
            </View>
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    period: {
        paddingVertical: 6,
        paddingHorizontal: SMALL_GAP,
        marginHorizontal: -SMALL_GAP,
        borderRadius: CONTROL_RADIUS,
    },
    best: { backgroundColor: palette.accentWash, borderWidth: 1, borderColor: palette.accent },
    header: { justifyContent: 'space-between' },
}));
