import type { Schedule } from '../motor/protocol/messages';
import type { Settings } from '../motor/protocol/settings';
import { demandOf, type MotorFacts } from '../motor/rules/motorFacts';
import type { Draft, DraftsState } from './drafts/Drafts';
import { ambientOf, isAcknowledging, isCurrent, motorTimeOf, offers, type LiveState } from './live/state';

const NO_SCHEDULE: Schedule = { enabled: false, openTime: null, closeTime: null };

/** Whether Auto is on; null unless the motor has said so on this connection. */
export const presentAutoMode = (live: LiveState) =>
  isCurrent(live, 'status') ? (live.status?.autoMode ?? null) : null;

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
    autoMode: live.tapped === 'autoOn' ? null : presentAutoMode(live),
    wiredEnd: status?.inputOpen ? 'open' : status?.inputClose ? 'close' : null,
    ambientC: environment && ambientOf(live),
    setpointC: environment?.setpointC ?? null,
    hysteresisC: environment?.hysteresisC ?? null,
    batteryPct: environment?.batteryPct ?? null,
    lowBatteryPct: config?.lowBatteryPct ?? null,
    faults: isCurrent(live, 'faults') && !isAckUnderWay && live.unreadableFaults === 0 ? live.faults : null,
    schedule: !live.schedule && !offers(live, 'schedule') ? NO_SCHEDULE : schedule,
  };
}

export const motorTimeAt = (live: LiveState, nowMs: number) =>
  isCurrent(live, 'config') ? motorTimeOf(live, nowMs) : null;

/** What can be relied on of the open motor at this moment. */
export const factsOf = (live: LiveState, nowMs: number): MotorFacts => ({
  ...reportedFacts(live),
  motorTime: motorTimeAt(live, nowMs),
});

const isUnreported = ({ isSaving, result }: Draft) =>
  isSaving || result?.fields.some(({ fate }) => fate === 'accepted' || fate === 'unconfirmed');

/** The values that have been sent to the motor, and that it has not reported back yet. */
export const unreportedSaves = (drafts: DraftsState): Partial<Settings> =>
  Object.assign({}, ...Object.values(drafts).map((draft) => isUnreported(draft) && draft.sent));

/** Such a value may take effect before the next tap does, so the reported one cannot be relied on. */
export function allowingForSaves<Facts extends MotorFacts>(sent: Partial<Settings>, facts: Facts): Facts {
  return {
    ...facts,
    maxOpenPct: sent.maxOpenPct ?? facts.maxOpenPct,
    lowBatteryPct: 'lowBatteryPct' in sent ? null : facts.lowBatteryPct,
    setpointC: demandOf({ ...facts, ...sent }) === demandOf(facts) ? facts.setpointC : null,
  };
}
