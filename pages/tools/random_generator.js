import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../components/app_text';
import { ActionButton } from '../../components/buttons';
import { Card } from '../../components/card';
import { Choice, optionsFrom } from '../../components/choice';
import { Row } from '../../components/row';
import { useReveal } from '../../components/scroll_page';
import { generate, GENERATOR_FIELDS, GENERATOR_TYPES, readRequest } from '../../core/generator';
import { copyText } from '../../state/clipboard';
import { sendKeyToCipher } from '../../state/draft';
import { secureRandom } from '../../state/secure_random';
import { CONTROL_RADIUS, NOTICE_ROOM, SMALL_GAP, themedStyles } from '../../theme';
import { FieldRow } from './field_row';

const TYPE_OPTIONS = optionsFrom({
    letters: 'Letters',
    permutation: 'Alphabet permutation',
    number: 'Number range',
    enigma: 'Enigma settings',
});

function Result({ text, uses }) {
    const styles = useStyles();
    return (
        <View style={styles.result}>
            <AppText kind="data" selectable testID="generated" style={styles.value}>
                {text}
            </AppText>
            <Row style={styles.actions}>
                <ActionButton
                    compact
                    kind="quiet"
                    label="Copy"
                    spoken={`Copy ${text}`}
                    onPress={() => copyText(text)}
                />
                {uses.map((use) => (
                    <ActionButton
                        key={use.cipher}
                        compact
                        kind="quiet"
                        label={`Use as ${use.part}`}
                        spoken={`Use as ${use.part}: ${text}`}
                        onPress={() => sendKeyToCipher(use)}
                    />
                ))}
            </Row>
        </View>
    );
}

function Results({ results }) {
    const styles = useStyles();
    // So that “Copied” hides no value.
    const [list, reveal] = useReveal({ roomBelow: NOTICE_ROOM + SMALL_GAP });
    useEffect(reveal, [reveal, results]);
    return (
        <View ref={list} collapsable={false} style={styles.results}>
            {results.map((result, place) => (
                <Result key={place} {...result} />
            ))}
        </View>
    );
}

export function RandomGenerator() {
    const [request, setRequest] = useState({ type: 'letters', length: '8', min: '1', max: '25', count: '3' });
    const [results, setResults] = useState(null);
    const { errors } = readRequest(request);
    const change = (name) => (value) => setRequest((before) => ({ ...before, [name]: value }));
    const fields = GENERATOR_TYPES[request.type].fields.map((name) => ({
        label: GENERATOR_FIELDS[name].name,
        keypad: GENERATOR_FIELDS[name].min < 0 ? 'signed' : 'digits',
        value: request[name],
        onChange: change(name),
        error: errors[name],
    }));

    function chooseType(type) {
        if (type !== request.type) setResults(null);
        change('type')(type);
    }

    function draw() {
        Keyboard.dismiss();
        setResults(generate(request, secureRandom));
    }

    return (
        <Card title="Random Generator">
            <Choice
                label="Type"
                options={TYPE_OPTIONS}
                perRow={2}
                value={request.type}
                onChange={chooseType}
            />
            <FieldRow fields={fields} />
            <ActionButton
                kind="main"
                icon="dice-5-outline"
                label="Generate"
                disabled={Object.keys(errors).length > 0}
                onPress={draw}
            />
            {results && <Results results={results} />}
        </Card>
    );
}

const useStyles = themedStyles((palette) => ({
    results: { gap: SMALL_GAP },
    result: { backgroundColor: palette.page, borderRadius: CONTROL_RADIUS },
    value: { paddingHorizontal: 12, paddingTop: 12 },
    actions: { gap: 0, paddingHorizontal: 4 },
}));
