import type { Request } from '../../motor/protocol/requests';
import { NOTIFIED } from '../link/Connection';
import type { Delivery, Outcome } from '../link/delivery';
import { TIME_LIMITS } from '../timeLimits';
import { commandFor, type Command, type Evidence } from './commands';
import type { Readings } from './Readings';
import type { Session } from './Session';
import { isKnownMoving, isReady, presentStatus, type LiveState } from './state';
import { cannotTakeEffect, isUnsupported, troubleWith } from './trouble';

/** One request, from the tap until the motor has shown what came of it. */
export interface Attempt {
  request: Request;
  command: Command;
  delivery: Delivery;
  /** Resolves when the delivery is finished, even after the session has ended. */
  finished: Promise<void>;
  stateAtTap: LiveState;
  mayStartMotor: boolean;
  /** The Opens and Closes that had not been seen to start when this was tapped. */
  earlierRuns: readonly Attempt[];
  /** Those that were made while this one was under way. */
  later: Attempt[];
  /** A later tap has taken its place, so nothing more is expected of it. */
  isReplaced: boolean;
}

export interface Result {
  outcome: Outcome | null;
  isConfirmed: boolean;
  hasNewReport: boolean;
  /** The motor was asked after it had had its time, so the state holds what it made of the request. */
  isChecked: boolean;
}

/** Sends every request and follows it by its row of the command table. A reply never makes one done: only a report does. */
export class RequestTracker {
  readonly underWay = new Set<Attempt>();
  latestStop: Delivery | null = null;
  private readonly awaitedRuns = new Set<Attempt>();

  constructor(
    private readonly session: Session,
    private readonly readings: Readings,
    lastConnectedAtMs: number,
  ) {
    // A run that the last connection asked for may still start.
    const leftMs = lastConnectedAtMs + TIME_LIMITS.longestStart - session.life.now();
    session.life.after(Math.max(0, leftMs), () => this.endRuns([]));
  }

  async carryOut(makeRequest: () => Request): Promise<Result> {
    const attempt = this.send(makeRequest);
    if (!attempt)
      return { outcome: { result: 'withdrawn' }, isConfirmed: false, hasNewReport: false, isChecked: false };
    const result = await this.follow(attempt);
    // A firmware may refuse once for each field that it lacks, and no later request must take those replies for its own.
    if (isUnsupported(result.outcome)) await this.awaitStrayReply();
    return result;
  }

  /** @returns an attempt that must then be followed, or null if the request is blocked */
  send(makeRequest: () => Request): Attempt | null {
    const { state, life } = this.session;
    const request = makeRequest();
    const command = commandFor(request);
    if (life.ended || command.blockedBy(state)) return null;
    const isStop = request.kind === 'stop';
    for (const earlier of this.underWay) {
      if (!command.replaces.includes(earlier.request.kind) && !(isStop && earlier.mayStartMotor)) continue;
      earlier.isReplaced = earlier.command.confirmedOn === 'status';
      earlier.delivery.withdraw();
    }

    const { delivery, finished } = this.deliver(makeRequest, command, isStop);
    if (isStop) this.latestStop = delivery;
    const attempt: Attempt = {
      request,
      command,
      delivery,
      finished,
      stateAtTap: state,
      isReplaced: false,
      mayStartMotor: command.mayStartMotor(request, state, life.now()),
      earlierRuns: [...this.awaitedRuns],
      later: [],
    };
    this.underWay.forEach(({ later }) => later.push(attempt));
    this.underWay.add(attempt);
    if (command.isRun) void this.awaitRun(attempt);
    return attempt;
  }

  async follow(attempt: Attempt): Promise<Result> {
    const { request, delivery, command } = attempt;
    await attempt.finished;
    const isChecked = await this.awaitEffect(attempt);
    const isConfirmed = this.isConfirmed(attempt);
    this.underWay.delete(attempt);
    if (isConfirmed && (command.isRun || request.kind === 'stop')) this.endRuns(attempt.earlierRuns);
    const { hasNewReport } = this.evidenceOf(attempt);
    return { outcome: delivery.outcome, isConfirmed, hasNewReport, isChecked };
  }

  isDefied(attempt: Attempt): boolean {
    return attempt.command.isDefied?.(this.evidenceOf(attempt)) ?? false;
  }

  private deliver(makeRequest: () => Request, { confirmedOn }: Command, isStop: boolean) {
    const { connection, changed } = this.session;
    const watch = this.readings.watches[confirmedOn];
    let finish: (() => void) | null = null;
    const finished = new Promise<void>((resolve) => (finish = resolve));
    const delivery = connection.write(makeRequest, {
      expires: confirmedOn === 'status' && !isStop,
      onChange({ isFinished, outcome }) {
        if (isFinished && finish) {
          // A check that is next in the queue would otherwise turn the subscription off just as the motor acts.
          if (NOTIFIED.includes(confirmedOn) && !cannotTakeEffect(outcome)) watch.expectReport(TIME_LIMITS.effect);
          finish();
          finish = null;
        }
        changed.emit();
      },
    });
    return { delivery, finished };
  }

  /** A refusal outranks any report. An earlier report stands for a request that changes nothing, unless it is in doubt. */
  private isConfirmed(attempt: Attempt): boolean {
    const { delivery, command } = attempt;
    const evidence = this.evidenceOf(attempt);
    const { kind } = evidence.state.freshness[command.confirmedOn];
    const isInDoubt = !!troubleWith(delivery.outcome) || kind === 'overdue' || kind === 'unreadable';
    const earlierReportStands = evidence.isAccepted || (delivery.isFinished && !isInDoubt && !delivery.lacksReply);
    return (
      !cannotTakeEffect(delivery.outcome) &&
      (evidence.hasNewReport || earlierReportStands) &&
      command.isConfirmed(evidence)
    );
  }

  private evidenceOf({ request, command, delivery, stateAtTap, earlierRuns, later }: Attempt): Evidence {
    const { state, life, connection } = this.session;
    // A run that the last connection asked for may have started unseen, so silence does not rule it out.
    const mayRunUnseen = stateAtTap.isRunAwaited && earlierRuns.length === 0 && !presentStatus(state);
    return {
      request,
      state,
      stateAtTap,
      roundTripMs: connection.roundTripMs,
      nowMs: life.now(),
      wallMs: life.wallMs(),
      isAccepted: delivery.outcome?.result === 'ok',
      hasNewReport: this.readings.watches[command.confirmedOn].takenAtMs > (delivery.sentAtMs ?? Infinity),
      isEarlierRunAwaited: mayRunUnseen || earlierRuns.some((run) => this.awaitedRuns.has(run)),
      laterRequests: later.filter((each) => !cannotTakeEffect(each.delivery.outcome)).map((each) => each.request.kind),
      deliveredAtMs: delivery.deliveredAtMs ?? life.now(),
    };
  }

  /** Waits quietly, and asks the motor only if nothing has shown. @returns the result's `isChecked` */
  private async awaitEffect(attempt: Attempt): Promise<boolean> {
    const { session, readings } = this;
    const { delivery, command } = attempt;
    const watch = readings.watches[command.confirmedOn];
    const isDecided = () => this.isConfirmed(attempt) || cannotTakeEffect(delivery.outcome) || attempt.isReplaced;
    const isOver = () => isDecided() || !!troubleWith(delivery.outcome) || this.isDefied(attempt);

    // A Stop can go before Status has been subscribed.
    await session.until((state) => isReady(state) || isOver());
    // A refusal may come although no reply was promised, and a read must not go ahead of it.
    if (!delivery.outcome && !NOTIFIED.includes(command.confirmedOn)) await this.awaitStrayReply();
    if (cannotTakeEffect(delivery.outcome)) return false;
    await watch.awaitEffect(isOver);
    const hasTimedOut = delivery.outcome?.result === 'timeout';
    if (hasTimedOut) void readings.recover('noAnswer');

    // With neither a reply nor a report, nothing shows that the motor has not forgotten its subscriptions.
    const { isAccepted, hasNewReport } = this.evidenceOf(attempt);
    // A run that began unheard would show even on a motor that cannot be asked.
    const mayShowMore = watch.canBeAsked || attempt.stateAtTap.isRunAwaited;
    if (!isAccepted && !hasNewReport && mayShowMore && this.isConfirmed(attempt)) await watch.check();
    if (isDecided()) return false;

    if (command.confirmedOn !== 'status') {
      if (troubleWith(delivery.outcome)) watch.doubt();
      else if (!watch.canBeAsked) return false;
      // In the background the motor has not had its time.
      if (session.state.isInBackground) return false;
      // A value that is stored even later will correct the screen.
      session.life.after(TIME_LIMITS.lateEffect, () => void watch.check());
      return watch.check();
    }
    // A report that came at once may have been on its way already.
    const hasReported = () => watch.takenAtMs > (delivery.deliveredAtMs ?? Infinity) + TIME_LIMITS.report;
    // An ok shows that the motor has not forgotten its subscriptions.
    if (!hasReported() && !hasTimedOut) void readings.recover(isAccepted ? 'noStatusAfterOk' : 'noAnswer');
    await session.until(isOver, TIME_LIMITS.longestStart - TIME_LIMITS.effect);
    // An earlier report confirms nothing while the motor is still being asked.
    await session.until(() => hasReported() || !watch.isBeingChecked || !this.isConfirmed(attempt));
    if (!hasReported() && !isDecided()) watch.doubt();
    return hasReported();
  }

  private async awaitStrayReply(): Promise<void> {
    await this.session.until((state) => state.isInBackground, TIME_LIMITS.strayReply);
  }

  private async awaitRun(attempt: Attempt): Promise<void> {
    const { session, latestStop } = this;
    const { delivery, stateAtTap } = attempt;
    this.awaitedRuns.add(attempt);
    session.set({ isRunAwaited: true });
    // A write that has timed out may still be with the system, behind pairing perhaps, and cannot be called back.
    await session.until(() => delivery.deliveredAtMs !== null || (delivery.outcome?.result ?? 'timeout') !== 'timeout');
    // Just after another command, the reported motion may be only coasting, with a rest and this run still to come.
    const sinceStopMs = session.life.now() - (latestStop?.deliveredAtMs ?? -Infinity);
    const isJustAfterStop = sinceStopMs < TIME_LIMITS.coasting + session.connection.roundTripMs;
    const mayBeCoasting = stateAtTap.isRunAwaited || (isJustAfterStop && isKnownMoving(stateAtTap));
    if (mayBeCoasting) this.readings.history.expectRestart();
    const isOver = () => cannotTakeEffect(delivery.outcome) || (!mayBeCoasting && this.isConfirmed(attempt));
    await session.until(isOver, TIME_LIMITS.longestStart + session.connection.roundTripMs);
    this.endRuns([attempt]);
  }

  private endRuns(runs: readonly Attempt[]): void {
    runs.forEach((run) => this.awaitedRuns.delete(run));
    this.session.set({ isRunAwaited: this.awaitedRuns.size > 0 });
  }
}
