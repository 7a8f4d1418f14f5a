import { Children, type ReactNode } from 'react';

import { useRamp } from '../../hooks/useRamp';

/** Mounts its children one a frame, from the top. */
export function IncrementalMount({ children }: { children: ReactNode }) {
  const all = Children.toArray(children);
  return all.slice(0, useRamp(all.length));
}
