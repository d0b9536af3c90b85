import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { dismissNotice, useNotice } from '../state/notices';
import { COLUMN, CONTROL_RADIUS, TOUCH_SIZE } from '../theme';

const BRIEF_MS = 2000;
const LONG_MS = 10000;

/** The passing notice at the foot of the screen. Errors and offers of Undo stay longer. */
export function NoticeBar() {
    const notice = useNotice((state) => state.notice);
    // The bar is a live region, which iOS does not have.
    useEffect(() => {
        if (notice && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.message);
    }, [notice]);
    if (!notice) return null;

    const { id, message, isError, undo } = notice;
    const action = undo ? { label: 'Undo', onPress: undo } : isError && { label: 'OK' };
    return (
        <Snackbar
            key={id}
            visible
            role={isError ? 'alert' : 'status'}
            onDismiss={dismissNotice}
            duration={action ? LONG_MS : BRIEF_MS}
            action={action ? { ...action, contentStyle: styles.action } : undefined}
            wrapperStyle={COLUMN}
            style={styles.bar}
        >
            {message}
        </Snackbar>
    );
}

const styles = StyleSheet.create({
    bar: { borderRadius: CONTROL_RADIUS },
    action: { minHeight: TOUCH_SIZE },
});
