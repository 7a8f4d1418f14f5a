import { leaveQuestions } from '../../src/services/leaveQuestion';

const DRAFTS = {
  clean: { edits: {}, isSaving: false },
  edited: { edits: { some: 1 }, isSaving: false },
  saving: { edits: { some: 1 }, isSaving: true },
};
const draftsOf = ([thermostat, schedule, config]) => ({
  thermostat: DRAFTS[thermostat],
  schedule: DRAFTS[schedule],
  config: DRAFTS[config],
});
const KINDS = Object.keys(DRAFTS);
const MIXES = KINDS.flatMap((first) => KINDS.flatMap((second) => KINDS.map((third) => [first, second, third])));

test.each([false, true])('the question is short and leaves out no loss, with a Stop owed: %s', (isStopOwed) => {
  for (const mix of MIXES) {
    const hasChanges = mix.some((kind) => kind !== 'clean');
    const [question = {}] = leaveQuestions('motor', draftsOf(mix), isStopOwed);
    const words = Object.values(question).join(' ');
    expect(words !== '').toBe(isStopOwed || hasChanges);
    expect(words.split(' ').length).toBeLessThanOrEqual(25);
    expect(/Stop/.test(words)).toBe(isStopOwed);
    expect(/changes/.test(words)).toBe(hasChanges);
  }
});

test("a change of tab asks only about that tab's edits", () => {
  const drafts = draftsOf(['saving', 'clean', 'edited']);
  expect(leaveQuestions('Dashboard', drafts, true)).toEqual([]);
  expect(leaveQuestions('Config', drafts, true)).toMatchObject([{ title: 'Unsaved changes' }]);
});
