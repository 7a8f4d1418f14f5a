/** What the motor will do by itself, in words: now, on resuming Auto, and after saving a draft. */
import { isMoving } from '../protocol/messages';
import type { ThermostatSettings, ScheduleSettings } from '../protocol/settings';
import { celsius, percent } from '../wording/format';
import { bandFrom, demandOf, moveFor, type Move, type Situation } from './situation';
import { distanceC } from './thermostat';

export type TimeFormat = (time: string) => string;

export interface MotorClock {
  /** "HH:mm" on the motor's own clock, which is the one that its schedule follows. */
  time: string | null;
  trouble: string | null;
}

export interface Warning {
  kind: 'blocked' | 'fault' | 'noTemperature' | 'nothingOn' | 'autoOff' | 'clock' | 'conflict';
  text: string;
}

export interface Summary {
  auto: string | null;
  schedule: string | null;
  warnings: Warning[];
}

const sentences = (...parts: (string | null | false)[]) => parts.filter(Boolean).join(' ');

const moveNow = (move: Move, { maxOpenPct }: Situation) =>
  move === 'closeToLimit' ? `close it to the ${percent(maxOpenPct)} limit now` : `${move} it now`;

/** What Auto does as soon as it acts on these values, as the end of a sentence: "will open it now". */
function immediateEffect(situation: Situation, certainly: 'will' | 'would'): string {
  const demand = demandOf(situation);
  if (demand === null) return 'may move it now';
  const move = moveFor(demand, situation.place);
  if (!move) return `${certainly} not ${isMoving(situation.state ?? undefined) ? 'change this run' : 'move it now'}`;
  const isCertain = situation.hysteresisC !== null && situation.place !== null && situation.state !== 'fault';
  return `${isCertain ? certainly : 'may'} ${moveNow(move, situation)}`;
}

function autoLine(situation: Situation): string | null {
  const { autoMode, ambientC, setpointC, state, place, maxOpenPct } = situation;
  if (autoMode === null) return 'Auto: not reported.';
  if (!autoMode) return 'Auto is off, so temperature is ignored.';
  if (ambientC === null) return situation.hasEnvironment ? null : 'Auto is on. The temperature is not known yet.';
  const band = bandFrom(situation);
  if (!band) {
    if (setpointC === null) return 'Auto is on. The motor does not report where it opens and closes.';
    return `Auto: opens somewhat above ${celsius(setpointC)} and closes somewhat below.`;
  }

  const demand = demandOf(situation) ?? 'hold';
  const toLimit = `closes to the ${percent(maxOpenPct)} limit`;
  const move = moveFor(demand, place);
  if (move === 'closeToLimit') return `Auto: ${toLimit} now.`;
  if (move && place) return `Auto: ${move === 'open' ? 'warm' : 'cool'} enough to ${move} now.`;
  if (demand !== 'hold' && (state === 'opening' || state === 'closing')) return `Auto: ${state} now.`;

  const at = (tempC: number) => `at ${celsius(tempC)}, ${celsius(distanceC(tempC, ambientC))} from now`;
  if (place === 'closed') return `Auto: opens ${at(band.opensAtC)}.`;
  if (place === 'open') return `Auto: closes ${at(band.closesAtC)}.`;
  const whenWarm = place === 'beyondLimit' ? toLimit : 'opens';
  return `Auto: ${whenWarm} at ${celsius(band.opensAtC)}, or closes at ${celsius(band.closesAtC)}.`;
}

function scheduleLine(situation: Situation, { time }: MotorClock, format: TimeFormat): string | null {
  const { enabled, openTime, closeTime, autoMode, place, maxOpenPct } = situation;
  if (!enabled) return null;
  if (openTime === null || closeTime === null) return 'Schedule: on, but its times are not reported.';
  const opening = place === 'beyondLimit' ? `closes to the ${percent(maxOpenPct)} limit` : 'opens';
  const [opens, closes] = [`${opening} at ${format(openTime)}`, `closes at ${format(closeTime)}`];
  if (time === null) return `Schedule: ${opens}, ${closes}.`;

  // With Auto off it stays where it is, so the time that would send it there does nothing.
  if (autoMode === false && place === 'closed') return `Schedule: ${opens}.`;
  if (autoMode === false && place === 'open') return `Schedule: ${closes}.`;
  const nextAt = (at: string) => `${at > time ? 'today' : 'tomorrow'} ${at}`;
  return `Schedule: ${nextAt(openTime) < nextAt(closeTime) ? opens : closes}.`;
}

/** Whether Auto, at the present temperature, wants the opposite of one of the schedule's moves. */
export const mayUndoSchedule = (situation: Situation): boolean =>
  !!situation.autoMode && !!situation.enabled && situation.ambientC !== null && demandOf(situation) !== 'hold';

/** Only the maker knows how long a scheduled move holds against temperature, so this never says "will". */
function conflict(situation: Situation, format: TimeFormat): string | null {
  if (!mayUndoSchedule(situation)) return null;
  const { openTime, closeTime, ambientC } = situation;
  const demand = demandOf(situation);
  const [time, scheduledMove] = demand === 'close' ? [openTime, 'opening'] : [closeTime, 'closing'];
  if (demand === null || time === null) return 'Auto may undo the schedule.';
  return `Auto may undo the schedule: at ${celsius(ambientC)} it may ${demand} again just after the ${format(time)} ${scheduledMove}.`;
}

function warningsOf(situation: Situation, clock: MotorClock, format: TimeFormat): Warning[] {
  const { block, state, autoMode, ambientC, enabled } = situation;
  const moving = isMoving(state ?? undefined);
  const nothing = moving ? 'After this run nothing' : 'Nothing';
  const texts: Record<Warning['kind'], string | null | false> = {
    blocked: block && (moving ? 'It will not start again after this run' : 'Cannot move'),
    fault: !block && state === 'fault' && 'The motor reports a fault, so it may not move.',
    noTemperature:
      autoMode && situation.hasEnvironment && ambientC === null && 'Auto cannot follow temperature without a reading.',
    nothingOn:
      autoMode === false && enabled === false && `${nothing} will move the motor: Auto and the schedule are both off.`,
    autoOff: autoMode === false && enabled === null && 'Auto is off, so temperature is ignored.',
    clock: enabled && clock.trouble && `${clock.trouble} The schedule follows that clock.`,
    conflict: !block && conflict(situation, format),
  };
  return Object.entries(texts).flatMap(([kind, text]) => (text ? { kind: kind as Warning['kind'], text } : []));
}

/** What happens next, from the values that the motor holds. Nothing is promised of a blocked motor. */
export function summarise(situation: Situation, clock: MotorClock, format: TimeFormat): Summary {
  const warnings = warningsOf(situation, clock, format);
  if (situation.block) return { auto: null, schedule: null, warnings };
  const offIsWarned = situation.autoMode === false && !situation.enabled;
  return { auto: offIsWarned ? null : autoLine(situation), schedule: scheduleLine(situation, clock, format), warnings };
}

/** What switching Auto on would do. */
export function resumeEffect(situation: Situation, format: TimeFormat): string {
  if (situation.block) return `Auto cannot start a run for now: ${situation.block}.`;
  if (situation.hasEnvironment && situation.ambientC === null) return 'Auto has no temperature reading to follow.';
  return sentences(`Auto ${immediateEffect(situation, 'would')}.`, conflict({ ...situation, autoMode: true }, format));
}

export interface SaveEffect {
  text: string;
  /** It may move the motor at once, or leave it in a state that the summary warns of. */
  isWarning: boolean;
}

export function thermostatSaveEffect(
  saved: Situation,
  draft: Partial<ThermostatSettings>,
  format: TimeFormat,
): SaveEffect {
  const after = { ...saved, ...draft };
  if (after.autoMode === false) return { text: 'Auto is off, so saving moves nothing.', isWarning: false };
  if (after.block) return { text: 'No run can start for now, so saving moves nothing.', isWarning: false };
  const effect = after.autoMode ? immediateEffect(after, 'will') : 'may move it now';
  // A conflict that is already there is in the summary.
  const undoing = mayUndoSchedule(saved) && demandOf(saved) === demandOf(after) ? null : conflict(after, format);
  const demand = demandOf(after);
  const mayMove = !after.autoMode || demand === null || moveFor(demand, after.place) !== null;
  return { text: sentences(`Saving ${effect}.`, undoing), isWarning: mayMove || undoing !== null };
}

export function scheduleSaveEffect(
  saved: Situation,
  draft: Partial<ScheduleSettings>,
  clock: MotorClock,
  format: TimeFormat,
): SaveEffect {
  const after = { ...saved, ...draft };
  const { enabled, openTime, closeTime, autoMode, place, block } = after;
  if (!enabled || openTime === null || closeTime === null) {
    const text = autoMode === false ? 'nothing will move the motor, as Auto is off too' : 'the schedule is off';
    return { text: `After saving: ${text}.`, isWarning: autoMode === false };
  }
  const dueNow = clock.time === openTime ? 'open' : clock.time === closeTime ? 'close' : 'hold';
  const move = block ? null : moveFor(dueNow, place);
  const cautions = sentences(
    move && `Saving may ${moveNow(move, after)}.`,
    ...warningsOf(after, clock, format).map(({ kind, text }) => (kind === 'clock' || kind === 'conflict') && text),
  );
  const times = `After saving: opens at ${format(openTime)}, closes at ${format(closeTime)}.`;
  return { text: sentences(times, cautions), isWarning: cautions !== '' };
}
