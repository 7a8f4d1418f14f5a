import { useState } from 'react';

import { useServices } from '../context/services';

/**
 * Screen state that must outlast a tab, a rotation or a reconnect, and end with the visit to the motor.
 * @param create a module-level function; every component that passes the same one shares its store
 */
export function useVisitStore<T>(create: () => T): T {
  const { ofVisit } = useServices();
  return useState(() => ofVisit(create))[0];
}
