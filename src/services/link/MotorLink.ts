import { advertisesService } from '../../motor/identity';
import type { Incoming } from '../../motor/messages';
import type { ChannelThatCan } from '../../motor/profile';
import type { Outgoing } from '../../motor/requests';
import { Alarm, type Cancel, type Clock } from '../clock';
import { Emitter } from '../Emitter';
import { Lifetime } from '../Lifetime';
import type { Advertisement, Gatt, Problem, RadioPort, RadioState } from '../radio/port';
import { Connection } from './Connection';
import { dial } from './dial';
import { Feed, type Subscription } from './Feed';
import { LinkLog } from './LinkLog';
import type { Message } from './Outbox';
import type { Outcome } from './outcome';
import { readMessage, type Read } from './readMessage';

export type ConnectionState =
  | { phase: 'connecting' }
  /** The device is one of the maker's motors, and Stop can reach it. */
  | { phase: 'up' }
  /** The first read has settled, so pairing is done and every request may go. */
  | { phase: 'ready' }
  /** With no problem when we asked for it. */
  | { phase: 'down'; problem: Problem | null; stopUndelivered: boolean };

export type ReportChannel = Exclude<ChannelThatCan<'notify'>, 'command'>;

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

interface Attempt {
  life: Lifetime;
  gatt: Gatt | null;
  connection: Connection | null;
}

/** The app's one way to a motor, the same over the real radio and the simulated one. One motor at a time. */
export class MotorLink {
  readonly connectionState = new Emitter<ConnectionState>();
  readonly log: LinkLog;
  private attempt: Attempt | null = null;
  private released: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly port: RadioPort,
    private readonly clock: Clock,
  ) {
    this.log = new LinkLog(clock);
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

  /** Replaces any connection or attempt. Progress and failure come through connectionState. */
  async connect(id: string): Promise<void> {
    this.disconnect();
    const attempt: Attempt = { life: new Lifetime(this.clock), gatt: null, connection: null };
    const { life } = attempt;
    const end = (problem: Problem) => this.attempt === attempt && this.end(problem);
    this.attempt = attempt;
    this.connectionState.emit({ phase: 'connecting' });

    const opened = (gatt: Gatt) => (attempt.gatt = gatt);
    const gatt = await dial({ port: this.port, id, life, released: this.released, opened, end });
    if (!gatt || life.ended) return;
    const ready = () => this.connectionState.emit({ phase: 'ready' });
    attempt.connection = new Connection(gatt, life, this.log, { ready, end });
    this.connectionState.emit({ phase: 'up' });
  }

  disconnect(): void {
    this.end(null);
  }

  /** Nothing is queued while the link is down. All but Stop wait for the first read to settle. */
  async write<C extends keyof Outgoing>(channel: C, message: Message<C>): Promise<Outcome> {
    return this.attempt?.connection?.outbox.send(channel, message) ?? { result: 'disconnected' };
  }

  /** Null if the read fails. Faults must not be read once subscribed, because iOS mixes the two. */
  async read<C extends ChannelThatCan<'read'>>(channel: C): Promise<Read<Incoming[C]> | null> {
    const connection = this.attempt?.connection;
    return connection ? readMessage(connection, channel) : null;
  }

  /** Lasts as long as the connection. Null while the link is down. */
  subscribe<C extends ReportChannel>(channel: C, handler: (message: Incoming[C]) => void): Subscription | null {
    const connection = this.attempt?.connection;
    return connection ? new Feed(connection, channel, handler) : null;
  }

  private end(problem: Problem | null): void {
    const { attempt } = this;
    if (!attempt) return;
    this.attempt = null;
    attempt.life.end();
    if (attempt.gatt) this.released = attempt.gatt.close();
    const stopUndelivered = attempt.connection?.outbox.owesStop ?? false;
    this.connectionState.emit({ phase: 'down', problem, stopUndelivered });
  }
}
