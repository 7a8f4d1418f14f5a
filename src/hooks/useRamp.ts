import { useEffect, useState } from 'react';

/**
 * A count that grows by one each frame up to `total`. Mounting a screen by it keeps every task
 * short, so that a tap on Stop is never stuck behind one. A low-priority render cannot do this job, because each
 * live reading would start it over.
 */
export function useRamp(total: number, start = 1): number {
  const [count, setCount] = useState(start);
  useEffect(() => {
    if (count >= total) return;
    const frame = requestAnimationFrame(() => setCount(count + 1));
    return () => cancelAnimationFrame(frame);
  }, [count, total]);
  return count;
}
