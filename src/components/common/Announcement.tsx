import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useWhileShown } from '../../hooks/useWhileShown';

/** Speaks the text each time it changes. On a hidden screen it waits until that is shown. */
export function Announcement({ text }: { text: string }) {
  const whileShown = useWhileShown();
  useEffect(() => {
    if (!text) return;
    return whileShown(() => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }));
  }, [text, whileShown]);
  return null;
}

/** Goes with a view whose role is "alert": a browser speaks such a view by itself, and a phone does not. */
export const AlertSpeech = Announcement;
