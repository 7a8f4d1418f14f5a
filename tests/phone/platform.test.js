/** What only the real library, over each system's habits, can show. */
import { MOTOR_SERVICE_UUID } from '../../src/motor/profile';
import { TIME_LIMITS } from '../../src/services/timeLimits';
import { createPhoneRig, isAndroid, native } from '../support/phone';
import { memoryStorage, MOTOR_ID } from '../support/rig';

afterEach(() => expect(native.misuses).toEqual([]));

const SAVED = { id: MOTOR_ID, nickname: 'Old name', advertisedName: 'Old name', addedAt: '2027-01-01T00:00:00Z' };

function phasesOf(rig) {
  const phases = [];
  rig.services.scanner.store.subscribe(({ phase }) => {
    const name = phase.problem ?? phase.kind;
    if (phases.at(-1) !== name) phases.push(name);
  });
  return phases;
}

test('the manager is made on first need, once, and the system is given the filter', async () => {
  const rig = createPhoneRig();
  await rig.clock.advance(1000);
  expect(native.created).toBe(0);
  const release = rig.services.scanner.want('search');
  await rig.clock.advance(1000);
  release();
  await rig.connect();
  rig.live.close();
  await rig.clock.advance(100);
  expect(native.created).toBe(1);
  expect(native.scanFilter).toEqual([MOTOR_SERVICE_UUID]);
  expect(native.listenerCount).toBe(0);
});

test('entering Scan six times in 20 s never fails, and leaves nothing behind', async () => {
  const rig = createPhoneRig();
  const phases = phasesOf(rig);
  let release;
  for (let visit = 1; visit <= 6; visit++) {
    release = rig.services.scanner.want('search');
    await rig.clock.advance(2000);
    if (visit === 6) break;
    release();
    await rig.clock.advance(1000);
  }
  expect(rig.scan.phase.kind).toEqual(isAndroid ? 'delayed' : 'scanning');
  expect(rig.scan.nearby.size).toBe(1);
  await rig.clock.until(() => rig.scan.phase.kind === 'done', 31_000);
  expect(phases.indexOf('done')).toEqual(phases.length - 1);
  expect(native.scanStarts.length).toBe(6);
  release();
  await rig.clock.advance(10);
  expect(native.listenerCount).toBe(0);
  expect(rig.timers.pendingTimers).toBe(0);
  expect(rig.radio.activeScans).toBe(0);
});

test('the Device list and Scan share one scan', async () => {
  const rig = createPhoneRig();
  const release = rig.services.scanner.want('presence');
  await rig.clock.advance(2000);
  release();
  rig.services.scanner.want('search');
  await rig.clock.advance(14_000);
  expect(rig.scan.phase.kind).toBe('scanning');
  expect(native.scanStarts.length).toBe(1);
});

test.each([
  ['on', ['starting', 'scanning', 'done'], 1],
  ['unauthorized', ['starting', 'deniedForGood'], 0],
  ['unsupported', ['starting', 'unsupported'], 0],
])('Unknown for 8 s and then %s is never called off', async (state, expected, scans) => {
  const rig = createPhoneRig();
  rig.radio.state = 'starting';
  const phases = phasesOf(rig);
  rig.services.scanner.want('search');
  await rig.clock.advance(8000);
  rig.radio.setState(state);
  await rig.clock.advance(14_900);
  expect(rig.radio.activeScans).toBe(scans);
  await rig.clock.advance(200);
  expect(phases).toEqual(expected);
  expect(native.scanStarts.length).toEqual(scans);
});

describe('connecting', () => {
  test.each([
    ['never settles', () => (native.connectHangs = true), TIME_LIMITS.connect],
    [
      "ends in the system's timeout, which Android calls cancelled",
      (rig) => (rig.motor.inRange = false),
      TIME_LIMITS.systemConnect + 100,
    ],
  ])('a connect that %s is a visible failure in bounded time', async (_, hinder, withinMs) => {
    const rig = createPhoneRig();
    hinder(rig);
    void rig.live.open(MOTOR_ID);
    await rig.clock.until(() => rig.state.problem, withinMs);
    expect(rig.state).toMatchObject({ phase: 'down', problem: 'unreachable', failures: 1 });
  });

  test('a connect that succeeds after going back is undone and opens nothing', async () => {
    const rig = createPhoneRig();
    native.cancelIsIgnored = true;
    rig.interfere = () => ({ delayMs: 3000 });
    void rig.live.open(MOTOR_ID);
    await rig.clock.advance(1000);
    rig.live.close();
    await rig.clock.advance(10_000);
    expect(rig.operations).toEqual(['connect']);
    expect(rig.radio.connectedDevices).toEqual([]);
    expect(rig.state.deviceId).toBeNull();
    expect(rig.storage.json).toBeNull();
  });
});

test('iosErrorCode 14 is a stale pairing, and a drop with attErrorCode 8 is a plain drop', async () => {
  const rig = createPhoneRig();
  native.failNext.connect = [{ errorCode: 200, iosErrorCode: 14 }];
  await rig.clock.result(rig.live.open(MOTOR_ID));
  expect(rig.state.problem).toBe('pairingStale');
  void rig.live.reconnect();
  await rig.clock.advance(2000);
  native.lose(undefined, { attErrorCode: 8 });
  await rig.clock.advance(100);
  expect(rig.state.problem).toBe('dropped');
});

test('status 133 is tried once more, and no more', async () => {
  const busy = { errorCode: 201, androidErrorCode: 133 };
  for (const [failures, phase] of [
    [[busy], 'ready'],
    [[busy, busy], 'down'],
  ]) {
    const rig = createPhoneRig();
    native.failNext.connect = failures;
    void rig.live.open(MOTOR_ID);
    await rig.clock.advance(5000);
    expect(rig.state.phase).toBe(phase);
  }
});

test("an earlier connection's late disconnect event does not end the next", async () => {
  const rig = await createPhoneRig().connect();
  native.disconnectEventMs = 1500;
  rig.radio.dropLinks();
  await rig.clock.advance(10);
  void rig.live.reconnect();
  await rig.clock.advance(5000);
  expect(rig.state.phase).toBe('ready');
});

test.each([
  ['Old name', 'New name'],
  ['My vent', 'My vent'],
])('a renamed motor is one row and one record, and %s becomes %s', async (nickname, expected) => {
  const storage = memoryStorage(JSON.stringify([{ ...SAVED, nickname }]));
  const rig = createPhoneRig({ storage, motor: { settings: { name: 'New name' } } });
  native.cachedNames[MOTOR_ID] = 'Old name';
  rig.services.scanner.want('search');
  await rig.clock.advance(2000);
  expect([...rig.scan.nearby.values()]).toMatchObject([{ name: 'New name' }]);
  await rig.connect();
  expect(JSON.parse(storage.json)).toMatchObject([{ id: MOTOR_ID, advertisedName: 'New name', nickname: expected }]);
});

if (isAndroid) {
  describe('Android permissions', () => {
    const NEARBY = ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];

    test("the Device list's look never prompts", async () => {
      const rig = createPhoneRig({ phone: { granted: false } });
      rig.services.scanner.want('presence');
      await rig.clock.advance(60_000);
      expect(rig.permissions.asked).toEqual([]);
      expect(native.created).toBe(0);
    });

    test.each([
      ['denied', 'denied'],
      ['never_ask_again', 'denied'],
    ])('%s blocks scanning, which starts by itself once settings allow it', async (answer, problem) => {
      const rig = createPhoneRig({ phone: { granted: false, answer } });
      rig.services.scanner.want('search');
      for (const granted of [false, true]) {
        await rig.clock.advance(1000);
        expect(rig.scan.phase.problem).toEqual(problem);
        expect(native.scanStarts).toEqual([]);
        rig.services.setForeground(false);
        rig.permissions.granted = granted;
        rig.services.setForeground(true);
      }
      await rig.clock.advance(1000);
      expect(rig.scan.nearby.size).toBe(1);
      expect(rig.permissions.asked).toEqual([NEARBY]);
    });

    test('a denied connect says so, and is not asked again on returning from the prompt', async () => {
      const rig = createPhoneRig({ phone: { granted: false, answer: 'denied' } });
      await rig.clock.result(rig.live.open(MOTOR_ID));
      [false, true].forEach(rig.services.setForeground);
      await rig.clock.advance(1000);
      expect(rig.state.problem).toBe('denied');
      expect(rig.permissions.asked).toEqual([NEARBY]);
      expect(rig.operations).toEqual([]);
    });

    test('Android 11 explains location before asking, and recovers when location is turned on', async () => {
      const rig = createPhoneRig({ phone: { granted: false, androidVersion: 30 } });
      native.locationOn = false;
      rig.services.scanner.want('search');
      await rig.clock.advance(1000);
      expect(rig.scan.phase.kind).toBe('explainLocation');
      expect(rig.permissions.asked).toEqual([]);
      void rig.services.scanner.askPermission();
      await rig.clock.advance(1000);
      expect(rig.scan.phase.problem).toBe('locationOff');
      expect(rig.permissions.asked).toEqual([['android.permission.ACCESS_FINE_LOCATION']]);
      native.locationOn = true;
      await rig.clock.until(() => rig.scan.nearby.size === 1, 9000);
    });

    test('a throttle that we did not see coming delays the scan', async () => {
      const rig = createPhoneRig();
      native.scanStarts = [0, 0, 0, 0, 0];
      const phases = phasesOf(rig);
      rig.services.scanner.want('search');
      await rig.clock.until(() => rig.scan.nearby.size === 1, 40_000);
      expect(new Set(phases)).toEqual(new Set(['starting', 'scanning', 'delayed']));
    });
  });
}
