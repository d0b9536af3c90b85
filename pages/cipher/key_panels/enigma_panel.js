import { StyleSheet } from 'react-native';

import { Choice } from '../../../components/choice';
import { TextField } from '../../../components/text_field';
import {
    lettersTyped,
    MAX_PLUGS,
    placeRotor,
    plugsAsText,
    REFLECTOR_NAMES,
    ROTOR_NAMES,
} from '../../../core/ciphers/enigma';
import { ALPHABET } from '../../../core/text/alphabet';
import { KeyPart } from './key_part';
import { RotorPickers } from './rotor_picker';

const asOptions = (names) => Array.from(names, (name) => ({ value: name, label: name }));

const LETTER_PARTS = [
    {
        part: 'rings',
        title: 'Ring settings',
        placeholder: '02 21 12',
        name: 'ring',
        options: Array.from(ALPHABET, (letter, i) => ({
            value: letter,
            label: `${letter} · ${String(i + 1).padStart(2, '0')}`,
        })),
        perRow: 4,
    },
    {
        part: 'positions',
        title: 'Start positions',
        placeholder: 'BLA',
        name: 'start position',
        options: asOptions(ALPHABET),
        perRow: 5,
    },
];

/** A letter for each rotor, typed in one go or picked one by one. */
function LetterPart({ part, title, placeholder, typed, onPicked, ...pickers }) {
    const letters = lettersTyped(typed.value);
    const pick = (slot, letter) =>
        onPicked([0, 1, 2].map((i) => (i === slot ? letter : (letters[i] ?? 'A'))).join(''));
    return (
        <KeyPart title={title} mark={part}>
            <TextField
                label={title}
                showsLabel={false}
                keypad="letters"
                kind="longKey"
                selectTextOnFocus
                placeholder={placeholder}
                after={
                    <RotorPickers values={letters} onPick={pick} style={styles.besideField} {...pickers} />
                }
                {...typed}
            />
        </KeyPart>
    );
}

export function EnigmaPanel({ typedKey: { rotors, plugs }, bindTyped, bindPicked }) {
    return (
        <>
            <KeyPart title="Rotors, left to right" mark="rotors">
                <RotorPickers
                    name="rotor"
                    options={asOptions(ROTOR_NAMES)}
                    perRow={5}
                    values={rotors}
                    onPick={(slot, name) => bindPicked('rotors').onChange(placeRotor(rotors, slot, name))}
                />
            </KeyPart>
            {LETTER_PARTS.map((setting) => (
                <LetterPart
                    key={setting.part}
                    typed={bindTyped(setting.part)}
                    onPicked={bindPicked(setting.part).onChange}
                    {...setting}
                />
            ))}
            <KeyPart title="Reflector" mark="reflector">
                <Choice
                    joined
                    label="Reflector"
                    options={asOptions(REFLECTOR_NAMES)}
                    {...bindPicked('reflector')}
                />
            </KeyPart>
            <KeyPart title="Plugboard pairs" mark="morePlugs" claim="May be more">
                <TextField
                    label="Plugboard pairs"
                    showsLabel={false}
                    keypad="letters"
                    kind="longKey"
                    placeholder="None"
                    hint={`Up to ${MAX_PLUGS} pairs, such as AB CD.`}
                    {...bindTyped('plugs')}
                    value={plugsAsText(plugs)}
                />
            </KeyPart>
        </>
    );
}

const styles = StyleSheet.create({
    // Leaves the field room for 02 21 12 on the narrowest phone.
    besideField: { width: '61%', alignSelf: 'stretch' },
});
