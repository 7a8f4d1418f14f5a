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
  expect(rig.scan.foundIds).toEqual([...firstHeard.keys()]);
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

test('a motor that falls silent is greyed in place, and has no row after a rescan', async () => {
  const rig = createRig();
  rig.services.scanner.want('search');
  await rig.clock.advance(2000);
  rig.motor.inRange = false;
  await rig.clock.advance(6000);
  expect(rig.scan.nearby.get(MOTOR_ID).silent).toBe(true);
  await rig.services.scanner.rescan();
  expect(rig.scan.foundIds).toEqual([]);
});

test('the Device list keeps listening, so a motor that goes away loses its dot', async () => {
  const rig = createRig();
  rig.services.scanner.want('presence');
  await rig.clock.advance(10_000);
  expect(rig.scan.nearby.get(MOTOR_ID).silent).toBe(false);
  rig.motor.inRange = false;
  await rig.clock.advance(23_000);
  expect(rig.scan.nearby.get(MOTOR_ID).silent).toBe(true);
  rig.motor.inRange = true;
  await rig.clock.advance(1000);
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

test('a motor that the Device list heard has no row in Scan until Scan hears it', async () => {
  const rig = createRig();
  const release = rig.services.scanner.want('presence');
  await rig.clock.advance(2000);
  rig.motor.inRange = false;
  release();
  rig.services.scanner.want('search');
  await rig.clock.advance(16_000);
  expect(rig.scan).toMatchObject({ phase: { kind: 'done' }, foundIds: [] });
});

const isInRange = (rig, id = MOTOR_ID) => rig.scan.nearby.get(id)?.silent === false;

/** The phone misses the second advertisement of every three. */
function missSome(rig) {
  let count = 0;
  rig.radio.air.missesAdvertisement = () => count++ % 3 === 1;
}

describe.each([2000, 8000, 10_000, 10_240])(
  'a motor that advertises every %i ms, and is sometimes missed',
  (everyMs) => {
    async function startListening(kind) {
      const rig = createRig({ motor: { advertisingMs: everyMs }, others: crowd });
      missSome(rig);
      const release = rig.services.scanner.want(kind);
      await rig.clock.until(() => isInRange(rig), 11_000);
      return { rig, release };
    }

    test.each([
      ['presence', 180_000],
      ['search', 15_000],
    ])('stays in range throughout a %s scan', async (kind, forMs) => {
      const { rig } = await startListening(kind);
      const seen = new Set();
      await rig.clock.advance(forMs, () => seen.add(isInRange(rig)));
      expect(seen).toEqual(new Set([true]));
    });

    test('connects, and is in range at once afterwards', async () => {
      const { rig, release } = await startListening('presence');
      release();
      await rig.connect();
      await rig.clock.advance(60_000);
      rig.live.close();
      rig.services.scanner.want('presence');
      await rig.clock.advance(100);
      expect(isInRange(rig)).toBe(true);
    });

    test('is waited for by a sort', async () => {
      const { rig } = await startListening('presence');
      await rig.clock.advance(500);
      rig.motor.rssi = -20;
      const ids = [...rig.scan.nearby.keys()];
      await rig.clock.result(rig.services.scanner.renewSignals(ids), 23_000);
      expect(nearestFirst(ids, rig.scan.nearby)[0]).toBe(MOTOR_ID);
    });
  },
);

test('a motor that slows its advertising stays in range', async () => {
  const rig = createRig();
  rig.services.scanner.want('presence');
  await rig.clock.advance(30_000);
  rig.motor.advertisingMs = 10_240;
  const seen = new Set();
  await rig.clock.advance(60_000, () => seen.add(isInRange(rig)));
  expect(seen).toEqual(new Set([true]));
});

test('a motor that could not be reached is not in range on return', async () => {
  const rig = createRig();
  const release = rig.services.scanner.want('presence');
  await rig.clock.advance(2000);
  rig.motor.inRange = false;
  release();
  await rig.clock.result(rig.live.open(MOTOR_ID), 60_000);
  rig.live.close();
  rig.services.scanner.want('presence');
  await rig.clock.advance(100);
  expect(isInRange(rig)).toBe(false);
});

test('a motor that went while nothing listened for a minute is not in range on return', async () => {
  const rig = createRig();
  rig.services.scanner.want('presence');
  await rig.clock.advance(2000);
  rig.setAway(true);
  rig.motor.inRange = false;
  await rig.clock.advance(60_000);
  rig.setAway(false);
  await rig.clock.advance(100);
  expect(isInRange(rig)).toBe(false);
});

describe.each([
  ['presence', 3000],
  ['search', 3000],
  ['search', 20_000],
  ['search', 120_000],
])('a sort in a %s scan that began %i ms ago', (kind, agoMs) => {
  test('follows a walk, and puts a motor that has gone last, within seconds', async () => {
    const rig = createRig({ motor: { rssi: -20 }, others: crowd });
    rig.services.scanner.want(kind);
    await rig.clock.advance(agoMs);
    const ids = rig.scan.foundIds;
    rig.motor.inRange = false;
    rig.radio.devices.at(-1).rssi = -25;
    const startMs = rig.clock.now();
    await rig.clock.result(rig.services.scanner.renewSignals(ids));
    const sorted = nearestFirst(ids, rig.scan.nearby);
    expect([sorted[0], sorted.at(-1)]).toEqual(['M19', MOTOR_ID]);
    expect(isInRange(rig)).toBe(false);
    expect(rig.clock.now() - startMs).toBeLessThanOrEqual(5000);
  });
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
    expect(rig.scan.foundIds).toEqual([MOTOR_ID]);
  });
});
