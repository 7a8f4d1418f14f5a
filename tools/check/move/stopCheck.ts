/** What a Stop has to do. Like Matter's test of a window covering, it allows for coasting, and looks again later. */
import { describeStatus, isMoving, type Status } from '../traffic';
import { seconds, WAIT_MS } from '../waiting';
import { MOTION_MS, WAYS, type Direction, type Driver } from './Driver';

/** With less travel ahead than this, reaching the end says nothing of whether Stop was obeyed. */
const LEAST_ROOM_MS = 1_000;

/** More than the electronics alone would draw. */
const IDLE_MA = 200;

/** How long a stopped motor is watched. The longest is for a firmware that takes a run up again on a timer. */
export const HOLD_MS = { short: 2_000, usual: 10_000, longest: WAIT_MS.slowLoop };

interface StopCase {
  /** Follows "after a Stop", as in "while opening". */
  situation: string;
  /** The way that the motor would go on without the Stop. */
  heading: Direction | null;
  /** How long the motor is watched once it should be at rest. */
  holdMs: number;
}

/** When the motor last reported a change of state or position. */
function lastChangeMs(before: Status, statuses: Status[], otherwise: number): number {
  const differs = (status: Status, index: number) => {
    const previous = statuses[index - 1] ?? before;
    return status.state !== previous.state || status.positionPct !== previous.positionPct;
  };
  return statuses.findLast(differs)?.atMs ?? otherwise;
}

/** Sends Stop and judges it. It ends the check if the motor does not stop. @returns false if it could not be told */
export async function checkStop(driver: Driver, { situation, heading, holdMs }: StopCase): Promise<boolean> {
  const { probe, findings, replies } = driver.session;
  const before = driver.status;
  const seen = probe.watch();
  const fail = (what: string) =>
    driver.fail('stops', `after a Stop ${situation}, at ${before.positionPct} %, ${what}`, seen);

  await driver.command('stop', () => false, MOTION_MS.coast);
  if (isMoving(driver.status)) fail(`it was still ${describeStatus(driver.status)} ${seconds(MOTION_MS.coast)} later`);
  const stop = seen.sent().at(-1);
  await replies.settle();
  await probe.refresh('status');
  const rest = driver.status;

  const tookMs = lastChangeMs(before, seen.statuses(), seen.fromMs) - seen.fromMs;

  // In the middle of a reversal it may still be coasting the old way.
  const isReversing = heading !== null && before.state !== heading;
  const stray = seen.statuses().find((status) => isMoving(status) && status.state !== heading);
  if (stray && !isReversing) fail(`it was ${describeStatus(stray)}`);
  if (heading && driver.isAtEnd(heading)) {
    const roomMs = driver.msFor(driver.leftPct(heading, before));
    // A coarse position can show the end well before the mechanism is there.
    const hasRunOut = rest.state === WAYS[heading].endState || tookMs >= roomMs / 2;
    if (hasRunOut && Math.min(tookMs, roomMs) >= LEAST_ROOM_MS) fail(`it ran on to the end, ${describeStatus(rest)}`);
    if (hasRunOut) {
      findings.skip('stops', `${situation}, the end of travel was too near`);
      return false;
    }
  }

  const later = probe.watch();
  const stirs = (status: Status) => isMoving(status) || Math.abs(status.positionPct - rest.positionPct) > 1;
  if (!(await probe.until(() => stirs(driver.status), holdMs))) await probe.refresh('status');
  const stirred = [rest, ...later.statuses()].find(stirs);
  if (stirred) fail(`it rested at ${rest.positionPct} %, and then was ${describeStatus(stirred)}`);

  // A firmware that only says it has stopped may give itself away by its current.
  const restMa = Math.abs(later.statuses().at(-1)?.currentMa ?? NaN);
  if (isMoving(before) && restMa > Math.max(IDLE_MA, Math.abs(before.currentMa) * 0.8)) {
    findings.judge('motor-current', `it is still ${restMa} mA long after a Stop`, seen);
  }

  // Within a few per cent of an end, a firmware may round to it.
  const isFalseEnd = (end: Direction) => rest.state === WAYS[end].endState && driver.leftPct(end) > driver.stepPct + 3;
  const claimsAnEnd = isFalseEnd('opening') || isFalseEnd('closing');
  findings.judge('stops', claimsAnEnd && `after a Stop it says ${describeStatus(rest)}`, seen);
  if (isMoving(before)) {
    driver.coastMs = Math.max(driver.coastMs, Math.min(tookMs, MOTION_MS.coast));
    if (stop) replies.judgeObeyed(stop);
  }
  return true;
}
