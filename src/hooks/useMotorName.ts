import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../context/services';
import { distinctNames, motorName, nameOrId, shortId } from '../services/devices/names';
import { followsMotorName } from '../services/devices/records';
import { useLive } from './useLive';

export interface MotorName {
  /** What to call it everywhere: "Roof vent", or "Roof vent (2A11)" where another saved motor has that name. */
  name: string;
  id: string;
  /** "2A11". */
  shortId: string;
  /** "1.4.2", or null if the motor has never advertised a tag. */
  firmware: string | null;
}

/**
 * Names the open motor. Unless it has a chosen nickname, the name in its Config shows as soon as it is read.
 * @param fallbackName stands in until there is a record or a Config
 */
export function useMotorName(fallbackName?: string): MotorName {
  const id = useLive((state) => state.deviceId) ?? '';
  const configName = useLive((state) => state.config?.name);
  const records = useStore(useServices().devices.store, (state) => state.records);

  return useMemo(() => {
    const record = records.find((each) => each.id === id);
    const chosen = record && !followsMotorName(record) ? record.nickname : null;
    const nickname = nameOrId(id, chosen ?? motorName(configName) ?? record?.nickname ?? fallbackName);
    // With no motor open, as while its screens slide away, there is nothing to tell apart.
    const others = id ? records.filter((each) => each !== record) : [];
    const name = distinctNames([...others, { id, nickname }]).get(id) ?? nickname;
    return { name, id, shortId: shortId(id), firmware: record?.firmware ?? null };
  }, [id, configName, records, fallbackName]);
}
