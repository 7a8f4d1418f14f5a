import { useServices } from '../context/services';
import { formatZoned, phoneTime } from '../motor/protocol/zonedTime';
import { clockTrouble, countedOn } from '../motor/rules/clockDrift';
import type { MotorClock } from '../motor/rules/nextMove';
import { isCurrent } from '../services/live/state';
import { useLive } from './useLive';
import { useSampled } from './useSampled';

const SAMPLE_MS = 5_000;

/** The time of day on the motor's clock, and what is wrong with it. It advances only while `running`. */
export function useMotorClock(running: boolean): MotorClock {
  const { clock } = useServices();
  const read = useLive((state) => (isCurrent(state, 'config') ? state.config?.deviceClock : undefined));
  const readAtMs = useLive((state) => state.configAtMs);
  const { nowMs, wallMs } = useSampled((now) => ({ nowMs: now, wallMs: clock.wallMs() }), SAMPLE_MS, running);
  if (!read) return { time: null, trouble: read === null ? "The motor's clock gave no reading." : null };

  const motorTime = countedOn(read, nowMs - readAtMs);
  return { time: formatZoned(motorTime, 'HH:mm'), trouble: clockTrouble(motorTime, phoneTime(wallMs)) };
}
