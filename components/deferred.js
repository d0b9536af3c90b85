import { useDeferredValue } from 'react';

/** Builds its children in slices between frames, and shows the earlier ones until they are ready. */
export function Deferred({ children }) {
    return useDeferredValue(children, null);
}
