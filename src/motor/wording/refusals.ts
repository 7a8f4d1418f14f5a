import type { RefusalReason } from '../profile';
import type { Refusal } from '../protocol/messages';

const EXPLANATIONS: Record<RefusalReason, string> = {
  lowBattery: 'The battery is under its threshold. Let it charge.',
  unsupported: "This motor's firmware does not support it.",
  fault: 'A fault has to be acknowledged first.',
  range: "A value is outside the motor's limits.",
  busy: 'The motor is busy. Try again shortly.',
};

export function describeRefusal({ reason, said }: Refusal): string {
  if (reason) return EXPLANATIONS[reason];
  return said ? `The motor said: ${said}` : 'The motor gave no reason.';
}
