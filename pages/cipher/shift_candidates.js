import { View } from 'react-native';

import { AppText } from '../../components/app_text';
import { formatDecimal } from '../../components/format';
import { Row } from '../../components/row';
import { Tappable } from '../../components/tappable';
import { applyCipher } from '../../core/ciphers';
import { useDraft } from '../../state/draft';
import { takeKey } from '../../state/solver_run';
import { CONTROL_RADIUS, SMALL_GAP, themedStyles } from '../../theme';

const PREVIEW_LENGTH = 80;

/** Caesar's best shift and its alternates, each with its fitness and how it begins. A tap takes one. */
export function ShiftCandidates({ candidates }) {
    const styles = useStyles();
    const { inputText, keys } = useDraft();
    const opening = inputText.replace(/\s+/g, ' ').trim().slice(0, PREVIEW_LENGTH);
    return (
        <View role="radiogroup" aria-label="Likeliest shifts" style={styles.list}>
            {candidates.map(({ key, fitness }, rank) => {
                const isTaken = key.shift === keys.caesar.shift;
                return (
                    <Tappable
                        key={key.shift}
                        role="radio"
                        aria-checked={isTaken}
                        onPress={() => takeKey(key)}
                        style={[styles.candidate, isTaken && styles.taken]}
                    >
                        <Row style={styles.header}>
                            <AppText kind="label">{`Shift ${key.shift}${rank === 0 ? ' (best)' : ''}`}</AppText>
                            <AppText kind="hint">{`${formatDecimal(fitness.perQuadgram, 2)} · ${fitness.label}`}</AppText>
                        </Row>
                        <AppText kind="data" numberOfLines={1}>
                            {applyCipher({ cipher: 'caesar', mode: 'decrypt', key, text: opening }).output}
                        </AppText>
                    </Tappable>
                );
            })}
            <AppText kind="hint">
                Each score is the fitness per quadgram. Nearer to zero is more like English.
            </AppText>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    list: { gap: SMALL_GAP },
    candidate: {
        backgroundColor: palette.page,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 2,
        borderColor: palette.page,
        paddingVertical: 6,
        paddingHorizontal: 10,
    },
    taken: { borderColor: palette.accent },
    header: { justifyContent: 'space-between', rowGap: 0 },
}));
