import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppDialog } from '../../components/app_dialog';
import { AppText } from '../../components/app_text';
import { Choice } from '../../components/choice';
import { HistoryButtons } from '../../components/history_buttons';
import { Icon } from '../../components/icon';
import { Tappable } from '../../components/tappable';
import { CIPHERS } from '../../core/ciphers';
import { chooseCipher, draftHistory, useDraft } from '../../state/draft';
import { BAR_TEXT_SCALE, CARD_PADDING, COLUMN, PAGE_GAP, SMALL_GAP, usePalette } from '../../theme';

const OPTIONS = Object.values(CIPHERS).map(({ id, name }) => ({ value: id, label: name }));

/** The screen's title, which is also its cipher picker, with Undo and Redo. It does not scroll. */
export function CipherBar() {
    const cipher = useDraft((draft) => draft.cipher);
    const [isPicking, setPicking] = useState(false);
    const { accent } = usePalette();
    const { name } = CIPHERS[cipher];

    function open() {
        Keyboard.dismiss();
        setPicking(true);
    }

    function choose(chosen) {
        setPicking(false);
        chooseCipher(chosen);
    }

    return (
        <View style={styles.bar}>
            <Tappable aria-label={`Cipher: ${name}`} onPress={open} style={styles.picker}>
                <AppText kind="title" tone="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                    {name}
                </AppText>
                <Icon name="chevron-down" color={accent} size={24} />
            </Tappable>
            <HistoryButtons history={draftHistory} />
            {isPicking && (
                <AppDialog title="Cipher" onCancel={() => setPicking(false)}>
                    <Choice label="Cipher" options={OPTIONS} perRow={2} value={cipher} onChange={choose} />
                </AppDialog>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        ...COLUMN,
        flexDirection: 'row',
        justifyContent: 'space-between',
        paddingLeft: PAGE_GAP,
        paddingRight: PAGE_GAP + CARD_PADDING - SMALL_GAP,
    },
    picker: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingLeft: CARD_PADDING },
});
