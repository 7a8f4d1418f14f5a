/** The Dashboard's summary: what is wrong, and what the motor will do by itself. With no fault, 20 words at most. */
import { isMoving } from '../protocol/messages';
import type { ZonedTime } from '../protocol/zonedTime';
import { isAt, isBeyondLimit, type MotorFacts } from '../rules/motorFacts';
import { minutesAhead } from '../rules/scheduleTiming';
import { autoStart, startAfter } from '../rules/startAfter';
import { bandFrom } from '../rules/thermostat';
import { faultHeadline, isBlockedByFault, type ListedFaults } from './faultWords';
import { capitalised, celsius } from './format';
import { describeStart } from './startWords';
import { scheduleTime } from './timeOfDay';

export interface SummaryFacts extends MotorFacts, ListedFaults {
  /** Why Open and Close are disabled. */
  block: string | null;
  /** The motor sent the value, but it could not be read. */
  isTemperatureUnread: boolean;
  isClockUnread: boolean;
  positionDisagrees: boolean;
  canSwitchAuto: boolean;
  phoneTime: ZonedTime;
}

export interface Summary {
  fault: string | null;
  /** Something else that will fail. */
  warning: { kind: 'blocked' | 'position' | 'noTemperature' | 'clock'; text: string } | null;
  outlook: string;
}

const DRIFT_ALLOWED_MIN = 1;

const isRunning = ({ state }: MotorFacts) => state !== null && isMoving(state);

/** How a wrong clock will make the schedule fail; null if it will not. */
export function scheduleClockWarning({ schedule, motorTime, phoneTime, isClockUnread }: SummaryFacts): string | null {
  if (!schedule?.enabled) return null;
  if (!motorTime) return isClockUnread ? "The schedule's clock gave no reading." : null;
  const aheadMin = minutesAhead(motorTime, phoneTime);
  const outMin = Math.abs(aheadMin);
  if (outMin <= DRIFT_ALLOWED_MIN) return null;
  const span = Math.round(outMin) < 60 ? `${Math.round(outMin)} min` : `${Math.round(outMin / 6) / 10} h`;
  return `Wrong clock: the schedule runs ${span} ${aheadMin > 0 ? 'early' : 'late'}.`;
}

function warningOf(facts: SummaryFacts): Summary['warning'] {
  const { block, autoMode } = facts;
  // A fault is said once, by itself.
  if (isBlockedByFault(facts)) return null;
  if (block) return { kind: 'blocked', text: `${block} to start${isRunning(facts) ? ' again' : ''}.` };
  if (facts.positionDisagrees) return { kind: 'position', text: 'Position and state disagree: check by eye.' };
  if (autoMode && facts.isTemperatureUnread) {
    return { kind: 'noTemperature', text: 'Auto has no temperature to follow.' };
  }
  const text = scheduleClockWarning(facts);
  return text ? { kind: 'clock', text } : null;
}

function scheduleLine(facts: MotorFacts): string | null {
  const { schedule, autoMode } = facts;
  if (!schedule?.enabled) return null;
  if (!schedule.openTime || !schedule.closeTime) return 'The schedule is on.';
  const [opensAt, closesAt] = [scheduleTime(schedule.openTime), scheduleTime(schedule.closeTime)];
  if (isBeyondLimit(facts)) return `Moves at ${opensAt} and ${closesAt}.`;
  // With Auto off it stays where it is, so only one of the times will move it.
  if (autoMode === false && isAt('close', facts)) return `Opens at ${opensAt}.`;
  if (autoMode === false && isAt('open', facts)) return `Closes at ${closesAt}.`;
  return `Opens at ${opensAt}, closes at ${closesAt}.`;
}

function autoOnLine(facts: MotorFacts): string {
  if (facts.schedule?.enabled) return 'Auto can move it between the scheduled times.';
  const start = autoStart(facts);
  if (start?.isCertain && !isRunning(facts)) return describeStart('Auto', start);
  const band = bandFrom(facts);
  if (!band) return facts.setpointC === null ? 'Auto is on.' : `Auto aims for ${celsius(facts.setpointC)}.`;
  if (isAt('close', facts) && !start) return `Auto opens it at ${celsius(band.opensAtC)}.`;
  if ((isAt('open', facts) && !start) || isBeyondLimit(facts)) return `Auto closes it at ${celsius(band.closesAtC)}.`;
  return `Auto opens at ${celsius(band.opensAtC)}, closes at ${celsius(band.closesAtC)}.`;
}

function autoOffLine(facts: MotorFacts): string {
  const move = isAt('close', facts) ? 'open' : isAt('open', facts) ? 'close' : 'move';
  return `Auto is off, so temperature will not ${move} it.`;
}

/** Auto is switched on with one tap, so what that would start is said beforehand. */
export function autoOnWarning(facts: SummaryFacts): string | null {
  const start = facts.autoMode || !facts.canSwitchAuto ? null : startAfter({ kind: 'autoOn' }, facts);
  return start && describeStart('Turning Auto on', start, 'would');
}

/** Beside a warning there is room for one sentence. Of a blocked motor, only the start that awaits it is told. */
function outlookOf(facts: SummaryFacts, warning: Summary['warning']): (string | null)[] {
  const { autoMode, state, block } = facts;
  const ifTurnedOn = autoOnWarning(facts);
  if (block || state === 'fault') {
    const start = autoMode ? autoStart(facts) : null;
    return [ifTurnedOn ?? (start?.isCertain && start.heldBy ? describeStart('Auto', start) : null)];
  }
  if (warning?.kind === 'noTemperature') return [scheduleLine(facts)];
  const auto = autoMode === null ? 'Auto may be on or off.' : autoMode ? autoOnLine(facts) : autoOffLine(facts);
  if (warning) return [ifTurnedOn ?? auto];
  const isWorthNaming = isRunning(facts) || state === 'closed' || (state === 'open' && !isBeyondLimit(facts));
  const place = state && isWorthNaming ? `${capitalised(state)}.` : null;
  if (!ifTurnedOn) return [place, scheduleLine(facts), auto];
  // With large text only the first lines are in view beside the switch, so what it would start comes first.
  return [place, autoMode === false ? 'Auto is off.' : null, ifTurnedOn, scheduleLine(facts)];
}

export function summarise(facts: SummaryFacts): Summary {
  const unlisted = facts.state === 'fault' ? 'The motor reports a fault' : null;
  const warning = warningOf(facts);
  return {
    fault: faultHeadline(facts, isRunning(facts)) ?? unlisted,
    warning,
    outlook: outlookOf(facts, warning).filter(Boolean).join(' '),
  };
}
