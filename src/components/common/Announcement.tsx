import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { TabShownContext } from '../../context/tabShown';

/** Speaks the text each time it changes. */
export function Announcement({ text }: { text: string }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
  return null;
}

/** Goes with a view whose role is "alert": a browser speaks such a view by itself, and a phone does not. A hidden tab is silent. */
export function AlertSpeech({ text }: { text: string }) {
  return useStore(use(TabShownContext)) ? <Announcement text={text} /> : null;
}
