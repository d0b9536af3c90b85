import { View } from 'react-native';

import { CARD_PADDING, CARD_RADIUS, themedStyles } from '../theme';
import { AppText } from './app_text';
import { Row } from './row';

/** A flat card, with an optional title and a quiet button beside it. */
export function Card({ title, action, children }) {
    const styles = useStyles();
    return (
        <View style={styles.card}>
            {title && (
                <Row style={styles.header}>
                    <AppText kind="heading" role="heading" aria-level={2} style={styles.title}>
                        {title}
                    </AppText>
                    {action && <View style={styles.action}>{action}</View>}
                </Row>
            )}
            {children}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    card: { backgroundColor: palette.card, borderRadius: CARD_RADIUS, padding: CARD_PADDING, gap: 12 },
    header: { justifyContent: 'space-between' },
    title: { flexShrink: 1 },
    // The button's touch area reaches into the card's padding, so the header stays one line high.
    action: { marginVertical: -11, marginRight: -8 },
}));
