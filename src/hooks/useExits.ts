import { use, useCallback, useEffect, useEffectEvent } from 'react';

import type { TabName } from '../constants/routes';
import { ExitsContext } from '../context/exits';

/** Makes every way out of the tab ask first, for as long as there is something to lose. */
export function useUnsavedEdit(tab: TabName, subject: string, isUnsaved: boolean, discard: () => void): void {
  const exits = use(ExitsContext);
  const discardNow = useEffectEvent(discard);
  useEffect(() => {
    if (!isUnsaved) return;
    const edit = { tab, subject, discard: () => discardNow() };
    exits.setState(({ unsaved }) => ({ unsaved: [...unsaved, edit] }));
    return () => exits.setState(({ unsaved }) => ({ unsaved: unsaved.filter((each) => each !== edit) }));
  }, [exits, tab, subject, isUnsaved]);
}

/** Gives a function that leaves a tab, after a question if the tab has unsaved edits. */
export function useLeaveTab() {
  const exits = use(ExitsContext);
  return useCallback(
    (from: TabName, proceed: () => void) => {
      if (exits.getState().unsaved.some(({ tab }) => tab === from)) exits.setState({ leaving: { from, proceed } });
      else proceed();
    },
    [exits],
  );
}
