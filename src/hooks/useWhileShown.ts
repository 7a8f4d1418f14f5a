import { NavigationContext } from '@react-navigation/native';
import { use, useCallback } from 'react';

import type { Cancel } from '../services/clock';

/**
 * Gives a function that starts some work whenever the screen around it comes into view, and cancels it when the screen
 * is hidden. Unlike useFocusEffect, it can serve a subscription, and outside the screens it simply starts the work.
 */
export function useWhileShown(): (start: () => Cancel | void) => Cancel {
  const navigation = use(NavigationContext);
  return useCallback(
    (start) => {
      let work: { cancel: Cancel | void } | null = null;
      const resume = () => {
        // A screen that has just been built is focused already when it is told so.
        if (!work) work = { cancel: start() };
      };
      const pause = () => {
        work?.cancel?.();
        work = null;
      };
      if (!navigation || navigation.isFocused()) resume();
      const cancels = [navigation?.addListener('focus', resume), navigation?.addListener('blur', pause), pause];
      return () => cancels.forEach((cancel) => cancel?.());
    },
    [navigation],
  );
}
