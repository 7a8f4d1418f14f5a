import { abilitiesOf, whatItLacks } from '../../motor/protocol/identity';
import type { Clock } from '../clock';
import { Lifetime } from '../Lifetime';
import { problemOf, type Gatt, type Problem, type RadioPort } from '../radio/port';
import { Connection } from './Connection';
import { DISCONNECTED, type ConnectionState } from './connectionState';
import { connectToDevice } from './connectToDevice';
import type { LinkLog } from './LinkLog';
import { OperationWatchdog } from './OperationWatchdog';

export interface ConnectOptions {
  /** Whether the system may ask for permission. */
  mayPrompt: boolean;
  /** It has proved to be a motor before, so a missing characteristic is more likely the phone's stale memory. */
  isKnownMotor: boolean;
}

interface ActiveLink extends ConnectOptions {
  id: string;
  life: Lifetime;
  watchdog: OperationWatchdog;
  gatt: Gatt | null;
  connection: Connection | null;
}

/** Discovery on a phone that has not met the device takes a round trip for every few attributes. */
const DISCOVERY_ROUND_TRIPS = 20;

/** The one owner of the connection's phase: down, connecting, up, ready, and from any of them down again. */
export class Connector {
  private state = DISCONNECTED;
  private active: ActiveLink | null = null;
  private released: Promise<unknown> = Promise.resolve();
  private isForeground = true;
  /** Devices whose MTU request has failed to settle. They work at the smallest size. */
  private readonly withoutMtu = new Set<string>();

  constructor(
    private readonly port: RadioPort,
    private readonly clock: Clock,
    private readonly log: LinkLog,
    private readonly onChange: (state: ConnectionState) => void,
  ) {}

  get connection(): Connection | null {
    return this.active?.connection ?? null;
  }

  async connect(id: string, options: ConnectOptions, refreshServices = false): Promise<void> {
    const { port } = this;
    const active = this.begin(id, options);
    const { life, watchdog } = active;
    const end = (problem: Problem) => life.ended || this.end(problem);

    const isGranted = options.mayPrompt ? port.permissions.request('connect') : port.permissions.isGranted('connect');
    const answer = await isGranted;
    if (answer !== true && answer !== 'granted') return void end(answer || 'denied');
    if (life.ended) return;

    const opened = (gatt: Gatt) => (active.gatt = gatt);
    const gatt = await connectToDevice({ port, id, life, refreshServices, released: this.released, opened, end });
    if (!gatt || life.ended) return;
    gatt.setFastRate?.(this.isForeground);

    const found = await watchdog
      .watch({ key: 'discover', roundTrips: DISCOVERY_ROUND_TRIPS, run: () => gatt.discover() })
      .catch((error: unknown) => void end(problemOf(error)));
    if (!found || life.ended) return;

    const abilities = abilitiesOf(found);
    const lacks = whatItLacks(abilities);
    if (lacks && options.isKnownMotor && !refreshServices) {
      return port.canRefreshServices ? this.connect(id, options, true) : this.end('staleServices', lacks);
    }
    if (lacks) return this.end('notAMotor', lacks);

    const isReady = () => this.state.phase === 'ready';
    active.connection = new Connection({ gatt, abilities, life, watchdog, log: this.log, isReady, end });
    if (!this.withoutMtu.has(id)) active.connection.negotiateMtu();
    this.enter({ phase: 'up', waitingForPairing: false });
  }

  finishSetUp(): void {
    if (this.state.phase !== 'up') return;
    this.enter({ ...this.state, phase: 'ready' });
    this.connection?.queue.wake();
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (!isForeground) this.active?.watchdog.wentToBackground();
    this.active?.gatt?.setFastRate?.(isForeground);
  }

  /** @param problem null when the app asked for it */
  end(problem: Problem | null, lacks: string | null = null): void {
    const { active } = this;
    if (!active) return;
    const isPairingLikely = active.watchdog.isPairingLikely;
    const timedOut = problem === 'stuck' || problem === 'pairingTimedOut';

    // An MTU request that never settles looks like pairing until the end, however that comes.
    if (active.connection?.isNegotiatingMtu && isPairingLikely) {
      this.withoutMtu.add(active.id);
      if (timedOut) return void this.connect(active.id, active);
    }
    this.release();
    this.enter({ phase: 'down', problem: problem && this.explain(problem, active, isPairingLikely), lacks });
  }

  /** A refused pairing may show only as a dropped link, and one left unanswered as the system's own time limit. */
  private explain(problem: Problem, { connection }: ActiveLink, isPairingLikely: boolean): Problem {
    if (problem !== 'dropped' && problem !== 'failed' && problem !== 'stuck') return problem;
    if (isPairingLikely) return problem === 'stuck' ? 'pairingTimedOut' : 'pairingUnfinished';
    return connection ? problem : 'unreachable';
  }

  private begin(id: string, { mayPrompt, isKnownMotor }: ConnectOptions): ActiveLink {
    this.release();
    const life = new Lifetime(this.clock);
    const watchdog = new OperationWatchdog(life, {
      overdue: (problem) => this.end(problem),
      waitingForPairing: (waitingForPairing) => {
        const { state } = this;
        const isNews = !life.ended && state.phase !== 'down' && state.waitingForPairing !== waitingForPairing;
        if (isNews) this.enter({ ...state, waitingForPairing });
      },
    });
    const active = (this.active = { id, mayPrompt, isKnownMotor, life, watchdog, gatt: null, connection: null });
    this.enter({ phase: 'connecting', waitingForPairing: false });
    return active;
  }

  private release(): void {
    const { active } = this;
    this.active = null;
    active?.life.end();
    if (active?.gatt) this.released = active.gatt.close();
  }

  private enter(state: ConnectionState): void {
    this.state = state;
    this.onChange(state);
  }
}
