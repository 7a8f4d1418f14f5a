/** A Stop is owed from the tap until the motor has shown that it took it. Pure: StopTracker feeds it. */

export type StopState =
  | { kind: 'none' }
  /** isLate: its 3 s have passed. It is still sent. */
  | { kind: 'sending'; isLate: boolean }
  | { kind: 'delivered'; isLate: boolean; reply: 'due' | 'none' | 'ok' }
  /** Accepted by a motor that was about to start. Nothing is owed unless it starts all the same. */
  | { kind: 'watching' }
  /** awaitsRun: it did not take the Stop while about to start, so no rest counts while that run may come. */
  | { kind: 'doubted'; why: 'undelivered' | 'unconfirmed'; awaitsRun: boolean };

export type StopEvent =
  | 'tapped'
  | 'deliveredWithReplyDue'
  | 'delivered'
  | 'accepted'
  | 'refused'
  | 'deadline'
  | 'startOverdue'
  | 'linkLost'
  /** The motor has taken a later Open, Close or Auto-on, so the person no longer wants it stopped. */
  | 'overtaken'
  | 'motorChanged';

/** What this connection knows of the motor. */
export interface MotorView {
  isMoving: boolean;
  isAutoOn: boolean;
  isInputActive: boolean;
  /** An Open or Close has gone out, and its run has not been seen to start. */
  isRunAwaited: boolean;
  /** Since the tap it has halted short of the end, or turned Auto off, which it would not have done anyway. */
  hasReacted: boolean;
  /** It is known to be at rest, and has been for longer than it pauses to reverse. */
  hasSettled: boolean;
}

export const NO_STOP: StopState = { kind: 'none' };

const doubted = (why: 'undelivered' | 'unconfirmed', awaitsRun = false): StopState => ({
  kind: 'doubted',
  why,
  awaitsRun,
});

function afterEvent(state: StopState, event: StopEvent, motor: MotorView): StopState {
  if (event === 'tapped') return { kind: 'sending', isLate: false };
  if (event === 'overtaken') return NO_STOP;
  if (state.kind === 'watching' && event === 'deadline') return motor.isMoving ? doubted('unconfirmed') : NO_STOP;
  if (state.kind === 'doubted' && event === 'startOverdue') return doubted(state.why);
  if (state.kind === 'watching' && event === 'linkLost') return NO_STOP;
  if (state.kind !== 'sending' && state.kind !== 'delivered') return state;

  const { isLate } = state;
  const isAccepted = state.kind === 'delivered' && state.reply === 'ok';
  switch (event) {
    case 'accepted':
      return { kind: 'delivered', isLate, reply: 'ok' };
    case 'delivered':
    case 'deliveredWithReplyDue':
      return isAccepted ? state : { kind: 'delivered', isLate, reply: event === 'delivered' ? 'none' : 'due' };
    case 'refused':
      return doubted('unconfirmed', motor.isRunAwaited);
    case 'deadline':
      if (state.kind === 'sending') return { kind: 'sending', isLate: true };
      return isAccepted && !motor.isMoving ? NO_STOP : doubted('unconfirmed');
    case 'linkLost':
      return doubted(state.kind === 'sending' ? 'undelivered' : 'unconfirmed');
    case 'startOverdue':
    case 'motorChanged':
      return state;
  }
}

function inLightOf(state: StopState, motor: MotorView): StopState {
  const isStill = !motor.isMoving && !motor.isAutoOn;
  const staysStill = isStill && !motor.isRunAwaited;
  switch (state.kind) {
    case 'delivered':
      if (state.reply === 'ok' && isStill) return motor.isRunAwaited ? { kind: 'watching' } : NO_STOP;
      return staysStill && (motor.hasSettled || (state.reply === 'none' && motor.hasReacted)) ? NO_STOP : state;
    case 'watching':
      return motor.isInputActive ? NO_STOP : state;
    case 'doubted':
      if (state.awaitsRun) return motor.isMoving && !motor.isRunAwaited ? doubted(state.why) : state;
      return staysStill && motor.hasSettled ? NO_STOP : state;
    default:
      return state;
  }
}

export function nextStopState(state: StopState, event: StopEvent, motor: MotorView): StopState {
  const after = afterEvent(state, event, motor);
  // Only a later connection can say what became of a Stop that was cut off.
  return event === 'linkLost' ? after : inLightOf(after, motor);
}
