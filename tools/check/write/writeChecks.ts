/** The checks that change settings. None of them should move the motor. */
import { KEYS, REFUSALS } from '../../../src/motor/profile';
import { listen } from '../read/readChecks';
import { commandOf, isRefused } from '../Replies';
import { runSteps, type Session } from '../session';
import { describeStatus, faultsOf, isMoving, refusalOf, type Json } from '../traffic';
import { CheckEnded, WAIT_MS } from '../waiting';
import type { Time } from './MotorClock';
import { GROUPS } from './MotorSettings';
import { restoreClock, restoreGroup } from './putBack';
import { describeValues, namesIn, only, onTheWire } from './ranges';
import { changeSlightly, checkRanges, checkWrite, nextTo } from './settingChecks';

const SMALL_PACKET_BYTES = 8;
/** The clock is set to another time zone and a slightly different moment, so that ignoring either shows. */
const CLOCK_SHIFT = { seconds: 90, offsetMinutes: 60 };

async function switchAutomationOff(session: Session): Promise<void> {
  const { probe, findings, replies, settings } = session;
  const seen = probe.watch();
  await replies.ask('command', commandOf('autoOff'));
  const isAutoOff = () =>
    probe.status.autoMode === false || (probe.status.autoMode === undefined && !session.autoWasOn);
  if (!(await probe.until(isAutoOff, WAIT_MS.store))) {
    findings.judge('auto-switches', probe.status.autoMode && 'at rest, Auto did not go off', seen);
    throw new CheckEnded('Auto was not seen to go off, so a new setpoint could move the motor');
  }
  if (settings.present.enabled === true) await checkWrite(session, { enabled: false });
}

/** Ends the check as soon as the motor moves, which nothing that is written here should make it do. */
function guardRest({ probe, findings, settings }: Session): () => void {
  const seen = probe.watch();
  return () => {
    if (!isMoving(probe.status)) return;
    const hasOwnReason = settings.present.enabled === true || seen.statuses().some((each) => each.hasActiveInput);
    const lastWrite = { traffic: () => seen.traffic().filter(({ atMs }) => atMs >= (probe.sent.at(-1)?.atMs ?? 0)) };
    if (!hasOwnReason) findings.judge('stays-at-rest', `it is ${describeStatus(probe.status)}`, lastWrite);
    throw new CheckEnded('the motor began to move unasked');
  };
}

async function checkReportOnChange({ probe, findings, settings }: Session): Promise<void> {
  const obstacle = settings.obstacleTo('setpointC');
  if (obstacle) return findings.skip('report-on-change', obstacle);
  const seen = probe.watch();
  const values = { setpointC: nextTo('setpointC', settings.number('setpointC')) };
  const sent = await settings.send(values);
  const cameUnasked = !isRefused(sent) && (await probe.until(() => settings.holds(values), WAIT_MS.slowLoop));
  if (await settings.comeIntoPlace(values, sent)) {
    findings.judge('report-on-change', !cameUnasked && 'a new setpoint came only when asked for', seen);
  } else findings.skip('report-on-change', 'no new setpoint was stored');
}

async function checkFraming(session: Session): Promise<void> {
  const { probe, findings, replies, settings } = session;
  // Always another value than the one that the motor holds, so that a write which is ignored shows.
  const change = () => ({ overcurrentMa: settings.number('overcurrentMa') === 4_000 ? 4_100 : 4_000 });
  if (!(await checkWrite(session, change()))) {
    return findings.skipUntouched(['split-write', 'fragment-dropped'], 'a plain write to Config did not pass');
  }
  await checkWrite(session, change(), { rule: 'split-write', packetBytes: SMALL_PACKET_BYTES });

  const values = change();
  const seen = probe.watch();
  await probe.sendText('config', JSON.stringify(onTheWire(values)).slice(0, 3));
  replies.forgetUnsettled();
  const sent = await probe.send('config', onTheWire(values));
  await probe.pause(WAIT_MS.report);
  replies.forgetUnsettled();
  const isBusy = refusalOf(seen.replies().at(-1)) === REFUSALS.busy;
  const isTaken = isBusy || (await settings.comeIntoPlace(values, sent));
  const gotReply = findings.verdictOn('replies') === 'kept' && seen.replies().length > 1;
  findings.judge('fragment-dropped', isTaken ? gotReply && 'it got a reply' : 'the message after it was lost', seen);
}

async function checkUnknown(session: Session): Promise<void> {
  const { probe, findings, replies } = session;
  const cases: ['unknown-field' | 'unknown-command', 'config' | 'command', Json][] = [
    ['unknown-field', 'config', { noSuchField: 1 }],
    ['unknown-command', 'command', { [KEYS.command]: 'noSuchCommand' }],
  ];
  for (const [rule, channel, message] of cases.filter(([, each]) => probe.can(each, 'write'))) {
    const seen = probe.watch();
    const { reply } = await replies.ask(channel, message);
    const refusal = refusalOf(reply);
    if (!reply) findings.skip(rule, 'no reply came');
    // The spec lets a firmware ignore an unknown field.
    else if (!refusal && rule === 'unknown-field') findings.skip(rule, 'the motor accepts unknown fields');
    else findings.judge(rule, refusal !== REFUSALS.unsupported && `the reply is not ${REFUSALS.unsupported}`, seen);
  }
}

/** @returns the time that the clock was set to, if it was */
async function checkClock(session: Session): Promise<Time | null> {
  const { probe, findings, replies, settings, motorClock, faultsAsFound } = session;
  const skip = (why: string) => {
    findings.skip('set-clock', why);
    return null;
  };
  const { found } = motorClock;
  if (!found) return skip('the clock could not be put back as it was found');
  if (settings.present.enabled === true) return skip('a moved clock could set off the schedule');
  if (!faultsOf(probe.latest('faults')) || faultsAsFound.length > 0) return skip('setting it could clear a real fault');

  const offset = found().utcOffset();
  const otherOffset = offset + (offset > 0 ? -CLOCK_SHIFT.offsetMinutes : CLOCK_SHIFT.offsetMinutes);
  const time = () => found().add(CLOCK_SHIFT.seconds, 's').utcOffset(otherOffset);
  const seen = probe.watch();
  const { sent, isInPlace } = await motorClock.set(time);
  if (refusalOf(sent.reply) === REFUSALS.unsupported) return skip('the clock cannot be set');
  findings.judge('set-clock', !isInPlace && `it shows ${motorClock.text} and not ${time().format()}`, seen);
  if (isInPlace) replies.judgeObeyed(sent);
  return isInPlace ? time : null;
}

async function checkHolding(session: Session): Promise<void> {
  const { probe, findings, settings, motorClock } = session;
  for (const group of GROUPS) await changeSlightly(session, group);
  const time = await checkClock(session);
  const written = only(settings.present, namesIn(settings.differencesFrom(settings.found)));
  await probe.pause(WAIT_MS.store);

  await probe.connect();
  const seen = probe.watch();
  await listen(probe);
  for (const group of GROUPS) {
    if (!(await settings.look(group))) findings.skip('settings-hold', `the motor did not report its ${group} again`);
  }
  const lost = settings.differencesFrom(written);
  const problem = `${describeValues(lost)} became ${describeValues(only(settings.present, namesIn(lost)))}`;
  if (namesIn(written).length > 0) findings.judge('settings-hold', namesIn(lost).length > 0 && problem, seen);
  if (time && !(await motorClock.shows(time))) {
    findings.judge('set-clock', `a little later it shows ${motorClock.text} and not ${time().format()}`, seen);
  }
}

/** The schedule stays off, because it could move the motor. */
async function putSettingsBack(session: Session): Promise<void> {
  for (const group of ['config', 'thermostat'] as const) await restoreGroup(session, group, session.settings.found);
  await restoreClock(session);
}

export async function runWriteChecks(session: Session): Promise<void> {
  const { probe, findings } = session;
  probe.guard = guardRest(session);
  await runSteps(session, [
    ['Switching Auto and the schedule off', () => switchAutomationOff(session)],
    ['Config', () => checkRanges(session, 'config')],
    [
      'The setpoint and the hysteresis',
      () => checkRanges(session, 'thermostat').then(() => checkReportOnChange(session)),
    ],
    ['The schedule', () => checkRanges(session, 'schedule')],
    ['Split, broken and unknown messages', () => checkUnknown(session).then(() => checkFraming(session))],
    ['The clock, and a reconnect', () => checkHolding(session)],
    ['Putting the settings back', () => putSettingsBack(session)],
  ]);
  if (probe.statuses.length > 0) findings.judge('stays-at-rest', false);
}
