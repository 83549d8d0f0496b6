import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` when it appears. A phone's screen reader does not do so for `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
