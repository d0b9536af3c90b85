import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { AppText } from '../../components/app_text';
import { Tappable } from '../../components/tappable';
import { SMALL_GAP } from '../../theme';

// The browser's switch holds a checkbox, which would be a second stop for the keyboard.
const NO_FOCUS = Platform.select({ web: { inert: true } });

/** The whole row is the control, since a switch alone is too small for a thumb. */
export function SwitchRow({ label, value, onChange }) {
    return (
        <Tappable
            role="switch"
            aria-label={label}
            aria-checked={value}
            onPress={() => onChange(!value)}
            style={styles.row}
        >
            <AppText kind="label" style={styles.label}>
                {label}
            </AppText>
            <View aria-hidden style={styles.switch} {...NO_FOCUS}>
                <Switch value={value} />
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SMALL_GAP },
    label: { flex: 1 },
    switch: { pointerEvents: 'none' },
});
