import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { ActionButton } from '../../../components/buttons';
import { Message } from '../../../components/message';
import { Row } from '../../../components/row';
import { useReveal } from '../../../components/scroll_page';
import { Spinner } from '../../../components/spinner';
import { CIPHERS } from '../../../core/ciphers';
import { canSolve } from '../../../core/solvers';
import {
    cancelSolving,
    solveUnknownCipher,
    solveWithoutKey,
    useSolveResult,
    useSolverRun,
} from '../../../state/solver_run';
import { PAGE_GAP, SMALL_GAP } from '../../../theme';
import { ResultCard } from './result_card';
import { TimeBar } from './time_bar';

function Progress() {
    const trying = useSolverRun((run) => run.trying);
    return (
        <Row style={styles.progress}>
            <Spinner label="Solving" />
            <View style={styles.status}>
                <AppText kind="label">{trying ? `Trying ${CIPHERS[trying].name}…` : 'Solving…'}</AppText>
                <TimeBar />
            </View>
            <ActionButton label="Cancel" onPress={cancelSolving} />
        </Row>
    );
}

/** Which button is the next thing to do: 'named', 'unknown', or neither once there is something to read. */
function mainAction(cipher, result) {
    if (!result) return canSolve(cipher) ? 'named' : 'unknown';
    const hasFailed = result.asked !== 'unknown' && result.candidates[0]?.verdict === 'notEnglish';
    return hasFailed && !result.title ? 'unknown' : null;
}

function Actions({ cipher, result }) {
    const button = (action) => ({
        kind: action === mainAction(cipher, result) ? 'main' : 'outlined',
        compact: true,
        style: styles.button,
    });
    return (
        <Row>
            {canSolve(cipher) && (
                <ActionButton label="Solve without key" onPress={solveWithoutKey} {...button('named')} />
            )}
            <ActionButton label="Find the cipher" onPress={solveUnknownCipher} {...button('unknown')} />
        </Row>
    );
}

/** Solving without a key: the two ways to start, the progress, and the result. */
export function SolveSection({ cipher }) {
    const state = useSolverRun((run) => run.state);
    const error = useSolverRun((run) => run.error);
    const result = useSolveResult();
    const [section, reveal] = useReveal();
    // A frame later, when a phone too has laid the result out.
    useEffect(() => {
        if (state === 'idle') return;
        const frame = requestAnimationFrame(reveal);
        return () => cancelAnimationFrame(frame);
    }, [state, reveal]);

    return (
        <View ref={section} collapsable={false} style={styles.section}>
            {state === 'running' ? <Progress /> : <Actions cipher={cipher} result={result} />}
            {state === 'failed' && <Message text={error} />}
            {state === 'cancelled' && <Message tone="muted" text="Cancelled. The key is unchanged." />}
            {result && <ResultCard result={result} />}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: PAGE_GAP },
    button: { flexGrow: 1 },
    progress: { gap: PAGE_GAP, paddingLeft: SMALL_GAP },
    status: { flex: 1, gap: 4 },
});
