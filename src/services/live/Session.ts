import type { StoreApi } from 'zustand/vanilla';

import type { Control } from '../../motor/wording/controls';
import { Alarm } from '../clock';
import { Emitter } from '../Emitter';
import type { Lifetime } from '../Lifetime';
import type { Connection } from '../link/Connection';
import type { Notice } from '../notices';
import { TIME_LIMITS } from '../timeLimits';
import { isKnownMoving, type LiveState } from './state';

/** One connection's hold on the screen. Once it has ended it can change nothing, so its work never reaches the next. */
export class Session {
  /** The state has changed, or a request has got further. */
  readonly changed = new Emitter<void>();

  constructor(
    readonly life: Lifetime,
    readonly connection: Connection,
    private readonly store: StoreApi<LiveState>,
    private readonly notices: Emitter<Notice>,
  ) {
    life.own(store.subscribe(() => this.changed.emit()));
  }

  get state(): LiveState {
    return this.store.getState();
  }

  /** Whether a long read could hold up a Stop. A motor that has long been silent is not waited for. */
  get isRunUnderWay(): boolean {
    const { state, life } = this;
    const isHeard = life.now() - state.statusAtMs < TIME_LIMITS.restingSilence;
    return (isKnownMoving(state) && isHeard) || state.isRunAwaited;
  }

  set(changes: Partial<LiveState>): void {
    if (!this.life.ended) this.store.setState(changes);
  }

  /** For a control that the motor has refused as unsupported. */
  hide(control: Control): void {
    this.set({ unsupported: [...this.state.unsupported, control] });
  }

  notify(notice: Notice): void {
    if (!this.life.ended) this.notices.emit(notice);
  }

  /**
   * Resolves true as soon as the test passes; false after the time, or at the end of the session.
   * The test is tried at every change and a few times a second, so it may depend on the clock.
   */
  until(test: (state: LiveState) => boolean, atMostMs = Infinity): Promise<boolean> {
    const { life } = this;
    const deadlineMs = life.now() + atMostMs;
    return new Promise((resolve) => {
      const tryTest = () => {
        const [passes, leftMs] = [test(this.state), deadlineMs - life.now()];
        if (passes) resolve(true);
        if (passes || leftMs <= 0) finish();
        else if (!timer.isSet) timer.set(Math.min(Math.ceil(leftMs), TIME_LIMITS.betweenTests));
      };
      const timer = new Alarm(life, tryTest);
      const unsubscribe = this.changed.on(tryTest);
      const finish = life.own(() => {
        unsubscribe();
        timer.clear();
        resolve(false);
      });
      if (!life.ended) tryTest();
    });
  }
}
