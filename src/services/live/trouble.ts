/** What can go wrong with a request, and the words for it. */
import { describeRefusal } from '../../motor/wording/refusals';
import type { Outcome } from '../link/delivery';
import type { Notice } from '../notices';

const TROUBLES: Partial<Record<Outcome['result'], { verb: string; detail: string }>> = {
  timeout: { verb: 'timed out', detail: 'No reply within 3 s. The motor may still have acted.' },
  expired: { verb: 'timed out', detail: 'The link was too slow, so it was not sent.' },
  failed: { verb: 'failed', detail: 'Sending failed. The motor may still have acted.' },
  disconnected: { verb: 'failed', detail: 'The connection was lost.' },
};

/** It was refused, or never sent. */
export const cannotTakeEffect = (outcome: Outcome | null) =>
  outcome?.result === 'rejected' || outcome?.result === 'expired' || outcome?.result === 'withdrawn';

export const isUnsupported = (outcome: Outcome | null) =>
  outcome?.result === 'rejected' && outcome.refusal.reason === 'unsupported';

/** Why a request cannot be counted on; undefined if nothing is known to have gone wrong. */
export function troubleWith(outcome: Outcome | null) {
  if (outcome?.result === 'rejected') return { verb: 'refused', detail: describeRefusal(outcome.refusal) };
  return outcome ? TROUBLES[outcome.result] : undefined;
}

export function troubleNotice(label: string, outcome: Outcome | null): Notice | undefined {
  const trouble = troubleWith(outcome);
  return trouble && { title: `${label} ${trouble.verb}`, detail: trouble.detail };
}

export const unsupportedNotice = (label: string): Notice => ({
  title: `${label} is not supported`,
  detail: "This motor's firmware lacks it, so it is hidden.",
});
