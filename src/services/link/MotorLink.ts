import type { Ability, ReadingChannel } from '../../motor/profile';
import { advertisesService } from '../../motor/protocol/identity';
import type { Reports } from '../../motor/protocol/messages';
import type { Request } from '../../motor/protocol/requests';
import { Alarm, type Cancel, type Clock } from '../clock';
import { Emitter } from '../Emitter';
import { Lifetime } from '../Lifetime';
import type { Advertisement, Problem, RadioPort, RadioState } from '../radio/port';
import type { ReadKind } from './ChannelReader';
import type { ConnectionState } from './connectionState';
import { Connector, type ConnectOptions } from './Connector';
import type { ChannelHandler } from './Inbox';
import { LinkLog } from './LinkLog';
import type { WriteOptions } from './Outbox';
import type { Renewal } from './Subscription';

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

/** The app's one way to a motor, the same over the real radio and the simulated one. One motor at a time. */
export class MotorLink {
  readonly connectionState = new Emitter<ConnectionState>();
  readonly log: LinkLog;
  private readonly connector: Connector;

  constructor(
    private readonly port: RadioPort,
    private readonly clock: Clock,
  ) {
    this.log = new LinkLog(clock);
    this.connector = new Connector(port, clock, this.log, (state) => this.connectionState.emit(state));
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
  connect(id: string, options: ConnectOptions): Promise<void> {
    return this.connector.connect(id, options);
  }

  /** Ends the phase in which only Stop may be sent. */
  finishSetUp(): void {
    this.connector.finishSetUp();
  }

  disconnect(): void {
    this.connector.end(null);
  }

  setForeground(isForeground: boolean): void {
    this.connector.setForeground(isForeground);
  }

  /** While the motor moves, long reads that nobody asked for wait, so that they cannot hold up a Stop. */
  setMoving(isMoving: boolean): void {
    const { connection } = this.connector;
    if (!connection || connection.isMoving === isMoving) return;
    connection.isMoving = isMoving;
    connection.queue.wake();
  }

  reportsHaveStopped(): void {
    this.connector.connection?.watchdog.reportsHaveStopped();
  }

  /** What this connection has shown of the motor and the link. */
  get traits() {
    const { connection } = this.connector;
    return {
      can: (channel: ReadingChannel, ability: Ability) => connection?.can(channel, ability) ?? false,
      isMidMessage: (channel: ReadingChannel) => connection?.subscriptionTo(channel)?.isMidMessage ?? false,
      motorReplies: connection?.outbox.motorReplies ?? false,
      roundTripMs: connection?.watchdog.roundTripMs ?? 0,
      hasWaitedForPairing: connection?.watchdog.hasWaitedForPairing ?? false,
      mayBePairing: connection?.watchdog.mayBePairing ?? false,
    };
  }

  /**
   * Nothing is queued while the link is down.
   * @param request or a function that makes it at the moment of sending
   * @returns withdraws the request, unless it has been sent
   */
  write(request: Request | (() => Request), options: WriteOptions): Cancel {
    const { connection } = this.connector;
    if (connection) return connection.outbox.send(request, options);
    options.onProgress({ stage: 'queued', replyDue: false, outcome: { result: 'disconnected' } });
    return () => {};
  }

  /** The handler takes all that the channel yields, notified or read, for as long as the connection lasts. */
  listen<C extends ReadingChannel>(channel: C, handler: ChannelHandler<Reports[C]>): void {
    this.connector.connection?.inbox.listen(channel, handler);
  }

  /** Resolves true once the channel's handler has had the report. */
  async read(channel: ReadingChannel, kind: ReadKind): Promise<boolean> {
    return this.connector.connection?.requestRead(channel, kind) ?? false;
  }

  /** Subscribes, again if it has before, which makes most motors send a report. */
  async subscribe(channel: ReadingChannel): Promise<Renewal> {
    return this.connector.connection?.renewSubscription(channel) ?? 'failed';
  }

  /** Replies are taken from every subscribed channel. This adds the one that carries nothing else, if it can notify. */
  subscribeToReplies(): void {
    const { connection } = this.connector;
    if (connection?.can('command', 'notify')) void connection.renewSubscription('command');
  }
}
