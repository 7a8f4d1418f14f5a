/** The app in the background, and Bluetooth going off and on. */
import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { isKnownMoving, isReady, isStopOwed } from '../../src/services/live/state';
import { DIALECTS } from '../../src/simulator/dialect';
import { createPhoneRig, isAndroid, native } from '../support/phone';
import { happen, launchConnected, openTab, pass, reading, tap } from '../support/phoneApp';
import { MOTOR_ID } from '../support/rig';

afterEach(() => expect(native.misuses).toEqual([]));

describe('going to the background', () => {
  test('lets go of a motor at rest with no timer running, and takes it again on return', async () => {
    const rig = await createPhoneRig().connect();
    await rig.tap('open');
    await rig.clock.advance(31_000);
    rig.setAway(true);
    await rig.clock.advance(100);
    expect(rig.radio.connectedDevices).toEqual([]);

    rig.motor.controller.changeWorld({ ambientC: 31 });
    await rig.clock.advance(3_600_000);
    rig.setAway(false);
    expect(rig.state).toMatchObject({ isPaused: true, status: { state: 'open' }, environment: { ambientTempC: 23.4 } });
    await rig.clock.advance(1000);
    expect(rig.state).toMatchObject({ phase: 'ready', isPaused: false, environment: { ambientTempC: 31 } });
    expect(rig.live.history.store.getState().runs).toHaveLength(1);
  });

  test.each([
    ['a Stop', (rig) => rig.actions.stop(), true],
    ['a save', (rig) => rig.actions.saveConfig({ maxOpenPct: 60 }), { fields: [{ fate: 'saved' }], trouble: null }],
  ])('finishes %s that is on its way, and then lets go', async (_, begin, expected) => {
    const rig = await createPhoneRig().connect();
    const result = begin(rig);
    rig.setAway(true);
    await rig.clock.advance(500);
    expect(rig.radio.connectedDevices).toEqual([]);
    expect({ result: await result }).toMatchObject({ result: expected });
    expect(rig.notices).toEqual([]);
  });

  test('sees a Stop taken by a motor that coasts', async () => {
    const rig = await createPhoneRig({ motor: { delays: { coastMs: 1000 } } }).connect();
    await rig.tap('open');
    void rig.actions.stop();
    rig.setAway(true);
    await rig.clock.advance(2000);
    expect(rig.radio.connectedDevices).toEqual([]);
    expect(isStopOwed(rig.state)).toBe(false);
  });

  test('holds the motor for a run only where the app goes on hearing it', async () => {
    const rig = await createPhoneRig().connect();
    await rig.tap('open');
    rig.setAway(true);
    await rig.clock.advance(5000);
    expect(rig.motor.controller.state).toBe('opening');
    expect(rig.radio.connectedDevices).toHaveLength(isAndroid ? 1 : 0);
    expect(native.priorities).toEqual(isAndroid ? ['high', 'balanced'] : []);
    await rig.clock.advance(27_000);
    expect(rig.radio.connectedDevices).toEqual([]);
  });

  test.each([
    ['starts a run', 'open'],
    ['changes nothing', 'close'],
  ])('delivers a command that %s, and lets go by the end of any run', async (_, command) => {
    const rig = await createPhoneRig({ motor: { dialect: DIALECTS.quiet, delays: { startMs: 1000 } } }).connect();
    void rig.actions.move(command);
    rig.setAway(true);
    await rig.clock.advance(32_000);
    expect(rig.commands).toEqual([command]);
    expect(rig.radio.connectedDevices).toEqual([]);
  });

  test('does not call a save failed that it had no time to see stored', async () => {
    const rig = await createPhoneRig({ motor: { quirks: { applyDelayMs: 3000 } } }).connect();
    const saving = rig.actions.saveConfig({ maxOpenPct: 60 });
    rig.setAway(true);
    expect((await rig.clock.result(saving, 500)).fields).toMatchObject([{ fate: 'accepted' }]);
  });

  test('finishes a save that is queued among the subscriptions of a Refresh', async () => {
    const rig = await createPhoneRig({ motor: { dialect: DIALECTS.quiet } }).connect();
    void rig.actions.refresh();
    void rig.actions.saveConfig({ maxOpenPct: 60 });
    rig.setAway(true);
    await rig.clock.advance(2000);
    expect(rig.radio.connectedDevices).toEqual([]);
  });

  test('does not wait there for a setpoint that is reported only now and then', async () => {
    const rig = await createPhoneRig({ motor: { quirks: { environmentEveryMs: 60_000 } } }).connect();
    void rig.actions.saveThermostat({ setpointC: 26 });
    rig.setAway(true);
    await rig.clock.advance(500);
    expect(rig.motor.controller.settings.setpointC).toBe(26);
    expect(rig.radio.connectedDevices).toEqual([]);
  });

  test('lets go of a quiet motor at any moment of its loading', async () => {
    for (let awayAtMs = 0; awayAtMs < 900; awayAtMs += 50) {
      const rig = createPhoneRig({ motor: { dialect: DIALECTS.quiet } });
      void rig.live.open(MOTOR_ID);
      await rig.clock.advance(awayAtMs);
      rig.setAway(true);
      await rig.clock.advance(2000);
      expect({ awayAtMs, held: rig.radio.connectedDevices.length }).toEqual({ awayAtMs, held: 0 });
    }
  });

  if (isAndroid) {
    test('goes on loading a quiet motor that it holds for a run, and does not take that for pairing', async () => {
      const rig = createPhoneRig({ motor: { dialect: DIALECTS.quiet } });
      rig.motor.controller.command('open');
      void rig.live.open(MOTOR_ID);
      await rig.clock.until(() => isReady(rig.state) && isKnownMoving(rig.state));
      rig.setAway(true);
      await rig.clock.advance(32_000);
      expect(rig.radio.connectedDevices).toEqual([]);
    });
  }

  test('keeps an attempt to connect', async () => {
    const rig = createPhoneRig({ air: { roundTripMs: 500 } });
    void rig.live.open(MOTOR_ID);
    await rig.clock.advance(100);
    [true, false].forEach(rig.setAway);
    await rig.clock.until(() => isReady(rig.state));
    expect(rig.count('connect')).toBe(1);
  });

  test('lets go of a link that it was still making, once that is made', async () => {
    const rig = await createPhoneRig().connect();
    for (const isAway of [true, false, true]) {
      rig.setAway(isAway);
      await rig.clock.advance(50);
    }
    await rig.clock.advance(2000);
    expect(rig.radio.connectedDevices).toEqual([]);
    expect(rig.state.isPaused).toBe(true);
  });

  test.each([
    ['at rest', () => {}],
    ['moving', (rig) => rig.tap('open')],
  ])('saves the last battery level of a motor that is %s', async (_, begin) => {
    const rig = await createPhoneRig().connect();
    await begin(rig);
    rig.motor.controller.changeWorld({ batteryPct: 8 });
    await rig.clock.advance(100);
    rig.setAway(true);
    await rig.clock.advance(0);
    expect(JSON.parse(rig.storage.json)).toMatchObject([{ lastBatteryPct: 8 }]);
  });

  test('makes a link again that was lost while away', async () => {
    const rig = await createPhoneRig().connect();
    await rig.tap('open');
    rig.setAway(true);
    rig.radio.dropLinks();
    await rig.clock.advance(100);
    rig.setAway(false);
    await rig.clock.advance(2000);
    expect(rig.state.phase).toBe('ready');
  });
});

describe('on the screen', () => {
  const setAppState = (state) =>
    AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state));
  beforeEach(() => AppState.addEventListener.mockClear());

  test('returning shows no overlay, and keeps a draft', async () => {
    const { radio } = await launchConnected();
    await tap('Increase setpoint');
    await happen(() => setAppState('background'));
    expect(radio.connectedDevices).toEqual([]);

    await happen(() => setAppState('active'), 0);
    for (let frame = 0; frame < 20; frame++) {
      expect(screen.queryByTestId('connection-lost')).toBeNull();
      await pass(50);
    }
    expect(reading('connection-state')).toHaveTextContent('Connected');
    expect(reading('setpoint-value')).toHaveTextContent('24.5 °C');
  });

  test('a date changed in the background during a run is not taken for a standstill', async () => {
    await launchConnected();
    await tap('Open', 4000);
    await happen(() => setAppState('background'));
    jest.setSystemTime(Date.now() + 3_600_000);
    await happen(() => setAppState('active'), 9000);
    await openTab('Diagnostics');
    expect(reading('verdict')).not.toHaveTextContent(/Stuck|360\d/);
  });

  test('returning out of range shows the overlay', async () => {
    const { motor } = await launchConnected();
    await happen(() => setAppState('background'));
    motor.inRange = false;
    await happen(() => setAppState('active'), 5500);
    expect(reading('connection-lost')).toHaveTextContent(/Reconnecting/);
  });

  test('when Bluetooth comes back on, the overlay stops saying that it is off and the link returns', async () => {
    const { radio } = await launchConnected();
    await happen(() => radio.dropLinks());
    await happen(() => radio.setState('off'));
    expect(reading('connection-lost')).toHaveTextContent(/Bluetooth is off/);
    await happen(() => radio.setState('on'), 50);
    expect(screen.queryByText(/Bluetooth is off/)).toBeNull();
    await pass(1000);
    expect(screen.queryByTestId('connection-lost')).toBeNull();
  });

  test('a reconnect that is cut short keeps the old values and the warning', async () => {
    const { radio } = await launchConnected({ before: ({ controller }) => (controller.drive.positionPct = 80) });
    await tap('Close', 500);
    await happen(() => radio.dropLinks());
    radio.air.roundTripMs = 400;
    await tap('Reconnect', 900);
    expect(reading('connection-lost')).toHaveTextContent(/Reading the motor/);
    await tap('Cancel');
    expect(reading('connection-lost')).toHaveTextContent(/was closing, and may still be moving/);
    expect(reading('ambient-value')).toHaveTextContent('23.4 °C');
  });
});
