import { createStore } from 'zustand/vanilla';

import { Alarm, type Cancel, type Clock } from '../clock';
import type { Emitter } from '../Emitter';
import { Lifetime } from '../Lifetime';
import type { ConnectionState } from '../link/connectionState';
import type { MotorLink } from '../link/MotorLink';
import type { Notice } from '../notices';
import type { Problem } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import type { MotorActions } from './actions';
import { FaultAcknowledger } from './FaultAcknowledger';
import { History } from './History';
import { Motion } from './Motion';
import { Readings } from './Readings';
import { Session } from './Session';
import { SettingsWriter } from './SettingsWriter';
import { ALL_WAITING, IDLE, isDown, isKnownMoving, isReady, isStopOwed, NO_ACTIVITY, type LiveState } from './state';

/** The parts of one connection. */
interface Controls {
  session: Session;
  readings: Readings;
  motion: Motion;
  settings: SettingsWriter;
  faults: FaultAcknowledger;
  requestsUnderWay: number;
}

/** Trying these again unasked would only bring back the prompt or the refusal that the person just saw. */
const NEEDS_A_PERSON: readonly (Problem | null)[] = [
  'notAMotor',
  'staleServices',
  'pairingRefused',
  'pairingStale',
  'pairingTimedOut',
  'pairingUnfinished',
];
/** These may turn out to be Bluetooth going off. */
const LINK_LOSSES: readonly (Problem | null)[] = ['radioOff', 'dropped', 'stuck', 'unreachable'];

/** The visit to one motor: connecting, losing and regaining the link, and the state that the device screens show. */
export class LiveMotor {
  readonly store = createStore<LiveState>(() => IDLE);
  readonly history: History;
  readonly actions: MotorActions = {
    move: (command) => this.ask(({ motion }) => motion.move(command), false),
    stop: () => this.ask(({ motion }) => motion.stop(), false),
    acknowledge: (code) => this.ask(({ faults }) => faults.acknowledge(code), undefined),
    refresh: () => this.ask(({ readings }) => readings.refresh(), undefined),
    readClock: async () => void (isReady(this.state) && (await this.controls?.readings.config.ask())),
    syncClock: () => this.ask(({ settings }) => settings.syncClock(), false),
    saveThermostat: (changes) => this.ask(({ settings }) => settings.saveThermostat(changes), null),
    saveConfig: (changes) => this.ask(({ settings }) => settings.saveConfig(changes), null),
    saveSchedule: (changes) => this.ask(({ settings }) => settings.saveSchedule(changes), null),
    reconnect: () => this.reconnect(),
    cancelConnecting: () => this.link.disconnect(),
  };
  /** Null while the link is down, so nothing can be queued for later. */
  private controls: Controls | null = null;
  private isForeground = true;
  /** The app went to the background during an operation that might have raised Android's pairing prompt. */
  private isKeptOnlyToConnect = false;
  private retryDropUntilMs = -Infinity;
  private stopWatchingRadio: Cancel | null = null;
  private readonly quietLimit: Alarm;

  /** @param isSaved whether a device has been a motor of this phone's before */
  constructor(
    private readonly link: MotorLink,
    private readonly clock: Clock,
    private readonly notices: Emitter<Notice>,
    private readonly isSaved: (deviceId: string) => boolean,
  ) {
    this.history = new History(clock);
    this.quietLimit = new Alarm(clock, () => this.store.setState({ isPaused: false }));
    link.connectionState.on((state) => this.follow(state));
    this.store.subscribe((state) => link.setMoving(isKnownMoving(state) || (isReady(state) && state.isRunAwaited)));
    this.store.subscribe(() => {
      if (this.isKeptOnlyToConnect && !link.traits.hasWaitedForPairing)
        void Promise.resolve().then(() => this.pauseIfIdle());
    });
  }

  async open(deviceId: string): Promise<void> {
    if (deviceId === this.state.deviceId) return;
    this.close();
    this.history.open(deviceId);
    this.store.setState({ deviceId });
    await this.reconnect();
  }

  close(): void {
    const { stop } = this.state;
    this.link.disconnect();
    this.stopWatchingRadio?.();
    this.quietLimit.clear();
    this.history.close();
    this.store.setState(IDLE);
    this.link.log.clear();
    if (stop.kind === 'sending' || stop.kind === 'delivered') {
      const title = stop.kind === 'sending' ? 'Stop was not delivered' : 'Stop not confirmed';
      this.notices.emit({ title, detail: 'The motor may still be moving.' });
    }
  }

  async reconnect({ mayPrompt = true } = {}): Promise<void> {
    const { deviceId, hadLink } = this.state;
    if (deviceId === null || !isDown(this.state)) return;
    await this.link.connect(deviceId, { mayPrompt, isKnownMotor: hadLink || this.isSaved(deviceId) });
  }

  /** Android runs no timers in the background, so whether to let go of the motor is decided at this moment. */
  setForeground(isForeground: boolean): void {
    const { state, controls } = this;
    this.isForeground = isForeground;
    this.isKeptOnlyToConnect = !isForeground && !this.isInUse;
    if (!isForeground) this.pauseIfIdle();
    this.link.setForeground(isForeground);
    if (!isForeground) return;

    if (isReady(state)) {
      this.retryDropUntilMs = this.clock.now() + TIME_LIMITS.afterBackground;
      // A suspended app misses reports, and a motor at rest does not repeat them.
      controls?.readings.verifyAll();
    } else if (state.problem === 'denied') void this.reconnectIfGranted();
    else if (!NEEDS_A_PERSON.includes(state.problem)) {
      if (state.isPaused) this.quietLimit.set(TIME_LIMITS.quietReconnect);
      void this.reconnect({ mayPrompt: false });
    }
  }

  private get state(): LiveState {
    return this.store.getState();
  }

  private get isInUse(): boolean {
    const { state } = this;
    return isKnownMoving(state) || state.isRunAwaited || isStopOwed(state) || !!this.controls?.requestsUnderWay;
  }

  private pauseIfIdle(): void {
    if (this.isForeground || !isReady(this.state) || this.isInUse || this.link.traits.mayBePairing) return;
    this.store.setState({ isPaused: true });
    this.link.disconnect();
  }

  private async reconnectIfGranted(): Promise<void> {
    if (await this.link.permissions.isGranted('connect')) await this.reconnect({ mayPrompt: false });
  }

  private async ask<T>(request: (controls: Controls) => Promise<T>, withoutLink: T): Promise<T> {
    const { controls } = this;
    if (!controls) return withoutLink;
    controls.requestsUnderWay++;
    return request(controls).finally(() => controls.requestsUnderWay--);
  }

  private follow(connection: ConnectionState): void {
    const before = this.state;
    this.stopWatchingRadio?.();
    if (connection.phase === 'down' || connection.phase === 'connecting') this.endSession();
    if (connection.phase === 'down') return this.wentDown(connection, before);

    const { phase, waitingForPairing } = connection;
    const changes: Partial<LiveState> = { phase, waitingForPairing, problem: null, lacks: null };
    if (phase === 'ready') Object.assign(changes, { failures: 0, hadLink: true, isPaused: false });
    if (phase === 'up' && !this.controls) this.beginSession(changes);
    else this.store.setState(changes);
  }

  private beginSession(changes: Partial<LiveState>): void {
    const session = new Session(new Lifetime(this.clock), this.link, this.store, this.notices);
    const readings = new Readings(session, this.history);
    this.controls = {
      session,
      readings,
      motion: new Motion(session, readings),
      settings: new SettingsWriter(session, readings),
      faults: new FaultAcknowledger(session, readings),
      requestsUnderWay: 0,
    };
    // The firmware may have been updated, but hardly while the app was in a pocket.
    const unsupported = this.state.isPaused ? this.state.unsupported : [];
    this.store.setState({ ...changes, unsupported, freshness: ALL_WAITING, heardOn: [], unreadValues: {} });
    void readings.loadForControl().then(() => {
      session.openLink?.finishSetUp();
      readings.loadTheRest();
    });
  }

  private endSession(): void {
    const { controls } = this;
    if (!controls) return;
    this.controls = null;
    controls.motion.stops.linkLost();
    controls.session.life.end();
    this.history.recordLinkLost();
    this.store.setState(NO_ACTIVITY);
  }

  private wentDown({ phase, problem, lacks }: ConnectionState & { phase: 'down' }, before: LiveState): void {
    this.store.setState({
      phase,
      problem,
      lacks,
      waitingForPairing: false,
      failures: before.failures + Number(problem !== null && !isReady(before)),
      isPaused: before.isPaused && problem === null && !this.isForeground,
    });
    const wasLostWhileAway = this.clock.now() <= this.retryDropUntilMs;
    this.retryDropUntilMs = -Infinity;
    if (!LINK_LOSSES.includes(problem)) return;
    if (wasLostWhileAway) void this.reconnect({ mayPrompt: false });
    else this.reconnectWhenRadioReturns();
  }

  private reconnectWhenRadioReturns(): void {
    let wasOff = false;
    const stop = this.link.watchRadio((radio) => {
      if (radio === 'off') this.store.setState({ problem: 'radioOff' });
      if (radio !== 'on') wasOff = true;
      else if (wasOff && this.isForeground) void this.reconnect({ mayPrompt: false });
      else if (this.state.problem === 'radioOff') this.store.setState({ problem: 'dropped' });
    });
    this.stopWatchingRadio = () => {
      this.stopWatchingRadio = null;
      stop();
    };
  }
}
