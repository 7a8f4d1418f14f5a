/** What the screens do only on a phone, or that a browser cannot show. */
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { AppState, NativeModules } from 'react-native';
import KeepAwake from '../../node_modules/expo-keep-awake/src/ExpoKeepAwake';

import { TimePicker } from '../../src/components/Dashboard/TimePicker';
import * as thermostat from '../../src/motor/rules/thermostat';
import { History } from '../../src/services/live/History';
import { isAndroid } from '../support/phone';
import {
  button,
  forgetSpoken,
  happen,
  launch,
  launchConnected,
  openTab,
  pass,
  reading,
  spoken,
  TABLET,
  tap,
} from '../support/phoneApp';

beforeEach(() => jest.clearAllMocks());

const picker = () => screen.UNSAFE_queryByType(TimePicker);

test('the screen is kept awake while connected, and released on a lost link and on leaving', async () => {
  const locks = new Set();
  KeepAwake.activate.mockImplementation((tag) => locks.add(tag));
  KeepAwake.deactivate.mockImplementation((tag) => locks.delete(tag));
  const { radio } = await launch();
  await tap('Add device', 750);
  expect(locks.size).toBe(0);
  await tap(/^Roof vent/, 1500);
  expect(locks.size).toBe(1);
  await happen(() => radio.dropLinks());
  expect(locks.size).toBe(0);
  await tap('Reconnect', 1500);
  expect(locks.size).toBe(1);
  await tap('Back', 1000);
  expect(locks.size).toBe(0);
});

test('the Bluetooth banner opens the nearest page of settings that the system allows', async () => {
  await launch({ before: ({ radio }) => radio.setState('off') });
  await tap('Add device');
  await tap('Open settings');
  expect({ intents: Linking.sendIntent.mock.calls, appSettings: Linking.openSettings.mock.calls }).toEqual(
    isAndroid
      ? { intents: [['android.settings.BLUETOOTH_SETTINGS']], appSettings: [] }
      : { intents: [], appSettings: [[]] },
  );
});

test('a slow start and a refused permission each have their words', async () => {
  const { radio } = await launch({ before: (world) => world.radio.setState('starting') });
  await tap('Add device', 8000);
  expect(screen.getByText('Bluetooth is still starting')).toBeOnTheScreen();
  await happen(() => radio.setState('unauthorized'));
  expect(screen.getByText('Permission is turned off')).toBeOnTheScreen();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("the time picker follows the phone's habit, and closes when motion starts", async () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  const { controller, heard } = await launchConnected();
  await tap('Closing time, 8:30 PM');
  if (isAndroid) expect(NativeModules.RNCTimePicker.open.mock.lastCall).toMatchObject([{ is24Hour: false }]);
  act(() => picker().props.onPick(new Date('2001-01-15T05:45:00Z')));
  await tap('Save schedule', 1000);
  expect(heard).toEqual([{ enabled: false, openTime: '07:00', closeTime: '05:45' }]);

  await tap('Closing time, 5:45 AM');
  NativeModules.RNCTimePicker.dismiss.mockClear();
  expect(picker()).not.toBeNull();
  await happen(() => controller.changeWorld({ inputOpen: true }), 250);
  expect(picker()).toBeNull();
  if (isAndroid) expect(NativeModules.RNCTimePicker.dismiss).toHaveBeenCalled();
});

test('a screen reader can adjust a stepper, which tells it the value', async () => {
  await launchConnected();
  const stepper = () => screen.getByRole('adjustable', { name: 'Setpoint' });
  fireEvent(stepper(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(stepper()).toHaveAccessibilityValue({ text: '24.5 °C' });
});

test('states and faults are announced, and live numbers are not', async () => {
  const { controller } = await launchConnected();
  forgetSpoken();
  await tap('Open', 4000);
  await happen(() => controller.raiseFault(12), 500);
  expect(spoken()).toEqual(['Motor opening', 'Motor fault', 'Fault 12: Overcurrent']);
});

test('returning from the background reconnects, with no overlay', async () => {
  const { radio } = await launchConnected();
  const change = (state) =>
    act(() => AppState.addEventListener.mock.calls.forEach(([name, call]) => name === 'change' && call(state)));
  change('background');
  await pass(500);
  expect(radio.connectedDevices).toEqual([]);
  change('active');
  await pass(50);
  expect(screen.queryByTestId('connection-lost')).toBeNull();
  await pass(1500);
  expect(reading('connection-state')).toHaveTextContent('Connected');
});

test('a hidden trace is recorded but not drawn', async () => {
  await launchConnected();
  await openTab('Diagnostics');
  await openTab('Dashboard');
  const drawn = jest.spyOn(History.prototype, 'lastMinute');
  await tap('Open', 3000);
  await tap('Stop');
  expect(drawn).not.toHaveBeenCalled();
  await openTab('Diagnostics');
  expect(reading('trace-readout')).toHaveTextContent(/Highest in view: 3\d{3} mA/);
  drawn.mockRestore();
});

test('an unexpected error in a chart or tile leaves Stop working', async () => {
  const fail = () => {
    throw new Error('unexpected');
  };
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(thermostat, 'describeThermostat').mockImplementation(fail),
  ];
  const { controller } = await launchConnected({ size: TABLET });
  await tap('Open', 1000);
  spies.push(jest.spyOn(History.prototype, 'lastMinute').mockImplementation(fail));
  await pass(1000);
  expect(screen.getAllByText('This part could not be shown')).toHaveLength(2);
  expect(button('Stop')).toBeEnabled();
  await tap('Stop');
  expect(controller.state).toBe('stopped');
  spies.forEach((spy) => spy.mockRestore());
});
