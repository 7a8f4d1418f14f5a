import type { MotionCommand, MoveCommand } from '../../motor/protocol/requests';
import { CONTROL_LABELS } from '../../motor/wording/controls';
import { TIME_LIMITS } from '../timeLimits';
import type { Readings } from './Readings';
import { isUnsupported, type Sent, type Session } from './Session';
import { blockOf, buttonOf, isCurrent, isKnownMoving, isReady, presentStatus, type LiveState } from './state';
import { StopTracker } from './StopTracker';

const isRun = (command: MoveCommand) => command === 'open' || command === 'close';

/** Whether the motor is doing, or has done, what the command asks. */
function shows(command: MoveCommand, live: LiveState): boolean {
  const { state, positionPct = null, autoMode } = presentStatus(live) ?? {};
  if (!isRun(command)) return autoMode === (command === 'autoOn');
  if (live.isMovingInUnknownState) return true;
  if (command === 'close')
    return state === 'closing' || state === 'closed' || (state === 'stopped' && positionPct === 0);
  // Above a lowered limit, Open closes to it.
  const pastLimitPct = (positionPct ?? -1) - (live.config?.maxOpenPct ?? 100);
  return (
    state === 'opening' ||
    state === 'open' ||
    (state === 'closing' ? pastLimitPct > 0 : state === 'stopped' && pastLimitPct === 0)
  );
}

interface Tap {
  command: MoveCommand;
  sent: Sent;
}

/** The four motion buttons: which tap wins, and whether the motor did what it asked. */
export class Motion {
  readonly stops: StopTracker;
  /** Oldest first: the taps whose effect has not been seen and may still come. */
  private taps: Tap[] = [];
  private latest: Tap | 'stop' | null = null;

  constructor(
    private readonly session: Session,
    private readonly readings: Readings,
  ) {
    this.stops = new StopTracker(session, readings, () =>
      this.keepTaps(({ command, sent }) => !(isRun(command) && sent.isOlderThanStop)),
    );
    // A run that the last connection asked for would have started by then.
    if (session.state.isRunAwaited) {
      void session.until(isReady).then(() => session.life.after(TIME_LIMITS.reply, () => this.keepTaps(() => true)));
    }
  }

  stop(): Promise<boolean> {
    const isRepeat = this.latest === 'stop';
    this.latest = 'stop';
    const result = this.stops.stop(isRepeat);
    this.session.set({ tapped: null, autoWasOn: this.willTurnAutoOff('stop') });
    return result;
  }

  async move(command: MoveCommand): Promise<boolean> {
    const { session } = this;
    const { state } = session;
    if (!isReady(state) || state.tapped === command || (isRun(command) && blockOf(state))) return false;

    // The last tap wins over any that it would undo and that has not gone yet.
    this.taps.filter((tap) => isRun(command) || !isRun(tap.command)).forEach(({ sent }) => sent.withdraw());
    const sent = session.send({ kind: command }, { expires: true, mayStartMotor: command !== 'autoOff' });
    const tap = (this.latest = { command, sent });
    this.taps.push(tap);
    session.set({ tapped: command, isRunAwaited: this.isRunAwaited, autoWasOn: this.willTurnAutoOff(command) });

    const isTaken = await this.follow(tap);
    // Once it has taken this run, an earlier one will not start.
    const overtaken = isTaken && isRun(command) ? this.taps.slice(0, this.taps.indexOf(tap)) : [];
    if (isTaken && command !== 'autoOff' && !sent.isOlderThanStop) this.stops.overtaken();
    if (this.latest === tap) session.set({ tapped: null });
    if (isRun(command) && sent.progress.stage === 'sending' && sent.progress.outcome?.result === 'timeout') {
      void this.awaitLateDelivery(tap);
      return isTaken;
    }
    this.keepTaps((each) => each !== tap && !(isRun(each.command) && overtaken.includes(each)));
    return isTaken;
  }

  /** The system still has it, behind pairing perhaps, and it cannot be called back. Its run may yet start. */
  private async awaitLateDelivery(tap: Tap): Promise<void> {
    const { session } = this;
    await session.until(() => tap.sent.progress.stage === 'delivered', TIME_LIMITS.pairing);
    await session.until((state) => shows(tap.command, state), TIME_LIMITS.reply);
    this.keepTaps((each) => each !== tap);
  }

  private willTurnAutoOff(command: MotionCommand): boolean {
    const { state } = this.session;
    const mayBeOn = presentStatus(state)?.autoMode ?? (isReady(state) && !presentStatus(state));
    return state.autoWasOn || (command !== 'autoOn' && mayBeOn);
  }

  private get isRunAwaited(): boolean {
    return this.taps.some(({ command }) => isRun(command));
  }

  private keepTaps(isKept: (tap: Tap) => boolean): void {
    this.taps = this.taps.filter(isKept);
    this.session.set({ isRunAwaited: this.isRunAwaited });
  }

  /** Only a report makes a command done. Resolves false, having said why, if none shows it within 3 s of sending. */
  private async follow(tap: Tap): Promise<boolean> {
    const { session, readings } = this;
    const { command, sent } = tap;
    const label = CONTROL_LABELS[buttonOf(command)];
    await session.until(() => sent.progress.stage !== 'queued' || sent.progress.outcome !== null);
    if (sent.sentAtMs === null) return session.explain(label, sent.progress.outcome);

    const hasNewReport = readings.status.newReportTest();
    const wasMoving = isKnownMoving(session.state);
    const result = () => sent.progress.outcome?.result;
    let isShown = false;
    const isOver = (state: LiveState) => {
      // Until the radio has delivered it, a report may be from before an earlier tap.
      const hasArrived = sent.progress.stage === 'delivered' || sent.progress.outcome !== null;
      const oldReportStands = isCurrent(state, 'status') && (result() === 'ok' || readings.silenceMeansNoChange(false));
      isShown ||= hasArrived && shows(command, state) && (hasNewReport() || oldReportStands);
      return (isShown && !sent.progress.replyDue) || result() === 'rejected' || !this.taps.includes(tap);
    };

    const deadlineMs = sent.sentAtMs + TIME_LIMITS.reply;
    const leftMs = () => (session.life.ended ? 0 : deadlineMs - session.life.now());
    while (!(await session.until(isOver, Math.min(leftMs(), TIME_LIMITS.effect))) && leftMs() > 0) {
      if (!isShown && this.latest === tap) void readings.status.ask();
    }
    // A motor that has halted to reverse has begun to obey, and one that gives no replies may yet answer an asking.
    const isReversing = () => isRun(command) && wasMoving && session.state.status?.state === 'stopped';
    const isUndecided = () =>
      isReversing() || ((result() ?? 'unanswered') === 'unanswered' && readings.status.isAnswering);
    await session.until((state) => isOver(state) || !isUndecided(), TIME_LIMITS.longestStart - TIME_LIMITS.reply);

    const { outcome } = sent.progress;
    if (outcome?.result === 'rejected') {
      // Open, Close and Stop also turn Auto off, so Auto still works on a firmware that lacks that command.
      if (!isUnsupported(outcome) || command === 'autoOff') return session.explain(label, outcome);
      const workedAnyway = !isShown && (await session.until((state) => shows(command, state), TIME_LIMITS.effect));
      if (!workedAnyway) session.hide(buttonOf(command));
      return workedAnyway;
    }
    if (isShown) this.checkAutoWentOff(command, hasNewReport);
    else if (this.latest === tap) this.sayNothingHappened(label, tap, hasNewReport());
    return isShown;
  }

  /** Close on a closed motor changes only Auto, and that one report can be lost. */
  private checkAutoWentOff(command: MoveCommand, hasNewReport: () => boolean): void {
    if (!isRun(command) || hasNewReport() || this.session.state.status?.autoMode !== true) return;
    this.session.life.after(TIME_LIMITS.effect, () => hasNewReport() || this.readings.status.verify());
  }

  private sayNothingHappened(label: string, { command, sent }: Tap, hasNewReport: boolean): void {
    const { session } = this;
    const { outcome } = sent.progress;
    const status = presentStatus(session.state);
    if (outcome?.result === 'failed') session.explain(label, outcome);
    else if (hasNewReport && outcome?.result !== 'timeout') {
      const found = isRun(command) ? status?.state : `Auto ${status?.autoMode ? 'on' : 'off'}`;
      const accepted = outcome?.result === 'ok' ? 'accepted it, but ' : '';
      session.notify({ title: `${label} had no effect`, detail: `The motor ${accepted}reports ${found}.` });
    } else if (
      outcome?.result === 'ok' ||
      (!isCurrent(session.state, 'status') && !session.traits.motorReplies && !this.readings.status.canAsk)
    ) {
      session.notify({ title: `${label} not confirmed`, detail: 'The motor has reported nothing since. Look at it.' });
    } else session.explain(label, { result: 'timeout' });
    if (!hasNewReport) this.readings.verifyAll();
  }
}
