import { Alarm, type Cancel } from '../clock';
import type { Progress } from '../link/outcome';
import { TIME_LIMITS } from '../timeLimits';
import type { Readings } from './Readings';
import type { Sent, Session } from './Session';
import { isKnownMoving, isPending, isReady, presentStatus, wasLastSeenMoving } from './state';
import { nextStopState, type MotorView, type StopEvent, type StopState } from './stopMachine';

/** What has been seen since the latest tap on Stop. */
interface SinceTap {
  sent: Sent | null;
  hasNewReport(): boolean;
  /** The end that it was last seen moving towards. */
  heading: 'open' | 'closed' | 'unknown' | null;
  sawAuto: boolean;
  resolve(isTaken: boolean): void;
}

const isInFlight = ({ kind }: StopState) => kind === 'sending' || kind === 'delivered';

/** Sends Stop, and is the only writer of its state. That state outlasts the connection, and the next tracker takes it on. */
export class StopTracker {
  private since: SinceTap;
  private result = Promise.resolve(false);
  private readonly deadline: Alarm;
  private readonly asker: Alarm;
  private readonly restCheck: Alarm;
  private readonly startLimit: Alarm;
  private readonly stopWatching: Cancel;

  /** @param onTaken told when the motor has shown that it took a Stop */
  constructor(
    private readonly session: Session,
    private readonly readings: Readings,
    private readonly onTaken: () => void,
  ) {
    this.since = { ...this.beginWatching(), resolve() {} };
    this.deadline = new Alarm(session.life, () => this.timeUp());
    this.asker = new Alarm(session.life, () => this.askForStatus());
    this.restCheck = new Alarm(session.life, () => this.dispatch('motorChanged'));
    this.startLimit = new Alarm(session.life, () => this.dispatch('startOverdue'));
    if (session.state.stop.kind === 'doubted') this.startLimit.set(TIME_LIMITS.longestStart);
    this.stopWatching = session.changed.on(() => session.state.stop.kind !== 'none' && this.dispatch('motorChanged'));
  }

  /**
   * @param isRepeat no other button has been tapped since the last Stop
   * @returns whether the motor showed within 3 s that it took it
   */
  stop(isRepeat: boolean): Promise<boolean> {
    const { session } = this;
    if (isRepeat && isPending(session.state, 'stop')) return this.result;

    const earlier = this.since;
    const since: SinceTap = { ...earlier, ...this.beginWatching() };
    this.result = new Promise((resolve) => (since.resolve = resolve));
    void this.result.then(earlier.resolve);
    this.since = since;
    since.sent = session.sendStop((progress) => this.since === since && this.follow(progress));
    this.deadline.set(TIME_LIMITS.reply);
    this.dispatch('tapped');
    return this.result;
  }

  /** The motor has taken a later command. */
  overtaken(): void {
    this.dispatch('overtaken');
  }

  linkLost(): void {
    this.stopWatching();
    this.dispatch('linkLost');
  }

  private dispatch(event: StopEvent): void {
    const before = this.session.state.stop;
    const after = nextStopState(before, event, this.view());
    if (after === before) return;
    this.session.set({ stop: after });

    if (!isInFlight(before) || isInFlight(after)) return;
    const isAccepted = this.since.sent?.progress.outcome?.result === 'ok';
    const isTaken =
      after.kind !== 'doubted' && event !== 'overtaken' && event !== 'refused' && (isAccepted || !this.hasRunItsCourse);
    this.since.resolve(isTaken);
    if (after.kind === 'doubted') this.startLimit.set(TIME_LIMITS.longestStart);
    if (isTaken && wasLastSeenMoving(this.session.state)) this.session.set({ isPresumedStill: true });
    if (isTaken) this.onTaken();
  }

  private follow({ stage, replyDue, outcome }: Progress): void {
    const { stop } = this.session.state;
    if (stage === 'sending' && !outcome) this.since.hasNewReport = this.readings.status.newReportTest();
    if (stop.kind === 'sending' && stage !== 'queued') this.asker.set(TIME_LIMITS.effect);
    if (stop.kind === 'sending' && stop.isLate && stage === 'delivered') this.deadline.set(TIME_LIMITS.reply);

    if (outcome?.result === 'ok') this.dispatch('accepted');
    else if (outcome?.result === 'rejected' || outcome?.result === 'failed') {
      if (isInFlight(stop)) this.session.explain('Stop', outcome);
      this.dispatch('refused');
    } else if (stage === 'delivered') this.dispatch(replyDue ? 'deliveredWithReplyDue' : 'delivered');
  }

  private timeUp(): void {
    const { session } = this;
    const { stop } = session.state;
    this.dispatch('deadline');
    if (stop.kind === 'sending') {
      this.since.resolve(false);
      session.notify({
        title: 'Stop timed out',
        detail: 'It has not reached the motor yet, and is still waiting to go.',
      });
    } else if (stop.kind === 'delivered') {
      const wasReplyDue = session.traits.motorReplies || this.since.sent?.progress.outcome?.result === 'timeout';
      if (stop.reply !== 'ok' && wasReplyDue) session.explain('Stop', { result: 'timeout' });
      else if (stop.reply !== 'ok' && session.state.stop.kind === 'doubted') {
        session.notify({ title: 'Stop not confirmed', detail: 'The motor has not shown that it took it. Look at it.' });
      }
      if (!this.since.hasNewReport()) this.readings.verifyAll();
    }
  }

  /** The one report that follows a Stop can be lost, and a motor already at rest may send none. */
  private askForStatus(): void {
    const { stop } = this.session.state;
    if (stop.kind === 'delivered' || !this.since.hasNewReport()) void this.readings.status.ask();
    if (stop.kind === 'delivered') this.asker.set(TIME_LIMITS.report);
  }

  private beginWatching() {
    return { sent: null, heading: null, sawAuto: false, hasNewReport: this.readings.status.newReportTest() };
  }

  /** It has come to the end that it was heading for, or to a fault, as it would have with no Stop. */
  private get hasRunItsCourse(): boolean {
    const { heading } = this.since;
    const state = this.session.state.status?.state;
    return heading !== null && (state === heading || state === 'fault');
  }

  private view(): MotorView {
    const { session, readings, since } = this;
    const { state } = session;
    const status = presentStatus(state);
    const result = since.sent?.progress.outcome?.result;
    // The report that it had stopped may be the one that was lost, and such a motor will send no other.
    const onlyReplyCanTell = result === 'ok' && state.freshness.status.kind === 'overdue' && !readings.status.canAsk;
    const isMoving = isKnownMoving(state) && !onlyReplyCanTell;
    const isAutoOn = status?.autoMode === true;
    if (isMoving)
      since.heading = status?.state === 'opening' ? 'open' : status?.state === 'closing' ? 'closed' : 'unknown';
    since.sawAuto ||= isAutoOn;

    const mayBePause = state.stop.kind === 'doubted' && status?.state === 'stopped';
    const restMs = result === 'ok' ? 0 : mayBePause ? TIME_LIMITS.lastingRestPartWay : TIME_LIMITS.lastingRest;
    const restLeftMs = readings.stillSinceMs + restMs - session.life.now();
    if (!isMoving && restLeftMs > 0 && restLeftMs < Infinity) this.restCheck.set(Math.ceil(restLeftMs));
    const isRestKnown =
      this.since.hasNewReport() || (isReady(state) && readings.silenceMeansNoChange(result === 'rejected'));
    return {
      isMoving,
      isAutoOn,
      isInputActive: status?.inputOpen === true || status?.inputClose === true,
      isRunAwaited: state.isRunAwaited,
      hasReacted:
        (since.heading !== null && !isMoving && !this.hasRunItsCourse) || (since.sawAuto && status?.autoMode === false),
      hasSettled: !isMoving && restLeftMs <= 0 && isRestKnown,
    };
  }
}
