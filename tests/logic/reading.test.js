/** Getting the motor's values, with no more use of the radio than that needs. */
import { LinkError } from '../../src/services/radio/port';
import { DIALECTS } from '../../src/simulator/dialect';
import { bytes, createRig, loaded, LOSE, MOTOR_ID, once, raiseFaults, unsubscriptions } from '../support/rig';

const refresh = (rig) => rig.clock.result(rig.actions.refresh());

describe('connecting', () => {
  test('reads each value once, and is ready after six round trips', async () => {
    const rig = createRig({ air: { roundTripMs: 200 } });
    void rig.live.open(MOTOR_ID);
    expect(await rig.clock.until(() => rig.state.phase === 'ready')).toBe(6 * 200);
    await rig.clock.advance(10_000);
    const reads = rig.operations.filter((name) => name.startsWith('read'));
    expect(reads).toEqual(['read faults', 'read config', 'read schedule', 'read counters']);
  });

  test('again leaves the screen as old as its Status, until a new one comes', async () => {
    const rig = await loaded({ motor: { dialect: DIALECTS.quiet } });
    await rig.tap('autoOn');
    const { updatedAtWallMs } = rig.state;
    rig.radio.dropLinks();
    await rig.clock.advance(5000);
    void rig.actions.reconnect();
    await rig.clock.until(() => rig.state.phase === 'ready' && rig.freshness.config === 'current');
    expect(rig.state.updatedAtWallMs).toBe(updatedAtWallMs);
  });
});

describe('a value that never ends', () => {
  test.each([
    ['the same start each time', () => '{"name":"Roof', 2],
    ['a whole line that is not JSON', () => 'Roof\n', 2],
    ['ever more', (turn) => (turn === 0 ? '{"name":"' : `${turn}`), 66],
  ])('is given up as damaged when reads give %s', async (_, piece, mostReads) => {
    const rig = await loaded();
    let turn = 0;
    rig.motor.read = () => bytes(piece(turn++));
    await rig.clock.result(rig.actions.readClock());
    expect(turn).toBe(mostReads);
    expect(rig.freshness.config).toBe('unreadable');
  });
});

test('a cut list of faults adds its new ones, and clears none', async () => {
  const rig = await loaded({ motor: { dialect: DIALECTS.quiet, quirks: { cutsLongReads: true } } });
  rig.motor.controller.raiseFault(21);
  await rig.clock.advance(2000);
  rig.tamper('faults', LOSE, Infinity);
  rig.motor.controller.faults.clear();
  raiseFaults(rig.motor, 8);
  await refresh(rig);
  expect(rig.state.faults.map(({ code }) => code)).toEqual([21, 100, 101, 102, 103, 104, 105]);
});

test("a reply that is read back as Status's last value answers no request", async () => {
  const dialect = { ...DIALECTS.minimalReadable, repliesOn: 'status' };
  const rig = await loaded({ motor: { dialect, quirks: { silent: true } } });
  rig.motor.read = () => bytes('{"ok":true}');
  expect(await rig.tap('stop')).toBe(false);
});

test('a fault that comes and goes at rest puts no read in the way of the next tap', async () => {
  const rig = await loaded();
  rig.motor.controller.raiseFault(21);
  await rig.clock.advance(2000);
  await rig.clock.result(rig.actions.acknowledge(21));
  await rig.clock.advance(2000);
  expect(rig.operations).toEqual(['write command']);
});

test('Refresh says so when the motor does not answer', async () => {
  const rig = await loaded();
  rig.motor.quirks.silent = true;
  await refresh(rig);
  expect(rig.notices).toEqual([expect.stringMatching(/^Refresh incomplete/)]);
});

test('a subscription that breaks greys its values', async () => {
  const rig = await loaded({ motor: { dialect: DIALECTS.quiet } });
  await rig.tap('autoOn');
  rig.interfere = once('subscribe status', new LinkError('failed'));
  await refresh(rig);
  await rig.clock.advance(2000);
  expect(rig.freshness.status).toBe('checking');
});

test('stored values are read again when Auto turns out to have gone off unheard', async () => {
  const rig = await loaded();
  await rig.tap('autoOn');
  rig.motor.restart();
  rig.motor.controller.settings.maxRunS = 99;
  await rig.clock.advance(60_000);
  expect(rig.state.config.maxRunS).toBe(99);
});

test('a run that can only be followed by reading is not subscribed to again and again', async () => {
  const settings = { travelTimeS: 60, maxRunS: 120 };
  const rig = await loaded({ motor: { dialect: DIALECTS.minimalReadable, positionPct: 0, settings } });
  await rig.tap('open');
  rig.tamper('status', LOSE, Infinity);
  await rig.clock.advance(30_000);
  expect(rig.state.status.positionPct).toBeGreaterThan(40);
  expect(unsubscriptions(rig)).toHaveLength(3);
});

test('a link that has become slow is given longer', async () => {
  const rig = await loaded();
  rig.radio.air.roundTripMs = 1000;
  await rig.tap('autoOn');
  await rig.tap('autoOff');
  void rig.actions.refresh();
  await rig.clock.advance(20_000, () => expect(Object.values(rig.freshness)).not.toContain('overdue'));
});
