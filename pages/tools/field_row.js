import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '../../components/row';
import { TextField } from '../../components/text_field';
import { MONO_ADVANCE, TYPE } from '../../theme';

const FEWEST_DIGITS = 9;
// With room for the caret.
const BOX_PADDING = 30;

/** Number fields side by side. Each of `fields` is a TextField's props. A long number widens its field. */
export function FieldRow({ fields }) {
    const { fontScale } = useWindowDimensions();
    const digitWidth = MONO_ADVANCE * TYPE.cipher.fontSize * fontScale;
    const widthOf = ({ value }) => ({
        flexBasis: Math.max(FEWEST_DIGITS, value.length) * digitWidth + BOX_PADDING,
    });
    return (
        <Row style={styles.row}>
            {fields.map((field) => (
                <TextField
                    key={field.label}
                    style={[styles.field, widthOf(field)]}
                    textStyle={styles.number}
                    {...field}
                />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start', rowGap: 12 },
    field: { flexGrow: 1, flexShrink: 1 },
    number: { letterSpacing: 0 },
});
