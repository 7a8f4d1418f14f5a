import * as fc from 'fast-check';

import { leaveQuestion } from '../../src/components/DeviceFrame/leaveQuestion';

const QUIET = {
  leaving: 'motor',
  edited: [],
  saving: [],
  saveOutcome: null,
  isLinkUp: true,
  mayBeMoving: false,
  owedStop: null,
  isAutoOn: false,
  turnedAutoOff: false,
  resumeEffect: 'Auto would open it now.',
  hasUnsharedFinding: false,
};

const ask = (facts) => leaveQuestion({ ...QUIET, ...facts });
const wordsOf = (question) => question.paragraphs.join(' ');
const offers = (question, action) => question.answers.some((answer) => answer.action === action);

test.each([
  ['nothing changed', {}],
  ['Auto is on and the motor rests', { isAutoOn: true }],
  ['the link is down and no Stop is owed', { mayBeMoving: true, isLinkUp: false }],
  ['only the tab changes', { leaving: 'tab', mayBeMoving: true, turnedAutoOff: true, hasUnsharedFinding: true }],
])('nothing is asked when %s', (_, facts) => expect(ask(facts)).toBeNull());

test.each([
  [{ edited: ['settings'] }, 'Unsaved changes', 'Discard changes, Keep editing'],
  [{ saving: ['settings'] }, 'Still saving', 'Leave anyway, Stay'],
  [{ saving: ['settings'], leaving: 'tab' }, 'Still saving', 'Continue, Stay'],
  [{ mayBeMoving: true }, 'The motor is moving', 'Stop and leave, Leave it moving, Stay'],
  [{ mayBeMoving: true, edited: ['schedule'] }, 'The motor is moving', 'Stop and leave, Leave it moving, Stay'],
  [{ owedStop: 'underWay' }, 'Sending Stop', 'Stop and leave, Leave anyway, Stay'],
  [{ owedStop: 'unconfirmed', turnedAutoOff: true }, 'Stop not confirmed', 'Stop and leave, Leave anyway, Stay'],
  [{ owedStop: 'undelivered', isLinkUp: false }, 'Stop was not delivered', 'Leave anyway, Stay'],
  [{ turnedAutoOff: true }, 'Auto is off', 'Resume Auto and leave, Leave with Auto off, Stay'],
  [{ turnedAutoOff: true, resumeEffect: null }, 'Auto is off', 'Leave with Auto off, Stay'],
  [{ hasUnsharedFinding: true }, 'A finding has not been shared', 'Share report, Leave without sharing, Stay'],
])('%j asks "%s"', (facts, title, answers) => {
  const question = ask(facts);
  expect(question.title).toBe(title);
  expect(question.answers.map((answer) => answer.title).join(', ')).toBe(answers);
});

test('a save that was not confirmed is not said to be unsaved', () => {
  const saveOutcome = { title: 'Not confirmed', detail: 'Travel time: not confirmed.' };
  const question = ask({ edited: ['settings'], saveOutcome });
  expect(question.title).toBe('Not confirmed');
  expect(wordsOf(question)).toContain(saveOutcome.detail);
  expect(wordsOf(question)).not.toContain('unsaved');
});

test('in any mix, one question names all that would be left behind, and offers only what is safe', () => {
  const mixes = fc.record({
    edited: fc.subarray(['thermostat', 'schedule']),
    saving: fc.subarray(['settings']),
    isLinkUp: fc.boolean(),
    mayBeMoving: fc.boolean(),
    owedStop: fc.constantFrom(null, 'underWay', 'unconfirmed', 'undelivered'),
    isAutoOn: fc.boolean(),
    turnedAutoOff: fc.boolean(),
    hasUnsharedFinding: fc.boolean(),
  });
  const check = (facts) => {
    const question = ask(facts) ?? { title: '', paragraphs: [], answers: [] };
    const words = wordsOf(question);
    const needsStop = facts.isLinkUp && (facts.mayBeMoving || facts.owedStop !== null);
    for (const name of [...facts.edited, ...facts.saving]) expect(words).toContain(name);
    expect(question.title.includes('Stop')).toBe(facts.owedStop !== null);
    expect(words.includes('left Auto off')).toBe(facts.turnedAutoOff);
    expect(words.includes('Diagnostics found')).toBe(facts.hasUnsharedFinding);
    expect(offers(question, 'stop')).toBe(needsStop);
    expect(words.includes('also turns Auto off')).toBe(needsStop && facts.isAutoOn);
    expect(offers(question, 'share')).toBe(facts.hasUnsharedFinding && !needsStop);
    expect(offers(question, 'resumeAuto')).toBe(facts.turnedAutoOff && facts.owedStop === null);
    expect(words.includes(QUIET.resumeEffect)).toBe(offers(question, 'resumeAuto'));
  };
  fc.assert(fc.property(mixes, check), { numRuns: 2000 });
});
