import { MOTOR_SERVICE_UUID } from '../../motor/profile';
import { Alarm } from '../clock';
import type { Lifetime } from '../Lifetime';
import { LinkError, problemOf, RADIO_PROBLEMS, type Gatt, type Problem, type RadioPort } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';

interface ConnectOptions {
  port: RadioPort;
  id: string;
  life: Lifetime;
  refreshServices: boolean;
  /** Settles when the previous connection has let go of the radio. */
  released: Promise<unknown>;
  /** Told of each device handle, which must be closed when the connection ends. */
  opened(gatt: Gatt): void;
  end(problem: Problem): void;
}

/** The steps from a device id to a connection, each within its time limit. Resolves null if it ended first. */
export async function connectToDevice(options: ConnectOptions): Promise<Gatt | null> {
  const { port, id, life, refreshServices, released, opened, end } = options;
  let isConnected = false;
  const limit = new Alarm(life, () => end('unreachable'));

  // The watch lasts for the whole connection, since not every phone reports a disconnect when Bluetooth goes off.
  const radioIsOn = new Promise<void>((resolve) => {
    const settle = life.own(resolve);
    const cancelLimit = life.after(TIME_LIMITS.radioStart, () => end('radioOff'));
    life.own(
      port.watchState((state) => {
        if (state === 'on') [cancelLimit, settle].forEach((call) => call());
        else if (state !== 'starting') end(RADIO_PROBLEMS[state]);
        else if (isConnected) end('radioOff');
      }),
    );
  });

  async function connect(mayRetry: boolean): Promise<Gatt | null> {
    if (life.ended) return null;
    const gatt = port.device(id, MOTOR_SERVICE_UUID, () => end('dropped'));
    opened(gatt);
    limit.set(TIME_LIMITS.connect);
    try {
      await gatt.connect(TIME_LIMITS.systemConnect, { refreshServices });
      return life.ended ? null : gatt;
    } catch (error) {
      if (!(mayRetry && error instanceof LinkError && error.isTransient)) throw error;
      await life.pause(TIME_LIMITS.connectRetryPause);
      return connect(false);
    }
  }

  try {
    await Promise.race([released, life.pause(TIME_LIMITS.release)]);
    await radioIsOn;
    const gatt = await connect(true);
    limit.clear();
    isConnected = true;
    return gatt;
  } catch (error) {
    // A timeout comes as "cancelled" on Android, and being out of range as "disconnected".
    const problem = problemOf(error);
    end(problem === 'failed' || problem === 'dropped' || problem === 'stuck' ? 'unreachable' : problem);
    return null;
  }
}
