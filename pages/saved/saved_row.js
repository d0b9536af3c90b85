import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';

import { AppText } from '../../components/app_text';
import { MODE_LABELS } from '../../components/format';
import { Icon } from '../../components/icon';
import { Tappable } from '../../components/tappable';
import { CIPHERS } from '../../core/ciphers';
import { restoreItem } from '../../state/saved_items';
import { CARD_RADIUS, GAP, themedStyles, usePalette } from '../../theme';
import { RowMenu } from './row_menu';

function SwipeAction({ title, icon, destructive, run, isShown }) {
    const styles = useStyles();
    const palette = usePalette();
    const [fill, color] = destructive
        ? [palette.dangerFill, palette.onDangerFill]
        : [palette.accent, palette.onAccent];
    return (
        <Tappable
            aria-label={title}
            aria-hidden={!isShown}
            tabIndex={isShown ? 0 : -1}
            onPress={run}
            style={[styles.action, { backgroundColor: fill }]}
        >
            <Icon name={icon} color={color} />
            <AppText kind="caption" style={{ color }}>
                {title}
            </AppText>
        </Tappable>
    );
}

export const SavedRow = memo(function SavedRow({ item, onRename, onDelete }) {
    const styles = useStyles();
    const swipeable = useRef(null);
    const [isSwiped, setSwiped] = useState(false);
    const { title, cipher, mode, preview } = item;
    const kind = cipher && mode ? `${CIPHERS[cipher].name} · ${MODE_LABELS[mode]}` : 'Damaged item';

    const closing = (handle) => () => {
        swipeable.current.close();
        handle(item);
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
            onSwipeableOpenStartDrag={() => setSwiped(true)}
            onSwipeableClose={() => setSwiped(false)}
            renderRightActions={() => (
                <View style={[styles.actions, !isSwiped && styles.covered]}>
                    {actions.map((action) => (
                        <SwipeAction key={action.title} isShown={isSwiped} {...action} />
                    ))}
                </View>
            )}
        >
            <RowMenu label={`More actions for ${title}`} actions={actions}>
                {(onLongPress) => (
                    <Tappable
                        aria-label={`Open ${title}. ${kind}`}
                        // A mouse ends its swipe with a click.
                        onPress={() => !isSwiped && restoreItem(item)}
                        onLongPress={() => !isSwiped && onLongPress()}
                        style={styles.summary}
                    >
                        <AppText kind="heading" numberOfLines={2}>
                            {title}
                        </AppText>
                        <AppText kind="hint">{kind}</AppText>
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
    frame: { borderRadius: CARD_RADIUS, marginBottom: GAP },
    card: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.card },
    summary: { padding: GAP, paddingRight: 0, gap: 4 },
    actions: { flexDirection: 'row' },
    // Their colour would fringe the card's round corners.
    covered: { opacity: 0 },
    action: { minWidth: 80, paddingHorizontal: 8, alignItems: 'center', gap: 4 },
}));
