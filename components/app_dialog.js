import { Modal, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { CARD_RADIUS, GAP } from '../theme';
import { AppText } from './app_text';
import { ActionButton } from './buttons';
import { Row } from './row';
import { guardTap, TapShield } from './tap_guard';

// Without these, an iPhone turns to portrait for a dialog.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A centred dialog, open while it is mounted. `action` is a button beside Cancel. */
export function AppDialog({ title, onCancel, action, children }) {
    return (
        // The platform's modal holds the focus, and answers Escape and Android's back button.
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={ORIENTATIONS}
            aria-label={title}
            onRequestClose={onCancel}
        >
            <Dialog visible onDismiss={guardTap(onCancel)} style={styles.dialog}>
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    style={styles.scroller}
                    contentContainerStyle={styles.content}
                >
                    <AppText kind="title" role="heading" aria-level={2} style={styles.title}>
                        {title}
                    </AppText>
                    {children}
                    <Row>
                        <ActionButton label="Cancel" onPress={onCancel} style={styles.button} />
                        {action && <ActionButton {...action} style={styles.button} />}
                    </Row>
                </ScrollView>
            </Dialog>
            <TapShield />
        </Modal>
    );
}

/** Asks before something is deleted for good. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onClose }) {
    function confirm() {
        onClose();
        onConfirm();
    }
    return (
        <AppDialog
            title={title}
            onCancel={onClose}
            action={{ kind: 'danger', label: confirmLabel, onPress: confirm }}
        >
            <AppText style={styles.title}>{message}</AppText>
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    dialog: {
        width: '92%',
        maxWidth: 400,
        maxHeight: '92%',
        alignSelf: 'center',
        marginHorizontal: 0,
        borderRadius: CARD_RADIUS,
    },
    scroller: { marginTop: 0 },
    content: { padding: GAP, gap: GAP },
    title: { textAlign: 'center' },
    button: { flexGrow: 1 },
});
