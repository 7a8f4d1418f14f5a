import { surveyHealthyMotors } from '../support/healthy/survey';
import { Visit } from '../support/healthy/Visit';
import { createRig } from '../support/rig';

surveyHealthyMotors(createRig, { visitsInCi: 30 });

test.each([
  ['a reply on a channel that is about to be renewed lets no two subscriptions go ahead of a Stop', 901_622],
  ['a heartbeat during one renewal does not cut short the wait for the next', 1_000_109],
  ['a Stop that is still being checked is settled by a run that was asked for since', 1_003_128],
  ['a Stop that is still being checked is settled by Auto that was asked for since', 1_002_481],
  ['an ok with no Status leaves the other subscriptions on', 3_002_979],
  ['an Open is not judged by what Auto has done since', 299_154_776],
  ['a setpoint is not asked after where subscribing again could only lose its report', 3_000_456],
  ['a check that was waiting does not turn Faults off just after an acknowledgement', 253_543_101],
  ['a check that a report has answered while it waited leaves the subscription on', 942_683_258],
])('%s', async (_, seed) => {
  const { complaints } = await new Visit(seed, createRig).play();
  expect([...complaints]).toEqual([]);
});
