import { ambientOf, blockOf, isCurrent, offers, stopDoubtOf } from '../../src/services/live/state';
import { LinkError } from '../../src/services/radio/port';
import { createRig, LOSE, uuidOf } from '../support/rig';

const fates = ({ fields }) => Object.fromEntries(fields.map(({ key, fate, reported }) => [key, `${fate} ${reported}`]));

describe('readings', () => {
  test('no reading does not lift a block that a good one set', async () => {
    const rig = await createRig({ motor: { world: { batteryPct: 8 } } }).connect();
    await rig.report('environment', '{"ambientTempC":20,"batteryPct":null}');
    expect(rig.state.environment.batteryPct).toBeNull();
    expect(blockOf(rig.state)).toBe('Battery 8 %, needs 10 %');
    expect(offers(rig.state, 'setpointC')).toBe(true);
    await rig.actions.move('open');
    expect(rig.commands).toEqual([]);

    rig.motor.controller.raiseFault(12);
    await rig.clock.advance(100);
    for (const list of ['{}', '{"faults":null}', '{"faults":[{"code":"x"}]}']) await rig.report('faults', list);
    expect(blockOf(rig.state)).toBe('Fault 12 needs acknowledging');
  });

  test('an acknowledged fault stays listed and blocks nothing', async () => {
    const rig = await createRig().connect();
    await rig.report('faults', '{"faults":[{"code":21,"acknowledged":true}]}');
    expect(rig.state.faults.length).toBe(1);
    expect(blockOf(rig.state)).toBeNull();
  });

  test('the value that a dead sensor leaves behind is no reading', async () => {
    const rig = await createRig().connect();
    rig.motor.controller.changeWorld({ ambientC: null });
    await rig.clock.advance(100);
    expect(rig.state.environment.ambientTempC).toBe(23.4);
    expect(ambientOf(rig.state)).toBeNull();
  });

  test('silence is stale within 3 s while moving, and fine for an hour at rest', async () => {
    const rig = await createRig().connect();
    rig.operations.length = 0;
    await rig.clock.advance(3_600_000);
    expect(rig.freshness.status).toBe('current');
    expect(rig.operations.length).toBeLessThanOrEqual(10 * 60);

    await rig.clock.result(rig.actions.move('open'));
    await rig.clock.advance(1000);
    rig.tamper('status', LOSE, Infinity);
    await rig.clock.until(() => rig.freshness.status === 'overdue', 3000);
    await rig.clock.result(rig.actions.move('close'));
    await rig.clock.result(rig.actions.stop());
    expect(rig.commands).toEqual(['open', 'close', 'stop']);

    rig.radio.air.tamper = undefined;
    await rig.clock.until(() => isCurrent(rig.state, 'status'), 60_000);
    expect(rig.state.status.state).toEqual(rig.motor.controller.state);
    await rig.clock.until(() => stopDoubtOf(rig.state) === null, 5000);
  });

  test('a read that starts in the middle of a message is made good', async () => {
    const rig = createRig();
    for (let code = 100; code < 110; code++) rig.motor.controller.raiseFault(code);
    rig.interfere = (name) => void (name === 'mtu' && rig.motor.read(uuidOf('faults')));
    await rig.connect();
    expect(rig.state.faults.length).toBe(10);
    expect(rig.freshness.faults).toBe('current');
  });

  test('a stream of Status pushes no command or reply out of the link log', async () => {
    const rig = await createRig({ motor: { statusHz: 50 } }).connect();
    await rig.clock.result(rig.actions.move('open'));
    await rig.clock.advance(5000);
    const { messages, lastReply } = rig.services.linkLog.snapshot();
    const texts = (wanted) => messages.filter(({ channel }) => channel === wanted).map(({ text }) => text);
    expect(texts('command')).toEqual(['{"ok":true}', '{"cmd":"open"}']);
    expect(texts('status')).toHaveLength(60);
    expect(lastReply.tookMs).toBe(30);
  });
});

describe('saving', () => {
  const BOTH = { setpointC: 26, hysteresisC: 3 };
  async function save(misbehave, changes = BOTH) {
    const rig = await createRig().connect();
    misbehave(rig.motor.quirks, rig);
    const result = await rig.clock.result(rig.actions.saveThermostat(changes));
    return { rig, result };
  }

  test('only what changed is sent', async () => {
    const { rig, result } = await save(() => {}, { hysteresisC: 3 });
    expect(rig.heard).toEqual([{ cmd: 'write', hysteresisC: 3 }]);
    expect(fates(result)).toEqual({ hysteresisC: 'saved 3' });
  });

  test.each([
    ['refused', (quirks) => (quirks.refuseWith = 'RANGE'), 'kept 24', 'kept 2', /outside/],
    ['met with silence', (quirks) => (quirks.silent = true), 'unconfirmed 24', 'unconfirmed 2', /may still have acted/],
    ['adjusted', (quirks) => (quirks.adjust = (it) => ({ ...it, setpointC: 25 })), 'adjusted 25', 'saved 3', /null/],
    [
      'accepted and ignored',
      (quirks) => (quirks.adjust = () => ({ cmd: 'write' })),
      'accepted 24',
      'accepted 2',
      /null/,
    ],
    ['half supported', (quirks) => (quirks.refusesToWrite = ['hysteresisC']), 'saved 26', 'unsupported 2', /null/],
    ['cut off', (_, rig) => rig.clock.after(5, () => rig.radio.dropLinks()), 'unconfirmed 24', 'unconfirmed 2', /lost/],
  ])('a save %s', async (_, misbehave, setpointC, hysteresisC, trouble) => {
    const { result } = await save(misbehave);
    expect(fates(result)).toEqual({ setpointC, hysteresisC });
    expect(String(result.trouble)).toEqual(expect.stringMatching(trouble));
  });

  test('a setpoint whose report never comes is asked for once it is no longer due', async () => {
    const { rig } = await save((_, { tamper }) => tamper('environment', LOSE));
    rig.motor.quirks.heartbeatMs = 5000;
    await rig.clock.advance(55_000);
    expect(rig.count('unsubscribe environment')).toBe(0);
    await rig.clock.advance(15_000);
    expect(rig.state.environment.setpointC).toBe(26);
  });

  test('a Config value that is stored after the app has stopped waiting corrects the screen', async () => {
    const rig = await createRig({ motor: { quirks: { applyDelayMs: 12_000 } } }).connect();
    expect(fates(await rig.clock.result(rig.actions.saveConfig({ maxOpenPct: 60 })))).toEqual({
      maxOpenPct: 'kept 100',
    });
    await rig.clock.advance(16_000);
    expect(rig.state.config.maxOpenPct).toBe(60);
  });

  test('an unsupported control is hidden alone, and back after a reconnect', async () => {
    const { rig } = await save((quirks) => (quirks.refusesToWrite = ['hysteresisC']));
    expect(rig.state.unsupported).toEqual(['hysteresisC']);
    rig.radio.dropLinks();
    await rig.clock.result(rig.live.reconnect());
    expect(rig.state.unsupported).toEqual([]);
  });

  test.each([
    [{ travelTimeS: 100, maxRunS: 120 }, ['maxRunS', 'travelTimeS', 'lowBatteryPct']],
    [{ travelTimeS: 10, maxRunS: 20 }, ['travelTimeS', 'maxRunS', 'lowBatteryPct']],
  ])('sent one by one, %j keeps the run time above the travel time', async (changes, order) => {
    const rig = await createRig().connect();
    rig.motor.quirks.refusesToWrite = ['lowBatteryPct'];
    const { fields } = await rig.clock.result(rig.actions.saveConfig({ ...changes, lowBatteryPct: 20 }));
    expect(rig.heard.slice(1).flatMap(Object.keys)).toEqual(order);
    expect(fields.map(({ fate }) => fate)).toEqual(['saved', 'saved', 'unsupported']);
  });

  test('a Config save whose read-back fails is not called saved', async () => {
    const rig = await createRig().connect();
    rig.interfere = (name) => (name === 'read config' ? new LinkError('failed') : undefined);
    expect(fates(await rig.clock.result(rig.actions.saveConfig({ maxOpenPct: 60 })))).toEqual({
      maxOpenPct: 'unconfirmed 100',
    });
  });

  test('the clock is stamped when it is sent, not when it is tapped', async () => {
    const rig = await createRig().connect();
    rig.interfere = (name) => (name === 'read config' ? { delayMs: 4000 } : undefined);
    void rig.actions.readClock();
    await rig.clock.result(rig.actions.syncClock());
    expect(Math.abs(rig.motor.controller.time.epochMs - rig.clock.wallMs())).toBeLessThan(600);
  });
});

describe('faults', () => {
  test("thirty acknowledged at once all go, each on the motor's word", async () => {
    const rig = createRig({ air: { mtu: 23 } });
    const codes = Array.from({ length: 30 }, (_, index) => 100 + index);
    codes.forEach((code) => rig.motor.controller.raiseFault(code));
    await rig.connect();
    const all = Promise.all([...codes, ...codes].map((code) => rig.actions.acknowledge(code)));
    expect(rig.state.faults).toHaveLength(30);
    await rig.clock.result(all);
    expect(rig.state.faults).toEqual([]);
    expect(rig.heard.length).toBe(30);
    expect(rig.notices).toEqual([]);
  });

  test.each([
    ['persists', ({ controller }) => controller.persistentFaults.add(12), [12]],
    ['goes unanswered', ({ quirks }) => (quirks.silent = true), []],
    ['is refused', ({ quirks }) => (quirks.refuseWith = 'BUSY'), []],
  ])(
    'one that %s stays, and is called still present only if the motor took the acknowledgement',
    async (_, misbehave, marked) => {
      const rig = await createRig().connect();
      rig.motor.controller.raiseFault(12);
      await rig.clock.advance(100);
      misbehave(rig.motor);
      await rig.clock.result(rig.actions.acknowledge(12));
      expect(rig.state.faults.length).toBe(1);
      expect(rig.state.acknowledged).toEqual(marked);
      expect(rig.state.acknowledging).toEqual([]);
    },
  );
});
