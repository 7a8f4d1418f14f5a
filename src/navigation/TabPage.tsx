import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { createStore } from 'zustand';

import { page } from '../components/common/page';
import { TabShownContext } from '../context/tabShown';
import { useLive } from '../hooks/useLive';
import { useMountSteps } from '../hooks/useMountSteps';

/** A phone takes a hidden tab off the screen. A browser would go on painting it, and tab to its buttons. */
const HIDDEN = Platform.select<object>({ web: { visibility: 'hidden' } });

/** Builds a tab ahead of its first visit, once the motor has been reached and the tab on screen is whole. */
function BuiltAhead({ isFocused, children }: { isFocused: boolean; children: ReactNode }) {
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  const hadLink = useLive((state) => state.hadLink);
  const isBuilt = useMountSteps(hadLink && !wasFocused ? 1 : 0) > 0;
  return wasFocused || isBuilt ? children : null;
}

/** Wraps each tab's screen, and tells its parts whether they are on screen. */
export function TabPage({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [tabShown] = useState(() => createStore(() => isFocused));
  // A layout effect, so that the tab's readings have caught up before it is painted.
  useLayoutEffect(() => tabShown.setState(isFocused), [isFocused, tabShown]);
  return (
    <TabShownContext value={tabShown}>
      <View style={[page.fill, !isFocused && HIDDEN]}>
        <BuiltAhead isFocused={isFocused}>{children}</BuiltAhead>
      </View>
    </TabShownContext>
  );
}
