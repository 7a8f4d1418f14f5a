/** Draws a healthy motor, and a radio to reach it by, from all that the protocol allows. */
import { packetBytes } from '../../../src/motor/protocol/framing';
import { seededRandom } from '../../../src/simulator/random';

const STATUS_BYTES = 64;

export function createDice(seed) {
  const random = seededRandom(seed);
  const dice = {
    between: (min, max) => Math.round(min + random.next() * (max - min)),
    chance: (share) => random.next() < share,
    oneOf: (...choices) => choices[Math.floor(random.next() * choices.length)],
    /** Nothing, the most, or something between, since faults gather at the ends of a range. */
    upTo: (max) => dice.oneOf(0, max, dice.between(0, max)),
    shuffled: (items) =>
      items
        .map((item) => [random.next(), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
  };
  return dice;
}

function drawMotor(dice) {
  const { between, chance, oneOf, upTo } = dice;
  const travelTimeS = between(8, 30);
  const statusIsSent = oneOf('at once', 'at once', 'on a tick', 'on a tick', 'for each new position');
  return {
    seed: between(1, 2 ** 30),
    dialect: {
      repliesOn: oneOf('command', 'command', 'status', 'environment', null),
      reportsOnSubscription: chance(0.5),
      readableReports: chance(0.4),
      bareFaultList: chance(0.5),
    },
    statusHz: oneOf(0.5, 1, 2, 5, 10, 20),
    delays: { startMs: upTo(2_500), reverseMs: between(200, 2_500), coastMs: upTo(1_500) },
    positionPct: oneOf(0, 100, between(20, 80)),
    settings: { travelTimeS, maxRunS: 2 * travelTimeS },
    mechanics: { reportsOnChange: statusIsSent === 'for each new position' },
    quirks: {
      statusOnTick: statusIsSent === 'on a tick',
      heartbeatMs: oneOf(null, null, 1_000, 5_000, 30_000),
      environmentEveryMs: oneOf(null, null, null, 5_000, 60_000),
      replyDelayMs: oneOf(0, upTo(1_000)),
      applyDelayMs: upTo(4_000),
      clearDelayMs: upTo(1_500),
      cutsLongReads: chance(0.7),
      newlineAfterShortMessages: chance(0.5),
      signedCurrent: chance(0.2),
      overshootPct: oneOf(0, 0, 0, 2),
    },
  };
}

/** The slowest reply comes 2.5 s after its message was handed to the radio, well within the 3 s that it is allowed. */
function drawAir({ between, oneOf, upTo }, statusHz) {
  const mtu = oneOf(23, 23, 185, 247, 517, between(23, 517));
  const packetsPerStatus = Math.ceil(STATUS_BYTES / packetBytes(mtu));
  return {
    mtu,
    roundTripMs: oneOf(30, 60, 100, 200, 400, 1_000, between(30, 1_000)),
    jitter: oneOf(0, 0.1, 0.3),
    notifyMs: upTo(150),
    unsubscribeMs: upTo(200),
    // No motor sends faster than its radio can carry.
    packetGapMs: upTo(Math.min(30, Math.floor(500 / statusHz / packetsPerStatus))),
    discoveryRoundTrips: between(1, 15),
  };
}

export function drawKind(dice) {
  const motor = drawMotor(dice);
  return { motor, air: drawAir(dice, motor.statusHz) };
}
