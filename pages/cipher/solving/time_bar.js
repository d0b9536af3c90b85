import { View } from 'react-native';

import { useSolverRun } from '../../../state/solver_run';
import { themedStyles } from '../../../theme';

/** How much of its time the running solver has used. */
export function TimeBar() {
    const styles = useStyles();
    const percent = useSolverRun((run) => run.percent ?? 0);
    return (
        <View
            role="progressbar"
            aria-label="Time used"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.used, { width: `${percent}%` }]} />
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: palette.rule },
    used: { height: '100%', backgroundColor: palette.accent },
}));
