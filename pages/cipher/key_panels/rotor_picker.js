import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { AppDialog } from '../../../components/app_dialog';
import { AppText } from '../../../components/app_text';
import { Choice } from '../../../components/choice';
import { NO_VALUE } from '../../../components/format';
import { Tappable } from '../../../components/tappable';
import { CONTROL_RADIUS, themedStyles } from '../../../theme';

const SIDES = ['Left', 'Middle', 'Right'];

function RotorPicker({ label, options, perRow, value, onChange }) {
    const styles = useStyles();
    const [isOpen, setOpen] = useState(false);
    const shown = options.find((option) => option.value === value)?.label ?? NO_VALUE;

    function open() {
        Keyboard.dismiss();
        setOpen(true);
    }

    function choose(chosen) {
        setOpen(false);
        onChange(chosen);
    }

    return (
        <>
            <Tappable aria-label={`${label}: ${shown}`} onPress={open} style={styles.button}>
                <AppText kind="label" style={styles.value}>
                    {shown}
                </AppText>
            </Tappable>
            {isOpen && (
                <AppDialog title={label} onCancel={() => setOpen(false)}>
                    <Choice label={label} options={options} perRow={perRow} value={value} onChange={choose} />
                </AppDialog>
            )}
        </>
    );
}

/** One setting of the three rotors: for each, a button that shows its value and opens the options. */
export function RotorPickers({ name, values, onPick, style, ...choice }) {
    const styles = useStyles();
    return (
        <View style={[styles.sides, style]}>
            {SIDES.map((side, slot) => (
                <RotorPicker
                    key={side}
                    label={`${side} ${name}`}
                    value={values[slot]}
                    onChange={(chosen) => onPick(slot, chosen)}
                    {...choice}
                />
            ))}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    sides: { flexDirection: 'row', gap: 4 },
    button: {
        flex: 1,
        backgroundColor: palette.page,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 1,
        borderColor: palette.outline,
    },
    value: { textAlign: 'center' },
}));
