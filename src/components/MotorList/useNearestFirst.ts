import { useEffect, useMemo, useRef, useState } from 'react';

import { useServices } from '../../context/services';
import type { Cancel } from '../../services/clock';
import type { ScanKind } from '../../services/scan/Scanner';
import { nearestFirst } from '../../services/scan/sightings';

/**
 * Sorts once for each request and never by itself, so that no row moves under a finger. Later motors go last.
 * The Device list's signals may be half a minute old, so it listens first.
 */
export function useNearestFirst(ids: readonly string[], kind: ScanKind, onSorted: () => void) {
  const { scanner, clock } = useServices();
  const [sortedIds, setSortedIds] = useState<readonly string[] | null>(null);
  const [isListening, setIsListening] = useState(false);
  const cancelWait = useRef<Cancel | null>(null);
  useEffect(() => () => cancelWait.current?.(), []);

  const orderedIds = useMemo(() => {
    if (!sortedIds) return ids;
    const present = new Set(ids);
    return [...new Set([...sortedIds.filter((id) => present.has(id)), ...ids])];
  }, [ids, sortedIds]);

  // A motor that left loses its place, or its return would push other rows down.
  if (sortedIds?.some((id, at) => orderedIds[at] !== id)) setSortedIds(orderedIds);

  const sortNow = () => {
    setSortedIds(nearestFirst(orderedIds, scanner.store.getState().nearby));
    setIsListening(false);
    onSorted();
  };
  const sort = () => {
    if (isListening) return;
    const waitMs = kind === 'presence' ? scanner.refreshSignals() : 0;
    if (waitMs === 0) return sortNow();
    setIsListening(true);
    cancelWait.current = clock.after(waitMs, sortNow);
  };
  return { orderedIds, isSorted: sortedIds !== null, isListening, sort };
}
