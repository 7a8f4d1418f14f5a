import { useEffect, useState } from 'react';

import { useServices } from '../context/services';

/** Whether a condition has held for this long without a break. */
export function useHasLasted(condition: boolean, ms: number): boolean {
  const { clock } = useServices();
  const [hasLasted, setHasLasted] = useState(false);
  if (hasLasted && !condition) setHasLasted(false);
  const isWaiting = condition && !hasLasted;
  useEffect(() => (isWaiting ? clock.after(ms, () => setHasLasted(true)) : undefined), [clock, isWaiting, ms]);
  return hasLasted;
}
