import { StyleSheet, View } from 'react-native';

import { AppText } from './app_text';

/** A headline number under its name, read as one by screen readers. */
export function Figure({ label, value, tone, ...props }) {
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure} {...props}>
            <AppText kind="hint">{label}</AppText>
            <AppText kind="figure" tone={tone} selectable>
                {value}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    figure: { flexGrow: 1, flexShrink: 1, marginRight: 6 },
});
