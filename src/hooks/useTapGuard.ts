import { use, useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { TapGuardContext } from '../context/TapGuard';
import type { Point, TapTarget } from '../services/TapGuard';

/** A key press or a screen reader's tap has no coordinates, or zeros. */
function pointOf(event?: GestureResponderEvent): Point | null {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  return pageX || pageY ? { x: pageX, y: pageY } : null;
}

/** Gives a function that says whether a control should act on a tap. `meaning` is what a tap on it would do now. */
export function useTapGuard(meaning: string, isStop = false) {
  const guard = use(TapGuardContext);
  const target = useRef<TapTarget>(null);
  useLayoutEffect(() => {
    target.current = guard.newTarget(isStop);
  }, [guard, meaning, isStop]);

  return (event?: GestureResponderEvent) => target.current !== null && guard.accept(target.current, pointOf(event));
}

/** For a dialog or screen, whose going uncovers other controls. */
export function useCoversControls(): void {
  const guard = use(TapGuardContext);
  useLayoutEffect(() => () => guard.coverRemoved(), [guard]);
}
