import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_SIZE } from '../theme';

/** A button with any content: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ style, disabled, role = 'button', onPress, ...props }) {
    // In a browser only the button role answers the space bar by itself.
    function pressOnSpace(event) {
        if (event.key !== ' ' || role === 'button') return;
        event.preventDefault();
        onPress();
    }

    return (
        <Pressable
            role={role}
            onPress={onPress}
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
