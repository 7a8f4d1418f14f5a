/** The checks that run the motor, and what is said before they do. */
import { REFUSALS } from '../../../src/motor/profile';
import { commandOf } from '../Replies';
import { MOVE_RULES, namesOf } from '../rules';
import { batteryPctOf, newFaults, runSteps, type Session } from '../session';
import { activeFaultsOf, describeStatus, faultsOf, isMoving, isReadable, refusalOf } from '../traffic';
import { CheckEnded, seconds } from '../waiting';
import { describeValues, namesIn, only } from '../write/ranges';
import { checkReconnect, checkSchedule, checkTemperatureRule } from './automationChecks';
import { checkLowBattery, checkOvercurrent } from './blockChecks';
import { commandSteps } from './commandChecks';
import { Driver } from './Driver';
import { checkFirstStop, checkFullCycle, checkLoweredLimit } from './travelChecks';

const WARNING_MS = 5_000;
/** What the steps add up to on a motor that acts at once: their waits, and their runs from end to end of the span. */
const EFFORT = { fixedMs: 400_000, spans: 7, starts: 70 };

function obstacleToMoving(session: Session): string | null {
  const { probe, settings } = session;
  const unrestored = only(settings.differencesFrom(settings.found), [
    'travelTimeS',
    'maxOpenPct',
    'overcurrentMa',
    'maxRunS',
  ]);
  if (!faultsOf(probe.latest('faults'))) return 'the fault list could not be read';
  if (activeFaultsOf(probe.latest('faults')).length > 0) return 'a fault is unacknowledged';
  if (batteryPctOf(session) < settings.number('lowBatteryPct')) return 'the battery is low';
  if (probe.status.hasActiveInput) return 'a wired input is active';
  return namesIn(unrestored).length > 0 ? `${describeValues(unrestored)} could not be put back` : null;
}

/** Ends the check when the motor passes its limit, or when something other than the check acts on it. */
function guardMoves(driver: Driver): () => void {
  const { session } = driver;
  const { probe, settings } = session;
  const lowBatteryPct = settings.number('lowBatteryPct');
  let seen = probe.watch();
  let wasMoving = false;
  // The motor may begin above its limit, which counts only once it has been within it.
  let withinPct: number | null = null;
  return () => {
    const fresh = seen;
    seen = probe.watch();
    for (const status of fresh.statuses()) {
      if (!isReadable(status)) throw new CheckEnded('its Status cannot be read');
      if (status.hasActiveInput) throw new CheckEnded('a wired input became active');
      if (wasMoving && status.state === 'fault' && !session.isProvokingFault) {
        throw new CheckEnded('the motor raised a fault');
      }
      wasMoving = isMoving(status);
      if (status.positionPct <= driver.ceilingPct) withinPct = driver.ceilingPct;
      else if (withinPct === driver.ceilingPct) {
        driver.fail(
          'position-limit',
          `it is ${describeStatus(status)} with a maximum opening of ${withinPct} %`,
          fresh,
        );
      }
    }
    if (batteryPctOf(session) < lowBatteryPct) throw new CheckEnded('the battery ran low');
    if (!session.isProvokingFault && newFaults(session).length > 0) throw new CheckEnded('the motor raised a fault');
  };
}

/** Said before anything is written, so that nobody walks up to the mechanism while the settings are being checked. */
export function announceMoves(session: Session): void {
  const driver = new Driver(session);
  const { spanPct, limitPct } = driver;
  const { positionPct } = driver.status;
  const isKnown = !Number.isNaN(positionPct);
  const travelPct = 2 * (isKnown ? positionPct : limitPct) + EFFORT.spans * spanPct;
  const minutes = Math.ceil((EFFORT.fixedMs + driver.msFor(travelPct)) / 60_000);
  const home = isKnown ? `about ${positionPct} %` : 'about where it is now';
  const lines = [
    'Then the motor will move. KEEP THE OPENING CLEAR until the check has ended, even while the motor stands still.',
    `It will close fully, run to and fro between closed and ${spanPct} % open, and go back to ${home}.`,
    `That takes about ${minutes} minutes and ${EFFORT.starts} starts, or longer if it is slow to reply, reverse or act in Auto.`,
  ];
  session.print(lines.join('\n'));
}

async function goBack(driver: Driver, homePct: number): Promise<void> {
  await driver.setCeiling(driver.limitPct);
  if (homePct > driver.status.positionPct) await driver.runUntilLeft('opening', driver.limitPct - homePct);
  else await driver.runUntilLeft('closing', homePct);
}

export async function runMoveChecks(session: Session): Promise<void> {
  const { probe, findings, replies } = session;
  const refuse = (why: string) => {
    findings.skipUntouched(namesOf(MOVE_RULES), why);
    throw new CheckEnded(`the motor was not moved, because ${why}`);
  };
  const obstacle = obstacleToMoving(session);
  if (obstacle) refuse(obstacle);

  const driver = new Driver(session);
  const { positionPct } = driver.status;
  const seen = probe.watch();
  probe.guard = guardMoves(driver);
  session.print(`The motor will move in ${seconds(WARNING_MS)}. Ctrl+C stops it.`);
  // The word for Stop cannot be learnt by listening, so it is tried before it is needed.
  const { reply } = await replies.ask('command', commandOf('stop'));
  if (refusalOf(reply) === REFUSALS.unsupported) refuse('it does not know the word that profile.ts has for Stop');
  if (await probe.until(() => isMoving(driver.status), WARNING_MS)) {
    driver.fail('stops', `after a Stop at rest, it is ${describeStatus(driver.status)}`, seen);
  }

  // A motor that reports only changes first gives its position as it starts.
  const homePct = () => (Number.isNaN(positionPct) ? (seen.statuses()[0]?.positionPct ?? 0) : positionPct);
  await runSteps(session, [
    ['A first Stop, which is watched for a minute', () => checkFirstStop(driver)],
    ['Closing fully', () => driver.runToEnd('closing').then(() => driver.setCeiling(driver.spanPct))],
    ['A whole run each way, and the counters', () => checkFullCycle(driver)],
    ...commandSteps(driver),
    ['A lowered maximum opening', () => checkLoweredLimit(driver)],
    ['A reconnect', () => checkReconnect(driver)],
    ['The temperature rule, and a Stop in Auto, which is watched for a minute', () => checkTemperatureRule(driver)],
    ['The schedule', () => checkSchedule(driver)],
    ['A low battery', () => checkLowBattery(driver)],
    ['Overcurrent, and its fault', () => checkOvercurrent(driver)],
    ['Going back', () => goBack(driver, homePct())],
  ]);
}
