import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAnotherText } from '../core/text/change';
import { AppText } from './app_text';
import { IconButton } from './buttons';
import { useSpoken } from './spoken';

/** The page on show of a text, as `[page, turnTo]`. A correction keeps the page, and a new text starts at its first. */
export function usePage(text, pageCount) {
    const [shown, setShown] = useState({ text, page: 0 });
    if (text !== shown.text) setShown({ text, page: isAnotherText(shown.text, text) ? 0 : shown.page });
    return [Math.min(shown.page, pageCount - 1), (page) => setShown({ text, page })];
}

const textOf = (children) =>
    Children.toArray(children)
        .map((child) => (child.props ? textOf(child.props.children) : child))
        .join('');

/** Steps back and forth through `count` things, with words for the one on show. `names` label the two buttons. */
export function Pager({ index, count, onChange, names: [earlier, later], children }) {
    const spoken = useSpoken(textOf(children), index);
    return (
        <View style={styles.pager}>
            <IconButton
                repeats
                icon="chevron-left"
                label={earlier}
                disabled={index === 0}
                onPress={() => onChange(index - 1)}
            />
            <AppText kind="hint" {...spoken} style={styles.words}>
                {children}
            </AppText>
            <IconButton
                repeats
                icon="chevron-right"
                label={later}
                disabled={index === count - 1}
                onPress={() => onChange(index + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flexDirection: 'row', alignItems: 'center' },
    words: { flex: 1, textAlign: 'center' },
});
