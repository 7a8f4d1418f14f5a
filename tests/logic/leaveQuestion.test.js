import { leaveQuestion, reasonsToAsk } from '../../src/components/DeviceFrame/leaveQuestion';

const MIXES = [false, true]
  .flatMap((isStopOwed) => [false, true].map((isSaving) => ({ isStopOwed, isSaving })))
  .flatMap((mix) => [[], ['settings'], ['thermostat', 'schedule', 'settings']].map((edited) => ({ ...mix, edited })));
const [NOTHING, ...SOMETHING] = MIXES;

test('with nothing to lose there is no reason to ask', () => {
  expect(reasonsToAsk(NOTHING)).toEqual([]);
});

test.each(SOMETHING)('with %j the question is short, and leaves out no loss', (atStake) => {
  const { title, detail, stay, leave } = leaveQuestion(atStake);
  expect([title, detail, stay, leave].join(' ').split(' ').length).toBeLessThanOrEqual(25);
  expect(/Stop/.test(title)).toBe(atStake.isStopOwed);
  expect(/changes/.test(detail)).toBe(atStake.isSaving || atStake.edited.length > 0);
});
