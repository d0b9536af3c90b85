import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConfirmDialog } from '../../components/app_dialog';
import { EmptyState } from '../../components/empty_state';
import { Spinner } from '../../components/spinner';
import { deleteItem, refreshSavedItems, useSavedItems } from '../../state/saved_items';
import { showTab } from '../../state/tabs';
import { COLUMN, GAP, SMALL_GAP } from '../../theme';
import { SavedRow } from './saved_row';

export function SavedPage() {
    const navigation = useNavigation();
    const { bottom } = useSafeAreaInsets();
    const { items, error } = useSavedItems();
    const [doomed, setDoomed] = useState(null);
    const rename = useCallback(({ id, title }) => navigation.navigate('Rename', { id, title }), [navigation]);

    useEffect(() => {
        refreshSavedItems();
    }, []);

    if (error) {
        const action = { label: 'Try again', onPress: refreshSavedItems };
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
        <>
            <FlatList
                data={items}
                windowSize={7}
                maxToRenderPerBatch={2}
                renderItem={({ item }) => <SavedRow item={item} onRename={rename} onDelete={setDoomed} />}
                contentContainerStyle={[styles.list, { paddingBottom: GAP + bottom }]}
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
        </>
    );
}

const styles = StyleSheet.create({
    list: { ...COLUMN, paddingHorizontal: GAP, paddingTop: SMALL_GAP },
    loading: { flex: 1 },
});
