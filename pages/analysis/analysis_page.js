import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/buttons';
import { Card } from '../../components/card';
import { Choice } from '../../components/choice';
import { Deferred } from '../../components/deferred';
import { EmptyState } from '../../components/empty_state';
import { Figure } from '../../components/figure';
import { NO_VALUE } from '../../components/format';
import { HistoryButtons } from '../../components/history_buttons';
import { Message } from '../../components/message';
import { MessageBox } from '../../components/message_box';
import { Row } from '../../components/row';
import { ScrollPage } from '../../components/scroll_page';
import { hasOtherScript } from '../../core/text/fold';
import { capitalsOf } from '../../core/text/message';
import {
    analyseCipherInput,
    analyseCipherOutput,
    analysisHistory,
    clearAnalysisText,
    typeAnalysisText,
    useAnalysedText,
    useAnalysisText,
} from '../../state/analysis_text';
import { solveInCipher } from '../../state/solver_run';
import { CoincidenceSection } from './coincidence_section';
import { FitnessSection } from './fitness_section';
import { NgramsSection, WordsSection } from './frequency_sections';
import { LettersSection } from './letters_section';
import { RepeatsSection } from './repeats_section';

const SECTIONS = [
    { label: 'Letters', title: 'Letter frequency', Section: LettersSection },
    { label: 'N-grams', title: 'N-gram frequency', Section: NgramsSection },
    { label: 'Words', title: 'Word frequency', Section: WordsSection },
    { label: 'Repeats', title: 'Repeated sequences', Section: RepeatsSection },
    { label: 'Coincidence', title: 'Index of coincidence', Section: CoincidenceSection },
    { label: 'Fitness', title: 'Quadgram fitness', Section: FitnessSection },
];
const SECTION_OPTIONS = SECTIONS.map(({ label }, value) => ({ value, label }));

const FEWEST_LETTERS = 2;

const CipherButtons = memo(function CipherButtons({ hasText }) {
    return (
        <Row>
            <ActionButton
                compact
                label="Use cipher input"
                onPress={analyseCipherInput}
                style={styles.button}
            />
            <ActionButton
                compact
                label="Use cipher output"
                onPress={analyseCipherOutput}
                style={styles.button}
            />
            {hasText && (
                <ActionButton
                    compact
                    label="Find the cipher and solve"
                    onPress={() => solveInCipher(useAnalysisText.getState().text)}
                    style={styles.button}
                />
            )}
        </Row>
    );
});

const TextHistory = () => <HistoryButtons history={analysisHistory} />;

function TextCard() {
    const text = useAnalysisText((state) => state.text);
    return (
        <MessageBox
            title="Text"
            label="Text to analyse"
            placeholder="Type or paste a text"
            value={text}
            onChange={typeAnalysisText}
            onClear={clearAnalysisText}
            Tools={TextHistory}
        >
            <CipherButtons hasText={text !== ''} />
        </MessageBox>
    );
}

function Findings({ section: { title, Section } }) {
    const text = useAnalysedText();
    const hasEnoughLetters = useMemo(() => capitalsOf(text).length >= FEWEST_LETTERS, [text]);
    if (text.trim() === '') {
        return (
            <EmptyState
                icon="text-search"
                title="Enter text to analyse"
                hint="Type it above, or bring it over from Cipher."
            />
        );
    }
    return (
        <Deferred>
            <Card title={title}>
                {hasOtherScript(text) && (
                    <Message
                        tone="caution"
                        text="Only A–Z is counted. Letters of other scripts are left out."
                    />
                )}
                {hasEnoughLetters ? (
                    <Section text={text} />
                ) : (
                    <Figure label={`Needs at least ${FEWEST_LETTERS} letters`} value={NO_VALUE} />
                )}
            </Card>
        </Deferred>
    );
}

export function AnalysisPage() {
    const [shown, setShown] = useState(0);
    return (
        <ScrollPage>
            <TextCard />
            <Choice
                onPage
                label="Section"
                options={SECTION_OPTIONS}
                perRow={3}
                value={shown}
                onChange={setShown}
            />
            <Findings section={SECTIONS[shown]} />
        </ScrollPage>
    );
}

const styles = StyleSheet.create({
    // Two to a row where their labels fit.
    button: { flexGrow: 1, minWidth: '48.5%' },
});
