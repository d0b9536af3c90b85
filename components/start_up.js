// The first screen is built while the database opens, and shown once it holds what was stored.
import { hideAsync as hideSplash } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useDatabase } from '../state/database';
import { usePalette } from '../theme';

const useIsRestored = () => useDatabase(({ status }) => status !== 'opening');

export function UnseenUntilRestored({ children }) {
    return <View style={[styles.fill, !useIsRestored() && styles.unseen]}>{children}</View>;
}

/** Stands beside the screens. Gives the window the page's colour, and then lifts the splash. */
export function WindowGround() {
    const { page } = usePalette();
    const isRestored = useIsRestored();
    useEffect(() => {
        if (isRestored) setBackgroundColorAsync(page).finally(hideSplash);
    }, [page, isRestored]);
    return null;
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    // A phone has its splash in front.
    unseen: Platform.select({ web: { visibility: 'hidden' } }),
});
