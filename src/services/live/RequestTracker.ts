import type { Request } from '../../motor/protocol/requests';
import { NOTIFIED } from '../link/Connection';
import type { Delivery, Outcome } from '../link/delivery';
import { TIME_LIMITS } from '../timeLimits';
import { commandFor, type Command, type Evidence } from './commands';
import type { Readings } from './Readings';
import type { Session } from './Session';
import { isReady, type LiveState } from './state';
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
  earlierRuns: readonly object[];
  /** A later tap has taken its place, so nothing more is expected of it. */
  isReplaced: boolean;
}

export interface Result {
  outcome: Outcome | null;
  isConfirmed: boolean;
  /** The motor was asked after it had had its time, so the state holds what it made of the request. */
  isChecked: boolean;
}

/** Sends every request and follows it by its row of the command table. A reply never makes one done: only a report does. */
export class RequestTracker {
  readonly underWay = new Set<Attempt>();
  stopsSent = 0;
  private readonly awaitedRuns = new Set<object>();

  constructor(
    private readonly session: Session,
    private readonly readings: Readings,
  ) {
    // A run that the last connection asked for may still start.
    if (session.state.isRunAwaited) void this.awaitRun({}, () => session.life.pause(TIME_LIMITS.effect));
  }

  async carryOut(makeRequest: () => Request): Promise<Result> {
    const attempt = this.send(makeRequest);
    return attempt ? this.follow(attempt) : { outcome: { result: 'withdrawn' }, isConfirmed: false, isChecked: false };
  }

  /** @returns an attempt that must then be followed, or null if the request is blocked */
  send(makeRequest: () => Request): Attempt | null {
    const { state, connection, life, changed } = this.session;
    const request = makeRequest();
    const command = commandFor(request);
    if (life.ended || command.blockedBy(state)) return null;
    const isStop = request.kind === 'stop';
    if (isStop) this.stopsSent++;
    for (const earlier of this.underWay) {
      if (!command.replaces.includes(earlier.request.kind) && !(isStop && earlier.mayStartMotor)) continue;
      earlier.isReplaced = earlier.command.confirmedOn === 'status';
      earlier.delivery.withdraw();
    }

    let finish = () => {};
    const finished = new Promise<void>((resolve) => (finish = resolve));
    const delivery = connection.write(makeRequest, {
      expires: command.confirmedOn === 'status' && !isStop,
      onChange({ isFinished }) {
        if (isFinished) finish();
        changed.emit();
      },
    });
    const attempt: Attempt = {
      ...{ request, command, delivery, finished, stateAtTap: state, isReplaced: false },
      mayStartMotor: command.mayStartMotor(request, state, life.now()),
      earlierRuns: [...this.awaitedRuns],
    };
    this.underWay.add(attempt);
    if (command.isRun) void this.awaitRun(attempt, () => this.runStartsOrCannot(attempt));
    return attempt;
  }

  async follow(attempt: Attempt): Promise<Result> {
    const { session, readings } = this;
    const { request, delivery, command } = attempt;
    await attempt.finished;
    const isNotified = NOTIFIED.includes(command.confirmedOn);
    const isChecked =
      !cannotTakeEffect(delivery.outcome) && (await (isNotified ? this.awaitReport(attempt) : this.readBack(attempt)));
    const isConfirmed = this.isConfirmed(attempt);
    this.underWay.delete(attempt);
    if (isConfirmed && (command.isRun || request.kind === 'stop')) this.endRuns(attempt.earlierRuns);

    const { outcome } = delivery;
    // A value that the motor stores late still corrects the screen.
    if (!isConfirmed && !cannotTakeEffect(outcome) && command.confirmedOn !== 'status') {
      const lateMs = isNotified ? TIME_LIMITS.environmentReport : TIME_LIMITS.lateEffect;
      session.life.after(lateMs, () => void readings.watches[command.confirmedOn].check());
    }
    if (outcome?.result === 'timeout') void readings.recover('noAnswer');
    // A firmware may refuse once for each field that it lacks, and no later request must take those replies for its own.
    if (isUnsupported(outcome)) await session.until((state) => state.isInBackground, TIME_LIMITS.strayReply);
    return { outcome, isConfirmed, isChecked };
  }

  isDefied(attempt: Attempt): boolean {
    return attempt.command.isDefied?.(this.evidenceOf(attempt)) ?? false;
  }

  /** A refusal outranks any report. An earlier report stands for a request that changes nothing, unless it is in doubt. */
  private isConfirmed(attempt: Attempt): boolean {
    const { delivery, command } = attempt;
    const evidence = this.evidenceOf(attempt);
    const { kind } = evidence.state.freshness[command.confirmedOn];
    const isInDoubt = !!troubleWith(delivery.outcome) || kind === 'overdue' || kind === 'unreadable';
    const earlierReportStands = evidence.isAccepted || (delivery.isFinished && !isInDoubt);
    return (
      !cannotTakeEffect(delivery.outcome) &&
      (evidence.hasNewReport || earlierReportStands) &&
      command.isConfirmed(evidence)
    );
  }

  private evidenceOf({ request, command, delivery, stateAtTap, earlierRuns }: Attempt): Evidence {
    const { state, life, connection } = this.session;
    return {
      ...{ request, state, stateAtTap, roundTripMs: connection.roundTripMs, nowMs: life.now(), wallMs: life.wallMs() },
      isAccepted: delivery.outcome?.result === 'ok',
      hasNewReport: this.readings.watches[command.confirmedOn].takenAtMs > (delivery.sentAtMs ?? Infinity),
      isEarlierRunAwaited: earlierRuns.some((run) => this.awaitedRuns.has(run)),
      deliveredAtMs: delivery.deliveredAtMs ?? life.now(),
    };
  }

  /** Android runs no timers in the background, so a save that waited there would hold the motor for good. */
  private needsNoMoreWaiting(attempt: Attempt): boolean {
    const isAbandoned = this.session.state.isInBackground && attempt.command.confirmedOn !== 'status';
    return this.isConfirmed(attempt) || cannotTakeEffect(attempt.delivery.outcome) || attempt.isReplaced || isAbandoned;
  }

  private async awaitReport(attempt: Attempt): Promise<boolean> {
    const { session, readings } = this;
    const { delivery, command } = attempt;
    const { confirmedOn: channel } = command;
    const watch = readings.watches[channel];
    // A report that comes at once may have been on its way already.
    const hasReportedSince = () => watch.takenAtMs > (delivery.deliveredAtMs ?? Infinity) + TIME_LIMITS.report;
    const isOver = () => this.needsNoMoreWaiting(attempt) || !!troubleWith(delivery.outcome) || this.isDefied(attempt);
    // A Stop can go before Status has been subscribed.
    await session.until((state) => isReady(state) || isOver());
    const comesRarely = channel === 'environment' && !session.connection.can(channel, 'read');
    watch.reportDueUntilMs = session.life.now() + (comesRarely ? TIME_LIMITS.environmentReport : TIME_LIMITS.effect);
    const isSlow = !(await session.until(isOver, TIME_LIMITS.effect + session.connection.roundTripMs));
    if (isSlow && channel !== 'status') return watch.check();
    if (!isSlow && !attempt.isReplaced) watch.reportDueUntilMs = 0;

    const isUnheard = () => !hasReportedSince() && !this.needsNoMoreWaiting(attempt);
    if (isUnheard() && delivery.outcome?.result !== 'timeout') void readings.recover('noAnswer');
    await session.until(isOver, TIME_LIMITS.longestStart - TIME_LIMITS.effect);
    if (isUnheard()) watch.doubt();
    // With neither a reply nor a report, nothing shows that the motor has not forgotten its subscriptions.
    else if (
      watch.canBeAsked &&
      this.isConfirmed(attempt) &&
      !this.evidenceOf(attempt).hasNewReport &&
      delivery.outcome?.result !== 'ok'
    )
      await watch.check();
    return channel === 'status' && hasReportedSince();
  }

  private async readBack(attempt: Attempt): Promise<boolean> {
    const { session } = this;
    const { delivery, command } = attempt;
    const watch = this.readings.watches[command.confirmedOn];
    const deadlineMs = session.life.now() + TIME_LIMITS.effect;
    // A refusal may come although no reply was promised, and a read must not go ahead of it.
    await session.until((state) => delivery.outcome !== null || state.isInBackground, TIME_LIMITS.strayReply);
    const isTimeUp = () => session.life.now() >= deadlineMs || session.state.isInBackground;
    while (!cannotTakeEffect(delivery.outcome) && !session.life.ended) {
      const isLast = isTimeUp() || !!troubleWith(delivery.outcome);
      let isRead: boolean | null = null;
      void watch.check().then((isAnswered) => {
        isRead = isAnswered;
        session.changed.emit();
      });
      // A long read waits for a run to end, and the save does not wait with it.
      await session.until(() => isRead !== null || (isTimeUp() && session.connection.isMotorMoving));
      if (isRead === null || this.needsNoMoreWaiting(attempt)) return false;
      if (isLast) return isRead;
      await session.until(() => this.needsNoMoreWaiting(attempt), TIME_LIMITS.betweenReadBacks);
    }
    return false;
  }

  /** A write that has timed out may still be with the system, behind pairing perhaps, and cannot be called back. */
  private async runStartsOrCannot(attempt: Attempt): Promise<void> {
    const { session } = this;
    const { delivery } = attempt;
    await session.until(() => delivery.deliveredAtMs !== null || (delivery.outcome?.result ?? 'timeout') !== 'timeout');
    const isOver = () => cannotTakeEffect(delivery.outcome) || this.isConfirmed(attempt);
    await session.until(isOver, TIME_LIMITS.longestStart + session.connection.roundTripMs);
  }

  private async awaitRun(run: object, wait: () => Promise<void>): Promise<void> {
    this.awaitedRuns.add(run);
    this.session.set({ isRunAwaited: true });
    await wait();
    this.endRuns([run]);
  }

  private endRuns(runs: readonly object[]): void {
    runs.forEach((run) => this.awaitedRuns.delete(run));
    this.session.set({ isRunAwaited: this.awaitedRuns.size > 0 });
  }
}
