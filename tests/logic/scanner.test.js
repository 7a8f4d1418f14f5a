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
  expect([waits.size, Math.max(...waits.values()) <= 25]).toEqual([21, true]);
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
  expect([rig.scan.nearby.get(MOTOR_ID).silent, rig.radio.activeScans]).toEqual([false, 0]);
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
  expect([rig.radio.activeScans, rig.timers.pendingTimers]).toEqual([0, 0]);
});
