import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice, optionsFrom } from '../../components/choice';
import { MODE_LABELS } from '../../components/format';
import { Message } from '../../components/message';
import { MessageBox } from '../../components/message_box';
import { ScrollPage } from '../../components/scroll_page';
import { CIPHERS } from '../../core/ciphers';
import { SOLVERS } from '../../core/solvers';
import { chooseCipher, chooseMode, clearInputText, setInputText, useDraft } from '../../state/draft';
import { useOutput } from '../../state/output';
import { SMALL_GAP } from '../../theme';
import { KeyCard } from './key_card';
import { OutputDock } from './output_dock';
import { SolveCard } from './solve_card';

const CIPHER_OPTIONS = Object.values(CIPHERS).map(({ id, name }) => ({ value: id, label: name }));
const MODE_OPTIONS = optionsFrom(MODE_LABELS);

// On its own, so that a keystroke redraws nothing else.
function InputCard({ mode }) {
    const inputText = useDraft((draft) => draft.inputText);
    const skipsOtherScript = useOutput((output) => output.skipsOtherScript);
    return (
        <MessageBox
            title="Input"
            placeholder={mode === 'encrypt' ? 'Type a message' : 'Paste the ciphertext'}
            value={inputText}
            onChange={setInputText}
            onClear={clearInputText}
        >
            {skipsOtherScript && (
                <Message
                    tone="caution"
                    text="Only A–Z is enciphered. Letters of other scripts count as non-letters."
                />
            )}
        </MessageBox>
    );
}

export function CipherPage() {
    const cipher = useDraft((draft) => draft.cipher);
    const mode = useDraft((draft) => draft.mode);
    const [height, setHeight] = useState(null);
    return (
        <View style={styles.page} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
            <ScrollPage reachesBottom={false}>
                <View style={styles.pickers}>
                    <Choice
                        onPage
                        label="Cipher"
                        options={CIPHER_OPTIONS}
                        perRow={3}
                        value={cipher}
                        onChange={chooseCipher}
                    />
                    <Choice
                        onPage
                        joined
                        label="Mode"
                        options={MODE_OPTIONS}
                        value={mode}
                        onChange={chooseMode}
                    />
                </View>
                <InputCard mode={mode} />
                {mode === 'decrypt' && cipher in SOLVERS && <SolveCard />}
                <KeyCard cipher={cipher} />
            </ScrollPage>
            <OutputDock pageHeight={height} />
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    pickers: { gap: 1.5 * SMALL_GAP },
});
