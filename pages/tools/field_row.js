import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '../../components/row';
import { TextField } from '../../components/text_field';

/** Number fields side by side. Each of `fields` is a TextField's props. */
export function FieldRow({ fields }) {
    const width = { flexBasis: 120 * useWindowDimensions().fontScale };
    return (
        <Row style={styles.row}>
            {fields.map((field) => (
                <TextField
                    key={field.label}
                    style={[styles.field, width]}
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
