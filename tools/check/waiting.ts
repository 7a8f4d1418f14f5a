/** How long the check waits for things, and the errors that end a wait. */
import type { Clock } from '../../src/services/clock';
import { LinkError } from '../../src/services/radio/port';

export const WAIT_MS = {
  connect: 15_000,
  /** For whatever may raise the pairing prompt of macOS or Windows. */
  pairing: 60_000,
  operation: 8_000,
  /** For a report that is due. */
  report: 3_000,
  /** For a written value to read back. */
  store: 5_000,
  /** For a firmware that looks at its sensors and its clock only once a minute. */
  slowLoop: 65_000,
  /** For anything more that a message may bring. */
  settle: 200,
};

/** The check cannot go on: it was interrupted, the link is gone, or the motor is not safe to move. */
export class CheckEnded extends Error {}

/** The motor answered a read or a write with a Bluetooth error. */
export class Rejected extends Error {}

/** An operation is still waiting in the Bluetooth stack, so nothing more can pass over this connection. */
export class Stuck extends CheckEnded {}

export class NeedsPairing extends Stuck {
  constructor() {
    super(
      'the motor wants a pairing that this computer could not make, which is no fault of the firmware. On Linux the ' +
        'check pairs only by Just Works, not with a passkey or Secure Connections. Run it on macOS or Windows, paired ' +
        'with the motor, or on a build of the firmware that allows Just Works',
    );
  }
}

export const seconds = (ms: number) => `${Math.round(ms / 100) / 10} s`;

export const sleep = (clock: Clock, ms: number) => new Promise<void>((resolve) => clock.after(ms, resolve));

export function explain(error: unknown, what: string): Error {
  const problem = error instanceof LinkError ? error.problem : 'failed';
  if (problem === 'pairingRefused') return new NeedsPairing();
  if (problem === 'unreachable') return new CheckEnded('no connection could be made');
  return problem === 'dropped' ? new CheckEnded('the link dropped') : new Rejected(`${what} failed`);
}

/** Gives a Bluetooth operation a time limit, and its failure words that a person can act on. */
export function limited<T>(
  operation: Promise<T>,
  what: string,
  { clock, limitMs, signal }: { clock: Clock; limitMs: number; signal?: AbortSignal | null },
): Promise<T> {
  return new Promise((resolve, reject) => {
    const finish = (settle: () => void) => {
      cancelLimit();
      signal?.removeEventListener('abort', interrupt);
      settle();
    };
    const fail = (error: Error) => finish(() => reject(error));
    const interrupt = () => fail(new CheckEnded('interrupted'));
    const cancelLimit = clock.after(limitMs, () =>
      fail(new Stuck(`${what} got no response within ${seconds(limitMs)}`)),
    );
    signal?.addEventListener('abort', interrupt);
    operation.then(
      (result) => finish(() => resolve(result)),
      (error: unknown) => fail(explain(error, what)),
    );
  });
}
