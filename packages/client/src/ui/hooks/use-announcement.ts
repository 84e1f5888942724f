import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on a phone's screen reader, where `role="alert"` alone announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
