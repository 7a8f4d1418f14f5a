import { isMoving, type Status } from '../../motor/protocol/messages';
import { Alarm } from '../clock';
import { TIME_LIMITS } from '../timeLimits';
import type { History } from './History';
import type { Readings } from './Readings';
import type { Session } from './Session';
import { isKnownMoving, isStillPresent, presentStatus, wasLastSeenMoving, type LiveState } from './state';

/** Under this the motor is not being driven; its electronics alone draw a little. */
const IDLE_MA = 50;
const COARSEST_STEP_PCT = 5;

/** What follows from one Status after another: runs that end, silence while moving, and reports that were missed. */
export class StatusFollower {
  stillSinceMs = Infinity;
  private reportedAtMs = 0;
  private positionChangedAtMs = -Infinity;
  private hasCheckedThisRun = false;
  private longestGapMs = 0;
  private sleptMs = 0;
  private readonly presumption: Alarm;
  private readonly silence: Alarm;

  constructor(
    private readonly session: Session,
    private readonly readings: Readings,
    private readonly history: History,
  ) {
    this.silence = new Alarm(session.life, () => this.checkSilence());
    this.presumption = new Alarm(session.life, () => readings.status.canAsk || session.set({ isPresumedStill: true }));
  }

  /** A moving motor reports, so from here on silence means rest. */
  beganListening(): void {
    this.stillSinceMs = this.session.life.now();
    if (wasLastSeenMoving(this.session.state) && !this.presumption.isSet)
      this.presumption.set(TIME_LIMITS.presumedStill);
  }

  apply(status: Status): Partial<LiveState> {
    const { session, readings } = this;
    const { state } = session;
    const before = presentStatus(state);
    const nowMs = session.life.now();
    const gapMs = nowMs - this.reportedAtMs;
    this.reportedAtMs = nowMs;
    this.presumption.clear();
    const isMovingInUnknownState = this.movesInUnknownState(status, before, nowMs);
    const wasMoving = isKnownMoving(state);
    const stepPct = Math.abs((status.positionPct ?? 0) - (before?.positionPct ?? 0));
    // Nothing is known of a run while the phone sleeps, least of all that it stood still.
    if (wasMoving && session.life.sleptMs() - this.sleptMs > TIME_LIMITS.stale) this.history.recordLinkLost();
    else if (wasMoving && stepPct > 0 && stepPct <= COARSEST_STEP_PCT)
      this.longestGapMs = Math.max(this.longestGapMs, gapMs);
    this.sleptMs = session.life.sleptMs();
    this.history.recordStatus(status, state.config);

    if (isMoving(status.state) || isMovingInUnknownState) {
      if (!this.silence.isSet) this.silence.set(TIME_LIMITS.silence);
    } else {
      if (wasMoving || !before) this.stillSinceMs = nowMs;
      this.hasCheckedThisRun = false;
    }
    if (!before || (status.state === 'fault') !== (before.state === 'fault')) readings.checkFaultsSoon();
    const changes = { status, isMovingInUnknownState, isPresumedStill: false };
    const hasJumped = stepPct > 1 && gapMs >= TIME_LIMITS.silence;
    if (!before || (status.state === before.state && status.autoMode === before.autoMode && !hasJumped)) return changes;

    // After the state has changed, so that the link knows whether a long read may go.
    const wasMissed = readings.status.isAsking;
    void Promise.resolve().then(() => {
      if (wasMissed) readings.verifyAllButStatus();
      else if (wasMoving && status.state !== before.state) readings.counters.verify();
    });
    const endsHealthyRun = wasMoving && (status.state === 'open' || status.state === 'closed');
    const acknowledged = endsHealthyRun
      ? state.acknowledged.filter((code) => isStillPresent(state, code))
      : state.acknowledged;
    return { ...changes, acknowledged };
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
    const usualGapMs = readings.status.canAsk ? 0 : Math.min(this.longestGapMs, TIME_LIMITS.presumedStill);
    const silentMs = Math.round(
      session.life.now() - this.reportedAtMs - (usualGapMs > TIME_LIMITS.stale ? usualGapMs : 0),
    );
    if (silentMs < TIME_LIMITS.silence) return this.silence.set(TIME_LIMITS.silence - silentMs);
    if (silentMs < TIME_LIMITS.stale) {
      void readings.status.ask();
      return this.silence.set(TIME_LIMITS.stale - silentMs);
    }
    readings.status.markOverdue();
    session.openLink?.reportsHaveStopped();
    if (!this.presumption.isSet) this.presumption.set(TIME_LIMITS.presumedStill);
    if (readings.status.canAsk) void readings.status.ask();
    else if (!this.hasCheckedThisRun) readings.verifyAll();
    this.hasCheckedThisRun = true;
  }
}
