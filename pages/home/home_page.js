import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/app_text';
import { IconButton } from '../../components/buttons';
import { CrashGuard } from '../../components/crash_guard';
import { Message } from '../../components/message';
import { useDatabase } from '../../state/database';
import { showTab, useTabs } from '../../state/tabs';
import { BAR_TEXT_SCALE, COLUMN, GAP, SMALL_GAP } from '../../theme';
import { AnalysisPage } from '../analysis/analysis_page';
import { CipherPage } from '../cipher/cipher_page';
import { SavedPage } from '../saved/saved_page';
import { ToolsPage } from '../tools/tools_page';
import { TabBar } from './tab_bar';

const TABS = [
    { id: 'cipher', label: 'Cipher', icon: 'lock-outline', Page: memo(CipherPage) },
    { id: 'analysis', label: 'Analysis', icon: 'chart-bar', Page: memo(AnalysisPage) },
    { id: 'tools', label: 'Tools', icon: 'calculator-variant-outline', Page: memo(ToolsPage) },
    { id: 'saved', label: 'Saved', icon: 'bookmark-outline', Page: memo(SavedPage) },
];

// Below this height, as on a small phone or above the keyboard, the title gives up its line.
const ROOM_FOR_TITLE = 660;

const NOT_SAVING = Platform.select({
    web: 'Nothing is being saved: storage could not be opened. If the app is open in another tab, close that one and reload.',
    default:
        'Nothing is being saved: storage could not be opened. What it holds is untouched. Try restarting the app.',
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
    const isSaving = useDatabase(({ status }) => status === 'open');
    const [hasTitle, setHasTitle] = useState(useWindowDimensions().height >= ROOM_FOR_TITLE);
    useBackToCipher(current !== 'cipher');

    const settingsButton = (
        <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    );
    return (
        <SafeAreaView
            edges={['top', 'left', 'right']}
            style={styles.fill}
            onLayout={({ nativeEvent }) => setHasTitle(nativeEvent.layout.height >= ROOM_FOR_TITLE)}
        >
            <View role="banner" style={styles.header}>
                {hasTitle && (
                    <View style={styles.line}>
                        <AppText
                            kind="title"
                            role="heading"
                            aria-level={1}
                            numberOfLines={1}
                            maxFontSizeMultiplier={BAR_TEXT_SCALE}
                            style={styles.title}
                        >
                            Cipher Encryption Tool
                        </AppText>
                        {settingsButton}
                    </View>
                )}
                <View style={styles.line}>
                    <TabBar tabs={TABS} current={current} onChoose={chooseTab} />
                    {!hasTitle && settingsButton}
                </View>
                {!isSaving && <Message text={NOT_SAVING} />}
            </View>
            <View role="main" style={styles.fill}>
                {TABS.filter(({ id }) => visited.includes(id)).map(({ id, Page }) => (
                    <View
                        key={id}
                        aria-hidden={id !== current}
                        collapsable={false}
                        style={[StyleSheet.absoluteFill, id !== current && styles.hidden]}
                    >
                        <CrashGuard>
                            <Page />
                        </CrashGuard>
                    </View>
                ))}
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: { ...COLUMN, paddingHorizontal: SMALL_GAP, paddingVertical: 4, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1, marginLeft: GAP - SMALL_GAP },
    // `display: none` would lose the scroll position.
    hidden: {
        pointerEvents: 'none',
        ...Platform.select({ web: { visibility: 'hidden' }, default: { opacity: 0 } }),
    },
});
