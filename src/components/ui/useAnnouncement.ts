import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Screen readers on a phone don't read out an alert just because it has appeared. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
