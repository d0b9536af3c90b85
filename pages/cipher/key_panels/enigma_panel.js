import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { Choice } from '../../../components/choice';
import { TextField } from '../../../components/text_field';
import {
    MAX_PLUGS,
    placeRotor,
    plugsAsText,
    REFLECTOR_NAMES,
    ROTOR_NAMES,
} from '../../../core/ciphers/enigma';
import { ALPHABET } from '../../../core/text/alphabet';
import { SMALL_GAP } from '../../../theme';
import { RotorPicker } from './rotor_picker';

const SLOTS = ['Left', 'Middle', 'Right'];

const asOptions = (names) => Array.from(names, (name) => ({ value: name, label: name }));
const placeLetter = (letters, slot, letter) => letters.slice(0, slot) + letter + letters.slice(slot + 1);

const ROTOR_SETTINGS = [
    {
        field: 'rotors',
        title: 'Rotors, left to right',
        name: 'rotor',
        options: asOptions(ROTOR_NAMES),
        perRow: 5,
        place: placeRotor,
    },
    {
        field: 'rings',
        title: 'Ring settings',
        name: 'ring',
        options: Array.from(ALPHABET, (letter, i) => ({
            value: letter,
            label: `${letter} · ${String(i + 1).padStart(2, '0')}`,
        })),
        perRow: 4,
        place: placeLetter,
    },
    {
        field: 'positions',
        title: 'Start positions',
        name: 'start position',
        options: asOptions(ALPHABET),
        perRow: 5,
        place: placeLetter,
    },
];

export function EnigmaPanel({ bindTyped, bindPicked }) {
    const plugs = bindTyped('plugs');
    return (
        <>
            {ROTOR_SETTINGS.map(({ field, title, name, place, ...picker }) => {
                const { value, onChange } = bindPicked(field);
                return (
                    <View key={field} style={styles.setting}>
                        <AppText kind="label">{title}</AppText>
                        <View style={styles.slots}>
                            {SLOTS.map((side, slot) => (
                                <RotorPicker
                                    key={side}
                                    label={`${side} ${name}`}
                                    value={value[slot]}
                                    onChange={(chosen) => onChange(place(value, slot, chosen))}
                                    {...picker}
                                />
                            ))}
                        </View>
                    </View>
                );
            })}
            <Choice
                joined
                showsLabel
                label="Reflector"
                options={asOptions(REFLECTOR_NAMES)}
                {...bindPicked('reflector')}
            />
            <TextField
                label="Plugboard pairs"
                keypad="letters"
                placeholder="None"
                hint={`Up to ${MAX_PLUGS} pairs, such as AB CD.`}
                {...plugs}
                value={plugsAsText(plugs.value)}
                kind="longKey"
            />
        </>
    );
}

const styles = StyleSheet.create({
    setting: { gap: 6 },
    slots: { flexDirection: 'row', gap: SMALL_GAP },
});
