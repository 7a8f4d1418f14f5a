/** Motors that are slow, quiet or odd, but within the protocol. Each is judged by what a person would see. */
import { DIALECTS } from '../../src/simulator/dialect';
import { onScreen, saveWarnings, watchForAlarms } from '../support/healthy/onScreen';
import { createRig, MOTOR_ID } from '../support/rig';

const { quiet } = DIALECTS;
const MINUTE_MS = 60_000;

/** Opens a motor, leaves it time to load, and watches for alarms from the start. */
async function visit(options, prepare) {
  const rig = createRig(options);
  const alarms = watchForAlarms(rig);
  prepare?.(rig);
  void rig.live.open(MOTOR_ID);
  await rig.clock.until(() => onScreen(rig).current.includes('schedule'), 2 * MINUTE_MS);
  await rig.clock.advance(10 * rig.radio.air.roundTripMs + 1_000);
  return { rig, alarms, clock: rig.clock, actions: rig.actions, controller: rig.motor.controller };
}

describe('a quiet motor that reports once a second and coasts', () => {
  // The moment of the Stop against the motor's own beat decides which report could be missed.
  const moments = [3_000, 3_250, 3_500, 3_750];

  async function openAndStop(afterMs) {
    const motor = { dialect: quiet, statusHz: 1, delays: { coastMs: 700 } };
    const visited = await visit({ motor, air: { roundTripMs: 200, unsubscribeMs: 100 } });
    void visited.actions.move('open');
    await visited.clock.advance(afterMs);
    void visited.actions.stop();
    await visited.clock.advance(5_000);
    return visited;
  }

  test('is shown stopped after Stop, and its next run has no finding', async () => {
    for (const afterMs of moments) {
      const { rig, alarms, clock, actions } = await openAndStop(afterMs);
      expect(onScreen(rig)).toMatchObject({ chip: 'stopped', header: 'Connected' });
      void actions.move('open');
      await clock.advance(40_000);
      expect(onScreen(rig).chip).toBe('open');
      expect(alarms).toEqual([]);
    }
  });

  test('stays connected after a Refresh at rest', async () => {
    for (const afterMs of moments) {
      const { rig, alarms, clock, actions } = await openAndStop(afterMs);
      void actions.refresh();
      await clock.advance(5 * MINUTE_MS);
      expect(onScreen(rig)).toMatchObject({ chip: 'stopped', header: 'Connected' });
      expect(alarms).toEqual([]);
    }
  });
});

describe('slow is not failed', () => {
  test.each([
    ['1.5 s to start on a 1 s round trip', { delays: { startMs: 1_500 } }, { roundTripMs: 1_000 }],
    [
      '2 s to start, quiet, on a tick of 0.5 Hz',
      { dialect: quiet, statusHz: 0.5, delays: { startMs: 2_000 }, quirks: { statusOnTick: true } },
      { roundTripMs: 200 },
    ],
  ])('Open on a motor that takes %s', async (_, motor, air) => {
    const { rig, alarms, clock, actions } = await visit({ motor, air });
    for (const [command, chip] of [
      ['open', 'open'],
      ['close', 'closed'],
    ]) {
      void actions.move(command);
      await clock.advance(41_000);
      expect(onScreen(rig).chip).toBe(chip);
    }
    expect(alarms).toEqual([]);
  });

  test('Stop while the app is still loading, on a 400 ms round trip', async () => {
    for (const afterMs of [0, 300, 700, 1_100]) {
      const rig = createRig({ air: { roundTripMs: 400 } });
      const alarms = watchForAlarms(rig);
      rig.motor.controller.command('open');
      void rig.live.open(MOTOR_ID);
      await rig.clock.until(() => onScreen(rig).header === 'Connected, loading');
      await rig.clock.advance(afterMs);
      void rig.actions.stop();
      await rig.clock.advance(20_000);
      expect(onScreen(rig)).toMatchObject({ chip: 'stopped', header: 'Connected' });
      expect(alarms).toEqual([]);
    }
  });

  test('a schedule that holds 3.6 s after its ok is saved', async () => {
    const { rig, alarms, clock, actions } = await visit({ motor: { quirks: { applyDelayMs: 3_600 } } });
    const result = await clock.result(actions.saveSchedule({ enabled: true }));
    expect(result.fields).toMatchObject([{ key: 'enabled', fate: 'saved' }]);
    expect(rig.state.schedule.enabled).toBe(true);
    expect(alarms).toEqual([]);
  });

  test('a setpoint is accepted, and confirmed when the next Environment comes a minute later', async () => {
    const motor = { dialect: quiet, quirks: { environmentEveryMs: MINUTE_MS } };
    const { rig, alarms, clock, actions } = await visit({ motor });
    await clock.until(() => rig.state.environment !== null, 2 * MINUTE_MS);
    expect(saveWarnings(await clock.result(actions.saveThermostat({ setpointC: 26 }), 15_000))).toEqual([]);
    expect(rig.state.environment.setpointC).toBe(24);
    await clock.advance(MINUTE_MS);
    expect(rig.state.environment.setpointC).toBe(26);
    expect(alarms).toEqual([]);
  });

  test('a fault that clears 1.5 s after its ok is never called still present', async () => {
    const options = { motor: { quirks: { clearDelayMs: 1_500 } } };
    const { rig, alarms, clock, actions } = await visit(options, ({ motor }) => motor.controller.raiseFault(21));
    void actions.acknowledge(21);
    await clock.advance(10_000);
    expect(onScreen(rig).block).toBeNull();
    expect(alarms).toEqual([]);
  });

  test('discovery of 15 slow round trips is not taken for pairing', async () => {
    const { rig, alarms } = await visit({ air: { roundTripMs: 400, discoveryRoundTrips: 15 } });
    expect(onScreen(rig).header).toBe('Connected');
    expect(alarms).toEqual([]);
  });
});

test('a run that follows a Stop is not taken to defy it, also when it has been reversed already', async () => {
  const motor = { dialect: DIALECTS.minimal, positionPct: 50, delays: { startMs: 2_500 } };
  const { clock, actions, alarms } = await visit({ motor, air: { roundTripMs: 400 } });
  for (const [tap, pauseMs] of [
    ['close', 1_000],
    ['stop', 2_000],
    ['close', 2_600],
    ['open', 15_000],
  ]) {
    void (tap === 'stop' ? actions.stop() : actions.move(tap));
    await clock.advance(pauseMs);
  }
  expect(alarms).toEqual([]);
});

test('a fault that lengthens a read while the motor loads is not taken for pairing', async () => {
  const { alarms } = await visit({ motor: { dialect: quiet }, air: { mtu: 23, roundTripMs: 1_000 } }, (rig) => {
    rig.interfere = (name) => void (name === 'subscribe environment' && rig.motor.controller.raiseFault(21));
  });
  expect(alarms).toEqual([]);
});

test('a halt and a new start between two reports give no finding', async () => {
  const motor = { statusHz: 0.5, positionPct: 0, settings: { travelTimeS: 20 }, quirks: { statusOnTick: true } };
  for (let afterMs = 6_000; afterMs < 8_000; afterMs += 100) {
    const { rig, clock, actions, alarms } = await visit({ motor });
    void actions.move('open');
    await clock.advance(afterMs);
    void actions.stop();
    await clock.advance(1_000);
    void actions.move('open');
    await clock.advance(20_000);
    expect({ alarms, chip: onScreen(rig).chip }).toEqual({ alarms: [], chip: 'open' });
  }
});

test('a run that was asked for long before a reconnect holds up no reading', async () => {
  const { rig, clock, actions } = await visit({ motor: { delays: { startMs: 2_000 } }, air: { mtu: 23 } });
  void actions.move('open');
  await clock.advance(500);
  rig.setAway(true);
  await clock.advance(MINUTE_MS);
  rig.setAway(false);
  await clock.advance(50 * rig.radio.air.roundTripMs);
  expect(onScreen(rig)).toMatchObject({ grey: [], mayBeMoving: false });
});

test('Config, the schedule and the battery block load during a run at MTU 185', async () => {
  const rig = createRig({ air: { mtu: 185 }, motor: { world: { batteryPct: 10.6, sunny: false } } });
  const { controller } = rig.motor;
  controller.command('open');
  controller.changeWorld({ batteryPct: 8 });
  void rig.live.open(MOTOR_ID);
  await rig.clock.advance(5_000);
  expect(onScreen(rig)).toMatchObject({
    chip: 'opening',
    current: expect.arrayContaining(['config', 'schedule']),
    block: expect.stringMatching(/battery/i),
  });
});

test.each([
  ['still hears the motor', true],
  ['is suspended and hears nothing', false],
])('a phone pocketed after Open frees the motor by the end of the run, if the app %s', async (_, hears) => {
  const { rig, alarms, clock, actions, controller } = await visit();
  rig.radio.hearsInBackground = hears;
  void actions.move('open');
  await clock.advance(500);
  rig.setAway(true);
  await clock.advance(2_000);
  if (!hears) rig.radio.air.tamper = () => ({ packets: [] });
  await clock.until(() => controller.state === 'open');
  await clock.advance(2_000);
  expect(rig.radio.connectedDevices.map(({ id }) => id)).toEqual([]);

  rig.radio.air.tamper = undefined;
  rig.setAway(false);
  await clock.advance(3_000);
  expect(onScreen(rig)).toMatchObject({ chip: 'open', header: 'Connected', grey: [] });
  expect(alarms).toEqual([]);
});
