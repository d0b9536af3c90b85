import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { Message } from '../../../components/message';
import { Row } from '../../../components/row';
import { CIPHERS } from '../../../core/ciphers';
import { dismissWaiting, showWaiting } from '../../../state/solver_run';
import { headlineOf } from './result_words';

/** A long run that ended after the draft had moved on. It replaces nothing until it is asked for. */
export function WaitingCard({ result }) {
    const [best] = result.candidates;
    const { tone, text } = headlineOf({ ...result, inUse: best });
    return (
        <Card>
            <View style={styles.words}>
                <Message
                    kind="heading"
                    tone={tone}
                    text={`The ${CIPHERS[result.asked].name} search has ended`}
                />
                <AppText kind="label">{text}</AppText>
                <AppText kind="data" numberOfLines={1}>
                    {best.opening}
                </AppText>
            </View>
            <Row>
                <ActionButton kind="main" label="Show its text and key" onPress={showWaiting} />
                <ActionButton kind="quiet" label="Discard" onPress={dismissWaiting} />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    words: { gap: 2 },
});
