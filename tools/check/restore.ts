/** Stops the motor and puts it back as it was found, however the check ended. It says only what it has then seen. */
import { settingsIn, type SettingGroup } from '../../src/motor/protocol/settings';
import { NOTIFYING_CHANNELS } from './Probe';
import { commandOf } from './Replies';
import { newFaults, type Session } from './session';
import { describeStatus, isMoving, isReadable, numberOr, type Status } from './traffic';
import { seconds, WAIT_MS } from './waiting';
import { GROUPS } from './write/MotorSettings';
import { clearProvokedFaults, restoreClock, restoreGroup } from './write/putBack';
import { describeValues, namesIn, only } from './write/ranges';

const ATTEMPTS = 3;
/** How long a motor that ignores Stop is watched, so that the last lines can say where it ended. */
const RUNAWAY_MS = 70_000;
const WARNING = 'THE MOTOR MAY STILL BE MOVING. Stop it with its wired switch, or cut its power.';

/** What has been seen of the restoring, which lasts from one attempt to the next. */
interface Progress {
  /** Says where the motor is at rest. */
  rest: string | null;
  /** The groups that were got afresh from the motor after the last write to them. */
  seenGroups: Set<SettingGroup>;
  isClockBack: boolean;
  isAutoBack: boolean;
}

/** Sends Stop until the motor has been still for a while. @returns words for where it rests, or null if it does not */
async function bringToRest(
  { probe, replies, settings, print }: Session,
  connectedAtMs: number,
): Promise<string | null> {
  // A position in whole per cent changes only every few seconds on a slow mechanism.
  const stillMs = Math.max(WAIT_MS.store, numberOr(settings.found.travelTimeS, 0) * 20);
  const endMs = probe.clock.now() + RUNAWAY_MS;
  if (isMoving(probe.status) && probe.status.atMs >= connectedAtMs) {
    print('The motor is still moving after Stop. Cut its power if it is not safe to let it run on.');
  }
  for (;;) {
    await replies.ask('command', commandOf('stop'));
    if (probe.status.autoMode) await replies.ask('command', commandOf('autoOff'));
    if (probe.status.atMs >= connectedAtMs) await probe.until(() => !isMoving(probe.status));
    await probe.refresh('status');

    const first = probe.status;
    const seen = probe.watch();
    const stirs = (status: Status) => isMoving(status) || Math.abs(status.positionPct - first.positionPct) > 1;
    await probe.until(() => seen.statuses().some(stirs), stillMs);
    await probe.refresh('status');
    if (!isReadable(probe.status)) return null;
    // The last Status is from before the link dropped. A motor that was still moving would have sent another.
    if (probe.status.atMs < connectedAtMs) {
      return `The motor has reported no movement for ${seconds(stillMs)} since Stop.`;
    }
    if (![first, ...seen.statuses()].some(stirs)) return `The motor is at rest, ${describeStatus(probe.status)}.`;
    if (probe.clock.now() > endMs) return null;
  }
}

async function restoreAuto({ probe, replies, autoWasOn }: Session): Promise<boolean> {
  // A motor that reports only changes has nothing to say of an Auto that stayed off.
  if (!autoWasOn && !probe.status.autoMode) return true;
  const isInPlace = () => probe.status.autoMode === autoWasOn;
  await replies.ask('command', commandOf(autoWasOn ? 'autoOn' : 'autoOff'));
  if (!(await probe.until(isInPlace, WAIT_MS.store))) await probe.refresh('status');
  return isInPlace();
}

async function attempt(session: Session, progress: Progress): Promise<void> {
  const { probe, replies, settings, findings } = session;
  let connectedAtMs = -Infinity;
  if (!probe.isConnected) {
    await probe.connect();
    connectedAtMs = probe.clock.now();
    NOTIFYING_CHANNELS.forEach((channel) => probe.subscribe(channel));
  }
  // Replies to messages from before the interruption may still come, and must not be taken for later ones'.
  if (session.mayBeMoving) await replies.tell('stop', () => false, WAIT_MS.report);
  else await probe.pause(WAIT_MS.report);
  replies.forgetUnsettled();

  if (session.mayBeMoving) {
    progress.rest = null;
    progress.isAutoBack = false;
    // The check's own setpoint and times could start the motor again.
    await restoreGroup(session, 'thermostat', settings.found);
    if (!settings.obstacleTo('enabled')) await restoreGroup(session, 'schedule', { ...settings.found, enabled: false });
    progress.rest = await bringToRest(session, connectedAtMs);
  }
  const restoring = probe.watch();
  for (const group of ['config', 'thermostat'] as const) {
    if (await restoreGroup(session, group, settings.found)) progress.seenGroups.add(group);
  }
  progress.isClockBack = await restoreClock(session);
  await clearProvokedFaults(session);
  if (await restoreGroup(session, 'schedule', settings.found)) progress.seenGroups.add('schedule');

  // This motor lost settings on a reconnect, so only another reconnect shows whether the restored ones hold.
  if (findings.verdictOn('settings-hold') === 'broken') {
    await probe.connect();
    NOTIFYING_CHANNELS.forEach((channel) => probe.subscribe(channel));
  }
  for (const group of GROUPS) await settings.look(group);
  // Putting a setting back can itself start a faulty firmware.
  if (await probe.until(() => restoring.statuses().some(isMoving), WAIT_MS.report)) {
    session.mayBeMoving = true;
    progress.rest = null;
    progress.rest = await bringToRest(session, connectedAtMs);
  }

  // Auto could set the motor going, so it waits for a motor that is at rest and has its own settings again.
  const isSafe = (progress.rest !== null || !session.mayBeMoving) && settingsLeft(session, progress).length === 0;
  if (isSafe || !session.autoWasOn) progress.isAutoBack = await restoreAuto(session);
}

function settingsLeft({ settings }: Session, { seenGroups }: Progress): string[] {
  return GROUPS.flatMap((group) => {
    const found = only(settings.found, settingsIn(group));
    const wrong = settings.differencesFrom(found);
    const lastSeen = describeValues(only(settings.present, namesIn(wrong)));
    if (seenGroups.has(group) && namesIn(wrong).length > 0) {
      return `The ${group} was left with ${lastSeen}. It should be: ${describeValues(wrong)}`;
    }
    const isInDoubt = !seenGroups.has(group) && (settings.unconfirmed.has(group) || namesIn(wrong).length > 0);
    return isInDoubt ? `The ${group} may not be as found. It should be: ${describeValues(found)}` : [];
  });
}

function whatIsLeft(session: Session, progress: Progress): string[] {
  const { probe, autoWasOn, motorClock } = session;
  const autoCommand = JSON.stringify(commandOf(autoWasOn ? 'autoOn' : 'autoOff'));
  const isAutoKnown = probe.isConnected && probe.status.autoMode === !autoWasOn;
  const auto = isAutoKnown ? `was left ${autoWasOn ? 'off' : 'on'}` : 'may not be as found';
  return [
    session.mayBeMoving && !progress.rest && `${WARNING} It was last ${describeStatus(probe.status)}.`,
    ...settingsLeft(session, progress),
    motorClock.wasSet && !progress.isClockBack && 'The clock may not be as found. Sync it in the app.',
    session.isProvokingFault && 'A fault that the check brought on may still be listed. Acknowledge it in the app.',
    !progress.isAutoBack &&
      (autoWasOn || probe.status.autoMode || session.mayBeMoving) &&
      `Auto ${auto}. It should be: ${autoCommand}`,
  ].filter((line) => typeof line === 'string');
}

/** Works over a new connection if need be, and cannot be interrupted. @returns the lines that say how the motor was left */
export async function restore(session: Session): Promise<{ lines: string[]; isRestored: boolean }> {
  const { probe, findings } = session;
  const progress: Progress = { rest: null, seenGroups: new Set(), isClockBack: false, isAutoBack: false };
  probe.signal = null;
  probe.guard = null;
  session.mayBeMoving ||= isMoving(probe.status);
  for (let tries = 1; tries <= ATTEMPTS; tries++) {
    try {
      await attempt(session, progress);
      break;
    } catch {
      // Whatever failed is still listed. A new connection also empties the motor's buffers of any half-sent message.
      await probe.disconnect();
    }
  }

  const left = whatIsLeft(session, progress);
  const faults = session.isProvokingFault ? [] : newFaults(session);
  const lines = [
    findings.verdictOn('stops') === 'broken' &&
      'The motor did not obey Stop as it should, and may start again. Cut its power before you work on it.',
    session.mayBeMoving ? progress.rest : 'The motor was not seen to move.',
    faults.length > 0 && `It raised fault ${faults.join(', ')} during the check, which is still listed.`,
    ...(left.length > 0 ? left : ['Its settings and Auto are as they were found.']),
    progress.isAutoBack && session.autoWasOn && 'With Auto on again, it may move by its own temperature rule.',
  ];
  return { lines: lines.filter((line) => typeof line === 'string'), isRestored: left.length === 0 };
}
