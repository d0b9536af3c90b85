import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/app_text';
import { MODE_LABELS } from '../../components/format';
import { Tappable } from '../../components/tappable';
import { CIPHERS } from '../../core/ciphers';
import { copyStoredOutput, restoreItem } from '../../state/saved_items';
import { describeStoredKey } from '../../state/stored_rows';
import { CARD_PADDING } from '../../theme';
import { RowMenu } from './row_menu';
import { SwipeRow } from './swipe_row';

// Android's native menu opens at 400 ms, and a press that has opened it must not open the item too.
const LONG_PRESS_MS = 350;

/** `onSwipe` gets the item's id as the row is swiped open, and null as it closes. */
export const SavedRow = memo(function SavedRow({ item, isSwiped, onSwipe, onRename, onDelete }) {
    const { id, title, cipher, mode, preview } = item;
    const kind = cipher && mode ? `${CIPHERS[cipher].name} · ${MODE_LABELS[mode]}` : 'Damaged item';
    const keyLine = describeStoredKey(item);

    const closing = (handle) => () => {
        onSwipe(null);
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
        <SwipeRow
            actions={actions}
            isOpen={isSwiped}
            onOpen={() => onSwipe(id)}
            onClose={() => onSwipe(null)}
        >
            {(isAtRest) => (
                <RowMenu label={`More actions for ${title}`} actions={[copy, ...actions]}>
                    {(onLongPress) => (
                        <Tappable
                            aria-label={[`Open ${title}`, kind, keyLine].filter(Boolean).join('. ')}
                            // A mouse ends its swipe with a click.
                            onPress={() => isAtRest && closing(restoreItem)()}
                            onLongPress={() => isAtRest && onLongPress()}
                            delayLongPress={LONG_PRESS_MS}
                            style={styles.summary}
                        >
                            <AppText kind="heading" numberOfLines={2}>
                                {title}
                            </AppText>
                            <AppText kind="hint">{kind}</AppText>
                            {keyLine && (
                                <AppText kind="longKey" tone="muted" numberOfLines={3}>
                                    {keyLine}
                                </AppText>
                            )}
                            <AppText kind="data" numberOfLines={2}>
                                {preview}
                            </AppText>
                        </Tappable>
                    )}
                </RowMenu>
            )}
        </SwipeRow>
    );
});

const styles = StyleSheet.create({
    summary: { padding: CARD_PADDING, paddingRight: 0, gap: 2 },
});
