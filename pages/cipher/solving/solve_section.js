import { useDeferredValue, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { ActionButton } from '../../../components/buttons';
import { Message } from '../../../components/message';
import { Row } from '../../../components/row';
import { useReveal } from '../../../components/scroll_page';
import { CIPHERS } from '../../../core/ciphers';
import { useDraft } from '../../../state/draft';
import { useSolveResult } from '../../../state/solve_result';
import { solveAnyway, solveUnknownCipher, solveWithoutKey, useSolverRun } from '../../../state/solver_run';
import { PAGE_GAP } from '../../../theme';
import { KnownWords } from './known_words';
import { Progress } from './progress';
import { ResultCard } from './result_card';
import { suggestsOtherCipher } from './result_words';
import { WaitingCard } from './waiting_card';

const ENDINGS = {
    cancelled: 'Cancelled. The key is unchanged.',
    stopped: 'Stopped before any key was found. The key is unchanged.',
};

/** The filled button is the next thing to do, so there is none once there is something to read. */
function Actions() {
    const result = useSolveResult();
    const isNextElsewhere = useSolverRun(({ failure, waiting }) => Boolean(failure?.canTryAnyway || waiting));
    const button = (solve, isNext) => ({
        kind: isNext && !isNextElsewhere ? 'main' : 'outlined',
        compact: true,
        style: styles.button,
        onPress() {
            Keyboard.dismiss();
            solve();
        },
    });
    return (
        <Row>
            <ActionButton label="Solve without key" {...button(solveWithoutKey, !result)} />
            <ActionButton
                label="Find the cipher"
                {...button(solveUnknownCipher, result && suggestsOtherCipher(result))}
            />
        </Row>
    );
}

function Outcome({ state }) {
    const failure = useSolverRun((run) => run.failure);
    const result = useSolveResult();
    const takesKnownParts = useDraft(({ cipher }) => 'readKnown' in CIPHERS[cipher]);
    if (result) return <ResultCard result={result} />;
    if (state in ENDINGS) return <Message tone="muted" text={ENDINGS[state]} />;
    if (!failure)
        return (
            takesKnownParts && <AppText kind="hint">First tick the parts of the key that you know.</AppText>
        );
    return (
        <Row>
            <View style={styles.failure}>
                <Message text={failure.error} detail={failure.detail} />
            </View>
            {failure.canTryAnyway && <ActionButton kind="main" label="Try anyway" onPress={solveAnyway} />}
        </Row>
    );
}

/** Solving without a key. It belongs to Decrypt, but a long run and its result stay in sight in either mode. */
export function SolveSection() {
    // Between frames, since a Swap has a whole new text to lay out first.
    const isDecrypting = useDeferredValue(useDraft(({ mode }) => mode === 'decrypt'));
    const state = useSolverRun((run) => run.state);
    const isRunning = state === 'running';
    // Likewise, since the key found redraws its panel and the output first.
    const hasOutcome = !useDeferredValue(isRunning) && !isRunning;
    const waiting = useSolverRun((run) => run.waiting);
    const [latest, reveal] = useReveal();
    // A frame later, when a phone too has laid the result out.
    useEffect(() => {
        if (state === 'idle') return;
        const frame = requestAnimationFrame(reveal);
        return () => cancelAnimationFrame(frame);
    }, [state, hasOutcome, reveal]);

    if (!isDecrypting && !isRunning && !waiting) return null;
    return (
        <View style={styles.section}>
            {waiting && !isRunning && <WaitingCard result={waiting} />}
            {isDecrypting && <KnownWords />}
            {(isRunning || isDecrypting) && (
                <View ref={latest} collapsable={false} style={styles.section}>
                    {isRunning ? <Progress /> : <Actions />}
                    {hasOutcome && <Outcome state={state} />}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: PAGE_GAP },
    button: { flexGrow: 1 },
    failure: { flex: 1 },
});
