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

/** @param cautions other words on the next move, which are left out where the start has said it all */
export function startQuestion(start: Start, cautions: readonly string[]) {
  const saysItAll = start.isCertain || (start.move !== null && typeof start.move === 'object');
  return {
    title: `This ${start.isCertain ? 'will' : 'may'} start the motor`,
    detail: [
      describeStart(CAUSES[start.cause], start),
      ...(saysItAll || cautions.length === 0 ? ['Keep clear.'] : cautions),
    ],
  };
}
