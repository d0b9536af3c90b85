import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { formatDecimal } from '../../../components/format';
import { Message } from '../../../components/message';
import { CIPHERS } from '../../../core/ciphers';
import { foundNoCipher, takeCandidate } from '../../../state/solver_run';
import { Keys, Readings } from './candidates';
import { adviceOn, closeReadingsOf, describeFlaw, describeKeyOf, headlineOf } from './result_words';

const Fitness = ({ fitness }) => (
    <AppText kind="hint">
        {`Fitness ${formatDecimal(fitness.perQuadgram, 2)} per quadgram, ${formatDecimal(fitness.total, 1)} in all`}
    </AppText>
);

function KeyInUse({ candidate, doubts }) {
    const flaw = describeFlaw(candidate);
    return (
        <>
            <AppText
                kind="label"
                selectable
            >{`${CIPHERS[candidate.cipher].name} · ${describeKeyOf(candidate)}`}</AppText>
            <Fitness fitness={candidate.fitness} />
            {flaw && (
                <AppText kind="hint" tone={candidate.flaw ? 'caution' : 'muted'}>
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

function WayToKeys({ result }) {
    const [best, second] = result.candidates;
    if (!second)
        return (
            <ActionButton
                kind="quiet"
                label="Take the key found"
                onPress={() => takeCandidate(best)}
                style={styles.take}
            />
        );
    const words = foundNoCipher(result)
        ? 'Tap one of the best guesses to try it.'
        : 'Tap a key found to go back to it.';
    return <AppText kind="hint">{words}</AppText>;
}

function Findings({ result }) {
    const { candidates, inUse, doubts } = result;
    const [height, setHeight] = useState(0);
    const advice = adviceOn(result);
    const readings = closeReadingsOf(result);
    return (
        <Card>
            {/* It never shrinks, so that the controls below do not move under the finger that changes the key. */}
            <View
                style={[styles.words, { minHeight: height }]}
                onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            >
                <Message kind="heading" {...headlineOf(result)} />
                {inUse &&
                    (readings ? (
                        <Fitness fitness={inUse.fitness} />
                    ) : (
                        <KeyInUse candidate={inUse} doubts={doubts} />
                    ))}
                {advice !== '' && <AppText kind="hint">{advice}</AppText>}
                {!inUse && <WayToKeys result={result} />}
            </View>
            {readings ? (
                <Readings candidates={readings} inUse={inUse} />
            ) : (
                candidates.length > 1 && <Keys result={result} />
            )}
        </Card>
    );
}

/** The result of any solver: the verdict on the key in use, that key, and the others found. */
export function ResultCard({ result }) {
    if (!result.isAllClear) return <Findings result={result} />;
    return (
        <Card>
            <Message
                kind="heading"
                {...headlineOf(result)}
                detail="Nothing was changed. To encipher it, choose Encrypt."
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    words: { gap: 2 },
    // No higher than the two lines that it replaces.
    take: { alignSelf: 'flex-start', marginLeft: -12, marginBottom: -6 },
});
