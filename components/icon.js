import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import OUTLINES from './icon_outlines';

/** Icons only decorate: the control around one carries the label. */
export function Icon({ name, color, size = 22 }) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
            <Path d={OUTLINES[name]} fill={color} />
        </Svg>
    );
}

const styles = StyleSheet.create({
    icon: { flexShrink: 0, pointerEvents: 'none' },
});
