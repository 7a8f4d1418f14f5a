import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/services';
import { Lifetime } from '../services/Lifetime';
import type { Notice } from '../services/notices';
import { TIME_LIMITS } from '../services/timeLimits';

export interface Shown extends Notice {
  key: number;
}

const isAboutStop = ({ command }: Notice) => command === 'stop';

/** The notices on show: the latest about a Stop, which stays longer and gives way to no other, and the latest of the rest. */
export function useShownNotices() {
  const { notices, motor, clock } = useServices();
  const [shown, setShown] = useState<readonly Shown[]>([]);
  const dismiss = useCallback((ended: Shown) => setShown((before) => before.filter((each) => each !== ended)), []);

  useEffect(() => {
    const life = new Lifetime(clock);
    let count = 0;
    const show = (notice: Notice) => {
      const deviceId = notice.deviceId ?? motor.store.getState().deviceId ?? undefined;
      const latest = { ...notice, deviceId, key: count++ };
      setShown((before) => [latest, ...before.filter((each) => isAboutStop(each) !== isAboutStop(latest))]);
      life.after(isAboutStop(latest) ? TIME_LIMITS.stopToast : TIME_LIMITS.toast, () => dismiss(latest));
    };
    life.own(notices.on(show));
    return () => life.end();
  }, [notices, motor, clock, dismiss]);

  return { shown, dismiss };
}
