import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak each new `message`. iOS has no live regions, and a native `Text` ignores `aria-live`. */
export function useAnnouncement(message: string | null) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
