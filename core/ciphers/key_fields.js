import { readInteger } from '../typed_values';

/** Reads one numeric field of a key: `{ key }` with that field alone, or `{ error, field }`. */
export function readNumberField(typedKey, field, limits) {
    const { value, error } = readInteger(typedKey[field], limits);
    return error ? { error, field } : { key: { [field]: value } };
}
