import { contradictsState } from '../motor/rules/motorFacts';
import { useHistory } from './useHistory';
import { useLive } from './useLive';

/** Whether the motor's position has gone against its state, so that it cannot be believed. */
export function usePositionDisagrees(): boolean {
  const ranBackwards = useHistory((history) => history.positionDisagrees);
  return useLive(({ status }) => status !== null && contradictsState(status)) || ranBackwards;
}

/** The position to draw. Null if it is not known, or cannot be believed. */
export function usePosition(): number | null {
  const positionPct = useLive(({ status }) => status?.positionPct ?? null);
  return usePositionDisagrees() ? null : positionPct;
}
