import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/app_text';
import { Icon } from '../../components/icon';
import { Tappable } from '../../components/tappable';
import { copyOutput, presentOutput, swapOutput, useOutput } from '../../state/output';
import { BAR_TEXT_SCALE, usePalette } from '../../theme';

function Action({ icon, label, ...props }) {
    return (
        <Tappable aria-label={label} style={styles.action} {...props}>
            <Icon name={icon} color={usePalette().accent} size={20} />
            <AppText kind="caption" tone="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {label}
            </AppText>
        </Tappable>
    );
}

export const OutputActions = memo(function OutputActions() {
    const navigation = useNavigation();
    const isBlank = useOutput(({ output }) => output === '');
    return (
        <>
            <Action icon="content-copy" label="Copy" disabled={isBlank} onPress={copyOutput} />
            <Action icon="swap-vertical" label="Swap" disabled={isBlank} onPress={swapOutput} />
            <Action
                icon="bookmark-plus-outline"
                label="Save"
                disabled={isBlank}
                onPress={() => presentOutput().output !== '' && navigation.navigate('Save')}
            />
        </>
    );
});

const styles = StyleSheet.create({
    action: { alignItems: 'center', minWidth: 50, paddingHorizontal: 2 },
});
