import { DIALECTS } from '../../src/simulator/dialect';
import { createRig, MOTOR_ID } from '../support/rig';

const remembered = (rig) => rig.services.lastVisits.getState().get(MOTOR_ID);

async function visit(during, options) {
  const rig = await createRig(options).connect();
  await during(rig);
  rig.live.close();
  return rig;
}

async function run(rig, command, forMs) {
  await rig.tap(command);
  await rig.clock.advance(forMs);
}

const PART_OPEN = { motor: { positionPct: 34 } };

test.each([
  ['closed', 'Closed, Auto off', (rig) => run(rig, 'close', 30_000)],
  ['open', 'Open, Auto off', (rig) => run(rig, 'open', 30_000)],
  ['open', '34 % open, Auto off', () => {}],
  ['moving', 'Closing when you left, Auto off', (rig) => run(rig, 'close', 1000)],
  ['moving', 'Told to close, Auto off', (rig) => void rig.actions.move('close')],
  ['open', '34 % open', (rig) => void rig.actions.move('autoOn')],
  [
    'trouble',
    'Position and state disagree, Auto off',
    (rig) => rig.report('status', '{"st":"closed","pos":100,"auto":false}\n'),
  ],
  ['trouble', 'Stop not confirmed', (rig) => void rig.actions.stop()],
  [
    'moving',
    'Opening when last heard, Auto off',
    async (rig) => {
      await run(rig, 'open', 1000);
      rig.radio.dropLinks();
      await rig.clock.advance(1000);
    },
  ],
  [
    'trouble',
    'Fault 12, 34 % open',
    async (rig) => {
      rig.motor.controller.raiseFault(12);
      await rig.clock.advance(1000);
    },
  ],
  [
    'trouble',
    'Battery too low, 34 % open',
    async (rig) => {
      rig.motor.controller.changeWorld({ batteryPct: 4 });
      await rig.clock.advance(1000);
    },
  ],
])('a visit is remembered as %s: "%s"', async (kind, words, during) => {
  expect(remembered(await visit(during, PART_OPEN))).toMatchObject({ kind, words });
});

test('a motor that never reported is not called closed', async () => {
  const rig = await visit(() => {}, { motor: { dialect: DIALECTS.minimal } });
  expect(remembered(rig)).toMatchObject({ kind: 'unknown', words: 'Position not reported' });
});

test.each([
  ['Told to stop', {}],
  ['Stop not confirmed', { silent: true }],
])('a Stop that was on its way at Back ends as "%s"', async (words, quirks) => {
  const rig = await visit(async (each) => {
    await run(each, 'open', 1000);
    Object.assign(each.motor.quirks, quirks);
    void each.actions.stop();
  });
  await rig.clock.advance(5000);
  expect(remembered(rig).words).toBe(words);
});

test.each(['quiet', 'minimal'])('a Close that a %s motor takes without a report is remembered', async (name) => {
  const rig = await visit((each) => run(each, 'close', 15_000), { motor: { dialect: DIALECTS[name] } });
  expect(remembered(rig)).toMatchObject({ kind: 'moving', words: 'Told to close' });
});

test('a visit in which the motor reports nothing keeps what was seen before', async () => {
  const rig = await visit((each) => run(each, 'open', 40_000), { motor: { dialect: DIALECTS.quiet } });
  await rig.clock.advance(1000);
  await rig.connect();
  rig.live.close();
  expect(remembered(rig)).toMatchObject({ words: 'Open, Auto off' });
});

test('the time is when the motor was last known to be so, not when its screen was left', async () => {
  let lostAtWallMs;
  const rig = await visit(async ({ clock, radio }) => {
    await clock.advance(600_000);
    lostAtWallMs = clock.wallMs();
    radio.dropLinks();
    await clock.advance(600_000);
  });
  expect(Math.abs(remembered(rig).atWallMs - lostAtWallMs)).toBeLessThan(60_000);
});

test('an attempt that never reaches the motor keeps what was seen before', async () => {
  const rig = await visit(() => {});
  const before = remembered(rig);
  rig.motor.inRange = false;
  void rig.live.open(MOTOR_ID);
  await rig.clock.advance(30_000);
  rig.live.close();
  expect(remembered(rig)).toBe(before);
});

test('none of it is stored, and forgetting the motor forgets it and its runs', async () => {
  const rig = await visit((each) => run(each, 'open', 30_000));
  await rig.clock.advance(100);
  expect(rig.storage.json).not.toMatch(/open/i);
  await rig.clock.result(rig.services.devices.forget(MOTOR_ID));
  expect(remembered(rig)).toBeUndefined();
  await rig.connect();
  expect(rig.live.history.store.getState().runs).toEqual([]);
});
