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
