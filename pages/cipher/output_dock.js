import { useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/app_text';
import { formatCount } from '../../components/format';
import { Icon } from '../../components/icon';
import { LongText } from '../../components/long_text';
import { Tappable } from '../../components/tappable';
import { copyOutput, shownOutput, useOutput } from '../../state/output';
import { BAR_TEXT_SCALE, CARD_RADIUS, GAP, SMALL_GAP, themedStyles, TYPE, usePalette } from '../../theme';
import { OutputActions } from './output_actions';

const SHARE_OF_PAGE = { resting: 0.125, expanded: 0.6 };

// What the cipher's bar, the dock's own head and a field with its label and hint take of the page.
const ROOM_BESIDE_TEXT = 240;

/** The text's height in lines. The half line shows, cut through, that the text goes on. */
function linesThatFit(pageHeight, isExpanded, line) {
    const resting = pageHeight * SHARE_OF_PAGE.resting;
    const expanded = Math.min(pageHeight * SHARE_OF_PAGE.expanded, pageHeight - ROOM_BESIDE_TEXT);
    const room = isExpanded ? Math.max(resting, expanded) : resting;
    return Math.max(1, Math.floor(room / line - 0.5)) + 0.5;
}

/** Says so if only some `lines` are in view. */
function Title({ lines, ...props }) {
    const isBlank = useOutput(({ output }) => output === '');
    return (
        <View>
            <AppText kind="heading" maxFontSizeMultiplier={BAR_TEXT_SCALE} {...props}>
                Output
            </AppText>
            {!isBlank && lines?.inView < lines?.total && (
                <AppText kind="caption" tone="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                    {`${lines.inView} of ${formatCount(lines.total)} lines`}
                </AppText>
            )}
        </View>
    );
}

function OutputText({ height, onLines }) {
    const styles = useStyles();
    const state = useOutput();
    const { output, whyBlank, inputText, changedAt } = state;
    if (output !== '') {
        return (
            <LongText
                role="region"
                aria-label="Output"
                testID="output"
                text={shownOutput(state)}
                scrollsTo={changedAt}
                onCopy={copyOutput}
                onLines={onLines}
                style={{ height }}
            />
        );
    }
    return (
        // A half-typed key blanks the output for a moment, and the page must not jump.
        <View style={[styles.blank, inputText !== '' && { minHeight: height }]}>
            <AppText kind="hint" tone={whyBlank ? 'danger' : 'muted'}>
                {whyBlank ?? 'The result appears here as you type.'}
            </AppText>
            <View testID="output" />
        </View>
    );
}

/** The output, pinned under the page so that it is in sight whichever field is being typed in. */
export function OutputDock({ pageHeight }) {
    const styles = useStyles();
    const { muted } = usePalette();
    const { bottom } = useSafeAreaInsets();
    const line = TYPE.cipher.lineHeight * useWindowDimensions().fontScale;
    const [isExpanded, setExpanded] = useState(false);
    const [lines, setLines] = useState(null);

    function toggle() {
        if (!isExpanded) Keyboard.dismiss();
        setExpanded(!isExpanded);
    }

    return (
        <View style={[styles.ground, styles.dock, { paddingBottom: Math.max(bottom, SMALL_GAP) }]}>
            <View style={styles.header}>
                <Tappable
                    aria-label={isExpanded ? 'Shrink output' : 'Expand output'}
                    onPress={toggle}
                    style={styles.title}
                >
                    <Title lines={lines} />
                    <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color={muted} />
                </Tappable>
                <OutputActions />
            </View>
            <OutputText height={line * linesThatFit(pageHeight, isExpanded, line)} onLines={setLines} />
        </View>
    );
}

/** The output as a card beside the page, where the screen is wide. */
export function OutputPane({ style }) {
    const styles = useStyles();
    const [lines, setLines] = useState(null);
    return (
        <View style={[styles.ground, styles.pane, style]}>
            <View style={styles.header}>
                <View style={styles.title}>
                    <Title lines={lines} role="heading" aria-level={2} />
                </View>
                <OutputActions />
            </View>
            <OutputText onLines={setLines} />
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    ground: { backgroundColor: palette.accentWash, paddingTop: 4 },
    dock: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
    pane: { borderRadius: CARD_RADIUS, paddingBottom: SMALL_GAP },
    header: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: GAP, paddingRight: 4, marginBottom: 2 },
    title: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start' },
    blank: { paddingHorizontal: GAP },
}));
