/** What the motor's automation works from, and the moves that follow from it. */
import { isMoving, type MotorState } from '../protocol/messages';
import { bandOf, demandAt, type Demand, type TemperatureBand } from './thermostat';

/** Where the motor is, or is heading for. */
export type Place = 'closed' | 'between' | 'open' | 'beyondLimit';

/** The motor's present reports; null is not known. The settings have their own names, so a draft can be laid over them. */
export interface Situation {
  state: MotorState | null;
  place: Place | null;
  maxOpenPct: number | null;
  autoMode: boolean | null;
  /** False while the app has no present report of temperature, although the motor may be sensing it. */
  hasEnvironment: boolean;
  ambientC: number | null;
  setpointC: number | null;
  hysteresisC: number | null;
  /** Whether the schedule is on. */
  enabled: boolean | null;
  openTime: string | null;
  closeTime: string | null;
  /** Why the motor will not start a run. */
  block: string | null;
}

export type Move = 'open' | 'close' | 'closeToLimit';

export function placeOf(state: MotorState, positionPct: number | null, maxOpenPct: number | null): Place | null {
  if (positionPct !== null && maxOpenPct !== null && Math.round(positionPct) > maxOpenPct) return 'beyondLimit';
  if (isMoving(state)) return state === 'opening' ? 'open' : 'closed';
  if (state === 'open' || state === 'closed') return state;
  if (positionPct === null || state === 'unknown') return null;
  if (positionPct === 0) return 'closed';
  return positionPct === (maxOpenPct ?? 100) ? 'open' : 'between';
}

export const bandFrom = ({
  setpointC,
  hysteresisC,
}: Pick<Situation, 'setpointC' | 'hysteresisC'>): TemperatureBand | null =>
  setpointC === null || hysteresisC === null ? null : bandOf({ setpointC, hysteresisC });

/** What Auto wants at the present temperature. Without a hysteresis, it is what the narrowest band would want. */
export function demandOf({ ambientC, setpointC, hysteresisC }: Situation): Demand | null {
  if (ambientC === null || setpointC === null) return null;
  return demandAt(ambientC, bandOf({ setpointC, hysteresisC: hysteresisC ?? 0 }));
}

/** The move that an order to open or close comes to from this place; null if it is there already. */
export function moveFor(demand: Demand, place: Place | null): Move | null {
  if (demand === 'hold') return null;
  if (demand === 'close') return place === 'closed' ? null : 'close';
  if (place === 'beyondLimit') return 'closeToLimit';
  return place === 'open' ? null : 'open';
}
