import { ActionButton } from '../../components/buttons';
import { Card } from '../../components/card';
import { readKey } from '../../core/ciphers';
import { changeKey, drawRandomKey, useDraft } from '../../state/draft';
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

/** A panel gets the key as typed, the clean key if there is one, and `bind(field)` for a field's props. */
export function KeyCard({ cipher }) {
    const typedKey = useDraft((draft) => draft.keys[cipher]);
    const { key, field: faultyField, error, detail } = readKey(cipher, typedKey);
    const bind = (field) => ({
        value: typedKey[field],
        onChange: (value) => changeKey({ [field]: value }),
        ...(field === faultyField && { error, detail }),
    });

    const Panel = KEY_PANELS[cipher];
    return (
        <Card
            title="Key"
            action={
                <ActionButton kind="quiet" icon="dice-5-outline" label="Random key" onPress={drawRandomKey} />
            }
        >
            <Panel typedKey={typedKey} cleanKey={key} bind={bind} />
        </Card>
    );
}
