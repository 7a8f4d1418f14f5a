import { surveyHealthyMotors } from '../support/healthy/survey';
import { Visit } from '../support/healthy/Visit';
import { createRig } from '../support/rig';

surveyHealthyMotors(createRig, { visitsInCi: 30 });

test('a reply on a channel that is about to be renewed lets no two subscriptions go ahead of a Stop', async () => {
  const { complaints } = await new Visit(901_622, createRig).play();
  expect([...complaints]).toEqual([]);
});
