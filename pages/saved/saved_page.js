import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmDialog } from '../../components/app_dialog';
import { EmptyState } from '../../components/empty_state';
import { Spinner } from '../../components/spinner';
import { useDatabase } from '../../state/database';
import { deleteItem, refreshSavedItems, useSavedList } from '../../state/saved_items';
import { showTab } from '../../state/tabs';
import { COLUMN, PAGE_GAP } from '../../theme';
import { SavedRow } from './saved_row';

export function SavedPage() {
    const navigation = useNavigation();
    const { bottom } = useSafeAreaInsets();
    const { items, error, lastSavedId } = useSavedList();
    const isOpen = useDatabase(({ status }) => status === 'open');
    const [doomed, setDoomed] = useState(null);
    const [swipedId, setSwipedId] = useState(null);
    const rename = useCallback(({ id, title }) => navigation.navigate('Rename', { id, title }), [navigation]);

    if (error) {
        // With no storage at all, the banner above says why and what to do.
        const action = isOpen && { label: 'Try again', onPress: refreshSavedItems };
        return (
            <EmptyState
                role="alert"
                icon="database-alert-outline"
                title="Saved messages could not be read"
                hint={error}
                action={action}
            />
        );
    }
    if (!items) return <Spinner label="Loading saved messages" style={styles.loading} />;
    if (items.length === 0) {
        const action = { label: 'Go to Cipher', onPress: () => showTab('cipher') };
        return (
            <EmptyState
                icon="bookmark-outline"
                title="No saved messages yet"
                hint="Save an output to keep it with its input and key."
                action={action}
            />
        );
    }

    return (
        // Here and not around the app, so that start-up need not load the gestures.
        <GestureHandlerRootView>
            <FlatList
                // A new list starts at its top, where the item just saved is.
                key={lastSavedId}
                data={items}
                windowSize={7}
                initialNumToRender={6}
                maxToRenderPerBatch={1}
                updateCellsBatchingPeriod={16}
                renderItem={({ item }) => (
                    <SavedRow
                        item={item}
                        isSwiped={item.id === swipedId}
                        onSwipe={setSwipedId}
                        onRename={rename}
                        onDelete={setDoomed}
                    />
                )}
                contentContainerStyle={[styles.list, { paddingBottom: bottom }]}
            />
            {doomed && (
                <ConfirmDialog
                    title="Delete this message?"
                    message={`“${doomed.title}” will be gone for good.`}
                    confirmLabel="Delete"
                    onConfirm={() => deleteItem(doomed.id)}
                    onClose={() => setDoomed(null)}
                />
            )}
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    list: { ...COLUMN, paddingHorizontal: PAGE_GAP, paddingTop: 4 },
    loading: { flex: 1 },
});
