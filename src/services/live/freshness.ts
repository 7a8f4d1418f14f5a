/** How far one channel's values can be believed. All but current ones are grey. */
export type Freshness =
  /** waiting: this connection has had no report yet. checking: one may have been missed. overdue: one is missing. */
  { kind: 'waiting' | 'current' | 'checking' | 'overdue' } | { kind: 'unreadable'; cause: string };

export type FreshnessEvent = 'reported' | 'doubtLasted' | 'reportMissing';

/** @param damage why the latest message could not be read, if it could not */
export function nextFreshness(now: Freshness, event: FreshnessEvent, damage: string | null): Freshness {
  if (event === 'reported') return now.kind === 'current' ? now : { kind: 'current' };
  if (damage) return { kind: 'unreadable', cause: damage };
  if (event === 'reportMissing') return { kind: 'overdue' };
  return now.kind === 'current' ? { kind: 'checking' } : now;
}
