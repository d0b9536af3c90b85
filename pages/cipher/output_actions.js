import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { Icon } from '../../components/icon';
import { Tappable } from '../../components/tappable';
import { copyOutput, presentOutput, swapOutput, toggleWordBreaks, useOutput } from '../../state/output';
import { BAR_TEXT_SCALE, CONTROL_RADIUS, usePalette } from '../../theme';

function Action({ icon, label, isOn, ...props }) {
    const palette = usePalette();
    const tone = isOn ? 'onAccent' : 'accent';
    return (
        <Tappable
            aria-label={label}
            style={[styles.action, isOn && { backgroundColor: palette.accent }]}
            {...props}
        >
            <Icon name={icon} color={palette[tone]} size={20} />
            <AppText kind="caption" tone={tone} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {label}
            </AppText>
        </Tappable>
    );
}

export const OutputActions = memo(function OutputActions() {
    const navigation = useNavigation();
    const isBlank = useOutput(({ output }) => output === '');
    const suitsWordBreaks = useOutput((shown) => shown.suitsWordBreaks);
    const wantsWordBreaks = useOutput((shown) => shown.wantsWordBreaks);
    return (
        <View style={styles.actions}>
            {suitsWordBreaks && (
                <Action
                    icon="keyboard-space"
                    label="Words"
                    role="switch"
                    aria-checked={wantsWordBreaks}
                    isOn={wantsWordBreaks}
                    onPress={toggleWordBreaks}
                />
            )}
            <Action icon="content-copy" label="Copy" disabled={isBlank} onPress={copyOutput} />
            <Action icon="swap-vertical" label="Swap" disabled={isBlank} onPress={swapOutput} />
            <Action
                icon="bookmark-plus-outline"
                label="Save"
                disabled={isBlank}
                onPress={() => presentOutput().output !== '' && navigation.navigate('Save')}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    actions: { flexDirection: 'row' },
    action: { alignItems: 'center', minWidth: 50, paddingHorizontal: 2, borderRadius: CONTROL_RADIUS },
});
