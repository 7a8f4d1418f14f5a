import type { Clock } from '../../src/services/clock';
import type { RadioPort } from '../../src/services/radio/port';
import { Findings } from './Findings';
import { describeMotor, findMotor } from './findMotor';
import { judgeMessage } from './judgeMessages';
import { MoveChecks } from './MoveChecks';
import { Probe } from './Probe';
import {
  checkQuietWhenConnected,
  checkReads,
  checkSubscriptions,
  judgeAdvertisement,
  judgeCharacteristics,
} from './readChecks';
import { Restorer } from './Restorer';
import { MOVE_RULES, namesOf, RULES, WRITE_RULES } from './rules';
import { WriteChecks } from './WriteChecks';

export const EXIT_CODES = { passed: 0, breaksSpec: 1, differsFromAssumption: 2, incomplete: 3, notRestored: 4 };

export interface CheckOptions {
  port: RadioPort;
  clock: Clock;
  /** Ends the check early. The motor is still stopped and restored. */
  signal: AbortSignal;
  print(text: string): void;
  /** A name or an id. */
  motor?: string;
  /** What the check may do. Moving includes writing. */
  may: 'read' | 'write' | 'move';
  /** For a motor that reports nothing until it changes. */
  autoIsOn?: boolean;
}

/** Why nothing may be written, although it was asked for. */
function refusalToWrite(probe: Probe, autoIsOn: unknown): string | null {
  if (!probe.can('command', 'write')) return 'Command cannot be written, so the motor could not be stopped';
  if (probe.isMoving) return 'the motor is moving. Run the check again once it is at rest';
  if (typeof autoIsOn === 'boolean') return null;
  return 'the motor has not said whether Auto is on, so it could not be restored. Say which with --auto on or --auto off';
}

function judgeTraffic(findings: Findings, probe: Probe): void {
  probe.flushAbandoned();
  const firstSentMs = probe.traffic.find(({ direction }) => direction === 'sent')?.atMs ?? Infinity;
  for (const message of probe.received) {
    judgeMessage(findings, message, message.atMs < firstSentMs);
    // The newline of the very last notification may still be on its way.
    const isOpenEnded = message === probe.received.at(-1) && probe.isReceiving;
    if (message.wasSplit && !isOpenEnded) {
      findings.judge('newline', message.lacksNewline && 'no newline followed it', [message]);
    }
  }
}

/** Checks one motor against docs/protocol.md, and prints a line a rule. */
export async function checkMotor({ port, clock, signal, print, motor, may, autoIsOn }: CheckOptions) {
  const findings = new Findings();
  let probe: Probe | undefined;
  let restorer: Restorer | undefined;
  let endedEarly: string | null = null;
  if (may === 'read') findings.skip(namesOf(WRITE_RULES), 'needs --write');
  if (may !== 'move') findings.skip(namesOf(MOVE_RULES), 'needs --move');

  try {
    print('Scanning…');
    const found = await findMotor(port, clock, signal, motor);
    probe = new Probe(port, clock, found.id, signal);
    judgeAdvertisement(findings, found);
    await probe.connect();
    print(`Connected to ${describeMotor(found)} at MTU ${probe.mtu}. Reading…`);
    judgeCharacteristics(findings, probe);
    await checkReads(findings, probe);
    await checkSubscriptions(findings, probe);
    await checkQuietWhenConnected(findings, probe, port, found.id);

    if (may !== 'read') {
      const autoWasOn = typeof probe.status.auto === 'boolean' ? probe.status.auto : autoIsOn;
      const refusal = refusalToWrite(probe, autoWasOn);
      if (refusal) throw new Error(refusal);
      print('Changing settings. Ctrl+C puts them back.');
      restorer = new Restorer(probe, autoWasOn === true);
      await new WriteChecks(findings, probe, restorer).run();
      if (may === 'move') {
        print('Moving the motor. Ctrl+C stops it.');
        await new MoveChecks(findings, probe, restorer).run();
      }
    }
  } catch (error) {
    endedEarly = error instanceof Error ? error.message : String(error);
  }

  if (restorer) print('Stopping the motor and restoring it…');
  const leftToDo = (await restorer?.restore()) ?? [];
  if (probe) {
    judgeTraffic(findings, probe);
    await probe.disconnect();
    if (!endedEarly) findings.skip(['newline'], `no message was split at MTU ${probe.mtu}`);
    findings.skip(namesOf(RULES), endedEarly ? 'the check ended early' : 'the motor sent nothing to judge it by');
    print(`\n${findings.report()}`);
  }
  if (endedEarly) print(`The check did not finish: ${endedEarly}.`);
  if (!restorer) print('Nothing was written to the motor.');
  else print(leftToDo.join('\n') || 'The motor was stopped. Its settings and Auto are as they were found.');

  const outcomes = [
    leftToDo.length > 0 && EXIT_CODES.notRestored,
    findings.broken('spec').length > 0 && EXIT_CODES.breaksSpec,
    endedEarly !== null && EXIT_CODES.incomplete,
    findings.broken('assumed').length > 0 && EXIT_CODES.differsFromAssumption,
  ];
  return { findings, exitCode: outcomes.find((code) => code !== false) ?? EXIT_CODES.passed };
}
