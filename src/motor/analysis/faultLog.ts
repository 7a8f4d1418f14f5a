/** The faults that a visit has seen, and whether a run has since shown that the cause of one has gone. */
import { RUN_FAULTS } from '../profile';
import type { Direction, Fault } from '../protocol/messages';
import type { Run } from './run';
import { passes } from './visitFindings';

/** Where a fault stopped the motor, if the run was seen. */
export type FaultPlace = { direction: Direction; positionPct: number | null } | null;

export interface LoggedFault {
  code: number;
  /** How many times it has been raised. */
  times: number;
  isActive: boolean;
  place: FaultPlace;
  /** A motor at rest cannot sense it, and no run has passed its place since. */
  awaitsRun: boolean;
  /** It was raised again before any run had passed its place. */
  cameBack: boolean;
}

export function withFaults(log: readonly LoggedFault[], faults: readonly Fault[], place: FaultPlace): LoggedFault[] {
  const active = new Set(faults.filter((fault) => !fault.acknowledged).map((fault) => fault.code));
  const entries = new Map(
    log.map((entry) => [entry.code, { ...entry, isActive: entry.isActive && active.has(entry.code) }]),
  );
  for (const code of active) {
    const before = entries.get(code);
    if (before?.isActive) continue;
    const times = (before?.times ?? 0) + 1;
    const cameBack = before?.awaitsRun ?? false;
    entries.set(code, { code, times, isActive: true, place, awaitsRun: RUN_FAULTS.includes(code), cameBack });
  }
  return [...entries.values()];
}

export function afterRun(log: readonly LoggedFault[], run: Run): LoggedFault[] {
  // With no place known, only the whole travel is sure to take it in.
  const isPassed = (place: FaultPlace) =>
    place ? place.direction === run.direction && passes(run, place.positionPct) : run.isWhole && run.ending !== 'fault';
  return log.map((entry) => (entry.awaitsRun && isPassed(entry.place) ? { ...entry, awaitsRun: false } : entry));
}
