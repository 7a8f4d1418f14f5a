import { printable } from '../printable';
import { Findings } from './Findings';
import { describeMotor, findMotor, type Surroundings } from './findMotor';
import { announceMoves, runMoveChecks } from './move/moveChecks';
import { Probe } from './Probe';
import { judgeMessages } from './read/judgeMessages';
import { runReadChecks } from './read/readChecks';
import { restore } from './restore';
import { MOVE_RULES, namesOf, RULES, WRITE_RULES, type RuleName } from './rules';
import { startSession, type Session } from './session';
import { isMoving, isReadable } from './traffic';
import { CheckEnded, seconds } from './waiting';
import { describeValues } from './write/ranges';
import { runWriteChecks } from './write/writeChecks';

export const EXIT_CODES = { passed: 0, breaksSpec: 1, differsFromAssumption: 2, incomplete: 3, notRestored: 4 };

const FIRST_REPORT_MS = 30_000;

interface CheckOptions extends Surroundings {
  /** A name or an id. */
  motor?: string;
  /** What the check may do. Moving includes writing. */
  may: 'read' | 'write' | 'move';
  /** For a motor that reports nothing until it changes. */
  autoIsOn?: boolean;
}

/** Without one, the setpoint is unknown, and so cannot be changed and put back. */
async function awaitFirstEnvironment(probe: Probe, print: (text: string) => void): Promise<void> {
  if (probe.latest('environment')) return;
  print(`Waiting up to ${seconds(FIRST_REPORT_MS)} for the motor to send Environment…`);
  await probe.until(() => probe.latest('environment') !== undefined, FIRST_REPORT_MS);
}

/** Throws if nothing may be written, although it was asked for. @returns whether Auto is on */
function autoBeforeWriting(probe: Probe, autoIsOn?: boolean): boolean {
  const { status } = probe;
  const autoMode = status.autoMode ?? autoIsOn;
  if (!probe.can('command', 'write')) {
    throw new CheckEnded('Command cannot be written, so the motor could not be stopped');
  }
  if (isMoving(status)) throw new CheckEnded('the motor is moving. Run the check again once it is at rest');
  if (probe.received.some(({ channel }) => channel === 'status') && !isReadable(status)) {
    throw new CheckEnded('its Status cannot be read, so the check could not tell whether it moves');
  }
  if (autoMode !== undefined) return autoMode;
  throw new CheckEnded(
    'the motor has not said whether Auto is on, so it could not be restored. Say which with --auto on or --auto off',
  );
}

/** Checks one motor against docs/protocol.md, and prints a line a rule. */
export async function checkMotor(options: CheckOptions) {
  const { port, clock, signal, print, may } = options;
  const findings = new Findings();
  let probe: Probe | undefined;
  let session: Session | undefined;
  let endedEarly: string | null = null;
  /** The rules whose cases are being tried, which an early end leaves unproven. */
  let underWay: RuleName[] = [];

  try {
    const found = await findMotor(options, options.motor);
    probe = new Probe(port, clock, found.id, signal);
    await probe.connect();
    print(`Connected to ${describeMotor(found)} at MTU ${probe.mtu}. Reading…`);
    await runReadChecks(findings, probe, port, found);

    if (may !== 'read') {
      await awaitFirstEnvironment(probe, print);
      session = startSession(probe, findings, print, autoBeforeWriting(probe, options.autoIsOn));
      underWay = namesOf(WRITE_RULES);
      print(printable(`As found: ${describeValues(session.settings.found)}, Auto ${session.autoWasOn ? 'on' : 'off'}`));
      print('Changing each setting, for about a minute. Ctrl+C puts them back.');
      if (may === 'move') announceMoves(session);
      await runWriteChecks(session);
      underWay = may === 'move' ? namesOf(MOVE_RULES) : [];
      if (may === 'move') await runMoveChecks(session);
    }
  } catch (error) {
    endedEarly = error instanceof Error ? error.message : String(error);
  }

  // A message that was rejected for want of pairing changed nothing.
  if (probe?.sent.every(({ wasRejected }) => wasRejected)) session = undefined;
  if (session) print(session.mayBeMoving ? 'Stopping the motor and restoring it…' : 'Restoring the motor…');
  const { lines, isRestored } = session
    ? await restore(session)
    : { lines: ['Nothing was written to the motor.'], isRestored: true };

  if (probe) judgeMessages(findings, probe);
  await probe?.disconnect();
  if (findings.verdictOn('characteristics') !== 'unchecked') {
    if (may === 'read') findings.skipUntouched(namesOf(WRITE_RULES), 'needs --write');
    if (may !== 'move') findings.skipUntouched(namesOf(MOVE_RULES), 'needs --move');
    if (endedEarly) findings.abandon(underWay);
    else findings.skipUntouched(['newline'], 'no message was split');
    findings.skipUntouched(
      namesOf(RULES),
      endedEarly ? 'the check ended early' : 'the motor sent nothing to judge it by',
    );
    print(`\n${findings.report()}`);
  }
  if (endedEarly) print(`The check did not finish: ${printable(endedEarly)}.`);
  print(lines.map(printable).join('\n'));

  const outcomes = [
    !isRestored && EXIT_CODES.notRestored,
    findings.broken('spec').length > 0 && EXIT_CODES.breaksSpec,
    endedEarly !== null && EXIT_CODES.incomplete,
    findings.broken('assumed').length > 0 && EXIT_CODES.differsFromAssumption,
  ];
  return { findings, exitCode: outcomes.find((code) => code !== false) ?? EXIT_CODES.passed };
}
