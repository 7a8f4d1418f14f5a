import { Children, type ReactNode } from 'react';

import { useMountSteps } from '../../hooks/useMountSteps';

/** Mounts its children after what is around them has been painted, one at a time from the top. */
export function IncrementalMount({ waitsForLink, children }: { waitsForLink?: boolean; children: ReactNode }) {
  const all = Children.toArray(children);
  return all.slice(0, useMountSteps(all.length, { waitsForLink }));
}
