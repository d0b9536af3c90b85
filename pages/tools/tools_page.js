import { StyleSheet, View } from 'react-native';

import { ScrollPage } from '../../components/scroll_page';
import { NOTICE_ROOM, PAGE_GAP } from '../../theme';
import { ModCalculator } from './mod_calculator';
import { RandomGenerator } from './random_generator';

export function ToolsPage() {
    return (
        <ScrollPage>
            <ModCalculator />
            <RandomGenerator />
            <View style={styles.roomForNotice} />
        </ScrollPage>
    );
}

const styles = StyleSheet.create({
    roomForNotice: { height: NOTICE_ROOM - PAGE_GAP },
});
