import type { StoreApi } from 'zustand/vanilla';

import { CONTROL_LABELS, type Control } from '../../motor/controls';
import { describeRefusal, REFUSALS } from '../../motor/profile';
import type { Outgoing } from '../../motor/requests';
import type { Emitter } from '../Emitter';
import type { Lifetime } from '../Lifetime';
import type { MotorLink } from '../link/MotorLink';
import type { Message } from '../link/Outbox';
import type { Outcome } from '../link/outcome';
import type { Notice } from '../notices';
import { including, type LiveState } from './state';

export const isUnsupported = (outcome: Outcome) =>
  outcome.result === 'rejected' && outcome.err === REFUSALS.unsupported;

/** Why a request cannot be counted on; null if nothing is known to have gone wrong. */
export function troubleWith(outcome: Outcome): string | null {
  switch (outcome.result) {
    case 'rejected':
      return describeRefusal(outcome.err);
    case 'timeout':
      return outcome.sent
        ? 'No reply within 3 s. The motor may still have acted.'
        : 'The link was too slow, so it was not sent.';
    case 'failed':
      return 'Sending failed. The motor may still have acted.';
    case 'disconnected':
      return 'The connection was lost.';
    default:
      return null;
  }
}

/**
 * One connection's hold on the link and the screen. Once it has ended it can change neither, so work that was begun
 * for one connection never reaches the next.
 */
export class Session {
  constructor(
    readonly life: Lifetime,
    private readonly link: MotorLink,
    private readonly store: StoreApi<LiveState>,
    private readonly notices: Emitter<Notice>,
  ) {}

  get state(): LiveState {
    return this.store.getState();
  }

  set(changes: Partial<LiveState>): void {
    if (!this.life.ended) this.store.setState(changes);
  }

  async write<C extends keyof Outgoing>(channel: C, message: Message<C>): Promise<Outcome> {
    return this.life.ended ? { result: 'disconnected' } : this.link.write(channel, message);
  }

  read: MotorLink['read'] = async (channel) => (this.life.ended ? null : this.link.read(channel));

  subscribe: MotorLink['subscribe'] = (channel, handler) =>
    this.life.ended ? null : this.link.subscribe(channel, handler);

  notify(notice: Notice): void {
    if (!this.life.ended) this.notices.emit(notice);
  }

  /** Says what went wrong with a request, if anything did. */
  report(label: string, outcome: Outcome): void {
    const detail = troubleWith(outcome);
    const verb = { rejected: 'refused', timeout: 'timed out' }[outcome.result as string] ?? 'failed';
    if (detail) this.notify({ title: `${label} ${verb}`, detail });
  }

  /** As report, and hides a control that the firmware does not know. Stop is never hidden. */
  conclude(control: Control, outcome: Outcome): void {
    const label = CONTROL_LABELS[control];
    if (control === 'stop' || !isUnsupported(outcome)) return this.report(label, outcome);
    if (this.state.unsupported.includes(control)) return;
    this.set({ unsupported: including(this.state.unsupported, control) });
    this.notify({ title: `${label} is not supported`, detail: "This motor's firmware lacks it, so it is hidden." });
  }

  /** Resolves true as soon as the state passes the test; false after the time, or at the end of the session. */
  until(test: (state: LiveState) => boolean, atMostMs: number): Promise<boolean> {
    if (this.life.ended) return Promise.resolve(false);
    if (test(this.state)) return Promise.resolve(true);
    return new Promise((resolve) => {
      const unsubscribe = this.store.subscribe((state) => {
        if (!test(state)) return;
        resolve(true);
        finish();
      });
      const finish = this.life.own(() => {
        unsubscribe();
        cancelTimer();
        resolve(false);
      });
      const cancelTimer = this.life.after(Math.max(0, atMostMs), finish);
    });
  }
}
