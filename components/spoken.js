import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

// A browser has no call that speaks. iOS has no live regions, and Android none on a Text.
const LIVE_REGION = Platform.select({ web: { 'aria-live': 'polite' } });

/** Has a screen reader say `text` whenever `cause` changes. Gives the props for the view that shows the text. */
export function useSpoken(text, cause = text) {
    const lastCause = useRef(cause);
    useEffect(() => {
        if (cause !== lastCause.current && text) AccessibilityInfo.announceForAccessibility(text);
        lastCause.current = cause;
    }, [text, cause]);
    return LIVE_REGION;
}
