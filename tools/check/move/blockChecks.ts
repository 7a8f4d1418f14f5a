/** What keeps a motor from moving. Each block is brought on by setting its threshold past the present reading. */
import { FAULT_CODES, KEYS, REFUSALS } from '../../../src/motor/profile';
import { SETTINGS } from '../../../src/motor/protocol/settings';
import { commandOf, type CommandName } from '../Replies';
import type { RuleName } from '../rules';
import { batteryPctOf, newFaults, type Session } from '../session';
import { isMoving, refusalOf } from '../traffic';
import { CheckEnded, seconds, WAIT_MS } from '../waiting';
import { clearProvokedFaults } from '../write/putBack';
import { checkWrite } from '../write/settingChecks';
import { makeAir } from './automationChecks';
import { WAYS, type Direction, type Driver } from './Driver';

const UNUSED_FAULT_CODE = 9_999;
/** A firmware may overlook a high current for this long, as it starts. */
const INRUSH_MS = 3_000;
/** So that a battery which is charging does not pass the threshold meanwhile. */
const BATTERY_MARGIN_PCT = 3;

/** @returns the motor's reason for refusing, if it gave one */
async function checkBlocked(
  driver: Driver,
  rule: RuleName,
  direction: Direction,
  command: CommandName = WAYS[direction].command,
): Promise<string | null> {
  const { probe, findings, replies } = driver.session;
  const seen = probe.watch();
  // The state of a motor with a fault may say only that, so its position is watched too.
  const leftPct = driver.leftPct(direction);
  const isUnderWay = () => seen.statuses().some(isMoving) || driver.leftPct(direction) < leftPct - 1;
  const hasMoved = await driver.command(command, isUnderWay, WAIT_MS.report);
  findings.judge(rule, hasMoved && `it moved on ${command}`, seen);
  if (!hasMoved) await replies.settle();
  const refusal = refusalOf(seen.sent().at(-1)?.reply);
  const stopping = probe.watch();
  await driver.halt();
  const { reply } = stopping.sent().at(-1) ?? {};
  const stopRefusal = refusalOf(reply);
  const isBlocked = stopRefusal === REFUSALS.lowBattery || stopRefusal === REFUSALS.fault;
  if (reply) findings.judge('stop-never-blocked', isBlocked && `it was refused with ${stopRefusal}`, stopping);
  return refusal;
}

/** Done before the block, under which a firmware may refuse a new setpoint. */
async function prepareToOpen(driver: Driver): Promise<void> {
  await driver.makeRoom('opening');
  if (driver.isAutoPrompt) await makeAir(driver, 'hot');
}

/** @param blockRule the rule by which this block has to hold back Open too */
async function checkAutoIsHeld(driver: Driver, blockRule: RuleName): Promise<void> {
  const { findings } = driver.session;
  if (!driver.isAutoPrompt) findings.skip('block-holds-auto', 'Auto was not seen to act at once');
  else if (findings.verdictOn(blockRule) === 'kept')
    await checkBlocked(driver, 'block-holds-auto', 'opening', 'autoOn');
}

async function endProvoking(session: Session): Promise<void> {
  await clearProvokedFaults(session);
  if (session.isProvokingFault) throw new CheckEnded('a fault that the check brought on did not clear');
}

export async function checkLowBattery(driver: Driver): Promise<void> {
  const { session } = driver;
  const { probe, findings, settings } = session;
  const lowBatteryPct = SETTINGS.lowBatteryPct.max;
  const isInReach = batteryPctOf(session) <= lowBatteryPct - BATTERY_MARGIN_PCT;
  const obstacle =
    settings.obstacleTo('lowBatteryPct') ??
    (!isInReach && `needs a battery at ${lowBatteryPct - BATTERY_MARGIN_PCT} % or less`);
  if (obstacle) {
    findings.skip('stop-never-blocked', 'on a low battery');
    findings.skip('block-holds-auto', 'on a low battery');
    return findings.skip('low-battery-blocks', obstacle);
  }

  // Only Open is tried: a firmware may well let a door close on its last charge.
  await prepareToOpen(driver);
  session.isProvokingFault = true;
  if (await checkWrite(session, { lowBatteryPct })) {
    const seen = probe.watch();
    const refusal = await checkBlocked(driver, 'low-battery-blocks', 'opening');
    const isForItsFault = refusal === REFUSALS.fault && newFaults(session).length > 0;
    const isOtherWord = refusal !== null && refusal !== REFUSALS.lowBattery && !isForItsFault;
    findings.judge('low-battery-blocks', isOtherWord && `it was refused with ${refusal}`, seen);
    await checkAutoIsHeld(driver, 'low-battery-blocks');
  } else findings.skip('low-battery-blocks', 'the motor did not take a higher threshold');
  await settings.require({ lowBatteryPct: settings.found.lowBatteryPct });
  await endProvoking(session);
}

/** @returns whether the motor now has a fault */
async function checkTrip(driver: Driver, overcurrentMa: number): Promise<boolean> {
  const { session } = driver;
  const { probe, findings } = session;
  const seen = probe.watch();
  const hasFault = () => newFaults(session).length > 0;
  const over = () =>
    seen.statuses().filter((status) => isMoving(status) && Math.abs(status.currentMa) > overcurrentMa * 1.2);
  const overMs = () => (over().at(-1)?.atMs ?? 0) - (over()[0]?.atMs ?? 0);
  await driver.command('open', () => hasFault() || isMoving(driver.status), WAIT_MS.store);
  await probe.until(() => hasFault() || driver.isAtEnd('opening') || overMs() > INRUSH_MS, INRUSH_MS * 2);
  const ranOn = overMs() > INRUSH_MS;
  const endedEarly = !isMoving(driver.status) && !driver.isAtEnd('opening');
  // A motor that has tripped is left alone until it lists its fault, in case Stop would clear that.
  if (!endedEarly) await driver.halt();
  const wasNotified = await probe.until(hasFault);
  if (!wasNotified) await probe.refresh('faults');

  if (ranOn) findings.judge('overcurrent-trips', `it ran on for ${seconds(overMs())} above ${overcurrentMa} mA`, seen);
  else if (endedEarly || hasFault()) {
    const problem = hasFault()
      ? !wasNotified && 'the fault was listed only when asked for'
      : 'it stopped, but lists no fault';
    findings.judge('overcurrent-trips', problem, seen);
  } else findings.skip('overcurrent-trips', 'a run is too short, or draws too little');
  return hasFault();
}

/** A firmware may clear a fault by itself once its cause has gone. */
const faultStays = async (session: Session) =>
  !(await session.probe.until(() => newFaults(session).length === 0, 1_000));

async function checkAcknowledging(driver: Driver): Promise<void> {
  const { session } = driver;
  const { probe, findings, replies } = session;
  const seen = probe.watch();
  const judge = (problem: string | false) => findings.judge('fault-acknowledged', problem, seen);
  await replies.ask('command', commandOf('acknowledge', { [KEYS.code]: UNUSED_FAULT_CODE }));
  judge(!(await faultStays(session)) && `acknowledging code ${UNUSED_FAULT_CODE} cleared it`);
  await clearProvokedFaults(session);
  judge(session.isProvokingFault && 'it stayed listed, although its cause had gone');
  if (await probe.until(() => seen.statuses().some(isMoving))) {
    driver.fail('stops', 'it moved again after a Stop, once its fault was acknowledged', seen);
  }
}

export async function checkOvercurrent(driver: Driver): Promise<void> {
  const { session } = driver;
  const { probe, findings, settings } = session;
  const rules: RuleName[] = ['overcurrent-trips', 'overcurrent-code', 'fault-blocks', 'fault-acknowledged'];
  const obstacle = settings.obstacleTo('overcurrentMa');
  if (obstacle) {
    findings.skip('block-holds-auto', 'under a fault');
    return findings.skipUntouched(rules, obstacle);
  }

  await prepareToOpen(driver);
  session.isProvokingFault = true;
  const { isInPlace } = await settings.put({ overcurrentMa: SETTINGS.overcurrentMa.min });
  const hasTripped = isInPlace && (await checkTrip(driver, SETTINGS.overcurrentMa.min));
  if (hasTripped && (await faultStays(session))) {
    const seen = probe.watch();
    await driver.halt();
    if (newFaults(session).length === 0) findings.judge('fault-acknowledged', 'Stop cleared the fault', seen);
  } else await driver.halt();
  await settings.require({ overcurrentMa: settings.found.overcurrentMa });

  if (hasTripped) {
    const codes = newFaults(session);
    const otherCode = !codes.includes(FAULT_CODES.overcurrent) && codes.length > 0;
    findings.judge('overcurrent-code', otherCode && `it is ${codes.join(', ')}, and not ${FAULT_CODES.overcurrent}`);
    for (const direction of ['opening', 'closing'] as const) {
      if (driver.leftPct(direction) > 0 && (await faultStays(session))) {
        await checkBlocked(driver, 'fault-blocks', direction);
      }
    }
    if (await faultStays(session)) await checkAutoIsHeld(driver, 'fault-blocks');
    if (await faultStays(session)) await checkAcknowledging(driver);
  }
  if (findings.verdictOn('fault-blocks') !== 'kept') findings.skip('block-holds-auto', 'under a fault');
  findings.skipUntouched(rules, hasTripped ? 'the fault cleared by itself' : 'no fault could be brought on');
  await endProvoking(session);
}
