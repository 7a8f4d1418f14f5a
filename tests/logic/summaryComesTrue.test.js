/** Reads the words that the app shows for a simulated motor, then has a twin of that motor act them out. */
import { formatZoned, phoneTime } from '../../src/motor/protocol/zonedTime';
import { clockTrouble } from '../../src/motor/rules/clockDrift';
import { resumeEffect, scheduleSaveEffect, summarise, thermostatSaveEffect } from '../../src/motor/rules/nextMove';
import { situationOf } from '../../src/services/situationOf';
import { MotorController } from '../../src/simulator/MotorController';
import { createRig } from '../support/rig';
import { VirtualClock } from '../support/VirtualClock';

const START_MS = new Date(2027, 0, 6, 12, 0, 0).getTime();
const RUN_MS = 8_000;
const [OPEN_TIME, CLOSE_TIME] = ['12:01', '12:03'];
const asGiven = (time) => time;

const DIMENSIONS = {
  autoMode: [false, true],
  enabled: [false, true],
  // Two minutes ahead puts the motor between its two times.
  clockAheadMs: [0, 120_000],
  block: ['none', 'fault', 'battery', 'sensor'],
  ambientC: [17, 23.4, 27],
  position: [{ at: 0 }, { at: 40 }, { at: 100 }, { at: 100, limit: 60 }],
};
const THERMOSTAT_DRAFTS = [{ setpointC: 15 }, { setpointC: 23.5, hysteresisC: 10 }, { setpointC: 30 }];

const MIXES = Object.entries(DIMENSIONS).reduce(
  (mixes, [name, values]) => mixes.flatMap((mix) => values.map((value) => ({ ...mix, [name]: value }))),
  [{}],
);

const optionsFor = ({ enabled, block, ambientC, position }) => ({
  statusHz: 1,
  positionPct: position.at,
  settings: { travelTimeS: 5, maxOpenPct: position.limit ?? 100, enabled, openTime: OPEN_TIME, closeTime: CLOSE_TIME },
  world: { ambientC: block === 'sensor' ? null : ambientC, batteryPct: block === 'battery' ? 8 : 87, sunny: false },
});

/** Lets the motor finish whatever the mix has it do at once. */
async function settleInto(mix, controller, clock) {
  controller.time = { ...controller.time, epochMs: controller.time.epochMs + mix.clockAheadMs };
  controller.autoMode = mix.autoMode;
  if (mix.block === 'fault') controller.raiseFault(12);
  controller.review();
  await clock.advance(RUN_MS);
}

async function whatTheAppKnows(mix) {
  const rig = createRig({ motor: optionsFor(mix), startWallMs: START_MS });
  await settleInto(mix, rig.motor.controller, rig.clock);
  await rig.connect();
  const { deviceClock } = rig.state.config;
  const trouble = clockTrouble(deviceClock, phoneTime(rig.clock.wallMs()));
  return { situation: situationOf(rig.state), clock: { time: formatZoned(deviceClock, 'HH:mm'), trouble } };
}

/** The runs that a fresh twin makes after `act`, each with its move and its time on the motor's clock. */
async function runsAfter(mix, act, forMs = RUN_MS) {
  const clock = new VirtualClock(START_MS);
  let runs = [];
  let last = null;
  const motor = new MotorController(clock, optionsFor(mix), () => {
    const { direction } = motor.drive;
    if (direction && direction !== last) runs.push({ direction, at: formatZoned(motor.time, 'HH:mm') });
    if (!direction && last) runs.at(-1).endPct = motor.drive.positionPct;
    last = direction;
  });
  await settleInto(mix, motor, clock);
  runs = [];
  act(motor);
  motor.review();
  await clock.advance(forMs);
  return runs.map(({ direction, endPct, at }) => ({
    move: direction === 'opening' ? 'open' : endPct > 0 ? 'closeToLimit' : 'close',
    at,
  }));
}

const firstMove = async (mix, act) => (await runsAfter(mix, act))[0]?.move ?? null;
const warmTo = (ambientC) => (motor) => motor.world.ambientC !== null && motor.changeWorld({ ambientC });
const save = (changes) => (motor) => Object.assign(motor.settings, changes);
const MOVES = { opens: 'open', closes: 'close', 'closes to the 60 % limit': 'closeToLimit' };

function promisedNow(text) {
  if (/(will|would|may) close it to the 60 % limit now/.test(text)) return 'closeToLimit';
  return /(?:will|would|may) (open|close) it now/.exec(text)?.[1] ?? null;
}

/** Whether the motor moves again in the minute after a scheduled one. Its clock is first set before both times. */
async function undoesSchedule(mix, act = () => {}) {
  const rewind = (motor) => {
    act(motor);
    motor.time = { ...motor.time, epochMs: START_MS + 40_000 };
  };
  const runs = await runsAfter(mix, rewind, 215_000);
  return runs.some(({ at }) => at === '12:02' || at === '12:04');
}

test.each(MIXES)('the words come true for %j', async (mix) => {
  const { situation, clock } = await whatTheAppKnows(mix);
  const { auto, schedule, warnings } = summarise(situation, clock, asGiven);
  const warns = (kind) => warnings.some((warning) => warning.kind === kind);

  const movesForHeat = (await firstMove(mix, warmTo(45))) ?? (await firstMove(mix, warmTo(-5)));
  const leftAlone = await runsAfter(mix, () => {}, 185_000);
  const isStuck = movesForHeat === null && leftAlone.length === 0;
  // With its clock ahead the opening time has passed, so a closed motor waits for tomorrow's.
  const waitsForTomorrow = isStuck && /Schedule: opens/.test(schedule) && mix.clockAheadMs > 0;
  expect(warns('blocked') || warns('nothingOn') || waitsForTomorrow).toBe(isStuck);
  expect(warns('clock')).toBe(mix.enabled && mix.clockAheadMs > 0);
  expect(warns('conflict')).toBe(mix.enabled && (await undoesSchedule(mix)));

  const thresholds = [...(auto ?? '').matchAll(/(opens|closes|closes to the 60 % limit) at ([\d.]+) °C/g)];
  expect(thresholds.length > 0).toBe(movesForHeat !== null);
  for (const [, verb, tempC] of thresholds) {
    const justShort = Number(tempC) + (verb === 'closes' ? 0.1 : -0.1);
    expect(await firstMove(mix, warmTo(justShort))).toBeNull();
    expect(await firstMove(mix, warmTo(Number(tempC)))).toBe(MOVES[verb]);
  }

  const [, verb, at] = /^Schedule: (.*) at (.*)\.$/.exec(schedule) ?? [];
  if (at && !mix.autoMode && !waitsForTomorrow) expect(leftAlone[0]).toEqual({ move: MOVES[verb], at });
  if (at && mix.autoMode) expect(at).toBe(mix.clockAheadMs > 0 ? CLOSE_TIME : OPEN_TIME);

  if (!mix.autoMode) {
    const resume = (motor) => (motor.autoMode = true);
    const text = resumeEffect(situation, asGiven);
    expect(promisedNow(text)).toBe(await firstMove(mix, resume));
    expect(text.includes('may undo')).toBe(mix.enabled && (await undoesSchedule(mix, resume)));
  }

  for (const draft of THERMOSTAT_DRAFTS) {
    const { text } = thermostatSaveEffect(situation, draft, asGiven);
    expect({ draft, move: promisedNow(text) }).toEqual({ draft, move: await firstMove(mix, save(draft)) });
  }

  const switchOn = { enabled: true };
  const dueNow = { enabled: true, closeTime: clock.time };
  const afterSaving = (draft) => scheduleSaveEffect(situation, draft, clock, asGiven).text;
  if (!mix.enabled) {
    expect(afterSaving(switchOn).includes('may undo')).toBe(await undoesSchedule(mix, save(switchOn)));
    expect(promisedNow(afterSaving(dueNow))).toBe(await firstMove(mix, save(dueNow)));
  }
});
