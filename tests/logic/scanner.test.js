import { merge, nearestFirst } from '../../src/services/scan/sightings';
import { SimulatedMotor } from '../../src/simulator/SimulatedMotor';
import { createRig, MOTOR_ID } from '../support/rig';

const crowd = (clock) =>
  Array.from({ length: 20 }, (_, n) => new SimulatedMotor(clock, { id: `M${n}`, rssi: -40 - n * 2 }));

test('a row appears with its first advertisement, and rows keep their order whatever the signal does', async () => {
  const rig = createRig({ others: crowd });
  const firstHeard = new Map();
  rig.radio.advertised.on(({ id }) => firstHeard.has(id) || firstHeard.set(id, rig.clock.now()));
  const waits = new Map();
  rig.services.scanner.store.subscribe(({ nearby }) => {
    for (const id of nearby.keys()) if (!waits.has(id)) waits.set(id, rig.clock.now() - firstHeard.get(id));
  });
  rig.services.scanner.want('search');
  await rig.clock.advance(2000);
  rig.motor.rssi = -20;
  await rig.clock.advance(10_000);
  expect([...rig.scan.nearby.keys()]).toEqual([...firstHeard.keys()]);
  expect(waits.size).toBe(21);
  expect(Math.max(...waits.values())).toBeLessThanOrEqual(25);
});

test('the signal is smoothed', async () => {
  const rig = createRig();
  const [raw, shown] = [[], []];
  rig.radio.advertised.on(({ rssi }) => raw.push(rssi));
  rig.services.scanner.want('search');
  await rig.clock.advance(3000);
  await rig.clock.advance(11_000, () => shown.push(rig.scan.nearby.get(MOTOR_ID).rssi));
  const spread = (values) => Math.max(...values) - Math.min(...values);
  expect(spread(shown)).toBeLessThan(spread(raw) / 2);
});

test('a motor that falls silent is greyed in place, and leaves on a rescan', async () => {
  const rig = createRig();
  rig.services.scanner.want('search');
  await rig.clock.advance(2000);
  rig.motor.inRange = false;
  await rig.clock.advance(6000);
  expect(rig.scan.nearby.get(MOTOR_ID).silent).toBe(true);
  await rig.services.scanner.rescan();
  expect(rig.scan.nearby.size).toBe(0);
});

test('the Device list looks again and again, so a motor that goes away loses its dot', async () => {
  const rig = createRig();
  rig.services.scanner.want('presence');
  await rig.clock.advance(10_000);
  expect(rig.scan.nearby.get(MOTOR_ID).silent).toBe(false);
  expect(rig.radio.activeScans).toBe(0);
  rig.motor.inRange = false;
  await rig.clock.advance(26_000);
  expect(rig.scan.nearby.get(MOTOR_ID).silent).toBe(true);
  rig.motor.inRange = true;
  await rig.clock.advance(26_000);
  expect(rig.scan.nearby.get(MOTOR_ID).silent).toBe(false);
});

test('no scan runs in the background, and one that was cut short starts over', async () => {
  const rig = createRig();
  const release = rig.services.scanner.want('search');
  await rig.clock.advance(1000);
  rig.services.setForeground(false);
  await rig.clock.advance(60_000);
  expect(rig.radio.activeScans).toBe(0);
  rig.services.setForeground(true);
  await rig.clock.advance(14_000);
  expect(rig.radio.activeScans).toBe(1);
  release();
  await rig.clock.advance(1);
  expect(rig.radio.activeScans).toBe(0);
  expect(rig.timers.pendingTimers).toBe(0);
});

test.each([20, 2000])(
  'advertising every %i ms, a signal follows a walk within seconds and softens one dip',
  (everyMs) => {
    let sighting;
    let atMs = 0;
    const hear = (rssi, forMs) => {
      for (const endMs = atMs + forMs; atMs < endMs; atMs += everyMs) {
        sighting = merge(sighting, { id: 'a', manufacturerData: null, rssi }, atMs, atMs);
      }
    };
    hear(-90, 10_000);
    hear(-50, 6000);
    expect(sighting.rssi).toBeGreaterThan(-52);
    hear(-70, 1);
    expect(sighting.rssi).toBeGreaterThan(everyMs === 20 ? -52 : -67);
  },
);

test('nearest first puts motors with no signal last, in their own order', () => {
  const nearby = new Map([
    ['far', { rssi: -90, silent: false }],
    ['silent', { rssi: -30, silent: true }],
    ['unmeasured', { rssi: null, silent: false }],
    ['near', { rssi: -50, silent: false }],
  ]);
  const sorted = nearestFirst(['unheard', ...nearby.keys()], nearby);
  expect(sorted).toEqual(['near', 'far', 'unmeasured', 'unheard', 'silent']);
});

test.each([
  ['during its look', 2000],
  ['between its looks', 12_000],
])('a motor that the Device list heard is not counted by a Scan opened %s', async (_, afterMs) => {
  const rig = createRig();
  const release = rig.services.scanner.want('presence');
  await rig.clock.advance(afterMs);
  expect(rig.scan.heardCount).toBe(1);
  rig.motor.inRange = false;
  release();
  rig.services.scanner.want('search');
  await rig.clock.advance(16_000);
  expect(rig.scan).toMatchObject({ phase: { kind: 'done' }, heardCount: 0 });
});

test('a rescan counts again, and keeps the rows in place', async () => {
  const rig = createRig({ others: crowd });
  rig.services.scanner.want('search');
  await rig.clock.advance(16_000);
  const order = [...rig.scan.nearby.keys()];
  rig.motor.inRange = false;
  await rig.services.scanner.rescan();
  await rig.clock.advance(16_000);
  expect(rig.scan.heardCount).toBe(20);
  expect([...rig.scan.nearby.keys()]).toEqual(order);
});

describe.each([
  ['during a scan', 2000],
  ['after a scan', 16_000],
])('Bluetooth turned off in the background %s', (_, afterMs) => {
  test.each([
    ['the app is told', (radio) => radio.setState('off')],
    ['the app is suspended and misses it', (radio) => (radio.state = 'off')],
  ])('is shown on return when %s', async (_, turnOff) => {
    const rig = createRig();
    rig.services.scanner.want('search');
    await rig.clock.advance(afterMs);
    rig.services.setForeground(false);
    turnOff(rig.radio);
    await rig.clock.advance(1000);
    rig.services.setForeground(true);
    await rig.clock.advance(100);
    expect(rig.scan.phase).toEqual({ kind: 'blocked', problem: 'radioOff' });
    expect(rig.scan.nearby.size).toBe(0);
    rig.radio.setState('on');
    await rig.clock.advance(1000);
    expect(rig.scan.heardCount).toBe(1);
  });
});
