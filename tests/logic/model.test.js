import * as fc from 'fast-check';

import { Outbox } from '../../src/services/link/Outbox';
import { ReplyLedger } from '../../src/services/link/ReplyLedger';
import { ChannelWatch } from '../../src/services/live/ChannelWatch';
import { Session } from '../../src/services/live/Session';
import { StopTracker } from '../../src/services/live/StopTracker';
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

const stub = (owner, method, body) => jest.spyOn(owner.prototype, method).mockImplementation(body);

function believeAnyRest() {
  const { view } = StopTracker.prototype;
  stub(StopTracker, 'view', function () {
    const motor = view.call(this);
    return { ...motor, isRunAwaited: false, hasSettled: !motor.isMoving };
  });
}

function giveRepliesToTheLatest() {
  stub(ReplyLedger, 'count', function (reply) {
    this.latest?.replied(reply);
  });
}

function makeStopWaitForReplies() {
  stub(Outbox, 'rank', function () {
    return this.isAwaitingReply ? null : 4;
  });
}

function keepQueuedTapsOnStop() {
  stub(Session, 'sendStop', function (onProgress) {
    return this.send({ kind: 'stop' }, { onProgress });
  });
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
    [7, 'a damaged report being neither asked for again nor marked', () => stub(ChannelWatch, 'lose', () => {})],
  ])('rule %i broken by %s', async (rule, _, sabotage) => {
    sabotage();
    let found;
    for (const scenario of fc.sample(scenarios, { numRuns: 300, seed: 1 })) {
      found = (await play(scenario)).find((violation) => violation.startsWith(`rule ${rule} `));
      if (found) break;
    }
    expect(found).toBeDefined();
  });
});
