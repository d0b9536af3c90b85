import clamp from 'lodash/clamp';

import { AppText } from '../../../components/app_text';
import { IconButton } from '../../../components/buttons';
import { TextField } from '../../../components/text_field';
import { readInteger } from '../../../core/typed_values';
import { BAR_TEXT_SCALE, themedStyles } from '../../../theme';

/** A number within `limits`, typed or stepped. With `wraps`, a step past one end comes round to the other. */
export function Stepper({ limits, meaning, wraps, onStep, ...field }) {
    const styles = useStyles();
    const { name, min, max } = limits;
    const { value: number } = readInteger(field.value, { min: -Infinity, max: Infinity });

    function stepButton(step, icon, verb) {
        const wanted = number === undefined ? min : number + step;
        const next =
            wraps && number === (step > 0 ? max : min) ? min + max - number : clamp(wanted, min, max);
        return (
            <IconButton
                repeats
                icon={icon}
                label={`${verb} ${name.toLowerCase()}`}
                tone="accent"
                disabled={next === number}
                onPress={() => onStep(next)}
                style={styles.button}
            />
        );
    }

    // The number is not centred: on Android a drag that starts on a centred field cannot scroll the page.
    return (
        <TextField
            label={name}
            keypad="digits"
            selectTextOnFocus
            showsLabel={false}
            hint={meaning && `${meaning}, ${min} to ${max}.`}
            before={
                <AppText kind="label" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.name}>
                    {name}
                </AppText>
            }
            after={
                <>
                    {stepButton(-1, 'minus', 'Decrease')}
                    {stepButton(1, 'plus', 'Increase')}
                </>
            }
            {...field}
        />
    );
}

const useStyles = themedStyles((palette) => ({
    name: { minWidth: 68 },
    button: { width: 48, height: 48, backgroundColor: palette.page },
}));
