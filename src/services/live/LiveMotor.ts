import { createStore } from 'zustand/vanilla';

import type { Clock } from '../clock';
import type { Emitter } from '../Emitter';
import { Lifetime } from '../Lifetime';
import type { ConnectionState, MotorLink } from '../link/MotorLink';
import type { Notice } from '../notices';
import type { Problem } from '../radio/port';
import { TIME_LIMITS } from '../timeLimits';
import type { ScheduleSettings } from '../../motor/requests';
import type { MotorActions } from './actions';
import { FaultAcknowledger } from './FaultAcknowledger';
import { History } from './History';
import { Motion } from './Motion';
import { Reports } from './Reports';
import { Session } from './Session';
import { SettingsWriter } from './SettingsWriter';
import { IDLE, isLinkUp, NO_ACTIVITY, NO_READINGS, type LiveState } from './state';

/** What can be asked of the motor while the link is up. */
export interface Controls {
  motion: Motion;
  settings: SettingsWriter;
  faults: FaultAcknowledger;
  reports: Reports;
}

/** Trying these again unasked would only bring back the prompt or the refusal that the person just saw. */
const NEEDS_A_PERSON: readonly (Problem | null)[] = ['notAMotor', 'pairingRefused', 'pairingStale', 'pairingTimedOut'];

/** The visit to one motor: connecting, losing and regaining the link, and the state that the device screens show. */
export class LiveMotor {
  readonly store = createStore<LiveState>(() => IDLE);
  readonly history: History;
  /** Null while the link is down, so nothing can be queued for later. */
  controls: Controls | null = null;
  readonly actions: MotorActions = {
    move: async (command) => this.controls?.motion.move(command) ?? false,
    stop: async () => this.controls?.motion.stop() ?? false,
    acknowledge: async (code) => this.controls?.faults.acknowledge(code),
    refresh: async () => this.controls?.reports.refresh(),
    readClock: async () => void (await this.controls?.reports.readConfig()),
    syncClock: async () => this.controls?.settings.syncClock() ?? false,
    saveThermostat: async (changes) => this.controls?.settings.saveThermostat(changes) ?? null,
    saveConfig: async (changes) => this.controls?.settings.saveConfig(changes) ?? null,
    saveSchedule: async (changes) => {
      const { schedule } = this.store.getState();
      const whole = { ...schedule, enabled: schedule?.enabled ?? false, ...changes } as ScheduleSettings;
      return this.controls?.settings.saveSchedule(whole, changes) ?? null;
    },
    reconnect: () => this.reconnect(),
    cancelConnecting: () => this.cancel(),
  };
  private sessionLife: Lifetime | null = null;
  private attempts = 0;
  private retryDropUntilMs = -Infinity;

  constructor(
    private readonly link: MotorLink,
    private readonly clock: Clock,
    private readonly notices: Emitter<Notice>,
  ) {
    this.history = new History(clock);
    link.connectionState.on((state) => this.follow(state));
  }

  async open(deviceId: string): Promise<void> {
    if (deviceId === this.store.getState().deviceId) return;
    this.close();
    this.store.setState({ deviceId });
    await this.reconnect();
  }

  close(): void {
    this.attempts++;
    this.link.disconnect();
    this.store.setState(IDLE);
    this.history.clear();
    this.link.log.clear();
  }

  async reconnect({ mayPrompt = true } = {}): Promise<void> {
    const { deviceId, phase } = this.store.getState();
    if (deviceId === null || phase !== 'down') return;
    const { permissions } = this.link;
    const attempt = ++this.attempts;
    if (!mayPrompt && !(await permissions.isGranted('connect'))) return;
    if (attempt !== this.attempts) return;

    this.store.setState({ phase: 'connecting' });
    const answer = await permissions.request('connect');
    if (attempt !== this.attempts) return;
    if (answer === 'granted') await this.link.connect(deviceId);
    else this.follow({ phase: 'down', problem: answer, stopUndelivered: false });
  }

  /** Gives up an attempt to connect, keeping what is on show. */
  cancel(): void {
    this.attempts++;
    this.link.disconnect();
    this.store.setState({ phase: 'down' });
  }

  returnedFromBackground(): void {
    const { phase, problem } = this.store.getState();
    if (phase === 'ready') {
      this.retryDropUntilMs = this.clock.now() + TIME_LIMITS.afterBackground;
      // A suspended app misses reports, and a motor at rest does not repeat them.
      void this.controls?.reports.refresh();
    } else if (!NEEDS_A_PERSON.includes(problem)) void this.reconnect({ mayPrompt: false });
  }

  private follow(state: ConnectionState): void {
    if (state.phase === 'up') this.beginSession();
    else if (state.phase === 'ready') this.store.setState({ phase: 'ready', failures: 0, hadLink: true });
    else if (state.phase === 'down') this.endSession(state.problem, state.stopUndelivered);
  }

  private beginSession(): void {
    this.sessionLife = new Lifetime(this.clock);
    const session = new Session(this.sessionLife, this.link, this.store, this.notices);
    const reports = new Reports(session, this.history);
    this.controls = {
      reports,
      motion: new Motion(session, reports),
      settings: new SettingsWriter(session, reports),
      faults: new FaultAcknowledger(session, reports),
    };
    void reports.load();
    this.store.setState({ ...NO_READINGS, phase: 'up', problem: null });
  }

  private endSession(problem: Problem | null, stopUndelivered: boolean): void {
    const before = this.store.getState();
    const stopDoubt = this.controls?.motion.isStopOpen ? 'unconfirmed' : before.stopDoubt;
    this.sessionLife?.end();
    this.controls = null;
    if (isLinkUp(before)) this.history.recordLinkLost();

    const failedToConnect = problem !== null && before.phase !== 'ready';
    this.store.setState({
      ...NO_ACTIVITY,
      phase: 'down',
      problem: problem ?? before.problem,
      failures: before.failures + Number(failedToConnect),
      stopDoubt: stopUndelivered ? 'undelivered' : stopDoubt,
    });
    if (problem !== null && this.clock.now() <= this.retryDropUntilMs) void this.reconnect({ mayPrompt: false });
    this.retryDropUntilMs = -Infinity;
  }
}
