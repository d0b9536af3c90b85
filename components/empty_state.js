import { StyleSheet, View } from 'react-native';

import { GAP, SMALL_GAP, usePalette } from '../theme';
import { AppText } from './app_text';
import { ActionButton } from './buttons';
import { Icon } from './icon';

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, hint, action, ...props }) {
    const { muted } = usePalette();
    return (
        <View style={styles.empty} {...props}>
            <Icon name={icon} color={muted} size={40} />
            <AppText kind="heading" style={styles.centred}>
                {title}
            </AppText>
            <AppText kind="hint" style={styles.centred}>
                {hint}
            </AppText>
            {action && <ActionButton kind="main" style={styles.action} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: {
        alignItems: 'center',
        justifyContent: 'center',
        flexGrow: 1,
        gap: SMALL_GAP,
        padding: 1.5 * GAP,
    },
    centred: { textAlign: 'center', maxWidth: 320 },
    action: { marginTop: SMALL_GAP },
});
