// Gesture-handler's own Swipeable measures and redraws each row three times, which drops frames in a long list.
import { useEffect, useMemo, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';

import { AppText } from '../../components/app_text';
import { Icon } from '../../components/icon';
import { Tappable } from '../../components/tappable';
import { BAR_TEXT_SCALE, CARD_RADIUS, PAGE_GAP, themedStyles, usePalette } from '../../theme';

const ACTION_WIDTH = 84;
// Less sideways movement than this is a tap, or a scroll.
const SWIPE_START = [-10, 10];
// A flick counts as the distance that it would cover in this time.
const FLICK_SECONDS = 0.05;

const useNativeDriver = Platform.OS !== 'web';

function SwipeAction({ title, icon, destructive, run }) {
    const styles = useStyles();
    const palette = usePalette();
    const [fill, color] = destructive
        ? [palette.dangerFill, palette.onDangerFill]
        : [palette.accent, palette.onAccent];
    return (
        <Tappable aria-label={title} onPress={run} style={[styles.action, { backgroundColor: fill }]}>
            <Icon name={icon} color={color} />
            <AppText kind="caption" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={{ color }}>
                {title}
            </AppText>
        </Tappable>
    );
}

/** The card's place, from 0 to `-reach`: where it rests, plus the finger's drag. */
function createSlide(reach) {
    const rest = new Animated.Value(0);
    const drag = new Animated.Value(0);
    const range = [-reach, 0];
    return {
        translateX: Animated.add(rest, drag).interpolate({
            inputRange: range,
            outputRange: range,
            extrapolate: 'clamp',
        }),
        onDrag: Animated.event([{ nativeEvent: { translationX: drag } }], { useNativeDriver }),
        letGoAt(place) {
            drag.setValue(0);
            rest.setValue(place);
        },
        glideTo: (toValue, onEnd) =>
            Animated.timing(rest, { toValue, duration: 160, useNativeDriver }).start(onEnd),
    };
}

/**
 * A card that a swipe to the left moves off its `actions`. `onOpen` and `onClose` ask to change `isOpen`.
 * `children` draws the card's content, given whether the card is at rest over its actions.
 */
export function SwipeRow({ actions, isOpen, onOpen, onClose, children }) {
    const styles = useStyles();
    const reach = actions.length * ACTION_WIDTH;
    const slide = useMemo(() => createSlide(reach), [reach]);
    // 'covered', or how the actions are in sight: under a 'dragged' card, or one 'let go'.
    const [phase, setPhase] = useState(isOpen ? 'let go' : 'covered');

    useEffect(() => {
        if (phase !== 'let go') return;
        slide.glideTo(isOpen ? -reach : 0, ({ finished }) => finished && !isOpen && setPhase('covered'));
    }, [phase, isOpen, slide, reach]);

    function followGesture({ nativeEvent: { state, oldState, translationX, velocityX } }) {
        if (state === State.ACTIVE) setPhase('dragged');
        if (oldState !== State.ACTIVE) return;
        const place = (isOpen ? -reach : 0) + translationX;
        slide.letGoAt(place);
        setPhase('let go');
        if (place + FLICK_SECONDS * velocityX < -reach / 2) onOpen();
        else onClose();
    }

    const isCovered = phase === 'covered';
    return (
        <PanGestureHandler
            activeOffsetX={SWIPE_START}
            touchAction="pan-y"
            onGestureEvent={slide.onDrag}
            onHandlerStateChange={followGesture}
        >
            <Animated.View style={styles.frame}>
                {!isCovered && (
                    <View style={styles.actions}>
                        {actions.map((action) => (
                            <SwipeAction key={action.title} {...action} />
                        ))}
                    </View>
                )}
                <Animated.View style={[styles.card, { transform: [{ translateX: slide.translateX }] }]}>
                    {children(isCovered)}
                    {!isCovered && (
                        <Tappable
                            aria-label="Hide actions"
                            onPress={onClose}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                </Animated.View>
            </Animated.View>
        </PanGestureHandler>
    );
}

const useStyles = themedStyles((palette) => ({
    frame: { borderRadius: CARD_RADIUS, marginBottom: PAGE_GAP, overflow: 'hidden' },
    card: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.card },
    actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
    action: { width: ACTION_WIDTH, alignItems: 'center', gap: 4 },
}));
