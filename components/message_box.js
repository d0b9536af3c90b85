import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { countCharacters, MAX_CHARACTERS } from '../core/text/message';
import { SMALL_GAP, TYPE } from '../theme';
import { AppText } from './app_text';
import { IconButton } from './buttons';
import { Card } from './card';
import { formatCount } from './format';
import { Row } from './row';
import { TextField } from './text_field';

const TEXT_PADDING = 10;

function linesFor(windowHeight) {
    if (windowHeight >= 1000) return 8;
    return windowHeight >= 600 ? 3 : 2;
}

const Header = memo(function Header({ title, label, Tools, isEmpty, onClear }) {
    return (
        <Row style={styles.header}>
            <AppText kind="heading" role="heading" aria-level={2}>
                {title}
            </AppText>
            <View style={styles.tools}>
                <Tools />
                <IconButton icon="close" label={`Clear ${label}`} disabled={isEmpty} onPress={onClear} />
            </View>
        </Row>
    );
});

/** The card in which a message is typed or pasted. `Tools` is drawn beside its title. */
export function MessageBox({ title, label = title, value, onClear, Tools, children, ...field }) {
    const { height, fontScale } = useWindowDimensions();
    const count = countCharacters(value);
    const isNearLimit = count >= 0.9 * MAX_CHARACTERS;
    const boxHeight = linesFor(height) * TYPE.message.lineHeight * fontScale + 2 * TEXT_PADDING;
    return (
        <Card>
            <Header title={title} label={label} Tools={Tools} isEmpty={value === ''} onClear={onClear} />
            <TextField
                multiline
                kind="message"
                label={label}
                showsLabel={false}
                value={value}
                {...field}
                hint={isNearLimit && `${formatCount(count)} of ${formatCount(MAX_CHARACTERS)} characters`}
                textStyle={[styles.text, { height: boxHeight }]}
            />
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    // The buttons' touch areas reach into the card's padding.
    header: { marginTop: -6, marginBottom: -4, marginRight: -SMALL_GAP, rowGap: 0 },
    tools: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    text: { paddingTop: TEXT_PADDING, paddingBottom: TEXT_PADDING, textAlignVertical: 'top' },
});
