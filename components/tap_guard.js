// A double tap does one thing. For a moment after a tap, its spot is covered, so that a second tap reaches
// neither the same control nor whatever has appeared beneath: a button, a text field or a scrim.
import { useEffect } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// The longest pause that Android takes for a double tap.
const DOUBLE_TAP_MS = 300;
// How far a finger strays between two taps. The middle of the next control is farther.
const REACH = 24;

/** The covered part of the window, or null. */
const useTapCover = create(() => ({ area: null }));

const cover = (area) => useTapCover.setState({ area });

function isCovered(x, y) {
    const { area } = useTapCover.getState();
    return (
        area && x >= area.left && x < area.left + area.width && y >= area.top && y < area.top + area.height
    );
}

/** The `onPress` of every control. One that `repeats`, such as a stepper, counts each of its quick taps. */
export function guardTap(onPress, { repeats } = {}) {
    return (event) => {
        // A press by keyboard or screen reader has no place, or the place 0, 0.
        const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
        if (x || y) {
            // A phone aims a touch at once, which may be before the shield is drawn.
            if (isCovered(x, y)) return;
            if (!repeats) cover({ left: x - REACH, top: y - REACH, width: 2 * REACH, height: 2 * REACH });
        }
        onPress();
    };
}

/** For a tap on one of the platform's own views, which does not say where it was. */
export function coverWindow() {
    const { width, height } = Dimensions.get('screen');
    cover({ left: 0, top: 0, width, height });
}

/** Takes the touches on the covered area. Each window has one, as its last child: the app's, and a dialog's. */
export function TapShield() {
    const area = useTapCover((state) => state.area);
    // Timed from the drawing, so that a slow action does not use up the moment.
    useEffect(() => {
        if (!area) return;
        const timer = setTimeout(cover, DOUBLE_TAP_MS, null);
        return () => clearTimeout(timer);
    }, [area]);
    if (!area) return null;
    return (
        <View
            testID="tap-shield"
            collapsable={false}
            onStartShouldSetResponder={() => true}
            // A browser would take the focus from a field that the first tap has just opened.
            onMouseDown={(event) => event.preventDefault()}
            style={[styles.shield, area]}
        />
    );
}

const styles = StyleSheet.create({
    shield: { position: 'absolute', cursor: 'pointer' },
});
