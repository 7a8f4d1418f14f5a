import { useDraftState } from '../../hooks/useDrafts';
import { useLive } from '../../hooks/useLive';

/** The settings that the motor last reported, and the same with the draft laid over them. */
export function useEditedThermostat() {
  const setpointC = useLive((state) => state.environment?.setpointC ?? null);
  const hysteresisC = useLive((state) => state.environment?.hysteresisC ?? null);
  const draft = useDraftState((drafts) => drafts.thermostat);
  const saved = { setpointC, hysteresisC };
  return { saved, draft, values: { ...saved, ...draft.edits } };
}
