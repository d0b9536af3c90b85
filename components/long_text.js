import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { wrapLines } from '../core/text/lines';
import { GAP, MONO_ADVANCE, TYPE } from '../theme';
import { AppText } from './app_text';

const LINES_PER_PIECE = 24;

const { fontSize, letterSpacing, lineHeight } = TYPE.cipher;

/** Cut where lines end anyway, so that the seams do not show. A piece's last line break would add a blank line. */
const cutIntoPieces = (text, columns) =>
    chunk(wrapLines(text, columns), LINES_PER_PIECE).map((lines, i, all) => ({
        text: i === all.length - 1 ? lines.join('') : lines.join('').replace(/\n$/, ' '),
        lineCount: lines.length,
    }));

/**
 * A scrolling text of any length, of which only the pieces near the view are drawn: iOS draws a Text as one
 * bitmap, and a very tall one comes out blank. It scrolls to `scrollsTo`, 'start' or 'end', when the text changes.
 * A phone would select one piece as if it were all, so there a long press on any of several calls `onCopy`.
 * `onLines` is told `{ inView, total }`.
 */
export function LongText({ text, scrollsTo, onCopy, onLines, ...props }) {
    const window = useWindowDimensions();
    const list = useRef(null);
    const [box, setBox] = useState(window);
    const [textHeight, setTextHeight] = useState(0);

    const line = lineHeight * window.fontScale;
    const advance = fontSize * window.fontScale * MONO_ADVANCE + letterSpacing;
    const columns = Math.max(1, Math.floor((box.width - 2 * GAP) / advance));
    const pieces = useMemo(() => cutIntoPieces(text, columns), [text, columns]);
    // Wide characters take more lines than reckoned, so a piece once drawn keeps its true height.
    const drawnHeights = useRef([]);
    const heightOf = ({ lineCount }, index) => drawnHeights.current[index] ?? lineCount * line;
    const onLongPress = pieces.length > 1 && Platform.OS !== 'web' ? onCopy : undefined;

    // Sizes are rounded to pixels, so a line counts as in view with a hair of it missing.
    const [inView, total] = [Math.floor(box.height / line + 0.1), Math.round(textHeight / line)];
    useEffect(() => onLines({ inView, total }), [onLines, inView, total]);

    // On a phone a new line is laid out after the effect has run, so a change of size scrolls too.
    const isFollowing = useRef(false);
    const lastTop = useRef(0);
    const follow = useCallback(() => {
        if (scrollsTo === 'end' && isFollowing.current)
            list.current.getNativeScrollRef().scrollToEnd({ animated: false });
    }, [scrollsTo]);
    useEffect(() => {
        isFollowing.current = true;
        // Even a scroll to where it stands makes a browser lay the page out.
        if (scrollsTo === 'start' && lastTop.current > 0)
            list.current.scrollToOffset({ offset: 0, animated: false });
        follow();
    }, [text, scrollsTo, follow, box.height]);

    function handleScroll({ nativeEvent: { contentOffset } }) {
        if (contentOffset.y < lastTop.current - line) isFollowing.current = false;
        lastTop.current = contentOffset.y;
    }

    return (
        <FlatList
            ref={list}
            data={pieces}
            renderItem={({ item, index }) => (
                <AppText
                    kind="cipher"
                    selectable={!onLongPress}
                    onLongPress={onLongPress}
                    onLayout={({ nativeEvent }) => (drawnHeights.current[index] = nativeEvent.layout.height)}
                >
                    {item.text}
                </AppText>
            )}
            getItemLayout={(_, index) => ({
                index,
                offset: sum(pieces.slice(0, index).map(heightOf)),
                length: heightOf(pieces[index], index),
            })}
            initialNumToRender={1}
            maxToRenderPerBatch={1}
            windowSize={7}
            tabIndex={0}
            scrollEventThrottle={32}
            onScroll={handleScroll}
            onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
            onContentSizeChange={(_, height) => {
                setTextHeight(height);
                follow();
            }}
            contentContainerStyle={styles.text}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    text: { paddingHorizontal: GAP },
});
