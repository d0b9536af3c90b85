import omit from 'lodash/omit';
import { useContext, useEffect, useRef, useState } from 'react';
import { TextInput as NativeInput, Platform, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import { endTypingRun } from '../state/history';
import { noteFieldInUse } from '../state/room';
import { offerText } from '../state/text_limit';
import { CONTROL_RADIUS, SMALL_GAP, themedStyles, TYPE } from '../theme';
import { AppText } from './app_text';
import { Message } from './message';
import { KeepInView } from './scroll_page';

// Any other keyboard of iOS curls quotes and joins two hyphens into a dash, and no prop turns that off.
const AS_TYPED = Platform.select({ ios: { keyboardType: 'ascii-capable' } });

const KEYPADS = {
    text: { autoCapitalize: 'none', ...AS_TYPED },
    title: { autoCapitalize: 'sentences' },
    letters: { autoCapitalize: 'characters', ...AS_TYPED },
    digits: { inputMode: 'numeric' },
    // The digit pads of iOS and of browsers have no minus sign.
    signed: Platform.select({
        ios: { keyboardType: 'numbers-and-punctuation' },
        android: { keyboardType: 'numeric' },
    }),
};

// A line height pushes a single line off centre on iOS.
const typeOf = (kind, isMultiline) => (isMultiline ? TYPE[kind] : omit(TYPE[kind], 'lineHeight'));

/** Gives the `selection` prop, and `select(start, end)`. */
function useSelection() {
    const [selection, setSelection] = useState();
    // Held for one frame only, or the user could not move it.
    useEffect(() => {
        if (!selection) return;
        const frame = requestAnimationFrame(() => setSelection(undefined));
        return () => cancelAnimationFrame(frame);
    }, [selection]);
    return [selection, (start, end = start) => setSelection({ start, end })];
}

/** Takes typing that fits the limit. After typing that does not, puts the caret back where it was. */
function useLimitedTyping(value, onChange, shorten, select) {
    const caret = useRef(0);
    return {
        // A phone gives the caret with the event, and a browser on the element.
        onChange: ({ nativeEvent, target }) =>
            (caret.current = nativeEvent.selection?.end ?? target.selectionEnd),
        onChangeText(text) {
            if (!offerText(text, onChange, shorten)) select(caret.current - (text.length - value.length));
        },
    };
}

/** A labelled field with its hint or error below. `before` and `after` stand beside the box. */
export function TextField({
    label,
    showsLabel = true,
    keypad = 'text',
    kind = 'cipher',
    value,
    onChange,
    shorten,
    hint,
    error,
    detail,
    before,
    after,
    style,
    textStyle,
    ...inputProps
}) {
    const styles = useStyles();
    const { dark } = useTheme();
    const keepInView = useContext(KeepInView);
    const field = useRef(null);
    const [hasFocus, setHasFocus] = useState(false);
    const [selection, select] = useSelection();
    const typing = useLimitedTyping(String(value), onChange, shorten, select);

    function handleFocus() {
        setHasFocus(true);
        // iOS honours the prop only in `focus()`, and its own handling of a tap may come last.
        if (inputProps.selectTextOnFocus) select(0, String(value).length);
    }

    function handleBlur() {
        setHasFocus(false);
        endTypingRun();
    }

    // Again when an error appears, so that it does not open behind the keyboard.
    useEffect(() => {
        if (!hasFocus) return;
        keepInView(field.current);
        return () => keepInView(null);
    }, [hasFocus, error, keepInView]);

    useEffect(() => (hasFocus ? noteFieldInUse() : undefined), [hasFocus]);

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
                    // Paper animates a label, unused here, at each change of its own `value`. So it gets none.
                    value=""
                    render={(props) => <NativeInput {...props} value={String(value)} />}
                    selection={selection}
                    {...typing}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    error={Boolean(error)}
                    autoCorrect={false}
                    autoComplete="off"
                    spellCheck={false}
                    // iOS would add spaces around a paste, and a transposition may count them.
                    smartInsertDelete={false}
                    keyboardAppearance={dark ? 'dark' : 'light'}
                    disableFullscreenUI
                    // A browser that must guess the direction rescans a long text at every key.
                    dir={keypad === 'title' ? 'auto' : 'ltr'}
                    style={styles.box}
                    outlineStyle={styles.outline}
                    contentStyle={[
                        styles.text,
                        keypad !== 'title' && typeOf(kind, inputProps.multiline),
                        textStyle,
                    ]}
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
