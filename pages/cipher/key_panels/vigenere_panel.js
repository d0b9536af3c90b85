import { TextField } from '../../../components/text_field';
import { MAX_KEYWORD_LENGTH } from '../../../core/ciphers/vigenere';

export function VigenerePanel({ bindTyped }) {
    return (
        <TextField
            label="Keyword"
            keypad="letters"
            hint={`Up to ${MAX_KEYWORD_LENGTH} letters. A shifts by 0, B by 1.`}
            {...bindTyped('keyword')}
        />
    );
}
