/** The twelve acceptance checks, from App.tsx down through the real react-native-ble-plx JavaScript. */
import { screen, within } from '@testing-library/react-native';

import { colors } from '../../src/constants/theme';
import { characteristicsOf, DIALECTS } from '../../src/simulator/dialect';
import { native } from '../support/phone';
import {
  button,
  happen,
  launch,
  launchConnected,
  openTab,
  pass,
  reading,
  TABLET,
  tap,
  type,
} from '../support/phoneApp';

afterEach(() => expect(native.misuses).toEqual([]));

const position = () => Number.parseInt(reading('position-value').props.children, 10);
const auto = () => screen.getByRole('switch', { name: 'Auto' });

test('1. First launch', async () => {
  const network = jest.spyOn(globalThis, 'fetch');
  await launch();
  expect(screen.getByText('No devices yet. Add a motor nearby.')).toBeOnTheScreen();
  expect(button('Add device')).toBeEnabled();
  expect(network.mock.calls).toEqual([]);
  expect(native.created).toBe(0);
});

test('2. Bluetooth off', async () => {
  const { radio } = await launch({ before: (world) => world.radio.setState('off') });
  await tap('Add device', 1000);
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  expect(native.scanStarts).toEqual([]);
  await happen(() => radio.setState('on'), 1000);
  expect(screen.getByText('Motors nearby: 3')).toBeOnTheScreen();
});

describe.each([
  ['that does all the protocol recommends', DIALECTS.recommended],
  ['with no replies and nothing sent on subscription', DIALECTS.minimal],
])('on a motor %s', (_, dialect) => {
  const launchWithDialect = ({ before, ...options } = {}) =>
    launchConnected({
      ...options,
      before(world) {
        Object.assign(world.motor, { dialect, characteristics: characteristicsOf(dialect) });
        before?.(world);
      },
    });

  /** A motor that reports only changes says nothing of its surroundings until one comes. */
  async function connect(options) {
    const world = await launchWithDialect(options);
    await happen(() => world.controller.changeWorld({ sunny: false }));
    return world;
  }

  afterEach(() => expect(screen.queryByText(/timed out/)).toBeNull());

  test('3. Add a device', async () => {
    const { radio } = await connect();
    expect(reading('device-name')).toHaveTextContent('Roof vent');
    expect(reading('connection-state').props.children).toBe('Connected');
    expect(radio.activeScans).toBe(0);
    await tap('Back', 1000);
    expect(button(/^Roof vent, In range, Last battery 87\s%/)).toBeOnTheScreen();
    expect(radio.connectedDevices).toEqual([]);
  });

  test('4. Open with live status', async () => {
    await connect();
    await tap('Open', 1000);
    expect(reading('status-chip')).toHaveTextContent('opening');
    for (let second = 1; second < 11; second++) {
      const before = position();
      await pass(1000);
      expect(position()).toBeGreaterThan(before);
    }
    await pass(1500);
    expect(reading('status-chip').props.children).toBe('open');
    expect(position()).toBe(100);
  });

  test.each([23, 185, 517])('5. Stop, at MTU %i', async (mtu) => {
    const { heard } = await connect({ mtu });
    await tap('Open', 3000);
    await tap('Stop');
    const stoppedAt = position();
    await pass(2000);
    expect(reading('status-chip').props.children).toBe('stopped');
    expect(position()).toEqual(stoppedAt);
    expect(stoppedAt).toEqual(expect.closeTo(25, -1));
    expect(heard).toEqual([{ cmd: 'open' }, { cmd: 'stop' }]);
  });

  test('6. Auto mode', async () => {
    const { controller } = await connect();
    expect(auto()).not.toBeChecked();
    await tap(auto(), 1000);
    expect(controller.autoMode).toBe(true);
    expect(auto()).toBeChecked();
    await tap('Close');
    expect(auto()).not.toBeChecked();
  });

  test('7. Travel-time validation', async () => {
    await connect();
    await openTab('Config');
    await type('Travel time', '400');
    expect(reading('travelTimeS-message')).toHaveTextContent('Must be 5–300 s.');
    expect(button('Save')).toBeDisabled();
  });

  test('8. Acknowledge a fault', async () => {
    const { controller, radio } = await connect();
    await happen(() => controller.raiseFault(12), 250);
    await tap(reading('fault-banner'), 500);
    radio.air.roundTripMs = 400;
    await tap('Acknowledge', 250);
    expect(screen.getByText('Fault 12: Overcurrent')).toBeOnTheScreen();
    await pass(1000);
    expect(screen.queryByTestId('fault-12')).toBeNull();
  });

  test('9. Low battery blocks motion', async () => {
    const { controller } = await connect();
    await happen(() => controller.changeWorld({ batteryPct: 8 }));
    expect(button('Open')).toBeDisabled();
    expect(button('Close')).toBeDisabled();
    expect(button('Stop')).toBeEnabled();
    expect(reading('disabled-reason')).toHaveTextContent('Battery 8 %, needs 10 % to start.');
  });

  test('10. Connection lost', async () => {
    const { radio } = await connect();
    await happen(() => radio.dropLinks(), 250);
    expect(within(reading('connection-lost')).getByText(/last updated \d\d:\d\d/)).toBeOnTheScreen();
    [button('Open'), button('Close'), button('Stop'), auto()].forEach((control) => expect(control).toBeDisabled());
    expect(reading('ambient-value')).toHaveTextContent('23.4 °C');
    expect(reading('ambient-value')).toHaveStyle({ color: colors.outdated });
    await tap('Reconnect', 1500);
    expect(screen.queryByTestId('connection-lost')).toBeNull();
  });

  test('11. Clock sync', async () => {
    const drift = ({ controller }) => (controller.time = { ...controller.time, epochMs: Date.now() + 300_000 });
    const { controller } = await connect({ before: drift });
    await openTab('Config');
    expect(reading('motor-clock')).toHaveStyle({ backgroundColor: colors.amberTint });
    await tap('Sync clock to phone', 1500);
    const shown = (name) => Date.parse(`2027-01-06T${reading(name).props.children}Z`);
    expect(Math.abs(shown('motor-time') - shown('phone-time'))).toBeLessThanOrEqual(2000);
    expect(Math.abs(controller.time.epochMs - Date.now())).toBeLessThanOrEqual(2000);
    expect(reading('motor-clock')).toHaveStyle({ backgroundColor: colors.band });
  });

  test('before any report it shows a state, or says that it is waiting for one', async () => {
    await launchWithDialect();
    expect(screen.queryAllByText("Waiting for the motor's first report")).toHaveLength(
      dialect.reportsOnSubscription ? 0 : 1,
    );
    expect(button('Open')).toBeEnabled();
  });

  test('a refused Open gives its reason, or with no replies says that nothing was seen', async () => {
    const { motor } = await connect();
    motor.quirks.refuseWith = 'BUSY';
    await tap('Open', dialect.repliesOn ? 500 : 10_000);
    expect(reading('toast')).toHaveTextContent(dialect.repliesOn ? /Open refused.*busy/ : /Open not confirmed/);
  });
});

test('12. Tablet layout', async () => {
  await launchConnected({ size: TABLET });
  ['side-navigation', 'status-chip', 'current-value'].forEach((testID) => expect(reading(testID)).toBeOnTheScreen());
});
