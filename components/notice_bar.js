import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissNotice, useNotice } from '../state/notices';
import { COLUMN, CONTROL_RADIUS, PAGE_GAP, SMALL_GAP, themedStyles, TOUCH_SIZE } from '../theme';
import { AppText } from './app_text';
import { Tappable } from './tappable';

// A notice that is no error goes once there has been time to read it.
const readingTime = (message) => 2000 + 60 * message.length;

function Notice({ notice, reachesBottom }) {
    const styles = useStyles();
    const { bottom } = useSafeAreaInsets();
    const { message, isError } = notice;

    useEffect(() => {
        // Phones do not speak on a role alone.
        AccessibilityInfo.announceForAccessibility(notice.message);
        if (notice.isError) return;
        const timer = setTimeout(dismissNotice, readingTime(notice.message));
        return () => clearTimeout(timer);
    }, [notice]);

    return (
        <View style={[styles.place, reachesBottom && { marginBottom: bottom }]}>
            <View role={isError ? 'alert' : 'status'} style={styles.bar}>
                <AppText kind="hint" style={[styles.ink, styles.message]}>
                    {message}
                </AppText>
                {isError && (
                    <Tappable aria-label="OK" onPress={dismissNotice} style={styles.button}>
                        <AppText kind="label" style={styles.ink}>
                            OK
                        </AppText>
                    </Tappable>
                )}
            </View>
        </View>
    );
}

/** The notice, at the foot of the screen in front. It takes room of its own, so it covers nothing. */
export function NoticeBar({ reachesBottom = true }) {
    const notice = useNotice((state) => state.notice);
    const isInFront = useIsFocused();
    return notice && isInFront && <Notice notice={notice} reachesBottom={reachesBottom} />;
}

const useStyles = themedStyles((palette) => ({
    place: { ...COLUMN, paddingHorizontal: PAGE_GAP, paddingVertical: 6 },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: TOUCH_SIZE,
        borderRadius: CONTROL_RADIUS,
        backgroundColor: palette.text,
    },
    ink: { color: palette.page },
    message: { flex: 1, paddingHorizontal: PAGE_GAP, paddingVertical: SMALL_GAP },
    button: { alignItems: 'center', paddingHorizontal: PAGE_GAP },
}));
