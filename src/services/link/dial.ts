import { isMakersMotor } from '../../motor/identity';
import { MOTOR_SERVICE_UUID } from '../../motor/profile';
import { Alarm } from '../clock';
import type { Lifetime } from '../Lifetime';
import { LinkError, problemOf, RADIO_PROBLEMS, type Gatt, type Problem, type RadioPort } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';

interface Attempt {
  port: RadioPort;
  id: string;
  life: Lifetime;
  /** Settles when the previous connection has let go of the radio. */
  released: Promise<unknown>;
  /** Told of each device handle, which must be closed when the connection ends. */
  opened(gatt: Gatt): void;
  end(problem: Problem): void;
}

/**
 * The steps from a device id to a checked motor, each within its time limit. Nothing is written to the device.
 * Resolves null if the connection ended first.
 */
export async function dial({ port, id, life, released, opened, end }: Attempt): Promise<Gatt | null> {
  let connected = false;
  const limit = new Alarm(life, () => end('unreachable'));

  // The watch lasts for the whole connection, since not every phone reports a disconnect when Bluetooth goes off.
  const radioIsOn = new Promise<void>((resolve) => {
    const settle = life.own(resolve);
    const giveUp = life.after(TIME_LIMITS.radioStart, () => end('radioOff'));
    life.own(
      port.watchState((state) => {
        if (state === 'on') [giveUp, settle].forEach((call) => call());
        else if (state !== 'starting') end(RADIO_PROBLEMS[state]);
        else if (connected) end('radioOff');
      }),
    );
  });

  async function connect(mayRetry: boolean): Promise<Gatt | null> {
    if (life.ended) return null;
    const gatt = port.device(id, MOTOR_SERVICE_UUID, () => end('dropped'));
    opened(gatt);
    try {
      await gatt.connect(TIME_LIMITS.systemConnect);
      return life.ended ? null : gatt;
    } catch (error) {
      if (!(mayRetry && error instanceof LinkError && error.passing)) throw error;
      await life.pause(TIME_LIMITS.connectRetryPause);
      return connect(false);
    }
  }

  try {
    await Promise.race([released, life.pause(TIME_LIMITS.release)]);
    await radioIsOn;
    limit.set(TIME_LIMITS.connect);
    const gatt = await connect(true);
    if (!gatt) return null;

    connected = true;
    limit.set(TIME_LIMITS.discovery);
    if (!isMakersMotor(await gatt.discover())) end('notAMotor');
    limit.clear();
    return life.ended ? null : gatt;
  } catch (error) {
    // A timeout comes as "cancelled" on Android, and being out of range as "disconnected".
    const problem = problemOf(error);
    end(problem === 'failed' || problem === 'dropped' ? 'unreachable' : problem);
    return null;
  }
}
