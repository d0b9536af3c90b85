import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton, IconButton } from '../../../components/buttons';
import { TextField } from '../../../components/text_field';
import { changeDraft, typeCrib, useDraft } from '../../../state/draft';

/** Folded away until wanted, but never while it holds words, since they steer every search. */
export function KnownWords() {
    const crib = useDraft((draft) => draft.crib);
    const [opening, setOpening] = useState(null);
    if (opening === null && crib !== '') setOpening('byItself');

    function close() {
        changeDraft({ crib: '' });
        setOpening(null);
    }

    if (opening === null) {
        return (
            <ActionButton
                kind="quiet"
                icon="plus"
                label="Known words"
                spoken="Add known words"
                onPress={() => setOpening('byTap')}
                style={styles.unfold}
            />
        );
    }
    return (
        <TextField
            label="Known words"
            kind="longKey"
            placeholder="Any part of the answer"
            autoFocus={opening === 'byTap'}
            value={crib}
            onChange={typeCrib}
            after={<IconButton icon="close" label="Remove known words" onPress={close} />}
        />
    );
}

const styles = StyleSheet.create({
    // Its touch area fills the gaps above and below.
    unfold: { alignSelf: 'flex-start', marginVertical: -10 },
});
