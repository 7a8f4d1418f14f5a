import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../context/services';
import { Alarm } from '../services/clock';
import { isReady, mayBeMoving } from '../services/live/state';
import { TIME_LIMITS } from '../services/timeLimits';
import { useLive } from './useLive';
import { useMotorActions } from './useMotorActions';

/** Reads the motor's clock when the screen is shown, and again while it stays shown. A motor never reports it unasked. */
export function useFreshClock(): void {
  const { clock } = useServices();
  const actions = useMotorActions();
  // A long read would make a Stop wait, so none starts while the motor may be moving.
  const canRead = useLive((state) => isReady(state) && !mayBeMoving(state));

  useFocusEffect(
    useCallback(() => {
      if (!canRead) return;
      let ended = false;
      const alarm = new Alarm(clock, async () => {
        await actions.readClock();
        if (!ended) alarm.set(TIME_LIMITS.betweenClockReads);
      });
      alarm.set(0);
      return () => {
        ended = true;
        alarm.clear();
      };
    }, [actions, canRead, clock]),
  );
}
