import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/app_text';
import { IconButton } from '../../components/buttons';
import { Card } from '../../components/card';
import { Choice, optionsFrom } from '../../components/choice';
import { ScrollPage } from '../../components/scroll_page';
import { StorageBanner } from '../../components/storage_banner';
import { changeSettings, useSettings } from '../../state/settings';
import { COLUMN, PAGE_GAP, SMALL_GAP } from '../../theme';
import { StorageCard } from './storage_card';
import { SwitchRow } from './switch_row';

const THEME_OPTIONS = optionsFrom({ system: 'System', light: 'Light', dark: 'Dark' });
const NON_LETTER_OPTIONS = optionsFrom({ keep: 'Keep', remove: 'Remove' });
const CASE_OPTIONS = optionsFrom({ preserve: 'Preserve', upper: 'Upper' });

export function SettingsPage({ navigation }) {
    const settings = useSettings();
    const bind = (name) => ({
        value: settings[name],
        onChange: (value) => changeSettings({ [name]: value }),
    });

    return (
        <SafeAreaView role="main" edges={['top', 'left', 'right']} style={styles.page}>
            <View style={styles.header}>
                <IconButton icon="arrow-left" label="Back" onPress={() => navigation.popToTop()} />
                <AppText kind="title" role="heading" aria-level={1}>
                    Settings
                </AppText>
            </View>
            <StorageBanner style={styles.banner} />
            <ScrollPage>
                <Card title="Appearance">
                    <Choice joined showsLabel label="Theme" options={THEME_OPTIONS} {...bind('theme')} />
                </Card>
                <Card title="Output">
                    <Choice
                        joined
                        showsLabel
                        label="Non-letters"
                        options={NON_LETTER_OPTIONS}
                        {...bind('nonLetters')}
                    />
                    <Choice
                        joined
                        showsLabel
                        label="Output case"
                        options={CASE_OPTIONS}
                        {...bind('outputCase')}
                    />
                    <SwitchRow label="Group into blocks of 5" {...bind('groupFive')} />
                </Card>
                <StorageCard />
            </ScrollPage>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    banner: { paddingHorizontal: PAGE_GAP },
    header: { ...COLUMN, flexDirection: 'row', alignItems: 'center', gap: 4, padding: SMALL_GAP },
});
