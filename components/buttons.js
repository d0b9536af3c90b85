import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { CONTROL_RADIUS, TOUCH_SIZE, usePalette } from '../theme';
import { Icon } from './icon';
import { guardTap } from './tap_guard';
import { Tappable } from './tappable';

// Paper keeps a button's label on one line, and the longest must still fit a small phone.
const LARGEST_LABEL_SCALE = 1.5;

/** `kind` is 'main', 'outlined', 'quiet' or 'danger'. `spoken` replaces the label for screen readers. */
export function ActionButton({ label, spoken = label, kind = 'outlined', onPress, style, ...props }) {
    const { dangerFill, onDangerFill } = usePalette();
    const look = {
        main: { mode: 'contained' },
        outlined: { mode: 'outlined' },
        quiet: { mode: 'text' },
        danger: { mode: 'contained', buttonColor: dangerFill, textColor: onDangerFill },
    }[kind];
    return (
        <Button
            accessibilityLabel={spoken}
            onPress={guardTap(onPress)}
            style={[styles.button, style]}
            contentStyle={styles.content}
            labelStyle={!props.compact && !props.icon && styles.label}
            maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
            {...look}
            {...props}
        >
            {label}
        </Button>
    );
}

export function IconButton({ icon, label, tone = 'text', style, ...props }) {
    const palette = usePalette();
    return (
        <Tappable aria-label={label} style={[styles.iconButton, style]} {...props}>
            <Icon name={icon} color={palette[tone]} size={24} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: CONTROL_RADIUS, maxWidth: '100%' },
    content: { minHeight: TOUCH_SIZE },
    label: { marginHorizontal: 12 },
    iconButton: { alignItems: 'center', borderRadius: CONTROL_RADIUS },
});
