import { useKeepAwake } from 'expo-keep-awake';
import isEqual from 'lodash/isEqual';
import { View } from 'react-native';

import { AppText } from '../../../components/app_text';
import { ActionButton } from '../../../components/buttons';
import { Card } from '../../../components/card';
import { Row } from '../../../components/row';
import { Spinner } from '../../../components/spinner';
import { CIPHERS } from '../../../core/ciphers';
import { useDraft } from '../../../state/draft';
import { cancelSolving, isLongRun, stopSolving, useSolverRun } from '../../../state/solver_run';
import { PAGE_GAP, SMALL_GAP, themedStyles } from '../../../theme';

// Each part picks out what it shows, already rounded, so that most slices redraw nothing.
const useProgress = (select) => useSolverRun(({ progress }) => progress && select(progress));

const usePercent = () => useProgress(({ share }) => Math.floor(100 * share)) ?? 0;

function describeTimeLeft(ms) {
    const seconds = Math.max(1, Math.ceil(ms / 1000));
    return seconds < 100 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;
}

function Bar() {
    const styles = useStyles();
    const percent = usePercent();
    return (
        <View
            role="progressbar"
            aria-label="Share of the search done"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            {/* Scaled, since each change of a width would lay the page out again. */}
            <View style={[styles.done, { transform: [{ scaleX: percent / 100 }] }]} />
        </View>
    );
}

function Status({ action, children }) {
    const styles = useStyles();
    const trying = useProgress(({ cipher }) => cipher);
    return (
        <Row style={styles.status}>
            <Spinner label="Solving" />
            <View style={styles.words}>
                <AppText kind="label">{trying ? `Trying ${CIPHERS[trying].name}…` : 'Solving…'}</AppText>
                <Bar />
                {children}
            </View>
            {action}
        </Row>
    );
}

function Figures() {
    const percent = usePercent();
    const timeLeft = useProgress(({ msLeft }) => describeTimeLeft(msLeft));
    return <AppText kind="hint">{`${percent}%${timeLeft ? `, up to ${timeLeft} left` : ''}`}</AppText>;
}

function BestSoFar() {
    const styles = useStyles();
    const opening = useProgress((progress) => progress.opening);
    return (
        <View style={styles.best}>
            <AppText kind="caption" tone="muted">
                Best so far
            </AppText>
            <AppText kind="data" numberOfLines={1} tone={opening ? 'text' : 'muted'}>
                {opening || 'Nothing yet'}
            </AppText>
        </View>
    );
}

function LongProgress() {
    // A browser may refuse to stay awake, and then has nothing to give back.
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const isStopping = useSolverRun((run) => run.isStopping);
    const job = useSolverRun((run) => run.job);
    const hasMovedOn = useDraft((draft) => !isEqual(draft, job?.draft));
    return (
        <Card>
            <Status action={<ActionButton label="Stop" disabled={isStopping} onPress={stopSolving} />}>
                <Figures />
            </Status>
            <BestSoFar />
            {hasMovedOn && (
                <AppText kind="hint">It goes on with the text and key that it began with.</AppText>
            )}
        </Card>
    );
}

/** A run in progress. A short one can be cancelled. A long one says more, and keeps its best key when stopped. */
export function Progress() {
    if (useSolverRun(isLongRun)) return <LongProgress />;
    return <Status action={<ActionButton label="Cancel" onPress={cancelSolving} />} />;
}

const useStyles = themedStyles((palette) => ({
    status: { gap: PAGE_GAP, paddingLeft: SMALL_GAP },
    words: { flex: 1, gap: 4 },
    track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: palette.rule },
    done: { height: '100%', transformOrigin: 'left', backgroundColor: palette.accent },
    best: { gap: 2 },
}));
