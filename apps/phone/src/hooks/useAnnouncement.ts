import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader say these words whenever they change. `aria-live` serves only the
 * browser: iOS has no live regions, and on Android `Text` drops it and a plain view is flattened.
 */
export function useAnnouncement(words: string | undefined) {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
