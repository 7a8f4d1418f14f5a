import { useStore } from 'zustand';

import { useServices } from '../context/services';
import type { Services } from '../services';
import { describeSave } from '../services/drafts/describeSave';
import { Drafts, type DraftsState } from '../services/drafts/Drafts';

const draftsByMotor = new WeakMap<Services['motor'], Drafts>();

function draftsFor({ motor, notices }: Services): Drafts {
  const drafts =
    draftsByMotor.get(motor) ??
    new Drafts(motor.store, motor.actions, (result, deviceId) => notices.emit({ ...describeSave(result), deviceId }));
  draftsByMotor.set(motor, drafts);
  return drafts;
}

/** Edits, saves and discards the thermostat, the schedule and Config. The object never changes. */
export const useDrafts = (): Drafts => draftsFor(useServices());

/** One value of the drafts. The component renders again only when that value changes. */
export const useDraftState = <T>(select: (drafts: DraftsState) => T): T => useStore(useDrafts().store, select);
