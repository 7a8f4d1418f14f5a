/** Processor time, which unlike the clock does not count other programs' turns. */
function cpuMs() {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** Node runs its own queue only once every promise that can settle has done so. */
const microtasksDone = () => new Promise(process.nextTick);

/**
 * The phone's threads, taking turns on one virtual clock. Idle time is skipped. A task is either the app's, which runs
 * on its JavaScript thread and is timed, or the native side's, which is free.
 */
export class EventLoop {
  /** Told the processor time of each of the app's tasks. */
  onAppTask = () => {};
  #clockMs = 0;
  #timed = [];
  /** Queues of the app's tasks that run, in this order, when nothing timed is due. */
  #waiting = [];
  #startedAtCpuMs = null;

  /** @param workTakesTime moves the clock on by the app's processor time. Without it, every run is the same. */
  constructor({ onError, workTakesTime }) {
    this.onError = onError;
    this.workTakesTime = workTakesTime;
  }

  now = () => this.#clockMs + (this.workTakesTime ? this.taskMs : 0);

  /** The processor time that the app's present task has used so far. */
  get taskMs() {
    return this.#startedAtCpuMs === null ? 0 : cpuMs() - this.#startedAtCpuMs;
  }

  /** Whether an event or a timer is waiting for the app's thread. */
  get isAppWanted() {
    const now = this.now();
    for (const task of this.#timed) {
      if (task.at > now) break;
      if (task.isApp) return true;
    }
    return false;
  }

  /** Each gives a function that cancels the task. */
  inApp = (run, afterMs = 0) => this.#post({ run, isApp: true, at: this.now() + afterMs });
  natively = (run, afterMs = 0) => this.#post({ run, isApp: false, at: this.now() + afterMs });

  /** A queue of `{ run }` for the app's thread. Timed tasks, and queues made earlier, go first. */
  createQueue() {
    const queue = [];
    this.#waiting.push(queue);
    return queue;
  }

  /** Wraps native work that the app calls directly, so that it is not counted as the app's. */
  untimed =
    (work) =>
    (...args) => {
      if (this.#startedAtCpuMs === null) return work(...args);
      const usedMs = this.taskMs;
      const pausedAtMs = this.#clockMs;
      this.#clockMs = this.now();
      this.#startedAtCpuMs = null;
      try {
        return work(...args);
      } finally {
        this.#clockMs = pausedAtMs;
        this.#startedAtCpuMs = cpuMs() - usedMs;
      }
    };

  /** Runs for this long, or until the test passes after a task. Gives whether it passed. */
  async run(ms, isDone = () => false) {
    const endMs = this.#clockMs + ms;
    let task;
    while (!isDone() && (task = this.#takeNext(endMs))) {
      if (task.isApp !== false) this.#startedAtCpuMs = cpuMs();
      try {
        task.run();
      } catch (error) {
        this.onError(error);
      }
      await microtasksDone();
      if (task.isApp !== false) this.#endAppTask();
    }
    // Node reports unhandled rejections between its own turns.
    await new Promise(setImmediate);
    if (isDone()) return true;
    this.#clockMs = Math.max(this.#clockMs, endMs);
    return false;
  }

  #post(task) {
    this.#timed.splice(this.#timed.findLastIndex(({ at }) => at <= task.at) + 1, 0, task);
    return () => {
      const index = this.#timed.indexOf(task);
      if (index >= 0) this.#timed.splice(index, 1);
    };
  }

  #takeNext(endMs) {
    if (this.#clockMs > endMs) return undefined;
    const nextAtMs = this.#timed[0]?.at ?? Infinity;
    if (nextAtMs <= this.#clockMs) return this.#timed.shift();
    const queue = this.#waiting.find(({ length }) => length > 0);
    if (queue) return queue.shift();
    if (nextAtMs > endMs) return undefined;
    this.#clockMs = nextAtMs;
    return this.#timed.shift();
  }

  #endAppTask() {
    const ms = this.taskMs;
    this.#startedAtCpuMs = null;
    if (this.workTakesTime) this.#clockMs += ms;
    this.onAppTask(ms);
  }
}
