/** The habits of real firmware and radios that the simulator can take on, seen as a phone sees them. */
import { MOTOR_SERVICE_UUID } from '../../src/motor/profile';
import { DIALECTS } from '../../src/simulator/dialect';
import { SimulatedMotor } from '../../src/simulator/SimulatedMotor';
import { SimulatedRadio } from '../../src/simulator/SimulatedRadio';
import { bytes, MOTOR_ID, raiseFaults, textOf, uuidOf } from '../support/rig';
import { VirtualClock } from '../support/VirtualClock';

/** A motor, and a phone beside it that listens to everything with no delay. */
function listenTo(options) {
  const clock = new VirtualClock();
  const motor = new SimulatedMotor(clock, { id: MOTOR_ID, dialect: DIALECTS.quiet, ...options });
  const log = [];
  motor.attach({ mtu: 517, notify: (uuid, [packet]) => log.push({ uuid, atMs: clock.now(), text: textOf(packet) }) });
  ['command', 'status', 'environment', 'faults'].forEach((channel) => motor.setNotifying(uuidOf(channel), true));
  const on = (channel) => log.filter(({ uuid }) => uuid === uuidOf(channel));
  return {
    clock,
    motor,
    sent: (channel) => on(channel).map(({ text }) => JSON.parse(text)),
    times: (channel) => on(channel).map(({ atMs }) => Math.round(atMs)),
    write: (channel, message) => motor.write(uuidOf(channel), bytes(`${JSON.stringify(message)}\n`)),
    read: (channel) => textOf(motor.read(uuidOf(channel))),
  };
}

test('a quiet motor replies, and reports only what changes', async () => {
  const { clock, sent, write } = listenTo();
  await clock.advance(5_000);
  expect(sent('status')).toEqual([]);
  write('command', { cmd: 'autoOn' });
  expect(sent('command')).toEqual([{ ok: true }]);
  expect(sent('status')).toMatchObject([{ auto: true }]);
});

test.each([
  ['on a change', {}, [300, 2_300, 4_300, 5_300]],
  ['on a tick', { statusOnTick: true }, [2_000, 4_000, 6_000]],
])('Status at 0.5 Hz %s', async (_, quirks, expectedTimes) => {
  const { clock, times, write } = listenTo({ statusHz: 0.5, settings: { travelTimeS: 5 }, quirks });
  await clock.advance(300);
  write('command', { cmd: 'open' });
  await clock.advance(20_000);
  expect(times('status')).toEqual(expectedTimes);
});

test('a heartbeat repeats Status at rest, and a timed Environment waits for its time', async () => {
  const { clock, times, sent, write } = listenTo({ quirks: { heartbeatMs: 25_000, environmentEveryMs: 60_000 } });
  write('command', { cmd: 'write', setpointC: 26 });
  await clock.advance(121_000);
  expect(times('status')).toEqual([25_000, 50_000, 75_000, 100_000]);
  expect(times('environment')).toEqual([60_000, 120_000]);
  expect(sent('environment')[0].setpointC).toBe(26);
});

test('it coasts after Stop and before it reverses, still reporting motion', async () => {
  const { clock, motor, write } = listenTo({ positionPct: 50, delays: { coastMs: 700 } });
  const { controller } = motor;
  write('command', { cmd: 'open' });
  await clock.advance(1_000);
  write('command', { cmd: 'close' });
  expect(await clock.until(() => controller.state === 'stopped')).toBeCloseTo(700);
  expect(await clock.until(() => controller.state === 'closing')).toBeCloseTo(400);

  await clock.advance(1_000);
  const toldAtPct = controller.drive.positionPct;
  write('command', { cmd: 'stop' });
  expect(await clock.until(() => controller.state === 'stopped')).toBeCloseTo(700);
  expect(toldAtPct - controller.drive.positionPct).toBeCloseTo(1, 0);
  await clock.advance(5_000);
  expect(controller.state).toBe('stopped');
});

test('a fault clears late, after its ok', async () => {
  const { clock, motor, times, write } = listenTo({ quirks: { clearDelayMs: 1_500 } });
  motor.controller.raiseFault(12);
  write('command', { cmd: 'ackFault', code: 12 });
  await clock.advance(3_000);
  expect(times('command')).toEqual([0]);
  expect(times('faults')).toEqual([0, 1_500]);
});

test.each([
  ['silently', []],
  ['afterOk', [{ ok: true }]],
])('a Stop is dropped %s', (dropsStop, replies) => {
  const { motor, sent, write } = listenTo({ quirks: { dropsStop } });
  motor.controller.command('open');
  write('command', { cmd: 'stop' });
  expect(motor.controller.state).toBe('opening');
  expect(sent('command')).toEqual(replies);
});

test('a server that cuts long values gives the same 512 bytes to every read', () => {
  const { motor, read } = listenTo({ quirks: { cutsLongReads: true } });
  raiseFaults(motor, 8);
  const first = read('faults');
  expect(first).toHaveLength(512);
  expect(read('faults')).toBe(first);
});

test('a read gives back a refused write, until another is applied', () => {
  const { read, write } = listenTo({ quirks: { readsBackLastWrite: true } });
  write('config', { maxOpenPct: 5 });
  expect(read('config')).toBe('{"maxOpenPct":5}');
  write('config', { maxOpenPct: 60 });
  expect(JSON.parse(read('config'))).toMatchObject({ name: 'Roof vent', maxOpenPct: 60 });
});

test('JSON is laid out with line breaks and tabs', () => {
  expect(listenTo({ quirks: { prettyJson: true } }).read('schedule')).toMatch(/^{\n\t"enabled":\tfalse,\n/);
});

test('sensors give a signed current, and a position that overshoots or runs backwards', async () => {
  const { clock, motor, read } = listenTo({ positionPct: 100, quirks: { signedCurrent: true, overshootPct: 2 } });
  expect(JSON.parse(read('status')).pos).toBe(102);
  motor.controller.command('close');
  await clock.advance(3_000);
  motor.quirks.positionRunsBackwards = true;
  expect(JSON.parse(read('status')).pos).toBe(10);
  expect(JSON.parse(read('status')).mA).toBeLessThan(-1_000);
});

describe('a motor that advertises every 8 s', () => {
  function nearby(air) {
    const clock = new VirtualClock();
    const radio = new SimulatedRadio(clock, [new SimulatedMotor(clock, { id: MOTOR_ID, advertisingMs: 8_000 })], air);
    return { clock, radio, gatt: radio.device(MOTOR_ID, MOTOR_SERVICE_UUID, () => {}) };
  }

  test('is heard that often, except when the phone misses it', async () => {
    let count = 0;
    const { clock, radio } = nearby({ missesAdvertisement: () => ++count === 3 });
    const times = [];
    radio.scan(MOTOR_SERVICE_UUID, () => times.push(clock.now()));
    await clock.advance(32_000);
    expect(times.map((atMs) => atMs - times[0])).toEqual([0, 8_000, 24_000]);
  });

  test('can be connected to only when it is heard', async () => {
    const { clock, gatt } = nearby({ missesAdvertisement: () => clock.now() < 16_000 });
    const first = gatt.connect(10_000).catch(({ problem }) => problem);
    expect(await clock.result(first)).toBe('unreachable');
    await clock.result(gatt.connect(20_000));
    expect(clock.now()).toBeGreaterThan(16_000);
  });
});
