import { isMoving, type Status } from '../../motor/messages';
import { Alarm } from '../clock';
import { TIME_LIMITS } from '../timeLimits';
import type { History } from './History';
import type { Readings } from './Readings';
import type { Session } from './Session';
import { isKnownMoving, isStillPresent, presentStatus, type LiveState } from './state';

/** Under this the motor is not being driven; its electronics alone draw a little. */
const IDLE_MA = 50;

/** What follows from one Status after another: runs that end, silence while moving, and reports that were missed. */
export class StatusFollower {
  stillSinceMs = Infinity;
  private reportedAtMs = 0;
  private positionChangedAtMs = -Infinity;
  private hasCheckedThisRun = false;
  private readonly silence: Alarm;

  constructor(
    private readonly session: Session,
    private readonly readings: Readings,
    private readonly history: History,
  ) {
    this.silence = new Alarm(session.life, () => this.checkSilence());
  }

  /** A moving motor reports, so from here on silence means rest. */
  beganListening(): void {
    this.stillSinceMs = this.session.life.now();
  }

  apply(status: Status): Partial<LiveState> {
    const { session, readings } = this;
    const { state } = session;
    const before = presentStatus(state);
    const nowMs = (this.reportedAtMs = session.life.now());
    const isMovingInUnknownState = this.movesInUnknownState(status, before, nowMs);
    const wasMoving = isKnownMoving(state);
    this.history.recordStatus(status, state.config);

    if (isMoving(status.state) || isMovingInUnknownState) {
      if (!this.silence.isSet) this.silence.set(TIME_LIMITS.silence);
    } else {
      if (wasMoving || !before) this.stillSinceMs = nowMs;
      this.hasCheckedThisRun = false;
    }
    if (!before || (status.state === 'fault') !== (before.state === 'fault')) readings.checkFaultsSoon();
    if (!before || (status.state === before.state && status.autoMode === before.autoMode)) {
      return { status, isMovingInUnknownState };
    }

    // After the state has changed, so that the link knows whether a long read may go.
    const wasMissed = readings.status.asksUnderWay > 0;
    void Promise.resolve().then(() => {
      if (wasMissed) readings.verifyAllButStatus();
      else if (wasMoving && status.state !== before.state) readings.counters.verify();
    });
    const endsHealthyRun = wasMoving && (status.state === 'open' || status.state === 'closed');
    const acknowledged = endsHealthyRun
      ? state.acknowledged.filter((code) => isStillPresent(state, code))
      : state.acknowledged;
    return { status, isMovingInUnknownState, acknowledged };
  }

  private movesInUnknownState(
    { state, positionPct, currentMa }: Status,
    before: Status | null,
    nowMs: number,
  ): boolean {
    const lastPct = before?.positionPct ?? null;
    const hasMoved = positionPct !== null && lastPct !== null && positionPct !== lastPct;
    if (hasMoved) this.positionChangedAtMs = nowMs;
    if (state !== 'unknown') return false;
    // A slow motor shows one position for several reports.
    const mayStillMove = nowMs - this.positionChangedAtMs < TIME_LIMITS.stale || (currentMa ?? 0) >= IDLE_MA;
    return hasMoved || (isKnownMoving(this.session.state) && mayStillMove);
  }

  /** Silence is a fault only while the motor is said to be moving. A slow one may report only each new position. */
  private checkSilence(): void {
    const { session, readings } = this;
    if (!isKnownMoving(session.state)) return;
    const silentMs = Math.round(session.life.now() - this.reportedAtMs);
    if (silentMs < TIME_LIMITS.silence) return this.silence.set(TIME_LIMITS.silence - silentMs);
    if (silentMs < TIME_LIMITS.stale) {
      void readings.status.ask();
      return this.silence.set(TIME_LIMITS.stale - silentMs);
    }
    readings.status.markOverdue();
    if (readings.status.canAsk) void readings.status.ask();
    else if (!this.hasCheckedThisRun) readings.verifyAll();
    this.hasCheckedThisRun = true;
  }
}
