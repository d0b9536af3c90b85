import { useLayoutEffect, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/app_text';
import { ActionButton } from '../../components/buttons';
import { Message } from '../../components/message';
import { Row } from '../../components/row';
import { Tappable } from '../../components/tappable';
import { TextField } from '../../components/text_field';
import { readTitle } from '../../core/saved_title';
import { useDraft } from '../../state/draft';
import { messageOf, renameItem, saveMessage } from '../../state/saved_items';
import { CARD_RADIUS, COLUMN, GAP, themedStyles } from '../../theme';

/** Asks for a title. `submit` resolves to the reason if it failed; the sheet then stays, with the title in it. */
function TitleSheet({ heading, confirmLabel, firstTitle = '', submit, onClose }) {
    const styles = useStyles();
    const { top, bottom, left, right } = useSafeAreaInsets();
    const [typed, setTyped] = useState(firstTitle);
    const [wasTried, setTried] = useState(false);
    const [failure, setFailure] = useState(null);
    // A ref, because a second Enter may come before the next render.
    const isBusy = useRef(false);
    const { title, error } = readTitle(typed);

    // iOS selects the old title on this command only, and not on `autoFocus`.
    const input = useRef(null);
    useLayoutEffect(() => {
        input.current.focus();
    }, []);

    function close() {
        if (isBusy.current) return;
        isBusy.current = true;
        Keyboard.dismiss();
        onClose();
    }

    async function confirm() {
        setTried(true);
        if (error || isBusy.current) return;
        isBusy.current = true;
        const reason = await submit(title);
        isBusy.current = false;
        if (reason) setFailure(reason);
        else close();
    }

    return (
        <View style={[styles.scrim, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            {/* A stray tap outside must not throw away a typed title. */}
            <Tappable
                aria-hidden
                tabIndex={-1}
                style={StyleSheet.absoluteFill}
                onPress={() => typed === firstTitle && close()}
            />
            <ScrollView
                role="dialog"
                aria-modal
                aria-label={heading}
                keyboardShouldPersistTaps="handled"
                style={styles.sheet}
                contentContainerStyle={[styles.content, { paddingBottom: GAP + bottom }]}
            >
                <AppText kind="title" role="heading" aria-level={1}>
                    {heading}
                </AppText>
                <TextField
                    ref={input}
                    autoFocus
                    selectTextOnFocus
                    label="Title"
                    keypad="title"
                    returnKeyType="done"
                    value={typed}
                    onChange={setTyped}
                    onSubmitEditing={confirm}
                    error={(wasTried || typed.trim() !== '') && error}
                />
                {failure && <Message text={failure} />}
                <Row>
                    <ActionButton label="Cancel" onPress={close} style={styles.button} />
                    <ActionButton kind="main" label={confirmLabel} onPress={confirm} style={styles.button} />
                </Row>
            </ScrollView>
        </View>
    );
}

/** Saves the message that it was opened for, whatever becomes of the draft under it. */
export function SaveSheet({ navigation }) {
    const [message] = useState(() => messageOf(useDraft.getState()));
    return (
        <TitleSheet
            heading="Save message"
            confirmLabel="Save"
            submit={(title) => saveMessage(title, message)}
            onClose={navigation.goBack}
        />
    );
}

export function RenameSheet({ navigation, route }) {
    const { id, title } = route.params;
    return (
        <TitleSheet
            heading="Rename message"
            confirmLabel="Rename"
            firstTitle={title}
            submit={(newTitle) => renameItem(id, newTitle)}
            onClose={navigation.goBack}
        />
    );
}

const useStyles = themedStyles((palette) => ({
    scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
    sheet: {
        ...COLUMN,
        flexGrow: 0,
        backgroundColor: palette.card,
        borderTopLeftRadius: CARD_RADIUS,
        borderTopRightRadius: CARD_RADIUS,
    },
    content: { padding: GAP, gap: GAP },
    button: { flexGrow: 1 },
}));
