/** A Stop is owed from the tap until the motor has shown that it took it. Pure. */

export type StopState =
  | { kind: 'none' }
  /** isLate: its 3 s have passed. It is still sent. */
  | { kind: 'sending'; isLate: boolean }
  | { kind: 'awaitingReply' | 'awaitingRest' }
  | { kind: 'doubted'; why: 'undelivered' | 'unconfirmed' };

/** settled: the motor took it, has come to lasting rest, or has taken a later command that starts it. */
export type StopEvent = 'tapped' | 'late' | 'delivered' | 'answered' | 'unconfirmed' | 'settled' | 'linkLost';

export const NO_STOP: StopState = { kind: 'none' };

export function nextStopState(state: StopState, event: StopEvent): StopState {
  switch (event) {
    case 'tapped':
    case 'late':
      return { kind: 'sending', isLate: event === 'late' };
    case 'delivered':
      return { kind: 'awaitingReply' };
    case 'answered':
      return { kind: 'awaitingRest' };
    case 'unconfirmed':
      return { kind: 'doubted', why: 'unconfirmed' };
    case 'settled':
      return NO_STOP;
    case 'linkLost':
      if (state.kind === 'none' || state.kind === 'doubted') return state;
      return { kind: 'doubted', why: state.kind === 'sending' ? 'undelivered' : 'unconfirmed' };
  }
}
