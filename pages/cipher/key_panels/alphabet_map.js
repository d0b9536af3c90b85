import chunk from 'lodash/chunk';
import { View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { ALPHABET } from '../../../core/text/alphabet';
import { CONTROL_RADIUS, SMALL_GAP, themedStyles } from '../../../theme';

/** Plain A–Z, with the letter that each becomes under it. */
export function AlphabetMap({ cipherAlphabet = '' }) {
    const styles = useStyles();
    const pairs = Array.from(ALPHABET, (plain, i) => [plain, cipherAlphabet[i] ?? '·']);
    const spoken = pairs
        .map(([plain, cipher]) => `${plain} to ${cipher === '·' ? 'nothing' : cipher}`)
        .join(', ');
    return (
        <View accessible role="img" aria-label={`Plain to cipher letters: ${spoken}`} style={styles.map}>
            {chunk(pairs, 13).map((half) => (
                <View key={half[0][0]} style={styles.half}>
                    {half.map(([plain, cipher]) => (
                        <View key={plain} style={styles.pair}>
                            <AppText kind="data" tone="muted">
                                {plain}
                            </AppText>
                            <AppText kind="data" tone="accent" style={styles.cipher}>
                                {cipher}
                            </AppText>
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    map: { backgroundColor: palette.page, borderRadius: CONTROL_RADIUS, padding: SMALL_GAP, gap: SMALL_GAP },
    half: { flexDirection: 'row' },
    pair: { flex: 1, alignItems: 'center' },
    cipher: { fontWeight: '700' },
}));
