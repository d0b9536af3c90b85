import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, PAGE_GAP, SMALL_GAP } from '../theme';

/** A field calls this with its view while it has the focus, and with null after. */
export const KeepInView = createContext(() => {});

const Reveal = createContext(() => {});

/** Gives `[ref, reveal]`: `reveal()` scrolls the page just enough to show the view that has the ref, and `roomBelow` it. */
export function useReveal({ roomBelow } = {}) {
    const target = useRef(null);
    const reveal = useContext(Reveal);
    return [target, useCallback(() => reveal(target.current, roomBelow), [reveal, roomBelow])];
}

/** A scrolling column of cards that keeps the field in use on screen when the keyboard takes its room. */
export function ScrollPage({ children, reachesBottom = true }) {
    const { bottom } = useSafeAreaInsets();
    const scroller = useRef(null);
    const content = useRef(null);
    const view = useRef({ top: 0, height: 0, contentHeight: 0, field: null });
    // Half-typed text may fold a card away, and a page that got shorter would jump under the caret.
    const [minHeight, setMinHeight] = useState(0);
    const holdHeight = useCallback(
        () => setMinHeight(view.current.field ? view.current.contentHeight : 0),
        [],
    );

    const reveal = useCallback((target, roomBelow = SMALL_GAP) => {
        target?.measureLayout(content.current, (_x, targetTop, _width, targetHeight) => {
            const { top, height } = view.current;
            const showingBottom = Math.max(top, targetTop + targetHeight + roomBelow - height);
            const y = Math.max(0, Math.min(showingBottom, targetTop - SMALL_GAP));
            if (y !== top) scroller.current?.scrollTo({ y });
        });
    }, []);

    const keepInView = useCallback(
        (field) => {
            view.current.field = field;
            holdHeight();
            reveal(field);
        },
        [holdHeight, reveal],
    );

    function handleLayout({ nativeEvent }) {
        view.current.height = nativeEvent.layout.height;
        reveal(view.current.field);
    }

    function handleContentSize(_width, height) {
        view.current.contentHeight = height;
        holdHeight();
    }

    return (
        <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
            onLayout={handleLayout}
            onContentSizeChange={handleContentSize}
            contentContainerStyle={{ minHeight }}
        >
            <View
                ref={content}
                collapsable={false}
                style={[styles.column, reachesBottom && { marginBottom: bottom }]}
            >
                <KeepInView value={keepInView}>
                    <Reveal value={reveal}>{children}</Reveal>
                </KeepInView>
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    column: { ...COLUMN, padding: PAGE_GAP, paddingTop: 4, gap: PAGE_GAP },
});
