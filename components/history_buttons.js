import { StyleSheet, View } from 'react-native';

import { IconButton } from './buttons';

/** Undo and Redo for a history from `createWithHistory`. */
export function HistoryButtons({ history }) {
    const { undo, redo, useCanUndo, useCanRedo } = history;
    return (
        <View style={styles.pair}>
            <IconButton repeats icon="undo" label="Undo" disabled={!useCanUndo()} onPress={undo} />
            <IconButton repeats icon="redo" label="Redo" disabled={!useCanRedo()} onPress={redo} />
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row' },
});
