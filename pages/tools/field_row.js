import { StyleSheet } from 'react-native';

import { Row } from '../../components/row';
import { TextField } from '../../components/text_field';

/** Number fields side by side. Each of `fields` is a TextField's props. */
export function FieldRow({ fields }) {
    return (
        <Row style={styles.row}>
            {fields.map((field) => (
                <TextField key={field.label} style={styles.field} textStyle={styles.number} {...field} />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start', rowGap: 12 },
    field: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
    number: { letterSpacing: 0 },
});
