import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';

/** Icons only decorate: the control around one carries the label. */
export function Icon({ name, color, size = 22 }) {
    return <MaterialDesignIcons name={name} color={color} size={size} aria-hidden />;
}
