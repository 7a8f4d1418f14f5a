/** After any loss that the app can notice, the screen comes back to the truth or says that it is old. */
import { conditionOf } from '../../src/components/DeviceFrame/connectionWords';
import { isStillPresent, offers } from '../../src/services/live/state';
import { DIALECTS } from '../../src/simulator/dialect';
import { createRig, fates, LOSE, textOf } from '../support/rig';

const repeatRefusal = (packets) =>
  textOf(packets[0]).includes('false') ? { packets: [...packets, ...packets] } : undefined;

test('the one Status after an accepted Auto-on may be lost', async () => {
  const rig = await createRig().connect();
  rig.tamper('status', LOSE);
  expect(await rig.tap('autoOn')).toBe(true);
  expect(rig.state.status.autoMode).toBe(true);
});

test('a Close on a closed motor whose only report is lost still shows Auto off', async () => {
  const rig = await createRig().connect();
  await rig.tap('autoOn');
  rig.tamper('status', LOSE);
  await rig.tap('close');
  await rig.clock.advance(1000);
  expect(rig.state.status.autoMode).toBe(false);
});

test('a motor that cannot be asked has its Status marked as old instead', async () => {
  const dialect = { ...DIALECTS.minimal, repliesOn: 'command' };
  const rig = await createRig({ motor: { dialect } }).connect();
  await rig.tap('autoOn');
  rig.tamper('status', LOSE);
  await rig.tap('stop');
  await rig.clock.advance(2000);
  expect(rig.freshness.status).not.toBe('current');
});

test('an Open that is accepted and moves nothing is said to have had no effect', async () => {
  const rig = await createRig().connect();
  rig.motor.quirks.adjust = () => ({ cmd: 'autoOff' });
  expect(await rig.tap('open')).toBe(false);
  expect(rig.notices).toEqual(['Open had no effect: The motor accepted it, but reports closed.']);
});

test('a motor that is silent at rest is marked as not answering until it does', async () => {
  const rig = await createRig().connect();
  rig.motor.quirks.silent = true;
  await rig.tap('open');
  await rig.clock.advance(2000);
  expect(conditionOf(rig.state).words).toBe('Motor not answering');
  expect(rig.freshness).toMatchObject({ status: 'overdue', environment: 'overdue' });

  await rig.clock.advance(30_000);
  rig.motor.restart();
  rig.motor.quirks.silent = false;
  await rig.clock.advance(60_000);
  expect(conditionOf(rig.state).words).toBe('Connected');
  expect(new Set(Object.values(rig.freshness))).toEqual(new Set(['current']));
});

describe.each(Object.keys(DIALECTS))('a %s motor that restarts under a live link', (name) => {
  test.each([
    ['Refresh', (rig) => rig.actions.refresh(), false],
    ['a tap', (rig) => rig.actions.move('close'), false],
    ['silence during a run', async () => {}, true],
  ])('is heard again on every channel after %s', async (_, notice, isRunning) => {
    const rig = await createRig({ motor: { dialect: DIALECTS[name], positionPct: 50 } }).connect();
    const { controller } = rig.motor;
    await rig.tap(isRunning ? 'open' : 'autoOn');
    await rig.clock.advance(1000);
    rig.motor.restart();
    controller.settings.maxRunS = 99;
    void notice(rig);
    await rig.clock.advance(7000);

    rig.motor.quirks.refuseWith = 'BUSY';
    controller.changeWorld({ ambientC: 30 });
    controller.raiseFault(21);
    await rig.clock.advance(2000);
    await rig.tap('autoOn');
    expect(rig.state).toMatchObject({
      status: { state: 'fault' },
      environment: { ambientTempC: 30 },
      faults: [{ code: 21 }],
      config: { maxRunS: 99 },
    });
    expect(rig.notices.at(-1)).toMatch(DIALECTS[name].repliesOn ? /^Auto refused/ : /^Auto/);
  });
});

test('a fault whose own report is lost is found through the state', async () => {
  const rig = await createRig().connect();
  rig.tamper('faults', LOSE);
  rig.motor.controller.raiseFault(12);
  await rig.clock.advance(1500);
  expect(rig.state.faults).toMatchObject([{ code: 12 }]);
});

test('a fault that comes back after its acknowledgement is still present, across a reconnect and until a run', async () => {
  const rig = await createRig().connect();
  const { controller } = rig.motor;
  const raiseAndSee = async () => {
    controller.raiseFault(21);
    await rig.clock.advance(1000);
  };
  await raiseAndSee();
  await rig.clock.result(rig.actions.acknowledge(21));
  rig.radio.dropLinks();
  void rig.actions.reconnect();
  await raiseAndSee();
  expect(isStillPresent(rig.state, 21)).toBe(true);

  await rig.clock.result(rig.actions.acknowledge(21));
  await rig.tap('open');
  await raiseAndSee();
  expect(isStillPresent(rig.state, 21)).toBe(false);
});

describe('a save', () => {
  test.each([
    ['saveConfig', { maxOpenPct: 60 }],
    ['saveThermostat', { setpointC: 26 }],
    ['saveSchedule', { enabled: true }],
  ])('by %s that the motor applies after its ok is saved', async (save, changes) => {
    for (const applyDelayMs of [300, 2000]) {
      const rig = await createRig().connect();
      rig.motor.quirks.applyDelayMs = applyDelayMs;
      expect(fates(await rig.clock.result(rig.actions[save](changes)))).toEqual(['saved']);
    }
  });

  test("of the schedule's switch alone keeps times that changed on the motor meanwhile", async () => {
    const rig = await createRig().connect();
    rig.motor.controller.settings.openTime = '05:45';
    await rig.clock.result(rig.actions.saveSchedule({ enabled: true }));
    expect(rig.heard).toEqual([{ enabled: true, openTime: '05:45', closeTime: '20:30' }]);
  });

  test.each([0, 40, 200, 500])('hides no supported setting when UNSUPPORTED comes again %i ms later', async (gapMs) => {
    const rig = await createRig().connect();
    rig.motor.quirks.refusesToWrite = ['hysteresisC'];
    rig.radio.air.packetGapMs = gapMs;
    rig.tamper('command', repeatRefusal, Infinity);
    const result = await rig.clock.result(rig.actions.saveThermostat({ setpointC: 26, hysteresisC: 3 }));
    expect(fates(result)).toEqual(['saved', 'unsupported']);
    expect(await rig.tap('open')).toBe(true);
    expect(offers(rig.state, 'setpointC')).toBe(true);
    expect(rig.state.unsupported).toEqual(['hysteresisC']);
  });

  test('is not held up by the reads that a flapping state asks for', async () => {
    const rig = await createRig({ air: { mtu: 23, roundTripMs: 200 }, motor: { positionPct: 50 } }).connect();
    for (let flap = 0; flap < 360; flap++) {
      rig.motor.controller.command(flap % 2 ? 'stop' : flap % 4 ? 'open' : 'close');
      await rig.clock.advance(167);
    }
    expect(fates(await rig.clock.result(rig.actions.saveConfig({ maxOpenPct: 90 }), 4000))).toEqual(['saved']);
    await rig.clock.advance(3000);
    expect(rig.state.counters.totalCycles).toBe(rig.motor.controller.counters.totalCycles);
  });
});
