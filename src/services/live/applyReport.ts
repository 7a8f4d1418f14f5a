/** What each kind of report changes in the live state. Pure. */
import { shallow } from 'zustand/vanilla/shallow';

import { REPORTS } from '../../motor/analysis/tuning';
import type { ReadingChannel } from '../../motor/profile';
import {
  isMoving,
  type Config,
  type Fault,
  type FaultList,
  type Reports,
  type Status,
} from '../../motor/protocol/messages';
import { isKnownMoving, presentStatus, type LiveState } from './state';

type Changes = Partial<LiveState>;

function applyStatus(state: LiveState, status: Status, atMs: number): Changes {
  const wasMoving = isKnownMoving(state);
  const lastPct = presentStatus(state)?.positionPct ?? status.positionPct;
  // A slow motor shows one position for several reports, and only its current says that it is still moving.
  const seemsToMove = status.positionPct !== lastPct || (wasMoving && (status.currentMa ?? 0) >= REPORTS.idleMa);
  const isMovingInUnknownState = status.state === 'unknown' && seemsToMove;
  const moves = isMoving(status.state) || isMovingInUnknownState;
  return {
    status,
    statusAtMs: atMs,
    stillSinceMs: moves ? null : (state.stillSinceMs ?? atMs),
    isMovingInUnknownState,
    isPresumedStill: false,
    sentUnreported: null,
    ...(moves && !wasMoving && { acknowledged: [] }),
  };
}

const lacking = (faults: readonly Fault[], others: readonly Fault[]) =>
  faults.filter((fault) => !others.some(({ code }) => code === fault.code));

/** The first faults of a list that is still arriving are added to the last whole one. */
export function applyFirstFaults(state: LiveState, first: Fault[]): Changes {
  const added = lacking(first, state.faults ?? []);
  return added.length === 0 ? {} : { faults: [...(state.faults ?? []), ...added], isFaultListCut: true };
}

function applyFaults(state: LiveState, { entries, complete, isCut = false, unreadable = 0 }: FaultList): Changes {
  // The faults of a read that is cut off were added as they arrived, and it says nothing of the others.
  if (isCut) return {};
  const faults = complete ? entries : [...entries, ...lacking(state.faults ?? [], entries)];
  return { faults, isFaultListCut: false, unreadableFaults: unreadable };
}

function applyConfig(state: LiveState, report: Config, atMs: number): Changes {
  if (shallow<unknown>(report, state.refusedWrites.config)) return {};
  return {
    config: { ...state.config, ...report },
    configAtMs: 'deviceClock' in report ? atMs : state.configAtMs,
    knownLowBatteryPct: report.lowBatteryPct ?? state.knownLowBatteryPct,
  };
}

/** A setting that a message leaves out keeps its earlier value. */
export const APPLY: { [C in ReadingChannel]: (state: LiveState, report: Reports[C], atMs: number) => Changes } = {
  status: applyStatus,
  faults: applyFaults,
  environment: (state, report) => ({
    environment: { ...state.environment, ...report },
    knownBatteryPct: report.batteryPct ?? state.knownBatteryPct,
  }),
  config: applyConfig,
  schedule: (state, schedule) => (shallow<unknown>(schedule, state.refusedWrites.schedule) ? {} : { schedule }),
  counters: (_, counters) => ({ counters }),
};
