import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_SIZE } from '../theme';
import { guardTap } from './tap_guard';

/** A button with any content: big enough for a thumb, and dimmed while pressed. See `guardTap` for `repeats`. */
export function Tappable({ style, disabled, role = 'button', onPress, repeats, ...props }) {
    // In a browser only the button role answers the space bar by itself.
    function pressOnSpace(event) {
        if (event.key !== ' ' || role === 'button') return;
        event.preventDefault();
        onPress();
    }

    return (
        <Pressable
            role={role}
            onPress={guardTap(onPress, { repeats })}
            onKeyDown={pressOnSpace}
            disabled={disabled}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
