import { useContext, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import { acceptsText, withdrawUndo } from '../state/notices';
import { CONTROL_RADIUS, SMALL_GAP, themedStyles } from '../theme';
import { AppText, CIPHER_TYPE } from './app_text';
import { Message } from './message';
import { KeepInView } from './scroll_page';

const KEYPADS = {
    text: { autoCapitalize: 'none' },
    title: { autoCapitalize: 'sentences' },
    letters: { autoCapitalize: 'characters' },
    digits: { inputMode: 'numeric' },
    // The digit pads of iOS and of browsers have no minus sign.
    signed: Platform.select({
        ios: { keyboardType: 'numbers-and-punctuation' },
        android: { keyboardType: 'numeric' },
    }),
};

/** A labelled field with its hint or error below. `before` and `after` are buttons beside the box. */
export function TextField({
    label,
    showsLabel = true,
    keypad = 'text',
    value,
    onChange,
    hint,
    error,
    detail,
    before,
    after,
    style,
    boxStyle,
    textStyle,
    ...inputProps
}) {
    const styles = useStyles();
    const { dark } = useTheme();
    const keepInView = useContext(KeepInView);
    const field = useRef(null);
    const [hasFocus, setHasFocus] = useState(false);

    // Again when an error appears, so that it does not open behind the keyboard.
    useEffect(() => {
        if (!hasFocus) return;
        keepInView(field.current);
        return () => keepInView(null);
    }, [hasFocus, error, keepInView]);

    function handleText(text) {
        if (!acceptsText(text)) return;
        withdrawUndo();
        onChange(text);
    }

    return (
        <View ref={field} collapsable={false} style={[styles.field, style]}>
            {showsLabel && <AppText kind="label">{label}</AppText>}
            <View style={styles.line}>
                {before}
                <TextInput
                    mode="outlined"
                    dense
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    value={String(value)}
                    onChangeText={handleText}
                    onFocus={() => setHasFocus(true)}
                    onBlur={() => setHasFocus(false)}
                    error={Boolean(error)}
                    autoCorrect={false}
                    autoComplete="off"
                    spellCheck={false}
                    keyboardAppearance={dark ? 'dark' : 'light'}
                    disableFullscreenUI
                    // A browser that must guess the direction rescans a long text at every key.
                    dir={keypad === 'title' ? 'auto' : 'ltr'}
                    style={[styles.box, boxStyle]}
                    outlineStyle={styles.outline}
                    contentStyle={[styles.text, keypad !== 'title' && CIPHER_TYPE, textStyle]}
                    {...KEYPADS[keypad]}
                    {...inputProps}
                />
                {after}
            </View>
            {error ? <Message text={error} detail={detail} /> : hint && <AppText kind="hint">{hint}</AppText>}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    field: { gap: 6 },
    line: { flexDirection: 'row', alignItems: 'center', gap: SMALL_GAP },
    box: { flex: 1, minWidth: 0, backgroundColor: palette.page },
    outline: { borderRadius: CONTROL_RADIUS },
    text: { minHeight: 48, minWidth: 0, paddingHorizontal: 12 },
}));
