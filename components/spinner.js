import { ActivityIndicator } from 'react-native';

import { usePalette } from '../theme';

/** The platform's own spinner. Paper's is drawn by JavaScript in a browser, and takes the solver's time. */
export function Spinner({ label, ...props }) {
    return <ActivityIndicator aria-label={label} color={usePalette().accent} {...props} />;
}
