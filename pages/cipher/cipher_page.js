import { useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Deferred } from '../../components/deferred';
import { NoticeBar } from '../../components/notice_bar';
import { ScrollPage, useReveal } from '../../components/scroll_page';
import { useArrival } from '../../state/arrival';
import { useIsCramped } from '../../state/room';
import { useTabs } from '../../state/tabs';
import { COLUMN, NOTICE_ROOM, PAGE_GAP } from '../../theme';
import { ByHandCard } from './by_hand/by_hand_card';
import { CipherBar } from './cipher_bar';
import { InputCard } from './input_card';
import { KeyCard } from './key_card';
import { OutputDock, OutputPane } from './output_dock';
import { CipherPicture } from './pictures/cipher_picture';
import { SolveSection } from './solving/solve_section';

/** A phone upright has one column. Held sideways it has the output beside it, and a tablet the pictures too. */
function useLayout() {
    const { width, height } = useWindowDimensions();
    if (width < 560) return 'upright';
    return height < 600 ? 'sideways' : 'tablet';
}

/** Comes into view when another tab sends something to this `part`, and stays clear of the notice that says so. */
function Destination({ part, children }) {
    const [view, reveal] = useReveal({ roomBelow: NOTICE_ROOM + PAGE_GAP });
    // Deferred as the key's panel is, so that it is the new panel which is shown.
    const arrival = useDeferredValue(useArrival());
    useEffect(() => {
        if (arrival.part === part) reveal();
    }, [arrival, part, reveal]);
    return (
        <View ref={view} collapsable={false}>
            {children}
        </View>
    );
}

export function CipherPage() {
    const isShown = useTabs(({ current }) => current === 'cipher');
    const isCramped = useIsCramped();
    const { bottom } = useSafeAreaInsets();
    const [height, setHeight] = useState(null);
    const layout = useLayout();
    const isUpright = layout === 'upright';

    const workings = (
        <Deferred>
            <ByHandCard />
            <CipherPicture />
        </Deferred>
    );
    return (
        <View style={styles.page} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
            <View style={styles.column}>
                {!isCramped && <CipherBar />}
                <ScrollPage reachesBottom={!isUpright}>
                    <Destination part="input">
                        <InputCard />
                    </Destination>
                    <SolveSection />
                    <Destination part="key">
                        <KeyCard />
                    </Destination>
                    {layout !== 'tablet' && workings}
                </ScrollPage>
                {isShown && <NoticeBar reachesBottom={!isUpright} />}
                {isUpright && <OutputDock pageHeight={height} />}
            </View>
            {layout === 'sideways' && (
                <View style={[styles.side, { marginBottom: Math.max(bottom, PAGE_GAP) }]}>
                    <OutputPane style={styles.column} />
                </View>
            )}
            {layout === 'tablet' && (
                <View style={styles.column}>
                    <OutputPane style={styles.overWorkings} />
                    <ScrollPage>{workings}</ScrollPage>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { ...COLUMN, maxWidth: 2 * COLUMN.maxWidth, flex: 1, flexDirection: 'row' },
    column: { flex: 1 },
    side: { flex: 0.85, marginTop: 4, marginRight: PAGE_GAP },
    overWorkings: { height: '30%', marginTop: 4, marginHorizontal: PAGE_GAP, marginBottom: PAGE_GAP - 4 },
});
