/** A read cannot be called back, and Config takes eight round trips at MTU 23. */
const LATE = 'a tap truly got no reply in 3 s, behind one long read';
/** It cannot be told from a motor that has ignored the tap. */
const UNSEEN = 'Close went to a closed motor that gives no replies and had never reported';

export const EXCUSES = [LATE, UNSEEN];

const REPLY_LIMIT_MS = 3_000;
/** After a long read, for the tap to have gone or been given up. */
const AFTER_READ_MS = 3_000;

/** The two cases in which an app is right to warn of a healthy motor. */
export class Excuses {
  used = new Set();
  /** The read that is on the air, if one is. */
  read = null;
  tapsBehindReads = [];
  isLatestTapUnseen = false;

  constructor(rig) {
    this.rig = rig;
    rig.radio.air.finished = (operation) => {
      if (operation !== this.read?.operation) return;
      this.read.endedAtMs = rig.clock.now();
      this.read = null;
    };
  }

  began(operation) {
    if (operation.kind === 'read') this.read = { operation, endedAtMs: null };
  }

  tapped(command) {
    const { clock, motor, state } = this.rig;
    const { repliesOn, readableReports, reportsOnSubscription } = motor.dialect;
    const isMute = !repliesOn && !readableReports && !reportsOnSubscription && !state.heardOn.includes('status');
    this.isLatestTapUnseen = isMute && command === 'close' && motor.controller.state === 'closed';
    if (this.read) this.tapsBehindReads.push({ atMs: clock.now(), read: this.read });
  }

  cover(alarm) {
    if (alarm === 'toast: Close not confirmed' && this.isLatestTapUnseen) this.used.add(UNSEEN);
    else if (/timed out|not yet delivered/.test(alarm) && this.isTapLate()) this.used.add(LATE);
    else return false;
    return true;
  }

  isTapLate() {
    const nowMs = this.rig.clock.now();
    const { roundTripMs, jitter } = this.rig.radio.air;
    return this.tapsBehindReads.some(({ atMs, read }) => {
      const freeAtMs = read.endedAtMs ?? nowMs;
      return freeAtMs + roundTripMs * (1 + jitter) - atMs > REPLY_LIMIT_MS && nowMs - freeAtMs < AFTER_READ_MS;
    });
  }
}
