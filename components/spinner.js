import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '../theme';

/** The platform's own spinner. Paper's is drawn by JavaScript in a browser, and takes the solver's time. */
export function Spinner({ label, style }) {
    return (
        // On a phone the indicator itself ignores `aria-label`.
        <View accessible role="progressbar" aria-label={label} style={[styles.centred, style]}>
            <ActivityIndicator aria-hidden color={usePalette().accent} />
        </View>
    );
}

const styles = StyleSheet.create({
    centred: { justifyContent: 'center' },
});
