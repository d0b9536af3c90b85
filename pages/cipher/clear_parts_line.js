import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { ActionButton } from '../../components/buttons';
import { MODE_LABELS } from '../../components/format';
import { fold } from '../../core/text/fold';
import { endClearParts, passOverAccents, useDraft } from '../../state/draft';
import { useOutput } from '../../state/output';
import { SMALL_GAP } from '../../theme';

// Enough to know a part by, and few enough that two parts fit a small phone.
const QUOTED_CHARACTERS = 18;

function quote(part) {
    const words = [
        ...part
            .trim()
            .slice(0, 10 * QUOTED_CHARACTERS)
            .replace(/\s+/g, ' '),
    ];
    if (words.length === 0) return 'white space';
    const cut = words.slice(0, QUOTED_CHARACTERS).join('').trimEnd();
    return `“${cut}${words.length > QUOTED_CHARACTERS ? '…' : ''}”`;
}

function nameParts({ before, after, skipsAccents, asides }) {
    const inside = asides && (asides.length > 1 ? 'labels or notes inside' : quote(asides[0]));
    const names = [
        before && quote(before),
        inside,
        after && quote(after),
        skipsAccents && 'accented letters',
    ];
    return [...new Set(names.filter(Boolean))].join(', ');
}

function Line({ text, ...button }) {
    return (
        <View style={styles.line}>
            <AppText kind="hint" style={styles.words}>
                {text}
            </AppText>
            <ActionButton compact kind="quiet" {...button} />
        </View>
    );
}

/** Names what the cipher leaves alone, and an accented letter that it perhaps should. */
export const ClearPartsLine = memo(function ClearPartsLine({ mode }) {
    const clear = useDraft((draft) => draft.clear);
    const letter = useOutput((shown) => shown.foldedLetter);
    return (
        <>
            {clear && (
                <Line
                    text={`Left clear: ${nameParts(clear)}`}
                    label={`${MODE_LABELS[mode]} all`}
                    onPress={endClearParts}
                />
            )}
            {letter && (
                <Line
                    text={`${letter} is read as ${fold(letter)}. Other tools pass over accented letters.`}
                    label="Pass over"
                    spoken="Pass over accented letters"
                    onPress={passOverAccents}
                />
            )}
        </>
    );
});

const styles = StyleSheet.create({
    // The button's touch area reaches into the card's padding.
    line: { flexDirection: 'row', alignItems: 'center', marginVertical: -4, marginRight: -SMALL_GAP },
    words: { flex: 1 },
});
