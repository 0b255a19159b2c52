import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack say it. In a browser, `role="alert"` and `role="status"` do this. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces the message when it appears, and whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}

/** One spoken label from the pieces of text that a control shows. */
export function spoken(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
