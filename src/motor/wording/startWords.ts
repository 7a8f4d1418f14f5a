import type { Request } from '../protocol/requests';
import type { MotorFacts } from '../rules/motorFacts';
import { startAfter, type Start } from '../rules/startAfter';
import { percent } from './format';

const WHEN = { fault: 'once the fault is cleared', battery: 'once charged' };

/**
 * A sentence such as "Saving will open it now."
 * @param certainly the verb for a start that is certain
 */
export function describeStart(subject: string, { move, isCertain, heldBy }: Start, certainly = 'will'): string {
  const action = move && typeof move === 'object' ? `close it to ${percent(move.closeToPct)}` : `${move ?? 'move'} it`;
  return `${subject} ${isCertain ? certainly : 'may'} ${action} ${heldBy ? WHEN[heldBy] : 'now'}.`;
}

/** For beside a Save button; null if saving starts nothing. */
export function saveWarning(request: Request, facts: MotorFacts): string | null {
  const start = startAfter(request, facts);
  return start && describeStart('Saving', start);
}

const CAUSES = { command: 'This', auto: 'Auto', schedule: 'The schedule', wiredSwitch: 'The wired switch' };

/**
 * What to ask before a write; null if it needs no question.
 * @param caution what else to say of the motor's next move, which is reason enough to ask
 */
export function questionBefore(request: Request, facts: MotorFacts, caution?: string | null) {
  const start = startAfter(request, facts);
  // A start that waits for a fault is announced when that fault is acknowledged.
  if (!start || start.heldBy === 'fault') {
    return caution ? { title: 'Save these settings?', detail: caution, offersAutoOff: false } : null;
  }
  return {
    title: `This ${start.isCertain ? 'will' : 'may'} start the motor`,
    detail: `${describeStart(CAUSES[start.cause], start)} ${(!start.move && caution) || 'Keep clear.'}`,
    offersAutoOff: request.kind === 'acknowledge' && start.cause === 'auto',
  };
}
