import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/app_text';
import { Icon } from '../../components/icon';
import { Tappable } from '../../components/tappable';
import { copyOutput, presentOutput, swapOutput, useOutput } from '../../state/output';
import { BAR_TEXT_SCALE, CARD_RADIUS, COLUMN, GAP, SMALL_GAP, themedStyles, usePalette } from '../../theme';

const LINE_HEIGHT = 24;
const SHARE_OF_PAGE = { resting: 0.15, expanded: 0.62 };

function DockButton({ icon, label, ...props }) {
    const styles = useStyles();
    return (
        <Tappable aria-label={label} style={styles.button} {...props}>
            <Icon name={icon} color={usePalette().accent} size={20} />
            <AppText kind="caption" tone="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                {label}
            </AppText>
        </Tappable>
    );
}

/** The output, pinned under the page so that it is in sight whichever field is being typed in. */
export function OutputDock({ pageHeight }) {
    const styles = useStyles();
    const palette = usePalette();
    const navigation = useNavigation();
    const { bottom } = useSafeAreaInsets();
    const { fontScale } = useWindowDimensions();
    const { output, error, changedAt } = useOutput();
    const [isExpanded, setExpanded] = useState(false);
    const scroller = useRef(null);

    const line = LINE_HEIGHT * fontScale;
    const lines = Math.max(
        1,
        Math.floor((pageHeight * SHARE_OF_PAGE[isExpanded ? 'expanded' : 'resting']) / line),
    );
    const isBlank = output === '';

    // On a phone a new line is laid out after the effect has run, so the change of size scrolls too.
    const showChange = useCallback(() => {
        if (changedAt === 'end') scroller.current.scrollToEnd({ animated: false });
        if (changedAt === 'start') scroller.current.scrollTo({ y: 0, animated: false });
    }, [changedAt]);
    useEffect(showChange, [showChange, output, lines]);

    return (
        <View style={[styles.dock, { paddingBottom: Math.max(bottom, SMALL_GAP) }]}>
            <View style={styles.header}>
                <Tappable
                    aria-label={isExpanded ? 'Shrink output' : 'Expand output'}
                    onPress={() => setExpanded(!isExpanded)}
                    style={styles.toggle}
                >
                    <AppText kind="heading" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                        Output
                    </AppText>
                    <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color={palette.muted} />
                </Tappable>
                <DockButton icon="content-copy" label="Copy" disabled={isBlank} onPress={copyOutput} />
                <DockButton icon="swap-vertical" label="Swap" disabled={isBlank} onPress={swapOutput} />
                <DockButton
                    icon="bookmark-plus-outline"
                    label="Save"
                    disabled={isBlank}
                    onPress={() => presentOutput().output !== '' && navigation.navigate('Save')}
                />
            </View>
            <ScrollView
                ref={scroller}
                role="region"
                aria-label="Output"
                tabIndex={0}
                style={{ height: lines * line }}
                contentContainerStyle={styles.text}
                onContentSizeChange={showChange}
            >
                {isBlank && (
                    <AppText kind="hint">
                        {error ? 'No output until the key is right.' : 'The result appears here as you type.'}
                    </AppText>
                )}
                <AppText kind="cipher" selectable testID="output">
                    {output}
                </AppText>
            </ScrollView>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    dock: {
        ...COLUMN,
        backgroundColor: palette.accentWash,
        borderTopLeftRadius: CARD_RADIUS,
        borderTopRightRadius: CARD_RADIUS,
        paddingTop: 4,
    },
    header: { flexDirection: 'row', paddingLeft: GAP, paddingRight: 4, marginBottom: 2 },
    toggle: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 2 },
    button: { alignItems: 'center', minWidth: 56, paddingHorizontal: 4 },
    text: { paddingHorizontal: GAP },
}));
