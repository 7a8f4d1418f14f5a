/** Neither can be called back. Config takes eight round trips at MTU 23, and subscribing again takes two. */
const LATE = 'a tap truly got no reply in 3 s, behind one read or subscription';
/** It cannot be told from a motor that has ignored the tap. */
const UNSEEN = 'a tap sent a motor to where it stood, and it gives no replies and had never reported';

export const EXCUSES = [LATE, UNSEEN];

const END_OF = { open: 'open', close: 'closed' };
const REPLY_LIMIT_MS = 3_000;
/** After that operation, for the tap to have gone or been given up. */
const AFTER_OPERATION_MS = 3_000;

/** The two cases in which an app is right to warn of a healthy motor. */
export class Excuses {
  used = new Set();
  /** The read or subscription that is on the air, if one is. */
  onAir = null;
  waitingTaps = [];
  isLatestTapUnseen = false;

  constructor(rig) {
    this.rig = rig;
    rig.radio.air.finished = (operation) => {
      if (operation !== this.onAir?.operation) return;
      this.onAir.endedAtMs = rig.clock.now();
      this.onAir = null;
    };
  }

  began(operation) {
    if (['read', 'subscribe'].includes(operation.kind)) this.onAir = { operation, endedAtMs: null };
  }

  tapped(command) {
    const { clock, motor, state } = this.rig;
    const { repliesOn, readableReports, reportsOnSubscription } = motor.dialect;
    const isMute = !repliesOn && !readableReports && !reportsOnSubscription && !state.heardOn.includes('status');
    this.isLatestTapUnseen = isMute && motor.controller.state === END_OF[command];
    if (this.onAir) this.waitingTaps.push({ atMs: clock.now(), behind: this.onAir });
  }

  cover(alarm) {
    if (/^toast: (Open|Close) not confirmed/.test(alarm) && this.isLatestTapUnseen) this.used.add(UNSEEN);
    else if (/timed out|not yet delivered/.test(alarm) && this.isTapLate()) this.used.add(LATE);
    else return false;
    return true;
  }

  isTapLate() {
    const nowMs = this.rig.clock.now();
    const { roundTripMs, jitter } = this.rig.radio.air;
    return this.waitingTaps.some(({ atMs, behind }) => {
      const freeAtMs = behind.endedAtMs ?? nowMs;
      return freeAtMs + roundTripMs * (1 + jitter) - atMs > REPLY_LIMIT_MS && nowMs - freeAtMs < AFTER_OPERATION_MS;
    });
  }
}
