import { useState } from 'react';

import { useServices } from '../../context/services';
import { nearestFirst } from '../../services/scan/sightings';

/** Sorts once for each request and never by itself, so that no row moves under a finger. Later motors go last. */
export function useNearestFirst(ids: readonly string[], onSorted: () => void) {
  const { scanner } = useServices();
  const [sortedIds, setSortedIds] = useState<readonly string[]>([]);
  const [isListening, setIsListening] = useState(false);

  const present = new Set(ids);
  const stillSorted = sortedIds.filter((id) => present.has(id));
  // A motor that left loses its place, or its return would push other rows down.
  if (stillSorted.length < sortedIds.length) setSortedIds(stillSorted);
  const orderedIds = [...new Set([...stillSorted, ...ids])];

  const sort = async () => {
    setIsListening(true);
    await scanner.renewSignals(ids);
    const { nearby, foundIds } = scanner.store.getState();
    // Scan may have found more motors meanwhile. Those that have no row drop out at the next render.
    setSortedIds(nearestFirst([...new Set([...orderedIds, ...foundIds])], nearby));
    setIsListening(false);
    onSorted();
  };
  return { orderedIds, isSorted: stillSorted.length > 0, isListening, sort, sortNow: () => scanner.stopRenewing() };
}
