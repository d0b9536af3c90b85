import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useFonts } from 'expo-font';
import { hideAsync as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, KeyboardAvoidingView, Platform, StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from './components/crash_guard';
import { Icon } from './components/icon';
import { NoticeBar } from './components/notice_bar';
import { HomePage } from './pages/home/home_page';
import { RenameSheet, SaveSheet } from './pages/saved/title_sheet';
import { SettingsPage } from './pages/settings/settings_page';
import { followAnalysisText } from './state/analysis_text';
import { useDatabase } from './state/database';
import { followDraft } from './state/output';
import { startPersistence } from './state/persistence';
import { useSettings } from './state/settings';
import { openSqliteStorage } from './storage/sqlite_storage';
import { THEMES } from './theme';

const Stack = createStackNavigator();

const PAPER_SETTINGS = { icon: Icon };
const PAGE_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const SHEET_OPTIONS = { presentation: 'transparentModal', cardOverlayEnabled: false };

const withNoticeBar = ({ children }) => (
    <>
        {children}
        <NoticeBar />
    </>
);

/** Loads the fonts and what was stored, and says when the first screen can be drawn. */
function useStartUp(openStorage) {
    const [hasFonts, fontError] = useFonts({ PlusJakartaSans_400Regular, PlusJakartaSans_600SemiBold });
    const isRestored = useDatabase(({ status }) => status !== 'opening');
    useEffect(() => {
        const started = startPersistence(openStorage);
        return () => started.then((stop) => stop());
    }, [openStorage]);
    useEffect(followDraft, []);
    useEffect(followAnalysisText, []);
    return isRestored && (hasFonts || Boolean(fontError));
}

function ThemedApp() {
    const choice = useSettings(({ theme }) => theme);
    const systemScheme = useColorScheme();
    const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
    const { paper, navigation } = isDark ? THEMES.dark : THEMES.light;

    useEffect(() => {
        setBackgroundColorAsync(paper.palette.page).finally(hideSplash);
    }, [paper]);
    // For what the platform draws itself, such as its menus.
    useEffect(() => {
        if (Platform.OS !== 'web') Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    }, [choice]);

    return (
        // Android draws edge to edge, so it no longer shrinks the window for the keyboard either.
        <KeyboardAvoidingView
            behavior="padding"
            style={[styles.fill, { backgroundColor: paper.palette.page }]}
        >
            {/* Its insets are those of its own frame, so above the keyboard there is none at the bottom. */}
            <SafeAreaProvider>
                <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
                    <StatusBar style={isDark ? 'light' : 'dark'} />
                    <CrashGuard>
                        <NavigationContainer theme={navigation} documentTitle={{ enabled: false }}>
                            <Stack.Navigator screenOptions={PAGE_OPTIONS}>
                                <Stack.Screen name="Home" component={HomePage} />
                                <Stack.Screen
                                    name="Settings"
                                    component={SettingsPage}
                                    layout={withNoticeBar}
                                />
                                <Stack.Screen name="Save" component={SaveSheet} options={SHEET_OPTIONS} />
                                <Stack.Screen name="Rename" component={RenameSheet} options={SHEET_OPTIONS} />
                            </Stack.Navigator>
                        </NavigationContainer>
                    </CrashGuard>
                </PaperProvider>
            </SafeAreaProvider>
        </KeyboardAvoidingView>
    );
}

export default function App({ openStorage = openSqliteStorage }) {
    return useStartUp(openStorage) ? <ThemedApp /> : null;
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
