import { StyleSheet, useWindowDimensions } from 'react-native';

import { countCharacters, MAX_CHARACTERS } from '../core/text/message';
import { ActionButton } from './buttons';
import { Card } from './card';
import { formatCount } from './format';
import { TextField } from './text_field';

const TALL_WINDOW = 720;

/** The card in which a message is typed or pasted. */
export function MessageBox({ title, label = title, placeholder, value, onChange, onClear, children }) {
    const { height } = useWindowDimensions();
    const count = countCharacters(value);
    const isNearLimit = count >= 0.9 * MAX_CHARACTERS;
    return (
        <Card
            title={title}
            action={
                value !== '' && (
                    <ActionButton kind="quiet" label="Clear" spoken={`Clear ${label}`} onPress={onClear} />
                )
            }
        >
            <TextField
                multiline
                label={label}
                showsLabel={false}
                placeholder={placeholder}
                value={value}
                onChange={onChange}
                hint={isNearLimit && `${formatCount(count)} of ${formatCount(MAX_CHARACTERS)} characters`}
                textStyle={[styles.text, { height: height >= TALL_WINDOW ? 116 : 92 }]}
            />
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    text: { lineHeight: 24, paddingTop: 10, paddingBottom: 10, textAlignVertical: 'top' },
});
