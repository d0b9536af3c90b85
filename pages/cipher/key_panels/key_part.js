import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { Icon } from '../../../components/icon';
import { Tappable } from '../../../components/tappable';
import { changeDraft, useDraft } from '../../../state/draft';
import { usePalette } from '../../../theme';

function Mark({ mark, claim, title }) {
    const knownParts = useDraft((draft) => draft.knownParts);
    const palette = usePalette();
    const isOn = knownParts[mark];
    const tone = isOn ? 'accent' : 'muted';
    return (
        <Tappable
            role="checkbox"
            aria-label={`${title}: ${claim}`}
            aria-checked={isOn}
            onPress={() => changeDraft({ knownParts: { ...knownParts, [mark]: !isOn } })}
            style={styles.mark}
        >
            <AppText kind="label" tone={tone}>
                {claim}
            </AppText>
            <Icon name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'} color={palette[tone]} />
        </Tappable>
    );
}

/** A titled part of a key. In Decrypt a box beside the title tells a search what is known of it. */
export function KeyPart({ title, mark, claim = 'Known', children }) {
    const isDecrypting = useDraft(({ mode }) => mode === 'decrypt');
    return (
        <View style={styles.part}>
            <View style={styles.header}>
                <AppText kind="label" style={styles.title}>
                    {title}
                </AppText>
                {isDecrypting && <Mark mark={mark} claim={claim} title={title} />}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    part: { gap: 6 },
    header: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    // Its touch area fills the gaps above and below the title, and reaches no other control.
    mark: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        marginTop: -12,
        marginBottom: -6,
        paddingTop: 6,
    },
});
