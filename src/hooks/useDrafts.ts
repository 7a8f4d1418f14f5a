import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TabName } from '../constants/routes';
import { useServices } from '../context/services';
import type { Services } from '../services';
import { describeSave } from '../services/drafts/describeSave';
import { Drafts, hasEdits, SUBJECTS, type DraftsState, type Subject } from '../services/drafts/Drafts';

export interface UnsavedDraft {
  subject: Subject;
  /** What was edited, to follow "your changes to the". */
  name: string;
  tab: TabName;
  /** It is on its way to the motor, and can no longer be discarded. */
  isSaving: boolean;
}

const PLACES = {
  thermostat: { name: 'thermostat', tab: 'Dashboard' },
  schedule: { name: 'schedule', tab: 'Dashboard' },
  config: { name: 'settings', tab: 'Config' },
} as const;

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

/** The drafts that have edits or are being saved, now. For event handlers. */
export function unsavedDrafts(drafts: DraftsState): UnsavedDraft[] {
  return SUBJECTS.filter((subject) => drafts[subject].isSaving || hasEdits(drafts[subject])).map((subject) => ({
    subject,
    ...PLACES[subject],
    isSaving: drafts[subject].isSaving,
  }));
}

/** As unsavedDrafts, for rendering. Further edits to a draft do not render the component again. */
export function useUnsavedDrafts(): UnsavedDraft[] {
  const unsaved = useDraftState(useShallow((drafts) => unsavedDrafts(drafts).map(({ subject }) => subject)));
  const saving = useDraftState(useShallow((drafts) => SUBJECTS.filter((subject) => drafts[subject].isSaving)));
  return unsaved.map((subject) => ({ subject, ...PLACES[subject], isSaving: saving.includes(subject) }));
}
