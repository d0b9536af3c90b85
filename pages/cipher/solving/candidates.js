import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { formatDecimal } from '../../../components/format';
import { Tappable } from '../../../components/tappable';
import { CIPHERS } from '../../../core/ciphers';
import { takeCandidate } from '../../../state/solver_run';
import { CARD_PADDING, CONTROL_RADIUS, SMALL_GAP, themedStyles } from '../../../theme';

const WIDTH = 204;

/** The keys found, best first, each with its fitness per quadgram and how its output begins. A tap takes one. */
export function Candidates({ candidates, inUse }) {
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    return (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.strip}>
            <View role="radiogroup" aria-label="Keys found, best first" style={styles.list}>
                {candidates.map((candidate, rank) => {
                    const { name, describeKey } = CIPHERS[candidate.cipher];
                    return (
                        <Tappable
                            key={rank}
                            role="radio"
                            aria-checked={candidate === inUse}
                            onPress={() => takeCandidate(candidate)}
                            style={[
                                styles.candidate,
                                { width: WIDTH * fontScale },
                                candidate === inUse && styles.inUse,
                            ]}
                        >
                            <View style={styles.header}>
                                <AppText kind="caption" numberOfLines={1} style={styles.key}>
                                    {`${candidate.cipher === candidates[0].cipher ? '' : `${name} · `}${describeKey(candidate.key)}`}
                                </AppText>
                                <AppText kind="caption" tone="muted">
                                    {formatDecimal(candidate.fitness.perQuadgram, 2)}
                                </AppText>
                            </View>
                            <AppText kind="data" numberOfLines={1}>
                                {candidate.opening}
                            </AppText>
                        </Tappable>
                    );
                })}
            </View>
        </ScrollView>
    );
}

const useStyles = themedStyles((palette) => ({
    // To the card's edges, so that the next key shows there.
    strip: { marginHorizontal: -CARD_PADDING },
    list: { flexDirection: 'row', gap: SMALL_GAP, paddingHorizontal: CARD_PADDING },
    candidate: {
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
