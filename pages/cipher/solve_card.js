import { StyleSheet } from 'react-native';

import { AppText } from '../../components/app_text';
import { ActionButton } from '../../components/buttons';
import { Card } from '../../components/card';
import { FitnessFigures } from '../../components/fitness_figures';
import { Message } from '../../components/message';
import { Row } from '../../components/row';
import { Spinner } from '../../components/spinner';
import { cancelSolving, solveWithoutKey, useSolverRun } from '../../state/solver_run';
import { ShiftCandidates } from './shift_candidates';

const VERDICTS = {
    english: { tone: 'accent', text: 'Key found. The output reads as English.' },
    doubtful: {
        tone: 'caution',
        text: 'This may be only partly right.',
        detail: 'Some words are not common English. Solving again may do better.',
    },
    notEnglish: {
        tone: 'caution',
        text: 'The result does not read as English.',
        detail: 'The text may be too short, in another language, or in another cipher.',
    },
};

function Progress({ restarts, mostRestarts }) {
    return (
        <Row>
            <Spinner label="Solving" />
            <AppText style={styles.status}>
                {mostRestarts
                    ? `Restart ${Math.min(restarts + 1, mostRestarts)} of ${mostRestarts}`
                    : 'Solving…'}
            </AppText>
            <ActionButton label="Cancel" onPress={cancelSolving} />
        </Row>
    );
}

function Result({ run }) {
    const { verdict, fitness, guessedLetters, alternates } = run;
    return (
        <>
            <Message {...VERDICTS[verdict]} />
            {alternates ? (
                <ShiftCandidates candidates={[{ key: run.bestKey, fitness }, ...alternates]} />
            ) : (
                <FitnessFigures {...fitness} />
            )}
            {guessedLetters ? (
                <AppText kind="hint">
                    The text gives no evidence for plain {[...guessedLetters].join(' ')}, so that part of the
                    key is a guess.
                </AppText>
            ) : null}
        </>
    );
}

export function SolveCard() {
    const run = useSolverRun();
    return (
        <Card>
            {run.state === 'running' ? (
                <Progress {...run} />
            ) : (
                <ActionButton kind="main" label="Solve without key" onPress={solveWithoutKey} />
            )}
            {run.state === 'failed' && <Message text={run.error} />}
            {run.state === 'cancelled' && <Message tone="muted" text="Cancelled. The key is unchanged." />}
            {run.state === 'done' && <Result run={run} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    status: { flexGrow: 1 },
});
