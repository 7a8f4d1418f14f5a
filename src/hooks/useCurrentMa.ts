import { useServices } from '../context/services';
import { useSampled } from './useSampled';

const METER_MS = 500;

/** The motor's current at a meter's pace. It differs in every Status, which is too fast to read and costly to draw. */
export function useCurrentMa(): number | null {
  const { store } = useServices().motor;
  return useSampled(() => store.getState().status?.currentMa ?? null, METER_MS);
}
