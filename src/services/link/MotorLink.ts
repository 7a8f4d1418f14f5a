import { abilitiesOf, advertisesService, whatItLacks } from '../../motor/protocol/identity';
import { Alarm, type Cancel, type Clock } from '../clock';
import { Emitter } from '../Emitter';
import { Lifetime } from '../Lifetime';
import { problemOf, type Advertisement, type Gatt, type Problem, type RadioPort, type RadioState } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import { Connection } from './Connection';
import { blameFor, type ConnectionState } from './connectionState';
import { connectToDevice } from './connectToDevice';
import { LinkLog } from './LinkLog';
import { OperationWatchdog } from './OperationWatchdog';
import { Transport } from './Transport';

export interface ScanHandlers {
  found(advertisement: Advertisement): void;
  /** With no problem when the time ran out. Not called after a stop. */
  ended(problem: Problem | null): void;
}

export interface Scan {
  /** Ends the scan this long from now instead, without starting another. */
  runFor(ms: number): void;
  stop: Cancel;
}

interface ConnectOptions {
  /** Whether the system may ask for permission. */
  mayPrompt: boolean;
  /** It has proved to be a motor before, so a missing characteristic is more likely the phone's stale memory. */
  isKnownMotor: boolean;
}

interface Attempt extends ConnectOptions {
  id: string;
  life: Lifetime;
  watchdog: OperationWatchdog;
  connection: Connection | null;
}

/** Discovery on a phone that has not met the device takes a round trip for every few attributes. */
const DISCOVERY_ROUND_TRIPS = 20;

/** The app's one way to a motor, the same over the real radio and the simulated one. One motor at a time. */
export class MotorLink {
  readonly connectionState = new Emitter<ConnectionState>();
  readonly waitingForPairing = new Emitter<boolean>();
  readonly log: LinkLog;
  private attempt: Attempt | null = null;
  private gatt: Gatt | null = null;
  private isForeground = true;
  /** The previous connection's last commands, and then its letting go of the radio. */
  private lastCommands: Promise<unknown> = Promise.resolve();
  private released: Promise<unknown> = Promise.resolve();
  /** Devices whose MTU request has failed to settle. They work at the smallest size. */
  private readonly withoutMtu = new Set<string>();

  constructor(
    private readonly port: RadioPort,
    private readonly clock: Clock,
  ) {
    this.log = new LinkLog(clock);
  }

  get hearsInBackground(): boolean {
    return this.port.hearsInBackground ?? true;
  }

  get isPairingLikely(): boolean {
    return this.attempt?.watchdog.isPairingLikely ?? false;
  }

  get permissions() {
    return this.port.permissions;
  }

  get limitsScanRate(): boolean {
    return this.port.limitsScanRate;
  }

  watchRadio(listener: (state: RadioState) => void): Cancel {
    return this.port.watchState(listener);
  }

  scan(filterServiceUuid: string, durationMs: number, handlers: ScanHandlers): Scan {
    const life = new Lifetime(this.clock);
    const end = (problem: Problem | null) => {
      life.end();
      handlers.ended(problem);
    };
    const timeUp = new Alarm(life, () => end(null));
    timeUp.set(durationMs);
    life.own(
      this.port.scan(
        filterServiceUuid,
        // The system's filter is not trusted alone.
        (found) => advertisesService(found.serviceUuids, filterServiceUuid) && handlers.found(found),
        (error) => end(error.problem),
      ),
    );
    return { runFor: (ms) => timeUp.set(ms), stop: () => life.end() };
  }

  /** Replaces any connection or attempt. Progress, failure and the connection itself come through connectionState. */
  async connect(id: string, options: ConnectOptions, refreshServices = false): Promise<void> {
    const { port } = this;
    const attempt = this.begin(id, options);
    const { life, watchdog } = attempt;
    const end = (problem: Problem) => this.end(attempt, problem);

    const { permissions } = port;
    const answer = await (options.mayPrompt ? permissions.request('connect') : permissions.isGranted('connect'));
    if (answer !== true && answer !== 'granted') return end('denied');
    await this.lastCommands;
    if (life.ended) return;

    const startMs = life.now();
    const opened = (gatt: Gatt) => life.own(() => this.release(gatt));
    const gatt = await connectToDevice({ port, id, life, refreshServices, released: this.released, opened, end });
    if (!gatt || life.ended) return;
    // Connecting takes at least one round trip, so a slow link's discovery is not taken for pairing.
    watchdog.timeRoundTrip(life.now() - startMs);
    this.gatt = gatt;
    gatt.setFastRate?.(this.isForeground);

    const discovery = watchdog.watch('discover', DISCOVERY_ROUND_TRIPS, () => gatt.discover());
    const found = await discovery.catch((error: unknown) => end(problemOf(error)));
    if (!found || life.ended) return;
    const abilities = abilitiesOf(found);
    const lacks = whatItLacks(abilities);
    const mayBeStale = options.isKnownMotor && !refreshServices;
    if (lacks && mayBeStale && port.canRefreshServices) return this.connect(id, options, true);
    if (lacks) return this.end(attempt, mayBeStale ? 'staleServices' : 'notAMotor', lacks);

    const connection = new Connection(new Transport(life, gatt, watchdog, end), abilities, this.log);
    attempt.connection = connection;
    void connection.setUp({ negotiatesMtu: !this.withoutMtu.has(id) }).then(() => {
      if (this.attempt === attempt) this.connectionState.emit({ phase: 'ready' });
    });
    this.connectionState.emit({ phase: 'up', connection });
  }

  /** @param lastCommands the radio is kept until this settles, though the link is down at once for everybody else */
  disconnect(lastCommands?: Promise<unknown>): void {
    const { attempt } = this;
    if (!attempt) return;
    if (!lastCommands) return this.end(attempt, null);
    const { life, connection } = attempt;
    connection?.stopReading();
    this.lastCommands = Promise.race([lastCommands, life.pause(TIME_LIMITS.lastCommands)]).then(() => life.end());
    this.attempt = this.gatt = null;
    this.connectionState.emit({ phase: 'down', problem: null, lacks: null });
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.gatt?.setFastRate?.(isForeground);
    if (!isForeground) this.attempt?.watchdog.wentToBackground();
  }

  private begin(id: string, { mayPrompt, isKnownMotor }: ConnectOptions): Attempt {
    const life = new Lifetime(this.clock);
    const watchdog = new OperationWatchdog(life, {
      overdue: (problem) => this.end(attempt, problem),
      waitingForPairing: (isWaiting) => {
        if (this.attempt === attempt) this.waitingForPairing.emit(isWaiting);
      },
    });
    const attempt: Attempt = { id, mayPrompt, isKnownMotor, life, watchdog, connection: null };
    this.replaceAttempt(attempt, { phase: 'connecting' });
    return attempt;
  }

  /** @param problem null when the app asked for it */
  private end(attempt: Attempt, problem: Problem | null, lacks: string | null = null): void {
    if (this.attempt !== attempt) return attempt.life.end();
    const { id, connection, watchdog } = attempt;
    const { isPairingLikely } = watchdog;
    // An MTU request that never settles looks like pairing until the end, however that comes.
    if (connection?.transport.isNegotiatingMtu && isPairingLikely) {
      this.withoutMtu.add(id);
      if (problem === 'stuck' || problem === 'pairingTimedOut') return void this.connect(id, attempt);
    }
    const blamed = problem && blameFor(problem, { wasUp: connection !== null, isPairingLikely });
    this.replaceAttempt(null, { phase: 'down', problem: blamed, lacks });
  }

  private release(gatt: Gatt): void {
    this.released = gatt.close();
  }

  private replaceAttempt(next: Attempt | null, state: ConnectionState): void {
    const { attempt } = this;
    this.attempt = next;
    this.gatt = null;
    attempt?.life.end();
    this.connectionState.emit(state);
  }
}
