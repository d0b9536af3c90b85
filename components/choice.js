import { View } from 'react-native';

import { CONTROL_RADIUS, SMALL_GAP, themedStyles } from '../theme';
import { AppText } from './app_text';
import { Tappable } from './tappable';

/**
 * One out of a few options, each `{ value, label, spoken }`, in rows of `perRow` where they fit.
 * `onPage` is for a choice that does not sit on a card, and `joined` draws it as one switch.
 */
export function Choice({
    label,
    showsLabel,
    options,
    value,
    onChange,
    perRow = options.length,
    onPage,
    joined,
}) {
    const styles = useStyles();
    const ground = onPage ? styles.onPage : styles.onCard;
    // Just under an equal share, which leaves room for the gaps. A long label takes more, or wraps.
    const share = { minWidth: `${100 / perRow - 3}%` };
    return (
        <View style={styles.field}>
            {showsLabel && <AppText kind="label">{label}</AppText>}
            <View
                role="radiogroup"
                aria-label={label}
                style={[styles.options, joined && [styles.joined, ground]]}
            >
                {options.map((option) => {
                    const isChosen = option.value === value;
                    return (
                        <View key={option.value} style={[styles.slot, share]}>
                            <Tappable
                                role="radio"
                                aria-checked={isChosen}
                                aria-label={option.spoken ?? option.label}
                                onPress={() => onChange(option.value)}
                                style={[styles.option, ground, isChosen && styles.chosen]}
                            >
                                <AppText
                                    kind="label"
                                    tone={isChosen ? 'onAccent' : 'text'}
                                    style={styles.text}
                                >
                                    {option.label}
                                </AppText>
                            </Tappable>
                        </View>
                    );
                })}
            </View>
        </View>
    );
}

/** Options from a `{ value: label }` table. */
export const optionsFrom = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const useStyles = themedStyles((palette) => ({
    field: { gap: 6 },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: SMALL_GAP },
    slot: { flexGrow: 1, maxWidth: '100%' },
    text: { textAlign: 'center' },
    option: { alignItems: 'center', paddingHorizontal: 6, borderRadius: CONTROL_RADIUS },
    joined: { gap: 0, borderRadius: CONTROL_RADIUS },
    onCard: { backgroundColor: palette.page },
    onPage: { backgroundColor: palette.card },
    chosen: { backgroundColor: palette.accent },
}));
