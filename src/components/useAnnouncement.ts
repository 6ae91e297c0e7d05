import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read each new `message`. Only Android implements `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
