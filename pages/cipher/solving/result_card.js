import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { formatDecimal } from '../../../components/format';
import { Message } from '../../../components/message';
import { CIPHERS } from '../../../core/ciphers';
import { takeCandidate } from '../../../state/solver_run';
import { Candidates } from './candidates';
import { adviceOn, describeFlaw, describeKeyOf, headlineOf } from './result_words';

function KeyInUse({ candidate, doubts }) {
    const { cipher, fitness } = candidate;
    const flaw = describeFlaw(candidate);
    return (
        <>
            <AppText
                kind="label"
                selectable
            >{`${CIPHERS[cipher].name} · ${describeKeyOf(candidate)}`}</AppText>
            <AppText kind="hint">
                {`Fitness ${formatDecimal(fitness.perQuadgram, 2)} per quadgram, ${formatDecimal(fitness.total, 1)} in all`}
            </AppText>
            {flaw && (
                <AppText kind="hint" tone="caution">
                    {flaw}
                </AppText>
            )}
            {doubts !== '' && (
                <AppText kind="hint" tone="caution">
                    {`Doubtful cipher letters, marked below: ${[...doubts].join(' ')}`}
                </AppText>
            )}
        </>
    );
}

function NoKeyInUse({ candidates }) {
    if (candidates.length > 1) return <AppText kind="hint">Tap one of the keys below to take it.</AppText>;
    return (
        <ActionButton
            kind="quiet"
            label="Take the key found"
            onPress={() => takeCandidate(candidates[0])}
            style={styles.take}
        />
    );
}

/** The result of any solver: the verdict on the key in use, that key, and the others found. */
export function ResultCard({ result }) {
    const { candidates, inUse, doubts, isAllClear } = result;
    const [height, setHeight] = useState(0);
    const advice = adviceOn(result);
    return (
        <Card>
            {/* It never shrinks, so that the controls below do not move under the finger that changes the key. */}
            <View
                style={[styles.words, { minHeight: height }]}
                onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            >
                <Message kind="heading" {...headlineOf(result)} />
                {!isAllClear &&
                    (inUse ? (
                        <KeyInUse candidate={inUse} doubts={doubts} />
                    ) : (
                        <NoKeyInUse candidates={candidates} />
                    ))}
                {advice !== '' && <AppText kind="hint">{advice}</AppText>}
            </View>
            {!isAllClear && candidates.length > 1 && <Candidates result={result} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    words: { gap: 2 },
    // No higher than the two lines that it replaces.
    take: { alignSelf: 'flex-start', marginLeft: -12, marginBottom: -6 },
});
