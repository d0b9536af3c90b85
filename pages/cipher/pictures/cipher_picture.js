import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { Deferred } from '../../../components/deferred';
import { usePage } from '../../../components/pager';
import { useSpoken } from '../../../components/spoken';
import { readKey } from '../../../core/ciphers';
import { FEWEST_COLUMNS, itemsOf, sceneOf } from '../../../core/pictures';
import { useDraft } from '../../../state/draft';
import { useOutput } from '../../../state/output';
import { changeSettings, useSettings } from '../../../state/settings';
import { CONTROL_RADIUS, SMALL_GAP, themedStyles } from '../../../theme';
import { LetterStepper } from './letter_stepper';
import { SceneDrawing } from './scene_drawing';

const CELL_WIDTH = 21;
const PADDING = 6;

// Said at each step, and not as the key changes: that would talk over typing, or over a verdict.
function Sentence({ text, place }) {
    return (
        <AppText kind="hint" {...useSpoken(text, place)}>
            {text}
        </AppText>
    );
}

function Picture({ cipher, mode, typedKey, text, clear }) {
    const styles = useStyles();
    const { fontScale } = useWindowDimensions();
    const [width, setWidth] = useState(0);

    const { key, error } = readKey(cipher, typedKey);
    const movesAll = key?.moves === 'all';
    const items = useMemo(() => itemsOf(text, { mode, movesAll, clear }), [text, mode, movesAll, clear]);
    const [place, setPlace] = usePage(text, Math.max(1, items.length));
    if (error) return <AppText kind="hint">No picture. {error}.</AppText>;

    const columns = Math.max(FEWEST_COLUMNS, Math.floor(width / CELL_WIDTH / fontScale));
    const scene = sceneOf({ cipher, mode, key, items, place, columns });
    if (!scene)
        return <AppText kind="hint">Type a message to follow its letters through the cipher.</AppText>;
    return (
        <>
            {items.length > 0 && (
                <LetterStepper
                    noun={movesAll ? 'character' : 'letter'}
                    place={place}
                    count={items.length}
                    onChange={setPlace}
                />
            )}
            <View
                aria-hidden
                testID="picture"
                style={styles.ground}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2 * PADDING)}
            >
                <Deferred>
                    <SceneDrawing scene={scene} columns={columns} />
                </Deferred>
            </View>
            <Sentence text={scene.sentence} place={place} />
        </>
    );
}

/** Follows the draft between frames, so that the output is drawn first. */
function DraftPicture() {
    const cipher = useDraft((draft) => draft.cipher);
    const mode = useDraft((draft) => draft.mode);
    const typedKey = useDraft((draft) => draft.keys[cipher]);
    // The output's own input, which trails typing as the output does.
    const text = useOutput((shown) => shown.inputText);
    const clear = useOutput((shown) => shown.clear);
    return (
        <Deferred>
            <Picture cipher={cipher} mode={mode} typedKey={typedKey} text={text} clear={clear} />
        </Deferred>
    );
}

/** The cipher at work on the user's own text and key. The sentence under the picture is its spoken form too. */
export function CipherPicture() {
    const isOpen = useSettings(({ showsPicture }) => showsPicture);
    const verb = isOpen ? 'Hide' : 'Show';
    return (
        <Card
            title="How it works"
            action={
                <ActionButton
                    kind="quiet"
                    label={verb}
                    spoken={`${verb} how it works`}
                    onPress={() => changeSettings({ showsPicture: !isOpen })}
                />
            }
        >
            {isOpen && <DraftPicture />}
        </Card>
    );
}

const useStyles = themedStyles((palette) => ({
    ground: {
        backgroundColor: palette.page,
        borderRadius: CONTROL_RADIUS,
        paddingHorizontal: PADDING,
        paddingVertical: SMALL_GAP,
        overflow: 'hidden',
    },
}));
