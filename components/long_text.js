import chunk from 'lodash/chunk';
import sum from 'lodash/sum';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** The pieces that reach into a stretch of the scroll, and the heights of those above and below them. */
function piecesWithin(heights, top, length) {
    let first = 0;
    let above = 0;
    while (first < heights.length - 1 && above + heights[first] < top) above += heights[first++];
    let last = first;
    let bottom = above + heights[first];
    while (last < heights.length - 1 && bottom < top + length) bottom += heights[++last];
    return { first, last, above, below: sum(heights.slice(last + 1)) };
}

const Piece = memo(function Piece({ text, index, onMeasure }) {
    return (
        <AppText
            kind="cipher"
            selectable
            onLayout={({ nativeEvent }) => onMeasure(index, nativeEvent.layout.height)}
        >
            {text}
        </AppText>
    );
});

/**
 * A scrolling text of any length, of which only the pieces near the view are drawn: iOS draws a Text as one
 * bitmap, and a very tall one comes out blank. It scrolls to `scrollsTo`, 'start' or 'end', when the text changes.
 */
export function LongText({ text, scrollsTo, testID, ...props }) {
    const window = useWindowDimensions();
    const scroller = useRef(null);
    const [box, setBox] = useState(window);
    const [step, setStep] = useState(0);
    // Wide characters take more lines than reckoned, so a piece once drawn keeps its true height.
    const [measured, setMeasured] = useState({});
    const onMeasure = useCallback(
        (index, height) =>
            setMeasured((known) => (known[index] === height ? known : { ...known, [index]: height })),
        [],
    );

    const line = lineHeight * window.fontScale;
    const advance = fontSize * window.fontScale * MONO_ADVANCE + letterSpacing;
    const columns = Math.max(1, Math.floor((box.width - 2 * GAP) / advance));
    const pieces = useMemo(() => cutIntoPieces(text, columns), [text, columns]);
    const heights = pieces.map(({ lineCount }, i) => measured[i] ?? lineCount * line);

    const stepHeight = (LINES_PER_PIECE * line) / 2;
    const { first, last, above, below } = piecesWithin(
        heights,
        (step - 1) * stepHeight,
        box.height + 3 * stepHeight,
    );

    // On a phone a new line is laid out after the effect has run, so a change of size scrolls too.
    const isFollowing = useRef(false);
    const follow = useCallback(() => {
        if (scrollsTo === 'end' && isFollowing.current) scroller.current.scrollToEnd({ animated: false });
    }, [scrollsTo]);
    useEffect(() => {
        isFollowing.current = true;
        if (scrollsTo === 'start') scroller.current.scrollTo({ y: 0, animated: false });
        follow();
    }, [text, scrollsTo, follow, box.height]);

    const lastTop = useRef(0);
    function handleScroll({ nativeEvent: { contentOffset } }) {
        if (contentOffset.y < lastTop.current - line) isFollowing.current = false;
        lastTop.current = contentOffset.y;
        setStep(Math.floor(contentOffset.y / stepHeight));
    }

    return (
        <ScrollView
            ref={scroller}
            tabIndex={0}
            scrollEventThrottle={32}
            onScroll={handleScroll}
            onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
            onContentSizeChange={follow}
            {...props}
        >
            <View testID={testID} style={[styles.text, { paddingTop: above, paddingBottom: below }]}>
                {pieces.slice(first, last + 1).map((piece, i) => (
                    <Piece key={first + i} text={piece.text} index={first + i} onMeasure={onMeasure} />
                ))}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    text: { paddingHorizontal: GAP },
});
