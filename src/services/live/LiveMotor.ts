import { createStore } from 'zustand/vanilla';

import { Alarm, type Cancel, type Clock } from '../clock';
import { Emitter } from '../Emitter';
import { Lifetime } from '../Lifetime';
import type { Connection } from '../link/Connection';
import type { ConnectionState } from '../link/connectionState';
import type { MotorLink } from '../link/MotorLink';
import type { Notice } from '../notices';
import type { Problem } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import type { MotorActions } from './actions';
import { afterLinkChange } from './connectionMachine';
import { History } from './History';
import { Motion } from './Motion';
import { Readings } from './Readings';
import { RequestTracker } from './RequestTracker';
import { Session } from './Session';
import { SettingsWriter } from './SettingsWriter';
import { IDLE, isDown, isKnownMoving, isPending, isStopOwed, type LiveState } from './state';

/** The parts of one connection. */
interface Controls {
  session: Session;
  readings: Readings;
  requests: RequestTracker;
  motion: Motion;
  settings: SettingsWriter;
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
  /** The motor, by its id, has taken a Stop that was still on its way when the visit ended. */
  readonly lastStopTaken = new Emitter<string>();
  readonly actions: MotorActions = {
    move: async (command) => this.controls?.motion.move(command) ?? false,
    stop: async () => this.controls?.motion.stop() ?? false,
    refresh: async () => this.controls?.readings.refresh(),
    readClock: async () => this.controls?.readings.recover('clockOnShow'),
    acknowledge: (code) => this.save((settings) => settings.acknowledge(code), undefined),
    syncClock: () => this.save((settings) => settings.syncClock(), false),
    saveThermostat: (changes) => this.save((settings) => settings.save('thermostat', changes), null),
    saveConfig: (changes) => this.save((settings) => settings.save('config', changes), null),
    saveSchedule: (changes) => this.save((settings) => settings.saveSchedule(changes), null),
    reconnect: () => this.reconnect(),
    cancelConnecting: () => this.link.disconnect(),
  };
  /** Null while the link is down, so nothing can be queued for later. */
  private controls: Controls | null = null;
  private savesUnderWay = 0;
  private lastConnectedAtMs = -Infinity;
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
    this.store.subscribe((state) => this.history.follow(state));
    this.quietLimit = new Alarm(clock, () => this.store.setState({ isPaused: false }));
    link.connectionState.on((state) => this.follow(state));
    link.waitingForPairing.on((waitingForPairing) => this.store.setState({ waitingForPairing }));
  }

  async open(deviceId: string): Promise<void> {
    if (deviceId === this.state.deviceId) return;
    this.close();
    this.history.open(deviceId);
    this.store.setState({ deviceId });
    await this.reconnect();
  }

  /** The visit ends at once, but a command that was tapped just before is still delivered, or else that is said. */
  close(): void {
    const { deviceId, isInBackground } = this.state;
    if (deviceId === null) return;
    const lastWords = this.controls?.motion.lastWords() ?? [];
    lastWords.forEach(async (words) => {
      const notice = await words;
      if (notice) this.notices.emit({ ...notice, deviceId });
    });
    if (isPending(this.state, 'stop')) {
      void Promise.all(lastWords).then((notices) => {
        if (!notices.some(Boolean)) this.lastStopTaken.emit(deviceId);
      });
    }
    this.endSession();
    this.stopWatchingRadio?.();
    this.quietLimit.clear();
    this.history.close();
    this.store.setState({ ...IDLE, isInBackground });
    this.link.disconnect(lastWords.length > 0 ? Promise.all(lastWords) : undefined);
    this.link.log.clear();
  }

  async reconnect({ mayPrompt = true } = {}): Promise<void> {
    const { deviceId, hadLink } = this.state;
    if (deviceId === null || !isDown(this.state)) return;
    await this.link.connect(deviceId, { mayPrompt, isKnownMotor: hadLink || this.isSaved(deviceId) });
  }

  setForeground(isForeground: boolean): void {
    const { state } = this;
    this.link.setForeground(isForeground);
    this.store.setState({ isInBackground: !isForeground });
    if (!isForeground) return;
    if (state.problem === 'denied') void this.reconnectIfGranted();
    else if (!NEEDS_A_PERSON.includes(state.problem)) {
      if (state.isPaused) this.quietLimit.set(TIME_LIMITS.quietReconnect);
      void this.reconnect({ mayPrompt: false });
    }
  }

  private get state(): LiveState {
    return this.store.getState();
  }

  /** Decided at each change and never by a timer, since Android runs none in the background. */
  private letGoIfIdle(): void {
    const { state, controls } = this;
    if (!controls || !state.isInBackground || this.savesUnderWay > 0) return;
    const isSending = [...controls.requests.underWay].some(({ delivery }) => !delivery.isFinished);
    // Android's pairing prompt sends the app to the background too.
    const mayBePairing = this.link.isPairingLikely;
    const isStopOpen = isStopOwed(state) && state.stop.kind !== 'doubted';
    // A suspended app could not let go when the run ends, so it does not wait for that.
    const watchesRun = this.link.hearsInBackground && isKnownMoving(state);
    if (!isSending && !mayBePairing && !isStopOpen && !watchesRun) this.link.disconnect();
  }

  private async reconnectIfGranted(): Promise<void> {
    if (await this.link.permissions.isGranted('connect')) await this.reconnect({ mayPrompt: false });
  }

  private async save<T>(work: (settings: SettingsWriter) => Promise<T>, withoutLink: T): Promise<T> {
    if (!this.controls) return withoutLink;
    this.savesUnderWay++;
    const result = await work(this.controls.settings);
    this.savesUnderWay--;
    this.letGoIfIdle();
    return result;
  }

  private follow(link: ConnectionState): void {
    if (this.state.deviceId === null) return;
    this.stopWatchingRadio?.();
    if (link.phase !== 'ready') this.endSession();
    if (link.phase === 'up') this.beginSession(link.connection);
    this.store.setState(afterLinkChange(this.state, link));
    if (link.phase === 'ready') void this.controls?.readings.loadTheRest();
    if (link.phase === 'down' && LINK_LOSSES.includes(link.problem)) this.reconnectWhenRadioReturns();
  }

  private beginSession(connection: Connection): void {
    const session = new Session(new Lifetime(this.clock), connection, this.store, this.notices);
    const readings = new Readings(session, this.history);
    const requests = new RequestTracker(session, readings, this.lastConnectedAtMs);
    const motion = new Motion(session, readings, requests);
    this.controls = { session, readings, requests, motion, settings: new SettingsWriter(session, readings, requests) };
    session.changed.on(() => {
      const { state } = session;
      connection.setMoving(session.isRunUnderWay);
      connection.setInBackground(state.isInBackground);
      // Later, so that whatever else follows from this change is known first.
      if (state.isInBackground) void Promise.resolve().then(() => this.letGoIfIdle());
    });
  }

  private endSession(): void {
    if (!this.controls) return;
    this.controls.session.life.end();
    this.controls = null;
    this.lastConnectedAtMs = this.clock.now();
    this.history.recordLinkLost();
  }

  private reconnectWhenRadioReturns(): void {
    let wasOff = false;
    const stop = this.link.watchRadio((radio) => {
      if (radio === 'off') this.store.setState({ problem: 'radioOff' });
      if (radio !== 'on') wasOff = true;
      else if (wasOff && !this.state.isInBackground) void this.reconnect({ mayPrompt: false });
      else if (this.state.problem === 'radioOff') this.store.setState({ problem: 'dropped' });
    });
    this.stopWatchingRadio = () => {
      this.stopWatchingRadio = null;
      stop();
    };
  }
}
