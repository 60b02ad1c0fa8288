import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `words` when they appear or change. */
export function useAnnouncement(words) {
    useEffect(() => {
        if (words) AccessibilityInfo.announceForAccessibility(words);
    }, [words]);
}
