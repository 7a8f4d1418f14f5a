/** What would be left behind by leaving a tab, or the motor. */
export interface LeaveFacts {
  leaving: 'tab' | 'motor';
  /** Names of the drafts with unsaved edits, and of those on their way to the motor. */
  edited: readonly string[];
  saving: readonly string[];
  /** What became of a save that ended while the question was open. */
  saveOutcome: { title: string; detail: string } | null;
  isLinkUp: boolean;
  mayBeMoving: boolean;
  owedStop: 'underWay' | 'unconfirmed' | 'undelivered' | null;
  isAutoOn: boolean;
  turnedAutoOff: boolean;
  /** What resuming Auto would do. Null while it cannot be resumed. */
  resumeEffect: string | null;
  hasUnsharedFinding: boolean;
}

export type LeaveAction = 'stop' | 'resumeAuto' | 'share' | 'leave' | 'stay';

export interface LeaveQuestion {
  title: string;
  paragraphs: string[];
  /** The recommended answer is first, and staying is last. */
  answers: { action: LeaveAction; title: string }[];
}

/** One reason to ask. */
interface Concern {
  title: string;
  words: string;
  /** What plain leaving is called while this is the gravest concern. */
  leave: string;
  remedy?: keyof typeof REMEDIES | false;
}

const REMEDIES = { stop: 'Stop and leave', resumeAuto: 'Resume Auto and leave', share: 'Share report' };

const the = (names: readonly string[]) => `the ${names.join(' and ')}`;

function motion({ owedStop, mayBeMoving, isLinkUp, isAutoOn }: LeaveFacts): Concern | null {
  const remedy = isLinkUp && 'stop';
  const autoWarning = isLinkUp && isAutoOn ? ' Stop also turns Auto off, so it will ignore the temperature.' : '';
  if (owedStop === 'underWay') {
    const words = `Waiting for the motor to confirm. If you leave now, Stop may never reach it.${autoWarning}`;
    return { title: 'Sending Stop', words, leave: 'Leave anyway', remedy };
  }
  if (owedStop) {
    const undelivered = isLinkUp ? 'Stop not yet delivered' : 'Stop was not delivered';
    return {
      title: owedStop === 'undelivered' ? undelivered : 'Stop not confirmed',
      words: `The motor may still be moving.${isLinkUp ? autoWarning : ' Stay and reconnect to stop it.'}`,
      leave: 'Leave anyway',
      remedy,
    };
  }
  // Without a link nothing can be offered, and the connection panel already says that it may be moving.
  if (!mayBeMoving || !isLinkUp) return null;
  const words = `Leaving disconnects, and the motor will carry on by itself.${autoWarning}`;
  return { title: 'The motor is moving', words, leave: 'Leave it moving', remedy };
}

function saveUnderWay({ saving, leaving }: LeaveFacts): Concern | null {
  if (saving.length === 0) return null;
  const ifLeft = leaving === 'motor' ? 'Leaving now may cut that short.' : 'You will be told how that ends.';
  return {
    title: 'Still saving',
    words: `Your changes to ${the(saving)} are on their way to the motor. ${ifLeft}`,
    leave: leaving === 'motor' ? 'Leave anyway' : 'Continue',
  };
}

function unsavedEdits({ edited, saveOutcome }: LeaveFacts): Concern | null {
  if (edited.length === 0) return null;
  return {
    title: saveOutcome?.title ?? 'Unsaved changes',
    // After a save that was not confirmed, nobody knows that the motor lacks the changes.
    words: `Leaving discards your ${saveOutcome ? '' : 'unsaved '}changes to ${the(edited)}.`,
    leave: 'Discard changes',
  };
}

function autoTurnedOff({ turnedAutoOff, resumeEffect, owedStop }: LeaveFacts): Concern | null {
  if (!turnedAutoOff) return null;
  // Auto could start the motor again before it has been seen to stop.
  const canResume = resumeEffect !== null && owedStop === null;
  const words = 'A tap on this visit left Auto off, so the motor will ignore the temperature.';
  return {
    title: 'Auto is off',
    words: canResume ? `${words} ${resumeEffect}` : words,
    leave: 'Leave with Auto off',
    remedy: canResume && 'resumeAuto',
  };
}

function unsharedFinding(facts: LeaveFacts): Concern | null {
  if (!facts.hasUnsharedFinding) return null;
  return {
    title: 'A finding has not been shared',
    words: 'What Diagnostics found is not kept once you leave.',
    leave: 'Leave without sharing',
    // The system's share sheet would cover Stop.
    remedy: !(facts.isLinkUp && motion(facts)) && 'share',
  };
}

/** The one question to ask on the way out, covering every concern, gravest first. Null if there is none. */
export function leaveQuestion(facts: LeaveFacts): LeaveQuestion | null {
  const checks =
    facts.leaving === 'tab'
      ? [saveUnderWay, unsavedEdits]
      : [motion, saveUnderWay, unsavedEdits, autoTurnedOff, unsharedFinding];
  const concerns = checks.flatMap((check) => check(facts) ?? []);
  const [gravest] = concerns;
  if (!gravest) return null;

  const { saveOutcome, edited } = facts;
  const isOnlyEdits = concerns.length === 1 && edited.length > 0;
  return {
    title: gravest.title,
    paragraphs: [...concerns.map(({ words }) => words), ...(saveOutcome ? [saveOutcome.detail] : [])],
    answers: [
      ...concerns.flatMap(({ remedy }) => (remedy ? { action: remedy, title: REMEDIES[remedy] } : [])),
      { action: 'leave', title: gravest.leave },
      { action: 'stay', title: isOnlyEdits ? 'Keep editing' : 'Stay' },
    ],
  };
}

/** Shown when every concern has passed while the person was reading, so that the screen does not leave under a finger. */
export const NOTHING_LEFT_TO_ASK: LeaveQuestion = {
  title: 'Ready to leave',
  paragraphs: [],
  answers: [
    { action: 'leave', title: 'Leave' },
    { action: 'stay', title: 'Stay' },
  ],
};
