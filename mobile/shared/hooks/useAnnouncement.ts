import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces a non-empty `text` to screen readers on mount and each time it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
