import { TextField } from '../../../components/text_field';

export function VigenerePanel({ bind }) {
    return (
        <TextField
            label="Keyword"
            keypad="letters"
            hint="1 to 100 letters. A shifts by 0, B by 1, and so on."
            {...bind('keyword')}
        />
    );
}
