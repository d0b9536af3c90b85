import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/buttons';
import { Card } from '../../components/card';
import { readKey } from '../../core/ciphers';
import { changeKey, drawRandomKey, typeKeyField, useDraft } from '../../state/draft';
import { CaesarPanel } from './key_panels/caesar_panel';
import { EnigmaPanel } from './key_panels/enigma_panel';
import { RailFencePanel } from './key_panels/rail_fence_panel';
import { ScytalePanel } from './key_panels/scytale_panel';
import { SubstitutionPanel } from './key_panels/substitution_panel';
import { VigenerePanel } from './key_panels/vigenere_panel';

const KEY_PANELS = {
    railFence: RailFencePanel,
    scytale: ScytalePanel,
    caesar: CaesarPanel,
    substitution: SubstitutionPanel,
    vigenere: VigenerePanel,
    enigma: EnigmaPanel,
};

const RandomKey = memo(function RandomKey() {
    return (
        <ActionButton
            kind="quiet"
            icon="dice-5-outline"
            label="Random key"
            onPress={drawRandomKey}
            style={styles.random}
        />
    );
});

/** A panel gets the key as typed, and the props of a field that is typed in or of one that is picked. */
const CipherKey = memo(function CipherKey({ cipher }) {
    const typedKey = useDraft((draft) => draft.keys[cipher]);
    const { field: faultyField, error, detail } = readKey(cipher, typedKey);
    const bindTyped = (field) => ({
        value: typedKey[field],
        onChange: (text) => typeKeyField(field, text),
        ...(field === faultyField && { error, detail }),
    });
    const bindPicked = (field) => ({
        value: typedKey[field],
        onChange: (value) => changeKey({ [field]: value }),
    });

    const Panel = KEY_PANELS[cipher];
    return (
        <Card title="Key">
            <Panel typedKey={typedKey} bindTyped={bindTyped} bindPicked={bindPicked} />
            <RandomKey />
        </Card>
    );
});

/** Another cipher's panel is built between frames. Until it is ready the old one stays, out of reach. */
export function KeyCard() {
    const cipher = useDraft((draft) => draft.cipher);
    const shown = useDeferredValue(cipher);
    const isOld = shown !== cipher;
    return (
        <View aria-hidden={isOld} collapsable={false} style={isOld && styles.old}>
            <CipherKey cipher={shown} />
        </View>
    );
}

const styles = StyleSheet.create({
    old: { pointerEvents: 'none' },
    // At the foot and on the left, away from the steppers and from a thumb that scrolls.
    random: { alignSelf: 'flex-start', marginLeft: -10, marginTop: -4, marginBottom: -8 },
});
