import { useCallback, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { CoverScreensContext } from '../../context/dialogs';
import { page } from './page';

/** A browser would still tab to what is merely hidden from screen readers. */
const UNFOCUSABLE = Platform.select<object>({ web: { inert: true } });

/** Keeps screen readers off the screens while a dialog covers them. TalkBack knows nothing of modal views. */
export function BehindDialogs({ children }: { children: ReactNode }) {
  const [openDialogs, setOpenDialogs] = useState(0);
  const coverScreens = useCallback(() => {
    setOpenDialogs((count) => count + 1);
    return () => setOpenDialogs((count) => count - 1);
  }, []);

  const isCovered = openDialogs > 0;
  return (
    <View collapsable={false} aria-hidden={isCovered} {...(isCovered && UNFOCUSABLE)} style={page.fill}>
      <CoverScreensContext value={coverScreens}>{children}</CoverScreensContext>
    </View>
  );
}
