import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { page } from '../components/common/page';

const HIDDEN: object = { visibility: 'hidden' };

function BrowserTab({ children }: { children: ReactNode }) {
  return <View style={[page.fill, !useIsFocused() && HIDDEN]}>{children}</View>;
}

/** A phone takes a hidden tab off the screen. A browser would go on painting it, and tab to its buttons. */
export const tabLayout = Platform.select({
  web: ({ children }: { children: ReactNode }) => <BrowserTab>{children}</BrowserTab>,
});
