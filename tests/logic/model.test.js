import * as fc from 'fast-check';

import { RANK } from '../../src/services/link/OperationQueue';
import { ReplyLedger } from '../../src/services/link/ReplyLedger';
import { ChannelWatch } from '../../src/services/live/ChannelWatch';
import { commandFor } from '../../src/services/live/commands';
import { Session } from '../../src/services/live/Session';
import { isKnownMoving } from '../../src/services/live/state';
import { TIME_LIMITS } from '../../src/services/timeLimits';
import { play, scenarios } from '../support/linkModel';

const numRuns = Number(process.env.SEQUENCES ?? 300);
const seed = Number(process.env.SEED ?? 1);
const HOUR_MS = 3_600_000;

afterEach(() => jest.restoreAllMocks());

test(
  `no rule is broken in ${numRuns} sequences from seed ${seed}`,
  () =>
    fc.assert(
      fc.asyncProperty(scenarios, async (scenario) => expect(await play(scenario)).toEqual([])),
      { numRuns, seed },
    ),
  HOUR_MS,
);

test('late replies to earlier commands do not stand in for the one that a slow Stop never gets', async () => {
  const lateReplies = [['nextReply', 'late'], ['refuseNext', 'BUSY'], ['move', 'open'], ['stop'], ['wait', 240]];
  const unheardRun = [['restart'], ['move', 'close']];
  const refusedStop = [['nextOperation', 'verySlow'], ['stop'], ['wait', 3100], ['refuseNext', 'BUSY'], ['wait', 2950]];
  const steps = [...lateReplies, ...unheardRun, ...refusedStop];
  expect(await play({ dialect: 'quiet', mtu: 23, roundTripMs: 30, startMs: 0, coastMs: 1500, steps })).toEqual([]);
});

test.each([
  ['a Stop', ['stop']],
  ['a Close', ['move', 'close']],
])('the rest between coasting after %s and the next run does not confirm a dropped Stop', async (_, interruption) => {
  const openWhileCoasting = [['move', 'open'], ['wait', 2000], interruption, ['wait', 200], ['move', 'open']];
  const steps = [...openWhileCoasting, ['wait', 500], ['stop'], ['dropNextStop'], ['wait', 5200]];
  expect(await play({ dialect: 'minimal', mtu: 23, roundTripMs: 30, startMs: 0, coastMs: 1500, steps })).toEqual([]);
});

test('silence does not confirm a Stop while a run from before a reconnect may be under way', async () => {
  const unseenRun = [['move', 'open'], ['nextReport', 'lost'], ['wait', 200], ['drop'], ['wait', 1200]];
  const unheardRefusal = [['refuseNext', 'BUSY'], ['warm', 'lost'], ['nextReply', 'veryLate'], ['reconnect'], ['stop']];
  const steps = [...unseenRun, ...unheardRefusal, ['wait', 5000]];
  const setting = { dialect: 'repliesOnStatus', mtu: 23, roundTripMs: 150, startMs: 1000, coastMs: 0 };
  expect(await play({ ...setting, steps })).toEqual([]);
});

test('a Stop that hangs behind a renewed subscription is not given the time for pairing', async () => {
  const subscribedDuringRun = [['move', 'close'], ['background', 8000], ['converge'], ['stop'], ['converge']];
  const failedStop = [['nextOperation', 'fails'], ['nextOperation', 'hangs'], ['stop'], ['wait', 500]];
  const steps = [...subscribedDuringRun, ...failedStop, ['stop']];
  const setting = { dialect: 'minimalReadable', mtu: 185, roundTripMs: 150, startMs: 1000, coastMs: 0 };
  expect(await play({ ...setting, steps })).toEqual([]);
});

test('leaving speaks of an unanswered Stop that was tapped before the motor had reported', async () => {
  const backToMovingMotor = [['move', 'close'], ['leave'], ['leave'], ['wait', 60]];
  const steps = [['converge'], ...backToMovingMotor, ['refuseNext', 'BUSY'], ['stop'], ['leave']];
  expect(await play({ dialect: 'quiet', mtu: 23, roundTripMs: 30, startMs: 0, coastMs: 0, steps })).toEqual([]);
});

test('a first write that got through during a silence gives the next no time for pairing', async () => {
  const slowFirstPacket = [
    ['move', 'open'],
    ['wait', 3100],
    ['nextOperation', 'verySlow'],
    ['save', 'overcurrentMa'],
  ];
  const steps = [...slowFirstPacket, ['restart'], ['nextOperation', 'hangs'], ['wait', 5200]];
  expect(await play({ dialect: 'quiet', mtu: 23, roundTripMs: 150, startMs: 0, coastMs: 0, steps })).toEqual([]);
});

test('silence does not confirm a Stop before a restarted motor has been asked', async () => {
  const unheardRun = [['restart'], ['move', 'open'], ['wait', 2700]];
  const steps = [...unheardRun, ['dropNextStop'], ['stop'], ['wait', 8000]];
  const setting = { dialect: 'repliesOnStatus', mtu: 23, roundTripMs: 400, startMs: 1000, coastMs: 0 };
  expect(await play({ ...setting, steps })).toEqual([]);
});

test('leaving speaks of an unanswered Stop that followed a run which was never seen to start', async () => {
  const unheardRun = [['restart'], ['move', 'close'], ['wait', 3100]];
  const steps = [...unheardRun, ['dropNextStop'], ['stop'], ['background', 8000], ['leave']];
  const setting = { dialect: 'repliesOnStatus', mtu: 23, roundTripMs: 150, startMs: 1000, coastMs: 0 };
  expect(await play({ ...setting, steps })).toEqual([]);
});

test('silence does not confirm a Stop before a quiet motor that may be running has been subscribed to again', async () => {
  const unheardRun = [['warm', 'torn'], ['restart'], ['move', 'close'], ['wait', 3100]];
  const steps = [...unheardRun, ['stop'], ['dropNextStop'], ['wait', 3100]];
  expect(await play({ dialect: 'quiet', mtu: 23, roundTripMs: 150, startMs: 0, coastMs: 0, steps })).toEqual([]);
});

test('a save that timed out greys its values, also if the phone is pocketed before they can be read', async () => {
  const slowSave = [
    ['faults', 30],
    ['save', 'overcurrentMa'],
    ['nextOperation', 'fails'],
    ['nextOperation', 'verySlow'],
  ];
  const runFromPocket = [['clearFaults'], ['wait', 5200], ['move', 'close'], ['background', 8000]];
  const setting = { dialect: 'repliesOnStatus', mtu: 23, roundTripMs: 150, startMs: 0, coastMs: 1500 };
  expect(await play({ ...setting, steps: [...slowSave, ['stop'], ...runFromPocket, ['converge']] })).toEqual([]);
});

test('a dropped Stop is doubted as soon as the reports behind a late reply show the run', async () => {
  const steps = [['move', 'close'], ['dropNextStop'], ['nextReply', 'veryLate'], ['stop'], ['wait', 5200]];
  const setting = { dialect: 'repliesOnStatus', mtu: 185, roundTripMs: 30, startMs: 1000, coastMs: 0 };
  expect(await play({ ...setting, steps })).toEqual([]);
});

test('coasting does not pass for a new run, although Auto has taken the place of the Stop before it', async () => {
  const coasting = [['move', 'close'], ['wait', 2950], ['stop'], ['move', 'autoOn'], ['wait', 500]];
  const steps = [...coasting, ['move', 'close'], ['wait', 1200], ['stop'], ['dropNextStop'], ['leave']];
  expect(await play({ dialect: 'minimal', mtu: 23, roundTripMs: 30, startMs: 1000, coastMs: 1500, steps })).toEqual([]);
});

test('a refused Stop does not put off the check that would show an unheard run', async () => {
  const unheardRun = [['refresh'], ['restart'], ['move', 'open'], ['wait', 4300]];
  const steps = [...unheardRun, ['refuseNext', 'BUSY'], ['stop'], ['wait', 5200]];
  expect(await play({ dialect: 'recommended', mtu: 185, roundTripMs: 30, startMs: 0, coastMs: 0, steps })).toEqual([]);
});

const stub = (owner, method, body) => jest.spyOn(owner.prototype, method).mockImplementation(body);

function believeAnyRest() {
  jest.spyOn(commandFor({ kind: 'stop' }), 'isConfirmed').mockImplementation(({ state }) => !isKnownMoving(state));
}

function giveRepliesToTheLatest() {
  stub(ReplyLedger, 'receive', function (reply) {
    this.tellLatest?.(reply);
  });
}

const makeStopWaitForReplies = () => jest.replaceProperty(RANK, 'stop', RANK.request);

function keepQueuedTapsOnStop() {
  jest.spyOn(commandFor({ kind: 'open' }), 'mayStartMotor').mockReturnValue(false);
}

function letEndedSessionsWrite() {
  stub(Session, 'set', function (changes) {
    this.store.setState(changes);
  });
}

describe('the model notices', () => {
  test.each([
    [1, 'Stop waiting for a reply', makeStopWaitForReplies],
    [2, 'Stop cancelling nothing', keepQueuedTapsOnStop],
    [3, 'commands that outlive their 3 s', () => jest.replaceProperty(TIME_LIMITS, 'reply', 6000)],
    [4, 'a late reply going to the next request', giveRepliesToTheLatest],
    [5, 'an ended connection still writing to the screen', letEndedSessionsWrite],
    [6, 'any rest confirming a Stop', believeAnyRest],
    [7, 'a damaged report being neither asked for again nor marked', () => stub(ChannelWatch, 'lost', () => {})],
  ])('rule %i broken by %s', async (rule, _, sabotage) => {
    sabotage();
    let found;
    for (const scenario of fc.sample(scenarios, { numRuns: 1000, seed: 2 })) {
      found = (await play(scenario)).find((violation) => violation.startsWith(`rule ${rule} `));
      if (found) break;
    }
    expect(found).toBeDefined();
  });
});
