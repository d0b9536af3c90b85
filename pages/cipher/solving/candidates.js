import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { formatDecimal } from '../../../components/format';
import { Tappable } from '../../../components/tappable';
import { CIPHERS } from '../../../core/ciphers';
import { foundNoCipher, takeCandidate } from '../../../state/solver_run';
import { CARD_PADDING, CONTROL_RADIUS, SMALL_GAP, themedStyles } from '../../../theme';
import { describeKeyOf } from './result_words';

const WIDTH = 204;

function Option({ candidate, inUse, style, children }) {
    const styles = useStyles();
    return (
        <Tappable
            role="radio"
            aria-checked={candidate === inUse}
            onPress={() => takeCandidate(candidate)}
            style={[styles.option, style, candidate === inUse && styles.inUse]}
        >
            {children}
        </Tappable>
    );
}

/** The keys found, best first, each with its fitness per quadgram and how its output begins. */
export function Keys({ result }) {
    const { candidates, inUse } = result;
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    // A key needs its cipher's name unless that stands above it.
    const namedCipher = foundNoCipher(result) ? null : candidates[0].cipher;
    const nameOf = ({ cipher }) => (cipher === namedCipher ? '' : `${CIPHERS[cipher].name} · `);
    return (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.strip}>
            <View role="radiogroup" aria-label="Keys found, best first" style={styles.keys}>
                {candidates.map((candidate, rank) => (
                    <Option
                        key={rank}
                        candidate={candidate}
                        inUse={inUse}
                        style={{ width: WIDTH * fontScale }}
                    >
                        <View style={styles.header}>
                            <AppText kind="caption" numberOfLines={1} style={styles.key}>
                                {nameOf(candidate) + describeKeyOf(candidate)}
                            </AppText>
                            <AppText kind="caption" tone="muted">
                                {formatDecimal(candidate.fitness.perQuadgram, 2)}
                            </AppText>
                        </View>
                        <AppText kind="data" numberOfLines={1}>
                            {candidate.opening}
                        </AppText>
                    </Option>
                ))}
            </View>
        </ScrollView>
    );
}

/** The close readings of a short text, one under another, since they are compared letter by letter. */
export function Readings({ candidates, inUse }) {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label="Readings found, best first" style={styles.readings}>
            {candidates.map((candidate, rank) => (
                <Option key={rank} candidate={candidate} inUse={inUse}>
                    <AppText kind="data">{candidate.opening}</AppText>
                </Option>
            ))}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    // To the card's edges, so that the next key shows there.
    strip: { marginHorizontal: -CARD_PADDING },
    keys: { flexDirection: 'row', gap: SMALL_GAP, paddingHorizontal: CARD_PADDING },
    readings: { gap: 4 },
    option: {
        backgroundColor: palette.page,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 2,
        borderColor: palette.page,
        paddingVertical: 6,
        paddingHorizontal: 10,
    },
    inUse: { borderColor: palette.accent },
    header: { flexDirection: 'row', gap: SMALL_GAP },
    key: { flex: 1 },
}));
