/** Simulated motors in every mix of Auto, schedule, temperature, block and position. */
import { MotorController } from '../../src/simulator/MotorController';
import { createRig } from './rig';
import { VirtualClock } from './VirtualClock';

export const NOON_MS = new Date(2027, 0, 6, 12, 0, 0).getTime();

/** Long enough for any run to end. */
const RUN_MS = 8_000;

const DIMENSIONS = {
  autoMode: [false, true],
  // "Due" is in the minute of its closing time.
  schedule: ['off', 'on', 'due'],
  block: ['none', 'jam', 'panel', 'twoFaults', 'battery', 'sensor'],
  ambientC: [17, 23.4, 27],
  position: [{ at: 0 }, { at: 0.4 }, { at: 40 }, { at: 100 }, { at: 60, limit: 60 }, { at: 100, limit: 60 }],
};

const FAULTS = { jam: [12], panel: [21], twoFaults: [12, 21], sensor: [30] };

/** Only a jam leaves a motor a hair short of its end. */
const isPossible = ({ block, position }) => position.at !== 0.4 || block === 'jam';

export const everyMix = () =>
  Object.entries(DIMENSIONS)
    .reduce((mixes, [name, values]) => mixes.flatMap((mix) => values.map((it) => ({ ...mix, [name]: it }))), [{}])
    .filter(isPossible);

const optionsFor = ({ schedule, block, ambientC, position }) => ({
  statusHz: 1,
  positionPct: position.at,
  settings: {
    travelTimeS: 5,
    maxOpenPct: position.limit ?? 100,
    enabled: schedule !== 'off',
    closeTime: schedule === 'due' ? '12:00' : '20:30',
  },
  world: { ambientC, batteryPct: block === 'battery' ? 8 : 87, sunny: false },
});

function prepare(mix, motor) {
  FAULTS[mix.block]?.forEach((code) => motor.raiseFault(code));
  motor.autoMode = mix.autoMode;
  motor.review();
}

/** What the app makes of such a motor, once that has finished whatever it does at once. */
export async function knownOf(mix, read) {
  const rig = createRig({ motor: optionsFor(mix), startWallMs: NOON_MS });
  prepare(mix, rig.motor.controller);
  await rig.clock.advance(RUN_MS);
  return read(await rig.connect());
}

/** The same motor with no radio and no promises, so that thousands can be run in a second. */
export function twinOf(mix) {
  const clock = new VirtualClock(NOON_MS);
  let move = null;
  const motor = new MotorController(clock, optionsFor(mix), () => (move ??= motor.drive.direction));

  function pass(ms) {
    const endMs = clock.ms + ms;
    while (clock.timers[0]?.at <= endMs) {
      const { at, action } = clock.timers.shift();
      clock.ms = at;
      action();
    }
    clock.ms = endMs;
  }

  /** The run that follows a change, in the form that startAfter gives it; null if there is none. */
  function firstMove(change = () => {}) {
    move = motor.drive.direction;
    change();
    motor.review();
    pass(RUN_MS);
    if (move !== 'closing') return move && 'open';
    return motor.drive.positionPct > 0 ? { closeToPct: motor.drive.positionPct } : 'close';
  }

  function unblock() {
    motor.faults.clear();
    motor.world.batteryPct = 87;
  }

  prepare(mix, motor);
  pass(RUN_MS);
  return { motor, firstMove, unblock };
}
