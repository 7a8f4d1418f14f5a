import { contradictsState } from '../motor/rules/motorFacts';
import { useLive } from './useLive';

/** Whether the motor's position has gone against its state, so that it cannot be believed. */
export function usePositionDisagrees(): boolean {
  return useLive(({ status }) => status !== null && contradictsState(status));
}

/** The position to draw. Null if it is not known, or cannot be believed. */
export function usePosition(): number | null {
  const positionPct = useLive(({ status }) => status?.positionPct ?? null);
  return usePositionDisagrees() ? null : positionPct;
}
