import { StyleSheet, View } from 'react-native';

import { Choice, optionsFrom } from '../../components/choice';
import { MODE_LABELS } from '../../components/format';
import { Message } from '../../components/message';
import { MessageBox } from '../../components/message_box';
import { chooseMode, clearInputText, typeInputText, useDraft } from '../../state/draft';
import { useOutput } from '../../state/output';
import { shortenInput } from '../../state/text_limit';
import { SMALL_GAP } from '../../theme';
import { ClearPartsLine } from './clear_parts_line';

const MODE_OPTIONS = optionsFrom(MODE_LABELS);

function ModeSwitch() {
    const mode = useDraft((draft) => draft.mode);
    return (
        <View style={styles.mode}>
            <Choice joined label="Mode" options={MODE_OPTIONS} value={mode} onChange={chooseMode} />
        </View>
    );
}

/** On its own, so that a keystroke redraws nothing else. */
export function InputCard() {
    const mode = useDraft((draft) => draft.mode);
    const inputText = useDraft((draft) => draft.inputText);
    const skipsOtherScript = useOutput((output) => output.skipsOtherScript);
    return (
        <MessageBox
            title="Input"
            placeholder={mode === 'encrypt' ? 'Type a message' : 'Paste the ciphertext'}
            value={inputText}
            onChange={typeInputText}
            onClear={clearInputText}
            shorten={shortenInput}
            Tools={ModeSwitch}
        >
            <ClearPartsLine mode={mode} />
            {skipsOtherScript && (
                <Message
                    tone="caution"
                    text="Only A–Z is enciphered. Letters of other scripts count as non-letters."
                />
            )}
        </MessageBox>
    );
}

const styles = StyleSheet.create({
    mode: { flexGrow: 1, flexShrink: 1, maxWidth: 280, marginLeft: SMALL_GAP },
});
