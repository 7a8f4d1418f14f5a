import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { page } from '../components/common/page';
import { useHasLasted } from '../hooks/useHasLasted';

const HIDDEN: object = { visibility: 'hidden' };

/** A phone takes a hidden tab off the screen. A browser would go on painting it, and tab to its buttons. */
function BrowserTab({ children }: { children: ReactNode }) {
  return <View style={[page.fill, !useIsFocused() && HIDDEN]}>{children}</View>;
}

/** Navigating and building the page are two tasks, so that a tap on Stop waits for only one of them. */
function PhoneTab({ children }: { children: ReactNode }) {
  return useHasLasted(true, 0) ? children : <View style={page.grey} />;
}

const Tab = Platform.OS === 'web' ? BrowserTab : PhoneTab;

export const tabLayout = ({ children }: { children: ReactNode }) => <Tab>{children}</Tab>;
