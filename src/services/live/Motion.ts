import type { MotionCommand, MoveCommand } from '../../motor/protocol/requests';
import { CONTROL_LABELS } from '../../motor/wording/controls';
import type { Notice } from '../notices';
import { TIME_LIMITS } from '../timeLimits';
import type { Readings } from './Readings';
import type { Attempt, RequestTracker, Result } from './RequestTracker';
import type { Session } from './Session';
import { buttonOf, isCurrent, isKnownMoving, isPending, isReady, mayBeMoving, presentStatus } from './state';
import { nextStopState, type StopEvent } from './stopMachine';
import { isUnsupported, troubleNotice, unsupportedNotice } from './trouble';

const labelOf = (command: MotionCommand) => CONTROL_LABELS[command === 'stop' ? command : buttonOf(command)];

const MAY_BE_MOVING = 'The motor may still be moving.';
const STOP_UNCONFIRMED: Notice = { title: 'Stop not confirmed', detail: MAY_BE_MOVING, command: 'stop' };

/** The four motion buttons: which is pending, whether a Stop is owed, and what to say when a tap comes to nothing. */
export class Motion {
  private latestTap: Attempt | null = null;
  /** The Stop that the stop state is about. */
  private stopTap: Attempt | null = null;
  private stopResult = Promise.resolve(false);

  constructor(
    private readonly session: Session,
    private readonly readings: Readings,
    private readonly requests: RequestTracker,
  ) {
    if (session.state.stop.kind === 'doubted') void this.endDoubtAtLastingRest();
  }

  async move(command: MoveCommand): Promise<boolean> {
    const { session, stopTap } = this;
    const tap = isReady(session.state) && session.state.tapped !== command && this.tap(command);
    if (!tap) return false;
    const result = await this.requests.follow(tap);
    if (result.isConfirmed && tap.mayStartMotor && this.stopTap === stopTap) {
      this.replaceStop(null);
      this.dispatch('settled');
    }
    if (this.latestTap === tap) session.set({ tapped: null });
    const complaint = result.isConfirmed ? undefined : this.complaintAbout(command, tap, result);
    if (complaint) session.notify({ ...complaint, command });
    return result.isConfirmed || !(complaint || tap.isReplaced || session.life.ended);
  }

  stop(): Promise<boolean> {
    const isRepeat = this.latestTap === this.stopTap && isPending(this.session.state, 'stop');
    const tap = !isRepeat && this.tap('stop');
    if (tap) this.stopResult = this.followStop(tap);
    return this.stopResult;
  }

  /** Ends the visit's saves, and gives what there is to say of each tap under way, once the link has done with it. */
  lastWords(): Promise<Notice | undefined>[] {
    const { state } = this.session;
    // Just after connecting, nothing is known of the motor yet.
    const isStill = state.stillSinceMs !== null && !mayBeMoving(state);
    const taps: Attempt[] = [];
    for (const attempt of this.requests.underWay) {
      if (attempt.command.confirmedOn !== 'status') attempt.delivery.withdraw();
      else if (!attempt.isReplaced) taps.push(attempt);
    }
    return taps.map(async ({ request, delivery, finished, stateAtTap }) => {
      await finished;
      const command = request.kind as MotionCommand;
      const label = labelOf(command);
      const detail = command === 'stop' ? MAY_BE_MOVING : 'Open the motor again to see what it is doing.';
      const hadNothingToStop = isStill && !stateAtTap.isRunAwaited;
      const isStopUnseen = command === 'stop' && !hadNothingToStop && delivery.outcome?.result !== 'ok';
      const notice = troubleNotice(label, delivery.outcome);
      if (delivery.outcome?.result === 'rejected') return notice && { ...notice, command };
      if (!notice && !isStopUnseen) return undefined;
      const verb = delivery.deliveredAtMs === null ? 'was not delivered' : 'not confirmed';
      return { title: `${label} ${verb}`, detail, command };
    });
  }

  private tap(command: MotionCommand): Attempt | null {
    const { session } = this;
    const tap = this.requests.send(() => ({ kind: command }));
    if (!tap) return null;
    this.latestTap = tap;
    session.set({ tapped: command === 'stop' ? null : command });
    void tap.finished.then(() => {
      const { outcome, deliveredAtMs } = tap.delivery;
      // A reply can overtake the radio's own acknowledgement.
      const hasArrived = outcome?.result === 'ok' || (deliveredAtMs !== null && outcome?.result !== 'rejected');
      if (hasArrived && !presentStatus(session.state)) session.set({ sentUnreported: command });
    });
    return tap;
  }

  private complaintAbout(command: MoveCommand, tap: Attempt, { isChecked }: Result): Notice | undefined {
    const { session } = this;
    const { outcome } = tap.delivery;
    const label = labelOf(command);
    // Open, Close and Stop also turn Auto off, so Auto still works on a firmware that lacks only that command.
    if (isUnsupported(outcome) && command !== 'autoOff') {
      session.hide(buttonOf(command));
      return unsupportedNotice(label);
    }
    const trouble = troubleNotice(label, outcome);
    if (tap.isReplaced) return outcome?.result === 'rejected' ? trouble : undefined;
    // After a later tap, what the motor does may be that one's effect.
    if (trouble || this.latestTap !== tap) return trouble;

    const status = presentStatus(session.state);
    if (status && isChecked) {
      const found = tap.command.isRun ? status.state : `Auto ${status.autoMode ? 'on' : 'off'}`;
      const accepted = outcome?.result === 'ok' ? 'accepted it, but ' : '';
      return { title: `${label} had no effect`, detail: `The motor ${accepted}reports ${found}.` };
    }
    // A motor that reports only changes, and has had none yet, may have been as asked already.
    if (!status && (outcome?.result === 'ok' || !tap.command.isRun)) return undefined;
    return { title: `${label} not confirmed`, detail: 'The motor has reported nothing since. Look at it.' };
  }

  private async followStop(tap: Attempt): Promise<boolean> {
    const { session } = this;
    const { delivery } = tap;
    const step = (event: StopEvent, notice?: Notice) => {
      if (tap.isReplaced) return;
      this.dispatch(event);
      if (notice) session.notify({ ...notice, command: 'stop' });
    };
    this.replaceStop(tap);
    step('tapped');
    const hasLeft = () => delivery.deliveredAtMs !== null || delivery.isFinished;
    if (!(await session.until(hasLeft, TIME_LIMITS.reply))) {
      step('late', {
        title: 'Stop timed out',
        detail: 'It has not reached the motor yet, and is still waiting to go.',
      });
      await session.until(hasLeft);
    }
    step('delivered');
    await tap.finished;
    step('answered');
    const { isConfirmed } = await this.requests.follow(tap);
    if (!isConfirmed) {
      step('unconfirmed', troubleNotice('Stop', delivery.outcome) ?? STOP_UNCONFIRMED);
      return false;
    }
    step('settled');
    if (tap.stateAtTap.isRunAwaited) void this.doubtIfItStarts(tap);
    // A motor that has reached its end or tripped would have done so without the Stop.
    const hasRunItsCourse = isKnownMoving(tap.stateAtTap) && session.state.status?.state !== 'stopped';
    return delivery.outcome?.result === 'ok' || !hasRunItsCourse;
  }

  /** A motor may accept a Stop while it stands before a run, and yet begin that run. */
  private async doubtIfItStarts(tap: Attempt): Promise<void> {
    const { session } = this;
    const hasOtherCause = () =>
      this.latestTap !== tap || !!session.state.status?.inputOpen || !!session.state.status?.inputClose;
    await session.until(() => hasOtherCause() || this.requests.isDefied(tap), TIME_LIMITS.longestStart);
    if (hasOtherCause() || !this.requests.isDefied(tap)) return;
    this.dispatch('unconfirmed');
    session.notify(STOP_UNCONFIRMED);
  }

  private async endDoubtAtLastingRest(): Promise<void> {
    const { session } = this;
    const [doubt, doubtedAtMs] = [session.state.stop, session.life.now()];
    await session.until((state) => {
      const { status, stillSinceMs, isRunAwaited, stop } = state;
      if (stop !== doubt) return true;
      if (!isCurrent(state, 'status') || this.readings.watches.status.isBeingChecked) return false;
      if (stillSinceMs === null || isRunAwaited || status?.autoMode) return false;
      // A rest part of the way may be the pause before reversing.
      const restMs = status?.state === 'stopped' ? TIME_LIMITS.lastingRestPartWay : TIME_LIMITS.lastingRest;
      return session.life.now() - Math.max(stillSinceMs, doubtedAtMs) >= restMs;
    });
    if (session.state.stop === doubt) this.dispatch('settled');
  }

  private replaceStop(tap: Attempt | null): void {
    if (this.stopTap) this.stopTap.isReplaced = true;
    this.stopTap = tap;
  }

  private dispatch(event: StopEvent): void {
    this.session.set({ stop: nextStopState(this.session.state.stop, event) });
    if (event === 'unconfirmed') void this.endDoubtAtLastingRest();
  }
}
