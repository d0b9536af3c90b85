import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { IconButton } from '../../../components/buttons';
import { formatCount } from '../../../components/format';
import { BAR_TEXT_SCALE } from '../../../theme';

const JUMP = 10;

/** Moves the chosen `place` along `count` letters, or characters, one or ten at a time. */
export function LetterStepper({ noun, place, count, onChange }) {
    function button(step, icon, label) {
        const next = clamp(place + step, 0, count - 1);
        return (
            <IconButton
                repeats
                icon={icon}
                label={label}
                tone="accent"
                disabled={next === place}
                onPress={() => onChange(next)}
            />
        );
    }
    return (
        <View style={styles.stepper}>
            {button(-JUMP, 'chevron-double-left', `Back ${JUMP} ${noun}s`)}
            {button(-1, 'chevron-left', `Previous ${noun}`)}
            <AppText kind="label" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.place}>
                {formatCount(place + 1)} of {formatCount(count)}
            </AppText>
            {button(1, 'chevron-right', `Next ${noun}`)}
            {button(JUMP, 'chevron-double-right', `On ${JUMP} ${noun}s`)}
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: -8 },
    place: { flex: 1, textAlign: 'center' },
});
