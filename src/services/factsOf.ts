import type { Schedule } from '../motor/protocol/messages';
import { countedOn } from '../motor/rules/clockDrift';
import type { MotorFacts } from '../motor/rules/motorFacts';
import { ambientOf, isAcknowledging, isCurrent, offers, type LiveState } from './live/state';

const NO_SCHEDULE: Schedule = { enabled: false, openTime: null, closeTime: null };

/** The facts that change only with a report or a request. The same state gives the same values, for shallow comparing. */
export function reportedFacts(live: LiveState): Omit<MotorFacts, 'motorTime'> {
  const status = isCurrent(live, 'status') ? live.status : null;
  const environment = isCurrent(live, 'environment') ? live.environment : null;
  const config = isCurrent(live, 'config') ? live.config : null;
  const schedule = isCurrent(live, 'schedule') ? live.schedule : null;
  // A request that is on its way may take effect before the next one, so what it changes is not known.
  const isAckUnderWay = live.faults?.some((fault) => isAcknowledging(live, fault.code));
  return {
    state: status?.state ?? null,
    positionPct: status?.positionPct ?? null,
    maxOpenPct: config?.maxOpenPct ?? null,
    autoMode: status?.autoMode || (live.tapped === 'autoOn' ? null : (status?.autoMode ?? null)),
    ambientC: environment && ambientOf(live),
    setpointC: environment?.setpointC ?? null,
    hysteresisC: environment?.hysteresisC ?? null,
    batteryPct: environment?.batteryPct ?? null,
    lowBatteryPct: config?.lowBatteryPct ?? null,
    faults: isCurrent(live, 'faults') && !isAckUnderWay ? live.faults : null,
    schedule: !live.schedule && !offers(live, 'schedule') ? NO_SCHEDULE : schedule,
  };
}

/** What can be relied on of the open motor at this moment. */
export function factsOf(live: LiveState, nowMs: number): MotorFacts {
  const clockRead = isCurrent(live, 'config') ? live.config?.deviceClock : null;
  return { ...reportedFacts(live), motorTime: clockRead ? countedOn(clockRead, nowMs - live.configAtMs) : null };
}
