import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';
import { StyleSheet } from 'react-native';

/**
 * Icons only decorate: the control around one carries the label. The first one to be drawn loads the font, and each
 * has its room before that, so no screen waits or moves.
 */
export function Icon({ name, color, size = 22 }) {
    const room = { width: size, height: size, lineHeight: size };
    return (
        <MaterialDesignIcons aria-hidden name={name} color={color} size={size} style={[styles.icon, room]} />
    );
}

const styles = StyleSheet.create({
    icon: { flexShrink: 0, pointerEvents: 'none' },
});
