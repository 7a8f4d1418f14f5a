/** Motors that do no more than the spec asks, or write their values another way. */
import { conditionOf } from '../../src/components/DeviceFrame/connectionWords';
import { blockOf, hasReadProblem, isReady, isStillPresent, stopDoubtOf } from '../../src/services/live/state';
import { DIALECTS } from '../../src/simulator/dialect';
import { createRig, fates, lateBy, MOTOR_ID, raiseFaults, uuidOf } from '../support/rig';

describe.each(Object.keys(DIALECTS))('a %s motor', (name) => {
  const dialect = DIALECTS[name];
  const create = (options) => createRig({ air: { mtu: 23 }, ...options, motor: { dialect, ...options?.motor } });

  test('takes every request with no false alarm and no long wait', async () => {
    const rig = await create({ motor: { positionPct: 50 } }).connect();
    const startMs = rig.clock.now();
    for (const command of ['open', 'close', 'stop', 'autoOn', 'stop', 'stop', 'autoOn', 'autoOff']) {
      expect({ command, isTaken: await rig.tap(command) }).toEqual({ command, isTaken: true });
    }
    expect(fates(await rig.clock.result(rig.actions.saveThermostat({ setpointC: 26 })))).toEqual(['saved']);
    expect(fates(await rig.clock.result(rig.actions.saveConfig({ maxOpenPct: 70 })))).toEqual(['saved']);
    expect(fates(await rig.clock.result(rig.actions.saveSchedule({ enabled: true })))).toEqual(['saved']);
    expect(await rig.clock.result(rig.actions.syncClock())).toBe(true);
    await rig.clock.result(rig.actions.refresh());
    expect(rig.clock.now() - startMs).toBeLessThan(12_000);
    await rig.clock.advance(10_000);
    expect(rig.notices).toEqual([]);
    expect(new Set(Object.values(rig.freshness))).toEqual(new Set(['current']));
  });

  test('is not timed out by a command that changes nothing', async () => {
    const rig = await create().connect();
    expect(await rig.tap('stop')).toBe(true);
    await rig.tap('open');
    await rig.clock.advance(31_000);
    expect(await rig.tap('open')).toBe(true);
    await rig.clock.advance(10_000);
    expect(rig.notices).toEqual([]);
    expect(stopDoubtOf(rig.state)).toBeNull();
  });

  test('costs at most 10 operations a minute once it has loaded', async () => {
    const rig = await create().connect();
    await rig.clock.advance(15_000);
    expect(rig.count('subscribe status')).toBeLessThanOrEqual(2);
    rig.operations.length = 0;
    await rig.clock.advance(600_000);
    expect(rig.operations.length).toBeLessThanOrEqual(100);
    const isKnown = dialect.reportsOnSubscription || dialect.readableReports;
    expect(rig.freshness).toMatchObject({ status: isKnown ? 'current' : 'waiting', faults: 'current' });
  });

  test('blocks on its faults, and tells one that clears from one that stays', async () => {
    const rig = create();
    rig.motor.controller.raiseFault(12);
    rig.motor.controller.raiseFault(21, { persistent: true });
    await rig.connect();
    expect(blockOf(rig.state)).toBe('Fault 12 needs acknowledging');
    for (const code of [12, 21]) await rig.clock.result(rig.actions.acknowledge(code));
    expect(rig.state.faults).toMatchObject([{ code: 21 }]);
    expect(isStillPresent(rig.state, 21)).toBe(true);
    expect(rig.notices).toEqual([]);
  });

  test.each([
    [12, 400],
    [30, 220],
  ])('with %i faults on a %i ms link can have them all acknowledged', async (count, roundTripMs) => {
    const rig = create({ air: { mtu: 23, roundTripMs, packetGapMs: 20 } });
    const codes = raiseFaults(rig.motor, count);
    await rig.connect();
    await rig.clock.until(() => rig.freshness.faults === 'current', 60_000);
    expect(rig.state.faults).toHaveLength(count);
    await rig.clock.result(Promise.all(codes.map(rig.actions.acknowledge)), 300_000);
    expect(rig.state.faults).toEqual([]);
    expect(rig.count('connect')).toBe(1);
  });

  test('with 200 faults is blocked from the moment that Open could be tapped', async () => {
    const rig = create({ air: { mtu: 23, packetGapMs: 10 } });
    raiseFaults(rig.motor, 200);
    void rig.live.open(MOTOR_ID);
    await rig.clock.until(() => isReady(rig.state));
    expect(blockOf(rig.state)).toBe('Fault 100 needs acknowledging');
    await rig.clock.until(() => rig.freshness.faults === 'current', 60_000);
    expect(rig.state.faults).toHaveLength(200);
  });

  test('never has the first part of a long fault list shown as the whole', async () => {
    const rig = await create({ air: { mtu: 23, packetGapMs: 10 } }).connect();
    await rig.clock.advance(3000);
    const { controller } = rig.motor;
    rig.motor.quirks.silent = true;
    raiseFaults(rig.motor, 30);
    rig.motor.quirks.silent = false;
    controller.raiseFault(12);
    await rig.clock.until(() => rig.state.faults.length > 0);
    expect(rig.state.faults.length).toBeLessThan(31);
    expect(rig.state.isFaultListCut).toBe(true);
    await rig.clock.until(() => !rig.state.isFaultListCut);
    expect(rig.state.faults).toHaveLength(31);
  });

  test('that ends every message with a NUL is understood', async () => {
    const rig = create();
    rig.motor.quirks.rewrite = (json) => `${json}\0`;
    await rig.connect();
    expect(await rig.tap('open')).toBe(true);
    expect(rig.state).toMatchObject({ status: { state: 'opening' }, config: { name: 'Roof vent' } });
    expect(rig.services.linkLog.snapshot().dropped).toBe(0);
  });

  test('that keeps sending what cannot be read has that marked, with the cause, until it stops', async () => {
    const rig = await create().connect();
    const warm = async (ambientC) => {
      rig.motor.controller.changeWorld({ ambientC });
      await rig.clock.advance(2500);
    };
    await warm(20);
    rig.motor.quirks.rewrite = (json, channel) => (channel === 'environment' ? json.replace(':', '=') : json);
    await warm(21);
    expect(rig.state.freshness.environment).toEqual({ kind: 'unreadable', cause: expect.stringContaining('not JSON') });
    expect(rig.state.environment.ambientTempC).toBe(20);
    expect(rig.services.linkLog.snapshot().messages).toContainEqual(
      expect.objectContaining({ damage: 'it is not JSON', text: expect.stringContaining('"ambientTempC"=21') }),
    );
    rig.motor.quirks.rewrite = null;
    await warm(22);
    expect(hasReadProblem(rig.state, 'environment')).toBe(false);
  });
});

test('a failed sensor that prints nan leaves the battery readable, and its block in force', async () => {
  const rig = await createRig().connect();
  rig.motor.quirks.rewrite = (json) => json.replace('23.4', 'nan');
  rig.motor.controller.changeWorld({ batteryPct: 8 });
  await rig.clock.advance(100);
  expect(rig.state.environment).toMatchObject({ ambientTempC: null, batteryPct: 8 });
  expect(rig.state.unreadValues.environment).toMatch(/^Temperature: the motor sent “nan”/);
  expect(blockOf(rig.state)).toBe('Battery 8 %, needs 10 %');
});

test('a motor whose Command can notify but never does is waited for once, and never called timed out', async () => {
  const rig = createRig({ motor: { dialect: { ...DIALECTS.recommended, repliesOn: null } } });
  rig.motor.characteristics[0].abilities = ['write', 'notify'];
  await rig.connect();
  expect(await rig.tap('open')).toBe(true);
  void rig.actions.move('close');
  void rig.actions.move('autoOff');
  await rig.clock.advance(1000);
  expect(rig.commands).toEqual(['open', 'close', 'autoOff']);
  await rig.clock.advance(10_000);
  expect(rig.notices).toEqual([]);
});

describe('a motor that reports only changes', () => {
  const create = (motor) => createRig({ motor: { dialect: DIALECTS.minimal, ...motor } });

  test('is not called silent for having nothing new to say', async () => {
    const rig = await create({ positionPct: 90 }).connect();
    await rig.tap('open');
    rig.setAway(true);
    await rig.clock.advance(10_000);
    rig.setAway(false);
    await rig.clock.advance(60_000);
    expect(conditionOf(rig.state).words).toBe('Connected');
  });

  test('can have Auto turned off, and a setpoint saved, before its first report', async () => {
    const rig = create();
    rig.motor.controller.autoMode = true;
    await rig.connect();
    expect(await rig.tap('autoOff')).toBe(true);
    expect(fates(await rig.clock.result(rig.actions.saveThermostat({ setpointC: 26 })))).toEqual(['saved']);
    expect(rig.state.status.autoMode).toBe(false);
  });

  test.each(['stop', 'autoOff'])('has a %s that it may have refused shown as only sent', async (command) => {
    const rig = await create({ quirks: { refuseWith: 'BUSY' } }).connect();
    await rig.tap(command);
    expect(rig.state).toMatchObject({ sentUnreported: command, status: null });
    expect(rig.notices).toEqual([]);
    rig.motor.controller.command('open');
    await rig.clock.advance(100);
    expect(rig.state.sentUnreported).toBeNull();
  });

  test("is not blocked by an earlier connection's battery", async () => {
    const rig = await create().connect();
    rig.motor.controller.changeWorld({ batteryPct: 5 });
    await rig.clock.advance(100);
    rig.radio.dropLinks();
    rig.motor.controller.changeWorld({ batteryPct: 100 });
    void rig.actions.reconnect();
    await rig.clock.advance(3000);
    expect(await rig.tap('open')).toBe(true);
  });
});

describe('a motor whose reports come 400 ms after subscribing', () => {
  function create() {
    const rig = createRig({ air: { mtu: 23, packetGapMs: 10 } });
    rig.radio.air.tamper = (uuid, packets) => (uuid === uuidOf('command') ? undefined : lateBy(400)(packets));
    return rig;
  }

  test('is asked again after a silence until it answers', async () => {
    const rig = await create().connect();
    await rig.clock.advance(2000);
    rig.motor.quirks.silent = true;
    await rig.tap('open');
    await rig.clock.advance(20_000);
    expect(conditionOf(rig.state).words).toBe('Motor not answering');
    rig.motor.restart();
    rig.motor.quirks.silent = false;
    await rig.clock.advance(60_000);
    expect(rig.freshness.status).toBe('current');
  });

  test('has a long fault list taken whole', async () => {
    const rig = create();
    raiseFaults(rig.motor, 200);
    await rig.connect();
    await rig.clock.until(() => rig.freshness.faults === 'current', 10_000);
    expect(rig.services.linkLog.snapshot().dropped).toBe(0);
  });
});

test('a slow refusal on Status is not lost to asking for Status', async () => {
  const rig = await createRig({ air: { roundTripMs: 100 }, motor: { dialect: DIALECTS.repliesOnStatus } }).connect();
  const { write } = rig.motor;
  rig.motor.write = (...args) => rig.clock.after(620, () => write.apply(rig.motor, args));
  rig.motor.quirks.refuseWith = 'LOW_BATT';
  await rig.tap('open');
  expect(rig.notices).toEqual([expect.stringMatching(/^Open refused/)]);
});

test('a firmware that lacks only the command to turn Auto off keeps Auto', async () => {
  const rig = await createRig({ motor: { lacks: ['autoOff'] } }).connect();
  await rig.tap('autoOn');
  await rig.tap('autoOff');
  expect(rig.state.unsupported).toEqual([]);
});
