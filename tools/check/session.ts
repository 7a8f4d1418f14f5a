import { KEYS } from '../../src/motor/profile';
import type { Findings } from './Findings';
import type { Probe } from './Probe';
import { Replies } from './Replies';
import { activeFaultsOf, fieldsOf, numberOr } from './traffic';
import { MotorClock } from './write/MotorClock';
import { MotorSettings } from './write/MotorSettings';

/** What the checks that write to a motor share. It is made before the first write, and notes how the motor was found. */
export function startSession(probe: Probe, findings: Findings, print: (text: string) => void, autoWasOn: boolean) {
  const replies = new Replies(probe, findings);
  return {
    probe,
    findings,
    print,
    replies,
    settings: new MotorSettings(probe, replies),
    motorClock: new MotorClock(probe, replies),
    autoWasOn,
    faultsAsFound: activeFaultsOf(probe.latest('faults')),
    /** While the check is bringing on a fault, any new one is its own to acknowledge. No other ever is. */
    isProvokingFault: false,
    /** Once the motor has been asked to move, or seen to, the check does not end without a Stop. */
    mayBeMoving: false,
  };
}

export type Session = ReturnType<typeof startSession>;

export const newFaults = ({ probe, faultsAsFound }: Session) =>
  activeFaultsOf(probe.latest('faults')).filter((code) => !faultsAsFound.includes(code));

export const batteryPctOf = ({ probe }: Session) => numberOr(fieldsOf(probe.latest('environment'))[KEYS.batteryPct]);

export type Step = [title: string, run: () => Promise<unknown>];

/** Runs the steps in order, and shows how far it has got. */
export async function runSteps({ print }: Session, steps: Step[]) {
  for (const [index, [title, run]] of steps.entries()) {
    print(`  ${index + 1}/${steps.length} ${title}`);
    await run();
  }
}
