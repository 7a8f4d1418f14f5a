import { useServices } from '../context/services';
import { useSampled } from './useSampled';

const MINUTE_MS = 60_000;

/** The date in epoch milliseconds, to the minute, for words that age such as "5 minutes ago" and "yesterday". */
export function useWallMinute(): number {
  const { clock } = useServices();
  return useSampled(() => Math.floor(clock.wallMs() / MINUTE_MS) * MINUTE_MS, MINUTE_MS / 4);
}
