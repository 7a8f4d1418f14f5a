import type { ReadingChannel } from '../../motor/profile';
import type { Outcome } from '../link/outcome';
import { TIME_LIMITS } from '../timeLimits';
import type { ChannelWatch } from './ChannelWatch';
import type { Sent, Session } from './Session';
import type { LiveState } from './state';

interface Check {
  sent: Sent;
  watch: Pick<ChannelWatch<ReadingChannel>, 'ask' | 'newReportTest' | 'notifies' | 'canAsk' | 'distrust' | 'verify'>;
  /** Whether the state shows the request's effect. */
  hasEffect(state: LiveState): boolean;
  /** How long the motor may take to apply it. */
  patienceMs?: number;
}

export interface ReadBack {
  /** Null if the motor's report settled it before any reply or timeout. */
  outcome: Outcome | null;
  hasEffect: boolean;
  /** Whether the state holds what the motor has after the request. */
  isKnown: boolean;
}

/** Follows a request that changes a stored value. A reply never makes it done: only the motor reporting it does. */
export async function readBack(session: Session, check: Check): Promise<ReadBack> {
  const { sent, watch, hasEffect, patienceMs = TIME_LIMITS.reply } = check;
  const { life } = session;
  await session.until(() => sent.progress.stage !== 'queued' || sent.progress.outcome !== null);
  const hasNewReport = watch.newReportTest();
  await session.until(
    () => sent.progress.outcome !== null || (sent.progress.stage === 'delivered' && !sent.progress.replyDue),
  );

  const isRefused = () => sent.progress.outcome?.result === 'rejected';
  const deadlineMs = (sent.progress.outcome?.result === 'timeout' ? 0 : patienceMs) + life.now();
  let isKnown = sent.sentAtMs === null;
  let isLast = isKnown;
  if (!isLast && !isRefused() && !hasNewReport()) watch.distrust();
  while (!isLast && !life.ended) {
    const isReported = (state: LiveState) => hasNewReport() && hasEffect(state);
    isKnown = watch.notifies && (await session.until(isReported, TIME_LIMITS.effect));
    isLast = isRefused() || life.now() >= deadlineMs;
    isKnown ||= await watch.ask({ byPerson: true });
    isLast ||= isKnown && hasEffect(session.state);
    if (!isLast && !watch.notifies) await life.pause(TIME_LIMITS.effect / 2);
  }

  if (life.ended) return { outcome: { result: 'disconnected' }, hasEffect: false, isKnown: false };
  isKnown ||= isRefused() && !watch.canAsk;
  if (!isKnown) watch.verify();
  return { outcome: sent.progress.outcome, hasEffect: isKnown && hasEffect(session.state), isKnown };
}
