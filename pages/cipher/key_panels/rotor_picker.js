import { useState } from 'react';

import { AppDialog } from '../../../components/app_dialog';
import { AppText } from '../../../components/app_text';
import { Choice } from '../../../components/choice';
import { Tappable } from '../../../components/tappable';
import { CONTROL_RADIUS, themedStyles } from '../../../theme';

/** One setting of one rotor: a button that shows its value, and opens the options. */
export function RotorPicker({ label, options, perRow, value, onChange }) {
    const styles = useStyles();
    const [isOpen, setOpen] = useState(false);
    const shown = options.find((option) => option.value === value)?.label ?? value;

    function choose(chosen) {
        setOpen(false);
        onChange(chosen);
    }

    return (
        <>
            <Tappable aria-label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={styles.button}>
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

const useStyles = themedStyles((palette) => ({
    button: {
        flex: 1,
        backgroundColor: palette.page,
        borderRadius: CONTROL_RADIUS,
        borderWidth: 1,
        borderColor: palette.outline,
    },
    value: { textAlign: 'center' },
}));
