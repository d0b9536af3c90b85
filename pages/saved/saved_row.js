import { memo, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';

import { AppText } from '../../components/app_text';
import { MODE_LABELS } from '../../components/format';
import { Icon } from '../../components/icon';
import { Tappable } from '../../components/tappable';
import { CIPHERS } from '../../core/ciphers';
import { copyStoredOutput, restoreItem } from '../../state/saved_items';
import { BAR_TEXT_SCALE, CARD_PADDING, CARD_RADIUS, PAGE_GAP, themedStyles, usePalette } from '../../theme';
import { RowMenu } from './row_menu';

const ACTION_WIDTH = 84;

// Android's native menu opens at 400 ms, and a press that has opened it must not open the item too.
const LONG_PRESS_MS = 350;

function SwipeAction({ title, icon, destructive, run }) {
    const styles = useStyles();
    const palette = usePalette();
    const [fill, color] = destructive
        ? [palette.dangerFill, palette.onDangerFill]
        : [palette.accent, palette.onAccent];
    return (
        <Tappable aria-label={title} onPress={run} style={[styles.action, { backgroundColor: fill }]}>
            <Icon name={icon} color={color} />
            <AppText kind="caption" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={{ color }}>
                {title}
            </AppText>
        </Tappable>
    );
}

/** `onSwipe` gets a function that closes the row, as a swipe begins to open it. */
export const SavedRow = memo(function SavedRow({ item, onSwipe, onRename, onDelete }) {
    const styles = useStyles();
    const swipeable = useRef(null);
    const [isSwiped, setSwiped] = useState(false);
    const { title, cipher, mode, keyLine, preview } = item;
    const kind = cipher && mode ? `${CIPHERS[cipher].name} · ${MODE_LABELS[mode]}` : 'Damaged item';

    const close = useCallback(() => swipeable.current?.close(), []);
    function beginSwipe() {
        setSwiped(true);
        onSwipe(close);
    }

    const closing = (handle) => () => {
        close();
        handle(item);
    };
    const copy = {
        title: 'Copy output',
        icon: 'content-copy',
        destructive: false,
        run: closing(copyStoredOutput),
    };
    const actions = [
        { title: 'Rename', icon: 'pencil-outline', destructive: false, run: closing(onRename) },
        { title: 'Delete', icon: 'trash-can-outline', destructive: true, run: closing(onDelete) },
    ];

    return (
        <Swipeable
            ref={swipeable}
            overshootRight={false}
            containerStyle={styles.frame}
            childrenContainerStyle={styles.card}
            onSwipeableOpenStartDrag={beginSwipe}
            onSwipeableClose={() => setSwiped(false)}
            renderRightActions={() => (
                <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
                    {isSwiped && actions.map((action) => <SwipeAction key={action.title} {...action} />)}
                </View>
            )}
        >
            <RowMenu label={`More actions for ${title}`} actions={[copy, ...actions]}>
                {(onLongPress) => (
                    <Tappable
                        aria-label={[`Open ${title}`, kind, keyLine].filter(Boolean).join('. ')}
                        // A mouse ends its swipe with a click.
                        onPress={() => !isSwiped && restoreItem(item)}
                        onLongPress={() => !isSwiped && onLongPress()}
                        delayLongPress={LONG_PRESS_MS}
                        style={styles.summary}
                    >
                        <AppText kind="heading" numberOfLines={2}>
                            {title}
                        </AppText>
                        <AppText kind="hint">{kind}</AppText>
                        {keyLine && (
                            <AppText kind="hint" numberOfLines={2}>
                                {keyLine}
                            </AppText>
                        )}
                        <AppText kind="data" numberOfLines={2}>
                            {preview}
                        </AppText>
                    </Tappable>
                )}
            </RowMenu>
        </Swipeable>
    );
});

const useStyles = themedStyles((palette) => ({
    frame: { borderRadius: CARD_RADIUS, marginBottom: PAGE_GAP },
    card: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.card },
    summary: { padding: CARD_PADDING, paddingRight: 0, gap: 2 },
    actions: { flexDirection: 'row' },
    action: { flex: 1, alignItems: 'center', gap: 4 },
}));
