import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ConfirmDialog } from '../../components/app_dialog';
import { AppText } from '../../components/app_text';
import { ActionButton } from '../../components/buttons';
import { Card } from '../../components/card';
import { Row } from '../../components/row';
import { Spinner } from '../../components/spinner';
import { deleteAllItems, useSavedList } from '../../state/saved_items';
import { TOUCH_SIZE } from '../../theme';

const WHERE_DATA_GOES = Platform.select({
    ios: 'The app sends nothing anywhere, but this device’s own backup includes what it stores.',
    default: 'The app sends nothing anywhere.',
});

export function StorageCard() {
    const { items, deletedShare } = useSavedList();
    const [isConfirming, setConfirming] = useState(false);
    return (
        <Card title="Storage">
            <AppText kind="hint">
                {WHERE_DATA_GOES} These ciphers are for learning and puzzles, and keep nothing secret.
            </AppText>
            {deletedShare === null ? (
                <ActionButton
                    kind="danger"
                    label="Delete all saved items"
                    disabled={!items?.length}
                    onPress={() => setConfirming(true)}
                />
            ) : (
                <Row style={styles.progress}>
                    <Spinner label="Deleting" />
                    <AppText kind="label">{`Deleting… ${Math.round(100 * deletedShare)}%`}</AppText>
                </Row>
            )}
            {isConfirming && (
                <ConfirmDialog
                    title="Delete all saved items?"
                    message="They will be gone for good. The text in Cipher stays."
                    confirmLabel="Delete all"
                    onConfirm={deleteAllItems}
                    onClose={() => setConfirming(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    progress: { minHeight: TOUCH_SIZE, justifyContent: 'center', alignContent: 'center' },
});
