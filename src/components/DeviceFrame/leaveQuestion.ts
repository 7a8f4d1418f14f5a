/** What leaving could lose. A run, Auto being off and a finding lose nothing, so they are not here. */
export interface AtStake {
  isStopOwed: boolean;
  isSaving: boolean;
  /** Names of the drafts with unsaved edits. */
  edited: readonly string[];
}

/** Gravest first. */
export function reasonsToAsk({ isStopOwed, isSaving, edited }: AtStake) {
  const reasons = [isStopOwed && 'stop', isSaving && 'saving', edited.length > 0 && 'edits'] as const;
  return reasons.filter((reason) => reason !== false);
}

/** The one question to ask on the way out. Its words hold for as long as its reason does, with or without a link. */
export function leaveQuestion(atStake: AtStake) {
  const [reason, ...otherReasons] = reasonsToAsk(atStake);
  const alsoLost = otherReasons.length > 0 ? ' Unsaved changes will be lost.' : '';
  const answers = { stay: 'Stay', leave: 'Leave anyway' };

  if (reason === 'stop') {
    return { reason, title: 'Stop not confirmed', detail: `The motor may still be moving.${alsoLost}`, ...answers };
  }
  if (reason === 'saving') {
    const detail = `If you leave, your changes may not reach the motor.${alsoLost}`;
    return { reason, title: 'Still saving', detail, ...answers };
  }
  return {
    reason: 'edits' as const,
    title: 'Unsaved changes',
    detail: `Leaving discards your changes to the ${atStake.edited.join(' and ')}.`,
    stay: 'Keep editing',
    leave: 'Discard changes',
  };
}
