import { Platform, StyleSheet, View } from 'react-native';

import { useDatabase } from '../state/database';
import { SMALL_GAP } from '../theme';
import { ActionButton } from './buttons';
import { Message } from './message';

const CAUSES = {
    otherTab: { text: 'the app is open in another tab. Close that one, and this one takes over.' },
    noSiteData: {
        text: 'the browser gives this page no storage. It needs HTTPS or localhost, and site data allowed.',
    },
    laterRelease: { text: 'your data is from a later release of the app. It is untouched: update the app.' },
    damaged: { text: 'the storage file is damaged. It is left as it is.' },
    full: { text: 'storage is full. Free some space first.', mayPass: true },
    unknown: {
        text: `storage could not be opened. What it holds is untouched. ${Platform.OS === 'web' ? 'Reloading' : 'Restarting'} may help.`,
        mayPass: true,
    },
};

/** Says that nothing is being saved, and why, for as long as that is so. */
export function StorageBanner() {
    const { status, cause, reopen } = useDatabase();
    if (status !== 'closed') return null;
    const { text, mayPass } = CAUSES[cause];
    return (
        <View style={styles.banner}>
            <View style={styles.message}>
                <Message text={`Nothing is being saved: ${text}`} />
            </View>
            {mayPass && <ActionButton compact kind="quiet" label="Try again" onPress={reopen} />}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', alignItems: 'center', gap: SMALL_GAP, padding: 4 },
    message: { flex: 1 },
});
