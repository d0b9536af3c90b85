import clamp from 'lodash/clamp';

import { IconButton } from '../../../components/buttons';
import { TextField } from '../../../components/text_field';
import { readInteger } from '../../../core/typed_values';
import { themedStyles } from '../../../theme';

/** A number within `limits`, typed or stepped. With `wraps`, a step past one end comes round to the other. */
export function Stepper({ limits, wraps, ...field }) {
    const styles = useStyles();
    const { name, min, max } = limits;
    const { value: number } = readInteger(field.value, { min: -Infinity, max: Infinity });

    function stepButton(step, icon, verb) {
        const wanted = number === undefined ? min : number + step;
        const next =
            wraps && number === (step > 0 ? max : min) ? min + max - number : clamp(wanted, min, max);
        return (
            <IconButton
                icon={icon}
                label={`${verb} ${name.toLowerCase()}`}
                tone="accent"
                disabled={next === number}
                onPress={() => field.onChange(next)}
                style={styles.button}
            />
        );
    }

    return (
        <TextField
            label={name}
            keypad="digits"
            selectTextOnFocus
            before={stepButton(-1, 'minus', 'Decrease')}
            after={stepButton(1, 'plus', 'Increase')}
            textStyle={styles.number}
            {...field}
        />
    );
}

const useStyles = themedStyles((palette) => ({
    button: { width: 56, height: 48, backgroundColor: palette.page },
    number: { textAlign: 'center' },
}));
