import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useDatabase } from '../state/database';
import { COLUMN, SMALL_GAP } from '../theme';
import { ConfirmDialog } from './app_dialog';
import { ActionButton } from './buttons';
import { Message } from './message';

const CAUSES = {
    otherTab: { text: 'the app is open in another tab. Close that one, and this one takes over.' },
    noSiteData: {
        text: 'the browser gives this page no storage. It needs HTTPS or localhost, and site data allowed.',
    },
    laterRelease: { text: 'your data is from a later release of the app. It is untouched: update the app.' },
    damaged: { text: 'the storage file is damaged.' },
    full: { text: 'storage is full. Free some space first.', mayPass: true },
    unknown: {
        text: `storage could not be opened. What it holds is untouched. ${Platform.OS === 'web' ? 'Reloading' : 'Restarting'} may help.`,
        mayPass: true,
    },
};

function troubleOf({ status, cause, draftError, settingsError }) {
    if (status === 'closed')
        return { ...CAUSES[cause], text: `Nothing is being saved: ${CAUSES[cause].text}` };
    if (draftError)
        return {
            text: `${draftError} Your text is still here, but will be gone if the app closes.`,
            mayPass: true,
        };
    if (settingsError)
        return { text: `${settingsError} Your new settings last only until the app closes.`, mayPass: true };
    return cause === 'damaged' && { text: 'Part of the storage file is damaged, so saving may fail.' };
}

function StartAnew({ onConfirm }) {
    const [isConfirming, setConfirming] = useState(false);
    return (
        <>
            <ActionButton compact kind="quiet" label="Start anew" onPress={() => setConfirming(true)} />
            {isConfirming && (
                <ConfirmDialog
                    title="Start a new storage file?"
                    message="Your text, your settings and the saved items that can still be read move to it. The damaged file is set aside on this device, and is not opened again."
                    confirmLabel="Start new file"
                    onConfirm={onConfirm}
                    onClose={() => setConfirming(false)}
                />
            )}
        </>
    );
}

/** Says what is not being saved, and why, on the screen in front and for as long as that is so. */
export function StorageBanner({ style }) {
    const database = useDatabase();
    const isInFront = useIsFocused();
    const trouble = troubleOf(database);
    if (!trouble || !isInFront) return null;
    return (
        <View style={[styles.banner, style]}>
            <View style={styles.message}>
                <Message text={trouble.text} />
            </View>
            {database.cause === 'damaged' ? (
                <StartAnew onConfirm={database.startAnew} />
            ) : (
                trouble.mayPass && (
                    <ActionButton compact kind="quiet" label="Try again" onPress={database.retry} />
                )
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { ...COLUMN, flexDirection: 'row', alignItems: 'center', gap: SMALL_GAP, padding: 4 },
    message: { flex: 1 },
});
