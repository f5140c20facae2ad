import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to the screen reader on mount and whenever it changes. */
export function useScreenReaderAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
