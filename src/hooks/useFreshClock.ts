import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useServices } from '../context/services';
import { Alarm } from '../services/clock';
import { isReady, mayBeMoving } from '../services/live/state';
import { TIME_LIMITS } from '../services/timeLimits';
import { useLive } from './useLive';
import { useMotorActions } from './useMotorActions';

/** Reads the motor's clock at a steady pace while the screen is shown. A motor never reports it unasked. */
export function useFreshClock(): void {
  const { clock } = useServices();
  const actions = useMotorActions();
  // A long read would make a Stop wait, so none starts while the motor may be moving.
  const canRead = useLive((state) => isReady(state) && !mayBeMoving(state));
  const dueAtMs = useRef(0);

  useFocusEffect(
    useCallback(() => {
      if (!canRead) return;
      let ended = false;
      const alarm = new Alarm(clock, async () => {
        await actions.readClock();
        dueAtMs.current = clock.now() + TIME_LIMITS.betweenClockReads;
        if (!ended) alarm.set(TIME_LIMITS.betweenClockReads);
      });
      alarm.set(Math.max(0, dueAtMs.current - clock.now()));
      return () => {
        ended = true;
        alarm.clear();
      };
    }, [actions, canRead, clock]),
  );
}
