import invert from 'lodash/invert';
import { memo, useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { Icon } from '../../../components/icon';
import { Tappable } from '../../../components/tappable';
import { ALPHABET } from '../../../core/text/alphabet';
import { lockLetter, unlockLetter } from '../../../state/by_hand';
import { BAR_TEXT_SCALE, themedStyles, TOUCH_SIZE, usePalette } from '../../../theme';

const MOST_KEYS_IN_ROW = 14;

/** On its own, so that a lock or another cipher letter redraws only the keys that it changes. */
const PadKey = memo(function PadKey({ option, owner, isLockedHere, isPresent, width, onLock }) {
    const styles = useStyles();
    const palette = usePalette();
    const tone = isLockedHere ? 'onAccent' : 'text';
    return (
        <Tappable
            aria-label={`Lock as ${option}${owner ? `, now locked to ${owner}` : ''}`}
            onPress={() => onLock(option)}
            style={{ width }}
        >
            <View style={[styles.key, isPresent && styles.present, isLockedHere && styles.locked]}>
                <AppText kind="label" tone={tone} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                    {option}
                </AppText>
                {owner && <Icon name="lock" color={palette[tone]} size={12} />}
            </View>
        </Tappable>
    );
});

/** A–Z, to say what `letter` stands for. The key of a plain letter that is locked wears a lock. */
export function LetterPad({ letter, plain, locks, width }) {
    const styles = useStyles();
    const lockedTo = invert(locks);
    const keyWidth = Math.floor(width / Math.min(MOST_KEYS_IN_ROW, Math.floor(width / TOUCH_SIZE)));
    const isLocked = letter in locks;
    const shownLetter = useRef(letter);
    useLayoutEffect(() => {
        shownLetter.current = letter;
    }, [letter]);
    const lock = useCallback((option) => lockLetter(shownLetter.current, option), []);
    return (
        <View role="group" aria-label={`What ${letter} stands for`} style={styles.pad}>
            {Array.from(ALPHABET, (option) => (
                <PadKey
                    key={option}
                    option={option}
                    owner={lockedTo[option]}
                    isLockedHere={lockedTo[option] === letter}
                    onLock={lock}
                    isPresent={option === plain}
                    width={keyWidth}
                />
            ))}
            <Tappable
                aria-label={`Unlock ${letter}`}
                disabled={!isLocked}
                onPress={() => unlockLetter(letter)}
                style={{ width: 2 * keyWidth }}
            >
                <View style={styles.key}>
                    <AppText kind="label" tone="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
                        Unlock
                    </AppText>
                </View>
            </Tappable>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    pad: { flexDirection: 'row', flexWrap: 'wrap' },
    key: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        margin: 2,
        borderRadius: 8,
        borderWidth: 2,
        borderColor: palette.page,
        backgroundColor: palette.page,
    },
    present: { borderColor: palette.accent },
    locked: { backgroundColor: palette.accent },
}));
