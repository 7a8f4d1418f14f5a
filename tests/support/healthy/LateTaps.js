const REPLY_LIMIT_MS = 3_000;
/** After the read, for the tap to have gone or been given up. */
const AFTERMATH_MS = 3_000;

/**
 * The survey's one excuse. A read cannot be called back, and Config takes eight round trips at MTU 23, so on a slow
 * link a tap that comes during one truly gets no reply in 3 s, and the app is right to say so.
 */
export class LateTaps {
  /** The read that is on the air, if one is. */
  read = null;
  /** The taps that came during a read. */
  held = [];

  constructor({ clock, radio: { air } }) {
    this.clock = clock;
    this.air = air;
    air.finished = (operation) => {
      if (operation !== this.read?.operation) return;
      this.read.endedAtMs = clock.now();
      this.read = null;
    };
  }

  began(operation) {
    if (operation.kind === 'read') this.read = { operation, endedAtMs: null };
  }

  tapped() {
    if (this.read) this.held.push({ atMs: this.clock.now(), read: this.read });
  }

  explain(alarm) {
    if (!/timed out|not yet delivered/.test(alarm)) return false;
    const nowMs = this.clock.now();
    const roundTripMs = this.air.roundTripMs * (1 + this.air.jitter);
    return this.held.some(({ atMs, read }) => {
      const freeAtMs = read.endedAtMs ?? nowMs;
      return freeAtMs + roundTripMs - atMs > REPLY_LIMIT_MS && nowMs - freeAtMs < AFTERMATH_MS;
    });
  }
}
