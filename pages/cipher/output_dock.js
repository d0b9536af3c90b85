import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/app_text';
import { Icon } from '../../components/icon';
import { LongText } from '../../components/long_text';
import { Tappable } from '../../components/tappable';
import { shownOutput, useOutput } from '../../state/output';
import { BAR_TEXT_SCALE, CARD_RADIUS, GAP, SMALL_GAP, themedStyles, TYPE, usePalette } from '../../theme';
import { OutputActions } from './output_actions';

const SHARE_OF_PAGE = { resting: 0.125, expanded: 0.6 };

const Title = (props) => (
    <AppText kind="heading" maxFontSizeMultiplier={BAR_TEXT_SCALE} {...props}>
        Output
    </AppText>
);

function OutputText({ style }) {
    const styles = useStyles();
    const state = useOutput();
    const { output, whyBlank, changedAt } = state;
    if (output !== '') {
        return (
            <LongText
                role="region"
                aria-label="Output"
                testID="output"
                text={shownOutput(state)}
                scrollsTo={changedAt}
                style={style}
            />
        );
    }
    return (
        <View style={styles.blank}>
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
    const room = pageHeight * SHARE_OF_PAGE[isExpanded ? 'expanded' : 'resting'];

    return (
        <View style={[styles.ground, styles.dock, { paddingBottom: Math.max(bottom, SMALL_GAP) }]}>
            <View style={styles.header}>
                <Tappable
                    aria-label={isExpanded ? 'Shrink output' : 'Expand output'}
                    onPress={() => setExpanded(!isExpanded)}
                    style={styles.title}
                >
                    <Title />
                    <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color={muted} />
                </Tappable>
                <OutputActions />
            </View>
            <OutputText style={{ height: line * Math.max(1, Math.floor(room / line)) }} />
        </View>
    );
}

/** The output as a card beside the page, where the screen is wide. */
export function OutputPane({ style }) {
    const styles = useStyles();
    return (
        <View style={[styles.ground, styles.pane, style]}>
            <View style={styles.header}>
                <View style={styles.title}>
                    <Title role="heading" aria-level={2} />
                </View>
                <OutputActions />
            </View>
            <OutputText />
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
