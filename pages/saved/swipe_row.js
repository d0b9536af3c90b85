// Gesture-handler's own Swipeable measures and redraws each row three times, which drops frames in a long list.
import clamp from 'lodash/clamp';
import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../components/app_text';
import { Icon } from '../../components/icon';
import { Tappable } from '../../components/tappable';
import { BAR_TEXT_SCALE, CARD_RADIUS, PAGE_GAP, themedStyles, usePalette } from '../../theme';

const ACTION_WIDTH = 84;
// Less sideways movement than this is a tap, or a scroll.
const SWIPE_START = [-10, 10];
// A flick counts as the distance that it would cover in this time.
const FLICK_SECONDS = 0.05;

const GLIDE = { duration: 160, useNativeDriver: Platform.OS !== 'web' };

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

/**
 * A card that a swipe to the left moves off its `actions`. `onOpen` and `onClose` ask to change `isOpen`.
 * `children` draws the card's content, given whether the card is at rest over its actions.
 */
export function SwipeRow({ actions, isOpen, onOpen, onClose, children }) {
    const styles = useStyles();
    const reach = actions.length * ACTION_WIDTH;
    const restingPlace = isOpen ? -reach : 0;
    const [translateX] = useState(() => new Animated.Value(restingPlace));
    // 'covered', or how the actions are in sight: under a 'dragged' card, or one 'let go'.
    const [phase, setPhase] = useState(isOpen ? 'let go' : 'covered');

    useEffect(() => {
        if (phase !== 'let go') return;
        Animated.timing(translateX, { toValue: restingPlace, ...GLIDE }).start(
            ({ finished }) => finished && !isOpen && setPhase('covered'),
        );
    }, [phase, isOpen, restingPlace, translateX]);

    const swipe = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(SWIPE_START)
        .onStart(() => setPhase('dragged'))
        .onUpdate(({ translationX }) => translateX.setValue(clamp(restingPlace + translationX, -reach, 0)))
        .onEnd(({ translationX, velocityX }) => {
            setPhase('let go');
            if (restingPlace + translationX + FLICK_SECONDS * velocityX < -reach / 2) onOpen();
            else onClose();
        });

    const isCovered = phase === 'covered';
    return (
        <GestureDetector gesture={swipe} touchAction="pan-y">
            <View collapsable={false} style={styles.frame}>
                {!isCovered && (
                    <View style={styles.actions}>
                        {actions.map((action) => (
                            <SwipeAction key={action.title} {...action} />
                        ))}
                    </View>
                )}
                <Animated.View style={[styles.card, { transform: [{ translateX }] }]}>
                    {children(isCovered)}
                    {!isCovered && (
                        <Tappable
                            aria-label="Hide actions"
                            onPress={onClose}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const useStyles = themedStyles((palette) => ({
    frame: { borderRadius: CARD_RADIUS, marginBottom: PAGE_GAP, overflow: 'hidden' },
    card: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.card },
    actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
    action: { width: ACTION_WIDTH, alignItems: 'center', gap: 4 },
}));
