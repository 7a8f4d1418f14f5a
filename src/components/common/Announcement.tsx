import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks the text each time it changes. */
export function Announcement({ text }: { text: string }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
  return null;
}

/** Goes with a view whose role is "alert": a browser speaks such a view by itself, and a phone does not. */
export const AlertSpeech = Announcement;
