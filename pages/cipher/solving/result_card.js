import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { formatDecimal } from '../../../components/format';
import { Message } from '../../../components/message';
import { CIPHERS } from '../../../core/ciphers';
import { dropTitleLine } from '../../../state/solver_run';
import { Candidates } from './candidates';
import { adviceOn, headlineOf } from './result_words';

function KeyFound({ candidate: { cipher, key, fitness, verdict, doubtfulLetters } }) {
    const { name, describeKey } = CIPHERS[cipher];
    return (
        <>
            <AppText kind="label" selectable>{`${name} · ${describeKey(key)}`}</AppText>
            <AppText kind="hint">
                {`Fitness ${formatDecimal(fitness.perQuadgram, 2)} per quadgram, ${formatDecimal(fitness.total, 1)} in all`}
            </AppText>
            {doubtfulLetters && verdict !== 'notEnglish' ? (
                <AppText kind="hint" tone="caution">
                    {`Doubtful cipher letters, marked below: ${[...doubtfulLetters].join(' ')}`}
                </AppText>
            ) : null}
        </>
    );
}

const NotJudged = () => (
    <>
        <AppText kind="label">The key in use was not judged</AppText>
        <AppText kind="hint">Tap a key found to go back to it.</AppText>
    </>
);

/** The result of any solver: the verdict on the key in use, that key, and the others found. */
export function ResultCard({ result }) {
    const { candidates, inUse, title, isAlreadyEnglish } = result;
    const [height, setHeight] = useState(0);
    const advice = adviceOn(result);
    const showsKeys = candidates.length > 0 && !isAlreadyEnglish;
    return (
        <Card>
            {/* It keeps its height, so that the controls below do not move under the finger that changes the key. */}
            <View
                style={[styles.words, !inUse && { minHeight: height }]}
                onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            >
                <Message kind="heading" {...headlineOf(result)} />
                {showsKeys && (inUse ? <KeyFound candidate={inUse} /> : <NotJudged />)}
                {advice !== '' && <AppText kind="hint">{advice.trim()}</AppText>}
            </View>
            {title && <ActionButton kind="main" label="Drop the title line" onPress={dropTitleLine} />}
            {showsKeys && !title && <Candidates candidates={candidates} inUse={inUse} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    words: { gap: 2 },
});
