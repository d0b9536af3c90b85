import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '../../components/buttons';
import { CrashGuard } from '../../components/crash_guard';
import { Deferred } from '../../components/deferred';
import { NoticeBar } from '../../components/notice_bar';
import { StorageBanner } from '../../components/storage_banner';
import { noteHeight, useIsCramped } from '../../state/room';
import { showTab, useTabs } from '../../state/tabs';
import { COLUMN, SMALL_GAP } from '../../theme';
import { AnalysisPage } from '../analysis/analysis_page';
import { CipherPage } from '../cipher/cipher_page';
import { SavedPage } from '../saved/saved_page';
import { ToolsPage } from '../tools/tools_page';
import { TabBar } from './tab_bar';

// A module runs at its first use, so start-up runs no page but Cipher.
const TABS = [
    { id: 'cipher', label: 'Cipher', icon: 'lock-outline', draw: () => <CipherPage /> },
    { id: 'analysis', label: 'Analysis', icon: 'chart-bar', draw: () => <AnalysisPage /> },
    { id: 'tools', label: 'Tools', icon: 'calculator-variant-outline', draw: () => <ToolsPage /> },
    { id: 'saved', label: 'Saved', icon: 'bookmark-outline', draw: () => <SavedPage /> },
];

const Page = memo(function Page({ draw }) {
    return draw();
});

function useBackToCipher(isElsewhere) {
    useFocusEffect(
        useCallback(() => {
            if (Platform.OS !== 'android' || !isElsewhere) return;
            const listener = BackHandler.addEventListener('hardwareBackPress', () => {
                showTab('cipher');
                return true;
            });
            return () => listener.remove();
        }, [isElsewhere]),
    );
}

function chooseTab(tab) {
    Keyboard.dismiss();
    showTab(tab);
}

export function HomePage({ navigation }) {
    const { current, visited } = useTabs();
    const isCramped = useIsCramped();
    useBackToCipher(current !== 'cipher');

    return (
        <SafeAreaView
            edges={['top', 'left', 'right']}
            style={styles.fill}
            onLayout={({ nativeEvent }) => noteHeight(nativeEvent.layout.height)}
        >
            <View role="banner" style={[styles.header, isCramped && styles.away]}>
                <View style={styles.line}>
                    <TabBar tabs={TABS} current={current} onChoose={chooseTab} />
                    <IconButton
                        icon="cog-outline"
                        label="Settings"
                        onPress={() => navigation.navigate('Settings')}
                    />
                </View>
                <StorageBanner />
            </View>
            <View role="main" style={styles.fill}>
                {TABS.filter(({ id }) => visited.includes(id)).map(({ id, draw }) => (
                    <View
                        key={id}
                        aria-hidden={id !== current}
                        collapsable={false}
                        style={[StyleSheet.absoluteFill, id !== current && styles.hidden]}
                    >
                        <CrashGuard>
                            {/* The first screen is wanted at once. Another is built while its tab lights up. */}
                            {id === 'cipher' ? (
                                <Page draw={draw} />
                            ) : (
                                <Deferred>
                                    <Page draw={draw} />
                                </Deferred>
                            )}
                        </CrashGuard>
                    </View>
                ))}
            </View>
            {/* Cipher has its own, above the output. */}
            {current !== 'cipher' && <NoticeBar />}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { ...COLUMN, paddingHorizontal: SMALL_GAP, paddingVertical: 4, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center' },
    away: { display: 'none' },
    // `display: none` would lose the scroll position.
    hidden: {
        pointerEvents: 'none',
        ...Platform.select({ web: { visibility: 'hidden' }, default: { opacity: 0 } }),
    },
});
