import { describeFault, FAULT_CODES } from '../profile';
import type { Fault } from '../protocol/messages';
import { hasBlockingFault, isRunFault } from '../rules/motorFacts';
import { capitalised } from './format';

export const UNREADABLE_FAULT = 'Fault with an unreadable code';

/** A fault as an owner would put it. One that has no row here is given by its description. */
const OWNERS_WORDS = new Map<number, string>([
  [FAULT_CODES.runTooLong, 'a run took too long'],
  [FAULT_CODES.noCurrent, 'no power is reaching the motor'],
  [FAULT_CODES.overcurrent, 'something may be blocking it'],
  [FAULT_CODES.batteryCritical, 'the battery is almost flat'],
  [FAULT_CODES.solarFailed, 'the solar panel is not charging'],
  [FAULT_CODES.sensorFailed, 'the temperature sensor has failed'],
  [FAULT_CODES.bothInputs, 'both wired switches are on at once'],
  [FAULT_CODES.clockNotSet, 'the clock is not set'],
]);

/** The last list of faults, even if it is old, because it still blocks Open and Close. */
export interface ListedFaults {
  listedFaults: readonly Fault[] | null;
  /** How many more have a code that cannot be read. */
  unreadableFaults: number;
}

export const isBlockedByFault = ({ listedFaults, unreadableFaults }: ListedFaults) =>
  unreadableFaults > 0 || hasBlockingFault({ faults: listedFaults });

function wordsFor(fault: Fault, isMoving: boolean): string {
  const words = OWNERS_WORDS.get(fault.code) ?? describeFault(fault.code).description;
  return isRunFault(fault) && !fault.acknowledged && !isMoving ? `Stopped: ${words}` : capitalised(words);
}

/** The fault that matters most, and whether there are others. Null if there is none. */
export function faultHeadline({ listedFaults, unreadableFaults }: ListedFaults, isMoving: boolean): string | null {
  const count = (listedFaults?.length ?? 0) + unreadableFaults;
  if (count === 0) return null;
  const fault = listedFaults?.find((each) => !each.acknowledged) ?? (unreadableFaults > 0 ? null : listedFaults?.[0]);
  const words = fault ? wordsFor(fault, isMoving) : UNREADABLE_FAULT;
  return count === 1 ? words : `${words}, and ${count === 2 ? 'another fault' : 'other faults'}`;
}
