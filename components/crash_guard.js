import { ErrorBoundary } from 'react-error-boundary';

import { showTab } from '../state/tabs';
import { EmptyState } from './empty_state';

function WayBack({ resetErrorBoundary }) {
    return (
        <EmptyState
            role="alert"
            icon="alert-circle-outline"
            title="This screen could not be drawn"
            hint="Your text and saved messages are safe."
            action={{ label: 'Back to Cipher', onPress: resetErrorBoundary }}
        />
    );
}

/** Turns a drawing error into a way back. The stores live outside it, so nothing typed is lost. */
export function CrashGuard({ children }) {
    return (
        <ErrorBoundary FallbackComponent={WayBack} onReset={() => showTab('cipher')}>
            {children}
        </ErrorBoundary>
    );
}
