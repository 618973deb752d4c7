import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Typing or dragging changes a message faster than it can be spoken. */
const DEBOUNCE_DELAY_MS = 600;

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` to screen readers once it has stopped changing. Null announces nothing. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) {
      return;
    }
    const timer = setTimeout(() => announceMessage(message), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
