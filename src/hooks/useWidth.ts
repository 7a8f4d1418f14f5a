import { startTransition, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { sizes } from '../constants/theme';

/** An upright phone, a phone on its side, and a tablet. */
export type Layout = 'bottomTabs' | 'sideTabs' | 'twoPanes';

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  if (height < sizes.short) return width > height ? 'sideTabs' : 'bottomTabs';
  return width >= sizes.wide ? 'twoPanes' : 'bottomTabs';
}

/** Whether the window is narrow for the system's text size, so that icons and the like must make way for words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.cramped;
}

/** The width of the view that gets the handler. It keeps its last width while hidden. What it sizes is drawn at low priority. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) startTransition(() => setWidth(layout.width));
  };
  return [width, onLayout] as const;
}
