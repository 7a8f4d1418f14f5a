/** Motors that really are at fault. The screen has to say so, keep saying so, and show nothing untrue. */
import { DIALECTS } from '../../src/simulator/dialect';
import { onScreen, sharedReport } from '../support/healthy/onScreen';
import { bytes, createRig, MOTOR_ID, raiseFaults } from '../support/rig';

const MINUTE_MS = 60_000;

/** Opens a motor without waiting for values that it may never give. */
async function open(rig) {
  void rig.live.open(MOTOR_ID);
  await rig.clock.advance(20_000);
  return rig;
}

describe('Stop', () => {
  test.each(['silently', 'afterOk'])(
    'dropped %s by a motor that starts after 3.2 s is not confirmed',
    async (dropsStop) => {
      for (const afterMs of [500, 3_100]) {
        const rig = await open(createRig({ motor: { delays: { startMs: 3_200 }, quirks: { dropsStop } } }));
        void rig.actions.move('open');
        await rig.clock.advance(afterMs);
        void rig.actions.stop();
        await rig.clock.advance(10_000);
        expect(onScreen(rig)).toMatchObject({ chip: 'opening', header: 'Stop not confirmed' });
      }
    },
  );

  test('stays in doubt while a motor that gives no replies is silent', async () => {
    const rig = await open(createRig({ motor: { dialect: DIALECTS.minimal, settings: { travelTimeS: 55 } } }));
    void rig.actions.move('open');
    await rig.clock.advance(2_000);
    rig.motor.quirks.silent = true;
    void rig.actions.stop();
    await rig.clock.advance(10_000);
    const headers = new Set();
    await rig.clock.advance(2 * MINUTE_MS, () => headers.add(onScreen(rig).header));
    expect([...headers]).toEqual(['Stop not confirmed']);
  });
});

describe.each(['recommended', 'repliesOnStatus', 'minimalReadable'])('a %s motor at rest', (name) => {
  async function inAuto() {
    const rig = createRig({ motor: { dialect: DIALECTS[name] } });
    rig.motor.controller.autoMode = true;
    await open(rig);
    expect(rig.state.status.autoMode).toBe(true);
    return rig;
  }
  const isTrueOrGrey = (rig, channel, isTrue) => isTrue || onScreen(rig).grey.includes(channel);

  test('that restarts under a live link is shown true or grey within a minute', async () => {
    const rig = await inAuto();
    rig.motor.restart();
    rig.motor.controller.changeWorld({ ambientC: 24.2 });
    await rig.clock.advance(MINUTE_MS);
    expect(isTrueOrGrey(rig, 'status', rig.state.status.autoMode === false)).toBe(true);
    expect(isTrueOrGrey(rig, 'environment', rig.state.environment.ambientTempC === 24.2)).toBe(true);
  });

  test('that goes silent is shown true or grey within a minute', async () => {
    const rig = await inAuto();
    rig.motor.quirks.silent = true;
    rig.motor.controller.command('stop');
    rig.motor.controller.changeWorld({ ambientC: 24.2 });
    await rig.clock.advance(MINUTE_MS);
    expect(isTrueOrGrey(rig, 'status', rig.state.status.autoMode === false)).toBe(true);
    expect(isTrueOrGrey(rig, 'environment', rig.state.environment.ambientTempC === 24.2)).toBe(true);
  });
});

test.each(['schedule', 'faults'])('%s that reads {} costs at most 10 operations a minute', async (broken) => {
  const rewrite = (json, channel) => (channel === broken ? '{}' : json);
  const rig = await open(createRig({ motor: { quirks: { rewrite } } }));
  await rig.clock.advance(MINUTE_MS);
  rig.operations.length = 0;
  await rig.clock.advance(10 * MINUTE_MS);
  expect(rig.operations.length).toBeLessThanOrEqual(100);
  expect(onScreen(rig).unreadable).toEqual([broken]);
});

describe.each(Object.keys(DIALECTS))('a %s motor at rest costs at most 10 operations a minute', (name) => {
  test.each([
    ['when every Status is damaged', 'status', 1],
    ['when every other Status is damaged', 'status', 2],
    ['when every other Environment is damaged', 'environment', 2],
  ])('%s', async (_, damaged, oneIn) => {
    let reports = 0;
    const rewrite = (json, channel) => (channel === damaged && ++reports % oneIn === 0 ? '{"x":1}' : json);
    const quirks = { rewrite, heartbeatMs: 1_000, environmentEveryMs: 2_000 };
    const rig = await open(createRig({ motor: { dialect: DIALECTS[name], quirks } }));
    await rig.clock.advance(MINUTE_MS);
    rig.operations.length = 0;
    await rig.clock.advance(10 * MINUTE_MS);
    expect(rig.operations.length).toBeLessThanOrEqual(100);
  });
});

test('a damaged report now and then is asked for again at once each time', async () => {
  const rig = await open(createRig({ motor: { quirks: { heartbeatMs: 1_000 } } }));
  for (let ambientC = 10; ambientC < 20; ambientC++) {
    rig.tamper('environment', () => ({ packets: [bytes('{"x":1}')] }));
    rig.motor.controller.changeWorld({ ambientC });
    await rig.clock.advance(1_000);
    expect(rig.state.environment.ambientTempC).toBe(ambientC);
    await rig.clock.advance(MINUTE_MS);
  }
});

describe('eight faults, on a server that cuts a value at 512 bytes', () => {
  test('are "at least" the six that can be read', async () => {
    const rig = createRig({ motor: { dialect: DIALECTS.quiet, quirks: { cutsLongReads: true } } });
    raiseFaults(rig.motor, 8);
    await open(rig);
    expect(rig.state.faults).toHaveLength(6);
    expect(onScreen(rig)).toMatchObject({ block: expect.any(String), unreadable: [], grey: [] });
    expect(sharedReport(rig)).toMatch(/at least (six|6)/i);
  });

  test.each(['quiet', 'minimal'])('stay whole after Refresh once a %s motor has sent them', async (name) => {
    const rig = await open(createRig({ motor: { dialect: DIALECTS[name], quirks: { cutsLongReads: true } } }));
    raiseFaults(rig.motor, 8);
    await rig.clock.advance(2_000);
    void rig.actions.refresh();
    await rig.clock.advance(MINUTE_MS);
    expect(rig.state.faults).toHaveLength(8);
    expect(onScreen(rig)).toMatchObject({ unreadable: [], grey: [] });
    expect(sharedReport(rig)).not.toMatch(/at least/i);
  });
});

test('a fault whose code cannot be read blocks Open, and is reported', async () => {
  const rewrite = (json, channel) => (channel === 'faults' ? '{"faults":[{"code":"E?","acknowledged":false}]}' : json);
  const rig = await open(createRig({ motor: { quirks: { rewrite } } }));
  expect(onScreen(rig).block).toMatch(/fault/i);
  await rig.tap('open');
  expect(rig.commands).toEqual([]);
  expect(sharedReport(rig)).not.toMatch(/None active/);
});

test('a refused save is not saved, though a read of Config gives back what was written', async () => {
  const quirks = { readsBackLastWrite: true, refuseWith: 'RANGE' };
  const rig = await open(createRig({ motor: { settings: { maxOpenPct: 80 }, quirks } }));
  const result = await rig.clock.result(rig.actions.saveConfig({ maxOpenPct: 60 }));
  expect(result).toMatchObject({ fields: [{ fate: 'kept', reported: 80 }], trouble: expect.any(String) });

  void rig.actions.refresh();
  await rig.clock.advance(MINUTE_MS);
  expect(rig.state.config).toMatchObject({ maxOpenPct: 80, name: 'Roof vent', travelTimeS: 30, overcurrentMa: 4000 });
});

test('a refused value that a read gives back is not taken for the motor’s after a reconnect', async () => {
  const quirks = { readsBackLastWrite: true, refuseWith: 'RANGE' };
  const rig = await open(createRig({ motor: { settings: { maxOpenPct: 80 }, quirks } }));
  await rig.clock.result(rig.actions.saveConfig({ maxOpenPct: 60 }));
  rig.setAway(true);
  await rig.clock.advance(MINUTE_MS);
  rig.setAway(false);
  await rig.clock.advance(20_000);
  expect(rig.state.config.maxOpenPct).toBe(80);
});
