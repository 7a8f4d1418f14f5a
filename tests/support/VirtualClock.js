const { setImmediate: immediately } = require('node:timers');

/** Lets every promise that can settle do so. */
export const settle = () => new Promise(immediately);

const START_WALL_MS = Date.parse('2027-01-06T12:00:00Z');

/** A clock that moves only when told to, so that no test waits in real time. */
export class VirtualClock {
  ms = 0;
  timers = [];
  watchers = [];

  constructor(startWallMs = START_WALL_MS) {
    this.startWallMs = startWallMs;
  }

  now = () => this.ms;
  wallMs = () => this.startWallMs + this.ms;

  after = (ms, action) => {
    const timer = { at: this.ms + ms, action };
    this.timers.splice(this.timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  };

  /** Calls a function whenever everything due at one instant has settled, from now on. */
  watch(watcher) {
    this.watchers.push(watcher);
  }

  /** @param afterEach runs whenever everything due at one instant has settled */
  async advance(ms, afterEach) {
    const end = this.ms + ms;
    const tell = () => {
      afterEach?.();
      this.watchers.forEach((watcher) => watcher());
    };
    await settle();
    tell();
    while (this.timers[0]?.at <= end) {
      const { at, action } = this.timers.shift();
      this.ms = at;
      action();
      await settle();
      tell();
    }
    this.ms = end;
  }

  /** Advances until the test passes, and gives how long that took. */
  async until(test, atMostMs = 30_000) {
    const start = this.ms;
    await settle();
    while (!test()) {
      const at = this.timers[0]?.at ?? Infinity;
      if (at - start > atMostMs) throw new Error(`Still waiting after ${atMostMs} ms for ${test}`);
      await this.advance(at - this.ms);
    }
    return this.ms - start;
  }

  /** Advances until the promise settles, and gives its value. */
  async result(promise, atMostMs) {
    let done = false;
    void promise.finally(() => (done = true));
    await this.until(() => done, atMostMs);
    return promise;
  }
}

/** The app's own view of a clock: its timers can be counted, and held back as a phone does in the background. */
export function appClock(clock) {
  const pending = new Set();
  let overdue = null;
  return {
    now: clock.now,
    wallMs: clock.wallMs,
    after(ms, action) {
      const fire = () => pending.delete(fire) && action();
      const cancel = clock.after(ms, () => (overdue ? overdue.push(fire) : fire()));
      pending.add(fire);
      return () => {
        pending.delete(fire);
        cancel();
      };
    },
    get pendingTimers() {
      return pending.size;
    },
    suspend() {
      overdue ??= [];
    },
    resume() {
      const due = overdue ?? [];
      overdue = null;
      due.forEach((fire) => fire());
    },
  };
}
