import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { page } from '../components/common/page';

/** A phone takes a hidden tab off the screen. A browser would go on painting it, and tab to its buttons. */
const HIDDEN = Platform.select<object>({ web: { visibility: 'hidden' } });

export function TabPage({ children }: { children: ReactNode }) {
  return <View style={[page.fill, !useIsFocused() && HIDDEN]}>{children}</View>;
}
