/** What leaving could lose, and what to ask. A run, Auto being off and a finding lose nothing, so they are not here. */
import type { TabName } from '../constants/routes';
import { hasEdits, SUBJECTS, type DraftsState } from './drafts/Drafts';

/** What is being left. A change of tab keeps the link, so it puts only that tab's edits at stake. */
export type Place = TabName | 'motor';

const TABS = { thermostat: 'Dashboard', schedule: 'Dashboard', config: 'Config' } as const;

export const editedIn = (place: Place, drafts: DraftsState) =>
  SUBJECTS.filter((it) => (place === 'motor' || place === TABS[it]) && hasEdits(drafts[it]) && !drafts[it].isSaving);

export const beingSaved = (drafts: DraftsState) => SUBJECTS.filter((subject) => drafts[subject].isSaving);

/** A question for each thing at stake, gravest first. Its words hold with or without a link. */
export function leaveQuestions(place: Place, drafts: DraftsState, isStopOwed: boolean) {
  const endsVisit = place === 'motor';
  const isSaving = endsVisit && beingSaved(drafts).length > 0;
  const edited = editedIn(place, drafts).map((subject) => (subject === 'config' ? 'settings' : subject));
  const alsoLost = isSaving || edited.length > 0 ? ' Unsaved changes will be lost.' : '';
  const answers = { stay: 'Stay', leave: 'Leave anyway' };
  return [
    endsVisit &&
      isStopOwed && { title: 'Stop not confirmed', detail: `The motor may still be moving.${alsoLost}`, ...answers },
    isSaving && { title: 'Still saving', detail: 'If you leave, your changes may not reach the motor.', ...answers },
    edited.length > 0 && {
      title: 'Unsaved changes',
      detail: `Leaving discards your changes to the ${edited.join(' and ')}.`,
      stay: 'Keep editing',
      leave: 'Discard changes',
    },
  ].filter((question) => question !== false);
}
