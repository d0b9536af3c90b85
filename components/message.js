import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { TYPE, usePalette } from '../theme';
import { AppText } from './app_text';
import { Icon } from './icon';

const ICONS = {
    danger: 'alert-circle-outline',
    caution: 'alert-outline',
    muted: 'information-outline',
    accent: 'check-circle-outline',
};

/** An error, caution or result in its place on the page. Screen readers say it when it appears. */
export function Message({ tone = 'danger', kind = 'hint', text, detail }) {
    const palette = usePalette();
    const { fontScale } = useWindowDimensions();
    // Phones do not speak on a role alone.
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
    return (
        <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.message}>
            <Icon name={ICONS[tone]} color={palette[tone]} size={TYPE[kind].lineHeight * fontScale} />
            <View style={styles.words}>
                <AppText kind={kind} tone={tone}>
                    {text}
                </AppText>
                {detail ? <AppText kind="hint">{detail}</AppText> : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    message: { flexDirection: 'row', gap: 6, alignItems: 'flex-start' },
    words: { flex: 1 },
});
