import type { StoreApi } from 'zustand/vanilla';

import type { Request } from '../../motor/protocol/requests';
import { CONTROL_LABELS, type Control } from '../../motor/wording/controls';
import { describeRefusal } from '../../motor/wording/refusals';
import type { Cancel } from '../clock';
import { Emitter } from '../Emitter';
import type { Lifetime } from '../Lifetime';
import type { MotorLink } from '../link/MotorLink';
import type { Outcome, Progress } from '../link/outcome';
import type { Notice } from '../notices';
import { including, type LiveState } from './state';

export const isUnsupported = (outcome: Outcome | null) =>
  outcome?.result === 'rejected' && outcome.refusal.reason === 'unsupported';

const TROUBLES: Partial<Record<Outcome['result'], { verb: string; detail: string }>> = {
  timeout: { verb: 'timed out', detail: 'No reply within 3 s. The motor may still have acted.' },
  expired: { verb: 'timed out', detail: 'The link was too slow, so it was not sent.' },
  failed: { verb: 'failed', detail: 'Sending failed. The motor may still have acted.' },
  disconnected: { verb: 'failed', detail: 'The connection was lost.' },
};

/** Why a request cannot be counted on; undefined if nothing is known to have gone wrong. */
export function troubleWith(outcome: Outcome | null) {
  if (outcome?.result === 'rejected') return { verb: 'refused', detail: describeRefusal(outcome.refusal) };
  return outcome ? TROUBLES[outcome.result] : undefined;
}

/** A request on its way. */
export interface Sent {
  progress: Progress;
  /** When its last packet was handed to the radio. */
  sentAtMs: number | null;
  readonly isOlderThanStop: boolean;
  withdraw: Cancel;
}

interface SendOptions {
  expires?: boolean;
  /** Stop withdraws such a request if it has not gone yet. */
  mayStartMotor?: boolean;
  onProgress?(progress: Progress): void;
}

/**
 * One connection's hold on the link and the screen. Once it has ended it can change neither, so work that was begun
 * for one connection never reaches the next.
 */
export class Session {
  /** The state has changed, or a request has got further. */
  readonly changed = new Emitter<void>();
  readonly outcomes = new Emitter<Outcome>();
  stopsTapped = 0;
  requestsSent = 0;
  private readonly withdrawnByStop = new Set<Sent>();

  constructor(
    readonly life: Lifetime,
    private readonly link: MotorLink,
    private readonly store: StoreApi<LiveState>,
    private readonly notices: Emitter<Notice>,
  ) {
    life.own(store.subscribe(() => this.changed.emit()));
  }

  get state(): LiveState {
    return this.store.getState();
  }

  get traits() {
    return this.link.traits;
  }

  /** The link, or null once it may belong to a later connection. */
  get openLink(): MotorLink | null {
    return this.life.ended ? null : this.link;
  }

  set(changes: Partial<LiveState>): void {
    if (!this.life.ended) this.store.setState(changes);
  }

  send(request: Request | (() => Request), { expires, mayStartMotor, onProgress }: SendOptions = {}): Sent {
    this.requestsSent++;
    const stopsBefore = this.stopsTapped;
    const isOlderThanStop = () => this.stopsTapped > stopsBefore;
    const sent: Sent = {
      progress: { stage: 'queued', replyDue: false, outcome: this.life.ended ? { result: 'disconnected' } : null },
      sentAtMs: null,
      get isOlderThanStop() {
        return isOlderThanStop();
      },
      withdraw() {},
    };
    const follow = (progress: Progress) => {
      const hasEnded = progress.outcome !== sent.progress.outcome;
      sent.progress = progress;
      if (progress.stage !== 'queued') sent.sentAtMs ??= this.life.now();
      if (progress.outcome) this.withdrawnByStop.delete(sent);
      if (progress.outcome?.result === 'disconnected') return;
      onProgress?.(progress);
      if (hasEnded && progress.outcome) this.outcomes.emit(progress.outcome);
      this.changed.emit();
    };
    if (mayStartMotor) this.withdrawnByStop.add(sent);
    sent.withdraw = this.openLink?.write(request, { expires, onProgress: follow }) ?? sent.withdraw;
    return sent;
  }

  sendStop(onProgress: (progress: Progress) => void): Sent {
    this.stopsTapped++;
    [...this.withdrawnByStop].forEach((sent) => sent.withdraw());
    return this.send({ kind: 'stop' }, { onProgress });
  }

  notify(notice: Notice): void {
    if (!this.life.ended) this.notices.emit(notice);
  }

  /** Says what went wrong with a request, if anything did. @returns false, for a caller that is giving up */
  explain(label: string, outcome: Outcome | null): false {
    const trouble = troubleWith(outcome);
    if (trouble) this.notify({ title: `${label} ${trouble.verb}`, detail: trouble.detail });
    return false;
  }

  /** For a control that the motor refused as unsupported, and then did not act on. */
  hide(control: Control, { quietly = false } = {}): void {
    if (this.state.unsupported.includes(control)) return;
    this.set({ unsupported: including(this.state.unsupported, control) });
    const title = `${CONTROL_LABELS[control]} is not supported`;
    if (!quietly) this.notify({ title, detail: "This motor's firmware lacks it, so it is hidden." });
  }

  /** Resolves true as soon as the test passes; false after the time, or at the end of the session. */
  until(test: (state: LiveState) => boolean, atMostMs = Infinity): Promise<boolean> {
    if (this.life.ended) return Promise.resolve(false);
    if (test(this.state)) return Promise.resolve(true);
    return new Promise((resolve) => {
      const unsubscribe = this.changed.on(() => {
        if (!test(this.state)) return;
        resolve(true);
        finish();
      });
      const finish = this.life.own(() => {
        unsubscribe();
        cancelTimer?.();
        resolve(false);
      });
      const cancelTimer = atMostMs === Infinity ? null : this.life.after(Math.max(0, atMostMs), finish);
    });
  }
}
