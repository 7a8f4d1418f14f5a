export const FRAME_MS = 1000 / 60;

/** The timer globals, which React Native's own C++ provides. */
export function createTimers(loop) {
  const pending = new Map();
  let lastId = 0;

  function start(id, run, ms) {
    const fire = () => {
      pending.delete(id);
      run();
    };
    pending.set(id, loop.inApp(fire, Math.max(0, ms || 0)));
    return id;
  }
  function repeat(id, run, ms) {
    const again = () => {
      repeat(id, run, ms);
      run();
    };
    return start(id, again, Math.max(1, ms));
  }
  function clear(id) {
    pending.get(id)?.();
    pending.delete(id);
  }
  return {
    setTimeout: (run, ms, ...args) => start(++lastId, () => run(...args), ms),
    setInterval: (run, ms) => repeat(++lastId, run, ms),
    requestAnimationFrame: (run) => start(++lastId, () => run(loop.now()), FRAME_MS - (loop.now() % FRAME_MS) + 0.001),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
    nativePerformanceNow: loop.now,
  };
}

const NORMAL = 3;
/** How long a task of each priority, from 1, may be put off. */
const PATIENCE_MS = [NaN, 0, 250, 5000, 10_000, 300_000];

/** React's scheduler. On a phone it has no time slices: a render yields only when other work is waiting. */
export function createScheduler(loop) {
  const queue = loop.createQueue();
  let currentPriority = NORMAL;

  const enqueue = (task) => queue.splice(queue.findLastIndex(({ dueMs }) => dueMs <= task.dueMs) + 1, 0, task);
  function perform(task) {
    if (!task.callback) return;
    currentPriority = task.priority;
    const rest = task.callback(task.dueMs <= loop.now());
    currentPriority = NORMAL;
    if (!task.callback || typeof rest !== 'function') return;
    task.callback = rest;
    enqueue(task);
  }
  return {
    unstable_ImmediatePriority: 1,
    unstable_UserBlockingPriority: 2,
    unstable_NormalPriority: NORMAL,
    unstable_LowPriority: 4,
    unstable_IdlePriority: 5,
    unstable_scheduleCallback(priority, callback) {
      const task = { priority, callback, dueMs: loop.now() + PATIENCE_MS[priority], run: () => perform(task) };
      enqueue(task);
      return task;
    },
    unstable_cancelCallback(task) {
      task.callback = null;
    },
    unstable_getCurrentPriorityLevel: () => currentPriority,
    unstable_now: loop.now,
    unstable_requestPaint() {},
    unstable_shouldYield: () => loop.isAppWanted,
  };
}

export function createIdleCallbacks(loop) {
  const queue = loop.createQueue();
  return {
    requestIdleCallback(callback) {
      const task = { run: () => callback({ didTimeout: false, timeRemaining: () => 50 }) };
      queue.push(task);
      return task;
    },
    cancelIdleCallback(task) {
      task.run = () => {};
    },
  };
}
