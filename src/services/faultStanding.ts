/** What the screen and the report both say of faults. */
import type { HistoryState } from './live/History';
import type { LiveState } from './live/state';

/** For example "2", or "at least 6" when the motor cut its list short. Null until the list has been read. */
export function faultCount({ faults, unreadableFaults, isFaultListCut }: LiveState): string | null {
  return faults && `${isFaultListCut ? 'at least ' : ''}${faults.length + unreadableFaults}`;
}

/** The fault was raised again before any run had passed the place where it stopped the motor. */
export const cameBack = ({ faultLog }: HistoryState, code: number) =>
  faultLog.some((entry) => entry.code === code && entry.isActive && entry.cameBack);

/** Acknowledged faults whose cause may still be there, because a motor at rest cannot sense it. */
export const codesToRecheck = ({ faultLog }: Pick<HistoryState, 'faultLog'>) =>
  faultLog.filter((entry) => entry.awaitsRun && !entry.isActive).map((entry) => entry.code);
