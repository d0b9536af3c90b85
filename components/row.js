import { StyleSheet, View } from 'react-native';

import { SMALL_GAP } from '../theme';

/** Things side by side, wrapping where the screen is narrow or the text is large. */
export function Row({ style, ...props }) {
    return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SMALL_GAP },
});
