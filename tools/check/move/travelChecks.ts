/** The first Stop, whole runs with what they report and count, and a lowered maximum opening. */
import { REFUSALS } from '../../../src/motor/profile';
import { SETTINGS } from '../../../src/motor/protocol/settings';
import type { Stretch } from '../Probe';
import type { Session } from '../session';
import { describeStatus, isMoving, refusalOf } from '../traffic';
import { CheckEnded, seconds, WAIT_MS } from '../waiting';
import { judgeCounters, readCounters } from './counters';
import { MOTION_MS, type Direction, type Driver } from './Driver';
import { checkStop, HOLD_MS } from './stopCheck';

/** The spec's 1 s, and a little for the radio. */
const REPORTED_WITHIN_MS = 1_200;
/** Reports arrive in step with the connection interval, so a measured rate is a little off the motor's own. */
const STATUS_HZ = { min: 0.5 * 0.8, max: 50 * 1.2 };

/** Only for a start after a long rest, because a firmware may hold off for a while after a run. */
function judgeDelay({ findings }: Session, direction: Direction, seen: Stretch): void {
  const reportedAtMs = seen.statuses().find(({ state }) => state === direction)?.atMs ?? NaN;
  const delayMs = reportedAtMs - (seen.sent().findLast(({ atMs }) => atMs <= reportedAtMs)?.atMs ?? NaN);
  findings.judge('moves', delayMs > REPORTED_WITHIN_MS && `${direction} was reported after ${seconds(delayMs)}`, seen);
}

/** Nothing else is tried until a Stop has been seen to work. */
export async function checkFirstStop(driver: Driver): Promise<void> {
  const { session } = driver;
  const { probe } = session;
  const whole = probe.watch();
  let hasMoved = false;
  // A motor that has reported nothing yet may be at either end.
  const isLow = driver.status.positionPct < driver.spanPct / 2;
  for (const direction of isLow ? (['opening', 'closing'] as const) : (['closing', 'opening'] as const)) {
    if (direction === 'opening') await driver.setCeiling(driver.spanPct);
    const seen = probe.watch();
    if (!(await driver.tryToStart(direction, WAIT_MS.store))) {
      await driver.halt();
      if (driver.leftPct(direction) > driver.stepPct) break;
      continue;
    }
    if (!hasMoved) judgeDelay(session, direction, seen);
    hasMoved = true;
    await probe.pause(Math.min(1_500, driver.msFor(driver.leftPct(direction)) * 0.1));
    if (await checkStop(driver, { situation: `while ${direction}`, heading: direction, holdMs: HOLD_MS.longest }))
      return;
  }
  if (hasMoved) {
    throw new CheckEnded('its runs are too short to tell a Stop from the end of travel. Raise its maximum opening');
  }
  const refusal = whole
    .replies()
    .map(refusalOf)
    .find((word) => word !== null && word !== REFUSALS.busy);
  if (!probe.latest('environment') && (refusal ?? REFUSALS.lowBattery) === REFUSALS.lowBattery) {
    throw new CheckEnded('the motor did not move, and its battery may be low');
  }
  driver.fail('moves', refusal ? `a move was refused with ${refusal}` : 'no movement was reported', whole);
}

/** Runs from one end to the other, and judges the reports on the way. @returns how long it took, at least and at most */
async function checkRun(driver: Driver, direction: Direction): Promise<{ leastS: number; mostS: number }> {
  const { probe, findings } = driver.session;
  const seen = probe.watch();
  await driver.runToEnd(direction);
  const statuses = seen.statuses();
  const moving = statuses.filter(({ state }) => state === direction);
  const movingMs = (moving.at(-1)?.atMs ?? 0) - (moving[0]?.atMs ?? 0);
  const endedAtMs = statuses[statuses.findLastIndex(isMoving) + 1]?.atMs ?? NaN;
  const runMs = endedAtMs - (moving[0]?.atMs ?? NaN);
  judgeDelay(driver.session, direction, seen);

  const left = moving.map((status) => driver.leftPct(direction, status));
  const { stepPct } = driver;
  const goesBack = left.some((pct, index) => pct > (left[index - 1] ?? pct) + stepPct);
  findings.judge('moves', goesBack && `the position went the wrong way while ${direction}`, seen);
  if (runMs >= 2_000) {
    const hz = (moving.length * 1000) / runMs;
    const isTooRare = hz < STATUS_HZ.min && new Set(left).size < driver.ceilingPct - 1;
    findings.judge('status-rate', (isTooRare || hz > STATUS_HZ.max) && `it came at ${hz.toFixed(1)} Hz`, seen);
    const showsProgress = left.some((pct) => pct > 0 && pct < driver.ceilingPct) || driver.ceilingPct <= 10;
    findings.judge('moves', !showsProgress && `no position between the ends was reported while ${direction}`, seen);
  } else findings.skip('status-rate', 'a run is too short');
  if (moving.length > 1 && !Number.isNaN(driver.status.currentMa)) {
    findings.judge(
      'motor-current',
      moving.every(({ currentMa }) => currentMa === 0) && `it is 0 while ${direction}`,
      seen,
    );
  }
  return { leastS: movingMs / 1000, mostS: (endedAtMs - seen.fromMs) / 1000 };
}

/** One run each way. The rests between them let a firmware store its counters, and be ready to start at once. */
export async function checkFullCycle(driver: Driver): Promise<void> {
  const { session } = driver;
  const { probe } = session;
  await probe.pause(MOTION_MS.reverse);
  const first = await readCounters(session);
  let before = first;

  for (const direction of ['opening', 'closing'] as const) {
    const run = await checkRun(driver, direction);
    await probe.pause(direction === 'opening' ? MOTION_MS.reverse : WAIT_MS.store);
    const after = await readCounters(session);
    judgeCounters(session, { first, before, after, direction, ...run });
    before = after;
  }
}

export async function checkLoweredLimit(driver: Driver): Promise<void> {
  const { probe, findings, settings } = driver.session;
  const { ceilingPct } = driver;
  const loweredPct = Math.max(SETTINGS.maxOpenPct.min, Math.floor((ceilingPct * 0.7) / 10) * 10);
  await driver.runToEnd('opening');
  if (ceilingPct < SETTINGS.maxOpenPct.max) findings.judge('position-limit', false);
  const obstacle =
    settings.obstacleTo('maxOpenPct') ?? (ceilingPct - loweredPct < 5 && 'the maximum opening cannot go lower');
  if (obstacle) return findings.skip('position-limit', obstacle);

  const seen = probe.watch();
  await settings.require({ maxOpenPct: loweredPct });
  await probe.pause(2_000);
  const moved = seen.statuses().find(isMoving);
  if (moved) driver.fail('stays-at-rest', `on a lowered maximum opening it was ${describeStatus(moved)}`, seen);

  const isThere = () =>
    driver.status.positionPct <= loweredPct && driver.status.positionPct >= loweredPct - driver.stepPct;
  // The way down to a lowered limit is often a code path of its own, so it is stopped once too.
  await driver.command('open', () => isMoving(driver.status), MOTION_MS.reverse);
  await driver.halt();
  await driver.command('open', () => isMoving(driver.status), MOTION_MS.reverse);
  await probe.until(() => !isMoving(driver.status), driver.patienceMs + driver.msFor(ceilingPct - loweredPct) * 3);
  const problem =
    !(await probe.until(isThere, MOTION_MS.coast)) &&
    `open, under a maximum lowered to ${loweredPct} %, left it ${describeStatus(driver.status)}`;
  findings.judge('position-limit', problem, seen);
  await driver.halt();
  await settings.require({ maxOpenPct: ceilingPct });
}
