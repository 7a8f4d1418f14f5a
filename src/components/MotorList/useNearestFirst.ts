import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '../../context/services';
import { nearestFirst } from '../../services/scan/sightings';
import { TIME_LIMITS } from '../../services/timeLimits';

/** Sorts once for each request and never by itself, so that no row moves under a finger. Later motors go last. */
export function useNearestFirst(ids: readonly string[], onSorted: () => void) {
  const { scanner, clock } = useServices();
  const navigation = useNavigation();
  const [sortedIds, setSortedIds] = useState<readonly string[]>([]);
  const [isListening, setIsListening] = useState(false);
  const [hasJustMoved, setHasJustMoved] = useState(false);

  const present = new Set(ids);
  const stillSorted = sortedIds.filter((id) => present.has(id));
  // A motor that left loses its place, or its return would push other rows down.
  if (stillSorted.length < sortedIds.length) setSortedIds(stillSorted);
  const orderedIds = [...new Set([...stillSorted, ...ids])];

  const sort = async () => {
    setIsListening(true);
    await scanner.renewSignals(ids);
    setIsListening(false);
    // The person has chosen a motor without waiting, and expects the same list on coming back.
    if (!navigation.isFocused()) return;
    const { nearby, foundIds } = scanner.store.getState();
    // Scan may have found more motors meanwhile. Those that have no row drop out at the next render.
    setSortedIds(nearestFirst([...new Set([...orderedIds, ...foundIds])], nearby));
    setHasJustMoved(true);
    clock.after(TIME_LIMITS.doubleTap, () => setHasJustMoved(false));
    onSorted();
  };
  const sortNow = () => scanner.stopRenewing();
  return { orderedIds, isSorted: stillSorted.length > 0, isListening, hasJustMoved, sort, sortNow };
}
