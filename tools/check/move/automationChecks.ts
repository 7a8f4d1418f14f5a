/** The moves that a motor makes by itself. The setpoint is put around the real temperature, and the clock at the times. */
import { KEYS } from '../../../src/motor/profile';
import { listen } from '../read/readChecks';
import type { RuleName } from '../rules';
import type { Session } from '../session';
import { describeStatus, fieldsOf, isMoving, numberOr } from '../traffic';
import { seconds, WAIT_MS } from '../waiting';
import { isAllowed } from '../write/ranges';
import { checkWrite } from '../write/settingChecks';
import { checkCountersHold, readCounters } from './counters';
import { WAYS, type Direction, type Driver } from './Driver';
import { checkStop, HOLD_MS } from './stopCheck';

/** With this, the band ends 2 °C either side of the setpoint. */
const HYSTERESIS_C = 4;
/** How far the air is above the setpoint. Each is 1 °C from the band's edge, to allow for drift. */
const AIR = { hot: 3, warm: 1, cool: -1, cold: -3 };
const ACTS_WITHIN_MS = 2 * WAIT_MS.slowLoop;
/** A firmware that acts at once has done so by this time. */
const PROMPT_MS = 3_000;
/** The clock is put this far ahead of a scheduled time. */
const LEAD_MS = 6_000;

function setpointFor({ session }: Driver, air: keyof typeof AIR): number {
  const ambientC = numberOr(fieldsOf(session.probe.latest('environment'))[KEYS.ambientTempC]);
  return Math.round((ambientC - AIR[air]) * 2) / 2;
}

function obstacleToTemperature(driver: Driver): string | null {
  const { settings, findings } = driver.session;
  const isInReach = (['hot', 'cold'] as const).every((air) => isAllowed('setpointC', setpointFor(driver, air)));
  if (findings.verdictOn('thermostat-write') === 'broken') {
    return 'the setpoint or the hysteresis is not stored rightly';
  }
  if (findings.verdictOn('auto-switches') !== 'kept') return 'Auto does not switch as asked';
  return (
    settings.obstacleTo('setpointC', 'hysteresisC') ??
    (isInReach ? null : 'no setpoint lies either side of the temperature')
  );
}

export const makeAir = (driver: Driver, air: keyof typeof AIR) =>
  driver.session.settings.require({ setpointC: setpointFor(driver, air), hysteresisC: HYSTERESIS_C });

/** Takes the air from the far side of the band, through it, and out. Only the last step may move the motor. */
async function checkCrossing(driver: Driver, direction: Direction): Promise<void> {
  const { probe, findings } = driver.session;
  const [far, inside, past] =
    direction === 'opening' ? (['cold', 'warm', 'hot'] as const) : (['hot', 'cool', 'cold'] as const);
  const describe = (air: keyof typeof AIR) =>
    `with the air ${Math.abs(AIR[air])} °C ${AIR[air] > 0 ? 'above' : 'below'} the setpoint and a hysteresis of ${HYSTERESIS_C} °C`;
  await driver.runToEnd(WAYS[direction].opposite);
  await makeAir(driver, far);
  const seen = probe.watch();
  await driver.switchAutoOn();

  for (const air of [far, inside]) {
    await makeAir(driver, air);
    if (!(await probe.until(() => seen.statuses().some(({ state }) => state === direction), PROMPT_MS))) continue;
    findings.judge('temperature-rule', `it began ${direction} ${describe(air)}`, seen);
    return driver.halt();
  }
  const crossing = probe.watch();
  const started = () => crossing.statuses().find(({ state }) => state === direction);
  await makeAir(driver, past);
  await probe.until(() => started() !== undefined, ACTS_WITHIN_MS);
  const tookMs = (started()?.atMs ?? NaN) - crossing.fromMs;
  findings.judge(
    'temperature-rule',
    !started() && `it did not begin ${direction} within ${seconds(ACTS_WITHIN_MS)} ${describe(past)}`,
    seen,
  );
  driver.isAutoPrompt = driver.isAutoPrompt !== false && tookMs <= PROMPT_MS;
  if (tookMs > PROMPT_MS)
    findings.skip('temperature-rule', 'that it stays still inside the band, because Auto is too slow to act');

  if (driver.status.state === direction) {
    const holdMs = direction === 'opening' ? HOLD_MS.longest : PROMPT_MS + tookMs;
    await checkStop(driver, { situation: `while ${direction} in Auto`, heading: direction, holdMs });
  }
  await driver.halt();
}

/** A run that Auto begins has to end, and be counted, like any other. */
async function checkWholeRunInAuto(driver: Driver): Promise<void> {
  const { session } = driver;
  const { probe, findings } = session;
  await driver.runToEnd('closing');
  await makeAir(driver, 'hot');
  const before = await readCounters(session);
  const seen = probe.watch();
  await driver.switchAutoOn();
  await probe.until(() => seen.statuses().some(isMoving), ACTS_WITHIN_MS);
  await driver.follow('opening', () => false);
  await probe.pause(WAIT_MS.store);
  const ending = `on a hot day it ended ${describeStatus(driver.status)}`;
  if (findings.judge('temperature-rule', !driver.isAtEnd('opening') && ending, seen)) {
    const isUncounted = (await readCounters(session)).openCycles === before.openCycles;
    if (isUncounted) findings.judge('counters', 'a run that Auto began was not counted');
    findings.judge('auto-switches', !driver.status.autoMode && 'Auto went off by itself', seen);
  }
  await driver.halt();
}

/** Switches the schedule on, with times that are hours away. @returns whether it is on */
async function enableDistantSchedule(session: Session): Promise<boolean> {
  const time = await session.motorClock.read();
  if (!time) return false;
  const [openTime, closeTime] = [6, 7].map((hours) => time().add(hours, 'h').format('HH:mm'));
  return checkWrite(session, { enabled: true, openTime, closeTime });
}

/**
 * Auto, the schedule's switch and the counters have to outlast the link. Auto is tried only where it can be kept from
 * moving the motor meanwhile.
 */
export async function checkReconnect(driver: Driver): Promise<void> {
  const { session } = driver;
  const { probe, findings, replies, settings } = session;
  const triesAuto = !obstacleToTemperature(driver);
  await driver.runToEnd('closing');
  const isScheduleOn = await enableDistantSchedule(session);
  if (triesAuto) {
    await makeAir(driver, 'cold');
    await driver.switchAutoOn();
  }
  await replies.settle();
  await readCounters(session);
  await probe.connect();
  const seen = probe.watch();
  await listen(probe);
  await checkCountersHold(session);
  await probe.refresh('status');
  if (triesAuto && (await probe.until(() => seen.statuses().length > 0))) {
    findings.judge('auto-switches', !driver.status.autoMode && 'Auto went off with the link', seen);
  } else findings.skip('auto-switches', 'that Auto outlasts the link');
  await driver.halt();
  if (!isScheduleOn) return;
  await settings.look('schedule');
  findings.judge('settings-hold', !settings.holds({ enabled: true }) && 'the schedule went off with the link', seen);
  await settings.require({ enabled: false });
}

export async function checkTemperatureRule(driver: Driver): Promise<void> {
  const obstacle = obstacleToTemperature(driver);
  if (obstacle) return driver.session.findings.skip('temperature-rule', obstacle);
  await checkCrossing(driver, 'opening');
  await checkWholeRunInAuto(driver);
  await checkCrossing(driver, 'closing');
}

interface ScheduleCase {
  direction: Direction;
  /** With Auto on, the temperature is made to ask for the opposite. */
  inAuto: boolean;
  enabled: boolean;
  limitMs: number;
}

/** Lets a scheduled time come. @returns how long after it the motor moved, or null if it did not */
async function passScheduledTime(
  driver: Driver,
  { direction, inAuto, enabled, limitMs }: ScheduleCase,
): Promise<number | null> {
  const { session } = driver;
  const { probe, findings, settings, motorClock } = session;
  if (inAuto) {
    await makeAir(driver, direction === 'opening' ? 'cold' : 'hot');
    await driver.runToEnd(WAYS[direction].opposite);
    await driver.switchAutoOn();
  } else await driver.makeRoom(direction);

  let time = await motorClock.read();
  if (!time) return null;
  const due = time().add(75, 's').startOf('minute');
  const [dueTime, otherTime] = [due, due.clone().add(12, 'h')].map((each) => each.format('HH:mm'));
  const times =
    direction === 'opening' ? { openTime: dueTime, closeTime: otherTime } : { openTime: otherTime, closeTime: dueTime };
  await checkWrite(session, { ...times, enabled });
  const skipMs = due.diff(time()) - LEAD_MS - settings.slowestMs.config;
  if (findings.verdictOn('set-clock') === 'kept' && skipMs > 0) {
    const running = time;
    time = () => running().add(skipMs, 'ms');
    await motorClock.set(time);
  }

  await probe.pause(due.diff(time()) - WAIT_MS.report);
  const seen = probe.watch();
  const moved = await probe.until(
    () => seen.statuses().some(({ state }) => state === direction),
    WAIT_MS.report + limitMs,
  );
  const lateMs = time().diff(due);
  // One scheduled run goes on to its end, to show that it keeps to the maximum opening. The others are stopped.
  if (moved && direction === 'opening' && !inAuto) await driver.follow(direction, () => false);
  await driver.halt();
  await settings.require({ enabled: false });
  // A firmware that treats the times as a window may have begun a run before the schedule was off.
  if (isMoving(driver.status)) await driver.halt();
  return moved ? Math.max(0, lateMs) : null;
}

export async function checkSchedule(driver: Driver): Promise<void> {
  const { probe, findings, settings, motorClock } = driver.session;
  const rules: RuleName[] = ['schedule-moves', 'schedule-without-auto'];
  const skip = (why: string) => rules.forEach((rule) => findings.skip(rule, why));
  const obstacle =
    settings.obstacleTo('enabled') ??
    (findings.verdictOn('schedule-write') === 'broken' && 'the schedule is not stored rightly');
  if (obstacle) return skip(obstacle);
  if (!(await motorClock.read()) || findings.verdictOn('set-clock') === 'broken') {
    return skip('the clock cannot be relied on');
  }

  const seen = probe.watch();
  const evidence = { traffic: () => seen.sent().filter(({ channel }) => channel === 'schedule') };
  const pass = (changes: Partial<ScheduleCase>) =>
    passScheduledTime(driver, {
      direction: 'opening',
      inAuto: false,
      enabled: true,
      limitMs: WAIT_MS.slowLoop,
      ...changes,
    });
  const noAuto =
    obstacleToTemperature(driver) ??
    (findings.verdictOn('temperature-rule') === 'broken' && 'Auto does not keep its rule');

  const withoutAutoMs = await pass({});
  const inAutoMs = noAuto ? null : await pass({ inAuto: true });
  const lateMs = withoutAutoMs ?? inAutoMs;
  if (lateMs === null && motorClock.text.endsWith('Z')) {
    return skip('it did not move, but its clock is in UTC and its schedule may not be');
  }
  if (noAuto) findings.skip('schedule-moves', `with Auto on: ${noAuto}`);
  else {
    findings.judge(
      'schedule-moves',
      inAutoMs === null && 'in Auto, on a cold day, it did not open at the opening time',
      evidence,
    );
  }
  if (lateMs === null && !noAuto) {
    return findings.skip('schedule-without-auto', 'the schedule does not run with Auto on either');
  }
  findings.judge(
    'schedule-without-auto',
    withoutAutoMs === null && 'with Auto off, it did not open at the opening time',
    evidence,
  );
  if (lateMs === null) return;

  const inAuto = withoutAutoMs === null;
  const closes = (await pass({ direction: 'closing', inAuto })) !== null;
  findings.judge('schedule-moves', !closes && 'it did not close at the closing time', evidence);
  const limitMs = lateMs > PROMPT_MS ? WAIT_MS.slowLoop : 2 * PROMPT_MS;
  const ignoresSwitch = (await pass({ inAuto, enabled: false, limitMs })) !== null;
  findings.judge('schedule-moves', ignoresSwitch && 'it opened at the opening time with the schedule off', evidence);
}
